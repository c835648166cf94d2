from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given, settings
from hypothesis import strategies as st

from porchlight.nudges.schedule import (
    ATTEMPT_OFFSETS,
    MAX_SERIES_DURATION,
    QuietHours,
    plan_attempts,
)
from tests.nudges.strategies import CLOCK_TIMES, ZONED_INSTANTS, is_quiet

NEW_YORK = ZoneInfo("America/New_York")


@settings(max_examples=1000)
@given(ZONED_INSTANTS, CLOCK_TIMES, CLOCK_TIMES)
def test_no_attempt_falls_in_quiet_hours(zoned_instant, start, end):
    zone, due_at = zoned_instant

    fire_times = plan_attempts(due_at, QuietHours(start, end, zone)).values()

    assert not any(is_quiet(fire_at, start, end, zone) for fire_at in fire_times)


@settings(max_examples=300)
@given(ZONED_INSTANTS, CLOCK_TIMES, CLOCK_TIMES)
def test_series_has_at_most_five_attempts_in_order(zoned_instant, start, end):
    zone, due_at = zoned_instant

    fire_times = list(plan_attempts(due_at, QuietHours(start, end, zone)).values())

    assert 1 <= len(fire_times) <= 5
    assert fire_times == sorted(set(fire_times))
    assert due_at <= fire_times[0] <= fire_times[-1] <= due_at + MAX_SERIES_DURATION


@settings(max_examples=300)
@given(ZONED_INSTANTS, CLOCK_TIMES, CLOCK_TIMES)
def test_attempt_outside_quiet_hours_keeps_its_time(zoned_instant, start, end):
    zone, due_at = zoned_instant
    unmoved_times = {
        due_at + offset
        for offset in ATTEMPT_OFFSETS
        if not is_quiet(due_at + offset, start, end, zone)
    }

    assert unmoved_times <= set(plan_attempts(due_at, QuietHours(start, end, zone)).values())


@given(ZONED_INSTANTS, st.times())
def test_equal_bounds_mean_no_quiet_hours(zoned_instant, bound):
    zone, instant = zoned_instant

    assert QuietHours(bound, bound, zone).postpone_instant(instant) == instant


def test_quiet_hours_end_at_the_wall_time_after_the_clocks_go_forward():
    quiet_hours = QuietHours(time(21), time(7), NEW_YORK)
    due_at = datetime(2027, 3, 13, 22, tzinfo=NEW_YORK).astimezone(UTC)

    assert quiet_hours.postpone_instant(due_at) - due_at == timedelta(hours=8)


def test_quiet_hours_that_end_in_a_repeated_hour_end_both_times():
    quiet_hours = QuietHours(time(21), time(1, 30), NEW_YORK)
    instant = datetime(2027, 11, 7, 1, 10, fold=1, tzinfo=NEW_YORK).astimezone(UTC)

    assert quiet_hours.postpone_instant(instant) - instant == timedelta(minutes=20)
