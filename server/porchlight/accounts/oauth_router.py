"""Sign-in with Apple and Google."""

from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from urllib.parse import quote, urlencode

from fastapi import APIRouter, Form, Query
from fastapi.responses import RedirectResponse
from pydantic import AliasPath, BaseModel, Field, ValidationError

from porchlight.accounts.identity_providers import IdentityProviders
from porchlight.accounts.models import ProviderName
from porchlight.accounts.oauth_schemas import (
    EmailCodeReply,
    OAuthRequest,
    OAuthVerifyRequest,
    ProviderConfig,
    SignedInReply,
)
from porchlight.accounts.provider_sign_in import redeem_ticket, sign_in_with_identity
from porchlight.core.context import ClientAddress, CurrentContext
from porchlight.core.errors import NotFoundError
from porchlight.core.rate_limits import RateLimit, enforce_rate_limit
from porchlight.core.settings import Settings

EXCHANGES_PER_CLIENT = RateLimit("code_exchanges_per_client", 120, timedelta(hours=1))


class CallbackParameters(BaseModel):
    code: str | None = Field(default=None, max_length=2048)
    state: str | None = Field(default=None, max_length=200)
    error: str | None = Field(default=None, max_length=200)
    user: str | None = Field(default=None, max_length=2048)
    """The JSON of an `AppleUser`, which Apple sends at the first authorization only."""


class AppleUser(BaseModel):
    first_name: str = Field(validation_alias=AliasPath("name", "firstName"), max_length=200)


def create_oauth_router(providers: IdentityProviders) -> APIRouter:
    router = APIRouter(prefix="/auth")

    @router.get("/providers")
    async def list_providers(context: CurrentContext) -> list[ProviderConfig]:
        """Lists the providers that this server is configured for."""
        return [
            ProviderConfig(
                name=provider.name,
                authorization_url=provider.endpoints.authorization_url,
                client_id=provider.client_id,
                redirect_uri=_build_redirect_uri(context.settings, provider.name),
                return_url=_build_return_url(context.settings),
                scopes=list(provider.scopes),
                uses_pkce=provider.uses_pkce,
                parameters=dict(provider.authorization_parameters),
            )
            for provider in providers.values()
        ]

    @router.get("/google/callback", include_in_schema=False)
    async def relay_google_callback(
        context: CurrentContext, parameters: Annotated[CallbackParameters, Query()]
    ) -> RedirectResponse:
        return _redirect_to_app(context.settings, parameters)

    @router.post("/apple/callback", include_in_schema=False)
    async def relay_apple_callback(
        context: CurrentContext, parameters: Annotated[CallbackParameters, Form()]
    ) -> RedirectResponse:
        return _redirect_to_app(context.settings, parameters)

    @router.post("/oauth")
    def sign_in_with_provider(
        context: CurrentContext, client_address: ClientAddress, body: OAuthRequest
    ) -> SignedInReply | EmailCodeReply:
        """Exchanges a provider's code for a session, creating the account if needed."""
        provider = providers.get(body.provider)
        if provider is None:
            raise NotFoundError(
                "provider_not_configured",
                detail=f"The server has no settings for the provider {body.provider}",
                message="That way of signing in isn’t available. Continue with email instead.",
            )
        enforce_rate_limit(context, EXCHANGES_PER_CLIENT, client_address)
        identity = provider.redeem_code(
            body.code,
            redirect_uri=_build_redirect_uri(context.settings, provider.name),
            nonce_secret=body.nonce_secret,
            code_verifier=body.code_verifier,
            now=context.clock.get_now(),
        )
        identity.name = identity.name or body.name
        return sign_in_with_identity(context, identity, client_address)

    @router.post("/oauth/verify")
    def verify_provider_email(
        context: CurrentContext, client_address: ClientAddress, body: OAuthVerifyRequest
    ) -> SignedInReply:
        """Finishes a sign-in to which `POST /auth/oauth` replied `email_code_required`."""
        return redeem_ticket(context, body.ticket, body.secret, client_address)

    return router


def _build_redirect_uri(settings: Settings, provider_name: ProviderName) -> str:
    return f"{settings.public_url}/auth/{provider_name}/callback"


def _build_return_url(settings: Settings) -> str:
    return f"{settings.app_url}oauth"


def _redirect_to_app(settings: Settings, parameters: CallbackParameters) -> RedirectResponse:
    """Consumes nothing: the code is useless without the nonce secret that the app holds."""
    query = parameters.model_dump(exclude={"user"}, exclude_none=True)
    if name := _parse_first_name(parameters.user):
        query["name"] = name
    return RedirectResponse(
        f"{_build_return_url(settings)}?{urlencode(query, quote_via=quote)}",
        HTTPStatus.SEE_OTHER,
        headers={"Cache-Control": "no-store", "Referrer-Policy": "no-referrer"},
    )


def _parse_first_name(user_json: str | None) -> str | None:
    try:
        return AppleUser.model_validate_json(user_json or "").first_name
    except ValidationError:
        return None
