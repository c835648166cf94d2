import os
import subprocess
import sys
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import text

from porchlight.nudges.jobs import mark_due_nudges_sent
from tests.support.concurrency import run_concurrently, wait_until
from tests.support.server import START_TIME

DUE_AT = START_TIME + timedelta(hours=1)
SCOPE_COUNT = 12


def create_task(account):
    return account.create_row("task", scopeId=account.id, title="Bins out", dueAt=DUE_AT)


def count_statuses(account):
    return Counter(nudge["status"] for nudge in account.list_rows("nudge"))


def query_rows(server, statement):
    with server.context.engine.connect() as connection:
        return connection.execute(text(statement)).all()


@pytest.fixture
def start_scheduler_process(database_url):
    processes = []

    def start_process(name, now):
        command = [sys.executable, "-m", "tests.nudges.scheduler_process", database_url, str(now)]
        processes.append(subprocess.Popen(command, env=os.environ | {"PGAPPNAME": name}))
        return processes[-1]

    yield start_process
    for process in processes:
        process.kill()
        process.wait()


def test_only_due_nudges_are_marked_sent(server, dana):
    create_task(dana)

    server.advance_clock(hours=2)

    assert count_statuses(dana) == {"sent": 1, "scheduled": 4}


def test_run_with_nothing_due_changes_nothing(server, dana):
    create_task(dana)
    server.advance_clock(hours=2)
    cursor = dana.pull_changes()["cursor"]

    server.advance_clock(minutes=1)

    assert dana.pull_changes(cursor)["cursor"] == cursor


def test_purged_nudges_are_removed_from_phones(server, dana):
    create_task(dana)
    cursor = dana.pull_changes()["cursor"]

    server.advance_clock(days=7, hours=2)

    assert [removal["entity"] for removal in dana.pull_changes(cursor)["removals"]] == ["nudge"]


def test_killed_scheduler_loses_nothing_and_records_nothing_twice(server, start_scheduler_process):
    accounts = [server.create_account(f"User{index}") for index in range(SCOPE_COUNT)]
    for account in accounts:
        create_task(account)
    versions_before = dict(query_rows(server, "SELECT id, version FROM sync_scope"))
    now = DUE_AT + timedelta(minutes=1)

    def wait_until_blocked(name):
        statement = f"""
            SELECT 1 FROM pg_stat_activity
            WHERE datname = current_database() AND application_name = '{name}'
                AND wait_event_type = 'Lock'
        """
        wait_until(lambda: query_rows(server, statement), timeout_seconds=120)

    # The table lock stops the first process after it has updated a nudge and before it commits.
    with server.context.engine.begin() as connection:
        connection.execute(text("LOCK TABLE sync_commit IN SHARE MODE"))
        killed_process = start_scheduler_process("killed", now)
        wait_until_blocked("killed")
        start_scheduler_process("survivor", now)
        wait_until_blocked("survivor")
        killed_process.kill()
        killed_process.wait()
    wait_until(lambda: all(count_statuses(account)["sent"] for account in accounts))

    assert [count_statuses(each) for each in accounts] == [
        {"sent": 1, "scheduled": 4}
    ] * SCOPE_COUNT
    assert dict(query_rows(server, "SELECT id, version FROM sync_scope")) == {
        scope_id: version + 1 for scope_id, version in versions_before.items()
    }


def test_concurrent_runs_record_each_nudge_once(server):
    for index in range(SCOPE_COUNT):
        create_task(server.create_account(f"User{index}"))
    [(commit_count,)] = query_rows(server, "SELECT count(*) FROM sync_commit")
    server.clock.advance_by(timedelta(hours=2))

    run_concurrently([lambda: mark_due_nudges_sent(server.context)] * 3)

    assert query_rows(server, "SELECT count(*) FROM sync_commit") == [(commit_count + SCOPE_COUNT,)]
