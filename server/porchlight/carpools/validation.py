"""Who may change a carpool, and which people, ids and departures it may have."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from porchlight.carpools.models import Carpool, CarpoolKind, CarpoolSeries, Leg
from porchlight.carpools.schemas import MAX_OFFSET_MINUTES
from porchlight.circles.membership import list_members, require_people
from porchlight.circles.models import Circle, MemberKind
from porchlight.core.errors import ForbiddenError, InvalidInputError
from porchlight.sync.transaction import Transaction, create_duplicate_id_error


def require_organizer(transaction: Transaction, row: Carpool | CarpoolSeries) -> None:
    """Passes for the organizer, and for the owner of the circle."""
    if transaction.user_id == row.organizer_id:
        return
    if transaction.user_id != transaction.session.get_one(Circle, row.scope_id).owner_id:
        raise ForbiddenError(
            "not_organizer",
            detail=f"User {transaction.user_id} neither organizes {row.id} nor owns its circle",
            message="Only the organizer can do that.",
        )


def require_carpool_kind(carpool: Carpool) -> None:
    """Refuses a shuttle's ride, whose edits need the entitlement that the care domain checks."""
    if carpool.kind is not CarpoolKind.CARPOOL:
        raise ForbiddenError(
            "not_a_carpool",
            detail=f"Carpool {carpool.id} has kind {carpool.kind}",
            message="This ride is a shuttle. Change it from Care.",
        )


def require_circle(transaction: Transaction, scope_id: UUID) -> None:
    if transaction.session.get(Circle, scope_id) is None:
        raise InvalidInputError(
            "circle_required",
            detail=f"Scope {scope_id} is not a circle",
            message="Choose the circle that shares this ride.",
            field="scopeId",
        )


def require_unused_ids(transaction: Transaction, row_ids: Sequence[UUID]) -> None:
    """Checks across tables, because a group id is the id of either a carpool or a series."""
    for row_id in row_ids:
        is_stored = any(
            transaction.session.get(model, row_id) for model in (Carpool, CarpoolSeries, Leg)
        )
        if is_stored or row_ids.count(row_id) > 1:
            raise create_duplicate_id_error(row_id)


def check_people(transaction: Transaction, row: Carpool | CarpoolSeries) -> None:
    require_people(transaction, row.scope_id, row.rider_ids, field="riderIds")
    require_people(transaction, row.scope_id, row.candidate_ids, field="candidateIds")
    shared_ids = set(row.rider_ids) & set(row.candidate_ids)
    for member in list_members(transaction, row.scope_id) if shared_ids else []:
        if member.kind is MemberKind.TRACKED and member.person_id in shared_ids:
            raise InvalidInputError(
                "rider_is_candidate",
                detail=f"Tracked person {member.person_id} is in riderIds and candidateIds",
                message=f"{member.name} can ride or drive, but not both.",
                field="candidateIds",
            )


def check_departure_offset(offset: timedelta) -> None:
    if abs(offset) > timedelta(minutes=MAX_OFFSET_MINUTES):
        raise InvalidInputError(
            "departure_out_of_range",
            detail=f"departAt is {offset} from the event, above {MAX_OFFSET_MINUTES} minutes",
            message=f"Choose a time within {MAX_OFFSET_MINUTES // 60} hours of the event.",
            field="departAt",
        )


def check_future_departure(depart_at: datetime, now: datetime, *, field: str = "departAt") -> None:
    if depart_at <= now:
        raise InvalidInputError(
            "departure_in_past",
            detail=f"{field} {depart_at.isoformat()} is not after {now.isoformat()}",
            message="That time has already passed. Choose a later one.",
            field=field,
        )
