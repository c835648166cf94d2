"""What happens to checklists when a workflow changes a member or a user."""

from uuid import UUID

from sqlmodel import col, func, or_, select

from porchlight.checklists.models import Checklist, ChecklistItem
from porchlight.checklists.nudges import replan_item_nudges
from porchlight.circles.membership import build_responsibility_condition
from porchlight.circles.models import Circle
from porchlight.nudges.schedule import MAX_SERIES_DURATION
from porchlight.sync.transaction import Transaction

_CHECKLISTS_WITH_ITEMS = select(Checklist, ChecklistItem).join(ChecklistItem)


def release_member(transaction: Transaction, circle_id: UUID, person_id: UUID) -> None:
    """Clears the assignments of `person_id`, and passes their checklists to the circle's owner."""
    session = transaction.session
    is_in_circle = Checklist.scope_id == circle_id
    is_owned = Checklist.owner_id == person_id
    affected_rows = session.exec(
        _CHECKLISTS_WITH_ITEMS.where(
            is_in_circle, or_(is_owned, ChecklistItem.assignee_id == person_id)
        )
    ).all()
    for checklist in session.exec(select(Checklist).where(is_in_circle, is_owned)).all():
        checklist.owner_id = session.get_one(Circle, circle_id).owner_id
    for checklist, item in affected_rows:
        if item.assignee_id == person_id:
            item.assignee_id = None
        if item.due_at or item.snoozed_until:
            replan_item_nudges(transaction, checklist, item)


def replan_user_nudges(transaction: Transaction, user_id: UUID) -> None:
    """Replans the open items that can still nudge `user_id`, for themselves or as a guardian."""
    recipient_id = func.coalesce(ChecklistItem.assignee_id, Checklist.owner_id)
    series_start = func.greatest(ChecklistItem.due_at, ChecklistItem.snoozed_until)
    statement = _CHECKLISTS_WITH_ITEMS.where(
        build_responsibility_condition(Checklist, recipient_id, user_id),
        col(ChecklistItem.done).is_(False),
        series_start > transaction.now - MAX_SERIES_DURATION,
    )
    for checklist, item in transaction.session.exec(statement).all():
        replan_item_nudges(transaction, checklist, item)
