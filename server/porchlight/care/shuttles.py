"""Applies shuttle mutations. Any entitled member edits a shuttle; carpools run its ride."""

from porchlight.care.access import require_care_access
from porchlight.care.models import CareShuttle
from porchlight.care.schemas import NewShuttleFields
from porchlight.carpools.shuttles import (
    ShuttleRide,
    create_shuttle_ride,
    delete_shuttle_ride,
    update_shuttle_ride,
)
from porchlight.core.errors import InvalidInputError
from porchlight.sync.entity import Creation, Edit
from porchlight.sync.transaction import Transaction


def create_shuttle(transaction: Transaction, creation: Creation[NewShuttleFields]) -> None:
    require_care_access(transaction)
    shuttle = CareShuttle(id=creation.row_id, **creation.values.model_dump())
    _check_pickup_time(shuttle)
    ride = _convert_to_ride(shuttle)
    create_shuttle_ride(transaction, shuttle.scope_id, shuttle.id, shuttle.leg_id, ride)
    transaction.session.add(shuttle)


def update_shuttle(transaction: Transaction, shuttle: CareShuttle, edit: Edit) -> None:
    require_care_access(transaction)
    edit.apply_to(shuttle)
    _check_pickup_time(shuttle)
    update_shuttle_ride(transaction, shuttle.id, _convert_to_ride(shuttle))


def delete_shuttle(transaction: Transaction, shuttle: CareShuttle) -> None:
    require_care_access(transaction)
    remove_shuttle(transaction, shuttle)


def remove_shuttle(transaction: Transaction, shuttle: CareShuttle) -> None:
    """Deletes `shuttle` and its ride without checking the acting user."""
    delete_shuttle_ride(transaction, shuttle.id)
    transaction.session.delete(shuttle)


def _check_pickup_time(shuttle: CareShuttle) -> None:
    if shuttle.pickup_at > shuttle.appointment_at:
        raise InvalidInputError(
            "invalid_input",
            detail=f"pickup_at of shuttle {shuttle.id} is after its appointment_at",
            message="The pickup needs to be before the appointment.",
            field="pickupAt",
        )


def _convert_to_ride(shuttle: CareShuttle) -> ShuttleRide:
    return ShuttleRide(
        title=shuttle.title,
        appointment_at=shuttle.appointment_at,
        patient_id=shuttle.patient_id,
        candidate_ids=shuttle.candidate_ids,
        pickup_at=shuttle.pickup_at,
        pickup_text=shuttle.pickup_text,
        is_cancelled=shuttle.is_cancelled,
    )
