"""Who is in a circle. Other domains check and resolve person ids here."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam
from sqlmodel import and_, col, or_, select
from sqlmodel.sql.expression import SelectOfScalar

from porchlight.circles.models import CircleMember
from porchlight.core.errors import InvalidInputError
from porchlight.sync.models import SyncedRow
from porchlight.sync.transaction import Transaction

MEMBERSHIP_QUERY = select(CircleMember.scope_id).where(CircleMember.user_id == bindparam("user_id"))


def select_circle_ids(user_id: UUID) -> SelectOfScalar[UUID]:
    return select(CircleMember.scope_id).where(CircleMember.user_id == user_id)


def build_responsibility_condition(
    model: type[SyncedRow], person_id: ColumnElement[UUID], user_id: UUID
) -> ColumnElement[bool]:
    """Matches the private rows of `user_id`, and shared rows for them or a dependent of theirs."""
    dependent_ids = select(CircleMember.person_id).where(CircleMember.guardian_id == user_id)
    return or_(
        model.scope_id == user_id,
        and_(
            col(model.scope_id).in_(select_circle_ids(user_id)),
            or_(person_id == user_id, person_id.in_(dependent_ids)),
        ),
    )


def list_members(transaction: Transaction, circle_id: UUID) -> Sequence[CircleMember]:
    return transaction.session.exec(
        select(CircleMember)
        .where(CircleMember.scope_id == circle_id)
        .order_by(col(CircleMember.created_at), col(CircleMember.id))
    ).all()


def list_account_holder_ids(transaction: Transaction, circle_id: UUID) -> list[UUID]:
    return [member.user_id for member in list_members(transaction, circle_id) if member.user_id]


def list_memberships(transaction: Transaction, user_id: UUID) -> Sequence[CircleMember]:
    statement = select(CircleMember).where(CircleMember.user_id == user_id)
    return transaction.session.exec(statement).all()


def find_member(transaction: Transaction, circle_id: UUID, person_id: UUID) -> CircleMember | None:
    return transaction.session.exec(
        select(CircleMember).where(
            CircleMember.scope_id == circle_id, CircleMember.person_id == person_id
        )
    ).first()


def get_account_holder(
    transaction: Transaction, circle_id: UUID, user_id: UUID, *, field: str
) -> CircleMember:
    """Loads the member that the user named in `field`, who must have an account."""
    member = find_member(transaction, circle_id, user_id)
    if member is None or member.user_id is None:
        raise InvalidInputError(
            "not_an_account_holder",
            detail=f"{field} {user_id} is not an account holder in circle {circle_id}",
            message="Choose someone in this circle who has an account.",
            field=field,
        )
    return member


def exclude_person(person_ids: Iterable[UUID], person_id: UUID) -> list[UUID]:
    return [each for each in person_ids if each != person_id]


def find_responsible_user_id(
    transaction: Transaction, scope_id: UUID, person_id: UUID
) -> UUID | None:
    """Returns who is notified for `person_id` in a scope: their own account, or their guardian."""
    if person_id == scope_id:
        return person_id
    member = find_member(transaction, scope_id, person_id)
    return (member.user_id or member.guardian_id) if member else None


def require_people(
    transaction: Transaction, scope_id: UUID, person_ids: Iterable[UUID], *, field: str
) -> None:
    """Checks the people that the user named in `field` of a row in `scope_id`.

    A circle's row can name that circle's members. A private row can name anyone who shares a
    circle with the user.
    """
    unknown_ids = set(person_ids) - {transaction.user_id}
    if not unknown_ids:
        return
    circle_ids = transaction.readable_scope_ids if scope_id == transaction.user_id else {scope_id}
    unknown_ids -= set(
        transaction.session.exec(
            select(CircleMember.person_id).where(col(CircleMember.scope_id).in_(circle_ids))
        )
    )
    if unknown_ids:
        raise InvalidInputError(
            "not_a_member",
            detail=f"{field} names {sorted(map(str, unknown_ids))}, not in scope {scope_id}",
            message="That person isn’t in this circle.",
            field=field,
        )
