"""Erases a deleted user from the rows that leaving their circles does not reach."""

import re
from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from porchlight.calendars import lifecycle as calendars
from porchlight.care.models import MedicationRefill
from porchlight.care.refills import remove_refill
from porchlight.checklists.models import ChecklistItem
from porchlight.nudges.models import Nudge
from porchlight.nudges.planner import NOTICE_ATTEMPT
from porchlight.sync.models import SyncedRow
from porchlight.sync.transaction import Transaction
from porchlight.tasks.models import Task

RowT = TypeVar("RowT", bound=SyncedRow)


def delete_notices_naming(transaction: Transaction, circle_ids: Sequence[UUID], name: str) -> None:
    """Deletes delivered notices such as "Dana is driving", which hold a name but no id."""
    if not name:
        return
    name_pattern = re.compile(rf"(?<!\w){re.escape(name)}(?!\w)")
    statement = select(Nudge).where(
        col(Nudge.scope_id).in_(circle_ids),
        Nudge.attempt == NOTICE_ATTEMPT,
        Nudge.fire_at <= transaction.now,
    )
    for notice in transaction.session.exec(statement).all():
        if name_pattern.search(f"{notice.title} {notice.body}"):
            transaction.session.delete(notice)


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
