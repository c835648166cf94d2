"""The state and the token logic of one local OpenID issuer."""

import hashlib
import secrets
from dataclasses import dataclass, field
from datetime import timedelta
from functools import cached_property
from typing import Any

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import ECKey, OctKey, RSAKey

from porchlight.accounts.models import ProviderName
from porchlight.core.clock import Clock

ID_TOKEN_LIFETIME = timedelta(minutes=10)


@dataclass(frozen=True)
class Grant:
    email: str
    name: str
    is_email_verified: bool
    nonce: str
    code_challenge: str | None


@dataclass
class LocalIssuer:
    name: ProviderName
    url: str
    client_id: str
    client_credential: str | ECKey
    """Google's client secret, or the key that signs Apple's."""
    redirect_uri: str
    clock: Clock

    is_available: bool = True
    claim_overrides: dict[str, Any] = field(default_factory=dict)
    """Replaces claims in the next ID tokens. None removes a claim."""
    unpublished_key: RSAKey | OctKey | None = None
    """When set, signs ID tokens under the id of the published key."""
    key_request_count: int = 0
    refresh_tokens: set[str] = field(default_factory=set)
    """Issued, and not revoked."""
    _grants: dict[str, Grant] = field(default_factory=dict)

    @cached_property
    def signing_key(self) -> RSAKey:
        return RSAKey.generate_key(2048, auto_kid=True)

    def rotate_key(self) -> None:
        self.signing_key = RSAKey.generate_key(2048, auto_kid=True)

    def issue_code(self, grant: Grant) -> str:
        code = secrets.token_urlsafe(24)
        self._grants[code] = grant
        return code

    def redeem_code(self, code: str, code_verifier: str | None) -> dict[str, str] | None:
        """Returns the token response, or None if `code` is spent or fails the PKCE check."""
        grant = self._grants.pop(code, None)
        code_challenge = create_s256_code_challenge(code_verifier) if code_verifier else None
        if grant is None or grant.code_challenge != code_challenge:
            return None
        tokens = {
            "access_token": secrets.token_urlsafe(24),
            "token_type": "Bearer",
            "id_token": self._sign_id_token(grant),
        }
        if self.name == ProviderName.APPLE:
            tokens["refresh_token"] = secrets.token_urlsafe(24)
            self.refresh_tokens.add(tokens["refresh_token"])
        return tokens

    def is_client_valid(self, client_id: str, client_secret: str) -> bool:
        if client_id != self.client_id:
            return False
        if isinstance(self.client_credential, str):
            return client_secret == self.client_credential
        registry = jwt.JWTClaimsRegistry(
            now=int(self.clock.get_now().timestamp()),
            iss={"essential": True},
            iat={"essential": True},
            exp={"essential": True},
            sub={"essential": True, "value": self.client_id},
            aud={"essential": True, "value": self.url},
        )
        try:
            registry.validate(jwt.decode(client_secret, self.client_credential, ["ES256"]).claims)
        except JoseError:
            return False
        return True

    def _sign_id_token(self, grant: Grant) -> str:
        now = self.clock.get_now()
        claims: dict[str, Any] = {
            "iss": self.url,
            "aud": self.client_id,
            "sub": hashlib.sha256(f"{self.name}:{grant.email.lower()}".encode()).hexdigest()[:21],
            "iat": now,
            "exp": now + ID_TOKEN_LIFETIME,
            "nonce": grant.nonce,
            "email": grant.email,
        }
        if self.name == ProviderName.APPLE:
            claims["email_verified"] = str(grant.is_email_verified).lower()
        else:
            claims |= {"email_verified": grant.is_email_verified, "given_name": grant.name}
        claims |= self.claim_overrides
        key = self.unpublished_key or self.signing_key
        algorithm = "HS256" if isinstance(key, OctKey) else "RS256"
        return jwt.encode(
            {"alg": algorithm, "kid": self.signing_key.kid},
            {name: value for name, value in claims.items() if value is not None},
            key,
        )
