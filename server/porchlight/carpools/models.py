"""Carpools, their series and legs, and the links that expose them outside the app."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from porchlight.carpools.leg_state import AlertLevel, LegStatus, NoticeKind
from porchlight.core.database import define_enum_field, define_id_list_field, define_reference_field
from porchlight.sync.models import SyncedRow, define_sync_index


class CarpoolKind(StrEnum):
    CARPOOL = "carpool"
    SHUTTLE = "shuttle"


class LegDirection(StrEnum):
    TO = "to"
    FROM = "from"


class CarpoolDirection(StrEnum):
    TO = "to"
    FROM = "from"
    BOTH = "both"

    def list_leg_directions(self) -> list[LegDirection]:
        return list(LegDirection) if self is CarpoolDirection.BOTH else [LegDirection(self)]


class LegResponse(StrEnum):
    UNANSWERED = "unanswered"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class CarpoolSeries(SyncedRow, table=True):
    """The template from which each occurrence of a repeating event gets its own carpool."""

    __tablename__ = "carpool_series"
    __table_args__ = (define_sync_index(),)

    organizer_id: UUID
    source_id: UUID = Field(index=True)
    series_key: str | None
    title: str
    all_day: bool
    time_zone: str
    starts_at: datetime
    ends_at: datetime | None = None
    """When set, occurrences that start after this instant are not covered."""
    excluded_event_ids: list[UUID] = define_id_list_field()
    """The occurrences whose carpool was deleted."""
    direction: CarpoolDirection = define_enum_field(CarpoolDirection)
    rider_ids: list[UUID] = define_id_list_field()
    candidate_ids: list[UUID] = define_id_list_field()
    to_offset_minutes: int
    """The departure of the `to` leg, relative to the event's start."""
    from_offset_minutes: int
    """The departure of the `from` leg, relative to the event's end."""
    to_pickup_text: str
    from_pickup_text: str


class Carpool(SyncedRow, table=True):
    """The rides of one occurrence. It copies the event, which the circle may be unable to read."""

    __tablename__ = "carpool"
    __table_args__ = (define_sync_index(),)

    kind: CarpoolKind = define_enum_field(CarpoolKind, default=CarpoolKind.CARPOOL)
    organizer_id: UUID
    series_id: UUID | None = define_reference_field(
        "carpool_series.id", nullable=True, default=None
    )
    event_id: UUID | None = Field(default=None, index=True)
    """Not a foreign key: a deleted event can return with the same id."""
    title: str
    start_at: datetime
    end_at: datetime
    all_day: bool = False
    location: str | None = None
    time_zone: str
    """The zone of an all-day event's midnights, and of the times that guests read."""
    direction: CarpoolDirection = define_enum_field(CarpoolDirection)
    rider_ids: list[UUID] = define_id_list_field()
    candidate_ids: list[UUID] = define_id_list_field()
    is_cancelled: bool = False
    is_event_cancelled: bool = False

    def get_group_id(self) -> UUID:
        """Returns the id that guest links and notices are grouped by."""
        return self.series_id or self.id


class Leg(SyncedRow, table=True):
    """One drive. Its `LegState` columns are written only by `LegChanges`."""

    __tablename__ = "leg"
    __table_args__ = (define_sync_index(),)

    carpool_id: UUID = define_reference_field("carpool.id")
    direction: LegDirection = define_enum_field(LegDirection)
    pickup_text: str
    rider_ids: list[UUID] = define_id_list_field()

    status: LegStatus = define_enum_field(LegStatus, default=LegStatus.OPEN)
    depart_at: datetime
    agreed_depart_at: datetime
    candidate_ids: list[UUID] = define_id_list_field()
    responses: dict[str, str] = Field(default_factory=dict, sa_type=JSONB)
    """Maps a person id to a `LegResponse`."""
    driver_id: UUID | None = Field(default=None, index=True)
    requested_driver_id: UUID | None = None
    alert_level: int = AlertLevel.NONE.value
    confirmed_at: datetime | None = None

    changed_at: datetime
    """The last change of the driver, the departure or the cancellation."""
    next_deadline_at: datetime | None = Field(default=None, index=True)
    nudge_times: dict[str, str] = Field(default_factory=dict, sa_type=JSONB)
    """Maps a person id to the ISO time at which the organizer last nudged them."""

    def get_response(self, person_id: UUID) -> LegResponse:
        return LegResponse(self.responses.get(str(person_id), LegResponse.UNANSWERED))

    def is_driver_needed(self) -> bool:
        return self.status in (LegStatus.OPEN, LegStatus.DECLINED)


class GuestLink(SyncedRow, table=True):
    """Lets the tracked person `person_id` answer the legs of one series or one carpool."""

    __tablename__ = "guest_link"
    __table_args__ = (define_sync_index(), UniqueConstraint("group_id", "person_id"))

    group_id: UUID
    person_id: UUID
    token_hash: str = Field(unique=True)
    holder_ids: list[UUID] = define_id_list_field()
    """The members who have received the URL. The link is revoked when one of them leaves."""
    email: str | None = None
    has_email: bool = False
    """Synced in place of `email`, which the circle does not see."""
    created_at: datetime


class RideFeed(SyncedRow, table=True):
    """The ICS feed of the drives of the user `scope_id`."""

    __tablename__ = "ride_feed"
    __table_args__ = (define_sync_index(),)

    token_hash: str = Field(unique=True)
    created_at: datetime


class PostponedNotice(SQLModel, table=True):
    """A notice that waits for quiet hours or a debounce to end, and is withdrawn if stale."""

    __tablename__ = "postponed_ride_notice"

    id: UUID = Field(primary_key=True)
    """Also the id of its queued email, if it has one."""
    scope_id: UUID = define_reference_field("sync_scope.id", ondelete="CASCADE")
    person_id: UUID = Field(index=True)
    kind: NoticeKind = define_enum_field(NoticeKind)
    target_id: UUID
    """The target of its nudge."""
    leg_ids: list[UUID] = define_id_list_field()
    """The legs for which it is still valid."""
    is_withdrawable: bool
    """False if it tells a driver that they lost a leg, which they must learn in any case."""
    send_at: datetime = Field(index=True)
    deadline: datetime
    """The first departure. The email does not wait for quiet hours that last until then."""


@dataclass(frozen=True, eq=False)
class Ride:
    """A leg, loaded with its carpool."""

    carpool: Carpool
    leg: Leg
