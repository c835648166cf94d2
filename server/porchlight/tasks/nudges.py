"""Plans the nudges of tasks."""

from collections.abc import Iterable

from porchlight.nudges.assignments import notify_assignee
from porchlight.nudges.due import plan_due_nudges
from porchlight.nudges.models import TargetType
from porchlight.nudges.planner import Target, replace_nudges_in_bulk
from porchlight.sync.transaction import Transaction
from porchlight.tasks.models import Task


def replan_task_nudges(transaction: Transaction, tasks: Iterable[Task]) -> None:
    plans = {
        _get_target(task): plan_due_nudges(
            transaction,
            scope_id=task.scope_id,
            owner_id=task.owner_id,
            assignee_id=task.assignee_id,
            subject=task.title,
            due_at=task.due_at,
            snoozed_until=task.snoozed_until,
            is_done=task.done_at is not None,
        )
        for task in tasks
    }
    replace_nudges_in_bulk(transaction, plans)


def notify_task_assignee(transaction: Transaction, task: Task) -> None:
    if task.done_at is None:
        notify_assignee(transaction, _get_target(task), task.assignee_id, task.title)


def _get_target(task: Task) -> Target:
    return Target(TargetType.TASK, task.id, task.scope_id)
