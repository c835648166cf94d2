"""Keeps one carpool per occurrence of a series, and propagates the series' edits to them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Self
from uuid import UUID

from sqlmodel import col, select

from porchlight.calendars.models import Event
from porchlight.carpools.departures import EventTimes
from porchlight.carpools.event_copy import can_read_scope, copy_event_values, read_event_times
from porchlight.carpools.leg_changes import LegChanges
from porchlight.carpools.leg_state import Move
from porchlight.carpools.models import Carpool, CarpoolDirection, CarpoolSeries, LegDirection, Ride
from porchlight.carpools.queries import group_by_carpool
from porchlight.carpools.schemas import MAX_SERIES_DATE_COUNT
from porchlight.carpools.service import add_leg, update_legs
from porchlight.sync.transaction import Transaction


@dataclass(frozen=True)
class SeriesTemplate:
    """A snapshot of the values that a series gives to its dates."""

    direction: CarpoolDirection
    rider_ids: list[UUID]
    candidate_ids: list[UUID]
    offsets: dict[LegDirection, timedelta]
    pickup_texts: dict[LegDirection, str]

    @classmethod
    def from_series(cls, series: CarpoolSeries) -> Self:
        offsets = {
            LegDirection.TO: timedelta(minutes=series.to_offset_minutes),
            LegDirection.FROM: timedelta(minutes=series.from_offset_minutes),
        }
        texts = {LegDirection.TO: series.to_pickup_text, LegDirection.FROM: series.from_pickup_text}
        return cls(series.direction, series.rider_ids, series.candidate_ids, offsets, texts)


def get_series_key(event: Event) -> str | None:
    """Returns None unless `event` recurs: feeds reuse keys among unrelated events."""
    return event.series_key if event.series_key and event.original_start is not None else None


def extend_series(changes: LegChanges, series: CarpoolSeries) -> None:
    """Adds a carpool for each upcoming occurrence that has none."""
    template = SeriesTemplate.from_series(series)
    for event in _list_uncovered_events(changes.transaction, series):
        carpool = Carpool(
            scope_id=series.scope_id,
            organizer_id=series.organizer_id,
            series_id=series.id,
            direction=series.direction,
            rider_ids=series.rider_ids,
            candidate_ids=series.candidate_ids,
            **copy_event_values(event, series.time_zone),
        )
        changes.transaction.session.add(carpool)
        _add_missing_legs(changes, carpool, [], template)


def propagate_series_edit(
    changes: LegChanges, rides: Sequence[Ride], old: SeriesTemplate, new: SeriesTemplate
) -> None:
    """Changes upcoming dates from `old` to `new`, except for values set on a single date."""
    now = changes.transaction.now
    for date_rides in group_by_carpool(rides):
        carpool = date_rides[0].carpool
        upcoming_rides = [ride for ride in date_rides if ride.leg.depart_at > now]
        if not upcoming_rides:
            continue
        previous_rider_ids = carpool.rider_ids
        carpool.rider_ids = _merge_ids(carpool.rider_ids, old.rider_ids, new.rider_ids)
        carpool.candidate_ids = _merge_ids(
            carpool.candidate_ids, old.candidate_ids, new.candidate_ids
        )
        if carpool.direction is old.direction:
            carpool.direction = new.direction
        for ride in upcoming_rides:
            _propagate_leg_edit(changes, ride, old, new)
        update_legs(changes, upcoming_rides, previous_rider_ids)
        _add_missing_legs(changes, carpool, date_rides, new)


def is_after_end(series: CarpoolSeries, start_at: datetime) -> bool:
    return series.ends_at is not None and start_at > series.ends_at


def add_missing_legs(changes: LegChanges, carpool: Carpool, rides: Sequence[Ride]) -> None:
    """Adds the legs that a new direction needs, from the carpool's series or the defaults."""
    if carpool.series_id is not None:
        series = changes.transaction.session.get_one(CarpoolSeries, carpool.series_id)
        _add_missing_legs(changes, carpool, rides, SeriesTemplate.from_series(series))
        return
    times = EventTimes.from_carpool(carpool)
    for direction in _list_missing_directions(carpool, rides):
        depart_at = times.get_departure(direction, times.get_default_offset(direction))
        add_leg(changes, carpool, direction, depart_at, "")


def _add_missing_legs(
    changes: LegChanges, carpool: Carpool, rides: Sequence[Ride], template: SeriesTemplate
) -> None:
    times = EventTimes.from_carpool(carpool)
    for direction in _list_missing_directions(carpool, rides):
        depart_at = times.get_departure(direction, template.offsets[direction])
        add_leg(changes, carpool, direction, depart_at, template.pickup_texts[direction])


def _list_missing_directions(carpool: Carpool, rides: Sequence[Ride]) -> list[LegDirection]:
    existing_directions = {ride.leg.direction for ride in rides}
    directions = carpool.direction.list_leg_directions()
    return [direction for direction in directions if direction not in existing_directions]


def _propagate_leg_edit(
    changes: LegChanges, ride: Ride, old: SeriesTemplate, new: SeriesTemplate
) -> None:
    leg, times = ride.leg, EventTimes.from_carpool(ride.carpool)
    if leg.pickup_text == old.pickup_texts[leg.direction]:
        leg.pickup_text = new.pickup_texts[leg.direction]
    follows_series = leg.depart_at == times.get_departure(leg.direction, old.offsets[leg.direction])
    depart_at = times.get_departure(leg.direction, new.offsets[leg.direction])
    if follows_series and depart_at > changes.transaction.now:
        changes.apply_input(ride, Move(depart_at))


def _merge_ids(own_ids: list[UUID], old_ids: list[UUID], new_ids: list[UUID]) -> list[UUID]:
    """Applies the additions and removals between `old_ids` and `new_ids` to `own_ids`."""
    kept_ids = [each for each in own_ids if each in new_ids or each not in old_ids]
    return kept_ids + [each for each in new_ids if each not in old_ids and each not in own_ids]


def _list_uncovered_events(transaction: Transaction, series: CarpoolSeries) -> list[Event]:
    session = transaction.session
    events = session.exec(select(Event).where(Event.source_id == series.source_id)).all()
    if not events or not series.rider_ids:
        return []
    transaction.require_scopes([events[0].scope_id])
    if not can_read_scope(transaction, series.organizer_id, events[0].scope_id):
        return []

    upcoming_events = sorted(
        (event for event in events if _is_upcoming_occurrence(series, event, transaction.now)),
        key=lambda event: read_event_times(event, series.time_zone).start_at,
    )[:MAX_SERIES_DATE_COUNT]
    carpools = select(Carpool).where(
        Carpool.scope_id == series.scope_id,
        col(Carpool.event_id).in_([event.id for event in upcoming_events]),
    )
    covered_ids = {
        carpool.event_id
        for carpool in session.exec(carpools)
        if carpool.series_id == series.id or set(carpool.rider_ids) & set(series.rider_ids)
    }
    skipped_ids = covered_ids.union(series.excluded_event_ids)
    return [event for event in upcoming_events if event.id not in skipped_ids]


def _is_upcoming_occurrence(series: CarpoolSeries, event: Event, now: datetime) -> bool:
    has_same_key = series.series_key is not None and get_series_key(event) == series.series_key
    has_same_title = event.title.casefold() == series.title.casefold()
    if event.all_day != series.all_day or not (has_same_key or has_same_title):
        return False
    times = read_event_times(event, series.time_zone)
    is_covered = times.start_at >= series.starts_at and not is_after_end(series, times.start_at)
    return is_covered and times.end_at > now
