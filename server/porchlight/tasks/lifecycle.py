"""What happens to tasks when a workflow changes a member or a user."""

from uuid import UUID

from sqlmodel import col, func, or_, select

from porchlight.circles.membership import build_responsibility_condition
from porchlight.circles.models import Circle
from porchlight.nudges.schedule import MAX_SERIES_DURATION
from porchlight.sync.transaction import Transaction
from porchlight.tasks.models import Task
from porchlight.tasks.nudges import replan_task_nudges


def release_member(transaction: Transaction, circle_id: UUID, person_id: UUID) -> None:
    """Clears the assignments of `person_id`, and passes their tasks to the circle's owner."""
    circle = transaction.session.get_one(Circle, circle_id)
    statement = select(Task).where(
        Task.scope_id == circle_id, or_(Task.assignee_id == person_id, Task.owner_id == person_id)
    )
    tasks = transaction.session.exec(statement).all()
    for task in tasks:
        if task.assignee_id == person_id:
            task.assignee_id = None
        if task.owner_id == person_id:
            task.owner_id = circle.owner_id
    replan_task_nudges(transaction, tasks)


def replan_user_nudges(transaction: Transaction, user_id: UUID) -> None:
    """Replans the open tasks that can still nudge `user_id`, for themselves or as a guardian."""
    recipient_id = func.coalesce(Task.assignee_id, Task.owner_id)
    statement = select(Task).where(
        build_responsibility_condition(Task, recipient_id, user_id),
        col(Task.done_at).is_(None),
        func.greatest(Task.due_at, Task.snoozed_until) > transaction.now - MAX_SERIES_DURATION,
    )
    replan_task_nudges(transaction, transaction.session.exec(statement).all())
