"""What carpools do when a workflow changes an event, a member, a circle or a user."""

from functools import cache, partial
from uuid import UUID

from sqlmodel import col, delete, select

from porchlight.calendars.models import CalendarSource, Event, SourceType
from porchlight.carpools.departures import EventTimes, move_departure
from porchlight.carpools.event_copy import can_read_scope, copy_event_values
from porchlight.carpools.guest_links import revoke_person_links
from porchlight.carpools.leg_changes import LegChanges, change_legs
from porchlight.carpools.leg_state import Move, NoticeKind, RemovePerson, SetCancelled, Tick
from porchlight.carpools.leg_storage import PLANNING_HORIZON
from porchlight.carpools.models import Carpool, CarpoolSeries, Leg, PostponedNotice, Ride
from porchlight.carpools.postponed_notices import (
    reschedule_postponed_emails,
    withdraw_person_notices,
)
from porchlight.carpools.queries import group_by_carpool, list_rides
from porchlight.carpools.series import extend_series
from porchlight.carpools.service import set_leg_riders, update_cancellation
from porchlight.circles.membership import exclude_person, list_memberships
from porchlight.circles.models import Circle
from porchlight.core.email_outbox import QueuedEmail
from porchlight.nudges.models import Nudge
from porchlight.sync.transaction import Transaction


def follow_events(transaction: Transaction, source_id: UUID, event_ids: set[UUID]) -> None:
    """Runs after an import or a manual edit has added, changed or deleted `event_ids`."""
    session = transaction.session
    rides = list_rides(session, col(Carpool.event_id).in_(event_ids))
    all_series = session.exec(
        select(CarpoolSeries).where(CarpoolSeries.source_id == source_id)
    ).all()
    if not event_ids or not (rides or all_series):
        return
    transaction.require_scopes(
        [*(ride.leg.scope_id for ride in rides), *(series.scope_id for series in all_series)]
    )
    source = session.get_one(CalendarSource, source_id)
    followed_ids = {ride.carpool.event_id for ride in rides}
    followed_events = session.exec(select(Event).where(col(Event.id).in_(followed_ids)))
    events: dict[UUID | None, Event] = {event.id: event for event in followed_events}
    can_read = cache(partial(can_read_scope, transaction))

    # There is no actor: an import runs in the background, so the source's owner is told too.
    # An edit to many weeks of a manual event arrives as one mutation per week.
    with change_legs(transaction, is_debounced=source.type == SourceType.MANUAL) as changes:
        for date_rides in group_by_carpool(rides):
            carpool = date_rides[0].carpool
            event = events.get(carpool.event_id)
            if can_read(carpool.organizer_id, (event or source).scope_id):
                _follow_event(changes, date_rides, event)
        for series in all_series:
            extend_series(changes, series)


def release_member(transaction: Transaction, circle_id: UUID, person_id: UUID) -> None:
    """Reopens the legs of `person_id`, and reassigns their carpools to the circle's owner."""
    session = transaction.session
    owner_id = session.get_one(Circle, circle_id).owner_id
    rides = list_rides(session, col(Leg.scope_id) == circle_id)
    all_series = session.exec(select(CarpoolSeries).where(CarpoolSeries.scope_id == circle_id))
    rows: list[Carpool | CarpoolSeries] = [*all_series, *(ride.carpool for ride in rides)]
    for row in rows:
        row.rider_ids = exclude_person(row.rider_ids, person_id)
        row.candidate_ids = exclude_person(row.candidate_ids, person_id)
        if row.organizer_id == person_id:
            row.organizer_id = owner_id

    revoke_person_links(transaction, circle_id, person_id)
    with change_legs(transaction, departing_id=person_id) as changes:
        for ride in rides:
            leg = ride.leg
            leg.nudge_times = {
                key: time for key, time in leg.nudge_times.items() if UUID(key) != person_id
            }
            set_leg_riders(changes, ride, leg.rider_ids)
            changes.apply_input(ride, RemovePerson(person_id))
    withdraw_person_notices(transaction, circle_id, person_id)


def cancel_circle_rides(transaction: Transaction, circle_id: UUID) -> None:
    """Cancels the upcoming rides of a circle that is about to be deleted.

    Only cancellations outlive the circle: their emails stay queued, and their notifications move
    to the recipients' private scopes.
    """
    session = transaction.session
    postponed_cancellation_ids = select(PostponedNotice.id).where(
        PostponedNotice.scope_id == circle_id, PostponedNotice.kind == NoticeKind.CANCELLED
    )
    session.exec(
        delete(QueuedEmail).where(
            col(QueuedEmail.scope_id) == circle_id,
            col(QueuedEmail.id).not_in(postponed_cancellation_ids),
        )
    )
    is_upcoming = col(Leg.depart_at) > transaction.now
    with change_legs(transaction, transaction.user_id) as changes:
        for ride in list_rides(session, col(Leg.scope_id) == circle_id, is_upcoming):
            changes.apply_input(ride, SetCancelled(True))
    cancellations = select(Nudge).where(
        Nudge.scope_id == circle_id,
        Nudge.kind == NoticeKind.CANCELLED,
        col(Nudge.expires_at) > transaction.now,
    )
    for nudge in session.exec(cancellations).all():
        nudge.scope_id = nudge.recipient_id or circle_id


def replan_user_nudges(transaction: Transaction, user_id: UUID) -> None:
    """Replans every leg that can nudge `user_id`, for themselves or as a guardian."""
    circle_ids = [member.scope_id for member in list_memberships(transaction, user_id)]
    transaction.require_scopes(circle_ids)
    is_planned = col(Leg.depart_at).between(transaction.now, transaction.now + PLANNING_HORIZON)
    with change_legs(transaction) as changes:
        for ride in list_rides(transaction.session, col(Leg.scope_id).in_(circle_ids), is_planned):
            changes.apply_input(ride, Tick())
    reschedule_postponed_emails(transaction, user_id)


def delete_user_records(transaction: Transaction, user_id: UUID) -> None:
    """Deletes what `release_member` leaves. The ride feed is deleted with the user's scope."""
    transaction.session.exec(
        delete(PostponedNotice).where(col(PostponedNotice.person_id) == user_id)
    )


def _follow_event(changes: LegChanges, rides: list[Ride], event: Event | None) -> None:
    carpool = rides[0].carpool
    if event is None:
        if any(ride.leg.depart_at > changes.transaction.now for ride in rides):
            carpool.is_event_cancelled = True
    else:
        old_times = EventTimes.from_carpool(carpool)
        carpool.sqlmodel_update(copy_event_values(event, carpool.time_zone))
        carpool.is_event_cancelled = False
        new_times = EventTimes.from_carpool(carpool)
        for ride in rides:
            depart_at = move_departure(ride.leg.depart_at, ride.leg.direction, old_times, new_times)
            changes.apply_input(ride, Move(depart_at))
    for ride in rides:
        update_cancellation(changes, ride)
