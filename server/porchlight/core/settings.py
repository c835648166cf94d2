"""Typed settings, read from environment variables of the same names."""

import re
from typing import Annotated, Literal, Self

from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_MARKERS = ("change", "example", "placeholder", "secret")
FINGERPRINT_PATTERN = re.compile(r"[0-9A-F]{2}(:[0-9A-F]{2}){31}")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=2)
    secret_key: SecretStr
    public_url: str
    """The origin at which phones and email links reach this server."""
    app_url: str = "porchlight://"
    """The prefix of links that open the app."""
    application_id: str = "app.porchlight"
    """The iOS bundle identifier and the Android package name, for app links."""
    android_certificate_fingerprints: Annotated[list[str], NoDecode] = []
    """The SHA-256 fingerprints of the Android signing certificates, separated by commas."""

    smtp_host: str = ""
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    email_from: str = ""

    google_client_id: str | None = None
    google_client_secret: SecretStr | None = None
    apple_services_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None

    model_server_url: str | None = None
    model_name: str | None = None
    model_api_key: SecretStr | None = None
    model_reasoning_effort: str | None = None
    model_timeout_seconds: float = Field(default=30, gt=0)

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")

    @field_validator("android_certificate_fingerprints", mode="before")
    @classmethod
    def parse_fingerprints(cls, value: str | list[str]) -> list[str]:
        items = value.replace(",", " ").split() if isinstance(value, str) else value
        fingerprints = [item.upper() for item in items]
        if not all(FINGERPRINT_PATTERN.fullmatch(each) for each in fingerprints):
            raise ValueError("Each fingerprint must be 32 hexadecimal bytes separated by colons")
        return fingerprints

    @model_validator(mode="after")
    def check_provider_values(self) -> Self:
        if bool(self.google_client_id) != bool(self.google_client_secret):
            raise ValueError("GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET must be set together")
        # APPLE_TEAM_ID alone is valid: it enables app links without Apple sign-in.
        apple_values = (self.apple_services_id, self.apple_key_id, self.apple_private_key)
        if any(apple_values) and not (all(apple_values) and self.apple_team_id):
            raise ValueError(
                "Apple sign-in requires APPLE_SERVICES_ID, APPLE_TEAM_ID, APPLE_KEY_ID "
                "and APPLE_PRIVATE_KEY"
            )
        return self


class ProductionSettings(Settings):
    """Settings that refuse to load unless they are safe to serve real users with."""

    @model_validator(mode="after")
    def check_production_values(self) -> Self:
        secret = self.secret_key.get_secret_value()
        if (
            len(secret) < MIN_SECRET_LENGTH
            or len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(marker in secret.lower() for marker in PLACEHOLDER_MARKERS)
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        if not self.public_url.startswith("https://"):
            raise ValueError(f"PUBLIC_URL must start with https://, got {self.public_url!r}")
        if not self.smtp_host or not self.email_from:
            raise ValueError("SMTP_HOST and EMAIL_FROM are required to send sign-in emails")
        return self
