"""Plans the nudges of a task."""

from porchlight.nudges.due import plan_due_nudges
from porchlight.nudges.models import TargetType
from porchlight.nudges.planner import Target, replace_nudges
from porchlight.sync.transaction import Transaction
from porchlight.tasks.models import Task


def replan_task_nudges(transaction: Transaction, task: Task) -> None:
    plan = plan_due_nudges(
        transaction,
        scope_id=task.scope_id,
        owner_id=task.owner_id,
        assignee_id=task.assignee_id,
        subject=task.title,
        due_at=task.due_at,
        snoozed_until=task.snoozed_until,
        is_done=task.done_at is not None,
    )
    replace_nudges(transaction, Target(TargetType.TASK, task.id, task.scope_id), plan)
