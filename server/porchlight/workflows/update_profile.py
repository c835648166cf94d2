"""Edits of the profile, which reach the user's circles, nudges and queued ride emails."""

from porchlight.accounts.models import User
from porchlight.accounts.schemas import ProfileFields, UserRow
from porchlight.circles.service import rename_memberships
from porchlight.core.email_outbox import cancel_queued_emails
from porchlight.sync.entity import Edit, Entity, UpdateHandler
from porchlight.sync.transaction import Transaction
from porchlight.workflows.replan_nudges import replan_user_nudges

NUDGE_FIELDS = {"quiet_start", "quiet_end", "tone", "time_zone", "locale", "uses_24_hour_clock"}


def update_profile(transaction: Transaction, user: User, edit: Edit) -> None:
    edit.apply_to(user)
    if "display_name" in edit.changes:
        rename_memberships(transaction, user.id, user.display_name)
    if edit.changes.get("ride_emails_enabled") is False:
        cancel_queued_emails(transaction.session, user.id)
    if not NUDGE_FIELDS.isdisjoint(edit.changes):
        replan_user_nudges(transaction, user.id)


USER_ENTITY = Entity("user", User, UserRow, update=UpdateHandler(ProfileFields, update_profile))
