"""Tells a member that a task or a checklist item has been assigned to them."""

from uuid import UUID

from porchlight.accounts.users import get_user
from porchlight.circles.membership import find_member
from porchlight.nudges.models import NudgeActions
from porchlight.nudges.planner import Target, Wording, send_notice
from porchlight.sync.transaction import Transaction


def notify_assignee(
    transaction: Transaction,
    target: Target,
    assignee_id: UUID | None,
    subject: str,
    label: str | None = None,
) -> None:
    """Sends nothing unless `assignee_id` is another account holder who can read `target`."""
    if assignee_id is None or assignee_id == transaction.user_id:
        return
    assignee = find_member(transaction, target.scope_id, assignee_id)
    if assignee is None or assignee.user_id is None:
        return
    requester_name = get_user(transaction, transaction.user_id).display_name
    body = f"{requester_name} asked you, for {label}." if label else f"{requester_name} asked you."
    wording = Wording(subject, body, NudgeActions.NONE)
    send_notice(transaction, target, "assigned", get_user(transaction, assignee.user_id), wording)
