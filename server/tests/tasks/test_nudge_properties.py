from datetime import datetime, timedelta
from uuid import uuid4

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.nudges.strategies import CLOCK_TIMES, ZONED_INSTANTS, is_quiet


def create_task(server, zone, due_at):
    server.clock.set_now(due_at - timedelta(hours=1))
    account = server.create_account(uuid4().hex, time_zone=zone.key)
    return account, account.create_row("task", scopeId=account.id, title="Bins out", dueAt=due_at)


@settings(max_examples=30)
@given(ZONED_INSTANTS, CLOCK_TIMES, CLOCK_TIMES, st.integers(0, 80))
def test_changed_quiet_hours_bind_at_most_five_attempts(
    server, zoned_instant, start, end, elapsed_hours
):
    zone, due_at = zoned_instant
    account, _ = create_task(server, zone, due_at)
    server.clock.advance_by(timedelta(hours=elapsed_hours))
    changed_at = server.clock.get_now()

    account.update_row("user", account.id, quietStart=f"{start:%H:%M}", quietEnd=f"{end:%H:%M}")

    fire_times = [datetime.fromisoformat(nudge["fireAt"]) for nudge in account.list_rows("nudge")]
    assert 1 <= len(fire_times) <= 5
    assert not any(is_quiet(each, start, end, zone) for each in fire_times if each >= changed_at)


@settings(max_examples=20)
@given(ZONED_INSTANTS, CLOCK_TIMES, st.integers(0, 80))
def test_no_nudge_remains_or_returns_after_done(server, zoned_instant, end, elapsed_hours):
    account, task_id = create_task(server, *zoned_instant)
    server.clock.advance_by(timedelta(hours=elapsed_hours))

    account.update_row("task", task_id, doneAt=server.clock.get_now())
    account.update_row("user", account.id, quietEnd=f"{end:%H:%M}")

    assert account.list_rows("nudge") == []
