from functools import partial

import pytest

from tests.billing.support import get_profile, is_entitled, lapse_plan, purchase_plan
from tests.support.concurrency import run_concurrently


@pytest.fixture
def household_id(dana, sam):
    return dana.create_circle("Home", members=[sam], is_household=True)


def test_a_purchase_entitles_the_household(dana, sam, household_id):
    purchase_plan(dana)

    assert is_entitled(sam)


def test_a_lapse_reaches_the_members_next_sync(dana, sam, household_id):
    purchase_plan(dana)
    cursor = sam.pull_changes()["cursor"]

    lapse_plan(dana)

    assert [row["id"] for row in sam.pull_changes(cursor)["rows"]["user"]] == [sam.id]
    assert not is_entitled(sam)


def test_the_profile_names_the_household_that_pays(dana, sam, priya, household_id):
    paid_household_id = priya.create_circle("Mom’s care", members=[sam], is_household=True)

    purchase_plan(priya)

    assert get_profile(sam)["seatCircleId"] == paid_household_id


def test_an_ordinary_circle_shares_no_plan(dana, sam, circle_id):
    purchase_plan(dana)

    assert not is_entitled(sam)


def test_a_members_plan_does_not_cover_the_owner(dana, sam, household_id):
    purchase_plan(sam)

    assert not is_entitled(dana)


def test_a_seat_is_not_passed_on_to_the_members_own_household(dana, sam, priya, household_id):
    sam.create_circle("Flat", members=[priya], is_household=True)
    purchase_plan(dana)

    lapse_plan(sam)

    assert is_entitled(sam)
    assert not is_entitled(priya)


def test_a_members_own_plan_outlasts_the_owners_lapse(dana, sam, household_id):
    purchase_plan(sam)
    purchase_plan(dana, days=365)

    lapse_plan(dana)

    assert is_entitled(sam)


def test_simultaneous_lapses_of_two_households_end_a_shared_members_access(dana, sam, priya):
    owners = [dana, priya]
    for owner in owners:
        owner.create_circle("Home", members=[sam], is_household=True)
        purchase_plan(owner)

    run_concurrently([partial(lapse_plan, owner) for owner in owners])

    assert not is_entitled(sam)
