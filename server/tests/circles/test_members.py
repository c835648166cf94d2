import pytest

from porchlight.circles.limits import MAX_MEMBERS_PER_CIRCLE
from tests.circles.support import (
    create_invite,
    get_error_code,
    get_member,
    list_member_names,
    redeem_code,
    remove_member,
    request_invite,
    try_adding_person,
)
from tests.support.account import generate_id


@pytest.fixture
def maya(dana, circle_id):
    """The member row of a tracked person whose guardian is Dana."""
    return get_member(dana, circle_id, dana.add_tracked_person(circle_id, "Maya"))


@pytest.fixture
def leo(sam, circle_id):
    """The member row of a tracked person whose guardian is Sam."""
    return get_member(sam, circle_id, sam.add_tracked_person(circle_id, "Leo"))


def test_account_that_adds_a_tracked_person_is_their_guardian(dana, sam, circle_id):
    person_id = generate_id()

    try_adding_person(sam, circle_id, person_id)

    member = get_member(dana, circle_id, person_id)
    assert (member["kind"], member["guardianId"], member["userId"]) == ("tracked", sam.id, None)


def test_tracked_person_keeps_their_id_in_a_second_circle(sam, maya):
    second_circle_id = sam.create_circle("Soccer")

    try_adding_person(sam, second_circle_id, maya["personId"])

    assert get_member(sam, second_circle_id, maya["personId"])["guardianId"] == sam.id


def test_tracked_person_cannot_be_added_to_one_circle_twice(dana, circle_id, maya):
    assert try_adding_person(dana, circle_id, maya["personId"])["code"] == "already_member"


def test_person_id_of_an_unknown_user_is_refused(dana, priya, circle_id):
    assert try_adding_person(dana, circle_id, priya.id)["code"] == "invalid_person_id"


def test_person_id_of_a_known_user_is_refused(dana, sam, circle_id):
    second_circle_id = dana.create_circle("Soccer")

    assert try_adding_person(dana, second_circle_id, sam.id)["code"] == "invalid_person_id"


def test_person_id_of_a_circle_is_refused(dana, circle_id):
    assert try_adding_person(dana, circle_id, circle_id)["code"] == "invalid_person_id"


def test_person_id_of_an_unknown_tracked_person_is_refused(priya, maya):
    own_circle_id = priya.create_circle("Swim team")

    assert try_adding_person(priya, own_circle_id, maya["personId"])["code"] == "invalid_person_id"


def test_stranger_cannot_add_a_tracked_person(priya, circle_id):
    assert try_adding_person(priya, circle_id)["code"] == "scope_not_found"


def test_tracked_person_needs_a_circle(dana):
    assert try_adding_person(dana, dana.id)["code"] == "not_found"


def test_full_circle_refuses_people_and_invites(dana, circle_id):
    for index in range(MAX_MEMBERS_PER_CIRCLE - 2):
        dana.add_tracked_person(circle_id, f"Player {index}")

    assert "limit of 60" in try_adding_person(dana, circle_id)["message"]
    assert get_error_code(request_invite(dana, circle_id)) == "member_limit"


def test_guardian_renames_a_tracked_person(dana, sam, leo):
    sam.update_row("circleMember", leo["id"], name="Leonardo")

    assert dana.find_row("circleMember", leo["id"])["name"] == "Leonardo"


@pytest.mark.parametrize(("action", "values"), [("update", {"name": "M"}), ("delete", {})])
def test_other_member_cannot_change_a_tracked_person(sam, maya, action, values):
    assert sam.try_mutation("circleMember", action, maya["id"], values)["code"] == "not_owner"


def test_owner_cannot_rename_an_account_holder(dana, sam, circle_id):
    member_id = get_member(dana, circle_id, sam.id)["id"]

    error = dana.try_mutation("circleMember", "update", member_id, {"name": "Sammy"})

    assert error["code"] == "not_a_tracked_person"


def test_guardian_can_be_changed_to_another_account_holder(dana, sam, maya):
    dana.update_row("circleMember", maya["id"], guardianId=sam.id)

    assert sam.find_row("circleMember", maya["id"])["guardianId"] == sam.id


def test_guardian_cannot_be_a_stranger(dana, priya, maya):
    error = dana.try_mutation("circleMember", "update", maya["id"], {"guardianId": priya.id})

    assert error["code"] == "not_an_account_holder"


def test_guardian_removes_a_tracked_person(dana, sam, circle_id, leo):
    sam.delete_row("circleMember", leo["id"])

    assert list_member_names(dana, circle_id) == ["Dana", "Sam"]


def test_member_leaves(dana, sam, circle_id):
    remove_member(sam, circle_id, sam.id)

    assert list_member_names(dana, circle_id) == ["Dana"]


def test_circle_leaves_a_removed_members_sync(dana, sam, circle_id):
    cursor = sam.pull_changes()["cursor"]

    remove_member(dana, circle_id, sam.id)

    assert sam.pull_changes(cursor)["scopeIds"] == [sam.id]


def test_member_cannot_remove_another_account_holder(sam, priya, circle_id):
    priya.join_circle(circle_id)

    assert get_error_code(remove_member(sam, circle_id, priya.id)) == "not_owner"


def test_owner_cannot_leave(dana, circle_id):
    assert get_error_code(remove_member(dana, circle_id, dana.id)) == "owner_cannot_leave"


def test_owner_becomes_the_guardian_when_a_guardian_leaves(dana, sam, circle_id, leo):
    remove_member(sam, circle_id, sam.id)

    assert dana.find_row("circleMember", leo["id"])["guardianId"] == dana.id


def test_departing_members_invites_are_revoked(dana, sam, priya, circle_id):
    invite = create_invite(sam, circle_id)

    remove_member(dana, circle_id, sam.id)

    assert get_error_code(redeem_code(priya, invite["code"])) == "invite_revoked"


def test_removed_member_cannot_return_with_an_earlier_addressed_invite(dana, sam, circle_id):
    invite = create_invite(dana, circle_id, sam.email)

    remove_member(dana, circle_id, sam.id)

    assert get_error_code(redeem_code(sam, invite["code"])) == "invite_revoked"
