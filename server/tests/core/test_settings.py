import secrets

import pytest
from joserfc.jwk import ECKey
from pydantic import ValidationError

from porchlight.accounts.identity_providers import create_identity_providers
from porchlight.core.settings import ProductionSettings

PRIVATE_KEY = ECKey.generate_key("P-256").as_pem(private=True).decode()
APPLE_VARIABLES = {
    "APPLE_SERVICES_ID": "app.porchlight.sign-in",
    "APPLE_TEAM_ID": "TEAM123456",
    "APPLE_KEY_ID": "KEY1234567",
    "APPLE_PRIVATE_KEY": PRIVATE_KEY,
}
GOOGLE_VARIABLES = {"GOOGLE_CLIENT_ID": "client", "GOOGLE_CLIENT_SECRET": "value"}


@pytest.fixture
def load_settings(monkeypatch):
    """Loads the production settings from a valid environment, changed by the arguments."""
    for name in ProductionSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)

    def load_with_variables(**changes):
        variables = {
            "DATABASE_URL": "postgresql:///unused",
            "SECRET_KEY": secrets.token_hex(32),
            "PUBLIC_URL": "https://porchlight.test/",
            "SMTP_HOST": "mail.porchlight.test",
            "EMAIL_FROM": "hello@porchlight.test",
        }
        for name, value in (variables | changes).items():
            monkeypatch.setenv(name, value)
        return ProductionSettings()

    return load_with_variables


def test_the_public_url_loses_its_trailing_slash(load_settings):
    assert load_settings().public_url == "https://porchlight.test"


@pytest.mark.parametrize(
    "secret",
    ["", "development-only", "ab" * 32, "please-change-this-0123456789-abcdefghij"],
    ids=["missing", "short", "repetitive", "placeholder"],
)
def test_a_weak_secret_key_is_refused(load_settings, secret):
    with pytest.raises(ValidationError, match=r"(?i)secret_key"):
        load_settings(SECRET_KEY=secret)


def test_a_refusal_does_not_print_the_secret_key(load_settings):
    with pytest.raises(ValidationError) as refusal:
        load_settings(SECRET_KEY="k3y-too-short")

    assert "k3y-too-short" not in str(refusal.value)


def test_a_public_url_without_https_is_refused(load_settings):
    with pytest.raises(ValidationError, match="PUBLIC_URL"):
        load_settings(PUBLIC_URL="http://porchlight.test")


@pytest.mark.parametrize("name", ["SMTP_HOST", "EMAIL_FROM"])
def test_missing_email_settings_are_refused(load_settings, name):
    with pytest.raises(ValidationError, match=name):
        load_settings(**{name: ""})


@pytest.mark.parametrize("name", [*APPLE_VARIABLES, *GOOGLE_VARIABLES])
def test_a_partly_configured_provider_is_refused(load_settings, name):
    with pytest.raises(ValidationError, match=name):
        load_settings(**APPLE_VARIABLES | GOOGLE_VARIABLES | {name: ""})


@pytest.mark.parametrize(
    ("variables", "expected_names"),
    [
        ({"APPLE_TEAM_ID": "TEAM123456"}, []),
        (GOOGLE_VARIABLES, ["google"]),
        (APPLE_VARIABLES, ["apple"]),
        (APPLE_VARIABLES | {"APPLE_PRIVATE_KEY": PRIVATE_KEY.replace("\n", "\\n")}, ["apple"]),
    ],
    ids=["team id only", "google", "apple", "apple key on one line"],
)
def test_only_configured_providers_are_created(load_settings, variables, expected_names):
    assert list(create_identity_providers(load_settings(**variables))) == expected_names


def test_an_unreadable_apple_key_is_refused_by_name(load_settings):
    settings = load_settings(**APPLE_VARIABLES | {"APPLE_PRIVATE_KEY": "AuthKey.p8"})

    with pytest.raises(ValueError, match="APPLE_PRIVATE_KEY"):
        create_identity_providers(settings)


def test_fingerprints_are_split_and_upper_cased(load_settings):
    first, second = ":".join(["ab"] * 32), ":".join(["0C"] * 32)

    settings = load_settings(ANDROID_CERTIFICATE_FINGERPRINTS=f"{first}, {second}")

    assert settings.android_certificate_fingerprints == [first.upper(), second]


def test_a_sha1_fingerprint_is_refused(load_settings):
    with pytest.raises(ValidationError, match="32 hexadecimal bytes"):
        load_settings(ANDROID_CERTIFICATE_FINGERPRINTS=":".join(["AB"] * 20))
