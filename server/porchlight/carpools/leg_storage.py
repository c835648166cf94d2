"""Converts between a leg's row and its `LegState`."""

from datetime import datetime, timedelta
from uuid import UUID

from porchlight.carpools.leg_state import AlertLevel, LegState, LegStatus
from porchlight.carpools.models import Leg, LegResponse
from porchlight.carpools.transitions import (
    COMPLETION_DELAY,
    CONFIRMATION_LEAD_TIME,
    ESCALATION_LEAD_TIME,
)

PLANNING_HORIZON = timedelta(days=14)
"""Nudges are planned this long before departure, so a season does not sync hundreds at once."""

_DEADLINE_OFFSETS = (
    -PLANNING_HORIZON,
    -CONFIRMATION_LEAD_TIME,
    -ESCALATION_LEAD_TIME,
    COMPLETION_DELAY,
)


def read_leg_state(leg: Leg) -> LegState:
    return LegState(
        status=leg.status,
        depart_at=leg.depart_at,
        agreed_depart_at=leg.agreed_depart_at,
        candidate_ids=frozenset(leg.candidate_ids),
        declined_ids=frozenset(
            UUID(person_id)
            for person_id, response in leg.responses.items()
            if response == LegResponse.DECLINED
        ),
        driver_id=leg.driver_id,
        requested_driver_id=leg.requested_driver_id,
        alert_level=AlertLevel(leg.alert_level),
    )


def write_leg_state(leg: Leg, state: LegState, now: datetime) -> None:
    is_cancelled = state.status is LegStatus.CANCELLED
    was_cancelled = leg.status is LegStatus.CANCELLED
    is_same_ride = (leg.driver_id, leg.depart_at) == (state.driver_id, state.depart_at)
    if not is_same_ride or is_cancelled != was_cancelled:
        leg.changed_at = now
    if state.status is LegStatus.CONFIRMED:
        leg.confirmed_at = leg.confirmed_at or now
    elif state.status is not LegStatus.DONE:
        leg.confirmed_at = None

    leg.status = state.status
    leg.depart_at = state.depart_at
    leg.agreed_depart_at = state.agreed_depart_at
    leg.candidate_ids = sorted(state.candidate_ids)
    leg.responses = _derive_responses(state)
    leg.driver_id = state.driver_id
    leg.requested_driver_id = state.requested_driver_id
    leg.alert_level = state.alert_level.value
    deadlines = [] if is_cancelled else [state.depart_at + offset for offset in _DEADLINE_OFFSETS]
    leg.next_deadline_at = next((deadline for deadline in deadlines if deadline > now), None)


def _derive_responses(state: LegState) -> dict[str, str]:
    responses = dict.fromkeys(state.candidate_ids, LegResponse.UNANSWERED)
    responses |= dict.fromkeys(state.declined_ids, LegResponse.DECLINED)
    if state.driver_id is not None:
        responses[state.driver_id] = LegResponse.ACCEPTED
    return {str(person_id): response.value for person_id, response in responses.items()}
