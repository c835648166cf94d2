from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import strategies as st

from porchlight.carpools.leg_state import (
    AlertLevel,
    Claim,
    Decline,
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
)
from porchlight.carpools.transitions import transition_leg
from tests.support.server import START_TIME

DANA, SAM, PRIYA = (UUID(int=number) for number in (1, 2, 3))
DEPARTURE = START_TIME + timedelta(hours=72)
OPEN = LegState(LegStatus.OPEN, DEPARTURE, DEPARTURE, frozenset([DANA, SAM]))
CLAIMED = replace(OPEN, status=LegStatus.CLAIMED, driver_id=SAM)
CANCELLED = replace(OPEN, status=LegStatus.CANCELLED)
DECLINED = replace(OPEN, status=LegStatus.DECLINED, declined_ids=OPEN.candidate_ids)
REQUESTED = replace(OPEN, requested_driver_id=SAM)


def apply_input(state, leg_input, hours_left=72):
    return transition_leg(state, leg_input, DEPARTURE - timedelta(hours=hours_left))


def create_move(**duration):
    return Move(DEPARTURE + timedelta(**duration))


@pytest.mark.parametrize(
    ("state", "leg_input", "hours_left", "expected_status", "expected_notices"),
    [
        (OPEN, Claim(SAM, DEPARTURE), 25, "claimed", ["claimed"]),
        (OPEN, Claim(SAM, DEPARTURE), 24, "confirmed", ["claimed", "confirmed"]),
        (DECLINED, Claim(SAM, DEPARTURE), 72, "claimed", ["claimed"]),
        (CLAIMED, Claim(SAM, DEPARTURE), 72, "claimed", []),
        (CLAIMED, Release(SAM), 72, "open", ["released"]),
        (CLAIMED, Release(SAM), 12, "open", ["released", "unclaimed", "escalated"]),
        (CLAIMED, Release(DANA), 72, "claimed", []),
        (CLAIMED, Decline(SAM), 72, "open", ["released"]),
        (CLAIMED, Decline(DANA), 72, "claimed", []),
        (OPEN, Decline(SAM), 72, "open", []),
        (
            replace(OPEN, declined_ids=frozenset([DANA])),
            Decline(SAM),
            72,
            "declined",
            ["all_declined"],
        ),
        (replace(OPEN, declined_ids=frozenset([DANA])), Decline(PRIYA), 72, "open", []),
        (DECLINED, RetractDecline(SAM), 72, "open", []),
        (OPEN, RequestDriver(SAM), 72, "open", ["assigned"]),
        (REQUESTED, RequestDriver(SAM), 72, "open", []),
        (DECLINED, RequestDriver(SAM), 72, "declined", []),
        (REQUESTED, Decline(SAM), 72, "open", ["assignment_declined"]),
        (DECLINED, SetCandidates(frozenset([DANA, SAM, PRIYA])), 72, "open", ["requested"]),
        (CLAIMED, SetCandidates(frozenset([DANA, SAM, PRIYA])), 72, "claimed", []),
        (CLAIMED, SetCandidates(frozenset([DANA])), 72, "open", ["released"]),
        (OPEN, SetCandidates(frozenset()), 72, "open", []),
        (CLAIMED, RemovePerson(SAM), 72, "open", ["released"]),
        (replace(CLAIMED, driver_id=PRIYA), RemovePerson(PRIYA), 72, "open", ["released"]),
        (CLAIMED, create_move(minutes=0), 72, "claimed", []),
        (CLAIMED, create_move(minutes=30), 72, "claimed", ["moved"]),
        (CLAIMED, create_move(minutes=-31), 72, "open", ["reopened", "moved"]),
        (CLAIMED, create_move(hours=1), 20, "open", ["reopened", "moved"]),
        (CLAIMED, create_move(hours=-5), 2, "done", ["reopened", "moved"]),
        (DECLINED, create_move(hours=1), 72, "open", ["moved"]),
        (CANCELLED, create_move(hours=1), 72, "cancelled", []),
        (replace(OPEN, status=LegStatus.DONE), create_move(days=7), -2, "open", ["moved"]),
        (CLAIMED, SetCancelled(True), 72, "cancelled", ["cancelled"]),
        (CLAIMED, SetCancelled(True), 0, "confirmed", []),
        (CANCELLED, SetCancelled(True), 72, "cancelled", []),
        (CANCELLED, SetCancelled(False), 72, "open", ["restored"]),
        (CLAIMED, Tick(), 24.01, "claimed", []),
        (CLAIMED, Tick(), 24, "confirmed", ["confirmed"]),
        (OPEN, Tick(), 24.01, "open", []),
        (OPEN, Tick(), 24, "open", ["unclaimed"]),
        (replace(OPEN, alert_level=AlertLevel.UNCLAIMED), Tick(), 12.01, "open", []),
        (replace(OPEN, alert_level=AlertLevel.UNCLAIMED), Tick(), 12, "open", ["escalated"]),
        (CLAIMED, Tick(), -0.99, "confirmed", []),
        (CLAIMED, Tick(), -1, "done", []),
        (OPEN, Tick(), -1, "done", []),
        (CANCELLED, Tick(), -1, "cancelled", []),
    ],
)
def test_transition(state, leg_input, hours_left, expected_status, expected_notices):
    transition = apply_input(state, leg_input, hours_left)

    assert transition.refusal is None
    assert transition.state.status == expected_status
    assert list(transition.notices) == expected_notices


@pytest.mark.parametrize(
    ("state", "leg_input", "hours_left", "expected_refusal"),
    [
        (CLAIMED, Claim(DANA, DEPARTURE), 72, Refusal.TAKEN),
        (CLAIMED, RequestDriver(DANA), 72, Refusal.TAKEN),
        (OPEN, Claim(SAM, DEPARTURE + timedelta(minutes=1)), 72, Refusal.DEPARTURE_CHANGED),
        (OPEN, Claim(SAM, None), 72, Refusal.DEPARTURE_CHANGED),
        (CANCELLED, Claim(SAM, DEPARTURE), 72, Refusal.CANCELLED),
        (OPEN, Claim(SAM, DEPARTURE), 0, Refusal.DEPARTED),
        (CLAIMED, Release(SAM), 0, Refusal.DEPARTED),
    ],
)
def test_refusal_changes_nothing(state, leg_input, hours_left, expected_refusal):
    transition = apply_input(state, leg_input, hours_left)

    assert (transition.refusal, transition.state, transition.notices) == (
        expected_refusal,
        state,
        (),
    )


def test_small_moves_that_add_up_reopen_the_leg_for_its_driver():
    state = apply_input(CLAIMED, create_move(minutes=20)).state
    state = apply_input(state, create_move(minutes=40)).state

    assert (state.driver_id, state.requested_driver_id) == (None, SAM)


def test_postponed_leg_is_announced_again_at_its_new_deadline():
    state = apply_input(OPEN, Tick(), 20).state
    state = apply_input(state, create_move(days=1), 20).state

    assert apply_input(state, Tick(), 0).notices == (NoticeKind.UNCLAIMED,)


people = st.sampled_from([DANA, SAM, PRIYA])
departures = st.sampled_from([DEPARTURE + timedelta(minutes=each) for each in (0, 20, 45, -2000)])
leg_inputs = st.one_of(
    st.builds(Claim, people, departures),
    *(
        st.builds(each, people)
        for each in (Release, Decline, RetractDecline, RequestDriver, RemovePerson)
    ),
    st.builds(SetCandidates, st.frozensets(people)),
    st.builds(Move, departures),
    st.builds(SetCancelled, st.booleans()),
    st.just(Tick()),
)
histories = st.lists(st.tuples(leg_inputs, st.integers(0, 15)), min_size=1, max_size=25)


def replay_history(history):
    state, now = OPEN, START_TIME
    for leg_input, elapsed_hours in history:
        now += timedelta(hours=elapsed_hours)
        state = transition_leg(state, Tick(), now).state
        transition = transition_leg(state, leg_input, now)
        yield state, leg_input, transition, now
        state = transition.state


@given(histories)
def test_nobody_becomes_the_driver_without_claiming(history):
    for before, leg_input, transition, _ in replay_history(history):
        driver_id = transition.state.driver_id
        if driver_id not in (None, before.driver_id):
            assert (before.driver_id, leg_input) == (None, Claim(driver_id, before.depart_at))


@given(histories)
def test_status_agrees_with_the_driver(history):
    for _, _, transition, _ in replay_history(history):
        state = transition.state
        assert state.driver_id not in state.declined_ids
        if state.status is not LegStatus.DONE:
            assert (state.driver_id is not None) == (state.status in ("claimed", "confirmed"))


@given(histories)
def test_repeated_input_changes_and_announces_nothing(history):
    for _, leg_input, transition, now in replay_history(history):
        repeated = transition_leg(transition.state, leg_input, now)
        assert (repeated.state, repeated.notices) == (transition.state, ())
