"""Marks nudges sent and purges old ones. Any number of workers can run these at once."""

from datetime import timedelta

from sqlmodel import and_, col, select

from porchlight.core.context import Context
from porchlight.core.jobs import Job
from porchlight.nudges.models import Nudge, NudgeStatus
from porchlight.sync.periodic import Condition, delete_matching_rows, run_per_scope
from porchlight.sync.transaction import Transaction

NUDGE_RETENTION = timedelta(days=7)


def mark_due_nudges_sent(context: Context) -> None:
    def mark_sent(transaction: Transaction, condition: Condition) -> None:
        for nudge in transaction.session.exec(select(Nudge).where(condition)).all():
            nudge.status = NudgeStatus.SENT

    is_due = and_(
        Nudge.status == NudgeStatus.SCHEDULED, col(Nudge.fire_at) <= context.clock.get_now()
    )
    run_per_scope(context, Nudge, is_due, mark_sent)


def purge_old_nudges(context: Context) -> None:
    is_old = col(Nudge.fire_at) < context.clock.get_now() - NUDGE_RETENTION
    delete_matching_rows(context, Nudge, is_old)


JOBS: list[Job] = [
    Job(mark_due_nudges_sent, timedelta(seconds=30)),
    Job(purge_old_nudges, timedelta(hours=1)),
]
