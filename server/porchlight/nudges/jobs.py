"""Marks nudges sent and purges old ones. Any number of workers can run these at once."""

from collections.abc import Callable
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, select

from porchlight.core.context import Context
from porchlight.core.jobs import Job
from porchlight.nudges.models import Nudge, NudgeStatus
from porchlight.sync.transaction import Transaction, run_transaction

NUDGE_RETENTION = timedelta(days=7)


def mark_due_nudges_sent(context: Context) -> None:
    def mark_sent(_: Transaction, nudge: Nudge) -> None:
        nudge.status = NudgeStatus.SENT

    is_due = and_(
        Nudge.status == NudgeStatus.SCHEDULED, col(Nudge.fire_at) <= context.clock.get_now()
    )
    _update_matching_nudges(context, is_due, mark_sent)


def purge_old_nudges(context: Context) -> None:
    is_old = col(Nudge.fire_at) < context.clock.get_now() - NUDGE_RETENTION
    _update_matching_nudges(
        context, is_old, lambda transaction, nudge: transaction.session.delete(nudge)
    )


def _update_matching_nudges(
    context: Context, condition: ColumnElement[bool], update: Callable[[Transaction, Nudge], None]
) -> None:
    """Commits one scope at a time, and evaluates `condition` again under the scope's lock."""

    def update_scope(transaction: Transaction, scope_id: UUID) -> None:
        statement = select(Nudge).where(Nudge.scope_id == scope_id, condition)
        for nudge in transaction.session.exec(statement).all():
            update(transaction, nudge)

    with Session(context.engine) as session:
        scope_ids = session.exec(select(Nudge.scope_id).where(condition).distinct()).all()
    for scope_id in scope_ids:
        run_transaction(context, partial(update_scope, scope_id=scope_id), scope_ids=[scope_id])


JOBS: list[Job] = [
    Job(mark_due_nudges_sent, timedelta(seconds=30)),
    Job(purge_old_nudges, timedelta(hours=1)),
]
