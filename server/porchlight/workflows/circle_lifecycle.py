"""Transfers and deletes circles, and erases a user from invites. Callers check permission."""

from uuid import UUID

from sqlmodel import col

from porchlight.accounts.users import get_user
from porchlight.billing.entitlements import refresh_entitlements
from porchlight.calendars import lifecycle as calendars
from porchlight.carpools import lifecycle as carpools
from porchlight.circles.invites import delete_invites
from porchlight.circles.membership import (
    get_account_holder,
    list_account_holder_ids,
    list_members,
)
from porchlight.circles.models import Circle, Invite, MemberRole
from porchlight.sync.transaction import Transaction


def transfer_ownership(transaction: Transaction, circle: Circle, owner_id: UUID) -> None:
    """Makes the account holder `owner_id` the owner. The circle stops being a household."""
    new_owner = get_account_holder(transaction, circle.id, owner_id, field="ownerId")
    if owner_id == circle.owner_id:
        return
    for member in list_members(transaction, circle.id):
        member.role = MemberRole.OWNER if member is new_owner else MemberRole.MEMBER
    circle.owner_id = owner_id
    if circle.is_household:
        circle.is_household = False
        refresh_entitlements(transaction, list_account_holder_ids(transaction, circle.id))


def delete_circle(transaction: Transaction, circle: Circle) -> None:
    """Cancels the rides of `circle` and deletes its rows. Shared calendars return to their owners.

    Every row that was loaded before the call is detached from the session afterwards.
    """
    user_ids = list_account_holder_ids(transaction, circle.id)
    for user_id in user_ids:
        transaction.touch_scope(user_id)
    calendars.return_shared_sources(transaction, circle.id)
    delete_invites(transaction, col(Invite.scope_id) == circle.id)
    carpools.cancel_circle_rides(transaction, circle.id)
    transaction.delete_scope(circle.id)
    if circle.is_household:
        refresh_entitlements(transaction, user_ids)


def delete_user_invites(transaction: Transaction, user_id: UUID) -> None:
    """Deletes every invite that `user_id` created, redeemed or is the addressee of."""
    email = get_user(transaction, user_id).email
    delete_invites(
        transaction,
        (col(Invite.creator_id) == user_id)
        | (col(Invite.used_by) == user_id)
        | (col(Invite.email) == email),
    )
