"""What a change of membership does to entitlements, nudges and shared calendars."""

from datetime import timedelta

import pytest

from tests.billing.support import is_entitled, purchase_plan
from tests.circles.support import (
    create_invite,
    get_member,
    redeem_code,
    remove_member,
    transfer_ownership,
)


@pytest.fixture
def household_id(dana, sam):
    """Dana's paid household, in which Sam holds a seat."""
    circle_id = dana.create_circle("Home", members=[sam], is_household=True)
    purchase_plan(dana)
    assert is_entitled(sam)
    return circle_id


@pytest.fixture
def leo_id(server, sam, circle_id):
    """A tracked person with a task, whose nudges go to his guardian Sam."""
    person_id = sam.add_tracked_person(circle_id, "Leo")
    due_at = server.clock.get_now() + timedelta(hours=1)
    sam.create_row("task", scopeId=circle_id, title="Piano", assigneeId=person_id, dueAt=due_at)
    return person_id


@pytest.fixture
def source_id(sam, circle_id):
    """A calendar that Sam shares with the circle."""
    values = {"type": "manual", "label": "Band", "color": "#5B8DB8", "icon": "home"}
    return sam.create_row("calendarSource", scopeId=circle_id, personIds=[sam.id], **values)


def test_joining_a_paid_household_entitles(dana, priya, household_id):
    redeem_code(priya, create_invite(dana, household_id)["code"])

    assert is_entitled(priya)


def test_leaving_ends_the_entitlement(sam, household_id):
    remove_member(sam, household_id, sam.id)

    assert not is_entitled(sam)


def test_transfer_ends_the_entitlement(dana, sam, household_id):
    transfer_ownership(dana, household_id, sam.id)

    assert not is_entitled(sam)


def test_deletion_ends_only_the_members_entitlement(dana, sam, household_id):
    dana.send_request("DELETE", f"/circles/{household_id}")

    assert (is_entitled(dana), is_entitled(sam)) == (True, False)


def test_unmarking_the_household_ends_the_entitlement(dana, sam, household_id):
    dana.update_row("circle", household_id, isHousehold=False)

    assert not is_entitled(sam)


def test_nudges_move_to_a_new_guardian(dana, sam, circle_id, leo_id):
    sam.update_row("circleMember", get_member(sam, circle_id, leo_id)["id"], guardianId=dana.id)

    assert (len(dana.list_rows("nudge")), len(sam.list_rows("nudge"))) == (5, 0)


def test_nudges_move_to_the_owner_when_the_guardian_leaves(dana, sam, circle_id, leo_id):
    remove_member(sam, circle_id, sam.id)

    assert len(dana.list_rows("nudge")) == 5


def test_leaving_returns_a_shared_calendar(sam, circle_id, source_id):
    remove_member(sam, circle_id, sam.id)

    assert sam.find_row("calendarSource", source_id)["scopeId"] == sam.id


def test_deletion_returns_a_shared_calendar(dana, sam, circle_id, source_id):
    dana.send_request("DELETE", f"/circles/{circle_id}")

    assert sam.find_row("calendarSource", source_id)["scopeId"] == sam.id
