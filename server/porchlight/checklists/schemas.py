"""The synced checklist and item, and the bodies of the assist and holiday endpoints."""

from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from porchlight.checklists.models import ChecklistSource
from porchlight.core.schemas import (
    ApiModel,
    CalendarDate,
    Instant,
    Note,
    SingleLine,
    Title,
    create_field_error,
)
from porchlight.sync.entity import RowSchema

MIN_DRAFT_ITEM_COUNT = 8
MAX_DRAFT_ITEM_COUNT = 25
MAX_DAYS_BEFORE = 180


class DateRange(ApiModel):
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = Field(default=None, description="Inclusive.")

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.end_date and (self.start_date is None or self.end_date < self.start_date):
            raise create_field_error("The last day can’t be before the first day.")
        return self


class ChecklistFields(ApiModel):
    scope_id: UUID
    title: Title


class NewChecklist(ChecklistFields, DateRange):
    event_id: UUID | None = None
    holiday_key: Title | None = None
    source: ChecklistSource = ChecklistSource.MANUAL


class ChecklistRow(RowSchema):
    owner_id: UUID
    title: str
    event_id: UUID | None
    holiday_key: str | None
    start_date: date | None
    end_date: date | None
    source: ChecklistSource
    created_at: datetime


class ChecklistItemFields(ApiModel):
    text: Title
    assignee_id: UUID | None
    due_at: Instant | None
    snoozed_until: Instant | None
    done: bool


class NewChecklistItem(ApiModel):
    checklist_id: UUID
    text: Title
    position: int = Field(ge=0, le=1_000_000_000)
    assignee_id: UUID | None = None
    due_at: Instant | None = None


class ChecklistItemRow(RowSchema):
    checklist_id: UUID
    text: str
    position: int
    assignee_id: UUID | None
    due_at: datetime | None
    snoozed_until: datetime | None
    done: bool
    done_at: datetime | None
    created_at: datetime


class DraftRequest(DateRange):
    """Everything that a generator learns about the occasion."""

    title: Title
    location: Annotated[str, Field(max_length=500), SingleLine] = ""
    note: Note = ""

    def count_nights(self) -> int | None:
        """Returns None when the request has no dates."""
        if self.start_date is None:
            return None
        return ((self.end_date or self.start_date) - self.start_date).days


class DraftItem(ApiModel):
    text: Title
    days_before: int = Field(ge=0, le=MAX_DAYS_BEFORE)


class Draft(ApiModel):
    source: ChecklistSource
    items: list[DraftItem] = Field(min_length=MIN_DRAFT_ITEM_COUNT, max_length=MAX_DRAFT_ITEM_COUNT)


class Allowance(ApiModel):
    used: int
    limit: int | None = Field(description="Null for an entitled user, who has no limit.")
    resets_on: date


class DraftReply(Draft):
    allowance: Allowance


class Holiday(ApiModel):
    key: str
    name: str
    date: date
