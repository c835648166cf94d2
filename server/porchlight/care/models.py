"""Medication refills and care shuttles."""

from datetime import date, datetime, timedelta
from uuid import UUID

from porchlight.core.database import define_id_list_field
from porchlight.sync.models import SyncedRow, define_sync_index


class MedicationRefill(SyncedRow, table=True):
    """One medication of one person, and where its current supply stands."""

    __tablename__ = "medication_refill"
    __table_args__ = (define_sync_index(),)

    owner_id: UUID
    person_id: UUID
    assignee_id: UUID | None
    name: str
    pharmacy_note: str
    supply_days: int
    lead_days: int
    last_filled_at: date
    ordered_at: date | None
    """Set between ordering and pickup."""
    snoozed_until: datetime | None

    def get_refill_date(self) -> date:
        return self.last_filled_at + timedelta(days=self.supply_days - self.lead_days)


class CareShuttle(SyncedRow, table=True):
    """A requested ride to an appointment, as its editors state it.

    The carpool with the same id carries it out: the driver and the status are on its one leg.
    """

    __tablename__ = "care_shuttle"
    __table_args__ = (define_sync_index(),)

    leg_id: UUID
    patient_id: UUID
    candidate_ids: list[UUID] = define_id_list_field()
    title: str
    appointment_at: datetime
    pickup_at: datetime
    pickup_text: str
    is_cancelled: bool
