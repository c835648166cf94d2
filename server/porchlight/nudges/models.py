"""Notifications that the server plans and the recipient's phone schedules."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from porchlight.core.database import define_enum_field
from porchlight.sync.models import SyncedRow, define_sync_index


class TargetType(StrEnum):
    TASK = "task"
    ITEM = "item"
    LEG = "leg"
    REFILL = "refill"


class NudgeStatus(StrEnum):
    SCHEDULED = "scheduled"
    SENT = "sent"


class NudgeActions(StrEnum):
    """The buttons on the notification."""

    NONE = "none"
    DONE_OR_SNOOZE = "done_or_snooze"
    DRIVE = "drive"


class Nudge(SyncedRow, table=True):
    """One notification for `recipient_id`, stored in the scope of its target."""

    __tablename__ = "nudge"
    __table_args__ = (
        define_sync_index(),
        Index(None, "recipient_id"),
        Index("ix_nudge_scheduled", "fire_at", postgresql_where=text("status = 'scheduled'")),
    )

    target_type: TargetType = define_enum_field(TargetType)
    target_id: UUID = Field(index=True)
    kind: str
    attempt: int
    """1 to 5 in a planned series, and 0 for a notice, which reports a change once."""
    fire_at: datetime = Field(index=True)
    expires_at: datetime | None = None
    """When set, the nudge is pointless from this instant on, and is never presented late."""
    status: NudgeStatus = define_enum_field(NudgeStatus, default=NudgeStatus.SCHEDULED)
    title: str
    body: str
    actions: NudgeActions = define_enum_field(NudgeActions)
