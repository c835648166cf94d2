from uuid import UUID

import pytest

from porchlight.circles.limits import MAX_CIRCLES_PER_USER
from porchlight.core.email_outbox import queue_email
from porchlight.core.templates import compose_email
from tests.circles.support import (
    create_invite,
    get_error_code,
    get_member,
    list_members,
    redeem_code,
    request_circle,
    transfer_ownership,
)


def test_creator_is_the_owner(dana):
    circle_id = dana.create_circle("  Book   club ")

    circle = dana.find_row("circle", circle_id)
    assert (circle["name"], circle["ownerId"]) == ("Book club", dana.id)
    assert get_member(dana, circle_id, dana.id)["role"] == "owner"


@pytest.mark.parametrize("name", ["", "   ", "x" * 41])
def test_name_outside_1_to_40_characters_is_refused(dana, name):
    assert request_circle(dana, name).json()["field"] == "name"


def test_circle_past_the_limit_is_refused(dana):
    for index in range(MAX_CIRCLES_PER_USER):
        dana.create_circle(f"Circle {index}")

    assert "limit of 20 circles" in request_circle(dana).json()["message"]


def test_members_get_distinct_colors(dana, sam, priya):
    circle_id = dana.create_circle("Home", members=[sam, priya])

    assert len({member["color"] for member in list_members(dana, circle_id)}) == 3


def test_member_keeps_their_color_in_a_new_circle(dana, sam, circle_id):
    dana.update_row("circleMember", get_member(dana, circle_id, sam.id)["id"], color="orange")

    new_circle_id = sam.create_circle("Band")

    assert get_member(sam, new_circle_id, sam.id)["color"] == "orange"


def test_owner_renames_the_circle(dana, sam, circle_id):
    dana.update_row("circle", circle_id, name="The Parks")

    assert sam.find_row("circle", circle_id)["name"] == "The Parks"


def test_member_cannot_rename_the_circle(sam, circle_id):
    error = sam.try_mutation("circle", "update", circle_id, {"name": "Mine"})

    assert error["code"] == "not_owner"


def test_transfer_swaps_the_roles(dana, sam, circle_id):
    transfer_ownership(dana, circle_id, sam.id)

    assert sam.find_row("circle", circle_id)["ownerId"] == sam.id
    roles = {member["name"]: member["role"] for member in list_members(sam, circle_id)}
    assert roles == {"Dana": "member", "Sam": "owner"}


def test_member_cannot_transfer_ownership(sam, circle_id):
    assert get_error_code(transfer_ownership(sam, circle_id, sam.id)) == "not_owner"


def test_transfer_to_a_stranger_is_refused(dana, priya, circle_id):
    assert get_error_code(transfer_ownership(dana, circle_id, priya.id)) == "not_an_account_holder"


def test_transfer_to_a_tracked_person_is_refused(dana, circle_id):
    maya_id = dana.add_tracked_person(circle_id, "Maya")

    assert get_error_code(transfer_ownership(dana, circle_id, maya_id)) == "not_an_account_holder"


def test_deleted_circle_leaves_every_members_sync(dana, sam, circle_id):
    cursor = sam.pull_changes()["cursor"]

    dana.send_request("DELETE", f"/circles/{circle_id}")

    assert sam.pull_changes(cursor)["scopeIds"] == [sam.id]


def test_member_cannot_delete_the_circle(sam, circle_id):
    assert get_error_code(sam.send_request("DELETE", f"/circles/{circle_id}")) == "not_owner"


def test_stranger_cannot_delete_the_circle(priya, circle_id):
    assert get_error_code(priya.send_request("DELETE", f"/circles/{circle_id}")) == "not_found"


def test_deletion_cancels_the_circles_queued_emails(server, dana, sam, circle_id):
    email = compose_email(to=sam.email, subject="Ride", heading="Ride", paragraphs=[], footer="")
    dana.run_transaction(
        lambda transaction: queue_email(
            server.context, transaction.session, email, scope_id=UUID(circle_id)
        )
    )

    dana.send_request("DELETE", f"/circles/{circle_id}")

    assert server.read_emails(sam.email) == []


def test_deletion_removes_the_circles_invites(server, dana, priya, circle_id):
    invite = create_invite(dana, circle_id, priya.email)
    server.advance_clock(seconds=2)

    dana.send_request("DELETE", f"/circles/{circle_id}")

    assert priya.list_rows("receivedInvite") == []
    assert get_error_code(redeem_code(priya, invite["code"])) == "invite_not_found"
