"""Configuration, read from environment variables or a `.env` file."""

import re
from typing import Annotated, Literal, Self

from pydantic import (
    Field,
    NameEmail,
    PositiveFloat,
    PositiveInt,
    PostgresDsn,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 8
PLACEHOLDER_PATTERN = re.compile(r"change.?(me|this)|example|placeholder|secret", re.IGNORECASE)


class DatabaseSettings(BaseSettings):
    """The subset that migrations need, so that they run without the server's secrets."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: PostgresDsn = Field(repr=False)


class Settings(DatabaseSettings):
    database_pool_size: PositiveInt = 10
    secret_key: SecretStr
    session_lifetime_days: PositiveInt = 365
    cors_origins: Annotated[list[str], NoDecode] = []
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    mail_from: NameEmail
    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: PositiveFloat = 8

    hourly_code_requests_per_email: PositiveInt = 5
    hourly_code_requests_per_ip: PositiveInt = 30
    hourly_verifications_per_ip: PositiveInt = 60
    hourly_failures_per_email: PositiveInt = 5

    max_favorites_per_account: PositiveInt = 10_000
    max_rows_per_account: PositiveInt = 50_000

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or PLACEHOLDER_PATTERN.search(value)
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate it with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: str | list[str]) -> list[str]:
        return origins.replace(",", " ").split() if isinstance(origins, str) else origins

    @model_validator(mode="after")
    def require_complete_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self
