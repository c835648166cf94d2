"""Plans the nudges of a refill, whether or not anyone's plan is running."""

from datetime import UTC, datetime, time, timedelta
from functools import partial
from zoneinfo import ZoneInfo

from sqlmodel import col, select

from porchlight.accounts.models import User
from porchlight.accounts.users import get_user
from porchlight.care.models import MedicationRefill
from porchlight.care.refill_wording import RefillStep, compose_request_wording, compose_step_wording
from porchlight.circles.membership import find_responsible_user_id, select_circle_ids
from porchlight.circles.models import CircleMember
from porchlight.nudges.models import TargetType
from porchlight.nudges.planner import Target, plan_series, replace_nudges, send_notice
from porchlight.sync.transaction import Transaction

NUDGE_TIME = time(9)
PICKUP_DELAY = timedelta(days=1)


def replan_refill_nudges(transaction: Transaction, refill: MedicationRefill) -> None:
    recipient = _get_recipient(transaction, refill)
    if refill.ordered_at is None:
        step, nudge_date = RefillStep.ORDER, refill.get_refill_date()
    else:
        step, nudge_date = RefillStep.PICKUP, refill.ordered_at + PICKUP_DELAY
    due_at = datetime.combine(nudge_date, NUDGE_TIME, ZoneInfo(recipient.time_zone)).astimezone(UTC)
    series_start = max(due_at, refill.snoozed_until or due_at)
    title = _compose_title(transaction, refill, recipient)
    get_wording = partial(compose_step_wording, title, step, recipient.tone)
    plan = plan_series(step, series_start, recipient, get_wording)
    replace_nudges(transaction, _get_target(refill), plan)


def notify_assignee(transaction: Transaction, refill: MedicationRefill) -> None:
    """Tells the assignee that the acting user has asked them."""
    recipient = _get_recipient(transaction, refill)
    if refill.assignee_id is None or recipient.id == transaction.user_id:
        return
    wording = compose_request_wording(
        _compose_title(transaction, refill, recipient),
        get_user(transaction, transaction.user_id).display_name,
    )
    send_notice(transaction, _get_target(refill), "assigned", recipient, wording)


def _get_target(refill: MedicationRefill) -> Target:
    return Target(TargetType.REFILL, refill.id, refill.scope_id)


def _get_recipient(transaction: Transaction, refill: MedicationRefill) -> User:
    assigned_user_id = refill.assignee_id and find_responsible_user_id(
        transaction, refill.scope_id, refill.assignee_id
    )
    return get_user(transaction, assigned_user_id or refill.owner_id)


def _compose_title(transaction: Transaction, refill: MedicationRefill, recipient: User) -> str:
    """Names the person as the recipient's own circles do, preferring the refill's circle."""
    if refill.person_id == recipient.id:
        return "Your refill"
    circle_ids = select_circle_ids(recipient.id)
    person_name = transaction.session.exec(
        select(CircleMember.name)
        .where(CircleMember.person_id == refill.person_id)
        .where(col(CircleMember.scope_id).in_(circle_ids))
        .order_by(col(CircleMember.scope_id) != refill.scope_id)
    ).first()
    return f"{person_name}’s refill" if person_name else "A refill"
