"""The synced rows, the values of their mutations, and the bodies of the import endpoints."""

from datetime import date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from porchlight.calendars.models import SourceErrorCause, SourceIcon, SourceStatus, SourceType
from porchlight.calendars.times import describe_invalid_times
from porchlight.core.schemas import (
    ApiModel,
    CalendarDate,
    Instant,
    Name,
    Note,
    SingleLine,
    Title,
    create_field_error,
)
from porchlight.sync.entity import RowSchema

MAX_TITLE_LENGTH = 120
MAX_LOCATION_LENGTH = 200
UNTITLED_EVENT_TITLE = "Untitled event"


def _remove_duplicates(person_ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(person_ids))


def _truncate_title(title: str) -> str:
    return title[:MAX_TITLE_LENGTH].rstrip() or UNTITLED_EVENT_TITLE


def _truncate_location(location: str | None) -> str | None:
    return (location or "")[:MAX_LOCATION_LENGTH].rstrip() or None


HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]
FeedUrl = Annotated[str, StringConstraints(pattern=r"^https?://[!-~]+$", max_length=8192)]
Identifier = Annotated[str, Field(max_length=300), SingleLine]
PersonIds = Annotated[
    list[UUID], Field(min_length=1, max_length=60), AfterValidator(_remove_duplicates)
]
Location = Annotated[Note | None, AfterValidator(_truncate_location)]


class CalendarSourceRow(RowSchema):
    owner_id: UUID
    type: SourceType
    label: str
    color: str
    icon: SourceIcon
    person_ids: list[UUID]
    status: SourceStatus
    error_cause: SourceErrorCause | None
    last_sync_at: datetime | None
    import_version: int
    created_at: datetime


class CalendarConnectionRow(RowSchema):
    url: str | None
    installation_id: UUID | None
    device_calendar_id: str | None
    device_calendar_title: str | None
    device_account_name: str | None
    feed_digest: str | None
    occurrence_digest: str | None


class EventRow(RowSchema):
    source_id: UUID
    series_key: str
    original_start: str | None
    title: str
    location: str | None
    all_day: bool
    start_at: datetime | None
    end_at: datetime | None
    start_date: date | None
    end_date: date | None
    person_ids: list[UUID] | None


class HiddenSourceRow(RowSchema):
    source_id: UUID


class OverlapDismissalRow(RowSchema):
    key: str
    expires_at: datetime


class ConnectionFields(ApiModel):
    """An ICS source has only `url`; a device source has every other field."""

    url: FeedUrl | None = None
    installation_id: UUID | None = None
    device_calendar_id: Identifier | None = None
    device_calendar_title: Identifier | None = None
    device_account_name: Identifier | None = None


class SourceFields(ApiModel):
    scope_id: UUID
    label: Name
    color: HexColor
    icon: SourceIcon
    person_ids: PersonIds


class NewSourceFields(SourceFields):
    type: SourceType
    connection: ConnectionFields | None = None
    """Required unless `type` is manual."""


class EditableSourceFields(SourceFields):
    status: Literal["ok", "paused"]


class EventTimeFields(ApiModel):
    all_day: bool
    start_at: Instant | None = None
    end_at: Instant | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None


class EventFields(EventTimeFields):
    """An update that changes a time must hold all five time fields, so that they win together."""

    source_id: UUID
    title: Title
    location: Location = None
    person_ids: PersonIds | None = None


class NewEventFields(EventFields):
    series_key: Identifier
    original_start: Identifier | None = None


class HiddenSourceFields(ApiModel):
    source_id: UUID


class OverlapDismissalFields(ApiModel):
    key: Annotated[Identifier, Field(min_length=1)]
    expires_at: Instant


class UploadedOccurrence(EventTimeFields):
    """Long text is truncated, because the user cannot correct someone else's feed."""

    series_key: Identifier
    original_start: Identifier | None = None
    title: Annotated[str, AfterValidator(_truncate_title), SingleLine]
    location: Annotated[str | None, AfterValidator(_truncate_location), SingleLine] = None

    @model_validator(mode="after")
    def check_times(self) -> Self:
        if message := describe_invalid_times(self):
            raise create_field_error(message)
        return self


class ImportWindow(ApiModel):
    """One range, as instants for timed events and as the phone's dates for all-day events."""

    start_at: Instant
    end_at: Instant
    start_date: CalendarDate
    end_date: CalendarDate


class ImportAttempt(ApiModel):
    import_version: int
    """The source's `importVersion`, as read before the fetch."""
    installation_id: UUID


class ImportConfirmation(ImportAttempt):
    feed_digest: Identifier | None = None


class ImportUpload(ImportConfirmation):
    occurrence_digest: Identifier | None = None
    window: ImportWindow
    occurrences: list[UploadedOccurrence]


class ImportFailure(ImportAttempt):
    cause: SourceErrorCause
