"""Deletes a user, and every trace of them in other people's records."""

from collections.abc import Mapping
from uuid import UUID

from sqlmodel import col, delete

from porchlight.accounts.email_sign_in import delete_challenges
from porchlight.accounts.token_revocation import queue_revocations
from porchlight.accounts.users import get_user
from porchlight.carpools import lifecycle as carpools
from porchlight.circles.membership import (
    get_account_holder,
    list_account_holder_ids,
    list_memberships,
)
from porchlight.circles.models import Circle
from porchlight.core.email_outbox import cancel_queued_emails
from porchlight.core.errors import ConflictError
from porchlight.sync.models import SyncRemoval
from porchlight.sync.transaction import Transaction
from porchlight.workflows.circle_lifecycle import (
    delete_circle,
    delete_user_invites,
    transfer_ownership,
)
from porchlight.workflows.erase_references import delete_mentions, erase_private_references
from porchlight.workflows.remove_member import remove_member


def delete_account(transaction: Transaction, new_owner_ids: Mapping[UUID, UUID | None]) -> None:
    """Deletes the acting user. `new_owner_ids` maps circle ids; None deletes that circle."""
    user_id = transaction.user_id
    user = get_user(transaction, user_id)
    email = user.email
    circle_ids = [member.scope_id for member in list_memberships(transaction, user_id)]

    delete_mentions(transaction, user)
    for circle_id in circle_ids:
        _leave_circle(transaction, circle_id, new_owner_ids)
    delete_user_invites(transaction, user_id)
    carpools.delete_user_records(transaction, user_id)
    erase_private_references(transaction, user_id)

    queue_revocations(transaction, user_id)
    delete_challenges(transaction.session, email)
    cancel_queued_emails(transaction.session, user_id)
    # The database cascades from the scope to its rows, and from the user to sessions.
    transaction.delete_scope(user_id)
    transaction.session.exec(delete(SyncRemoval).where(col(SyncRemoval.recipient_id) == user_id))


def _leave_circle(
    transaction: Transaction, circle_id: UUID, new_owner_ids: Mapping[UUID, UUID | None]
) -> None:
    user_id = transaction.user_id
    circle = transaction.session.get_one(Circle, circle_id)
    if circle.owner_id == user_id:
        new_owner_id = _choose_new_owner(transaction, circle, new_owner_ids)
        if new_owner_id is None:
            delete_circle(transaction, circle)
            return
        transfer_ownership(transaction, circle, new_owner_id)
    remove_member(transaction, get_account_holder(transaction, circle_id, user_id, field="userId"))


def _choose_new_owner(
    transaction: Transaction, circle: Circle, new_owner_ids: Mapping[UUID, UUID | None]
) -> UUID | None:
    """A circle that others are in is deleted only on an explicit None, never by omission."""
    candidate_ids = set(list_account_holder_ids(transaction, circle.id)) - {circle.owner_id}
    if not candidate_ids:
        return None
    if circle.id in new_owner_ids and new_owner_ids[circle.id] in {None, *candidate_ids}:
        return new_owner_ids[circle.id]
    raise ConflictError(
        "circle_choice_required",
        detail=f"newOwnerIds must map circle {circle.id} to another account holder or to null",
        message=f"The people in {circle.name} have changed. Choose what happens to it.",
        field="newOwnerIds",
    )
