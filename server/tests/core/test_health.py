import pytest

from dev.databases import derive_database_url
from tests.support.server import run_server


@pytest.fixture(scope="module")
def server_without_database():
    with run_server(derive_database_url("porchlight_test_missing")) as running_server:
        yield running_server


def test_health_is_ok_while_the_database_answers(server):
    response = server.http.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_is_unavailable_without_the_database(server_without_database):
    response = server_without_database.http.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
