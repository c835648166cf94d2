"""The mutation handlers of carpools, legs and series."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col

from porchlight.accounts.users import get_user
from porchlight.calendars.models import Event
from porchlight.carpools.departures import EventTimes
from porchlight.carpools.event_copy import copy_event_values
from porchlight.carpools.leg_changes import change_legs
from porchlight.carpools.leg_state import Move
from porchlight.carpools.models import (
    Carpool,
    CarpoolDirection,
    CarpoolSeries,
    Leg,
    LegDirection,
    Ride,
)
from porchlight.carpools.queries import group_by_carpool, list_carpool_rides, list_rides
from porchlight.carpools.schemas import NewCarpool, NewLeg
from porchlight.carpools.series import (
    SeriesTemplate,
    add_missing_legs,
    extend_series,
    get_series_key,
    is_after_end,
    propagate_series_edit,
)
from porchlight.carpools.service import (
    add_leg,
    delete_guest_links,
    delete_rides,
    update_legs,
)
from porchlight.carpools.validation import (
    check_departure_offset,
    check_future_departure,
    check_people,
    require_carpool_kind,
    require_circle,
    require_organizer,
    require_unused_ids,
)
from porchlight.sync.entity import Creation, Edit
from porchlight.sync.transaction import Transaction


def create_carpool(transaction: Transaction, creation: Creation[NewCarpool]) -> None:
    values, legs = creation.values, creation.values.legs
    require_circle(transaction, values.scope_id)
    new_ids = [creation.row_id, values.series_id, *(leg.id for leg in legs)]
    require_unused_ids(transaction, list(filter(None, new_ids)))
    event = transaction.get_readable_row(Event, values.event_id)
    carpool = Carpool(
        id=creation.row_id,
        scope_id=values.scope_id,
        organizer_id=transaction.user_id,
        series_id=values.series_id,
        direction=CarpoolDirection.BOTH if len(legs) > 1 else CarpoolDirection(legs[0].direction),
        rider_ids=values.rider_ids,
        candidate_ids=values.candidate_ids,
        **copy_event_values(event, get_user(transaction, transaction.user_id).time_zone),
    )
    check_people(transaction, carpool)
    times = EventTimes.from_carpool(carpool)
    for leg in legs:
        check_departure_offset(times.get_offset(leg.direction, leg.depart_at))
    if values.series_id is None:
        check_future_departure(max(leg.depart_at for leg in legs), transaction.now)

    transaction.session.add(carpool)
    with change_legs(transaction, transaction.user_id) as changes:
        for leg in legs:
            add_leg(changes, carpool, leg.direction, leg.depart_at, leg.pickup_text, leg.id)
        if values.series_id is not None:
            series = _derive_series(values.series_id, carpool, event, legs)
            transaction.session.add(series)
            extend_series(changes, series)


def update_carpool(transaction: Transaction, carpool: Carpool, edit: Edit) -> None:
    _require_editable(transaction, carpool)
    previous_rider_ids = carpool.rider_ids
    edit.apply_to(carpool)
    check_people(transaction, carpool)
    rides = list_carpool_rides(transaction.session, carpool)
    with change_legs(transaction, transaction.user_id) as changes:
        update_legs(changes, rides, previous_rider_ids)
        add_missing_legs(changes, carpool, rides)


def delete_carpool(transaction: Transaction, carpool: Carpool) -> None:
    _require_editable(transaction, carpool)
    if carpool.series_id is not None and carpool.event_id is not None:
        series = transaction.session.get_one(CarpoolSeries, carpool.series_id)
        series.excluded_event_ids = [*series.excluded_event_ids, carpool.event_id]
    delete_rides(transaction, list_carpool_rides(transaction.session, carpool))


def update_leg(transaction: Transaction, leg: Leg, edit: Edit) -> None:
    carpool = transaction.session.get_one(Carpool, leg.carpool_id)
    _require_editable(transaction, carpool)
    leg.pickup_text = edit.changes.get("pickup_text", leg.pickup_text)
    depart_at = edit.changes.get("depart_at", leg.depart_at)
    if depart_at != leg.depart_at:
        check_future_departure(depart_at, transaction.now)
        check_departure_offset(
            EventTimes.from_carpool(carpool).get_offset(leg.direction, depart_at)
        )
    with change_legs(transaction, transaction.user_id) as changes:
        changes.apply_input(Ride(carpool, leg), Move(depart_at))


def update_series(transaction: Transaction, series: CarpoolSeries, edit: Edit) -> None:
    require_organizer(transaction, series)
    old_template = SeriesTemplate.from_series(series)
    edit.apply_to(series)
    check_people(transaction, series)

    kept_rides: list[Ride] = []
    ended_rides: list[Ride] = []
    for rides in group_by_carpool(_list_series_rides(transaction, series)):
        has_departed = rides[0].leg.depart_at <= transaction.now
        is_ended = is_after_end(series, rides[0].carpool.start_at) and not has_departed
        (ended_rides if is_ended else kept_rides).extend(rides)
    delete_rides(transaction, ended_rides)
    with change_legs(transaction, transaction.user_id) as changes:
        propagate_series_edit(changes, kept_rides, old_template, SeriesTemplate.from_series(series))
        extend_series(changes, series)


def delete_series(transaction: Transaction, series: CarpoolSeries) -> None:
    require_organizer(transaction, series)
    delete_rides(transaction, _list_series_rides(transaction, series))
    delete_guest_links(transaction, [series.id])
    transaction.session.delete(series)


def _require_editable(transaction: Transaction, carpool: Carpool) -> None:
    require_carpool_kind(carpool)
    require_organizer(transaction, carpool)


def _list_series_rides(transaction: Transaction, series: CarpoolSeries) -> list[Ride]:
    return list_rides(transaction.session, col(Carpool.series_id) == series.id)


def _derive_series(
    series_id: UUID, carpool: Carpool, event: Event, legs: list[NewLeg]
) -> CarpoolSeries:
    times = EventTimes.from_carpool(carpool)
    offsets = {direction: times.get_default_offset(direction) for direction in LegDirection}
    offsets |= {leg.direction: times.get_offset(leg.direction, leg.depart_at) for leg in legs}
    pickup_texts = {leg.direction: leg.pickup_text for leg in legs}
    return CarpoolSeries(
        id=series_id,
        scope_id=carpool.scope_id,
        organizer_id=carpool.organizer_id,
        source_id=event.source_id,
        series_key=get_series_key(event),
        title=carpool.title,
        all_day=carpool.all_day,
        time_zone=carpool.time_zone,
        starts_at=carpool.start_at,
        direction=carpool.direction,
        rider_ids=carpool.rider_ids,
        candidate_ids=carpool.candidate_ids,
        to_offset_minutes=offsets[LegDirection.TO] // timedelta(minutes=1),
        from_offset_minutes=offsets[LegDirection.FROM] // timedelta(minutes=1),
        to_pickup_text=pickup_texts.get(LegDirection.TO, ""),
        from_pickup_text=pickup_texts.get(LegDirection.FROM, ""),
    )
