"""The synced rows, mutation values and request bodies of carpools."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from porchlight.carpools.leg_state import LegStatus
from porchlight.carpools.models import CarpoolDirection, CarpoolKind, LegDirection, LegResponse
from porchlight.core.schemas import ApiModel, Instant, Note, create_field_error
from porchlight.sync.entity import RowSchema

MAX_PERSON_COUNT = 60
MAX_SERIES_DATE_COUNT = 400
MAX_LEGS_PER_COMMAND = 2 * MAX_SERIES_DATE_COUNT
MAX_OFFSET_MINUTES = 48 * 60


def _define_people_validator(empty_message: str) -> AfterValidator:
    def normalize_ids(person_ids: list[UUID]) -> list[UUID]:
        if not person_ids:
            raise create_field_error(empty_message)
        return list(dict.fromkeys(person_ids))

    return AfterValidator(normalize_ids)


PersonIds = Annotated[list[UUID], Field(max_length=MAX_PERSON_COUNT)]
RiderIds = Annotated[PersonIds, _define_people_validator("Choose at least one rider.")]
CandidateIds = Annotated[PersonIds, _define_people_validator("Choose someone who could drive.")]
OffsetMinutes = Annotated[int, Field(ge=-MAX_OFFSET_MINUTES, le=MAX_OFFSET_MINUTES)]


class CarpoolRow(RowSchema):
    kind: CarpoolKind
    organizer_id: UUID
    series_id: UUID | None
    event_id: UUID | None
    title: str
    start_at: datetime
    end_at: datetime
    all_day: bool
    location: str | None
    time_zone: str
    direction: CarpoolDirection
    rider_ids: list[UUID]
    candidate_ids: list[UUID]
    is_cancelled: bool
    is_event_cancelled: bool


class LegRow(RowSchema):
    carpool_id: UUID
    direction: LegDirection
    depart_at: datetime
    pickup_text: str
    rider_ids: list[UUID]
    status: LegStatus
    driver_id: UUID | None
    confirmed_at: datetime | None
    candidate_ids: list[UUID]
    responses: dict[str, LegResponse] = Field(description="By person id.")
    requested_driver_id: UUID | None
    nudge_times: dict[str, datetime] = Field(description="By person id.")


class SeriesFields(ApiModel):
    direction: CarpoolDirection
    rider_ids: RiderIds
    candidate_ids: CandidateIds
    to_offset_minutes: OffsetMinutes
    from_offset_minutes: OffsetMinutes
    to_pickup_text: Note
    from_pickup_text: Note
    ends_at: Instant | None


class CarpoolSeriesRow(RowSchema, SeriesFields):
    organizer_id: UUID
    title: str


class GuestLinkRow(RowSchema):
    group_id: UUID = Field(description="The id of a series, or of a carpool without one.")
    person_id: UUID
    has_email: bool
    created_at: datetime


class RideFeedRow(RowSchema):
    created_at: datetime


class LegFields(ApiModel):
    depart_at: Instant
    pickup_text: Note


class NewLeg(LegFields):
    id: UUID
    direction: LegDirection


class NewCarpool(ApiModel):
    scope_id: UUID
    event_id: UUID
    series_id: UUID | None = Field(description="A new id, to cover the later occurrences too.")
    rider_ids: RiderIds
    candidate_ids: CandidateIds
    legs: list[NewLeg] = Field(min_length=1, max_length=2)

    @model_validator(mode="after")
    def check_directions(self) -> Self:
        if len({leg.direction for leg in self.legs}) < len(self.legs):
            raise create_field_error("A carpool has one ride there and one ride home.")
        return self


class CarpoolFields(ApiModel):
    direction: CarpoolDirection
    rider_ids: RiderIds
    candidate_ids: CandidateIds
    is_cancelled: bool


class LegAction(StrEnum):
    CLAIM = "claim"
    RELEASE = "release"
    DECLINE = "decline"
    RETRACT = "retract"


class AnswerLegRequest(ApiModel):
    action: LegAction
    depart_at: Instant | None = Field(
        default=None, description="The departure that the user saw. A claim must match it."
    )


class SeenLeg(ApiModel):
    id: UUID
    depart_at: Instant | None = None


class AnswerLegsRequest(ApiModel):
    action: LegAction
    legs: list[SeenLeg] = Field(min_length=1, max_length=MAX_LEGS_PER_COMMAND)


class SetRiderRequest(ApiModel):
    is_riding: bool


class NudgeCandidateRequest(ApiModel):
    person_id: UUID


class LegAssignment(ApiModel):
    leg_id: UUID
    driver_id: UUID


class ShareOutRequest(ApiModel):
    assignments: list[LegAssignment] = Field(min_length=1, max_length=MAX_LEGS_PER_COMMAND)


class CreateGuestLinkRequest(ApiModel):
    carpool_id: UUID
    person_id: UUID


class GuestLinkReply(ApiModel):
    id: UUID
    url: str


class RideFeedReply(ApiModel):
    url: str
