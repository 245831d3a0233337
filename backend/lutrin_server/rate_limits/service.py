"""Fixed-window rate limits. The counters are in PostgreSQL, so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from lutrin_server.errors import ApiError, ErrorCode
from lutrin_server.rate_limits import repository

WINDOW = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    key_hash: str
    max_event_count: int
    error_code: ErrorCode = ErrorCode.RATE_LIMITED

    def build_error(self, expires_at: datetime, now: datetime) -> ApiError:
        return ApiError(
            self.error_code,
            f"limit of {self.max_event_count} an hour reached",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


async def consume_quota(engine: AsyncEngine, limit: RateLimit, now: datetime) -> None:
    """Count a request in its own transaction, which a later failure cannot roll back."""
    async with engine.begin() as connection:
        counter = await repository.increment_counter(connection, limit.key_hash, now, WINDOW)
    if counter.event_count > limit.max_event_count:
        raise limit.build_error(counter.expires_at, now)


async def require_quota(connection: AsyncConnection, limit: RateLimit, now: datetime) -> None:
    """Raise if `limit` is exhausted, without counting an event."""
    counter = await repository.find_counter(connection, limit.key_hash, now)
    if counter and counter.event_count >= limit.max_event_count:
        raise limit.build_error(counter.expires_at, now)


async def record_event(connection: AsyncConnection, limit: RateLimit, now: datetime) -> None:
    await repository.increment_counter(connection, limit.key_hash, now, WINDOW)
