"""Formats times and names for one reader."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from typing import Self
from zoneinfo import ZoneInfo

from babel import Locale, UnknownLocaleError
from babel.dates import format_skeleton, format_time

from porchlight.accounts.models import User

RELATIVE_DAYS = {0: "today", 1: "tomorrow"}


@dataclass(frozen=True)
class TimeFormatter:
    zone: ZoneInfo
    locale: Locale
    uses_24_hour_clock: bool

    @classmethod
    def from_user(cls, user: User, time_zone: str | None = None) -> Self:
        zone = ZoneInfo(time_zone or user.time_zone)
        return cls(zone, _parse_locale(user.locale), user.uses_24_hour_clock)

    def format_date(self, instant: datetime) -> str:
        return format_skeleton("MMMEd", instant, tzinfo=self.zone, locale=self.locale)

    def format_time(self, instant: datetime) -> str:
        pattern = "HH:mm" if self.uses_24_hour_clock else "h:mm a"
        return format_time(instant, pattern, tzinfo=self.zone, locale=self.locale)

    def format_instant(self, instant: datetime, read_at: datetime | None = None) -> str:
        """Says "today" or "tomorrow" only when the time of reading, `read_at`, is known."""
        day = f"on {self.format_date(instant)}"
        if read_at is not None:
            difference = instant.astimezone(self.zone).date() - read_at.astimezone(self.zone).date()
            day = RELATIVE_DAYS.get(difference.days, day)
        return f"{day} at {self.format_time(instant)}"


def join_names(names: Sequence[str]) -> str:
    return " and ".join(filter(None, [", ".join(names[:-1]), *names[-1:]]))


@lru_cache(maxsize=256)
def _parse_locale(tag: str) -> Locale:
    try:
        return Locale.parse(tag.split("-u-")[0], sep="-")
    except (UnknownLocaleError, ValueError):
        return Locale("en", "US")
