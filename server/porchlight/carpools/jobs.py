"""Applies the deadlines of legs: confirmation, the unclaimed nudge, escalation and completion."""

import logging
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlmodel import col, delete, select

from porchlight.carpools.leg_changes import change_legs
from porchlight.carpools.leg_state import Tick
from porchlight.carpools.models import Leg, PostponedNotice
from porchlight.carpools.queries import list_rides
from porchlight.core.context import Context
from porchlight.core.database import connect_autocommit
from porchlight.core.jobs import Job
from porchlight.sync.transaction import Transaction, run_transaction

logger = logging.getLogger(__name__)


def advance_due_legs(context: Context) -> None:
    is_due = col(Leg.next_deadline_at) <= context.clock.get_now()
    with connect_autocommit(context.engine) as connection:
        circle_ids = connection.scalars(select(Leg.scope_id).where(is_due).distinct()).all()
    for circle_id in circle_ids:
        try:
            run_transaction(context, partial(_advance_legs, circle_id), scope_ids=[circle_id])
        except Exception:
            # One circle's failure must not delay the rides of the others.
            logger.exception("Advancing the legs of circle %s failed", circle_id)


def purge_postponed_notices(context: Context) -> None:
    is_sent = col(PostponedNotice.send_at) <= context.clock.get_now()
    with connect_autocommit(context.engine) as connection:
        connection.execute(delete(PostponedNotice).where(is_sent))


def _advance_legs(circle_id: UUID, transaction: Transaction) -> None:
    is_due = col(Leg.next_deadline_at) <= transaction.now
    with change_legs(transaction) as changes:
        for ride in list_rides(transaction.session, col(Leg.scope_id) == circle_id, is_due):
            changes.apply_input(ride, Tick())


JOBS = [
    Job(advance_due_legs, timedelta(seconds=15)),
    Job(purge_postponed_notices, timedelta(hours=1)),
]
