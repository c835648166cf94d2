from datetime import timedelta

import pytest
from joserfc.jwk import OctKey, RSAKey

from tests.accounts.provider_flow import authorize_request, sign_in_with
from tests.support.server import START_TIME

each_provider = pytest.mark.parametrize("provider", ["apple", "google"])


@each_provider
@pytest.mark.parametrize(
    ("claim", "value"),
    [
        ("aud", "another-client"),
        ("aud", []),
        ("aud", None),
        ("azp", "another-client"),
        ("iss", "another-issuer"),
        ("iss", None),
        ("nonce", "another-nonce"),
        ("nonce", None),
        ("sub", ""),
        ("exp", START_TIME - timedelta(minutes=2)),
        ("exp", None),
    ],
)
def test_a_wrong_claim_is_refused(server, provider, claim, value):
    getattr(server.openid_provider, provider).claim_overrides = {claim: value}

    error = sign_in_with(server, provider).json()

    assert error["code"] == "provider_refused"
    assert ("expired" if claim == "exp" and value else claim) in error["detail"]


def test_a_wrong_audience_is_refused_although_azp_matches(server):
    google = server.openid_provider.google
    google.claim_overrides = {"aud": "another-client", "azp": google.client_id}

    assert sign_in_with(server, "google").json()["code"] == "provider_refused"


def test_a_wrong_signature_is_refused(server):
    server.openid_provider.google.unpublished_key = RSAKey.generate_key(2048)

    assert "bad_signature" in sign_in_with(server, "google").json()["detail"]


def test_an_algorithm_other_than_rs256_is_refused(server):
    server.openid_provider.google.unpublished_key = OctKey.generate_key(256)

    assert sign_in_with(server, "google").json()["code"] == "provider_refused"


@each_provider
def test_a_code_is_useless_without_its_nonce_secret(server, provider):
    body = authorize_request(server, provider) | {"nonceSecret": "0" * 64}

    assert server.http.post("/auth/oauth", json=body).json()["code"] == "provider_refused"


def test_googles_code_is_useless_without_its_verifier(server):
    body = authorize_request(server, "google") | {"codeVerifier": "0" * 64}

    assert server.http.post("/auth/oauth", json=body).json()["code"] == "provider_refused"


def test_a_code_works_once(server):
    body = authorize_request(server, "apple")

    statuses = [server.http.post("/auth/oauth", json=body).status_code for _ in range(2)]

    assert statuses == [200, 400]


def test_a_provider_outage_is_reported_as_one(server):
    body = authorize_request(server, "apple")
    server.openid_provider.apple.is_available = False

    response = server.http.post("/auth/oauth", json=body)

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")


@pytest.fixture
def cached_server(start_server):
    """A server of its own, which has fetched Google's keys once."""
    running_server = start_server()
    assert sign_in_with(running_server, "google").status_code == 200
    return running_server


def test_keys_are_cached_within_their_max_age(cached_server):
    cached_server.advance_clock(minutes=5)

    sign_in_with(cached_server, "google")

    assert cached_server.openid_provider.google.key_request_count == 1


def test_keys_are_fetched_again_after_their_max_age(cached_server):
    cached_server.advance_clock(minutes=10)

    sign_in_with(cached_server, "google")

    assert cached_server.openid_provider.google.key_request_count == 2


def test_a_rotated_key_is_fetched_before_the_cache_expires(cached_server):
    cached_server.advance_clock(minutes=1)
    cached_server.openid_provider.google.rotate_key()

    assert sign_in_with(cached_server, "google").status_code == 200


def test_unknown_key_ids_cause_at_most_one_fetch_a_minute(cached_server):
    google = cached_server.openid_provider.google
    google.rotate_key()

    assert sign_in_with(cached_server, "google").json()["code"] == "provider_refused"
    assert google.key_request_count == 1
