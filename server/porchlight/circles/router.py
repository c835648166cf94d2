"""Commands on circles."""

from functools import partial
from http import HTTPStatus

from fastapi import APIRouter

from porchlight.accounts.sessions import CurrentUserId
from porchlight.circles import service
from porchlight.circles.schemas import CreateCircleRequest
from porchlight.core.context import CurrentContext
from porchlight.sync.idempotency import IdempotencyKey, run_command

router = APIRouter()


@router.post("/circles", status_code=HTTPStatus.NO_CONTENT)
def create_circle(
    context: CurrentContext,
    user_id: CurrentUserId,
    command_id: IdempotencyKey,
    body: CreateCircleRequest,
) -> None:
    run_command(context, user_id, command_id, partial(service.create_circle, request=body))
