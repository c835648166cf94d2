"""Every test talks HTTP to a real server, on a PostgreSQL database that starts empty."""

import os
from contextlib import ExitStack

import pytest
from hypothesis import HealthCheck, settings

from dev.databases import delete_all_rows, derive_database_url, drop_database, prepare_database
from tests.support.server import START_TIME, run_server

settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    url = derive_database_url(f"porchlight_test_{os.getpid()}")
    prepare_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def shared_server(database_url):
    with run_server(database_url) as running_server:
        yield running_server


@pytest.fixture
def server(shared_server):
    """The dev application without its scheduler, at `START_TIME`."""
    delete_all_rows(shared_server.context.engine)
    shared_server.clock.set_now(START_TIME)
    shared_server.mailbox.emails.clear()
    return shared_server


@pytest.fixture
def start_server(server, database_url):
    """Starts another server on the same database. Takes the arguments of `run_server`."""
    with ExitStack() as stack:
        yield lambda **options: stack.enter_context(run_server(database_url, **options))


@pytest.fixture
def dana(server):
    return server.create_account("Dana")


@pytest.fixture
def sam(server):
    return server.create_account("Sam")


@pytest.fixture
def priya(server):
    return server.create_account("Priya")


@pytest.fixture
def circle_id(dana, sam):
    """A circle that Dana owns and Sam is in. Priya is a stranger to it."""
    return dana.create_circle("Home", members=[sam])
