from datetime import UTC, datetime, timedelta
from uuid import uuid4

from porchlight.accounts.users import get_user
from porchlight.nudges.models import NudgeActions, TargetType
from porchlight.nudges.planner import Target, Wording, replace_nudges, send_notice

NIGHT = datetime(2027, 3, 10, 3, tzinfo=UTC)
QUIET_END = datetime(2027, 3, 10, 12, tzinfo=UTC)
TARGET_ID = uuid4()


def build_target(transaction):
    return Target(TargetType.LEG, TARGET_ID, transaction.user_id)


def notify_account(account, expires_at=None):
    def run_operation(transaction):
        wording = Wording("Soccer practice", "Sam is driving.", NudgeActions.NONE)
        user = get_user(transaction, transaction.user_id)
        return send_notice(
            transaction, build_target(transaction), "claimed", user, wording, expires_at
        )

    return account.run_transaction(run_operation)


def test_notice_waits_for_the_end_of_quiet_hours(server, dana):
    server.clock.set_now(NIGHT)

    assert notify_account(dana) == QUIET_END


def test_notice_that_expires_during_quiet_hours_is_not_stored(server, dana):
    server.clock.set_now(NIGHT)

    assert notify_account(dana, expires_at=QUIET_END - timedelta(minutes=1)) is None
    assert dana.list_rows("nudge") == []


def test_waiting_notice_follows_changed_quiet_hours(server, dana):
    server.clock.set_now(NIGHT)
    notify_account(dana)

    dana.update_row("user", dana.id, quietEnd="08:00")

    assert [nudge["fireAt"] for nudge in dana.list_rows("nudge")] == ["2027-03-10T13:00:00Z"]


def test_replanning_a_target_keeps_its_notices(dana):
    notify_account(dana)

    dana.run_transaction(lambda each: replace_nudges(each, build_target(each), []))

    assert len(dana.list_rows("nudge")) == 1
