"""Keeps the notices that wait for the end of quiet hours valid and on schedule."""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select, update

from porchlight.accounts.users import get_user
from porchlight.carpools.audience import is_notice_valid
from porchlight.carpools.leg_state import NoticeKind
from porchlight.carpools.models import Carpool, Leg, PostponedNotice
from porchlight.core.email_outbox import QueuedEmail
from porchlight.nudges.models import Nudge, TargetType
from porchlight.nudges.planner import NOTICE_ATTEMPT
from porchlight.nudges.schedule import QuietHours
from porchlight.sync.transaction import Transaction

KINDS_REPLACED_BY_MOVE = {NoticeKind.MOVED, NoticeKind.CONFIRMED}


def withdraw_stale_notices(
    transaction: Transaction, legs: Mapping[UUID, Leg], moved_leg_ids: Collection[UUID]
) -> None:
    """Withdraws each postponed notice that the changes to `legs` invalidated for all its legs."""

    def is_valid_for_leg(kind: NoticeKind, leg_id: UUID) -> bool:
        if leg_id in moved_leg_ids and kind in KINDS_REPLACED_BY_MOVE:
            return False
        return leg_id not in legs or is_notice_valid(kind, legs[leg_id])

    is_in_circles = col(PostponedNotice.scope_id).in_({leg.scope_id for leg in legs.values()})
    is_withdrawable = col(PostponedNotice.is_withdrawable).is_(True)
    for notice in _list_postponed(transaction, is_in_circles, is_withdrawable):
        notice.leg_ids = [
            leg_id for leg_id in notice.leg_ids if is_valid_for_leg(notice.kind, leg_id)
        ]
        if not notice.leg_ids:
            _withdraw_notice(transaction, notice)


def withdraw_person_notices(transaction: Transaction, circle_id: UUID, person_id: UUID) -> None:
    for notice in _list_postponed(
        transaction,
        col(PostponedNotice.scope_id) == circle_id,
        col(PostponedNotice.person_id) == person_id,
    ):
        _withdraw_notice(transaction, notice)


def withdraw_series_notices(
    transaction: Transaction, series_id: UUID, person_id: UUID, kind: NoticeKind
) -> Sequence[PostponedNotice]:
    """Returns the withdrawn notices."""
    leg_ids = select(Leg.id).join(Carpool).where(Carpool.series_id == series_id)
    notices = _list_postponed(
        transaction,
        col(PostponedNotice.person_id) == person_id,
        col(PostponedNotice.kind) == kind,
        col(PostponedNotice.target_id).in_(leg_ids),
    )
    for notice in notices:
        _withdraw_notice(transaction, notice)
    return notices


def reschedule_postponed_emails(transaction: Transaction, user_id: UUID) -> None:
    """Moves the waiting emails of `user_id` to the end of their current quiet hours."""
    now = transaction.now
    quiet_end = QuietHours.from_user(get_user(transaction, user_id)).postpone_instant(now)
    for notice in _list_postponed(transaction, col(PostponedNotice.person_id) == user_id):
        notice.send_at = quiet_end
        transaction.session.exec(
            update(QueuedEmail)
            .where(col(QueuedEmail.id) == notice.id)
            .values(send_at=quiet_end if quiet_end < notice.deadline else now)
        )


def _list_postponed(
    transaction: Transaction, *conditions: ColumnElement[bool]
) -> Sequence[PostponedNotice]:
    is_waiting = PostponedNotice.send_at > transaction.now
    return transaction.session.exec(select(PostponedNotice).where(is_waiting, *conditions)).all()


def _withdraw_notice(transaction: Transaction, notice: PostponedNotice) -> None:
    session = transaction.session
    session.exec(delete(QueuedEmail).where(col(QueuedEmail.id) == notice.id))
    waiting_nudges = select(Nudge).where(
        Nudge.target_type == TargetType.LEG,
        Nudge.target_id == notice.target_id,
        Nudge.recipient_id == notice.person_id,
        Nudge.kind == notice.kind,
        Nudge.attempt == NOTICE_ATTEMPT,
        Nudge.fire_at > transaction.now,
    )
    for nudge in session.exec(waiting_nudges).all():
        session.delete(nudge)
    session.delete(notice)
