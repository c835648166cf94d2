from uuid import UUID

import pytest

from porchlight.circles.router import INVITES_PER_ADDRESSEE
from porchlight.workflows.circle_lifecycle import delete_user_invites
from tests.circles.support import create_invite, get_error_code, redeem_code, request_invite


@pytest.fixture
def invite(server, dana, priya, circle_id):
    """Dana's invite, delivered to Priya."""
    created_invite = create_invite(dana, circle_id, " Priya@Example.com ")
    server.advance_clock(seconds=2)
    return created_invite


def delete_invites_of(account):
    account.run_transaction(lambda transaction: delete_user_invites(transaction, UUID(account.id)))


def test_email_holds_the_code_and_the_link(server, priya, invite):
    [email] = server.read_emails(priya.email)

    code = invite["code"]
    assert f"{code[:4]}-{code[4:]}" in email.text
    assert f"{server.url}/join#{code}" in email.text


def test_circle_name_stays_text_in_the_email(server, dana):
    create_invite(dana, dana.create_circle("<b>Home</b>"), "kim@example.com")

    [email] = server.read_emails("kim@example.com")
    assert "&lt;b&gt;Home&lt;/b&gt;" in email.html


def test_invalid_address_is_refused(dana, circle_id):
    assert request_invite(dana, circle_id, "priya@").json()["field"] == "email"


def test_invite_waits_in_the_addressees_account(priya, invite):
    [received] = priya.list_rows("receivedInvite")

    assert (received["inviterName"], received["circleName"]) == ("Dana", "Home")
    assert (received["code"], received["status"]) == (invite["code"], "waiting")


def test_invite_waits_for_an_account_that_is_created_later(server, dana, circle_id):
    invite = create_invite(dana, circle_id, "kim@example.com")
    server.advance_clock(days=3)

    kim = server.create_account("Kim")
    server.advance_clock(seconds=2)

    assert [row["code"] for row in kim.list_rows("receivedInvite")] == [invite["code"]]


def test_creator_sees_no_change_when_the_invite_is_delivered_or_declined(
    server, dana, priya, circle_id
):
    create_invite(dana, circle_id, priya.email)
    cursor = dana.pull_changes()["cursor"]

    server.advance_clock(seconds=2)
    [received] = priya.list_rows("receivedInvite")
    priya.update_row("receivedInvite", received["id"], status="declined")

    assert dana.pull_changes(cursor)["cursor"] == cursor


def test_declined_invite_is_not_delivered_again(server, priya, invite):
    [received] = priya.list_rows("receivedInvite")
    priya.update_row("receivedInvite", received["id"], status="declined")

    server.advance_clock(seconds=2)

    assert [row["status"] for row in priya.list_rows("receivedInvite")] == ["declined"]


def test_invite_is_not_delivered_to_a_member(server, dana, sam, circle_id):
    create_invite(dana, circle_id, sam.email)

    server.advance_clock(seconds=2)

    assert sam.list_rows("receivedInvite") == []


def test_joining_by_another_code_removes_the_waiting_invite(sam, priya, circle_id, invite):
    redeem_code(priya, create_invite(sam, circle_id)["code"])

    assert priya.list_rows("receivedInvite") == []


def test_revocation_removes_the_waiting_invite(dana, priya, invite):
    dana.send_request("DELETE", f"/invites/{invite['id']}")

    assert priya.list_rows("receivedInvite") == []


def test_revocation_cancels_the_queued_email(server, dana, priya, circle_id):
    invite = create_invite(dana, circle_id, priya.email)

    dana.send_request("DELETE", f"/invites/{invite['id']}")

    assert server.read_emails(priya.email) == []


def test_waiting_invite_follows_a_rename(dana, priya, circle_id, invite):
    dana.update_row("circle", circle_id, name="The Parks")

    assert priya.list_rows("receivedInvite")[0]["circleName"] == "The Parks"


def test_repeated_emails_to_one_address_are_rate_limited(dana, priya, circle_id):
    for _ in range(INVITES_PER_ADDRESSEE.max_count):
        create_invite(dana, circle_id, priya.email)

    assert get_error_code(request_invite(dana, circle_id, priya.email)) == "rate_limited"


def test_erasing_the_creator_deletes_the_addressees_copy(dana, priya, invite):
    delete_invites_of(dana)

    assert priya.list_rows("receivedInvite") == []


def test_erasing_the_addressee_deletes_the_invite(dana, priya, invite):
    delete_invites_of(priya)

    assert dana.list_rows("invite") == []


def test_erasing_the_redeemer_deletes_the_invite(dana, priya, circle_id):
    redeem_code(priya, create_invite(dana, circle_id)["code"])

    delete_invites_of(priya)

    assert dana.list_rows("invite") == []
