"""Creates, changes and deletes the carpool of one date. Callers check permissions."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import col

from porchlight.carpools.leg_changes import LegChanges, change_legs
from porchlight.carpools.leg_state import NoticeKind, SetCancelled, SetCandidates
from porchlight.carpools.models import Carpool, GuestLink, Leg, LegDirection, Ride
from porchlight.carpools.queries import list_guest_links
from porchlight.sync.transaction import Transaction


def add_leg(
    changes: LegChanges,
    carpool: Carpool,
    direction: LegDirection,
    depart_at: datetime,
    pickup_text: str,
    leg_id: UUID | None = None,
) -> None:
    leg = Leg(
        id=leg_id or uuid4(),
        scope_id=carpool.scope_id,
        carpool_id=carpool.id,
        direction=direction,
        pickup_text=pickup_text,
        rider_ids=carpool.rider_ids,
        depart_at=depart_at,
        agreed_depart_at=depart_at,
        changed_at=changes.transaction.now,
    )
    changes.transaction.session.add(leg)
    ride = Ride(carpool, leg)
    update_cancellation(changes, ride)
    changes.apply_input(ride, SetCandidates(frozenset(carpool.candidate_ids)))


def update_legs(
    changes: LegChanges, rides: Sequence[Ride], previous_rider_ids: Collection[UUID]
) -> None:
    """Applies an edited carpool to those of its `rides` that have not departed."""
    carpool, now = rides[0].carpool, changes.transaction.now
    added_rider_ids = set(carpool.rider_ids) - set(previous_rider_ids)
    for ride in rides:
        if ride.leg.depart_at > now:
            set_leg_riders(changes, ride, set(ride.leg.rider_ids) | added_rider_ids)
            changes.apply_input(ride, SetCandidates(frozenset(carpool.candidate_ids)))


def set_leg_riders(changes: LegChanges, ride: Ride, rider_ids: Collection[UUID]) -> None:
    """Keeps those of the carpool's riders who are in `rider_ids`. No riders cancels the leg."""
    leg = ride.leg
    changed_ids = set(leg.rider_ids)
    leg.rider_ids = [rider_id for rider_id in ride.carpool.rider_ids if rider_id in rider_ids]
    changed_ids ^= set(leg.rider_ids)
    update_cancellation(changes, ride)
    if changed_ids:
        guardian_ids = changes.get_roster(leg.scope_id).get_guardian_ids(changed_ids)
        kind = NoticeKind.RIDERS_CHANGED if leg.rider_ids else NoticeKind.CANCELLED
        changes.add_notice(kind, ride, filter(None, [leg.driver_id, *guardian_ids]))


def update_cancellation(changes: LegChanges, ride: Ride) -> None:
    carpool = ride.carpool
    is_cancelled = (
        carpool.is_cancelled
        or carpool.is_event_cancelled
        or ride.leg.direction not in carpool.direction.list_leg_directions()
        or not ride.leg.rider_ids
    )
    changes.apply_input(ride, SetCancelled(is_cancelled))


def delete_rides(transaction: Transaction, rides: Sequence[Ride]) -> None:
    """Announces the cancellation of whole carpools, then deletes them."""
    with change_legs(transaction, transaction.user_id) as changes:
        for ride in rides:
            changes.apply_input(ride, SetCancelled(True))
    carpools = {ride.carpool.id: ride.carpool for ride in rides}
    for row in [*(ride.leg for ride in rides), *carpools.values()]:
        transaction.session.delete(row)
    delete_guest_links(transaction, carpools)


def delete_guest_links(transaction: Transaction, group_ids: Collection[UUID]) -> None:
    for link in list_guest_links(transaction.session, col(GuestLink.group_id).in_(group_ids)):
        transaction.session.delete(link)
