"""Delivers addressed invites and purges old ones."""

from datetime import timedelta

from sqlmodel import col

from porchlight.circles.invites import delete_invites
from porchlight.circles.models import Invite
from porchlight.circles.received_invites import deliver_addressed_invites
from porchlight.core.context import Context
from porchlight.core.jobs import Job
from porchlight.sync.periodic import run_per_scope

EXPIRED_INVITE_RETENTION = timedelta(days=30)
"""How long an expired code is still told apart from a mistyped one."""


def purge_expired_invites(context: Context) -> None:
    is_purgeable = col(Invite.expires_at) < context.clock.get_now() - EXPIRED_INVITE_RETENTION

    run_per_scope(context, Invite, is_purgeable, delete_invites)


JOBS = [
    Job(deliver_addressed_invites, timedelta(seconds=2)),
    Job(purge_expired_invites, timedelta(hours=1)),
]
