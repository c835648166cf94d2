"""One-off and recurring tasks."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from porchlight.core.database import define_enum_field
from porchlight.sync.models import SyncedRow, define_sync_index

MAX_INTERVAL_DAYS = 365
MONTHLY_INTERVAL_DAYS = 30


class RepeatBasis(StrEnum):
    """What the next due date of a recurring task counts from."""

    COMPLETION = "completion"
    SCHEDULE = "schedule"


class Task(SyncedRow, table=True):
    """A recurring task is one row with one open occurrence, whose `due_at` the phone advances."""

    __tablename__ = "task"
    __table_args__ = (define_sync_index(),)

    owner_id: UUID
    title: str
    assignee_id: UUID | None
    due_at: datetime | None
    snoozed_until: datetime | None
    done_at: datetime | None
    """Set only on a one-off task. A recurring task records `last_done_at`."""
    interval_days: int | None
    repeats_monthly: bool
    """True only while `interval_days` is `MONTHLY_INTERVAL_DAYS`."""
    repeat_basis: RepeatBasis = define_enum_field(RepeatBasis)
    repeat_anchor_at: datetime | None
    """The due date that the user picked. Later ones keep its time of day and day of the month."""
    last_done_at: datetime | None
    skipped_at: datetime | None
    """The latest skip since `last_done_at`."""
    fitness: bool
    created_at: datetime
    """The time of the edit on the phone, so that a task created offline validates."""
