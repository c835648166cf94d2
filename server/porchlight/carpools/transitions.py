"""The state machine of a leg. `transition_leg` is pure, and the only source of a leg's status."""

from dataclasses import replace
from datetime import datetime, timedelta
from typing import assert_never
from uuid import UUID

from porchlight.carpools.leg_state import (
    AlertLevel,
    AnswerInput,
    Claim,
    Decline,
    LegInput,
    LegState,
    LegStatus,
    Move,
    NoticeKind,
    Refusal,
    Release,
    RemovePerson,
    RequestDriver,
    RetractDecline,
    SetCancelled,
    SetCandidates,
    Tick,
    Transition,
)

CONFIRMATION_LEAD_TIME = timedelta(hours=24)
ESCALATION_LEAD_TIME = timedelta(hours=12)
COMPLETION_DELAY = timedelta(hours=1)
MAX_MOVE_KEEPING_DRIVER = timedelta(minutes=30)


def transition_leg(state: LegState, leg_input: LegInput, now: datetime) -> Transition:
    """Applies `leg_input` and every deadline up to `now`. A departed leg yields no notices."""
    if refusal := _find_refusal(state, leg_input, now):
        return Transition(state, refusal=refusal)
    changed = _apply_input(state, leg_input, now)
    advanced = _apply_deadlines(changed.state, now)
    if advanced.state.depart_at > now:
        return Transition(advanced.state, changed.notices + advanced.notices)
    return Transition(advanced.state, changed.notices if state.depart_at > now else ())


def _find_refusal(state: LegState, leg_input: LegInput, now: datetime) -> Refusal | None:
    if not isinstance(leg_input, AnswerInput):
        return None
    if state.status is LegStatus.CANCELLED:
        return Refusal.CANCELLED
    if state.depart_at <= now:
        return Refusal.DEPARTED
    is_taken = state.driver_id not in (None, leg_input.person_id)
    if is_taken and isinstance(leg_input, Claim | RequestDriver):
        return Refusal.TAKEN
    if isinstance(leg_input, Claim) and leg_input.seen_depart_at != state.depart_at:
        return Refusal.DEPARTURE_CHANGED
    return None


def _apply_input(state: LegState, leg_input: LegInput, now: datetime) -> Transition:
    match leg_input:
        case Claim(person_id):
            return _claim_leg(state, person_id)
        case Release(person_id):
            return _release_leg(state) if state.driver_id == person_id else Transition(state)
        case Decline(person_id):
            declined = replace(state, declined_ids=state.declined_ids | {person_id})
            return _withdraw_people(declined, frozenset([person_id]))
        case RetractDecline(person_id):
            return Transition(replace(state, declined_ids=state.declined_ids - {person_id}))
        case RequestDriver(person_id):
            if person_id in {state.driver_id, state.requested_driver_id, *state.declined_ids}:
                return Transition(state)
            return Transition(replace(state, requested_driver_id=person_id), (NoticeKind.ASSIGNED,))
        case SetCandidates(candidate_ids):
            return _set_candidates(state, candidate_ids, state.candidate_ids - candidate_ids)
        case RemovePerson(person_id):
            return _set_candidates(state, state.candidate_ids - {person_id}, frozenset([person_id]))
        case Move(depart_at):
            return _move_leg(state, depart_at)
        case SetCancelled(is_cancelled):
            return (
                _set_cancelled(state, is_cancelled) if state.depart_at > now else Transition(state)
            )
        case Tick():
            return Transition(state)
        case _:
            assert_never(leg_input)


def _claim_leg(state: LegState, person_id: UUID) -> Transition:
    claimed = replace(
        state,
        driver_id=person_id,
        requested_driver_id=None,
        agreed_depart_at=state.depart_at,
        declined_ids=state.declined_ids - {person_id},
    )
    return Transition(claimed, () if state.driver_id else (NoticeKind.CLAIMED,))


def _release_leg(state: LegState) -> Transition:
    return Transition(replace(state, driver_id=None), (NoticeKind.RELEASED,))


def _withdraw_people(state: LegState, person_ids: frozenset[UUID]) -> Transition:
    if state.driver_id in person_ids:
        return _release_leg(state)
    if state.requested_driver_id in person_ids:
        unrequested = replace(state, requested_driver_id=None)
        return Transition(unrequested, (NoticeKind.ASSIGNMENT_DECLINED,))
    return Transition(state)


def _set_candidates(
    state: LegState, candidate_ids: frozenset[UUID], removed_ids: frozenset[UUID]
) -> Transition:
    changed = replace(
        state, candidate_ids=candidate_ids, declined_ids=state.declined_ids - removed_ids
    )
    withdrawn = _withdraw_people(changed, removed_ids)
    is_active = state.status is not LegStatus.CANCELLED
    if is_active and withdrawn.state.driver_id is None and candidate_ids - state.candidate_ids:
        return Transition(withdrawn.state, (*withdrawn.notices, NoticeKind.REQUESTED))
    return withdrawn


def _move_leg(state: LegState, depart_at: datetime) -> Transition:
    if depart_at == state.depart_at:
        return Transition(state)
    moved = replace(state, depart_at=depart_at)
    notices = () if state.status is LegStatus.CANCELLED else (NoticeKind.MOVED,)
    if abs(depart_at - state.agreed_depart_at) <= MAX_MOVE_KEEPING_DRIVER:
        return Transition(moved, notices)

    unanswered = replace(
        moved, agreed_depart_at=depart_at, declined_ids=frozenset(), alert_level=AlertLevel.NONE
    )
    if state.driver_id is None:
        return Transition(unanswered, notices)
    # The former driver is asked first, so an elapsed 24 h deadline counts as announced.
    reopened = replace(
        unanswered,
        driver_id=None,
        requested_driver_id=state.driver_id,
        alert_level=AlertLevel.UNCLAIMED,
    )
    return Transition(reopened, (NoticeKind.REOPENED, NoticeKind.MOVED))


def _set_cancelled(state: LegState, is_cancelled: bool) -> Transition:
    if is_cancelled == (state.status is LegStatus.CANCELLED):
        return Transition(state)
    if not is_cancelled:
        return Transition(replace(state, status=LegStatus.OPEN), (NoticeKind.RESTORED,))
    cancelled = replace(
        state,
        status=LegStatus.CANCELLED,
        driver_id=None,
        requested_driver_id=None,
        alert_level=AlertLevel.NONE,
    )
    return Transition(cancelled, (NoticeKind.CANCELLED,))


def _apply_deadlines(state: LegState, now: datetime) -> Transition:
    if state.status is LegStatus.CANCELLED:
        return Transition(state)
    remaining_time = state.depart_at - now
    status = _derive_status(state, remaining_time)
    alert_level = AlertLevel.NONE if state.driver_id else _derive_alert_level(remaining_time)
    conditions = {
        NoticeKind.CONFIRMED: status is LegStatus.CONFIRMED and status is not state.status,
        NoticeKind.ALL_DECLINED: status is LegStatus.DECLINED and status is not state.status,
        NoticeKind.UNCLAIMED: state.alert_level < AlertLevel.UNCLAIMED <= alert_level,
        NoticeKind.ESCALATED: state.alert_level < AlertLevel.ESCALATED <= alert_level,
    }
    notices = tuple(kind for kind, is_due in conditions.items() if is_due)
    return Transition(replace(state, status=status, alert_level=alert_level), notices)


def _derive_status(state: LegState, remaining_time: timedelta) -> LegStatus:
    if remaining_time <= -COMPLETION_DELAY:
        return LegStatus.DONE
    if state.driver_id is not None:
        return (
            LegStatus.CONFIRMED if remaining_time <= CONFIRMATION_LEAD_TIME else LegStatus.CLAIMED
        )
    if state.candidate_ids and state.candidate_ids <= state.declined_ids:
        return LegStatus.DECLINED
    return LegStatus.OPEN


def _derive_alert_level(remaining_time: timedelta) -> AlertLevel:
    if remaining_time <= ESCALATION_LEAD_TIME:
        return AlertLevel.ESCALATED
    return AlertLevel.UNCLAIMED if remaining_time <= CONFIRMATION_LEAD_TIME else AlertLevel.NONE
