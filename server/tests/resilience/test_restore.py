"""A `pg_dump` restored into a new database, and the phones that had synced past it."""

import subprocess
from contextlib import ExitStack

import pytest
from sqlalchemy import make_url, text

from dev.databases import derive_database_url, drop_database
from porchlight.core.database import connect_autocommit
from tests.support.server import run_server


class Replica:
    """Applies sync replies by the protocol's rules, as a phone does."""

    def __init__(self):
        self.cursor = ""
        self.rows = {}

    def pull_changes(self, account):
        reply = account.pull_changes(self.cursor)
        continued_scope_ids = set(reply["scopeIds"]) - set(reply["snapshotScopeIds"])
        removed_keys = {(removal["entity"], removal["id"]) for removal in reply["removals"]}
        self.rows = {
            key: row
            for key, row in self.rows.items()
            if row["scopeId"] in continued_scope_ids and key not in removed_keys
        }
        for entity, rows in reply["rows"].items():
            self.rows |= {(entity, row["id"]): row for row in rows}
        self.cursor = reply["cursor"]
        return self

    def list_task_titles(self):
        return sorted(row["title"] for (entity, _), row in self.rows.items() if entity == "task")


@pytest.fixture
def restore_dump(server, database_url):
    """Dumps the database as it is now, restores it into a new one, and returns a server on that."""
    name = f"{make_url(database_url).database}_restored"
    restored_url = derive_database_url(name)

    def dump_and_restore():
        dump = subprocess.check_output(["pg_dump", "--format=custom", database_url])
        with connect_autocommit(server.context.engine) as connection:
            connection.execute(
                text(f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE template0")
            )
        stack.callback(drop_database, restored_url)
        command = ["pg_restore", "--single-transaction", f"--dbname={restored_url}"]
        subprocess.run(command, input=dump, check=True)
        restored_server = stack.enter_context(run_server(restored_url))
        restored_server.clock.set_now(server.clock.get_now())
        return restored_server

    with ExitStack() as stack:
        yield dump_and_restore


def create_tasks(account, scope_id, *titles):
    return [account.create_row("task", scopeId=scope_id, title=title) for title in titles]


def test_existing_sessions_read_the_same_rows(seeded_accounts, restore_dump):
    restored_server = restore_dump()

    for account in seeded_accounts:
        restored_account = account.connect_to(restored_server)
        assert Replica().pull_changes(restored_account).rows == Replica().pull_changes(account).rows


@pytest.mark.parametrize("new_task_count", [0, 2, 3], ids=["behind", "equal to", "beyond"])
def test_a_phone_recovers_wherever_the_scope_is_relative_to_its_cursor(
    dana, circle_id, restore_dump, new_task_count
):
    [task_id] = create_tasks(dana, circle_id, "In the dump")
    restored_dana = dana.connect_to(restore_dump())
    dana.delete_row("task", task_id)
    create_tasks(dana, circle_id, "After the dump")
    replica = Replica().pull_changes(dana)
    new_titles = [f"New {index}" for index in range(new_task_count)]
    create_tasks(restored_dana, circle_id, *new_titles)

    replica.pull_changes(restored_dana)

    assert replica.list_task_titles() == ["In the dump", *new_titles]


def test_a_phone_drops_a_circle_that_was_created_after_the_dump(dana, restore_dump):
    restored_dana = dana.connect_to(restore_dump())
    create_tasks(dana, dana.create_circle("Book club"), "After the dump")
    replica = Replica().pull_changes(dana)

    replica.pull_changes(restored_dana)

    assert list(replica.rows) == [("user", dana.id)]


def test_a_mutation_in_the_dump_is_not_applied_again(dana, restore_dump):
    [task_id] = create_tasks(dana, dana.id, "Bins")
    rename = dana.build_mutation(
        "task", "update", task_id, {"title": "Earlier"}, edited_at="2100-01-01T00:00:00Z"
    )
    dana.push_mutations([rename])
    dana.update_row("task", task_id, title="Later")
    restored_dana = dana.connect_to(restore_dump())

    restored_dana.push_mutations([rename])

    assert restored_dana.find_row("task", task_id)["title"] == "Later"


def test_erasing_the_commits_makes_phones_sync_every_scope_whole(server, dana, circle_id):
    """The statements that docs/sync.md gives for a migration that changes synced rows."""
    cursor = dana.pull_changes()["cursor"]
    with server.context.engine.begin() as connection:
        connection.execute(text("DELETE FROM sync_commit"))
        connection.execute(text("UPDATE sync_scope SET commit_token = commit_token # 1"))

    assert set(dana.pull_changes(cursor)["snapshotScopeIds"]) == {dana.id, circle_id}
