from datetime import timedelta
from functools import partial

import pytest

from porchlight.main import create_production_services
from tests.billing.support import (
    build_receipt,
    get_profile,
    is_entitled,
    lapse_plan,
    purchase_plan,
    submit_receipt,
)
from tests.support.account import generate_id
from tests.support.concurrency import run_concurrently


def test_a_verified_receipt_sets_the_plan(dana):
    purchase_plan(dana, plan="founders", expiresAt="2028-03-09T14:41:00Z")

    profile = get_profile(dana)
    assert profile["plan"] == "founders"
    assert profile["planRenewsAt"] == profile["entitledUntil"] == "2028-03-09T14:41:00Z"


def test_the_subscription_and_its_price_sync_to_the_subscriber_only(dana, sam):
    dana.create_circle("Home", members=[sam], is_household=True)

    purchase_plan(dana, plan="founders", displayPrice="$39.99")

    assert [row["displayPrice"] for row in dana.list_rows("subscription")] == ["$39.99"]
    assert sam.list_rows("subscription") == []


def test_a_cancelled_plan_runs_to_its_end_date(server, dana):
    purchase_plan(dana, days=10, willRenew=False)

    server.clock.advance_by(timedelta(days=9))
    assert is_entitled(dana)
    server.clock.advance_by(timedelta(days=1))
    assert not is_entitled(dana)


def test_a_replayed_receipt_does_not_undo_a_later_lapse(dana):
    receipt = build_receipt(dana)
    submit_receipt(dana, receipt)
    lapse_plan(dana)

    assert submit_receipt(dana, receipt).status_code == 204
    assert not is_entitled(dana)


def test_a_replayed_lapse_does_not_undo_a_later_renewal(dana):
    lapse = build_receipt(dana, days=0)
    purchase_plan(dana)

    submit_receipt(dana, lapse)

    assert is_entitled(dana)


def test_an_unchanged_receipt_syncs_nothing(dana):
    receipt = build_receipt(dana)
    submit_receipt(dana, receipt)
    cursor = dana.pull_changes()["cursor"]

    submit_receipt(dana, receipt)

    assert dana.pull_changes(cursor)["cursor"] == cursor


def test_the_lapse_of_one_subscription_leaves_another_running(dana):
    purchase_plan(dana, subscriptionId="other-store", plan="founders")

    lapse_plan(dana)

    assert is_entitled(dana)
    assert get_profile(dana)["plan"] == "founders"


def test_a_receipt_counts_for_one_account(dana, priya):
    receipt = build_receipt(dana)
    submit_receipt(dana, receipt)

    response = submit_receipt(priya, receipt)

    assert (response.status_code, response.json()["code"]) == (409, "receipt_in_use")
    assert not is_entitled(priya)


def test_one_of_several_accounts_wins_a_race_for_a_receipt(server, dana):
    accounts = [server.create_account(f"Racer{index}") for index in range(6)]
    receipt = build_receipt(dana)

    responses = run_concurrently([partial(submit_receipt, each, receipt) for each in accounts])

    assert sorted(response.status_code for response in responses) == [204] + [409] * 5


@pytest.mark.parametrize("receipt", ["paid", "{}", "\x00"])
def test_an_unverifiable_receipt_is_refused(dana, receipt):
    assert submit_receipt(dana, receipt).json()["code"] == "invalid_receipt"


def test_the_production_verifier_refuses_the_fake_stores_receipt(server, start_server, dana):
    verifier = create_production_services(server.context.settings).receipt_verifier
    production_dana = dana.connect_to(start_server(receipt_verifier=verifier))

    response = submit_receipt(production_dana, build_receipt(dana))

    assert (response.status_code, response.json()["code"]) == (403, "invalid_receipt")
    assert get_profile(dana)["plan"] == "solo"


@pytest.mark.parametrize(
    "values",
    [
        {"plan": "household"},
        {"planRenewsAt": "2030-01-01T00:00:00Z"},
        {"entitledUntil": "2030-01-01T00:00:00Z"},
        {"entitled_until": "2030-01-01T00:00:00Z"},
    ],
)
def test_a_profile_edit_cannot_set_the_plan(dana, values):
    profile = get_profile(dana)

    assert dana.try_mutation("user", "update", dana.id, values)["code"] == "invalid_input"
    assert get_profile(dana) == profile


@pytest.mark.parametrize("action", ["create", "update", "delete"])
def test_no_mutation_writes_a_subscription(dana, action):
    lapse_plan(dana)
    [subscription] = dana.list_rows("subscription")
    row_id = generate_id() if action == "create" else subscription["id"]

    error = dana.try_mutation("subscription", action, row_id, {"expiresAt": "2030-01-01T00:00:00Z"})

    assert error["code"] == "unsupported_mutation"
