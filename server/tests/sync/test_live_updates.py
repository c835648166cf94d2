import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed

from tests.support.live import list_listener_pids, open_socket, subscribe_account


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
