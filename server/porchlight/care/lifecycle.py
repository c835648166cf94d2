"""What happens to refills and shuttles when a workflow changes a member or a user."""

from uuid import UUID

from sqlmodel import col, or_, select

from porchlight.care.models import CareShuttle, MedicationRefill
from porchlight.care.refill_nudges import replan_refill_nudges
from porchlight.care.refills import remove_refill
from porchlight.care.shuttles import remove_shuttle
from porchlight.circles.membership import exclude_person, find_member, select_circle_ids
from porchlight.circles.models import Circle
from porchlight.nudges.models import TargetType
from porchlight.nudges.planner import delete_target_nudges
from porchlight.sync.transaction import Transaction


def release_member(transaction: Transaction, circle_id: UUID, person_id: UUID) -> None:
    """Runs before the member row of `person_id` is deleted from the circle."""
    _release_from_refills(transaction, circle_id, person_id)
    _release_from_shuttles(transaction, circle_id, person_id)


def replan_user_nudges(transaction: Transaction, user_id: UUID) -> None:
    """Replans every refill that `user_id` can read. Carpools replan the legs of shuttles."""
    circle_ids = select_circle_ids(user_id)
    statement = select(MedicationRefill).where(
        or_(MedicationRefill.scope_id == user_id, col(MedicationRefill.scope_id).in_(circle_ids))
    )
    for refill in transaction.session.exec(statement).all():
        replan_refill_nudges(transaction, refill)


def _release_from_refills(transaction: Transaction, circle_id: UUID, person_id: UUID) -> None:
    circle = transaction.session.get_one(Circle, circle_id)
    statement = select(MedicationRefill).where(MedicationRefill.scope_id == circle_id)
    for refill in transaction.session.exec(statement).all():
        if refill.person_id == person_id:
            _withdraw_refill(transaction, refill)
        elif person_id in (refill.assignee_id, refill.owner_id):
            if refill.assignee_id == person_id:
                refill.assignee_id = None
            if refill.owner_id == person_id:
                refill.owner_id = circle.owner_id
            replan_refill_nudges(transaction, refill)


def _withdraw_refill(transaction: Transaction, refill: MedicationRefill) -> None:
    """A person's medications leave the circle with them. An account holder keeps theirs."""
    member = find_member(transaction, refill.scope_id, refill.person_id)
    if member is None or member.user_id is None:
        remove_refill(transaction, refill)
        return
    delete_target_nudges(transaction, TargetType.REFILL, [refill.id])
    refill.scope_id = refill.owner_id = member.user_id
    refill.assignee_id = None
    replan_refill_nudges(transaction, refill)


def _release_from_shuttles(transaction: Transaction, circle_id: UUID, person_id: UUID) -> None:
    """Carpools release `person_id` from the legs of the shuttles that remain."""
    statement = select(CareShuttle).where(CareShuttle.scope_id == circle_id)
    for shuttle in transaction.session.exec(statement).all():
        if shuttle.patient_id == person_id:
            remove_shuttle(transaction, shuttle)
        elif person_id in shuttle.candidate_ids:
            shuttle.candidate_ids = exclude_person(shuttle.candidate_ids, person_id)
