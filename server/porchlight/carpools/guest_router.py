"""The guest driver's page. Its forms post to its own URL, so the page never holds the token."""

from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Response
from fastapi.responses import RedirectResponse
from pydantic import TypeAdapter, ValidationError
from sqlmodel import Session

from porchlight.carpools.answers import answer_rides
from porchlight.carpools.guest_links import find_guest_link, set_guest_email
from porchlight.carpools.guest_page import build_guest_page, list_guest_rides
from porchlight.carpools.models import GuestLink
from porchlight.carpools.schemas import AnswerLegsRequest
from porchlight.core.context import Context, CurrentContext
from porchlight.core.errors import ApiError, ConflictError, InvalidInputError
from porchlight.core.rate_limits import RateLimit, enforce_rate_limit
from porchlight.core.schemas import EmailAddress
from porchlight.core.templates import render_page
from porchlight.sync.transaction import Transaction, create_not_found_error, run_transaction

FORM_LIMIT = RateLimit("guest_form", max_count=200, window=timedelta(hours=1))
EMAIL_ACTIONS = ("subscribe", "unsubscribe")

_EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(EmailAddress)

router = APIRouter(include_in_schema=False)


@router.api_route("/guest/{token}", methods=["GET", "HEAD"])
def show_guest_page(context: CurrentContext, token: str) -> Response:
    return _render_guest_page(context, token)


@router.post("/guest/{token}")
def submit_guest_form(
    context: CurrentContext,
    token: str,
    legs: Annotated[list[str], Form(alias="leg", default_factory=list)],
    action: Annotated[str, Form()] = "",
    email: Annotated[str, Form()] = "",
) -> Response:
    with Session(context.engine) as session:
        link = find_guest_link(context.settings, session, token)
    if link is None:
        return _render_guest_page(context, token)
    try:
        enforce_rate_limit(context, FORM_LIMIT, link.id)
        if action in EMAIL_ACTIONS:
            anchor = _submit_email(context, link, email if action == "subscribe" else None)
        else:
            anchor = _submit_answer(context, link, _parse_answer(action, legs))
    except ApiError as error:
        return _render_guest_page(context, token, error, email)
    headers = {"Referrer-Policy": "no-referrer", "Cache-Control": "no-store"}
    return RedirectResponse(f"/guest/{token}#{anchor}", HTTPStatus.SEE_OTHER, headers)


def _render_guest_page(
    context: Context, token: str, error: ApiError | None = None, typed_email: str = ""
) -> Response:
    with Session(context.engine) as session:
        link = find_guest_link(context.settings, session, token)
        if link is None:
            template_path = "carpools/templates/guest_link_revoked.html"
            return render_page(template_path, status_code=HTTPStatus.NOT_FOUND)
        page = build_guest_page(session, link, context.clock.get_now())
    return render_page(
        "carpools/templates/guest.html",
        status_code=error.status_code if error else HTTPStatus.OK,
        page=page,
        error=error.body if error else None,
        typed_email=typed_email,
    )


def _submit_email(context: Context, link: GuestLink, typed_email: str | None) -> str:
    """Stores or clears the guest's address. Returns the anchor to scroll to."""
    try:
        email = None if typed_email is None else _EMAIL_ADAPTER.validate_python(typed_email)
    except ValidationError as error:
        raise InvalidInputError(
            "invalid_input",
            detail="email is not a valid address",
            message="That email address doesn’t look right.",
            field="email",
        ) from error

    def store_email(transaction: Transaction) -> None:
        set_guest_email(transaction, _reload_link(transaction, link), email)

    run_transaction(context, store_email, scope_ids=[link.scope_id])
    return "emails"


def _submit_answer(context: Context, link: GuestLink, request: AnswerLegsRequest) -> str:
    """Answers the legs of `request`. Returns the anchor to scroll to."""
    seen_departures = {leg.id: leg.depart_at for leg in request.legs}

    def answer_guest_rides(transaction: Transaction) -> int:
        rides = list_guest_rides(
            transaction.session, _reload_link(transaction, link), transaction.now
        )
        named_rides = [ride for ride in rides if ride.leg.id in seen_departures]
        return answer_rides(
            transaction, link.person_id, request.action, named_rides, seen_departures
        )

    answered_count = run_transaction(context, answer_guest_rides, scope_ids=[link.scope_id])
    if answered_count < len(seen_departures):
        raise ConflictError(
            "partly_answered",
            detail=f"The answer applied to {answered_count} of {len(seen_departures)} legs",
            message=(
                f"Saved for {answered_count} of {len(seen_departures)} rides. "
                "The rest were taken or changed first."
            ),
        )
    return f"leg-{request.legs[0].id}" if len(request.legs) == 1 else "top"


def _parse_answer(action: str, form_values: list[str]) -> AnswerLegsRequest:
    legs = [dict(zip(("id", "depart_at"), value.split(), strict=False)) for value in form_values]
    try:
        return AnswerLegsRequest.model_validate({"action": action, "legs": legs})
    except ValidationError as error:
        raise InvalidInputError(
            "invalid_input",
            detail="The form's action or leg is invalid",
            message="That didn’t go through. Please try again.",
        ) from error


def _reload_link(transaction: Transaction, link: GuestLink) -> GuestLink:
    """Reads `link` again under the circle's lock, because it may have been revoked since."""
    stored_link = transaction.session.get(GuestLink, link.id)
    if stored_link is None:
        raise create_not_found_error(f"Guest link {link.id} was revoked")
    return stored_link
