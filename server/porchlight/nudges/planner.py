"""Stores the nudges that a domain plans for a target."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlmodel import col, select

from porchlight.accounts.models import User
from porchlight.accounts.users import get_user
from porchlight.nudges.models import Nudge, NudgeActions, NudgeStatus, TargetType
from porchlight.nudges.schedule import QuietHours, plan_attempts
from porchlight.sync.transaction import Transaction

NOTICE_ATTEMPT = 0

_SERIES_QUERY = select(Nudge).where(
    col(Nudge.target_id) == any_(bindparam("target_ids", type_=ARRAY(Uuid))),
    Nudge.attempt != NOTICE_ATTEMPT,
)


@dataclass(frozen=True)
class Target:
    type: TargetType
    id: UUID
    scope_id: UUID


@dataclass(frozen=True)
class Wording:
    title: str
    body: str
    actions: NudgeActions


@dataclass(frozen=True)
class PlannedNudge:
    kind: str
    series_start: datetime
    recipient_id: UUID
    attempt: int
    fire_at: datetime
    """Already outside the recipient's quiet hours."""
    wording: Wording
    expires_at: datetime | None = None


def plan_series(
    kind: str, series_start: datetime, recipient: User, get_wording: Callable[[int], Wording]
) -> list[PlannedNudge]:
    """Plans up to five attempts. `get_wording` takes the attempt number."""
    fire_times = plan_attempts(series_start, QuietHours.from_user(recipient))
    return [
        PlannedNudge(kind, series_start, recipient.id, attempt, fire_at, get_wording(attempt))
        for attempt, fire_at in fire_times.items()
    ]


def replace_nudges(transaction: Transaction, target: Target, plan: Iterable[PlannedNudge]) -> None:
    """Makes the stored nudges of `target` match `plan`, which includes its past attempts.

    A nudge that has fired keeps its time, a past one is never created, and notices are untouched.
    A waiting nudge whose new time has passed, because quiet hours now end sooner, fires at once.
    """
    replace_nudges_in_bulk(transaction, {target: plan})


def replace_nudges_in_bulk(
    transaction: Transaction, plans: Mapping[Target, Iterable[PlannedNudge]]
) -> None:
    """Does `replace_nudges` for each target in `plans`, with one query."""
    parameters = {"target_ids": [target.id for target in plans]}
    stored: defaultdict[tuple[TargetType, UUID], dict[UUID, Nudge]] = defaultdict(dict)
    for nudge in transaction.session.exec(_SERIES_QUERY, params=parameters):
        stored[nudge.target_type, nudge.target_id][nudge.id] = nudge
    for target, plan in plans.items():
        _apply_plan(transaction, target, plan, stored[target.type, target.id])


def send_notice(
    transaction: Transaction,
    target: Target,
    kind: str,
    recipient: User,
    wording: Wording,
    expires_at: datetime | None = None,
    delay: timedelta = timedelta(),
) -> datetime | None:
    """Notifies `recipient` once: after `delay`, or when their quiet hours end.

    Returns the fire time, or None when quiet hours last until `expires_at` and nothing is stored.
    """
    fire_at = QuietHours.from_user(recipient).postpone_instant(transaction.now + delay)
    if expires_at is not None and fire_at >= expires_at:
        return None
    notice = PlannedNudge(
        kind, transaction.now, recipient.id, NOTICE_ATTEMPT, fire_at, wording, expires_at
    )
    if stored := transaction.session.get(Nudge, _derive_nudge_id(target, notice)):
        _update_nudge(stored, target, notice)
    else:
        _insert_nudges(transaction, target, [notice])
    return fire_at


def reschedule_notices(transaction: Transaction, user: User) -> None:
    """Moves the notices that are waiting for `user` to the end of their current quiet hours."""
    fire_at = QuietHours.from_user(user).postpone_instant(transaction.now)
    waiting_notices = select(Nudge).where(
        Nudge.recipient_id == user.id,
        Nudge.attempt == NOTICE_ATTEMPT,
        Nudge.fire_at > transaction.now,
    )
    for notice in transaction.session.exec(waiting_notices).all():
        if notice.expires_at is not None and fire_at >= notice.expires_at:
            transaction.session.delete(notice)
        else:
            notice.fire_at = fire_at


def delete_target_nudges(
    transaction: Transaction, target_type: TargetType, target_ids: Iterable[UUID]
) -> None:
    statement = select(Nudge).where(
        Nudge.target_type == target_type, col(Nudge.target_id).in_(list(target_ids))
    )
    for nudge in transaction.session.exec(statement).all():
        transaction.session.delete(nudge)


def delete_recipient_nudges(transaction: Transaction, scope_id: UUID, user_id: UUID) -> None:
    statement = select(Nudge).where(Nudge.scope_id == scope_id, Nudge.recipient_id == user_id)
    for nudge in transaction.session.exec(statement).all():
        transaction.session.delete(nudge)


def _apply_plan(
    transaction: Transaction,
    target: Target,
    plan: Iterable[PlannedNudge],
    stored: dict[UUID, Nudge],
) -> None:
    additions = []
    for planned in plan:
        nudge = stored.pop(_derive_nudge_id(target, planned), None)
        if nudge is None:
            if planned.fire_at >= transaction.now:
                additions.append(planned)
        elif nudge.fire_at <= transaction.now:
            nudge.scope_id = target.scope_id
        elif planned.fire_at >= transaction.now:
            _update_nudge(nudge, target, planned)
        elif released := _release_nudge(transaction, planned):
            _update_nudge(nudge, target, released)
        else:
            transaction.session.delete(nudge)
    _insert_nudges(transaction, target, additions)
    for nudge in stored.values():
        transaction.session.delete(nudge)


def _release_nudge(transaction: Transaction, planned: PlannedNudge) -> PlannedNudge | None:
    """Moves `planned` to now. Returns None if it has expired or now is in quiet hours."""
    quiet_hours = QuietHours.from_user(get_user(transaction, planned.recipient_id))
    has_expired = planned.expires_at is not None and planned.expires_at <= transaction.now
    if has_expired or quiet_hours.includes_instant(transaction.now):
        return None
    return replace(planned, fire_at=transaction.now)


def _derive_nudge_id(target: Target, planned: PlannedNudge) -> UUID:
    series_time = planned.series_start.timestamp()
    parts = (target.type, planned.kind, series_time, planned.recipient_id, planned.attempt)
    return uuid5(target.id, "/".join(map(str, parts)))


def _build_mutable_values(target: Target, planned: PlannedNudge) -> dict[str, Any]:
    return {
        "scope_id": target.scope_id,
        "fire_at": planned.fire_at,
        "expires_at": planned.expires_at,
        "status": NudgeStatus.SCHEDULED,
        "title": planned.wording.title,
        "body": planned.wording.body,
        "actions": planned.wording.actions,
    }


def _update_nudge(nudge: Nudge, target: Target, planned: PlannedNudge) -> None:
    # Assigning an attribute is slow, and a replan leaves most of them unchanged.
    for name, value in _build_mutable_values(target, planned).items():
        if getattr(nudge, name) != value:
            setattr(nudge, name, value)


def _insert_nudges(transaction: Transaction, target: Target, plan: list[PlannedNudge]) -> None:
    rows = [
        {
            "id": _derive_nudge_id(target, planned),
            "recipient_id": planned.recipient_id,
            "target_type": target.type,
            "target_id": target.id,
            "kind": planned.kind,
            "attempt": planned.attempt,
            **_build_mutable_values(target, planned),
        }
        for planned in plan
    ]
    if rows:
        transaction.insert_rows(Nudge, target.scope_id, rows)
