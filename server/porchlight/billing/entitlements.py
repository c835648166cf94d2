"""Keeps each user's `entitled_until` in step with their plan and their household seat."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select

from porchlight.accounts.models import User
from porchlight.accounts.users import get_user
from porchlight.circles.models import Circle, CircleMember
from porchlight.core.errors import ForbiddenError
from porchlight.sync.transaction import Transaction


def require_entitlement(transaction: Transaction, *, message: str) -> None:
    """Refuses with `message` unless the acting user has a paid plan or a seat in one."""
    user = get_user(transaction, transaction.user_id)
    if not user.is_entitled(transaction.now):
        raise ForbiddenError(
            "plan_required",
            detail=f"User {user.id} is not entitled: entitled_until is {user.entitled_until}",
            message=message,
        )


def refresh_entitlements(transaction: Transaction, user_ids: Iterable[UUID]) -> None:
    """Runs after a plan, a household's members or a household's owner has changed."""
    users = transaction.session.exec(select(User).where(col(User.id).in_(list(user_ids)))).all()
    transaction.require_scopes(user.id for user in users)
    for user in users:
        seat_end_time, user.seat_circle_id = max(
            _list_paid_seats(transaction, user.id), default=(None, None)
        )
        user.entitled_until = max(filter(None, (user.plan_renews_at, seat_end_time)), default=None)


def refresh_household_entitlements(transaction: Transaction, owner_id: UUID) -> None:
    """Refreshes `owner_id` and everyone who holds a seat in their household."""
    household_ids = transaction.session.exec(
        select(Circle.id).where(Circle.owner_id == owner_id, Circle.is_household)
    ).all()
    transaction.require_scopes(household_ids)
    member_ids = transaction.session.exec(
        select(CircleMember.user_id).where(col(CircleMember.scope_id).in_(household_ids))
    )
    refresh_entitlements(transaction, {owner_id, *filter(None, member_ids)})


def _list_paid_seats(transaction: Transaction, user_id: UUID) -> list[tuple[datetime, UUID]]:
    """Returns each seat's end time and circle id.

    A seat shares the owner's own plan, never a seat that the owner holds elsewhere.
    """
    seats = transaction.session.exec(
        select(Circle.id, User.plan_renews_at)
        .join(CircleMember, col(CircleMember.scope_id) == Circle.id)
        .join(User, col(User.id) == Circle.owner_id)
        .where(CircleMember.user_id == user_id, Circle.is_household, Circle.owner_id != user_id)
    ).all()
    # An owner's plan changes only under the lock of their household, so that lock covers the read.
    transaction.require_scopes(circle_id for circle_id, _ in seats)
    return [(end_time, circle_id) for circle_id, end_time in seats if end_time]
