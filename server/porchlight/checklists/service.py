"""Applies checklist and item mutations.

Any member of a checklist's scope can rename it and edit its items. Only its owner moves or
deletes it.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import func, select

from porchlight.calendars.models import Event
from porchlight.checklists.models import Checklist, ChecklistItem
from porchlight.checklists.nudges import notify_item_assignee, replan_item_nudges
from porchlight.checklists.schemas import NewChecklist, NewChecklistItem
from porchlight.circles.membership import list_members, require_people
from porchlight.circles.models import MemberKind
from porchlight.core.errors import ForbiddenError, InvalidInputError
from porchlight.nudges.models import TargetType
from porchlight.nudges.planner import delete_target_nudges
from porchlight.sync.entity import Creation, Edit
from porchlight.sync.transaction import Transaction

MAX_ITEM_COUNT = 500


def create_checklist(transaction: Transaction, creation: Creation[NewChecklist]) -> None:
    checklist = Checklist(
        id=creation.row_id,
        owner_id=transaction.user_id,
        created_at=creation.edited_at,
        **creation.values.model_dump(),
    )
    # The event can vanish while this mutation is queued. A refusal would lose every item too.
    event = checklist.event_id and transaction.session.get(Event, checklist.event_id)
    if not (event and transaction.can_read(event)):
        checklist.event_id = None
    transaction.session.add(checklist)


def update_checklist(transaction: Transaction, checklist: Checklist, edit: Edit) -> None:
    items = list_items(transaction, checklist.id)
    scope_id = edit.changes.get("scope_id", checklist.scope_id)
    if scope_id != checklist.scope_id:
        _require_owner(transaction, checklist, "change who sees it")
        assignable_ids = _list_assignable_ids(transaction, checklist, scope_id)
        for item in items:
            item.scope_id = scope_id
            if item.assignee_id not in assignable_ids:
                item.assignee_id = None
        # Withdraws waiting requests, which are rows of the previous scope.
        delete_target_nudges(transaction, TargetType.ITEM, [item.id for item in items])
    edit.apply_to(checklist)
    for item in items:
        if item.due_at or item.snoozed_until:
            replan_item_nudges(transaction, checklist, item)


def delete_checklist(transaction: Transaction, checklist: Checklist) -> None:
    _require_owner(transaction, checklist, "delete it")
    items = list_items(transaction, checklist.id)
    delete_target_nudges(transaction, TargetType.ITEM, [item.id for item in items])
    for row in (*items, checklist):
        transaction.session.delete(row)


def create_item(transaction: Transaction, creation: Creation[NewChecklistItem]) -> None:
    checklist = transaction.get_readable_row(Checklist, creation.values.checklist_id)
    _check_item_count(transaction, checklist)
    item = ChecklistItem(
        id=creation.row_id,
        scope_id=checklist.scope_id,
        created_at=creation.edited_at,
        **creation.values.model_dump(),
    )
    _check_due_date(item)
    _check_assignee(transaction, item)
    transaction.session.add(item)
    if item.due_at:
        replan_item_nudges(transaction, checklist, item)
    notify_item_assignee(transaction, checklist, item)


def update_item(transaction: Transaction, item: ChecklistItem, edit: Edit) -> None:
    is_reassigned = edit.changes.get("assignee_id", item.assignee_id) != item.assignee_id
    edit.apply_to(item)
    if "done" in edit.changes:
        item.done_at = (item.done_at or edit.edited_at) if item.done else None
    if "due_at" in edit.changes:
        _check_due_date(item)
    if "assignee_id" in edit.changes:
        _check_assignee(transaction, item)
    checklist = transaction.session.get_one(Checklist, item.checklist_id)
    if is_reassigned or item.done:
        # Withdraws a waiting request to the assignee, which replanning would keep.
        delete_target_nudges(transaction, TargetType.ITEM, [item.id])
    replan_item_nudges(transaction, checklist, item)
    if is_reassigned:
        notify_item_assignee(transaction, checklist, item)


def delete_item(transaction: Transaction, item: ChecklistItem) -> None:
    delete_target_nudges(transaction, TargetType.ITEM, [item.id])
    transaction.session.delete(item)


def list_items(transaction: Transaction, checklist_id: UUID) -> Sequence[ChecklistItem]:
    statement = select(ChecklistItem).where(ChecklistItem.checklist_id == checklist_id)
    return transaction.session.exec(statement).all()


def _list_assignable_ids(
    transaction: Transaction, checklist: Checklist, destination_id: UUID
) -> set[UUID]:
    """Returns the people who keep their items when `checklist` moves to `destination_id`."""
    if destination_id != checklist.owner_id:
        return {member.person_id for member in list_members(transaction, destination_id)}
    members = list_members(transaction, checklist.scope_id)
    tracked_ids = {member.person_id for member in members if member.kind == MemberKind.TRACKED}
    return tracked_ids | {checklist.owner_id}


def _require_owner(transaction: Transaction, checklist: Checklist, action_phrase: str) -> None:
    if checklist.owner_id != transaction.user_id:
        raise ForbiddenError(
            "not_owner",
            detail=f"Only the owner of checklist {checklist.id} can move or delete it",
            message=f"Only the person who made this list can {action_phrase}.",
        )


def _check_item_count(transaction: Transaction, checklist: Checklist) -> None:
    statement = select(func.count()).where(ChecklistItem.checklist_id == checklist.id)
    if transaction.session.exec(statement).one() >= MAX_ITEM_COUNT:
        raise InvalidInputError(
            "too_many_items",
            detail=f"Checklist {checklist.id} already has {MAX_ITEM_COUNT} items",
            message=f"A list can hold up to {MAX_ITEM_COUNT} items.",
        )


def _check_due_date(item: ChecklistItem) -> None:
    if item.due_at is not None and item.due_at <= item.created_at:
        raise InvalidInputError(
            "invalid_input",
            detail=f"due_at of item {item.id} must be after its created_at",
            message="Choose a time that’s still ahead.",
            field="dueAt",
        )


def _check_assignee(transaction: Transaction, item: ChecklistItem) -> None:
    if item.assignee_id is not None:
        require_people(transaction, item.scope_id, [item.assignee_id], field="assigneeId")
