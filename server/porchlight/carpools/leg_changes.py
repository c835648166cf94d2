"""The unit of work for legs: it applies transitions, then replans and notifies once."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from porchlight.carpools.audience import get_audience_ids
from porchlight.carpools.leg_state import LegInput, LegState, NoticeKind, Refusal
from porchlight.carpools.leg_storage import read_leg_state, write_leg_state
from porchlight.carpools.models import Ride
from porchlight.carpools.notices import Notice, deliver_notices
from porchlight.carpools.nudge_plan import is_within_horizon, replan_leg_nudges
from porchlight.carpools.postponed_notices import withdraw_stale_notices
from porchlight.carpools.roster import Roster
from porchlight.carpools.transitions import transition_leg
from porchlight.sync.transaction import Transaction

KINDS_SENT_TO_ACTOR = {NoticeKind.CONFIRMED, NoticeKind.CLAIM_REFUSED}


class LegChanges:
    def __init__(
        self,
        transaction: Transaction,
        actor_id: UUID | None,
        departing_id: UUID | None,
        is_debounced: bool,
    ) -> None:
        self.transaction = transaction
        self._actor_id = actor_id
        self._departing_id = departing_id
        self._is_debounced = is_debounced
        self._rides: dict[UUID, Ride] = {}
        self._initial_states: dict[UUID, LegState] = {}
        self._notices: list[Notice] = []
        self._rosters: dict[UUID, Roster] = {}

    def get_roster(self, circle_id: UUID) -> Roster:
        if circle_id not in self._rosters:
            session = self.transaction.session
            self._rosters[circle_id] = Roster(session, circle_id, self._departing_id)
        return self._rosters[circle_id]

    def apply_input(self, ride: Ride, leg_input: LegInput) -> Refusal | None:
        leg, now = ride.leg, self.transaction.now
        before = read_leg_state(leg)
        transition = transition_leg(before, leg_input, now)
        if transition.refusal:
            return transition.refusal
        self._rides[leg.id] = ride
        self._initial_states.setdefault(leg.id, before)
        write_leg_state(leg, transition.state, now)
        for kind in transition.notices:
            guardian_ids = self.get_roster(leg.scope_id).get_guardian_ids(leg.rider_ids)
            organizer_id = ride.carpool.organizer_id
            person_ids = get_audience_ids(
                kind, before, transition.state, organizer_id, guardian_ids
            )
            self.add_notice(kind, ride, person_ids)
        return None

    def add_notice(self, kind: NoticeKind, ride: Ride, person_ids: Iterable[UUID]) -> None:
        """Records a notice for `person_ids`, unless the ride has departed."""
        leg = ride.leg
        initial = self._initial_states.get(leg.id) or read_leg_state(leg)
        former_driver_id = initial.driver_id if initial.driver_id != leg.driver_id else None
        departures = [initial.depart_at, leg.depart_at]
        deadline = min((each for each in departures if each > self.transaction.now), default=None)
        if deadline is not None:
            self._notices += [
                Notice(kind, ride, person_id, deadline, person_id == former_driver_id)
                for person_id in person_ids
                if person_id != self._actor_id or kind in KINDS_SENT_TO_ACTOR
            ]

    def publish_changes(self) -> None:
        transaction = self.transaction
        moved_leg_ids = set()
        for leg_id, ride in self._rides.items():
            departures = {self._initial_states[leg_id].depart_at, ride.leg.depart_at}
            if len(departures) > 1:
                moved_leg_ids.add(leg_id)
            if is_within_horizon(min(departures), transaction.now):
                replan_leg_nudges(transaction, ride, self.get_roster(ride.leg.scope_id))
        if self._rides:
            legs = {leg_id: ride.leg for leg_id, ride in self._rides.items()}
            withdraw_stale_notices(transaction, legs, moved_leg_ids)
        deliver_notices(transaction, self._notices, self.get_roster, self._is_debounced)


@contextmanager
def change_legs(
    transaction: Transaction,
    actor_id: UUID | None = None,
    departing_id: UUID | None = None,
    *,
    is_debounced: bool = False,
) -> Iterator[LegChanges]:
    """`actor_id` is not told about their own change. `departing_id` is told nothing."""
    changes = LegChanges(transaction, actor_id, departing_id, is_debounced)
    yield changes
    changes.publish_changes()
