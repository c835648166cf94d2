"""Checks an invite code, and adds the user to its circle."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlmodel import col

from porchlight.accounts.users import get_user
from porchlight.circles.invite_codes import CODE_LENGTH, parse_code
from porchlight.circles.invites import cancel_invite_delivery, list_invites
from porchlight.circles.limits import require_account_holder_capacity, require_circle_capacity
from porchlight.circles.membership import list_members
from porchlight.circles.models import Circle, Invite
from porchlight.circles.schemas import InvitePreview
from porchlight.circles.service import add_account_member
from porchlight.core.context import Context
from porchlight.core.errors import ConflictError, NotFoundError
from porchlight.core.rate_limits import RateLimit, enforce_rate_limit
from porchlight.sync.transaction import Transaction

ATTEMPTS_PER_USER = RateLimit("invite_attempts_per_user", 20, timedelta(minutes=15))
ATTEMPTS_PER_CLIENT = RateLimit("invite_attempts_per_client", 200, timedelta(hours=1))


def count_code_attempt(context: Context, user_id: UUID, client_address: str) -> None:
    """Limits guessing. Previews and redemptions share the same counters."""
    enforce_rate_limit(context, ATTEMPTS_PER_USER, user_id)
    enforce_rate_limit(context, ATTEMPTS_PER_CLIENT, client_address)


def preview_invite(transaction: Transaction, code_text: str) -> InvitePreview:
    invite, circle = _get_redeemable_invite(transaction, code_text)
    return InvitePreview(
        circle_name=circle.name,
        inviter_name=get_user(transaction, invite.creator_id).display_name,
        is_household=circle.is_household,
        member_count=len(list_members(transaction, circle.id)),
    )


def redeem_invite(transaction: Transaction, code_text: str) -> Circle:
    """Also consumes the circle's other invites that are addressed to the user."""
    invite, circle = _get_redeemable_invite(transaction, code_text)
    user = get_user(transaction, transaction.user_id)
    add_account_member(transaction, circle.id, user.id, uuid4())
    addressed_invites = list_invites(
        transaction, col(Invite.scope_id) == circle.id, col(Invite.email) == user.email
    )
    for consumed_invite in (invite, *addressed_invites):
        if consumed_invite.is_open(transaction.now):
            consumed_invite.used_by = user.id
            cancel_invite_delivery(transaction, consumed_invite)
    return circle


def _get_redeemable_invite(transaction: Transaction, code_text: str) -> tuple[Invite, Circle]:
    invites = list_invites(transaction, col(Invite.code) == parse_code(code_text))
    if not invites:
        raise NotFoundError(
            "invite_not_found",
            detail="code matches no invite",
            message=f"That code doesn’t match an invite. Check its {CODE_LENGTH} characters.",
            field="code",
        )
    [invite] = invites
    transaction.require_scopes([invite.scope_id])
    circle = transaction.session.get_one(Circle, invite.scope_id)
    if circle.id in transaction.readable_scope_ids:
        raise _create_refusal("already_member", invite, f"You’re already in {circle.name}.")
    if invite.used_by is not None:
        raise _create_refusal(
            "invite_used", invite, "That invite has already been used. Ask for a new one."
        )
    if invite.revoked_at is not None:
        raise _create_refusal(
            "invite_revoked", invite, "That invite was cancelled. Ask for a new one."
        )
    if invite.expires_at <= transaction.now:
        raise _create_refusal(
            "invite_expired", invite, "That invite has expired. Ask for a new one."
        )
    require_account_holder_capacity(transaction, circle)
    require_circle_capacity(transaction, transaction.user_id)
    return invite, circle


def _create_refusal(error_code: str, invite: Invite, message: str) -> ConflictError:
    detail = f"Invite {invite.id} is not redeemable: {error_code}"
    return ConflictError(error_code, detail=detail, message=message, field="code")
