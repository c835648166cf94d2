"""Replans all of a user's nudges."""

from uuid import UUID

from porchlight.accounts.users import get_user
from porchlight.care import lifecycle as care
from porchlight.carpools import lifecycle as carpools
from porchlight.checklists import lifecycle as checklists
from porchlight.nudges.planner import reschedule_notices
from porchlight.sync.transaction import Transaction
from porchlight.tasks import lifecycle as tasks


def replan_user_nudges(transaction: Transaction, user_id: UUID) -> None:
    """Runs after the user's quiet hours, tone, zone or tracked people have changed."""
    tasks.replan_user_nudges(transaction, user_id)
    checklists.replan_user_nudges(transaction, user_id)
    carpools.replan_user_nudges(transaction, user_id)
    care.replan_user_nudges(transaction, user_id)
    reschedule_notices(transaction, get_user(transaction, user_id))
