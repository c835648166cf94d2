"""Adds people without an account to a circle."""

from uuid import UUID

from sqlmodel import select

from porchlight.circles.limits import require_member_capacity
from porchlight.circles.membership import find_member
from porchlight.circles.models import Circle, CircleMember, MemberKind
from porchlight.circles.schemas import TrackedPersonValues
from porchlight.core.errors import ConflictError, InvalidInputError
from porchlight.sync.entity import Creation
from porchlight.sync.models import SyncScope
from porchlight.sync.transaction import Transaction


def add_tracked_person(transaction: Transaction, creation: Creation[TrackedPersonValues]) -> None:
    """The acting user becomes the person's guardian in that circle."""
    values = creation.values
    circle = transaction.get_readable_row(Circle, values.scope_id)
    _require_usable_person_id(transaction, values.person_id)
    if member := find_member(transaction, circle.id, values.person_id):
        raise ConflictError(
            "already_member",
            detail=f"Person {values.person_id} is already in circle {circle.id}",
            message=f"{member.name} is already in {circle.name}.",
        )
    require_member_capacity(transaction, circle.id)
    transaction.session.add(
        CircleMember(
            id=creation.row_id,
            scope_id=circle.id,
            person_id=values.person_id,
            guardian_id=transaction.user_id,
            name=values.name,
            kind=MemberKind.TRACKED,
            color=values.color,
            created_at=transaction.now,
        )
    )


def _require_usable_person_id(transaction: Transaction, person_id: UUID) -> None:
    """Accepts an unused id, or that of a tracked person in one of the user's circles."""
    is_user_or_circle = transaction.session.get(SyncScope, person_id) is not None
    circle_ids = set(
        transaction.session.exec(
            select(CircleMember.scope_id).where(CircleMember.person_id == person_id)
        )
    )
    is_unknown_person = bool(circle_ids) and circle_ids.isdisjoint(transaction.readable_scope_ids)
    if is_user_or_circle or is_unknown_person:
        raise InvalidInputError(
            "invalid_person_id",
            detail=f"personId {person_id} is neither unused nor a readable tracked person",
            message="That person can’t be added this way. Add them by name, or send an invite.",
            field="personId",
        )
