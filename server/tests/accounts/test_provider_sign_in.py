import pytest
from sqlmodel import Session, select

from porchlight.accounts.models import ProviderIdentity
from porchlight.core.crypto import decrypt_text
from tests.accounts.provider_flow import (
    GMAIL_ADDRESS,
    authorize_request,
    create_provider_account,
    follow_authorization,
    read_code,
    sign_in_with,
)
from tests.support.concurrency import run_concurrently

each_provider = pytest.mark.parametrize("provider", ["apple", "google"])


def verify_ticket(server, ticket, secret):
    return server.http.post("/auth/oauth/verify", json={"ticket": ticket, "secret": secret})


def list_identities(server):
    with Session(server.context.engine) as session:
        return session.exec(select(ProviderIdentity)).all()


@each_provider
def test_a_first_sign_in_creates_an_account_with_the_providers_name(server, provider):
    account = create_provider_account(server, provider, name="Zoë & Jo+")

    [user] = account.list_rows("user")
    assert (user["email"], user["displayName"]) == (GMAIL_ADDRESS, "Zoë & Jo+")


def test_an_overlong_name_is_left_for_onboarding(server):
    account = create_provider_account(server, "apple", name="x" * 41)

    assert account.list_rows("user")[0]["displayName"] == ""


@each_provider
def test_the_subject_identifies_a_user_whose_address_changed(server, provider):
    account = create_provider_account(server, provider)
    getattr(server.openid_provider, provider).claim_overrides = {"email": "moved@example.com"}

    assert sign_in_with(server, provider).json()["userId"] == account.id


def test_a_trusted_address_signs_in_to_its_existing_account(server, dana):
    assert sign_in_with(server, "apple", email="Dana@Example.com").json()["userId"] == dana.id


def test_signing_in_keeps_the_existing_name(server, dana):
    sign_in_with(server, "apple", email=dana.email, name="Other")

    assert dana.list_rows("user")[0]["displayName"] == "Dana"


def test_google_is_trusted_for_a_workspace_address(server, dana):
    server.openid_provider.google.claim_overrides = {"hd": "example.com"}

    assert sign_in_with(server, "google", email=dana.email).json()["userId"] == dana.id


def test_apples_verified_claim_can_be_a_boolean(server):
    server.openid_provider.apple.claim_overrides = {"email_verified": True}

    assert sign_in_with(server, "apple").json()["status"] == "signed_in"


@pytest.mark.parametrize(
    ("provider", "is_email_verified"), [("apple", False), ("google", False), ("google", True)]
)
def test_an_untrusted_address_gets_no_access_to_its_account(
    server, dana, provider, is_email_verified
):
    response = sign_in_with(server, provider, email=dana.email, is_email_verified=is_email_verified)

    assert response.json().keys() == {"status", "email", "ticket"}
    assert list_identities(server) == []


def test_an_untrusted_address_without_an_account_needs_a_code_too(server):
    reply = sign_in_with(server, "google", email="new@example.com").json()

    assert reply["status"] == "email_code_required"


def test_the_emailed_code_finishes_an_untrusted_sign_in(server, dana):
    ticket = sign_in_with(server, "google", email=dana.email).json()["ticket"]

    response = verify_ticket(server, ticket, read_code(server, dana.email))

    assert response.json()["userId"] == dana.id


def test_the_code_is_needed_only_once(server, dana):
    ticket = sign_in_with(server, "google", email=dana.email).json()["ticket"]
    verify_ticket(server, ticket, read_code(server, dana.email))

    assert sign_in_with(server, "google", email=dana.email).json()["userId"] == dana.id


def test_the_code_of_another_address_does_not_redeem_a_ticket(server, dana, sam):
    ticket = sign_in_with(server, "google", email=dana.email).json()["ticket"]
    server.http.post("/auth/email", json={"email": sam.email})

    response = verify_ticket(server, ticket, read_code(server, sam.email))

    assert response.json()["code"] == "wrong_code"


def test_an_email_sign_in_does_not_link_a_waiting_identity(server, dana):
    sign_in_with(server, "google", email=dana.email)
    body = {"email": dana.email, "secret": read_code(server, dana.email)}

    assert server.http.post("/auth/verify", json=body).status_code == 200
    assert list_identities(server) == []


def test_a_ticket_expires_after_an_hour(server, dana):
    ticket = sign_in_with(server, "google", email=dana.email).json()["ticket"]
    server.advance_clock(hours=1)
    server.http.post("/auth/email", json={"email": dana.email})

    response = verify_ticket(server, ticket, read_code(server, dana.email))

    assert response.json()["code"] == "ticket_expired"


def test_an_altered_ticket_is_refused(server, dana):
    ticket = sign_in_with(server, "google", email=dana.email).json()["ticket"]

    response = verify_ticket(server, ticket[::-1], read_code(server, dana.email))

    assert response.json()["code"] == "ticket_expired"


def test_a_token_without_an_address_suggests_email_sign_in(server):
    server.openid_provider.apple.claim_overrides = {"email": None}

    assert sign_in_with(server, "apple").json()["code"] == "provider_email_missing"


def test_racing_first_sign_ins_share_one_account(server):
    bodies = [authorize_request(server, "google") for _ in range(4)]

    responses = run_concurrently(
        [lambda body=body: server.http.post("/auth/oauth", json=body) for body in bodies]
    )

    assert len({response.json()["userId"] for response in responses}) == 1


def test_apples_refresh_token_is_stored_encrypted(server):
    sign_in_with(server, "apple")

    [identity] = list_identities(server)
    [refresh_token] = server.openid_provider.apple.refresh_tokens
    assert decrypt_text(server.context.settings, identity.refresh_token_ciphertext) == refresh_token


@pytest.mark.parametrize(
    ("provider", "error"), [("apple", "user_cancelled_authorize"), ("google", "access_denied")]
)
def test_a_cancelled_prompt_is_relayed_to_the_app(server, provider, error):
    query = follow_authorization(server, provider, "secret", "verifier", action="cancel")

    assert query == {"state": "app-state", "error": error}


def test_the_callback_redirects_only_to_the_apps_url(server):
    parameters = {"code": "a&b", "state": "\r\nX: y", "redirect_uri": server.url}

    response = server.http.get("/auth/google/callback", params=parameters)

    assert response.headers["Location"] == "porchlight://oauth?code=a%26b&state=%0D%0AX%3A%20y"


def test_the_callback_ignores_a_malformed_apple_user(server):
    response = server.http.post("/auth/apple/callback", data={"code": "c", "user": "{"})

    assert response.headers["Location"] == "porchlight://oauth?code=c"


def test_a_server_without_providers_lists_none(start_server):
    assert start_server(identity_providers={}).http.get("/auth/providers").json() == []


def test_an_unconfigured_provider_is_refused(server, start_server):
    body = authorize_request(server, "google")

    response = start_server(identity_providers={}).http.post("/auth/oauth", json=body)

    assert response.json()["code"] == "provider_not_configured"
