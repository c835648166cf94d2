"""What this domain does when a workflow changes a member or a user."""

from uuid import UUID

from porchlight.sync.transaction import Transaction


def release_member(transaction: Transaction, circle_id: UUID, person_id: UUID) -> None:
    """Runs before the member row of `person_id` is deleted from the circle."""


def replan_user_nudges(transaction: Transaction, user_id: UUID) -> None:
    """Replans every target that can nudge `user_id`, for themselves or as a guardian."""
