import asyncio

import pytest

from lutrin_server.app import create_app
from lutrin_server.purge import PURGE_LOCK_ID
from tests.support.api import LATER, build_favorite, list_ref_ids, request_code
from tests.support.database import block_commits, count_rows, unblock_commits, wait_until_blocked


@pytest.fixture
async def expired_tombstone(phone, clock):
    await phone.push_rows(build_favorite(1, deleted=True))
    clock.advance(days=30, milliseconds=1)


async def test_tombstone_is_kept_30_days_after_its_upload_whatever_its_updated_at(
    phone, clock, run_purge
):
    await phone.push_rows(build_favorite(1, deleted=True, updatedAt=clock.format_time(days=-90)))
    clock.advance(days=30)
    await run_purge()

    assert list_ref_ids(await phone.pull_page()) == [1]


async def test_purge_deletes_only_tombstones(phone, clock, run_purge):
    await phone.push_rows(build_favorite(1, deleted=True), build_favorite(2))
    clock.advance(days=31)
    await run_purge()

    assert list_ref_ids(await phone.pull_page()) == [2]


@pytest.mark.parametrize("table_name", ["sign_in_codes", "rate_limit_counters", "auth_sessions"])
async def test_purge_deletes_sign_in_rows_once_expired(
    phone, clock, run_purge, database, table_name
):
    await request_code(phone.client)
    await run_purge()
    assert count_rows(database, table_name) > 0

    clock.advance(days=366)
    await run_purge()
    assert count_rows(database, table_name) == 0


async def test_purge_is_skipped_while_another_worker_purges(expired_tombstone, run_purge, database):
    database.execute("SELECT pg_advisory_lock(%s)", [PURGE_LOCK_ID])
    await run_purge()

    assert count_rows(database, "favorites") == 1


async def test_concurrent_purges_complete(expired_tombstone, run_purge, database):
    await asyncio.gather(*(run_purge() for _ in range(4)))

    assert count_rows(database, "favorites") == 0


async def test_purge_keeps_a_row_revived_concurrently(
    expired_tombstone, phone, run_purge, database
):
    block_commits(database)
    push = asyncio.create_task(phone.push_rows(build_favorite(1, updatedAt=LATER)))
    await wait_until_blocked(database, "advisory")
    purge = asyncio.create_task(run_purge())
    await wait_until_blocked(database, "advisory", "transactionid")
    unblock_commits(database)
    await asyncio.gather(push, purge)

    assert list_ref_ids(await phone.pull_page()) == [1]


async def test_scheduler_purges_at_startup(expired_tombstone, settings, clock, database, caplog):
    caplog.set_level("INFO")
    app = create_app(settings, clock)

    async with app.router.lifespan_context(app), asyncio.timeout(30):
        while "purge completed" not in caplog.messages:  # noqa: ASYNC110
            await asyncio.sleep(0.01)

    assert count_rows(database, "favorites") == 0
