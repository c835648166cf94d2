"""The import outcomes that change no event. The upload itself is a workflow."""

from functools import partial
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from porchlight.accounts.sessions import CurrentUserId
from porchlight.calendars import imports
from porchlight.calendars.schemas import ImportConfirmation, ImportFailure
from porchlight.core.context import CurrentContext
from porchlight.sync.transaction import run_transaction

router = APIRouter()


@router.post("/calendar-sources/{source_id}/confirmations", status_code=HTTPStatus.NO_CONTENT)
def confirm_import(
    context: CurrentContext, user_id: CurrentUserId, source_id: UUID, body: ImportConfirmation
) -> None:
    """Records a successful fetch whose occurrences equal the last upload."""
    operation = partial(imports.confirm_import, source_id=source_id, confirmation=body)
    run_transaction(context, operation, user_id=user_id)


@router.post("/calendar-sources/{source_id}/failures", status_code=HTTPStatus.NO_CONTENT)
def record_import_failure(
    context: CurrentContext, user_id: CurrentUserId, source_id: UUID, body: ImportFailure
) -> None:
    """Marks the source with the cause of a failed fetch. Its events stay."""
    operation = partial(imports.record_failure, source_id=source_id, failure=body)
    run_transaction(context, operation, user_id=user_id)
