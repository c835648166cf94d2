"""Takes a person out of a circle, and out of everything that the circle asked of them."""

from porchlight.billing.entitlements import refresh_entitlements
from porchlight.calendars import lifecycle as calendars
from porchlight.care import lifecycle as care
from porchlight.carpools import lifecycle as carpools
from porchlight.checklists import lifecycle as checklists
from porchlight.circles.invites import revoke_member_invites
from porchlight.circles.membership import list_account_holder_ids, list_members
from porchlight.circles.models import Circle, CircleMember
from porchlight.core.email_outbox import cancel_queued_emails
from porchlight.core.errors import ConflictError
from porchlight.nudges.planner import delete_recipient_nudges
from porchlight.sync.transaction import Transaction
from porchlight.tasks import lifecycle as tasks
from porchlight.workflows.replan_nudges import replan_user_nudges


def remove_member(transaction: Transaction, member: CircleMember) -> None:
    """Removes an account holder or a tracked person. The caller checks permission."""
    circle = transaction.session.get_one(Circle, member.scope_id)
    user_id = member.user_id
    if user_id is None:
        _release_and_delete(transaction, member)
        return
    if user_id == circle.owner_id:
        raise ConflictError(
            "owner_cannot_leave",
            detail=f"User {user_id} owns circle {circle.id}",
            message="Make someone else the owner first, or delete the circle.",
        )

    # Reassigned first, so that notices about their rides reach a remaining member.
    dependents = [
        each for each in list_members(transaction, circle.id) if each.guardian_id == user_id
    ]
    for dependent in dependents:
        dependent.guardian_id = circle.owner_id
    revoke_member_invites(transaction, circle.id, user_id)
    _release_and_delete(transaction, member)
    delete_recipient_nudges(transaction, circle.id, user_id)
    transaction.touch_scope(user_id)
    if dependents:
        replan_user_nudges(transaction, circle.owner_id)
    if circle.is_household:
        refresh_entitlements(
            transaction, [user_id, *list_account_holder_ids(transaction, circle.id)]
        )


def _release_and_delete(transaction: Transaction, member: CircleMember) -> None:
    circle_id, person_id = member.scope_id, member.person_id
    care.release_member(transaction, circle_id, person_id)
    carpools.release_member(transaction, circle_id, person_id)
    checklists.release_member(transaction, circle_id, person_id)
    tasks.release_member(transaction, circle_id, person_id)
    calendars.release_member(transaction, circle_id, person_id)
    cancel_queued_emails(transaction.session, person_id, circle_id)
    transaction.session.delete(member)
