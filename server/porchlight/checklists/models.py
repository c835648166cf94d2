"""Checklists, their items, and the drafts that have been charged to an allowance."""

from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from porchlight.core.database import define_enum_field, define_reference_field
from porchlight.sync.models import SyncedRow, define_sync_index


class ChecklistSource(StrEnum):
    AI = "ai"
    TEMPLATE = "template"
    MANUAL = "manual"


class Checklist(SyncedRow, table=True):
    __tablename__ = "checklist"
    __table_args__ = (define_sync_index(),)

    owner_id: UUID
    title: str
    event_id: UUID | None
    """Not a foreign key: a checklist outlives its event, whose scope it need not share."""
    holiday_key: str | None
    start_date: date | None
    """With the inclusive `end_date`, a copy of the dates for members who cannot read the event."""
    end_date: date | None
    source: ChecklistSource = define_enum_field(ChecklistSource)
    created_at: datetime


class ChecklistItem(SyncedRow, table=True):
    """Always in the scope of its checklist."""

    __tablename__ = "checklist_item"
    __table_args__ = (define_sync_index(),)

    checklist_id: UUID = define_reference_field("checklist.id")
    text: str
    position: int
    """The sort key within the checklist. Items added on two phones can share one."""
    assignee_id: UUID | None
    due_at: datetime | None
    snoozed_until: datetime | None = None
    done: bool = False
    done_at: datetime | None = None
    created_at: datetime


class ChargedDraft(SQLModel, table=True):
    """A successful draft, kept so that a retry returns it without using another assist."""

    __tablename__ = "charged_draft"

    id: UUID = Field(primary_key=True)
    """The request's idempotency key."""
    user_id: UUID = Field(foreign_key="sync_scope.id", ondelete="CASCADE", primary_key=True)
    draft: dict[str, Any] = Field(sa_type=JSONB)
    created_at: datetime = Field(index=True)
