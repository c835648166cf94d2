from contextlib import contextmanager

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed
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


def test_a_members_change_signals_the_circle(dana, sam, circle_id):
    with subscribe_account(sam) as socket:
        dana.update_row("user", dana.id, displayName="Dana R")

        assert socket.recv(timeout=10) == "changed"


def test_a_stranger_is_not_signalled(dana, priya, circle_id):
    with subscribe_account(priya) as socket:
        dana.update_row("user", dana.id, displayName="Dana R")

        with pytest.raises(TimeoutError):
            socket.recv(timeout=0.5)


def test_a_change_on_another_worker_is_signalled(start_server, dana, sam, circle_id):
    other_server = start_server()
    with subscribe_account(sam) as socket:
        dana.connect_to(other_server).update_row("user", dana.id, displayName="Dana R")

        assert socket.recv(timeout=10) == "changed"


def test_an_open_socket_follows_a_newly_joined_circle(dana, priya, circle_id):
    with subscribe_account(priya) as socket:
        priya.join_circle(circle_id)
        socket.recv(timeout=10)
        dana.update_row("user", dana.id, displayName="Dana R")

        assert socket.recv(timeout=10) == "changed"


def test_a_reconnected_listener_signals_every_socket(server, dana):
    with subscribe_account(dana) as socket:
        for pid in list_listener_pids(server):
            with server.context.engine.connect() as connection:
                connection.execute(text("SELECT pg_terminate_backend(:pid)"), {"pid": pid})

        assert socket.recv(timeout=10) == "changed"


def test_an_invalid_token_closes_the_socket(server):
    with open_socket(server, "not a token") as socket, pytest.raises(ConnectionClosed):
        socket.recv(timeout=10)


def test_signing_out_closes_the_socket(dana):
    with subscribe_account(dana) as socket:
        dana.send_request("DELETE", "/auth/session")

        with pytest.raises(ConnectionClosed):
            socket.recv(timeout=10)
