"""Deletes each sample account from the full seed, then searches every column of every table."""

import pytest

from dev.seed.accounts import DANA, SAMPLE_ACCOUNTS
from tests.accounts.deletion_support import delete_account, find_traces, sign_in_to_seed

OTHERS_TEXT_COLUMNS = {"event.title", "event.series_key"}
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
