"""The upload of a source's events, which also moves or cancels rides."""

from functools import partial
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from porchlight.accounts.sessions import CurrentUserId
from porchlight.calendars.schemas import ImportUpload
from porchlight.core.context import CurrentContext
from porchlight.sync.transaction import run_transaction
from porchlight.workflows.change_events import import_occurrences

router = APIRouter()


@router.put("/calendar-sources/{source_id}/events", status_code=HTTPStatus.NO_CONTENT)
def upload_events(
    context: CurrentContext, user_id: CurrentUserId, source_id: UUID, body: ImportUpload
) -> None:
    """Replaces the source's events inside `window`. Refuses a stale `importVersion`."""
    operation = partial(import_occurrences, source_id=source_id, upload=body)
    run_transaction(context, operation, user_id=user_id)
