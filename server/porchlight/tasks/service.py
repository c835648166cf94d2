"""Applies task mutations. Any member of a task's scope can edit it; only its owner moves it."""

from porchlight.circles.membership import find_responsible_user_id, require_people
from porchlight.core.errors import ForbiddenError, InvalidInputError
from porchlight.nudges.models import TargetType
from porchlight.nudges.planner import delete_target_nudges
from porchlight.sync.entity import Creation, Edit
from porchlight.sync.transaction import Transaction
from porchlight.tasks.models import MONTHLY_INTERVAL_DAYS, Task
from porchlight.tasks.nudges import notify_task_assignee, replan_task_nudges
from porchlight.tasks.schemas import TaskFields


def create_task(transaction: Transaction, creation: Creation[TaskFields]) -> None:
    task = Task(
        id=creation.row_id,
        owner_id=transaction.user_id,
        created_at=creation.edited_at,
        **creation.values.model_dump(),
    )
    _check_due_date(task)
    _check_assignee(transaction, task)
    _save_task(transaction, task)
    notify_task_assignee(transaction, task)


def update_task(transaction: Transaction, task: Task, edit: Edit) -> None:
    is_moved = edit.changes.get("scope_id", task.scope_id) != task.scope_id
    if is_moved and task.owner_id != transaction.user_id:
        raise ForbiddenError(
            "not_owner",
            detail=f"Only the owner of task {task.id} can change its scope_id",
            message="Only the person who added this task can change who sees it.",
            field="scopeId",
        )
    is_reassigned = edit.changes.get("assignee_id", task.assignee_id) != task.assignee_id
    edit.apply_to(task)
    if "due_at" in edit.changes:
        _check_due_date(task)
    if "assignee_id" in edit.changes:
        _check_assignee(transaction, task)
    elif is_moved:
        _clear_assignee_outside_scope(transaction, task)
    if is_moved or is_reassigned or task.done_at is not None:
        # Withdraws a waiting request to the assignee, which replanning would keep.
        delete_target_nudges(transaction, TargetType.TASK, [task.id])
    _save_task(transaction, task)
    if is_moved or is_reassigned:
        notify_task_assignee(transaction, task)


def delete_task(transaction: Transaction, task: Task) -> None:
    delete_target_nudges(transaction, TargetType.TASK, [task.id])
    transaction.session.delete(task)


def _save_task(transaction: Transaction, task: Task) -> None:
    # Two phones can each win one of the two fields.
    if task.interval_days != MONTHLY_INTERVAL_DAYS:
        task.repeats_monthly = False
    transaction.session.add(task)
    replan_task_nudges(transaction, [task])


def _check_due_date(task: Task) -> None:
    """A `due_at` that can be derived from `last_done_at` may precede `created_at`."""
    is_derived = task.interval_days is not None and task.last_done_at is not None
    if task.due_at is not None and task.due_at <= task.created_at and not is_derived:
        raise InvalidInputError(
            "invalid_input",
            detail=f"due_at of task {task.id} must be after its created_at",
            message="Choose a time that’s still ahead.",
            field="dueAt",
        )


def _check_assignee(transaction: Transaction, task: Task) -> None:
    if task.assignee_id is not None:
        require_people(transaction, task.scope_id, [task.assignee_id], field="assigneeId")


def _clear_assignee_outside_scope(transaction: Transaction, task: Task) -> None:
    if task.assignee_id is None:
        return
    if find_responsible_user_id(transaction, task.scope_id, task.assignee_id) is None:
        task.assignee_id = None
