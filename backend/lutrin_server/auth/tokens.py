from datetime import datetime
from uuid import UUID

from jose import JOSEError, jwt
from pydantic import SecretStr

ALGORITHM = "HS256"


def encode_token(secret_key: SecretStr, session_id: UUID, expires_at: datetime) -> str:
    claims = {"jti": str(session_id), "exp": expires_at}
    return jwt.encode(claims, secret_key.get_secret_value(), algorithm=ALGORITHM)


def decode_session_id(secret_key: SecretStr, token: str) -> UUID | None:
    """Return the session id, or None when `token` is malformed, forged or expired."""
    try:
        claims = jwt.decode(
            token,
            secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"require_exp": True, "require_jti": True},
        )
        return UUID(claims["jti"])
    # python-jose lets RecursionError escape from a deeply nested JSON header.
    except (JOSEError, ValueError, RecursionError):
        return None
