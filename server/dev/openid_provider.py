"""A local OpenID provider that stands in for Apple and Google. It signs in whoever is typed."""

from dataclasses import replace

import httpx2
from fastapi import APIRouter
from joserfc.jwk import ECKey

from dev.openid_issuer import LocalIssuer
from dev.openid_routes import create_issuer_router
from porchlight.accounts.identity_providers import AppleProvider, GoogleProvider, IdentityProviders
from porchlight.accounts.models import ProviderName
from porchlight.accounts.openid_client import ProviderEndpoints
from porchlight.core.clock import Clock
from porchlight.core.settings import Settings

PATH_PREFIX = "/dev/openid"
GOOGLE_CLIENT_SECRET = "local-google-secret"


class LocalOpenIdProvider:
    """Serves both issuers from the dev server, and points the product's real clients at them."""

    def __init__(self, settings: Settings, clock: Clock) -> None:
        apple_key = ECKey.generate_key("P-256")
        self.apple = _create_issuer(settings, clock, ProviderName.APPLE, apple_key)
        self.google = _create_issuer(settings, clock, ProviderName.GOOGLE, GOOGLE_CLIENT_SECRET)

        self.router = APIRouter(prefix=PATH_PREFIX)
        for issuer in (self.apple, self.google):
            self.router.include_router(create_issuer_router(issuer), prefix=f"/{issuer.name}")

        http = httpx2.Client(trust_env=False, timeout=30)
        self.identity_providers: IdentityProviders = {
            ProviderName.APPLE: AppleProvider(
                self.apple.client_id,
                replace(_build_endpoints(self.apple), revocation_url=f"{self.apple.url}/revoke"),
                http,
                team_id="LOCALTEAM",
                key_id="LOCALKEY",
                private_key=apple_key.as_pem(private=True).decode(),
            ),
            ProviderName.GOOGLE: GoogleProvider(
                self.google.client_id,
                _build_endpoints(self.google),
                http,
                secret=GOOGLE_CLIENT_SECRET,
            ),
        }


def _create_issuer(
    settings: Settings, clock: Clock, name: ProviderName, client_credential: str | ECKey
) -> LocalIssuer:
    return LocalIssuer(
        name=name,
        url=f"{settings.public_url}{PATH_PREFIX}/{name}",
        client_id=f"porchlight-{name}-client",
        client_credential=client_credential,
        redirect_uri=f"{settings.public_url}/auth/{name}/callback",
        clock=clock,
    )


def _build_endpoints(issuer: LocalIssuer) -> ProviderEndpoints:
    return ProviderEndpoints(
        issuers=(issuer.url,),
        authorization_url=f"{issuer.url}/authorize",
        token_url=f"{issuer.url}/token",
        keys_url=f"{issuer.url}/keys",
    )
