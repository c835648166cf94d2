"""The sample calendars. Other seed files find their events with `find_event_id`."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import UTC, datetime
from typing import Any
from urllib.parse import urlencode
from uuid import UUID, uuid4

from sqlmodel import Session, col, select

from dev.sample_events import SCHOOL_FEED, SOCCER_FEED, SampleEvent, SampleFeed
from dev.seed.accounts import DANA, HANA, NOOR, SAM, SampleAccount
from dev.seed.circles import FULL_HOUSE_ID, HOME_ID, LEO_ID, MAYA_ID
from dev.seed.seeder import Seeder, derive_sample_id
from porchlight.calendars.imports import import_occurrences
from porchlight.calendars.models import Event
from porchlight.calendars.schemas import ImportUpload

SCHOOL_SOURCE_ID = derive_sample_id("Oak Hill School calendar")
WORK_SOURCE_ID = derive_sample_id("Work calendar")
HOME_SOURCE_ID = derive_sample_id("Home calendar")
SOCCER_SOURCE_ID = derive_sample_id("Riverside U10 calendar")
DANAS_INSTALLATION_ID = derive_sample_id("Dana’s phone")

_FAMILY_IDS = [DANA.id, SAM.id, MAYA_ID, LEO_ID]
_WORK_EVENTS = [
    SampleEvent("Design review", 0, ("11:00", "12:00"), "Room 4B"),
    SampleEvent("Team planning", 1, ("09:00", "10:00")),
    SampleEvent("Lunch with Priya", 3, ("12:30", "13:30")),
    SampleEvent("Quarterly review", 9, ("14:00", "16:00")),
]
_HOME_EVENTS = [
    (SampleEvent("Piano", 0, ("17:30", "18:15"), week_count=8), [LEO_ID]),
    (SampleEvent("Dentist", 2, ("15:30", "16:15"), "Maple Dental"), [LEO_ID]),
    (SampleEvent("Dinner with Alex", 5, ("18:00", "20:00")), _FAMILY_IDS),
    (SampleEvent("Lake weekend", 10, location="Pine Lake", day_count=3), _FAMILY_IDS),
    (SampleEvent("Maya's birthday party", 25, ("14:00", "16:30"), "At home"), _FAMILY_IDS),
]


def seed_calendars(seeder: Seeder) -> None:
    _seed_feed(seeder, SCHOOL_SOURCE_ID, SCHOOL_FEED, "#5B8DB8", "school", [MAYA_ID, LEO_ID])
    _override_people(seeder, "Chess club", [LEO_ID])
    _seed_work_calendar(seeder)
    _seed_manual_source(seeder, DANA, HOME_SOURCE_ID, HOME_ID, "Home", _HOME_EVENTS)
    _seed_feed(seeder, SOCCER_SOURCE_ID, SOCCER_FEED, "#5E9C84", "sports", [MAYA_ID])

    beach_trip = SampleEvent("Beach trip", 12, location="Cape May", day_count=4)
    _seed_manual_source(seeder, NOOR, uuid4(), NOOR.id, "My events", [(beach_trip, [NOOR.id])])
    ski_trip = SampleEvent("Ski trip", 16, location="Stowe", day_count=5)
    _seed_manual_source(seeder, HANA, uuid4(), FULL_HOUSE_ID, "Full house", [(ski_trip, [HANA.id])])


def find_event_id(seeder: Seeder, title: str, occurrence_index: int = 0) -> UUID:
    """Returns the id of a seeded event. `occurrence_index` counts a series in date order."""
    statement = select(Event.id).where(Event.title == title).order_by(col(Event.start_at))
    with Session(seeder.context.engine) as session:
        return session.exec(statement).all()[occurrence_index]


def _seed_feed(
    seeder: Seeder, source_id: UUID, feed: SampleFeed, color: str, icon: str, person_ids: list[UUID]
) -> None:
    # The query pins the feed's dates, so that a refresh on a later day finds the same events.
    query = urlencode({"start": seeder.today, "zone": seeder.zone.key})
    url = f"{seeder.context.settings.public_url}/dev/feeds/{feed.slug}.ics?{query}"
    seeder.create_row(
        DANA.id,
        "calendarSource",
        source_id,
        scopeId=HOME_ID,
        type="ics",
        label=feed.name,
        color=color,
        icon=icon,
        personIds=person_ids,
        connection={"url": url},
    )
    _import_events(seeder, source_id, feed.events)


def _seed_work_calendar(seeder: Seeder) -> None:
    seeder.create_row(
        DANA.id,
        "calendarSource",
        WORK_SOURCE_ID,
        scopeId=DANA.id,
        type="device",
        label="Work",
        color="#8E7CC3",
        icon="phone",
        personIds=[DANA.id],
        connection={
            "installationId": DANAS_INSTALLATION_ID,
            "deviceCalendarId": "work",
            "deviceCalendarTitle": "Work",
            "deviceAccountName": "Exchange",
        },
    )
    _import_events(seeder, WORK_SOURCE_ID, _WORK_EVENTS)


def _seed_manual_source(
    seeder: Seeder,
    owner: SampleAccount,
    source_id: UUID,
    scope_id: UUID,
    label: str,
    events: Iterable[tuple[SampleEvent, list[UUID]]],
) -> None:
    seeder.create_row(
        owner.id,
        "calendarSource",
        source_id,
        scopeId=scope_id,
        type="manual",
        label=label,
        color="#D97B8A",
        icon="home",
        personIds=[owner.id],
    )
    for sample, person_ids in events:
        for values in _build_occurrences(seeder, sample):
            seeder.create_row(
                owner.id, "event", uuid4(), sourceId=source_id, personIds=person_ids, **values
            )


def _import_events(seeder: Seeder, source_id: UUID, samples: Sequence[SampleEvent]) -> None:
    upload = ImportUpload.model_validate(
        {
            "importVersion": 0,
            "installationId": DANAS_INSTALLATION_ID,
            "window": {
                "startAt": seeder.get_instant(-14, "00:00"),
                "endAt": seeder.get_instant(365, "00:00"),
                "startDate": seeder.get_date(-14),
                "endDate": seeder.get_date(365),
            },
            "occurrences": [
                each for sample in samples for each in _build_occurrences(seeder, sample)
            ],
        }
    )
    seeder.run_as(DANA.id, lambda transaction: import_occurrences(transaction, source_id, upload))


def _build_occurrences(seeder: Seeder, sample: SampleEvent) -> Iterator[dict[str, Any]]:
    """Yields the values that a phone would upload for `sample`."""
    for start, end in sample.list_ranges(seeder.today, seeder.zone):
        values: dict[str, Any] = {
            "seriesKey": sample.uid,
            "title": sample.title,
            "location": sample.location,
        }
        if isinstance(start, datetime):
            values |= {"allDay": False, "startAt": start, "endAt": end}
            if sample.week_count > 1:
                values["originalStart"] = f"{start.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"
        else:
            values |= {"allDay": True, "startDate": start, "endDate": end}
        yield values


def _override_people(seeder: Seeder, title: str, person_ids: list[UUID]) -> None:
    event_id = find_event_id(seeder, title)
    seeder.run_as(
        DANA.id,
        lambda transaction: transaction.session.get_one(Event, event_id).sqlmodel_update(
            {"person_ids": person_ids}
        ),
    )
