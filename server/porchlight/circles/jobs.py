"""Delivers addressed invites and purges old ones."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from porchlight.circles.invites import delete_invites
from porchlight.circles.models import Invite
from porchlight.circles.received_invites import deliver_addressed_invites
from porchlight.core.context import Context
from porchlight.core.jobs import Job
from porchlight.sync.transaction import run_transaction

EXPIRED_INVITE_RETENTION = timedelta(days=30)
"""How long an expired code is still told apart from a mistyped one."""


def purge_expired_invites(context: Context) -> None:
    is_purgeable = col(Invite.expires_at) < context.clock.get_now() - EXPIRED_INVITE_RETENTION

    def purge_circle(circle_id: UUID) -> None:
        is_in_circle = col(Invite.scope_id) == circle_id
        run_transaction(
            context,
            lambda transaction: delete_invites(transaction, is_in_circle, is_purgeable),
            scope_ids=[circle_id],
        )

    with Session(context.engine) as session:
        circle_ids = session.exec(select(Invite.scope_id).where(is_purgeable).distinct()).all()
    for circle_id in circle_ids:
        purge_circle(circle_id)


JOBS = [
    Job(deliver_addressed_invites, timedelta(seconds=2)),
    Job(purge_expired_invites, timedelta(hours=1)),
]
