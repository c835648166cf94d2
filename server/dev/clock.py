"""A clock that can be set, and that keeps ticking from there."""

from datetime import UTC, datetime, timedelta


class AdjustableClock:
    def __init__(self) -> None:
        self._offset = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_now(self, instant: datetime) -> None:
        self._offset = instant - datetime.now(UTC)

    def advance_by(self, duration: timedelta) -> None:
        self._offset += duration
