import pytest
from sqlmodel import Session, select

from porchlight.accounts.models import UserSession
from tests.support.account import Account


def start_second_session(server, account):
    token = server.http.post("/dev/sessions", json={"email": account.email}).json()["token"]
    return Account(server, account.id, account.email, token)


def get_sync_status(account):
    return account.send_request("GET", "/sync").status_code


def test_a_session_expires_after_90_idle_days(server, dana):
    server.advance_clock(days=90)

    assert get_sync_status(dana) == 401


def test_use_extends_a_session(server, dana):
    server.advance_clock(days=89)
    get_sync_status(dana)
    server.advance_clock(days=89)

    assert get_sync_status(dana) == 200


def test_expired_sessions_are_purged(server, dana):
    server.advance_clock(days=90)

    with Session(server.context.engine) as session:
        assert session.exec(select(UserSession)).all() == []


def test_signing_out_revokes_only_that_session(server, dana):
    tablet = start_second_session(server, dana)

    dana.send_request("DELETE", "/auth/session")

    assert (get_sync_status(dana), get_sync_status(tablet)) == (401, 200)


def test_signing_out_everywhere_revokes_all_sessions_of_that_user(server, dana, sam):
    tablet = start_second_session(server, dana)

    dana.send_request("DELETE", "/auth/sessions")

    assert [get_sync_status(account) for account in (dana, tablet, sam)] == [401, 401, 200]


@pytest.mark.parametrize("header", [None, "Bearer", "Bearer not-a-token", "Basic ZGFuYQ=="])
def test_a_missing_or_malformed_token_is_unauthenticated(server, header):
    response = server.http.get("/sync", headers={"Authorization": header} if header else {})

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


def test_a_token_is_refused_under_another_secret_key(start_server, dana):
    other_server = start_server(settings={"secret_key": "another-key"})

    assert get_sync_status(dana.connect_to(other_server)) == 401
