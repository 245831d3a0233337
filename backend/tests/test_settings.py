import secrets

import pytest
from pydantic import ValidationError

from lutrin_server.settings import Settings


def build_settings(**overrides):
    required_values = {
        "database_url": "postgresql://127.0.0.1/lutrin",
        "secret_key": secrets.token_hex(32),
        "mail_from": "lutrin@example.com",
        "smtp_host": "127.0.0.1",
    }
    return Settings(_env_file=None, **{**required_values, **overrides})


@pytest.mark.parametrize(
    "secret_key", ["", "0123456789abcdef", "ab" * 32, "please-change-me-before-going-to-production"]
)
def test_weak_secret_key_is_refused(secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY must be"):
        build_settings(secret_key=secret_key)


def test_smtp_uses_tls_by_default():
    assert build_settings().smtp_security == "starttls"


def test_smtp_username_requires_a_password():
    with pytest.raises(ValidationError, match="must be set together"):
        build_settings(smtp_username="lutrin")


def test_cors_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "http://localhost:8081, http://127.0.0.1:8081")

    assert build_settings().cors_origins == ["http://localhost:8081", "http://127.0.0.1:8081"]
