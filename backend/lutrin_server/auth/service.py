import asyncio
import hmac
import logging
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from lutrin_server.accounts.repository import upsert_account
from lutrin_server.auth import repository
from lutrin_server.auth.schemas import CODE_LENGTH, SessionResponse
from lutrin_server.auth.tokens import encode_token
from lutrin_server.errors import ApiError, ErrorCode
from lutrin_server.hashing import compute_keyed_hash
from lutrin_server.mail.messages import build_code_message
from lutrin_server.mail.transport import send_message
from lutrin_server.rate_limits.service import RateLimit, consume_quota, record_event, require_quota
from lutrin_server.settings import Settings

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5


@dataclass(frozen=True)
class SignInService:
    """Opens its own transactions, since counters must commit even when the request fails."""

    engine: AsyncEngine
    settings: Settings
    now: datetime
    client_network: str

    async def send_code(self, email: str) -> None:
        await self._consume_quota(
            "code-ip", self.client_network, self.settings.hourly_code_requests_per_ip
        )
        await self._consume_quota("code-email", email, self.settings.hourly_code_requests_per_email)
        code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
        async with self.engine.begin() as connection:
            await repository.replace_code(
                connection,
                self._hash_value("email", email),
                self._hash_code(email, code),
                self.now + CODE_LIFETIME,
            )
        message = build_code_message(self.settings.mail_from, email, code, CODE_LIFETIME, self.now)
        try:
            await asyncio.to_thread(send_message, self.settings, message)
        except OSError as error:
            logger.exception("SMTP delivery failed")
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed") from error

    async def verify_code(self, email: str, code: str) -> SessionResponse:
        await self._consume_quota(
            "verify-ip", self.client_network, self.settings.hourly_verifications_per_ip
        )
        async with self.engine.begin() as connection:
            if await self._redeem_code(connection, email, code):
                return await self._open_session(connection, email)
        # Raised after the commit, so that the failure stays counted.
        raise ApiError(ErrorCode.INVALID_CODE, "code does not match")

    async def _redeem_code(self, connection: AsyncConnection, email: str, code: str) -> bool:
        email_hash = self._hash_value("email", email)
        failure_limit = RateLimit(
            self._hash_value("failure-email", email),
            self.settings.hourly_failures_per_email,
            ErrorCode.TOO_MANY_ATTEMPTS,
        )
        # The row lock serializes concurrent guesses, so that each sees the previous failures.
        stored = await repository.lock_code(connection, email_hash)
        await require_quota(connection, failure_limit, self.now)
        if (
            stored is None
            or stored.expires_at <= self.now
            or stored.failure_count >= MAX_ATTEMPTS_PER_CODE
        ):
            raise ApiError(ErrorCode.CODE_EXPIRED, "no active code for this email")
        if not hmac.compare_digest(stored.code_hash, self._hash_code(email, code)):
            await repository.increment_code_failures(connection, email_hash)
            await record_event(connection, failure_limit, self.now)
            return False
        await repository.delete_code(connection, email_hash)
        return True

    async def _open_session(self, connection: AsyncConnection, email: str) -> SessionResponse:
        account_id = await upsert_account(connection, email, self.now)
        expires_at = self.now + timedelta(days=self.settings.session_lifetime_days)
        session_id = await repository.create_session(connection, account_id, expires_at)
        token = encode_token(self.settings.secret_key, session_id, expires_at)
        return SessionResponse(
            token=token, expires_at=expires_at, account_id=account_id, email=email
        )

    async def _consume_quota(self, purpose: str, subject: str, max_event_count: int) -> None:
        limit = RateLimit(self._hash_value(purpose, subject), max_event_count)
        await consume_quota(self.engine, limit, self.now)

    def _hash_code(self, email: str, code: str) -> str:
        return self._hash_value("code", f"{email}:{code}")

    def _hash_value(self, purpose: str, value: str) -> str:
        return compute_keyed_hash(self.settings.secret_key, purpose, value)
