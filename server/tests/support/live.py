"""Opens live update sockets."""

from contextlib import contextmanager

import pytest
from sqlalchemy import text
from websockets.sync.client import connect

from tests.support.concurrency import wait_until

LISTENER_PIDS = text(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'"
)


def list_listener_pids(server):
    with server.context.engine.connect() as connection:
        return connection.scalars(LISTENER_PIDS).all()


@contextmanager
def open_socket(server, token):
    with connect(f"{server.url.replace('http', 'ws')}/live", proxy=None) as socket:
        socket.send(token)
        yield socket


@contextmanager
def subscribe_account(account):
    """Yields a socket that has received its initial signal and nothing is pending on."""
    wait_until(lambda: list_listener_pids(account.server))
    with open_socket(account.server, account.token) as socket:
        assert socket.recv(timeout=10) == "changed"
        with pytest.raises(TimeoutError):  # noqa: PT012
            while True:
                socket.recv(timeout=0.2)
        yield socket
