import logging
import re

import pytest

from tests.accounts.provider_flow import read_code
from tests.support.concurrency import wait_until


@pytest.fixture
def read_log(caplog):
    """Returns the server's log once it holds `last_line`, which is written after the reply."""
    caplog.set_level(logging.INFO, "porchlight")

    def wait_for_line(last_line):
        wait_until(lambda: last_line in caplog.text)
        return "\n".join(record.getMessage() for record in caplog.records)

    return wait_for_line


def test_a_request_is_logged_with_its_route_status_and_duration(server, read_log):
    server.http.get("/health")

    assert re.search(r"^GET /health 200 \d+\.\d ms$", read_log("GET /health"), re.MULTILINE)


def test_a_sign_in_logs_no_address_code_or_token(server, read_log):
    address = "private@example.com"
    server.http.post("/auth/email", json={"email": address})
    code = read_code(server, address)
    reply = server.http.post("/auth/verify", json={"email": address, "secret": code}).json()
    server.http.get("/sync", headers={"Authorization": f"Bearer {reply['token']}"})

    log = read_log("GET /sync")

    assert [value for value in (address, code, reply["token"]) if value in log] == []


def test_a_query_string_is_not_logged(server, read_log):
    server.http.get("/auth/google/callback", params={"code": "private-code"})

    assert "private-code" not in read_log("/google/callback 303")


def test_an_unmatched_path_is_not_logged(server, read_log):
    server.http.get("/private-path")

    assert "private-path" not in read_log("GET (unmatched) 404")


def test_a_refused_edit_logs_none_of_its_text(dana, read_log):
    dana.try_mutation("user", "update", dana.id, {"displayName": "Private name " * 10})

    assert "Private name" not in read_log("POST /mutations")
