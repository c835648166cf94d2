"""Copies addressed invites into their addressees' private scopes."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists
from sqlmodel import col, select
from sqlmodel.sql.expression import Select

from porchlight.accounts.models import User
from porchlight.accounts.users import get_user
from porchlight.circles.models import Circle, CircleMember, Invite, ReceivedInvite
from porchlight.core.context import Context
from porchlight.sync.entity import Edit
from porchlight.sync.periodic import Condition, run_per_scope
from porchlight.sync.transaction import Transaction


def deliver_addressed_invites(context: Context) -> None:
    """Delivers each open invite whose address has an account, whenever that was created.

    As a job it keeps `POST /invites` identical, in reply and duration, for every address.
    """
    invite_ids = _select_deliveries(context.clock.get_now()).with_only_columns(col(Invite.id))
    run_per_scope(context, Invite, col(Invite.id).in_(invite_ids.correlate(None)), _deliver_invites)


def answer_received_invite(_: Transaction, received_invite: ReceivedInvite, edit: Edit) -> None:
    edit.apply_to(received_invite)


def rename_received_invites(transaction: Transaction, circle: Circle) -> None:
    statement = select(ReceivedInvite).where(ReceivedInvite.circle_id == circle.id)
    for received_invite in transaction.session.exec(statement).all():
        received_invite.circle_name = circle.name


def _select_deliveries(now: datetime) -> Select[Invite, UUID]:
    """Selects each open, undelivered invite with the id of its addressee, unless a member."""
    return (
        select(Invite, User.id)
        .join(User, col(User.email) == Invite.email)
        .where(
            Invite.expires_at > now,
            col(Invite.used_by).is_(None),
            col(Invite.revoked_at).is_(None),
            ~exists().where(col(ReceivedInvite.invite_id) == Invite.id),
            ~exists().where(
                col(CircleMember.scope_id) == Invite.scope_id, col(CircleMember.user_id) == User.id
            ),
        )
    )


def _deliver_invites(transaction: Transaction, condition: Condition) -> None:
    statement = _select_deliveries(transaction.now).where(condition)
    for invite, user_id in transaction.session.exec(statement).all():
        transaction.session.add(
            ReceivedInvite(
                scope_id=user_id,
                invite_id=invite.id,
                circle_id=invite.scope_id,
                code=invite.code,
                circle_name=transaction.session.get_one(Circle, invite.scope_id).name,
                inviter_name=get_user(transaction, invite.creator_id).display_name,
                expires_at=invite.expires_at,
            )
        )
