"""The writable fields and the synced rows of refills and shuttles."""

from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.carpools.schemas import CandidateIds
from porchlight.core.schemas import ApiModel, CalendarDate, Instant, Note, Title
from porchlight.sync.entity import RowSchema

MAX_SUPPLY_DAYS = 365


class RefillFields(ApiModel):
    scope_id: UUID
    person_id: UUID
    assignee_id: UUID | None = None
    name: Title
    pharmacy_note: Note = ""
    supply_days: Annotated[int, Field(ge=1, le=MAX_SUPPLY_DAYS)]
    lead_days: Annotated[int, Field(ge=0, le=MAX_SUPPLY_DAYS)]
    last_filled_at: CalendarDate
    ordered_at: CalendarDate | None = None
    snoozed_until: Instant | None = None


class MedicationRefillRow(RowSchema):
    owner_id: UUID
    person_id: UUID
    assignee_id: UUID | None
    name: str
    pharmacy_note: str
    supply_days: int
    lead_days: int
    last_filled_at: CalendarDate
    ordered_at: CalendarDate | None
    snoozed_until: Instant | None


class ShuttleFields(ApiModel):
    patient_id: UUID
    candidate_ids: CandidateIds
    title: Title
    appointment_at: Instant
    pickup_at: Instant
    pickup_text: Note
    is_cancelled: bool = False


class NewShuttleFields(ShuttleFields):
    scope_id: UUID
    leg_id: UUID


class CareShuttleRow(RowSchema):
    leg_id: UUID
    patient_id: UUID
    candidate_ids: list[UUID]
    title: str
    appointment_at: Instant
    pickup_at: Instant
    pickup_text: str
    is_cancelled: bool
