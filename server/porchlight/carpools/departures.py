"""Converts between a leg's departure and its offset from the event. Pure functions."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta, tzinfo
from typing import Self
from zoneinfo import ZoneInfo

from porchlight.carpools.models import Carpool, LegDirection

TIMED_OFFSETS = {LegDirection.TO: timedelta(minutes=-20), LegDirection.FROM: timedelta()}
ALL_DAY_OFFSETS = {LegDirection.TO: timedelta(hours=9), LegDirection.FROM: timedelta(hours=-7)}
"""09:00 on the first day, and 17:00 on the last."""


@dataclass(frozen=True)
class EventTimes:
    start_at: datetime
    end_at: datetime
    all_day: bool
    time_zone: str

    @classmethod
    def from_carpool(cls, carpool: Carpool) -> Self:
        return cls(carpool.start_at, carpool.end_at, carpool.all_day, carpool.time_zone)

    def get_default_offset(self, direction: LegDirection) -> timedelta:
        return (ALL_DAY_OFFSETS if self.all_day else TIMED_OFFSETS)[direction]

    def get_offset(self, direction: LegDirection, depart_at: datetime) -> timedelta:
        return depart_at.astimezone(self._get_zone()) - self._get_anchor(direction)

    def get_departure(self, direction: LegDirection, offset: timedelta) -> datetime:
        return (self._get_anchor(direction) + offset).astimezone(UTC)

    def _get_anchor(self, direction: LegDirection) -> datetime:
        anchor = self.start_at if direction is LegDirection.TO else self.end_at
        return anchor.astimezone(self._get_zone())

    def _get_zone(self) -> tzinfo:
        """Arithmetic within a named zone keeps wall-clock values, which an all-day event needs."""
        return ZoneInfo(self.time_zone) if self.all_day else UTC


def move_departure(
    depart_at: datetime, direction: LegDirection, old: EventTimes, new: EventTimes
) -> datetime:
    """Returns the departure after the event's times changed from `old` to `new`."""
    if old.all_day and not new.all_day:
        return new.get_departure(direction, new.get_default_offset(direction))
    if new.all_day and not old.all_day:
        zone = ZoneInfo(new.time_zone)
        date_shift = new.start_at.astimezone(zone).date() - old.start_at.astimezone(zone).date()
        return (depart_at.astimezone(zone) + date_shift).astimezone(UTC)
    return new.get_departure(direction, old.get_offset(direction, depart_at))
