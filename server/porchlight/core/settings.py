"""Typed settings, read from environment variables of the same names."""

from typing import Literal, Self

from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_MARKERS = ("change", "example", "placeholder", "secret")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=2)
    secret_key: SecretStr
    public_url: str
    """The origin at which phones and email links reach this server."""
    app_url: str = "porchlight://"
    """The prefix of links that open the app."""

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
