"""Calendar sources, their events, and each viewer's choices about them."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

from porchlight.core.database import (
    define_enum_field,
    define_id_list_field,
    define_reference_field,
)
from porchlight.sync.models import SyncedRow, define_sync_index


class SourceType(StrEnum):
    DEVICE = "device"
    ICS = "ics"
    MANUAL = "manual"


class SourceStatus(StrEnum):
    OK = "ok"
    ERROR = "error"
    PAUSED = "paused"


class SourceIcon(StrEnum):
    CALENDAR = "calendar"
    SCHOOL = "school"
    SPORTS = "sports"
    HOME = "home"
    WORK = "work"
    PHONE = "phone"


class SourceErrorCause(StrEnum):
    INVALID_LINK = "invalid_link"
    TIMEOUT = "timeout"
    UNREACHABLE = "unreachable"
    ACCESS_DENIED = "access_denied"
    NOT_FOUND = "not_found"
    CLIENT_ERROR = "client_error"
    SERVER_ERROR = "server_error"
    TOO_LARGE = "too_large"
    BODY_TOO_LARGE = "body_too_large"
    EMPTY_BODY = "empty_body"
    HTML_PAGE = "html_page"
    NOT_A_CALENDAR = "not_a_calendar"
    TRUNCATED = "truncated"
    TOO_MANY_OCCURRENCES = "too_many_occurrences"
    USER_OCCURRENCE_LIMIT = "user_occurrence_limit"
    PERMISSION_REVOKED = "permission_revoked"
    CALENDAR_MISSING = "calendar_missing"
    UNKNOWN = "unknown"


class CalendarSource(SyncedRow, table=True):
    """A calendar. It and its events are in the owner's scope, or in the circle it is shared to."""

    __tablename__ = "calendar_source"
    __table_args__ = (define_sync_index(),)

    owner_id: UUID = Field(index=True)
    type: SourceType = define_enum_field(SourceType)
    label: str
    color: str
    icon: SourceIcon = define_enum_field(SourceIcon)
    person_ids: list[UUID] = define_id_list_field()
    """The people of each event that has no override."""
    status: SourceStatus = define_enum_field(SourceStatus, default=SourceStatus.OK)
    error_cause: SourceErrorCause | None = define_enum_field(
        SourceErrorCause, nullable=True, default=None
    )
    last_sync_at: datetime | None = None
    import_version: int = 0
    """Incremented by each successful import and each reconnection."""
    has_other_authors: bool = False
    """Whether a user other than `owner_id` has added an event to this manual source."""
    created_at: datetime


class CalendarConnection(SyncedRow, table=True):
    """Where an imported source is read from.

    It shares its id with the source, and stays in the owner's scope when the source is shared.
    """

    __tablename__ = "calendar_connection"
    __table_args__ = (define_sync_index(),)

    url: str | None = None
    installation_id: UUID | None = None
    device_calendar_id: str | None = None
    device_calendar_title: str | None = None
    device_account_name: str | None = None
    feed_digest: str | None = None
    """The phone's digest of the last imported feed and window. An equal one skips parsing."""
    occurrence_digest: str | None = None
    """The phone's digest of the last uploaded occurrences. An equal one skips the upload."""


class EventColumns(SQLModel):
    """A timed event has `start_at` and `end_at`; an all-day event, `start_date` and `end_date`."""

    series_key: str
    """Shared by the occurrences of a series. Feeds can omit it (empty) or reuse it."""
    original_start: str | None = None
    """The start that the recurrence rule generated, or None if the event does not recur."""
    title: str
    location: str | None = None
    all_day: bool
    start_at: datetime | None = None
    end_at: datetime | None = Field(default=None, index=True)
    start_date: date | None = None
    end_date: date | None = Field(default=None, index=True)
    """Exclusive."""
    person_ids: list[UUID] | None = Field(default=None, sa_type=ARRAY(Uuid))
    """Overrides the source's people unless None."""


class Event(SyncedRow, EventColumns, table=True):
    """One occurrence. Imports and the purge delete rows, so no foreign key may refer to one."""

    __tablename__ = "event"
    __table_args__ = (define_sync_index(),)

    source_id: UUID = define_reference_field("calendar_source.id")


class AbsentEvent(EventColumns, table=True):
    """An event that an import no longer contained. It reserves the id for the event's return."""

    __tablename__ = "absent_event"

    id: UUID = Field(primary_key=True)
    source_id: UUID = define_reference_field("calendar_source.id", ondelete="CASCADE")


class HiddenSource(SyncedRow, table=True):
    """Keeps a source off the Today screen of the user `scope_id`."""

    __tablename__ = "hidden_source"
    __table_args__ = (define_sync_index(),)

    source_id: UUID


class OverlapDismissal(SyncedRow, table=True):
    """An overlap that the user `scope_id` has accepted. The phone derives `key`."""

    __tablename__ = "overlap_dismissal"
    __table_args__ = (define_sync_index(),)

    key: str
    expires_at: datetime = Field(index=True)
