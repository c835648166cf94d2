"""The bodies of the Apple and Google sign-in endpoints."""

from typing import Literal

from pydantic import Field

from porchlight.accounts.models import ProviderName
from porchlight.accounts.schemas import SessionReply
from porchlight.core.schemas import ApiModel

UNRESERVED_CHARACTERS = r"^[A-Za-z0-9._~-]+$"


class ProviderConfig(ApiModel):
    """What the app needs to build a provider's authorization request."""

    name: ProviderName
    authorization_url: str
    client_id: str
    redirect_uri: str
    return_url: str = Field(description="The app's URL, to which `redirectUri` relays the result.")
    scopes: list[str]
    uses_pkce: bool
    parameters: dict[str, str]


class OAuthRequest(ApiModel):
    provider: ProviderName
    code: str = Field(max_length=2048, pattern=r"^[\x20-\x7e]+$")
    nonce_secret: str = Field(
        min_length=32,
        max_length=128,
        pattern=UNRESERVED_CHARACTERS,
        description="The string whose hexadecimal SHA-256 was the request's nonce.",
    )
    code_verifier: str | None = Field(default=None, max_length=128, pattern=UNRESERVED_CHARACTERS)
    name: str | None = Field(
        default=None, max_length=200, description="The name that Apple's callback relayed."
    )


class SignedInReply(SessionReply):
    status: Literal["signed_in"]


class EmailCodeReply(ApiModel):
    """The provider does not vouch for `email`, so a code was sent to it."""

    status: Literal["email_code_required"]
    email: str
    ticket: str


class OAuthVerifyRequest(ApiModel):
    ticket: str = Field(max_length=8192, pattern=r"^[A-Za-z0-9_=-]+$")
    secret: str = Field(max_length=200, description="The 6-digit code.")
