"""Plans the nudges of a checklist item."""

from porchlight.accounts.users import get_user
from porchlight.checklists.models import Checklist, ChecklistItem
from porchlight.circles.membership import find_member
from porchlight.nudges.due import plan_due_nudges
from porchlight.nudges.models import NudgeActions, TargetType
from porchlight.nudges.planner import Target, Wording, replace_nudges, send_notice
from porchlight.sync.transaction import Transaction


def replan_item_nudges(transaction: Transaction, checklist: Checklist, item: ChecklistItem) -> None:
    plan = plan_due_nudges(
        transaction,
        scope_id=item.scope_id,
        owner_id=checklist.owner_id,
        assignee_id=item.assignee_id,
        subject=item.text,
        due_at=item.due_at,
        snoozed_until=item.snoozed_until,
        is_done=item.done,
        label=checklist.title,
    )
    replace_nudges(transaction, _get_target(item), plan)


def notify_assignee(transaction: Transaction, checklist: Checklist, item: ChecklistItem) -> None:
    """Tells an assignee who can read `item` that the acting user has asked them."""
    if item.done or item.assignee_id is None or item.assignee_id == transaction.user_id:
        return
    assignee = find_member(transaction, item.scope_id, item.assignee_id)
    if assignee is None or assignee.user_id is None:
        return
    requester_name = get_user(transaction, transaction.user_id).display_name
    body = f"{requester_name} asked you, for {checklist.title}."
    wording = Wording(item.text, body, NudgeActions.NONE)
    recipient = get_user(transaction, assignee.user_id)
    send_notice(transaction, _get_target(item), "assigned", recipient, wording)


def _get_target(item: ChecklistItem) -> Target:
    return Target(TargetType.ITEM, item.id, item.scope_id)
