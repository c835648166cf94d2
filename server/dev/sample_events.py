"""The contents of the sample feeds, shared by the feed routes and the seed."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo


@dataclass(frozen=True)
class SampleEvent:
    title: str
    day_offset: int
    hours: tuple[str, str] | None = None
    """The start and end as HH:MM, or None for an all-day event."""
    location: str | None = None
    day_count: int = 1
    week_count: int = 1

    @property
    def uid(self) -> str:
        return f"{self.title.lower().replace(' ', '-')}@sample.example.com"

    def list_ranges(self, first_date: date, zone: ZoneInfo | None) -> list[tuple[date, date]]:
        """Returns each occurrence's start and end: datetimes in `zone`, or dates if all-day."""
        ranges: list[tuple[date, date]] = []
        for week_index in range(self.week_count):
            day = first_date + timedelta(days=self.day_offset, weeks=week_index)
            if self.hours is None:
                ranges.append((day, day + timedelta(days=self.day_count)))
            else:
                start, end = (
                    datetime.combine(day, time.fromisoformat(each), zone) for each in self.hours
                )
                ranges.append((start, end))
        return ranges


@dataclass(frozen=True)
class SampleFeed:
    slug: str
    name: str
    events: list[SampleEvent]


SCHOOL_FEED = SampleFeed(
    "school",
    "Oak Hill School",
    [
        SampleEvent("Book fair", -4, ("08:30", "12:00"), "School library"),
        SampleEvent("Early release", 0, ("13:15", "13:45")),
        SampleEvent("Chess club", 2, ("15:15", "16:15"), "Room 12"),
        SampleEvent("Science museum trip", 14, ("09:00", "14:00"), "City Science Museum"),
        SampleEvent("No school", 17),
        SampleEvent("Spring concert", 30, ("18:00", "19:30"), "School auditorium"),
        SampleEvent("Picture day", 42),
    ],
)

SOCCER_FEED = SampleFeed(
    "soccer",
    "Riverside U10",
    [
        SampleEvent("Team photos", -6, ("16:30", "17:00"), "Riverside Field"),
        SampleEvent("Soccer practice", 1, ("16:30", "17:30"), "Riverside Field", week_count=12),
        SampleEvent("Game against Lakeside", 4, ("10:00", "11:15"), "Lakeside Park"),
        SampleEvent("Game against Hillcrest", 18, ("10:00", "11:15"), "Riverside Field"),
    ],
)

SAMPLE_FEEDS = {feed.slug: feed for feed in (SCHOOL_FEED, SOCCER_FEED)}
