"""Queued edits of circles and their members, which reach entitlements and nudges."""

from typing import Any

from porchlight.billing.entitlements import refresh_entitlements
from porchlight.circles.limits import require_household_eligibility
from porchlight.circles.membership import get_account_holder, list_account_holder_ids
from porchlight.circles.models import Circle, CircleMember
from porchlight.circles.permissions import require_circle_owner, require_member_manager
from porchlight.circles.received_invites import rename_received_invites
from porchlight.circles.schemas import (
    CircleFields,
    CircleMemberFields,
    CircleMemberRow,
    CircleRow,
    TrackedPersonValues,
)
from porchlight.circles.tracked_people import add_tracked_person
from porchlight.core.errors import ForbiddenError
from porchlight.sync.entity import CreateHandler, Edit, Entity, UpdateHandler
from porchlight.sync.transaction import Transaction
from porchlight.workflows.remove_member import remove_member
from porchlight.workflows.replan_nudges import replan_user_nudges

TRACKED_PERSON_FIELDS = {"name", "guardian_id"}


def update_circle(transaction: Transaction, circle: Circle, edit: Edit) -> None:
    require_circle_owner(transaction, circle)
    was_household = circle.is_household
    if edit.changes.get("is_household") and not was_household:
        require_household_eligibility(transaction, circle)
    edit.apply_to(circle)
    if "name" in edit.changes:
        rename_received_invites(transaction, circle)
    if circle.is_household != was_household:
        refresh_entitlements(transaction, list_account_holder_ids(transaction, circle.id))


def update_member(transaction: Transaction, member: CircleMember, edit: Edit) -> None:
    require_member_manager(transaction, member)
    if not TRACKED_PERSON_FIELDS.isdisjoint(edit.changes):
        _require_tracked_person(member)
    if guardian_id := edit.changes.get("guardian_id"):
        get_account_holder(transaction, member.scope_id, guardian_id, field="guardianId")
    previous_guardian_id, previous_name = member.guardian_id, member.name
    edit.apply_to(member)
    # A guardian's nudges contain the tracked person's name.
    if (member.guardian_id, member.name) != (previous_guardian_id, previous_name):
        for user_id in filter(None, {previous_guardian_id, member.guardian_id}):
            replan_user_nudges(transaction, user_id)


def delete_tracked_person(transaction: Transaction, member: CircleMember) -> None:
    require_member_manager(transaction, member)
    _require_tracked_person(member)
    remove_member(transaction, member)


def _require_tracked_person(member: CircleMember) -> None:
    if member.user_id is not None:
        raise ForbiddenError(
            "not_a_tracked_person",
            detail=f"Member {member.id} is an account holder; only color is writable by mutation",
            message="That can only be done for someone without an account.",
        )


ENTITIES: list[Entity[Any]] = [
    Entity("circle", Circle, CircleRow, update=UpdateHandler(CircleFields, update_circle)),
    Entity(
        "circleMember",
        CircleMember,
        CircleMemberRow,
        create=CreateHandler(TrackedPersonValues, add_tracked_person),
        update=UpdateHandler(CircleMemberFields, update_member),
        delete=delete_tracked_person,
    ),
]
