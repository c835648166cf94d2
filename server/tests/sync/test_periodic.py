from uuid import UUID

from sqlmodel import col, select

from porchlight.sync.periodic import run_per_scope
from porchlight.tasks.models import Task


def test_a_failure_in_one_scope_does_not_stop_the_others(server, dana, sam, priya, caplog):
    accounts = [dana, sam, priya]
    for account in accounts:
        account.create_row("task", scopeId=account.id, title="Open")
    visited_scope_ids = []

    def rename_task(transaction, condition):
        task = transaction.session.exec(select(Task).where(condition)).one()
        task.title = "Renamed"
        visited_scope_ids.append(task.scope_id)
        if len(visited_scope_ids) == 1:
            raise ValueError("The first scope always fails")

    run_per_scope(server.context, Task, col(Task.title) == "Open", rename_task)

    titles = {UUID(account.id): account.list_rows("task")[0]["title"] for account in accounts}
    assert [titles[scope_id] for scope_id in visited_scope_ids] == ["Open", "Renamed", "Renamed"]
    assert f"failed on the Task rows of scope {visited_scope_ids[0]}" in caplog.text
