from datetime import timedelta

import pytest

from tests.billing.support import lapse_plan, purchase_plan
from tests.circles.support import remove_member
from tests.support.account import generate_id
from tests.support.nudges import list_nudges

REFILL = "medicationRefill"


def test_a_refill_syncs_to_its_circle_only(sam, priya, refill_id):
    assert sam.find_row(REFILL, refill_id)["name"] == "Lisinopril"
    assert priya.list_rows(REFILL) == []


def test_a_private_refill_can_name_a_person_from_a_circle(dana, sam, refill_values):
    dana.create_row(REFILL, **refill_values | {"scopeId": dana.id})

    assert list_nudges(dana)[0]["title"] == "Ruth’s refill"
    assert sam.list_rows(REFILL) == []


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"name": "  "}, "name"),
        ({"supplyDays": 0}, "supplyDays"),
        ({"supplyDays": 366}, "supplyDays"),
        ({"leadDays": -1}, "leadDays"),
        ({"leadDays": 30}, "leadDays"),
        ({"supplyDays": 7}, "leadDays"),
        ({"lastFilledAt": "2027-03-11"}, "lastFilledAt"),
        ({"personId": generate_id()}, "personId"),
        ({"assigneeId": generate_id()}, "assigneeId"),
    ],
    ids=lambda parameter: parameter if isinstance(parameter, str) else "",
)
def test_an_invalid_value_is_refused_with_its_field(dana, refill_values, refill_id, values, field):
    create_error = dana.try_mutation(REFILL, "create", generate_id(), refill_values | values)
    update_error = dana.try_mutation(REFILL, "update", refill_id, values)

    assert create_error["field"] == update_error["field"] == field


def test_a_free_user_cannot_create_a_refill(sam, refill_values):
    error = sam.try_mutation(REFILL, "create", generate_id(), refill_values)

    assert error["code"] == "plan_required"


def test_a_free_member_cannot_edit_a_paid_members_refill(sam, refill_id):
    assert sam.try_mutation(REFILL, "update", refill_id, {"name": "X"})["code"] == "plan_required"


def test_a_household_seat_allows_creating_a_refill(dana, priya):
    household_id = dana.create_circle("Flat", members=[priya], is_household=True)
    purchase_plan(dana)
    values = {"name": "Insulin", "supplyDays": 28, "leadDays": 5, "lastFilledAt": "2027-03-01"}

    priya.create_row(REFILL, scopeId=household_id, personId=priya.id, **values)

    assert list_nudges(priya)[0]["title"] == "Your refill"


def test_a_lapse_keeps_the_refill_and_its_nudges(server, dana, refill_id):
    refill, nudges = dana.find_row(REFILL, refill_id), list_nudges(dana)

    lapse_plan(dana)
    server.advance_clock(hours=1)

    assert (dana.find_row(REFILL, refill_id), list_nudges(dana)) == (refill, nudges)


def test_an_edit_queued_before_a_lapse_is_refused(server, dana, refill_id):
    mutation = dana.build_mutation(REFILL, "update", refill_id, {"name": "Zestril"})
    server.clock.advance_by(timedelta(hours=1))
    lapse_plan(dana)

    [error] = dana.push_mutations([mutation])

    assert "read-only without a Household or Founders plan" in error["message"]
    assert dana.find_row(REFILL, refill_id)["name"] == "Lisinopril"


def test_a_refill_cannot_be_deleted_after_a_lapse(dana, refill_id):
    lapse_plan(dana)

    assert dana.try_mutation(REFILL, "delete", refill_id)["code"] == "plan_required"


def test_renewing_makes_a_refill_editable_again(dana, refill_id):
    lapse_plan(dana)
    purchase_plan(dana)

    dana.update_row(REFILL, refill_id, name="Zestril")

    assert dana.find_row(REFILL, refill_id)["name"] == "Zestril"


def test_only_the_owner_moves_a_refill(sam, refill_id):
    purchase_plan(sam)

    error = sam.try_mutation(REFILL, "update", refill_id, {"scopeId": sam.id})

    assert error["code"] == "not_owner"


def test_a_refill_cannot_move_to_a_circle_without_its_person(dana, refill_id):
    other_circle_id = dana.create_circle("Soccer")

    error = dana.try_mutation(REFILL, "update", refill_id, {"scopeId": other_circle_id})

    assert error["field"] == "personId"


def test_making_a_refill_private_takes_it_from_its_assignee(dana, sam, refill_id):
    dana.update_row(REFILL, refill_id, assigneeId=sam.id)

    dana.update_row(REFILL, refill_id, scopeId=dana.id)

    assert dana.find_row(REFILL, refill_id)["assigneeId"] is None
    assert sam.list_rows(REFILL) == list_nudges(sam) == []


def test_the_circles_owner_takes_over_from_a_departing_member(dana, sam, circle_id, refill_values):
    purchase_plan(sam)
    refill_id = sam.create_row(REFILL, **refill_values, assigneeId=sam.id)

    remove_member(dana, circle_id, sam.id)

    refill = dana.find_row(REFILL, refill_id)
    assert (refill["ownerId"], refill["assigneeId"]) == (dana.id, None)
    assert len(list_nudges(dana)) == 5


def test_a_departing_member_takes_their_own_refill_along(dana, sam, circle_id, refill_values):
    refill_id = dana.create_row(REFILL, **refill_values | {"personId": sam.id})

    remove_member(dana, circle_id, sam.id)

    assert sam.find_row(REFILL, refill_id)["scopeId"] == sam.id
    assert dana.list_rows(REFILL) == list_nudges(dana) == []


def test_removing_a_tracked_person_deletes_their_refills(dana, circle_id, ruth_id, refill_id):
    remove_member(dana, circle_id, ruth_id)

    assert dana.list_rows(REFILL) == list_nudges(dana) == []
