"""Plans the nudges of a checklist item."""

from porchlight.checklists.models import Checklist, ChecklistItem
from porchlight.nudges.assignments import notify_assignee
from porchlight.nudges.due import plan_due_nudges
from porchlight.nudges.models import TargetType
from porchlight.nudges.planner import Target, replace_nudges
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


def notify_item_assignee(
    transaction: Transaction, checklist: Checklist, item: ChecklistItem
) -> None:
    if not item.done:
        notify_assignee(
            transaction, _get_target(item), item.assignee_id, item.text, checklist.title
        )


def _get_target(item: ChecklistItem) -> Target:
    return Target(TargetType.ITEM, item.id, item.scope_id)
