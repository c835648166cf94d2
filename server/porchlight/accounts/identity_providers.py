"""The OpenID providers that users can sign in with."""

from collections.abc import Mapping

from porchlight.core.settings import Settings


class IdentityProvider:
    pass


IdentityProviders = Mapping[str, IdentityProvider]


def create_identity_providers(settings: Settings) -> IdentityProviders:
    return {}
