"""Applies the deadlines of legs: confirmation, the unclaimed nudge, escalation and completion."""

from datetime import timedelta

from sqlmodel import col, delete

from porchlight.carpools.leg_changes import change_legs
from porchlight.carpools.leg_state import Tick
from porchlight.carpools.models import Leg, PostponedNotice
from porchlight.carpools.queries import list_rides
from porchlight.core.context import Context
from porchlight.core.database import connect_autocommit
from porchlight.core.jobs import Job
from porchlight.sync.periodic import Condition, run_per_scope
from porchlight.sync.transaction import Transaction


def advance_due_legs(context: Context) -> None:
    is_due = col(Leg.next_deadline_at) <= context.clock.get_now()
    run_per_scope(context, Leg, is_due, _advance_legs)


def purge_postponed_notices(context: Context) -> None:
    is_sent = col(PostponedNotice.send_at) <= context.clock.get_now()
    with connect_autocommit(context.engine) as connection:
        connection.execute(delete(PostponedNotice).where(is_sent))


def _advance_legs(transaction: Transaction, condition: Condition) -> None:
    with change_legs(transaction) as changes:
        for ride in list_rides(transaction.session, condition):
            changes.apply_input(ride, Tick())


JOBS = [
    Job(advance_due_legs, timedelta(seconds=15)),
    Job(purge_postponed_notices, timedelta(hours=1)),
]
