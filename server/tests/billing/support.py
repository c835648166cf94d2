"""Purchases in the fake store."""

from datetime import datetime, timedelta

from pydantic_core import to_json


def build_receipt(account, days=30, **overrides):
    now = account.server.clock.get_now()
    values = {
        "subscriptionId": f"fake-{account.id}",
        "plan": "household",
        "billingPeriod": "month",
        "displayPrice": "$6.99",
        "expiresAt": now + timedelta(days=days),
        "willRenew": True,
        "issuedAt": now,
    }
    return to_json(values | overrides).decode()


def submit_receipt(account, receipt):
    return account.send_request("POST", "/billing/receipts", {"receipt": receipt})


def purchase_plan(account, days=30, **overrides):
    response = submit_receipt(account, build_receipt(account, days, **overrides))
    assert response.status_code == 204, response.text


def lapse_plan(account):
    purchase_plan(account, days=0, willRenew=False)


def get_profile(account):
    return account.find_row("user", account.id)


def is_entitled(account):
    end_time = get_profile(account)["entitledUntil"]
    return bool(end_time) and datetime.fromisoformat(end_time) > account.server.clock.get_now()
