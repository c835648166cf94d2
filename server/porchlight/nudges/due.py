"""Plans the nudges of anything that has a due date, an owner and an optional assignee."""

from datetime import datetime
from uuid import UUID

from porchlight.accounts.users import get_user
from porchlight.circles.membership import find_member, list_memberships
from porchlight.circles.models import CircleMember
from porchlight.nudges.planner import PlannedNudge, plan_series
from porchlight.nudges.wording import compose_due_wording
from porchlight.sync.transaction import Transaction

DUE_KIND = "due"


def plan_due_nudges(
    transaction: Transaction,
    *,
    scope_id: UUID,
    owner_id: UUID,
    assignee_id: UUID | None,
    subject: str,
    due_at: datetime | None,
    snoozed_until: datetime | None,
    is_done: bool,
    label: str | None = None,
) -> list[PlannedNudge]:
    """Plans a series from the later of `due_at` and `snoozed_until`.

    It goes to the assignee, a tracked assignee's guardian, or else the owner. In a private scope
    it always goes to the owner.
    """
    series_start = max(filter(None, (due_at, snoozed_until)), default=None)
    if series_start is None or is_done:
        return []

    assignee = find_member(transaction, scope_id, assignee_id) if assignee_id else None
    responsible_id = (assignee.user_id or assignee.guardian_id) if assignee else None
    recipient = get_user(transaction, responsible_id or owner_id)
    if assignee_id and scope_id == owner_id:
        assignee = _find_in_any_circle(transaction, owner_id, assignee_id)
    dependent_label = f"For {assignee.name}" if assignee and assignee.user_id is None else None
    return plan_series(
        DUE_KIND,
        series_start,
        recipient,
        lambda attempt: compose_due_wording(
            subject, recipient.tone, attempt, label, dependent_label
        ),
    )


def _find_in_any_circle(
    transaction: Transaction, user_id: UUID, person_id: UUID
) -> CircleMember | None:
    members = (
        find_member(transaction, membership.scope_id, person_id)
        for membership in list_memberships(transaction, user_id)
    )
    return next(filter(None, members), None)
