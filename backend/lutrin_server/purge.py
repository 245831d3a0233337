"""The scheduled deletion of old tombstones and of expired codes, counters and sessions."""

import logging
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from lutrin_server.accounts import repository as accounts
from lutrin_server.favorites import repository as favorites
from lutrin_server.models import AuthSession, RateLimitCounter, SignInCode
from lutrin_server.timestamps import Clock

logger = logging.getLogger(__name__)

TOMBSTONE_RETENTION = timedelta(days=30)
PURGE_LOCK_ID = int.from_bytes(b"lutrin")


async def acquire_purge_lock(connection: AsyncConnection) -> bool:
    """Try to become the only worker that purges, until the transaction ends."""
    return bool(await connection.scalar(select(func.pg_try_advisory_xact_lock(PURGE_LOCK_ID))))


async def purge_expired_rows(engine: AsyncEngine, now: datetime) -> None:
    """Delete what has expired at `now`, in short transactions that each hold few row locks."""
    for model in (SignInCode, RateLimitCounter, AuthSession):
        async with engine.begin() as connection:
            if not await acquire_purge_lock(connection):
                return
            await connection.execute(delete(model).where(model.expires_at <= now))

    cutoff = now - TOMBSTONE_RETENTION
    async with engine.begin() as connection:
        account_ids = await favorites.list_accounts_with_tombstones(connection, cutoff)
    for account_id in account_ids:
        async with engine.begin() as connection:
            if not await acquire_purge_lock(connection):
                return
            await accounts.lock_account(connection, account_id)
            if purged_through := await favorites.delete_tombstones(connection, account_id, cutoff):
                await accounts.set_purged_through(connection, account_id, purged_through)
    logger.info("purge completed", extra={"fields": {"accountCount": len(account_ids)}})


def start_purge_scheduler(engine: AsyncEngine, clock: Clock) -> AsyncIOScheduler:
    async def run_purge() -> None:
        await purge_expired_rows(engine, clock())

    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        run_purge, "interval", hours=1, next_run_time=datetime.now(UTC), misfire_grace_time=None
    )
    scheduler.start()
    return scheduler
