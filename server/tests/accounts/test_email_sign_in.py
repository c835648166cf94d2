import re

import pytest
from sqlmodel import Session, select

from porchlight.accounts.models import SignInChallenge
from porchlight.core.email_outbox import QueuedEmail
from tests.support.concurrency import run_concurrently

ADDRESS = "new@example.com"


def request_email(server, address=ADDRESS):
    return server.http.post("/auth/email", json={"email": address})


def request_secrets(server, address=ADDRESS):
    request_email(server, address)
    text = server.read_emails(address)[-1].text
    return re.search(r"^\d{6}$", text, re.MULTILINE)[0], re.search(r"#(\w+)", text)[1]


def verify_secret(server, secret, address=ADDRESS):
    return server.http.post("/auth/verify", json={"email": address, "secret": secret})


def test_the_code_starts_a_session(server):
    code, _ = request_secrets(server)

    token = verify_secret(server, code).json()["token"]

    reply = server.http.get("/sync", headers={"Authorization": f"Bearer {token}"}).json()
    assert reply["rows"]["user"][0]["email"] == ADDRESS


def test_the_link_token_starts_a_session(server):
    _, token = request_secrets(server)

    assert verify_secret(server, token).status_code == 200


def test_a_returning_user_gets_the_same_account(server, dana):
    code, _ = request_secrets(server, dana.email)

    assert verify_secret(server, code, "  DANA@Example.com ").json()["userId"] == dana.id


@pytest.mark.parametrize(
    "retype",
    [
        lambda code: f" {code[:3]} {code[3:]}\n",
        lambda code: f"{code[:3]}-{code[3:]}",
        lambda code: code.translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")),
    ],
    ids=["spaces", "dash", "arabic digits"],
)
def test_the_code_is_accepted_as_people_type_it(server, retype):
    code, _ = request_secrets(server)

    assert verify_secret(server, retype(code)).status_code == 200


def test_a_secret_works_once(server):
    code, token = request_secrets(server)
    verify_secret(server, code)

    assert verify_secret(server, token).json()["code"] == "code_expired"


def test_racing_redemptions_have_one_winner(server):
    code, _ = request_secrets(server)

    responses = run_concurrently([lambda: verify_secret(server, code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_a_secret_expires_after_15_minutes(server):
    code, _ = request_secrets(server)
    server.advance_clock(minutes=15)

    assert verify_secret(server, code).json()["code"] == "code_expired"


def test_a_secret_is_refused_for_another_address(server):
    _, token = request_secrets(server)
    request_secrets(server, "other@example.com")

    assert verify_secret(server, token, "other@example.com").json()["code"] == "wrong_code"


def test_five_wrong_codes_end_the_challenge(server):
    code, _ = request_secrets(server)
    for _ in range(5):
        verify_secret(server, "wrong")

    assert verify_secret(server, code).json()["code"] == "code_expired"


def test_an_earlier_email_still_works_after_a_resend(server):
    first_code, _ = request_secrets(server)
    request_secrets(server)

    assert verify_secret(server, first_code).status_code == 200


def test_opening_the_link_consumes_nothing(server):
    _, token = request_secrets(server)

    assert "Open Porchlight" in server.http.get(f"/sign-in#{token}").text
    assert verify_secret(server, token).status_code == 200


def test_the_reply_does_not_reveal_an_account(server, dana):
    known, unknown = request_email(server, dana.email), request_email(server)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_the_database_holds_no_readable_token(server):
    request_email(server)
    with Session(server.context.engine) as session:
        stored_rows = [
            session.exec(select(model)).one() for model in (SignInChallenge, QueuedEmail)
        ]

    token = re.search(r"#(\w+)", server.read_emails(ADDRESS)[0].text)[1]

    assert token not in repr(stored_rows)


def test_the_sixth_email_in_15_minutes_is_refused(server):
    statuses = [request_email(server).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_the_email_limit_resets_after_its_window(server):
    for _ in range(6):
        request_email(server)
    server.advance_clock(minutes=15)

    assert request_email(server).status_code == 204


def test_a_malformed_address_is_refused_beside_its_field(server):
    error = request_email(server, "dana at example").json()

    assert (error["field"], error["message"]) == ("email", "That email doesn’t look right.")
