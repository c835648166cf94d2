"""Sign-in with Apple and Google."""

from fastapi import APIRouter

from porchlight.accounts.identity_providers import IdentityProviders


def create_oauth_router(providers: IdentityProviders) -> APIRouter:
    return APIRouter()
