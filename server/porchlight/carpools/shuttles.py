"""The ride of a care shuttle: a carpool with one leg. Callers check permission and entitlement."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel import col

from porchlight.accounts.users import get_user
from porchlight.carpools.leg_changes import change_legs
from porchlight.carpools.leg_state import Move
from porchlight.carpools.models import Carpool, CarpoolDirection, CarpoolKind, LegDirection, Ride
from porchlight.carpools.queries import list_rides
from porchlight.carpools.service import add_leg, delete_rides, update_legs
from porchlight.carpools.validation import (
    check_future_departure,
    check_people,
    require_circle,
    require_unused_ids,
)
from porchlight.sync.transaction import Transaction


@dataclass(frozen=True)
class ShuttleRide:
    title: str
    appointment_at: datetime
    patient_id: UUID
    candidate_ids: list[UUID]
    pickup_at: datetime
    pickup_text: str
    is_cancelled: bool = False


def create_shuttle_ride(
    transaction: Transaction, circle_id: UUID, carpool_id: UUID, leg_id: UUID, ride: ShuttleRide
) -> None:
    require_circle(transaction, circle_id)
    require_unused_ids(transaction, [carpool_id, leg_id])
    check_future_departure(ride.pickup_at, transaction.now, field="pickupAt")
    carpool = Carpool(
        id=carpool_id,
        scope_id=circle_id,
        kind=CarpoolKind.SHUTTLE,
        organizer_id=transaction.user_id,
        time_zone=get_user(transaction, transaction.user_id).time_zone,
        direction=CarpoolDirection.TO,
        **_get_carpool_values(ride),
    )
    check_people(transaction, carpool)
    transaction.session.add(carpool)
    with change_legs(transaction, transaction.user_id) as changes:
        add_leg(changes, carpool, LegDirection.TO, ride.pickup_at, ride.pickup_text, leg_id)


def update_shuttle_ride(transaction: Transaction, carpool_id: UUID, ride: ShuttleRide) -> None:
    [stored] = _list_shuttle_rides(transaction, carpool_id)
    if ride.pickup_at != stored.leg.depart_at:
        check_future_departure(ride.pickup_at, transaction.now, field="pickupAt")
    previous_rider_ids = stored.carpool.rider_ids
    stored.carpool.sqlmodel_update(_get_carpool_values(ride))
    stored.leg.pickup_text = ride.pickup_text
    check_people(transaction, stored.carpool)
    with change_legs(transaction, transaction.user_id) as changes:
        changes.apply_input(stored, Move(ride.pickup_at))
        update_legs(changes, [stored], previous_rider_ids)


def delete_shuttle_ride(transaction: Transaction, carpool_id: UUID) -> None:
    delete_rides(transaction, _list_shuttle_rides(transaction, carpool_id))


def _list_shuttle_rides(transaction: Transaction, carpool_id: UUID) -> list[Ride]:
    is_shuttle = col(Carpool.kind) == CarpoolKind.SHUTTLE
    return list_rides(transaction.session, col(Carpool.id) == carpool_id, is_shuttle)


def _get_carpool_values(ride: ShuttleRide) -> dict[str, Any]:
    return {
        "title": ride.title,
        "start_at": ride.appointment_at,
        "end_at": ride.appointment_at,
        "rider_ids": [ride.patient_id],
        "candidate_ids": list(dict.fromkeys(ride.candidate_ids)),
        "is_cancelled": ride.is_cancelled,
    }
