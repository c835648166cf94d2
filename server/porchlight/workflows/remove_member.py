"""Takes a person out of a circle, and out of everything that the circle asked of them."""

from porchlight.calendars import lifecycle as calendars
from porchlight.care import lifecycle as care
from porchlight.carpools import lifecycle as carpools
from porchlight.checklists import lifecycle as checklists
from porchlight.circles.models import CircleMember
from porchlight.core.email_outbox import cancel_queued_emails
from porchlight.nudges.planner import delete_recipient_nudges
from porchlight.sync.transaction import Transaction
from porchlight.tasks import lifecycle as tasks


def remove_member(transaction: Transaction, member: CircleMember) -> None:
    circle_id, person_id = member.scope_id, member.person_id
    care.release_member(transaction, circle_id, person_id)
    carpools.release_member(transaction, circle_id, person_id)
    checklists.release_member(transaction, circle_id, person_id)
    tasks.release_member(transaction, circle_id, person_id)
    calendars.release_member(transaction, circle_id, person_id)
    cancel_queued_emails(transaction.session, person_id, circle_id)
    if member.user_id is not None:
        delete_recipient_nudges(transaction, circle_id, member.user_id)
        transaction.touch_scope(member.user_id)
    transaction.session.delete(member)
