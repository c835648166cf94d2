"""A carpool's copy of its event, and the rule for who may refresh it."""

from datetime import UTC, date, datetime, time
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from porchlight.calendars.models import Event
from porchlight.carpools.departures import EventTimes
from porchlight.circles.membership import find_member
from porchlight.sync.transaction import Transaction


def read_event_times(event: Event, time_zone: str) -> EventTimes:
    """An all-day event starts and ends at midnight in `time_zone`."""
    start_at = _resolve_instant(event.start_at, event.start_date, time_zone)
    end_at = _resolve_instant(event.end_at, event.end_date, time_zone)
    return EventTimes(start_at, end_at, event.all_day, time_zone)


def copy_event_values(event: Event, time_zone: str) -> dict[str, Any]:
    """Returns the `Carpool` columns that mirror `event`."""
    times = read_event_times(event, time_zone)
    return {
        "event_id": event.id,
        "title": event.title,
        "location": event.location,
        "start_at": times.start_at,
        "end_at": times.end_at,
        "all_day": times.all_day,
        "time_zone": time_zone,
    }


def can_read_scope(transaction: Transaction, user_id: UUID, scope_id: UUID) -> bool:
    return scope_id == user_id or find_member(transaction, scope_id, user_id) is not None


def _resolve_instant(instant: datetime | None, day: date | None, time_zone: str) -> datetime:
    if instant is not None:
        return instant
    if day is None:
        raise ValueError("The event has neither an instant nor a date")
    return datetime.combine(day, time(), ZoneInfo(time_zone)).astimezone(UTC)
