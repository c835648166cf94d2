"""No request that openapi.json describes, intact or corrupted, makes the server fail."""

import json
import logging
import os
from random import Random

import pytest

from tests.resilience.openapi_strategies import (
    MUTATION_VARIANTS,
    OPERATIONS,
    SCHEMAS,
    build_request_strategy,
    build_strategy,
    generate_examples,
)
from tests.resilience.value_source import ValueSource
from tests.support.account import generate_id

REQUEST_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", "30"))
"""Per operation and per mutation variant."""
TEMPLATE_COUNT = REQUEST_COUNT // 3
CORRUPTED_FRACTION = 0.2
TARGET_ENTITIES_BY_PATH_PREFIX = {
    "/calendar-sources": "calendarSource",
    "/carpool-series": "carpoolSeries",
    "/guest-links": "carpool",
    "/invites": "receivedInvite",
    "/legs": "leg",
}


def send_json(account, method, path, body, query=None):
    """Escapes lone surrogates, which the client's own encoder rejects."""
    headers = {
        "Authorization": f"Bearer {account.token}",
        "Content-Type": "application/json",
        "Idempotency-Key": generate_id(),
    }
    return account.server.http.request(
        method, path, params=query, content=json.dumps(body), headers=headers
    )


def assert_stored_rows_are_usable(server, accounts):
    """Checks that what the requests stored breaks neither the jobs nor a sync."""
    server.advance_clock(days=2)
    for account in accounts:
        assert account.send_request("GET", "/sync").status_code < 500


@pytest.fixture
def rows_by_account(seeded_accounts):
    return {account: account.pull_changes()["rows"] for account in seeded_accounts}


@pytest.mark.parametrize("name", [name for name in OPERATIONS if name != "POST /mutations"])
def test_generated_requests_cause_no_server_error(server, rows_by_account, name):
    method, path_template = name.split()
    target_entity = TARGET_ENTITIES_BY_PATH_PREFIX.get("/" + path_template.split("/")[1])
    is_create = name == "POST /circles"
    templates = generate_examples(build_request_strategy(OPERATIONS[name]), TEMPLATE_COUNT)
    random = Random(name)

    for _ in range(REQUEST_COUNT):
        account = random.choice(list(rows_by_account))
        source = ValueSource(random, rows_by_account[account], target_entity, is_create)
        template = random.choice(templates)
        request = {part: source.fill_placeholders(value) for part, value in template.items()}
        path, body = path_template.format(**request["path"]), request["body"]
        if random.random() < CORRUPTED_FRACTION:
            body = source.corrupt_value(body)

        response = send_json(account, method, path, body, request["query"])

        assert response.status_code < 500, (path, request["query"], body)
    assert_stored_rows_are_usable(server, rows_by_account)


@pytest.mark.parametrize("variant", MUTATION_VARIANTS)
def test_generated_mutations_cause_no_server_error(server, rows_by_account, caplog, variant):
    entity = SCHEMAS[variant]["properties"]["entity"]["const"]
    accounts = [account for account, rows in rows_by_account.items() if rows.get(entity)]
    templates = generate_examples(build_strategy(SCHEMAS[variant]), TEMPLATE_COUNT)
    random = Random(variant)

    for _ in range(REQUEST_COUNT):
        account = random.choice(accounts or list(rows_by_account))
        source = ValueSource(random, rows_by_account[account], entity, variant.startswith("Create"))
        mutation = source.fill_placeholders(random.choice(templates)) | {"id": generate_id()}
        if random.random() < CORRUPTED_FRACTION:
            mutation["values"] = source.corrupt_value(mutation["values"])

        response = send_json(account, "POST", "/mutations", {"mutations": [mutation]})

        assert response.status_code < 500, mutation
        # A value that only the database rejects is refused, but logged as a gap in validation.
        assert all(record.levelno < logging.ERROR for record in caplog.records), mutation
    assert_stored_rows_are_usable(server, rows_by_account)
