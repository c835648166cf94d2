from datetime import timedelta

import pytest

from tests.support.account import generate_id
from tests.support.server import START_TIME

TOMORROW = START_TIME + timedelta(days=1)
YESTERDAY = START_TIME - timedelta(days=1)


def try_create_task(account, edited_at=None, **values):
    values = {"scopeId": account.id, "title": "Bins out", **values}
    return account.try_mutation("task", "create", generate_id(), values, edited_at)


def test_private_task_syncs_only_to_its_owner(dana, sam, circle_id):
    task_id = dana.create_row("task", scopeId=dana.id, title="Buy Sam’s present")

    assert dana.find_row("task", task_id)["ownerId"] == dana.id
    assert sam.list_rows("task") == []


def test_title_is_normalized(dana):
    task_id = dana.create_row("task", scopeId=dana.id, title="  ゴミ\n出し 🗑️ ")

    assert dana.find_row("task", task_id)["title"] == "ゴミ 出し 🗑️"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", ""),
        ("title", " \n "),
        ("title", "x" * 121),
        ("dueAt", YESTERDAY),
        ("dueAt", "next week"),
        ("intervalDays", 0),
        ("intervalDays", 366),
        ("intervalDays", 1.5),
        ("intervalDays", True),
    ],
)
@pytest.mark.parametrize("action", ["create", "update"])
def test_invalid_value_is_refused_with_its_field(dana, action, field, value):
    task_id = dana.create_row("task", scopeId=dana.id, title="Bins out")
    rows_before = dana.list_rows("task")

    if action == "create":
        error = try_create_task(dana, **{field: value})
    else:
        error = dana.try_mutation("task", "update", task_id, {field: value})

    assert (error["code"], error["field"]) == ("invalid_input", field)
    assert dana.list_rows("task") == rows_before


@pytest.mark.parametrize("interval_days", [1, 365])
def test_interval_bounds_are_accepted(dana, interval_days):
    assert try_create_task(dana, intervalDays=interval_days) is None


def test_due_date_that_passed_while_offline_is_accepted(dana):
    edited_at = YESTERDAY - timedelta(hours=1)

    assert try_create_task(dana, edited_at, dueAt=YESTERDAY) is None


def test_past_due_date_derived_from_last_done_is_accepted(dana):
    last_done_at = YESTERDAY - timedelta(days=7)

    assert try_create_task(dana, dueAt=YESTERDAY, intervalDays=7, lastDoneAt=last_done_at) is None


def test_changing_the_interval_ends_a_monthly_repeat(dana):
    task_id = dana.create_row(
        "task", scopeId=dana.id, title="Rent", intervalDays=30, repeatsMonthly=True
    )
    assert dana.find_row("task", task_id)["repeatsMonthly"] is True

    dana.update_row("task", task_id, intervalDays=7)

    assert dana.find_row("task", task_id)["repeatsMonthly"] is False


def test_member_completes_a_shared_task(dana, sam, circle_id):
    task_id = dana.create_row("task", scopeId=circle_id, title="Bins out")

    sam.update_row("task", task_id, doneAt=START_TIME)

    assert dana.find_row("task", task_id)["doneAt"] == "2027-03-09T14:41:00Z"


def test_non_member_cannot_edit_a_task(dana, priya, circle_id):
    task_id = dana.create_row("task", scopeId=circle_id, title="Bins out")

    assert priya.try_mutation("task", "update", task_id, {"title": "x"})["code"] == "not_found"


def test_assignee_must_be_in_the_circle(dana, priya, circle_id):
    error = try_create_task(dana, scopeId=circle_id, assigneeId=priya.id)

    assert (error["code"], error["field"]) == ("not_a_member", "assigneeId")


def test_only_the_owner_moves_a_task(dana, sam, circle_id):
    task_id = dana.create_row("task", scopeId=circle_id, title="Bins out")

    assert sam.try_mutation("task", "update", task_id, {"scopeId": sam.id})["code"] == "not_owner"


def test_making_a_task_private_takes_it_from_its_assignee(dana, sam, circle_id):
    task_id = dana.create_row(
        "task", scopeId=circle_id, title="Bins out", assigneeId=sam.id, dueAt=TOMORROW
    )

    dana.update_row("task", task_id, scopeId=dana.id)

    assert dana.find_row("task", task_id)["assigneeId"] is None
    assert sam.list_rows("task") == sam.list_rows("nudge") == []
    assert len(dana.list_rows("nudge")) == 5


def test_refused_mutation_reports_a_4xx_status(dana):
    values = {"scopeId": dana.id, "title": ""}
    mutation = dana.build_mutation("task", "create", generate_id(), values)

    response = dana.send_request("POST", "/mutations", {"mutations": [mutation]})

    assert response.json()["results"][0]["statusCode"] == 422
