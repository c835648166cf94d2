"""The limits on circles and seats. The scope locks serialize every count made here."""

from uuid import UUID

from sqlmodel import col, select

from porchlight.circles.membership import list_account_holder_ids, list_members, list_memberships
from porchlight.circles.models import Circle
from porchlight.core.errors import ConflictError
from porchlight.sync.transaction import Transaction

MAX_CIRCLES_PER_USER = 20
MAX_MEMBERS_PER_CIRCLE = 60
MAX_HOUSEHOLD_SEATS = 6


def require_circle_capacity(transaction: Transaction, user_id: UUID) -> None:
    """Checks that `user_id` can be in one more circle."""
    if len(list_memberships(transaction, user_id)) >= MAX_CIRCLES_PER_USER:
        raise ConflictError(
            "circle_limit",
            detail=f"User {user_id} is in {MAX_CIRCLES_PER_USER} circles",
            message=f"You’re at the limit of {MAX_CIRCLES_PER_USER} circles. Leave one first.",
        )


def require_member_capacity(transaction: Transaction, circle_id: UUID) -> None:
    """Checks that the circle can hold one more person."""
    if len(list_members(transaction, circle_id)) >= MAX_MEMBERS_PER_CIRCLE:
        raise ConflictError(
            "member_limit",
            detail=f"Circle {circle_id} has {MAX_MEMBERS_PER_CIRCLE} members",
            message=f"This circle is at its limit of {MAX_MEMBERS_PER_CIRCLE} people.",
        )


def require_account_holder_capacity(transaction: Transaction, circle: Circle) -> None:
    """Checks that `circle` can hold one more account holder, who takes a seat in a household."""
    require_member_capacity(transaction, circle.id)
    if not circle.is_household:
        return
    if len(list_account_holder_ids(transaction, circle.id)) >= MAX_HOUSEHOLD_SEATS:
        raise ConflictError(
            "seat_limit",
            detail=f"Household {circle.id} has {MAX_HOUSEHOLD_SEATS} account holders",
            message=(
                f"A household has a limit of {MAX_HOUSEHOLD_SEATS} people with accounts, "
                "and every seat is taken."
            ),
        )


def require_no_household(transaction: Transaction, owner_id: UUID) -> None:
    statement = select(Circle).where(Circle.owner_id == owner_id, col(Circle.is_household))
    if household := transaction.session.exec(statement).first():
        raise ConflictError(
            "household_exists",
            detail=f"User {owner_id} already owns household {household.id}",
            message=f"{household.name} is already your household.",
            field="isHousehold",
        )


def require_household_eligibility(transaction: Transaction, circle: Circle) -> None:
    """Checks that the existing `circle` can become its owner's household."""
    require_no_household(transaction, circle.owner_id)
    account_holder_count = len(list_account_holder_ids(transaction, circle.id))
    if account_holder_count > MAX_HOUSEHOLD_SEATS:
        raise ConflictError(
            "seat_limit",
            detail=f"Circle {circle.id} has {account_holder_count} account holders",
            message=(
                f"A household has a limit of {MAX_HOUSEHOLD_SEATS} people with accounts, "
                f"and this circle has {account_holder_count}."
            ),
            field="isHousehold",
        )
