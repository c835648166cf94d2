"""Serves sample ICS feeds, dated relative to the dev clock, and one URL per kind of failure."""

import asyncio
from datetime import date
from http import HTTPStatus
from zoneinfo import ZoneInfo

import icalendar
from fastapi import APIRouter, HTTPException, Request, Response

from dev.sample_events import SAMPLE_FEEDS, SampleFeed
from porchlight.core.context import CurrentContext
from porchlight.core.schemas import TimeZoneName

CALENDAR_MEDIA_TYPE = "text/calendar"
OVERSIZED_BYTE_COUNT = 11 * 1024 * 1024

_FAILURE_STATUSES = {
    "access-denied": HTTPStatus.FORBIDDEN,
    "not-found": HTTPStatus.NOT_FOUND,
    "client-error": HTTPStatus.TOO_MANY_REQUESTS,
    "server-error": HTTPStatus.SERVICE_UNAVAILABLE,
}
_EVENT_LINES = "BEGIN:VEVENT\r\nUID:1\r\nSUMMARY:Check in\r\nDTSTART:20200101T090000Z\r\n"
_FAILURE_BODIES = {
    "empty-body": "",
    "html-page": "<!doctype html><html><title>Sign in</title><body>Sign in</body></html>",
    "not-a-calendar": '{"events": []}',
    "truncated": f"BEGIN:VCALENDAR\r\n{_EVENT_LINES}",
    "too-many-occurrences": (
        f"BEGIN:VCALENDAR\r\n{_EVENT_LINES}RRULE:FREQ=HOURLY\r\nEND:VEVENT\r\nEND:VCALENDAR\r\n"
    ),
}

router = APIRouter(prefix="/dev/feeds")


@router.get("/{slug}.ics")
def get_sample_feed(
    context: CurrentContext, slug: str, start: date | None = None, zone: TimeZoneName | None = None
) -> Response:
    """Counts day offsets from `start`, by default today. Without `zone`, times are floating."""
    if slug not in SAMPLE_FEEDS:
        raise HTTPException(HTTPStatus.NOT_FOUND)
    time_zone = ZoneInfo(zone) if zone else None
    first_date = start or context.clock.get_now().astimezone(time_zone).date()
    body = _serialize_feed(SAMPLE_FEEDS[slug], first_date, time_zone)
    return Response(body, media_type=CALENDAR_MEDIA_TYPE)


@router.get("/failures/{kind}.ics")
async def get_failing_feed(request: Request, kind: str) -> Response:
    if kind == "timeout":
        while not await request.is_disconnected():
            await asyncio.sleep(0.5)
    if kind == "too-large":
        return Response(b" " * OVERSIZED_BYTE_COUNT, media_type=CALENDAR_MEDIA_TYPE)
    if kind in _FAILURE_BODIES:
        return Response(_FAILURE_BODIES[kind], media_type=CALENDAR_MEDIA_TYPE)
    return Response(status_code=_FAILURE_STATUSES.get(kind, HTTPStatus.NOT_FOUND))


def _serialize_feed(feed: SampleFeed, first_date: date, zone: ZoneInfo | None) -> bytes:
    calendar = icalendar.Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Porchlight//Sample feed//EN")
    calendar.add("x-wr-calname", feed.name)
    for sample in feed.events:
        start, end = sample.list_ranges(first_date, zone)[0]
        event = icalendar.Event()
        event.add("uid", sample.uid)
        event.add("summary", sample.title)
        event.add("dtstart", start)
        event.add("dtend", end)
        if sample.location:
            event.add("location", sample.location)
        if sample.week_count > 1:
            event.add("rrule", {"freq": "weekly", "count": sample.week_count})
        calendar.add_component(event)
    return bytes(calendar.to_ical())
