from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from lutrin_server.models import RateLimitCounter

COUNTER_COLUMNS = (RateLimitCounter.event_count, RateLimitCounter.expires_at)


@dataclass(frozen=True)
class Counter:
    event_count: int
    expires_at: datetime


async def find_counter(connection: AsyncConnection, key_hash: str, now: datetime) -> Counter | None:
    statement = select(*COUNTER_COLUMNS).where(
        RateLimitCounter.key_hash == key_hash, RateLimitCounter.expires_at > now
    )
    row = (await connection.execute(statement)).first()
    return Counter(*row) if row else None


async def increment_counter(
    connection: AsyncConnection, key_hash: str, now: datetime, window: timedelta
) -> Counter:
    """Count one event atomically. An expired counter starts a new `window`."""
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key_hash=key_hash, event_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "event_count": case((is_expired, 1), else_=RateLimitCounter.event_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(*COUNTER_COLUMNS)
    )
    return Counter(*(await connection.execute(statement)).one())
