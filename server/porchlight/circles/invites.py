"""Creates, revokes and deletes invites."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select

from porchlight.accounts.users import get_user
from porchlight.circles.invite_codes import build_invite_link, format_code, generate_code
from porchlight.circles.limits import require_account_holder_capacity
from porchlight.circles.models import Circle, Invite, ReceivedInvite
from porchlight.circles.schemas import CreateInviteRequest
from porchlight.core.email_outbox import QueuedEmail, queue_email
from porchlight.core.templates import Link, compose_email
from porchlight.sync.transaction import Transaction

INVITE_LIFETIME = timedelta(days=7)


def create_invite(transaction: Transaction, request: CreateInviteRequest) -> Invite:
    """An open invite reserves no seat, so redemption checks the capacity again."""
    circle = transaction.get_readable_row(Circle, request.circle_id)
    require_account_holder_capacity(transaction, circle)
    invite = Invite(
        scope_id=circle.id,
        recipient_id=transaction.user_id,
        creator_id=transaction.user_id,
        code=_generate_unused_code(transaction),
        email=request.email,
        created_at=transaction.now,
        expires_at=transaction.now + INVITE_LIFETIME,
    )
    transaction.session.add(invite)
    if request.email is not None:
        _queue_invite_email(transaction, invite, circle, request.email)
    return invite


def list_invites(transaction: Transaction, *conditions: ColumnElement[bool]) -> Sequence[Invite]:
    return transaction.session.exec(select(Invite).where(*conditions)).all()


def revoke_invite(transaction: Transaction, invite: Invite) -> None:
    if invite.is_open(transaction.now):
        invite.revoked_at = transaction.now
        cancel_invite_delivery(transaction, invite)


def revoke_member_invites(transaction: Transaction, circle_id: UUID, user_id: UUID) -> None:
    """Revokes the circle's invites that `user_id` created, or could use to return."""
    email = get_user(transaction, user_id).email
    involves_user = (col(Invite.creator_id) == user_id) | (col(Invite.email) == email)
    for invite in list_invites(transaction, col(Invite.scope_id) == circle_id, involves_user):
        revoke_invite(transaction, invite)


def delete_invites(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    for invite in list_invites(transaction, *conditions):
        cancel_invite_delivery(transaction, invite)
        transaction.session.delete(invite)


def cancel_invite_delivery(transaction: Transaction, invite: Invite) -> None:
    """Deletes the addressee's copy of `invite`, and its email if that is still queued."""
    if invite.email is None:
        return
    transaction.session.exec(delete(QueuedEmail).where(col(QueuedEmail.id) == invite.id))
    statement = select(ReceivedInvite).where(ReceivedInvite.invite_id == invite.id)
    if received_invite := transaction.session.exec(statement).first():
        transaction.session.delete(received_invite)


def _generate_unused_code(transaction: Transaction) -> str:
    code = generate_code()
    while list_invites(transaction, col(Invite.code) == code):
        code = generate_code()
    return code


def _queue_invite_email(
    transaction: Transaction, invite: Invite, circle: Circle, address: str
) -> None:
    context = transaction.context
    inviter_name = get_user(transaction, invite.creator_id).display_name
    email = compose_email(
        to=address,
        subject=f"{inviter_name} invited you to {circle.name} on Porchlight",
        heading=f"Join {circle.name}",
        paragraphs=[
            f"{inviter_name} would like to share rides, lists and calendars with you.",
            "Open the link on your phone, or enter this code on Porchlight’s Family tab.",
        ],
        code=format_code(invite.code),
        link=Link("See the invite", build_invite_link(context.settings, invite.code)),
        footer=(
            f"It works once, for {INVITE_LIFETIME.days} days. "
            "If it isn’t for you, there’s nothing to do."
        ),
    )
    # The shared id lets `cancel_invite_delivery` find the queued email.
    email.id = invite.id
    queue_email(context, transaction.session, email, scope_id=circle.id)
