"""Commands on legs, series, guest links and the ride feed."""

from functools import partial
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from porchlight.accounts.sessions import CurrentUserId
from porchlight.carpools import answers, guest_links, ride_feed
from porchlight.carpools.guest_router import router as guest_router
from porchlight.carpools.schemas import (
    AnswerLegRequest,
    AnswerLegsRequest,
    CreateGuestLinkRequest,
    GuestLinkReply,
    NudgeCandidateRequest,
    RideFeedReply,
    SeenLeg,
    SetRiderRequest,
    ShareOutRequest,
)
from porchlight.core.context import CurrentContext
from porchlight.core.templates import render_page
from porchlight.sync.idempotency import IdempotencyKey, run_command
from porchlight.sync.transaction import run_transaction

router = APIRouter()
router.include_router(guest_router)


@router.patch("/legs/{leg_id}", status_code=HTTPStatus.NO_CONTENT)
def answer_leg(
    context: CurrentContext,
    user_id: CurrentUserId,
    command_id: IdempotencyKey,
    leg_id: UUID,
    body: AnswerLegRequest,
) -> None:
    """Claims, releases or declines a leg, or retracts a decline. The first claim wins."""
    legs = [SeenLeg(id=leg_id, depart_at=body.depart_at)]
    operation = partial(answers.answer_own_legs, action=body.action, legs=legs)
    run_command(context, user_id, command_id, operation)


@router.patch("/legs", status_code=HTTPStatus.NO_CONTENT)
def answer_legs(
    context: CurrentContext,
    user_id: CurrentUserId,
    command_id: IdempotencyKey,
    body: AnswerLegsRequest,
) -> None:
    """Gives one answer to several legs. It is refused only if it applies to none of them."""
    operation = partial(answers.answer_own_legs, action=body.action, legs=body.legs)
    run_command(context, user_id, command_id, operation)


@router.put("/legs/{leg_id}/riders/{person_id}", status_code=HTTPStatus.NO_CONTENT)
def set_leg_rider(
    context: CurrentContext,
    user_id: CurrentUserId,
    command_id: IdempotencyKey,
    leg_id: UUID,
    person_id: UUID,
    body: SetRiderRequest,
) -> None:
    operation = partial(
        answers.set_rider, leg_id=leg_id, rider_id=person_id, is_riding=body.is_riding
    )
    run_command(context, user_id, command_id, operation)


@router.post("/legs/{leg_id}/nudges", status_code=HTTPStatus.NO_CONTENT)
def nudge_candidate(
    context: CurrentContext,
    user_id: CurrentUserId,
    command_id: IdempotencyKey,
    leg_id: UUID,
    body: NudgeCandidateRequest,
) -> None:
    operation = partial(answers.nudge_candidate, leg_id=leg_id, person_id=body.person_id)
    run_command(context, user_id, command_id, operation)


@router.post("/carpool-series/{series_id}/share-out", status_code=HTTPStatus.NO_CONTENT)
def share_out_series(
    context: CurrentContext,
    user_id: CurrentUserId,
    command_id: IdempotencyKey,
    series_id: UUID,
    body: ShareOutRequest,
) -> None:
    """Asks each driver once for all of their legs. The caller's own legs are claimed."""
    operation = partial(answers.share_out_series, series_id=series_id, assignments=body.assignments)
    run_command(context, user_id, command_id, operation)


@router.post("/guest-links")
def create_guest_link(
    context: CurrentContext, user_id: CurrentUserId, body: CreateGuestLinkRequest
) -> GuestLinkReply:
    """Returns the same link until it is revoked."""
    operation = partial(
        guest_links.create_guest_link, carpool_id=body.carpool_id, person_id=body.person_id
    )
    return run_transaction(context, operation, user_id=user_id)


@router.delete("/guest-links/{link_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_guest_link(context: CurrentContext, user_id: CurrentUserId, link_id: UUID) -> None:
    run_transaction(
        context, partial(guest_links.revoke_guest_link, link_id=link_id), user_id=user_id
    )


@router.post("/ride-feed")
def create_ride_feed(context: CurrentContext, user_id: CurrentUserId) -> RideFeedReply:
    """Returns the same URL until it is revoked."""
    return run_transaction(context, ride_feed.create_ride_feed, user_id=user_id)


@router.delete("/ride-feed", status_code=HTTPStatus.NO_CONTENT)
def revoke_ride_feed(context: CurrentContext, user_id: CurrentUserId) -> None:
    run_transaction(context, ride_feed.revoke_ride_feed, user_id=user_id)


@router.api_route("/ride-feeds/{token}.ics", methods=["GET", "HEAD"], include_in_schema=False)
def download_ride_feed(context: CurrentContext, token: str) -> Response:
    return Response(
        ride_feed.render_ride_feed(context, token),
        media_type="text/calendar",
        headers={"Cache-Control": "no-store", "X-Robots-Tag": "noindex"},
    )


@router.api_route("/rides/{leg_id}", methods=["GET", "HEAD"], include_in_schema=False)
async def show_open_app_page(context: CurrentContext, leg_id: UUID) -> HTMLResponse:
    """The target of an email's button: mail clients do not follow the app's URL scheme."""
    leg_url = f"{context.settings.app_url}legs/{leg_id}"
    return render_page("carpools/templates/open_app.html", leg_url=leg_url)
