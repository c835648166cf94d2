"""The time fields that events, absent events and uploaded occurrences share."""

from datetime import UTC, date, datetime, time
from typing import Protocol

from sqlalchemy import ColumnElement
from sqlmodel import col, or_

from porchlight.calendars.models import EventColumns


class EventTimes(Protocol):
    all_day: bool
    start_at: datetime | None
    end_at: datetime | None
    start_date: date | None
    end_date: date | None


def describe_invalid_times(times: EventTimes) -> str | None:
    """Returns a message for the user, or None if the fields agree with `all_day` and each other."""
    if times.all_day:
        if not (times.start_date and times.end_date) or times.start_at or times.end_at:
            return "An all-day event needs a first and a last day."
        if times.end_date <= times.start_date:
            return "The last day can’t be before the first."
    else:
        if not (times.start_at and times.end_at) or times.start_date or times.end_date:
            return "An event needs a start and an end time."
        if times.end_at < times.start_at:
            return "The end can’t be before the start."
    return None


def get_start_instant(times: EventTimes) -> datetime:
    """Returns `start_at`, or midnight UTC of `start_date`. For comparison, not for display."""
    if times.start_at is not None:
        return times.start_at
    if times.start_date is None:
        raise ValueError("The event has neither start_at nor start_date")
    return datetime.combine(times.start_date, time(), UTC)


def build_ended_before_condition(
    model: type[EventColumns], cutoff: datetime
) -> ColumnElement[bool]:
    """Evaluates to true or NULL, because one of the two end columns is always NULL."""
    return or_(col(model.end_at) < cutoff, col(model.end_date) < cutoff.date())
