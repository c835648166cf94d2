"""When nudges fire. Pure functions of the due time and the recipient's quiet hours."""

from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from typing import Self
from zoneinfo import ZoneInfo

from porchlight.accounts.models import User

ATTEMPT_OFFSETS = tuple(timedelta(hours=hours) for hours in (0, 4, 24, 48, 72))
MAX_SERIES_DURATION = ATTEMPT_OFFSETS[-1] + timedelta(days=2)
"""An upper bound: quiet hours postpone the last attempt by a day at most, or two across DST."""


@dataclass(frozen=True)
class QuietHours:
    """The wall-clock interval [start, end). Equal bounds mean that there are no quiet hours."""

    start: time
    end: time
    zone: ZoneInfo

    @classmethod
    def from_user(cls, user: User) -> Self:
        start, end = time.fromisoformat(user.quiet_start), time.fromisoformat(user.quiet_end)
        return cls(start, end, ZoneInfo(user.time_zone))

    def includes_instant(self, instant: datetime) -> bool:
        wall_time = instant.astimezone(self.zone).time()
        if self.start <= self.end:
            return self.start <= wall_time < self.end
        return wall_time >= self.start or wall_time < self.end

    def postpone_instant(self, instant: datetime) -> datetime:
        """Returns `instant`, or the end of the quiet hours that it falls in."""
        while self.includes_instant(instant):
            instant = self._find_next_end(instant)
        return instant

    def _find_next_end(self, instant: datetime) -> datetime:
        local = instant.astimezone(self.zone)
        end_date = local.date() if local.time() < self.end else local.date() + timedelta(days=1)
        # When the clocks go back, `end` occurs twice and the first occurrence may have passed.
        first, second = (
            datetime.combine(end_date, self.end.replace(fold=fold), self.zone).astimezone(UTC)
            for fold in (0, 1)
        )
        return first if first > instant else second


def plan_attempts(series_start: datetime, quiet_hours: QuietHours) -> dict[int, datetime]:
    """Maps attempt numbers to fire times. Attempts moved to one instant merge into the first."""
    fire_times: dict[int, datetime] = {}
    for attempt, offset in enumerate(ATTEMPT_OFFSETS, start=1):
        fire_at = quiet_hours.postpone_instant(series_start.astimezone(UTC) + offset)
        if fire_at not in fire_times.values():
            fire_times[attempt] = fire_at
    return fire_times
