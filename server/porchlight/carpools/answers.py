"""Commands on legs. Account holders and guests answer through the same functions."""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col

from porchlight.carpools.leg_changes import change_legs
from porchlight.carpools.leg_state import (
    Claim,
    Decline,
    LegInput,
    NoticeKind,
    Refusal,
    Release,
    RequestDriver,
    RetractDecline,
)
from porchlight.carpools.models import Carpool, CarpoolSeries, Leg, LegResponse, Ride
from porchlight.carpools.queries import list_rides
from porchlight.carpools.roster import Roster
from porchlight.carpools.schemas import LegAction, LegAssignment, SeenLeg
from porchlight.carpools.service import set_leg_riders
from porchlight.carpools.validation import require_carpool_kind, require_organizer
from porchlight.core.errors import ConflictError, InvalidInputError
from porchlight.sync.transaction import Transaction, create_not_found_error

NUDGE_INTERVAL = timedelta(hours=1)

REFUSAL_MESSAGES = {
    Refusal.TAKEN: "{driver} is already driving this one.",
    Refusal.DEPARTURE_CHANGED: "The time changed. Say yes again if the new time works.",
    Refusal.CANCELLED: "That ride was cancelled.",
    Refusal.DEPARTED: "That ride has already left.",
}


def answer_own_legs(transaction: Transaction, action: LegAction, legs: Sequence[SeenLeg]) -> None:
    seen_departures = {leg.id: leg.depart_at for leg in legs}
    rides = list_rides(
        transaction.session,
        col(Leg.id).in_(seen_departures),
        col(Leg.scope_id).in_(transaction.readable_scope_ids),
    )
    answer_rides(transaction, transaction.user_id, action, rides, seen_departures)


def answer_rides(
    transaction: Transaction,
    person_id: UUID,
    action: LegAction,
    rides: Sequence[Ride],
    seen_departures: Mapping[UUID, datetime | None],
) -> int:
    """Answers each of `rides` that allows it and returns their count. Raises if none does."""
    if not rides:
        raise create_not_found_error("Every named leg is missing or not readable")
    with change_legs(transaction, person_id) as changes:
        refusals = []
        for ride in rides:
            leg_input = _create_input(action, person_id, seen_departures[ride.leg.id])
            if refusal := changes.apply_input(ride, leg_input):
                refusals.append((ride, refusal))
                if action is LegAction.CLAIM:
                    changes.add_notice(NoticeKind.CLAIM_REFUSED, ride, [person_id])
        if len(refusals) == len(rides):
            ride, refusal = refusals[0]
            raise _create_refusal_error(ride.leg, refusal, changes.get_roster(ride.leg.scope_id))
    return len(rides) - len(refusals)


def share_out_series(
    transaction: Transaction, series_id: UUID, assignments: Sequence[LegAssignment]
) -> None:
    """Asks each driver for their legs, skipping legs and drivers that changed since the preview."""
    require_organizer(transaction, transaction.get_readable_row(CarpoolSeries, series_id))
    driver_ids = {assignment.leg_id: assignment.driver_id for assignment in assignments}
    rides = list_rides(
        transaction.session, col(Carpool.series_id) == series_id, col(Leg.id).in_(driver_ids)
    )
    with change_legs(transaction, transaction.user_id) as changes:
        for ride in rides:
            driver_id = driver_ids[ride.leg.id]
            if driver_id == transaction.user_id:
                changes.apply_input(ride, Claim(driver_id, ride.leg.depart_at))
            elif driver_id in ride.leg.candidate_ids:
                changes.apply_input(ride, RequestDriver(driver_id))


def nudge_candidate(transaction: Transaction, leg_id: UUID, person_id: UUID) -> None:
    ride = _get_readable_ride(transaction, leg_id)
    leg = ride.leg
    require_organizer(transaction, ride.carpool)
    with change_legs(transaction, transaction.user_id) as changes:
        _check_nudge(transaction, ride, person_id, changes.get_roster(leg.scope_id))
        leg.nudge_times = leg.nudge_times | {str(person_id): transaction.now.isoformat()}
        changes.add_notice(NoticeKind.NUDGED, ride, [person_id])


def set_rider(transaction: Transaction, leg_id: UUID, rider_id: UUID, is_riding: bool) -> None:
    """Takes one of the carpool's riders off a single leg, or puts them back."""
    ride = _get_readable_ride(transaction, leg_id)
    require_carpool_kind(ride.carpool)
    if rider_id not in ride.carpool.rider_ids:
        raise InvalidInputError(
            "not_a_rider",
            detail=f"Person {rider_id} is not a rider of carpool {ride.carpool.id}",
            message="They’re no longer part of this carpool.",
        )
    with change_legs(transaction, transaction.user_id) as changes:
        roster = changes.get_roster(ride.leg.scope_id)
        if transaction.user_id not in roster.get_guardian_ids([rider_id]):
            require_organizer(transaction, ride.carpool)
        if ride.leg.depart_at <= transaction.now:
            raise _create_refusal_error(ride.leg, Refusal.DEPARTED, roster)
        rider_ids = set(ride.leg.rider_ids)
        set_leg_riders(
            changes, ride, rider_ids | {rider_id} if is_riding else rider_ids - {rider_id}
        )


def _get_readable_ride(transaction: Transaction, leg_id: UUID) -> Ride:
    leg = transaction.get_readable_row(Leg, leg_id)
    return Ride(transaction.session.get_one(Carpool, leg.carpool_id), leg)


def _create_input(action: LegAction, person_id: UUID, seen_depart_at: datetime | None) -> LegInput:
    match action:
        case LegAction.CLAIM:
            return Claim(person_id, seen_depart_at)
        case LegAction.RELEASE:
            return Release(person_id)
        case LegAction.DECLINE:
            return Decline(person_id)
        case LegAction.RETRACT:
            return RetractDecline(person_id)


def _create_refusal_error(leg: Leg, refusal: Refusal, roster: Roster) -> ConflictError:
    return ConflictError(
        refusal.value,
        detail=f"Leg {leg.id} has status {leg.status} and departs at {leg.depart_at.isoformat()}",
        message=REFUSAL_MESSAGES[refusal].format(driver=roster.get_first_name(leg.driver_id)),
    )


def _check_nudge(transaction: Transaction, ride: Ride, person_id: UUID, roster: Roster) -> None:
    leg, name = ride.leg, roster.get_first_name(person_id)
    if leg.depart_at <= transaction.now:
        raise _create_refusal_error(leg, Refusal.DEPARTED, roster)
    if not leg.is_driver_needed():
        refusal = Refusal.TAKEN if leg.driver_id else Refusal.CANCELLED
        raise _create_refusal_error(leg, refusal, roster)
    if leg.responses.get(str(person_id)) != LegResponse.UNANSWERED:
        raise ConflictError(
            "already_answered",
            detail=f"Person {person_id} is not an unanswered candidate of leg {leg.id}",
            message=f"This ride is no longer waiting on {name}.",
        )
    nudged_at = leg.nudge_times.get(str(person_id))
    if nudged_at and transaction.now - datetime.fromisoformat(nudged_at) < NUDGE_INTERVAL:
        raise ConflictError(
            "nudged_recently",
            detail=f"Person {person_id} was nudged at {nudged_at}, within {NUDGE_INTERVAL}",
            message=f"{name} was just nudged. You can nudge once an hour.",
        )
    if roster.find_recipient(person_id, ride.carpool) is None:
        raise ConflictError(
            "guest_unreachable",
            detail=f"Tracked person {person_id} has no guest link with an email address",
            message=f"{name} hasn’t left an email address. Send them their link instead.",
        )
