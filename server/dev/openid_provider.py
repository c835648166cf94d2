"""A local OpenID provider that stands in for Apple and Google."""

from fastapi import APIRouter

from porchlight.accounts.identity_providers import IdentityProviders
from porchlight.core.clock import Clock
from porchlight.core.settings import Settings


class LocalOpenIdProvider:
    def __init__(self, settings: Settings, clock: Clock) -> None:
        self.router = APIRouter()
        self.identity_providers: IdentityProviders = {}
