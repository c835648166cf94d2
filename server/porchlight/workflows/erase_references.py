"""Erases a deleted user from the rows that leaving their circles does not reach."""

import re
from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Text, cast
from sqlmodel import col, delete, or_, select

from porchlight.accounts.models import User
from porchlight.calendars import lifecycle as calendars
from porchlight.care.models import MedicationRefill
from porchlight.care.refills import remove_refill
from porchlight.checklists.models import ChecklistItem
from porchlight.circles.membership import list_memberships
from porchlight.circles.models import CircleMember
from porchlight.nudges.models import Nudge, TargetType
from porchlight.nudges.planner import NOTICE_ATTEMPT
from porchlight.sync.models import MutationResult, SyncedRow
from porchlight.sync.transaction import Transaction
from porchlight.tasks.models import Task

RowT = TypeVar("RowT", bound=SyncedRow)


def delete_mentions(transaction: Transaction, user: User) -> None:
    """Deletes server-written text that names `user`. Runs while they are still in their circles."""
    circle_ids = [member.scope_id for member in list_memberships(transaction, user.id)]
    refusal_text = cast(MutationResult.error, Text)
    is_mention: ColumnElement[bool] = refusal_text.contains(str(user.id))
    if first_name := next(iter(user.display_name.split()), None):
        _delete_delivered_notices(transaction, circle_ids, first_name)
        member_ids = select(CircleMember.user_id).where(col(CircleMember.scope_id).in_(circle_ids))
        is_mention |= col(MutationResult.user_id).in_(member_ids) & refusal_text.contains(
            first_name, autoescape=True
        )
    # A refusal changed nothing, so a replay that finds no stored result is safe to run again.
    transaction.session.exec(delete(MutationResult).where(is_mention))


def erase_private_references(transaction: Transaction, user_id: UUID) -> None:
    """A private row can name anyone with whom its owner shares, or once shared, a circle."""

    def lock_rows(model: type[RowT], condition: ColumnElement[bool]) -> Sequence[RowT]:
        statement = select(model).where(condition, col(model.scope_id) != user_id)
        rows = transaction.session.exec(statement).all()
        transaction.require_scopes(row.scope_id for row in rows)
        return rows

    calendars.erase_user(transaction, user_id)
    for task in lock_rows(Task, col(Task.assignee_id) == user_id):
        task.assignee_id = None
    for item in lock_rows(ChecklistItem, col(ChecklistItem.assignee_id) == user_id):
        item.assignee_id = None
    for refill in lock_rows(MedicationRefill, col(MedicationRefill.person_id) == user_id):
        remove_refill(transaction, refill)


def _delete_delivered_notices(
    transaction: Transaction, circle_ids: Sequence[UUID], name: str
) -> None:
    """Deletes notifications such as "Dana is driving", which hold `name` but no id."""
    name_pattern = re.compile(rf"(?<!\w){re.escape(name)}(?!\w)")
    statement = select(Nudge).where(
        col(Nudge.scope_id).in_(circle_ids),
        or_(Nudge.attempt == NOTICE_ATTEMPT, Nudge.target_type == TargetType.LEG),
        Nudge.fire_at <= transaction.now,
    )
    for notice in transaction.session.exec(statement).all():
        if name_pattern.search(f"{notice.title} {notice.body}"):
            transaction.session.delete(notice)
