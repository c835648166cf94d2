"""The synced task, and the values that phones may write to it."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.core.schemas import ApiModel, Instant, Title
from porchlight.sync.entity import RowSchema
from porchlight.tasks.models import MAX_INTERVAL_DAYS, RepeatBasis

IntervalDays = Annotated[int, Field(strict=True, ge=1, le=MAX_INTERVAL_DAYS)]


class TaskFields(ApiModel):
    scope_id: UUID
    title: Title
    assignee_id: UUID | None = None
    due_at: Instant | None = None
    snoozed_until: Instant | None = None
    done_at: Instant | None = None
    interval_days: IntervalDays | None = None
    repeats_monthly: bool = False
    repeat_basis: RepeatBasis = RepeatBasis.COMPLETION
    repeat_anchor_at: Instant | None = None
    last_done_at: Instant | None = None
    skipped_at: Instant | None = None
    fitness: bool = False


class TaskRow(RowSchema):
    owner_id: UUID
    title: str
    assignee_id: UUID | None
    due_at: datetime | None
    snoozed_until: datetime | None
    done_at: datetime | None
    interval_days: int | None
    repeats_monthly: bool
    repeat_basis: RepeatBasis
    repeat_anchor_at: datetime | None
    last_done_at: datetime | None
    skipped_at: datetime | None
    fitness: bool
    created_at: datetime
