"""Delivers notices: one notification and one email per recipient, kind and series."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlmodel import col

from porchlight.carpools.audience import DRIVER_NEEDED_KINDS, is_notice_valid
from porchlight.carpools.emails import compose_ride_email
from porchlight.carpools.leg_state import NoticeKind
from porchlight.carpools.models import Leg, PostponedNotice, Ride
from porchlight.carpools.nudge_plan import get_leg_target, is_planned_ahead
from porchlight.carpools.postponed_notices import withdraw_series_notices
from porchlight.carpools.queries import list_rides
from porchlight.carpools.roster import Recipient, Roster
from porchlight.carpools.wording import compose_nudge_wording
from porchlight.core.email_outbox import queue_email
from porchlight.nudges.planner import send_notice
from porchlight.sync.transaction import Transaction

DEBOUNCE_DELAY = timedelta(seconds=10)
KINDS_WITHOUT_EMAIL = {NoticeKind.CLAIMED, NoticeKind.CLAIM_REFUSED, NoticeKind.RIDERS_CHANGED}

_PRECEDENCE_CHAINS = (
    DRIVER_NEEDED_KINDS,
    (NoticeKind.REOPENED, NoticeKind.MOVED),
    (NoticeKind.CONFIRMED, NoticeKind.CLAIMED),
)
"""Within a chain, a notice makes the later ones redundant for the same person and leg."""


@dataclass(frozen=True)
class Notice:
    kind: NoticeKind
    ride: Ride
    person_id: UUID
    deadline: datetime
    """The next departure that the recipient may act on: the old one, if it was earlier."""
    is_for_former_driver: bool


def deliver_notices(
    transaction: Transaction,
    notices: Sequence[Notice],
    get_roster: Callable[[UUID], Roster],
    is_debounced: bool,
) -> None:
    """With `is_debounced`, a series' notice waits `DEBOUNCE_DELAY` and absorbs a waiting one."""
    groups: defaultdict[tuple[UUID, NoticeKind, UUID, UUID], list[Notice]] = defaultdict(list)
    for notice in sorted(_select_notices(notices), key=lambda each: each.ride.leg.depart_at):
        carpool = notice.ride.carpool
        key = (notice.person_id, notice.kind, carpool.scope_id, carpool.get_group_id())
        groups[key].append(notice)
    for (person_id, _, circle_id, _), group in groups.items():
        roster = get_roster(circle_id)
        carpool = group[0].ride.carpool
        recipient = roster.find_recipient(person_id, carpool)
        if recipient is None:
            continue
        if is_debounced and carpool.series_id is not None:
            merged_group = _absorb_postponed_notices(transaction, group, carpool.series_id)
            _deliver_group(transaction, merged_group, roster, recipient, DEBOUNCE_DELAY)
        else:
            _deliver_group(transaction, group, roster, recipient, timedelta())


def _select_notices(notices: Sequence[Notice]) -> list[Notice]:
    """Drops duplicates, redundant notices, and those that a later change invalidated."""
    unique_notices = {
        (notice.person_id, notice.ride.leg.id, notice.kind): notice
        for notice in notices
        if is_notice_valid(notice.kind, notice.ride.leg)
    }
    return [
        notice
        for (person_id, leg_id, kind), notice in unique_notices.items()
        if not any(
            (person_id, leg_id, preceding_kind) in unique_notices
            for chain in _PRECEDENCE_CHAINS
            if kind in chain
            for preceding_kind in chain[: chain.index(kind)]
        )
    ]


def _absorb_postponed_notices(
    transaction: Transaction, group: Sequence[Notice], series_id: UUID
) -> list[Notice]:
    """Withdraws the waiting notices of the same person and kind, and adds their legs to `group`."""
    kind, person_id = group[0].kind, group[0].person_id
    absorbed = [
        Notice(kind, ride, person_id, postponed.deadline, not postponed.is_withdrawable)
        for postponed in withdraw_series_notices(transaction, series_id, person_id, kind)
        for ride in list_rides(transaction.session, col(Leg.id).in_(postponed.leg_ids))
    ]
    notices_by_leg = {notice.ride.leg.id: notice for notice in [*absorbed, *group]}
    return sorted(notices_by_leg.values(), key=lambda notice: notice.ride.leg.depart_at)


def _deliver_group(
    transaction: Transaction,
    group: Sequence[Notice],
    roster: Roster,
    recipient: Recipient,
    delay: timedelta,
) -> None:
    kind, rides = group[0].kind, [notice.ride for notice in group]
    earliest_at = transaction.now + delay
    fire_at = recipient.quiet_hours.postpone_instant(earliest_at)
    deadlines = [notice.deadline for notice in group]
    expires_at = max(*deadlines, *(ride.leg.depart_at for ride in rides))
    notice_id = uuid4()

    unplanned_rides = [ride for ride in rides if not is_planned_ahead(kind, ride.leg)]
    target = get_leg_target((unplanned_rides or rides)[0].leg)
    if recipient.user and unplanned_rides:
        wording = compose_nudge_wording(kind, unplanned_rides, roster, recipient, fire_at)
        send_notice(transaction, target, kind, recipient.user, wording, expires_at, delay)

    if recipient.email and kind not in KINDS_WITHOUT_EMAIL:
        context = transaction.context
        email = compose_ride_email(
            context.settings, recipient.email, kind, rides, roster, recipient
        )
        notice_id = email.id
        queue_email(
            context,
            transaction.session,
            email,
            send_at=fire_at if fire_at < min(deadlines) else earliest_at,
            expires_at=expires_at,
            person_id=recipient.person_id,
            scope_id=target.scope_id,
        )

    if fire_at > transaction.now:
        transaction.session.add(
            PostponedNotice(
                id=notice_id,
                scope_id=target.scope_id,
                person_id=recipient.person_id,
                kind=kind,
                target_id=target.id,
                leg_ids=[ride.leg.id for ride in rides],
                is_withdrawable=not any(notice.is_for_former_driver for notice in group),
                send_at=fire_at,
                deadline=min(deadlines),
            )
        )
