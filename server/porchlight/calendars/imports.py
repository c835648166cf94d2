"""Records the outcome of a phone's attempt to read a source."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, func, select

from porchlight.calendars.events import MAX_EVENTS_PER_SOURCE
from porchlight.calendars.models import (
    CalendarConnection,
    CalendarSource,
    Event,
    SourceErrorCause,
    SourceStatus,
    SourceType,
)
from porchlight.calendars.replace_window import replace_window
from porchlight.calendars.schemas import (
    ImportAttempt,
    ImportConfirmation,
    ImportFailure,
    ImportUpload,
)
from porchlight.calendars.sources import require_source_owner
from porchlight.calendars.times import build_ended_before_condition
from porchlight.core.errors import ConflictError, InvalidInputError
from porchlight.sync.transaction import Transaction

MAX_IMPORTED_EVENTS_PER_USER = 10_000
IMPORT_LOOKBACK = timedelta(days=14)


def import_occurrences(
    transaction: Transaction, source_id: UUID, upload: ImportUpload
) -> set[UUID]:
    """Returns the ids of the events that the upload added, changed or deleted."""
    source, connection = _authorize_attempt(transaction, source_id, upload)
    _check_occurrence_limits(transaction, source, len(upload.occurrences))
    changed_ids = replace_window(transaction, source, upload.window, upload.occurrences)
    connection.occurrence_digest = upload.occurrence_digest
    _record_success(transaction, source, connection, upload)
    return changed_ids


def confirm_import(
    transaction: Transaction, source_id: UUID, confirmation: ImportConfirmation
) -> None:
    source, connection = _authorize_attempt(transaction, source_id, confirmation)
    _record_success(transaction, source, connection, confirmation)


def record_failure(transaction: Transaction, source_id: UUID, failure: ImportFailure) -> None:
    """Leaves `import_version` as it is, so another phone's concurrent upload still applies."""
    source, _ = _authorize_attempt(transaction, source_id, failure)
    source.status = SourceStatus.ERROR
    source.error_cause = failure.cause


def _record_success(
    transaction: Transaction,
    source: CalendarSource,
    connection: CalendarConnection,
    confirmation: ImportConfirmation,
) -> None:
    connection.feed_digest = confirmation.feed_digest
    source.status = SourceStatus.OK
    source.error_cause = None
    source.last_sync_at = transaction.now
    source.import_version += 1


def _authorize_attempt(
    transaction: Transaction, source_id: UUID, attempt: ImportAttempt
) -> tuple[CalendarSource, CalendarConnection]:
    source = transaction.get_readable_row(CalendarSource, source_id)
    require_source_owner(transaction, source)
    connection = transaction.session.get(CalendarConnection, source_id)
    if connection is None:
        raise InvalidInputError(
            "manual_source",
            detail=f"Source {source_id} is manual and has nothing to import",
            message="Events made in Porchlight don’t need syncing.",
        )
    if connection.installation_id not in (None, attempt.installation_id):
        raise ConflictError(
            "other_installation",
            detail=f"Source {source_id} is not bound to installation {attempt.installation_id}",
            message="This calendar syncs from another phone. Reconnect it to use this one.",
        )
    if source.status == SourceStatus.PAUSED:
        raise ConflictError(
            "source_paused",
            detail=f"Source {source_id} is paused",
            message="This calendar is paused.",
        )
    if attempt.import_version != source.import_version:
        raise ConflictError(
            "stale_import",
            detail=f"importVersion is {attempt.import_version}, expected {source.import_version}",
            message="A newer copy of this calendar has already arrived.",
        )
    return source, connection


def _check_occurrence_limits(
    transaction: Transaction, source: CalendarSource, occurrence_count: int
) -> None:
    """The error codes are values of `SourceErrorCause`, which the phone reports back."""
    if occurrence_count > MAX_EVENTS_PER_SOURCE:
        raise InvalidInputError(
            SourceErrorCause.TOO_MANY_OCCURRENCES,
            detail=f"{occurrence_count} occurrences exceed the limit of {MAX_EVENTS_PER_SOURCE}",
            message=f"A calendar can bring in up to {MAX_EVENTS_PER_SOURCE:,} events.",
        )
    other_source_ids = select(CalendarSource.id).where(
        CalendarSource.owner_id == source.owner_id,
        CalendarSource.type != SourceType.MANUAL,
        CalendarSource.id != source.id,
    )
    other_count = transaction.session.exec(
        select(func.count()).where(
            col(Event.source_id).in_(other_source_ids),
            build_ended_before_condition(Event, transaction.now - IMPORT_LOOKBACK).is_not(True),
        )
    ).one()
    if other_count + occurrence_count > MAX_IMPORTED_EVENTS_PER_USER:
        raise InvalidInputError(
            SourceErrorCause.USER_OCCURRENCE_LIMIT,
            detail=f"{occurrence_count} + {other_count} exceed {MAX_IMPORTED_EVENTS_PER_USER}",
            message=f"Your calendars can bring in up to {MAX_IMPORTED_EVENTS_PER_USER:,} events.",
        )
