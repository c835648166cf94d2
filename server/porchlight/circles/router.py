"""Creating, previewing and revoking invites, and the page that an invite link opens."""

from datetime import timedelta
from functools import partial
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from porchlight.accounts.sessions import CurrentUserId
from porchlight.circles import invites, redemption
from porchlight.circles.invite_codes import CODE_ALPHABET, CODE_LENGTH
from porchlight.circles.models import Invite
from porchlight.circles.schemas import (
    CreateInviteRequest,
    InviteCodeRequest,
    InvitePreview,
    InviteRow,
)
from porchlight.core.context import ClientAddress, CurrentContext
from porchlight.core.rate_limits import RateLimit, enforce_rate_limit
from porchlight.core.templates import render_page
from porchlight.sync.transaction import Transaction, run_transaction

INVITES_PER_USER = RateLimit("invites_per_user", 60, timedelta(hours=1))
INVITES_PER_ADDRESSEE = RateLimit("invites_per_addressee", 5, timedelta(hours=1))

router = APIRouter()


@router.post("/invites", status_code=HTTPStatus.CREATED)
def create_invite(
    context: CurrentContext, user_id: CurrentUserId, body: CreateInviteRequest
) -> InviteRow:
    """The reply is the same whether or not `email` has an account."""
    enforce_rate_limit(context, INVITES_PER_USER, user_id)
    if body.email is not None:
        enforce_rate_limit(context, INVITES_PER_ADDRESSEE, f"{user_id}:{body.email}")
    invite = run_transaction(context, partial(invites.create_invite, request=body), user_id=user_id)
    return InviteRow.model_validate(invite)


@router.post("/invites/preview")
def preview_invite(
    context: CurrentContext,
    user_id: CurrentUserId,
    client_address: ClientAddress,
    body: InviteCodeRequest,
) -> InvitePreview:
    """Describes the circle of a code without consuming it. Refuses as a redemption would."""
    redemption.count_code_attempt(context, user_id, client_address)
    operation = partial(redemption.preview_invite, code_text=body.code)
    return run_transaction(context, operation, user_id=user_id)


@router.delete("/invites/{invite_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_invite(context: CurrentContext, user_id: CurrentUserId, invite_id: UUID) -> None:
    def revoke_own_invite(transaction: Transaction) -> None:
        invites.revoke_invite(transaction, transaction.get_readable_row(Invite, invite_id))

    run_transaction(context, revoke_own_invite, user_id=user_id)


@router.api_route("/join", methods=["GET", "HEAD"], include_in_schema=False)
async def show_join_page(context: CurrentContext) -> HTMLResponse:
    """Shows the code in the link's fragment and hands it to the app. It reads no invite."""
    return render_page(
        "circles/templates/join.html",
        app_url=context.settings.app_url,
        code_pattern=f"^[{CODE_ALPHABET}]{{{CODE_LENGTH}}}$",
    )
