"""Sign-in by email, and sign-out."""

from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from porchlight.accounts.app_links import router as app_links_router
from porchlight.accounts.email_sign_in import redeem_sign_in_secret, send_sign_in_email
from porchlight.accounts.schemas import SessionReply, SignInEmailRequest, VerifyRequest
from porchlight.accounts.sessions import (
    BearerToken,
    CurrentUserId,
    revoke_all_sessions,
    revoke_session,
    start_session,
)
from porchlight.accounts.users import find_or_create_user
from porchlight.core.context import ClientAddress, CurrentContext
from porchlight.core.templates import render_page
from porchlight.sync.transaction import Transaction, run_transaction

router = APIRouter()
router.include_router(app_links_router)


@router.post("/auth/email", status_code=HTTPStatus.NO_CONTENT)
def request_sign_in_email(
    context: CurrentContext, client_address: ClientAddress, body: SignInEmailRequest
) -> None:
    """Sends a link and a code. The reply is the same whether or not the address has an account."""
    send_sign_in_email(context, body.email, client_address)


@router.post("/auth/verify")
def verify_email(
    context: CurrentContext, client_address: ClientAddress, body: VerifyRequest
) -> SessionReply:
    """Exchanges the code or the link's token for a session, creating the account if needed."""
    redeem_sign_in_secret(context, body.email, body.secret, client_address)

    def sign_in(transaction: Transaction) -> SessionReply:
        return start_session(transaction, find_or_create_user(transaction, body.email).id)

    return run_transaction(context, sign_in)


@router.delete("/auth/session", status_code=HTTPStatus.NO_CONTENT)
def sign_out(context: CurrentContext, user_id: CurrentUserId, token: BearerToken) -> None:
    run_transaction(
        context, lambda transaction: revoke_session(transaction, token), user_id=user_id
    )


@router.delete("/auth/sessions", status_code=HTTPStatus.NO_CONTENT)
def sign_out_everywhere(context: CurrentContext, user_id: CurrentUserId) -> None:
    run_transaction(context, revoke_all_sessions, user_id=user_id)


@router.api_route("/sign-in", methods=["GET", "HEAD"], include_in_schema=False)
async def show_sign_in_page(context: CurrentContext) -> HTMLResponse:
    """Hands the link's fragment to the app. Opening the page consumes nothing."""
    return render_page("accounts/templates/sign_in.html", app_url=context.settings.app_url)
