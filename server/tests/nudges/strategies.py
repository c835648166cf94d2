"""Hypothesis strategies for instants around DST changes, and for quiet hours."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from hypothesis import strategies as st

# Both 2027 changes of each zone with DST. Lord Howe shifts by 30 minutes, Santiago at midnight.
_REFERENCE_DATES = {
    "America/New_York": ("2027-03-14", "2027-11-07"),
    "Europe/London": ("2027-03-28", "2027-10-31"),
    "America/Santiago": ("2027-04-04", "2027-09-05"),
    "Australia/Lord_Howe": ("2027-04-04", "2027-10-03"),
    "Pacific/Chatham": ("2027-04-04", "2027-09-26"),
    "Asia/Kathmandu": ("2027-06-01",),
    "Pacific/Kiritimati": ("2027-12-31",),
}


@st.composite
def _draw_zoned_instant(draw):
    zone_name = draw(st.sampled_from(sorted(_REFERENCE_DATES)))
    reference_date = draw(st.sampled_from(_REFERENCE_DATES[zone_name]))
    offset = timedelta(minutes=10 * draw(st.integers(-4 * 144, 144)))
    return ZoneInfo(zone_name), datetime.fromisoformat(f"{reference_date}T00:00Z") + offset


ZONED_INSTANTS = _draw_zoned_instant()
CLOCK_TIMES = st.builds(time, st.integers(0, 3) | st.integers(0, 23), st.sampled_from([0, 15, 30]))


def is_quiet(instant, start, end, zone):
    """Computes with minutes modulo a day, independently of `QuietHours`."""

    def count_minutes_from_start(value):
        return ((value.hour - start.hour) * 60 + value.minute - start.minute) % 1440

    return count_minutes_from_start(instant.astimezone(zone)) < count_minutes_from_start(end)
