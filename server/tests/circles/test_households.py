from functools import partial

import pytest

from tests.circles.support import (
    create_accounts,
    create_invite,
    get_error_code,
    list_members,
    redeem_code,
    remove_member,
    request_circle,
    request_invite,
    transfer_ownership,
    try_adding_person,
)
from tests.support.concurrency import run_concurrently


@pytest.fixture
def household_id(server, dana):
    """Dana's household, with 5 of its 6 seats taken."""
    return dana.create_circle("Home", members=create_accounts(server, 4), is_household=True)


def test_second_household_is_refused(dana, household_id):
    assert get_error_code(request_circle(dana, is_household=True)) == "household_exists"


def test_member_of_a_household_can_own_another(sam, household_id):
    sam.join_circle(household_id)

    assert request_circle(sam, is_household=True).status_code == 204


def test_seventh_invite_is_refused_with_the_limit(dana, sam, household_id):
    sam.join_circle(household_id)

    error = request_invite(dana, household_id).json()

    assert error["code"] == "seat_limit"
    assert "limit of 6" in error["message"]


def test_seventh_redemption_is_refused(dana, sam, priya, household_id):
    invite = create_invite(dana, household_id)
    sam.join_circle(household_id)

    assert get_error_code(redeem_code(priya, invite["code"])) == "seat_limit"


def test_refused_code_works_once_a_seat_is_free(dana, sam, priya, household_id):
    invite = create_invite(dana, household_id)
    sam.join_circle(household_id)
    redeem_code(priya, invite["code"])

    remove_member(dana, household_id, sam.id)

    assert redeem_code(priya, invite["code"]).status_code == 200


def test_race_for_the_last_seat_has_one_winner(dana, sam, priya, household_id):
    redemptions = [
        partial(redeem_code, account, create_invite(dana, household_id)["code"])
        for account in (sam, priya)
    ]

    responses = run_concurrently(redemptions)

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(list_members(dana, household_id)) == 6


def test_tracked_people_take_no_seat(dana, sam, household_id):
    assert try_adding_person(dana, household_id) is None

    assert redeem_code(sam, create_invite(dana, household_id)["code"]).status_code == 200


def test_other_circles_have_no_seats(server, dana, sam):
    circle_id = dana.create_circle("Carpool", members=create_accounts(server, 5))

    assert redeem_code(sam, create_invite(dana, circle_id)["code"]).status_code == 200


def test_transferred_household_becomes_an_ordinary_circle(dana, sam, household_id):
    sam.join_circle(household_id)

    transfer_ownership(dana, household_id, sam.id)

    assert sam.find_row("circle", household_id)["isHousehold"] is False


def test_existing_circle_can_become_the_household(dana, circle_id):
    dana.update_row("circle", circle_id, isHousehold=True)

    assert dana.find_row("circle", circle_id)["isHousehold"] is True


def test_existing_circle_cannot_become_a_second_household(dana, circle_id, household_id):
    error = dana.try_mutation("circle", "update", circle_id, {"isHousehold": True})

    assert error["code"] == "household_exists"


def test_circle_of_seven_cannot_become_the_household(server, dana):
    circle_id = dana.create_circle("Carpool", members=create_accounts(server, 6))

    error = dana.try_mutation("circle", "update", circle_id, {"isHousehold": True})

    assert error["code"] == "seat_limit"
