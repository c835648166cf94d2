from datetime import timedelta

import pytest

from tests.support.account import generate_id
from tests.support.concurrency import run_concurrently


@pytest.fixture
def task_id(dana, circle_id):
    return dana.create_row("task", scopeId=circle_id, title="Bins")


def edit_title(account, task_id, title, **offset):
    edited_at = account.server.clock.get_now() + timedelta(**offset)
    return account.try_mutation("task", "update", task_id, {"title": title}, edited_at)


def get_title(account, task_id):
    return account.find_row("task", task_id)["title"]


def test_a_later_edit_wins_although_it_arrived_first(dana, sam, task_id):
    edit_title(dana, task_id, "Later", minutes=-1)
    edit_title(sam, task_id, "Earlier", minutes=-2)

    assert get_title(dana, task_id) == "Later"


def test_an_earlier_edit_keeps_the_fields_that_nobody_else_set(server, dana, sam, task_id):
    edit_title(dana, task_id, "Later")
    earlier_time = server.clock.get_now() - timedelta(minutes=1)

    sam.try_mutation("task", "update", task_id, {"title": "X", "assigneeId": sam.id}, earlier_time)

    task = dana.find_row("task", task_id)
    assert (task["title"], task["assigneeId"]) == ("Later", sam.id)


def test_a_fast_clock_does_not_beat_later_edits(dana, sam, task_id):
    edit_title(dana, task_id, "From the future", days=1)
    edit_title(sam, task_id, "Later")

    assert get_title(dana, task_id) == "Later"


def test_a_delete_beats_a_later_edit(dana, sam, task_id):
    dana.delete_row("task", task_id)

    assert edit_title(sam, task_id, "Later")["code"] == "not_found"
    assert dana.find_row("task", task_id) is None


def test_deleting_a_deleted_row_succeeds(dana, sam, task_id):
    dana.delete_row("task", task_id)

    assert sam.try_mutation("task", "delete", task_id) is None


def test_a_queued_edit_finds_a_row_that_has_moved(dana, task_id):
    mutation = dana.build_mutation("task", "update", task_id, {"title": "Queued"})
    dana.update_row("task", task_id, scopeId=dana.id)

    dana.push_mutations([mutation])

    assert get_title(dana, task_id) == "Queued"


def test_a_replayed_create_does_not_restore_a_deleted_row(dana):
    values = {"scopeId": dana.id, "title": "Bins"}
    mutation = dana.build_mutation("task", "create", generate_id(), values)
    dana.push_mutations([mutation])
    dana.delete_row("task", mutation["rowId"])

    assert dana.push_mutations([mutation]) == [None]
    assert dana.list_rows("task") == []


def test_a_replayed_refusal_stays_refused(priya, circle_id):
    values = {"scopeId": circle_id, "title": "Bins"}
    mutation = priya.build_mutation("task", "create", generate_id(), values)
    first_errors = priya.push_mutations([mutation])
    priya.join_circle(circle_id)

    assert priya.push_mutations([mutation]) == first_errors != [None]


def test_simultaneous_replays_all_get_the_first_outcome(dana):
    values = {"scopeId": dana.id, "title": "Bins"}
    mutation = dana.build_mutation("task", "create", generate_id(), values)

    assert run_concurrently([lambda: dana.push_mutations([mutation])] * 8) == [[None]] * 8


def test_a_refusal_does_not_block_the_mutations_after_it(dana, task_id):
    mutations = [
        dana.build_mutation("task", "update", task_id, {"title": title}) for title in ("", "Valid")
    ]

    errors = dana.push_mutations(mutations)

    assert (errors[0]["field"], errors[1], get_title(dana, task_id)) == ("title", None, "Valid")


def test_an_undeclared_field_is_refused(dana):
    assert dana.try_mutation("user", "update", dana.id, {"plan": "founders"})["field"] == "plan"


def test_an_unknown_entity_is_refused(dana):
    assert dana.try_mutation("pony", "create", generate_id())["code"] == "unsupported_mutation"


def test_text_is_stored_as_one_clean_line(dana, task_id):
    dana.update_row("task", task_id, title="  Cafe\u0301\x00 \n run 🏃  ")

    assert get_title(dana, task_id) == "Café run 🏃"


def test_a_replayed_command_runs_once(dana):
    key = generate_id()
    body = {"id": generate_id(), "memberId": generate_id(), "name": "Home", "isHousehold": False}

    statuses = [dana.send_request("POST", "/circles", body, key).status_code for _ in range(2)]

    assert (statuses, len(dana.list_rows("circle"))) == ([204, 204], 1)


def test_a_reader_racing_writers_misses_no_row(dana, sam, circle_id):
    def create_tasks(account):
        return [account.create_row("task", scopeId=circle_id, title="Bins") for _ in range(15)]

    cursor, seen_ids = "", set()

    def pull_repeatedly(pull_count):
        nonlocal cursor
        for _ in range(pull_count):
            reply = sam.pull_changes(cursor)
            cursor = reply["cursor"]
            seen_ids.update(row["id"] for row in reply["rows"].get("task", []))

    first_ids, second_ids, _ = run_concurrently(
        [lambda: create_tasks(dana), lambda: create_tasks(sam), lambda: pull_repeatedly(40)]
    )
    pull_repeatedly(1)

    assert seen_ids == {*first_ids, *second_ids}
