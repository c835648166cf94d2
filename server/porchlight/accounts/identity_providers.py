"""The OpenID providers that users can sign in with."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import Any, ClassVar

import httpx2
from joserfc import jwt
from joserfc.jwk import ECKey

from porchlight.accounts.models import ProviderName
from porchlight.accounts.openid_client import IdentityProvider, ProviderEndpoints
from porchlight.core.settings import Settings

REQUEST_TIMEOUT_SECONDS = 10
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)

APPLE_ENDPOINTS = ProviderEndpoints(
    issuers=("https://appleid.apple.com",),
    authorization_url="https://appleid.apple.com/auth/authorize",
    token_url="https://appleid.apple.com/auth/token",
    keys_url="https://appleid.apple.com/auth/keys",
    revocation_url="https://appleid.apple.com/auth/revoke",
)
GOOGLE_ENDPOINTS = ProviderEndpoints(
    issuers=("https://accounts.google.com", "accounts.google.com"),
    authorization_url="https://accounts.google.com/o/oauth2/v2/auth",
    token_url="https://oauth2.googleapis.com/token",
    keys_url="https://www.googleapis.com/oauth2/v3/certs",
)

IdentityProviders = Mapping[ProviderName, IdentityProvider]


class AppleProvider(IdentityProvider):
    name = ProviderName.APPLE
    scopes = ("name", "email")
    uses_pkce = False
    # Apple requires form_post whenever scopes are requested.
    authorization_parameters: ClassVar[Mapping[str, str]] = {"response_mode": "form_post"}

    def __init__(
        self,
        services_id: str,
        endpoints: ProviderEndpoints,
        http: httpx2.Client,
        *,
        team_id: str,
        key_id: str,
        private_key: str,
    ) -> None:
        super().__init__(services_id, endpoints, http)
        self._team_id = team_id
        self._key_id = key_id
        try:
            # Environment files commonly hold a PEM on one line, with escaped line breaks.
            self._private_key = ECKey.import_key(private_key.replace("\\n", "\n"))
        except ValueError:
            raise ValueError("APPLE_PRIVATE_KEY must be the contents of the .p8 file") from None

    def create_client_secret(self, now: datetime) -> str:
        claims = {
            "iss": self._team_id,
            "sub": self.client_id,
            "aud": self.endpoints.issuers[0],
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode({"alg": "ES256", "kid": self._key_id}, claims, self._private_key)

    def is_email_trusted(self, claims: Mapping[str, Any]) -> bool:
        return _is_email_verified(claims)


class GoogleProvider(IdentityProvider):
    name = ProviderName.GOOGLE
    scopes = ("openid", "email", "profile")
    uses_pkce = True
    authorization_parameters: ClassVar[Mapping[str, str]] = {"prompt": "select_account"}

    def __init__(
        self, client_id: str, endpoints: ProviderEndpoints, http: httpx2.Client, *, secret: str
    ) -> None:
        super().__init__(client_id, endpoints, http)
        self._secret = secret

    def create_client_secret(self, now: datetime) -> str:
        return self._secret

    def is_email_trusted(self, claims: Mapping[str, Any]) -> bool:
        """Google is authoritative only for mailboxes that it hosts; others can change owner."""
        is_hosted = claims.get("email", "").lower().endswith("@gmail.com") or bool(claims.get("hd"))
        return is_hosted and _is_email_verified(claims)


def create_identity_providers(settings: Settings) -> IdentityProviders:
    """Creates the providers that `settings` configures."""
    http = httpx2.Client(timeout=REQUEST_TIMEOUT_SECONDS)
    providers: dict[ProviderName, IdentityProvider] = {}
    if (
        settings.apple_services_id
        and settings.apple_team_id
        and settings.apple_key_id
        and settings.apple_private_key
    ):
        providers[ProviderName.APPLE] = AppleProvider(
            settings.apple_services_id,
            APPLE_ENDPOINTS,
            http,
            team_id=settings.apple_team_id,
            key_id=settings.apple_key_id,
            private_key=settings.apple_private_key.get_secret_value(),
        )
    if settings.google_client_id and settings.google_client_secret:
        providers[ProviderName.GOOGLE] = GoogleProvider(
            settings.google_client_id,
            GOOGLE_ENDPOINTS,
            http,
            secret=settings.google_client_secret.get_secret_value(),
        )
    return providers


def _is_email_verified(claims: Mapping[str, Any]) -> bool:
    """The claim `email_verified` is a boolean or a string."""
    return claims.get("email_verified") in (True, "true")
