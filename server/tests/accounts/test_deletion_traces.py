"""Deletes each sample account from the full seed, then searches every column of every table."""

import pytest

from dev.seed.accounts import DANA, SAM, SAMPLE_ACCOUNTS
from tests.accounts.deletion_support import delete_account, find_traces, sign_in_to_seed
from tests.carpools.support import Team, answer_leg, send_answer
from tests.support.nudges import list_nudges

OTHERS_TEXT_COLUMNS = {"event.title", "event.series_key", "checklist_item.text"}
"""Another user's "Lunch with Priya" is their own record, and outlives Priya's account."""


def choose_new_owners(account, should_transfer):
    owned_ids = {row["id"] for row in account.list_rows("circle") if row["ownerId"] == account.id}
    return {
        member["scopeId"]: member["userId"] if should_transfer else None
        for member in account.list_rows("circleMember")
        if member["scopeId"] in owned_ids and member["userId"] not in (None, account.id)
    }


def test_the_search_finds_ids_addresses_and_names_before_deletion(server):
    dana = sign_in_to_seed(server, DANA)

    columns = find_traces(server, dana.id, dana.email, DANA.name).keys()

    assert {"user_account.email", "circle_member.name", "calendar_source.person_ids"} <= columns


@pytest.mark.parametrize(
    ("sample", "should_transfer"),
    [*((sample, True) for sample in SAMPLE_ACCOUNTS), (DANA, False)],
    ids=lambda value: getattr(value, "name", "transfer" if value else "delete"),
)
def test_no_table_holds_a_trace_of_a_deleted_account(server, sample, should_transfer):
    account = sign_in_to_seed(server, sample)
    server.advance_clock(hours=12)

    delete_account(account, choose_new_owners(account, should_transfer))

    assert find_traces(server, account.id, account.email) == {}
    assert find_traces(server, sample.name).keys() <= OTHERS_TEXT_COLUMNS


def test_a_leg_that_the_user_was_driving_reopens(server):
    dana, sam = sign_in_to_seed(server, DANA), sign_in_to_seed(server, SAM)
    leg = next(leg for leg in sam.list_rows("leg") if leg["status"] == "open")
    answer_leg(sam, leg, "claim")
    assert dana.find_row("leg", leg["id"])["driverId"] == sam.id

    delete_account(sam)

    reopened_leg = dana.find_row("leg", leg["id"])
    assert (reopened_leg["status"], reopened_leg["driverId"]) == ("open", None)
    assert find_traces(server, sam.id, SAM.name).keys() <= OTHERS_TEXT_COLUMNS


def test_a_notice_that_uses_only_the_first_name_is_erased(server, dana, sam, priya):
    sam.update_row("user", sam.id, displayName="Sam Okafor")
    answer_leg(sam, Team(dana, sam, priya).create_leg(), "claim")
    assert "Sam said yes" in list_nudges(dana, "claimed")[0]["body"]

    delete_account(sam)

    assert find_traces(server, "Sam") == {}


def test_a_delivered_confirmation_that_names_a_rider_is_erased(server, dana, sam, priya):
    team = Team(dana, sam, priya)
    answer_leg(priya, team.create_leg(riderIds=[team.maya_id, sam.id]), "claim")
    server.advance_clock(hours=7)
    assert "Maya and Sam" in list_nudges(priya, "confirmed")[0]["body"]

    delete_account(sam)

    assert find_traces(server, "Sam") == {}


def test_a_stored_refusal_that_names_the_user_is_erased(server, dana, sam, priya):
    leg = Team(dana, sam, priya).create_leg()
    answer_leg(sam, leg, "claim")
    assert send_answer(priya, leg, "claim").json()["message"] == "Sam is already driving this one."
    assert priya.try_mutation("user", "update", sam.id)["code"] == "not_found"

    delete_account(sam)

    assert find_traces(server, sam.id, "Sam") == {}
