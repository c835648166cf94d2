"""What this domain does when a workflow changes a member or a user."""

from uuid import UUID

from porchlight.sync.transaction import Transaction


def release_member(transaction: Transaction, circle_id: UUID, person_id: UUID) -> None:
    """Runs before the member row of `person_id` is deleted from the circle."""
