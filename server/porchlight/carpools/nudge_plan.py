"""Plans the notifications of a leg's deadlines ahead, because nothing can wake a closed app."""

from collections.abc import Iterator
from datetime import datetime, timedelta

from porchlight.carpools.audience import get_audience_ids
from porchlight.carpools.leg_state import LegStatus, NoticeKind
from porchlight.carpools.leg_storage import PLANNING_HORIZON, read_leg_state
from porchlight.carpools.models import Leg, Ride
from porchlight.carpools.roster import Roster
from porchlight.carpools.transitions import CONFIRMATION_LEAD_TIME, ESCALATION_LEAD_TIME
from porchlight.carpools.wording import compose_nudge_wording
from porchlight.nudges.models import TargetType
from porchlight.nudges.planner import PlannedNudge, Target, replace_nudges
from porchlight.sync.transaction import Transaction

LEAD_TIMES = {
    NoticeKind.CONFIRMED: CONFIRMATION_LEAD_TIME,
    NoticeKind.UNCLAIMED: CONFIRMATION_LEAD_TIME,
    NoticeKind.ESCALATED: ESCALATION_LEAD_TIME,
    NoticeKind.REMINDER: timedelta(minutes=30),
}


def get_leg_target(leg: Leg) -> Target:
    return Target(TargetType.LEG, leg.id, leg.scope_id)


def is_within_horizon(depart_at: datetime, now: datetime) -> bool:
    return depart_at - now <= PLANNING_HORIZON


def is_planned_ahead(kind: NoticeKind, leg: Leg) -> bool:
    """Whether the leg reached its present state before the deadline of `kind`."""
    return kind in LEAD_TIMES and leg.changed_at < leg.depart_at - LEAD_TIMES[kind]


def replan_leg_nudges(transaction: Transaction, ride: Ride, roster: Roster) -> None:
    is_plannable = is_within_horizon(ride.leg.depart_at, transaction.now)
    plan = list(_plan_nudges(ride, roster)) if is_plannable else []
    replace_nudges(transaction, get_leg_target(ride.leg), plan)


def _plan_nudges(ride: Ride, roster: Roster) -> Iterator[PlannedNudge]:
    leg, state = ride.leg, read_leg_state(ride.leg)
    guardian_ids = roster.get_guardian_ids(leg.rider_ids)
    for kind in _list_plannable_kinds(leg):
        due_at = leg.depart_at - LEAD_TIMES[kind]
        person_ids = get_audience_ids(kind, state, state, ride.carpool.organizer_id, guardian_ids)
        for recipient in filter(None, map(roster.find_account_recipient, person_ids)):
            fire_at = recipient.quiet_hours.postpone_instant(due_at)
            if fire_at < leg.depart_at:
                yield PlannedNudge(
                    kind=kind,
                    series_start=due_at,
                    recipient_id=recipient.person_id,
                    attempt=1,
                    fire_at=fire_at,
                    wording=compose_nudge_wording(kind, [ride], roster, recipient, fire_at),
                    expires_at=leg.depart_at,
                )


def _list_plannable_kinds(leg: Leg) -> list[NoticeKind]:
    if leg.status in (LegStatus.CANCELLED, LegStatus.DONE):
        return []
    if leg.driver_id is None:
        kinds = [NoticeKind.UNCLAIMED, NoticeKind.ESCALATED]
    else:
        kinds = [NoticeKind.CONFIRMED, NoticeKind.REMINDER]
    return [kind for kind in kinds if is_planned_ahead(kind, leg)]
