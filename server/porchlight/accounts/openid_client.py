"""The OpenID Connect code flow: exchanges a provider's code, and verifies its ID token."""

import hashlib
import logging
from abc import ABC, abstractmethod
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from json import JSONDecodeError
from typing import Any, ClassVar

import httpx2
from authlib.oauth2.claims import ClaimsOption
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import JoseError
from pydantic import BaseModel, ValidationError

from porchlight.accounts.models import ProviderName
from porchlight.accounts.signing_keys import SigningKeyCache
from porchlight.core.errors import ApiError, UnavailableError

CLOCK_LEEWAY_SECONDS = 60

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ProviderEndpoints:
    issuers: tuple[str, ...]
    authorization_url: str
    token_url: str
    keys_url: str
    revocation_url: str | None = None
    """When set, the refresh token is stored, and revoked there when the account is deleted."""


class VerifiedIdentity(BaseModel):
    provider: ProviderName
    subject: str
    email: str | None
    is_email_trusted: bool
    """Whether the provider vouches that the user owns `email` now."""
    name: str | None
    refresh_token: str | None


class _TokenReply(BaseModel):
    id_token: str
    refresh_token: str | None = None


class IdentityProvider(ABC):
    name: ClassVar[ProviderName]
    scopes: ClassVar[tuple[str, ...]]
    uses_pkce: ClassVar[bool]
    authorization_parameters: ClassVar[Mapping[str, str]]

    def __init__(self, client_id: str, endpoints: ProviderEndpoints, http: httpx2.Client) -> None:
        self.client_id = client_id
        self.endpoints = endpoints
        self.label = self.name.capitalize()
        self._http = http
        self._signing_keys = SigningKeyCache(http, endpoints.keys_url)

    @abstractmethod
    def create_client_secret(self, now: datetime) -> str: ...

    @abstractmethod
    def is_email_trusted(self, claims: Mapping[str, Any]) -> bool: ...

    def redeem_code(
        self,
        code: str,
        *,
        redirect_uri: str,
        nonce_secret: str,
        code_verifier: str | None,
        now: datetime,
    ) -> VerifiedIdentity:
        """The ID token's nonce must be the hexadecimal SHA-256 of `nonce_secret`."""
        form = {"grant_type": "authorization_code", "code": code, "redirect_uri": redirect_uri}
        if self.uses_pkce and code_verifier:
            form["code_verifier"] = code_verifier
        nonce = hashlib.sha256(nonce_secret.encode()).hexdigest()
        try:
            response = self._post_form(self.endpoints.token_url, form, now)
            if response.is_client_error and response.json().get("error") == "invalid_grant":
                raise self._create_refusal("The provider refused code with invalid_grant")
            tokens = _TokenReply.model_validate_json(response.raise_for_status().content)
            claims = self._verify_id_token(tokens.id_token, nonce, now)
        except JoseError as error:
            raise self._create_refusal(f"The ID token failed verification: {error}") from error
        except (httpx2.HTTPError, JSONDecodeError, ValidationError) as error:
            raise self._create_outage_error(error) from error
        return VerifiedIdentity(
            provider=self.name,
            subject=claims["sub"],
            email=claims.get("email"),
            is_email_trusted=self.is_email_trusted(claims),
            name=claims.get("given_name"),
            refresh_token=tokens.refresh_token if self.endpoints.revocation_url else None,
        )

    def revoke_refresh_token(self, refresh_token: str, now: datetime) -> None:
        """Raises `UnavailableError` unless the provider confirms the revocation."""
        if self.endpoints.revocation_url is None:
            return
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        try:
            self._post_form(self.endpoints.revocation_url, form, now).raise_for_status()
        except httpx2.HTTPError as error:
            raise self._create_outage_error(error) from error

    def _post_form(self, url: str, form: dict[str, str], now: datetime) -> httpx2.Response:
        credentials = {"client_id": self.client_id, "client_secret": self.create_client_secret(now)}
        return self._http.post(url, data=form | credentials)

    def _verify_id_token(self, id_token: str, nonce: str, now: datetime) -> Mapping[str, Any]:
        token = jwt.decode(
            id_token,
            lambda signed: self._signing_keys.get_key_set(signed.headers().get("kid"), now),
            algorithms=["RS256"],
        )
        options: dict[str, ClaimsOption] = {
            "iss": {"essential": True, "values": list(self.endpoints.issuers)},
            "sub": {"essential": True},
            "aud": {"essential": True, "value": self.client_id},
            "nonce": {"essential": True, "value": nonce},
        }
        claims = CodeIDToken(token.claims, token.header, options, {"client_id": self.client_id})
        claims.validate(now=int(now.timestamp()), leeway=CLOCK_LEEWAY_SECONDS)
        return token.claims

    def _create_refusal(self, detail: str) -> ApiError:
        return ApiError(
            "provider_refused",
            detail=detail,
            message=f"We couldn’t confirm that {self.label} sign-in. Please try again.",
        )

    def _create_outage_error(self, error: Exception) -> UnavailableError:
        cause = (
            f"HTTP {error.response.status_code}"
            if isinstance(error, httpx2.HTTPStatusError)
            else type(error).__name__
        )
        logger.warning("A request to the provider %s failed: %s", self.name, cause)
        return UnavailableError(
            "provider_unavailable",
            detail=f"A request to the provider {self.name} failed: {cause}",
            message=f"{self.label} isn’t answering. Try again, or continue with email.",
        )
