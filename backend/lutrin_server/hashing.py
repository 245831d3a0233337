import hmac

from pydantic import SecretStr


def compute_keyed_hash(secret_key: SecretStr, purpose: str, value: str) -> str:
    """Hash `value` so that a database dump alone cannot confirm a guess of it."""
    message = f"{purpose}:{value}".encode()
    return hmac.digest(secret_key.get_secret_value().encode(), message, "sha256").hex()
