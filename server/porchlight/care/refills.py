"""Applies refill mutations. Any entitled member of its scope edits a refill; its owner moves it."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from porchlight.accounts.users import get_user
from porchlight.care.access import require_care_access
from porchlight.care.models import MedicationRefill
from porchlight.care.refill_nudges import notify_assignee, replan_refill_nudges
from porchlight.care.schemas import RefillFields
from porchlight.circles.membership import find_responsible_user_id, require_people
from porchlight.core.errors import ForbiddenError, InvalidInputError
from porchlight.nudges.models import TargetType
from porchlight.nudges.planner import delete_target_nudges
from porchlight.sync.entity import Creation, Edit
from porchlight.sync.transaction import Transaction


def create_refill(transaction: Transaction, creation: Creation[RefillFields]) -> None:
    require_care_access(transaction)
    values = creation.values.model_dump()
    refill = MedicationRefill(id=creation.row_id, owner_id=transaction.user_id, **values)
    _save_refill(transaction, refill, changed_fields=set(values))


def update_refill(transaction: Transaction, refill: MedicationRefill, edit: Edit) -> None:
    require_care_access(transaction)
    changed_fields = {name for name, new in edit.changes.items() if new != getattr(refill, name)}
    if "scope_id" in changed_fields and refill.owner_id != transaction.user_id:
        raise ForbiddenError(
            "not_owner",
            detail=f"Only the owner of refill {refill.id} can change its scope_id",
            message="Only the person who added this refill can change who sees it.",
            field="scopeId",
        )
    edit.apply_to(refill)
    if changed_fields & {"scope_id", "assignee_id"}:
        # Withdraws a waiting request to the previous assignee, which replanning would keep.
        delete_target_nudges(transaction, TargetType.REFILL, [refill.id])
    _save_refill(transaction, refill, changed_fields)


def delete_refill(transaction: Transaction, refill: MedicationRefill) -> None:
    require_care_access(transaction)
    remove_refill(transaction, refill)


def remove_refill(transaction: Transaction, refill: MedicationRefill) -> None:
    """Deletes `refill` without checking the acting user."""
    delete_target_nudges(transaction, TargetType.REFILL, [refill.id])
    transaction.session.delete(refill)


def _save_refill(
    transaction: Transaction, refill: MedicationRefill, changed_fields: set[str]
) -> None:
    _check_lead_days(refill)
    if "last_filled_at" in changed_fields:
        _check_fill_date(transaction, refill)
    if changed_fields & {"scope_id", "person_id"}:
        require_people(transaction, refill.scope_id, [refill.person_id], field="personId")
    if refill.assignee_id and "assignee_id" in changed_fields:
        require_people(transaction, refill.scope_id, [refill.assignee_id], field="assigneeId")
    if refill.assignee_id and not find_responsible_user_id(
        transaction, refill.scope_id, refill.assignee_id
    ):
        refill.assignee_id = None

    transaction.session.add(refill)
    replan_refill_nudges(transaction, refill)
    if "assignee_id" in changed_fields:
        notify_assignee(transaction, refill)


def _check_lead_days(refill: MedicationRefill) -> None:
    if refill.lead_days >= refill.supply_days:
        raise InvalidInputError(
            "invalid_input",
            detail=f"lead_days {refill.lead_days} must be below supply_days {refill.supply_days}",
            message=f"The reminder needs to be fewer than {refill.supply_days} days ahead.",
            field="leadDays",
        )


def _check_fill_date(transaction: Transaction, refill: MedicationRefill) -> None:
    zone = ZoneInfo(get_user(transaction, transaction.user_id).time_zone)
    # The extra day allows for a phone that has changed zone since its profile was synced.
    latest_date = transaction.now.astimezone(zone).date() + timedelta(days=1)
    if refill.last_filled_at > latest_date:
        raise InvalidInputError(
            "invalid_input",
            detail=f"last_filled_at {refill.last_filled_at} is after {latest_date}",
            message="Choose today or an earlier day.",
            field="lastFilledAt",
        )
