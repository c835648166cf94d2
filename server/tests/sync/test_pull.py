from uuid import UUID

import pytest

from porchlight.circles.membership import find_member
from porchlight.workflows.remove_member import remove_member


def list_ids(reply, entity="task"):
    return [row["id"] for row in reply["rows"].get(entity, [])]


def test_a_first_sync_sends_every_scope_whole(dana, circle_id):
    reply = dana.pull_changes()

    assert set(reply["snapshotScopeIds"]) == set(reply["scopeIds"]) == {dana.id, circle_id}


def test_an_up_to_date_cursor_gets_nothing(dana, circle_id):
    cursor = dana.pull_changes()["cursor"]

    reply = dana.pull_changes(cursor)

    assert (reply["rows"], reply["removals"], reply["cursor"]) == ({}, [], cursor)


def test_only_the_changed_row_is_sent(dana, sam, circle_id):
    dana.create_row("task", scopeId=circle_id, title="Unchanged")
    task_id = dana.create_row("task", scopeId=circle_id, title="Bins")
    cursor = sam.pull_changes()["cursor"]

    dana.update_row("task", task_id, title="Bins out")

    assert list_ids(sam.pull_changes(cursor)) == [task_id]


def test_a_delete_is_sent_as_a_removal_without_content(dana, sam, circle_id):
    task_id = dana.create_row("task", scopeId=circle_id, title="Bins")
    cursor = sam.pull_changes()["cursor"]

    dana.delete_row("task", task_id)

    reply = sam.pull_changes(cursor)
    assert (reply["removals"], reply["rows"]) == ([{"entity": "task", "id": task_id}], {})


def test_unsharing_removes_the_row_for_other_members(dana, sam, circle_id):
    task_id = dana.create_row("task", scopeId=circle_id, title="Bins")
    cursor = sam.pull_changes()["cursor"]

    dana.update_row("task", task_id, scopeId=dana.id)

    reply = sam.pull_changes(cursor)
    assert (reply["removals"], list_ids(reply)) == ([{"entity": "task", "id": task_id}], [])


def test_a_moved_row_is_sent_with_its_new_scope(dana, circle_id):
    task_id = dana.create_row("task", scopeId=dana.id, title="Bins")
    cursor = dana.pull_changes()["cursor"]

    dana.update_row("task", task_id, scopeId=circle_id)

    assert dana.pull_changes(cursor)["rows"]["task"][0]["scopeId"] == circle_id


def test_a_joined_circle_arrives_whole(dana, priya, circle_id):
    task_id = dana.create_row("task", scopeId=circle_id, title="Bins")
    cursor = priya.pull_changes()["cursor"]

    priya.join_circle(circle_id)

    reply = priya.pull_changes(cursor)
    assert circle_id in reply["snapshotScopeIds"]
    assert list_ids(reply) == [task_id]


def test_a_left_circle_is_missing_from_the_reply(sam, circle_id):
    cursor = sam.pull_changes()["cursor"]

    sam.run_transaction(
        lambda each: remove_member(each, find_member(each, UUID(circle_id), UUID(sam.id)))
    )

    assert sam.pull_changes(cursor)["scopeIds"] == [sam.id]


def test_a_row_with_a_recipient_reaches_only_them(dana, sam, circle_id):
    sam.create_row("task", scopeId=circle_id, title="Bins", dueAt="2027-03-10T15:00:00Z")

    assert (len(sam.list_rows("nudge")), len(dana.list_rows("nudge"))) == (5, 0)


def test_another_users_cursor_reveals_nothing(dana, priya, circle_id):
    cursor = dana.pull_changes()["cursor"]
    dana.create_row("task", scopeId=circle_id, title="Bins")

    reply = priya.pull_changes(cursor)

    assert (reply["scopeIds"], list_ids(reply)) == ([priya.id], [])


@pytest.mark.parametrize("cursor", ["x", "not a cursor", "AAAA", "é"])
def test_a_malformed_cursor_gets_a_full_reset(dana, cursor):
    assert dana.pull_changes(cursor)["snapshotScopeIds"] == [dana.id]


def test_a_cursor_from_before_purged_removals_gets_a_full_reset(server, dana):
    task_id = dana.create_row("task", scopeId=dana.id, title="Bins")
    cursor = dana.pull_changes()["cursor"]
    dana.delete_row("task", task_id)
    for _ in range(2):
        server.advance_clock(days=46)
        dana.pull_changes()

    reply = dana.pull_changes(cursor)

    assert (reply["snapshotScopeIds"], list_ids(reply)) == ([dana.id], [])
