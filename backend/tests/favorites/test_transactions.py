import asyncio

import pytest

from tests.support.api import build_favorite, get_error, list_ref_ids
from tests.support.database import (
    block_commits,
    run_at_commit,
    unblock_commits,
    wait_until_blocked,
)


async def test_pull_during_an_uncommitted_push_does_not_pass_it(phone, tablet, database, clock):
    block_commits(database)
    push = asyncio.create_task(phone.push_rows(build_favorite(1)))
    await wait_until_blocked(database, "advisory")
    clock.advance(seconds=1)
    page = await tablet.pull_page()
    unblock_commits(database)
    await push

    assert list_ref_ids(page) == []
    assert list_ref_ids(await tablet.pull_page(since=page["cursor"])) == [1]


async def test_second_push_waits_for_the_first_to_commit(phone, tablet, database):
    block_commits(database)
    first_push = asyncio.create_task(phone.push_rows(build_favorite(1)))
    await wait_until_blocked(database, "advisory")
    second_push = asyncio.create_task(tablet.push_rows(build_favorite(2)))
    await wait_until_blocked(database, "advisory", "transactionid")
    unblock_commits(database)
    await asyncio.gather(first_push, second_push)

    assert list_ref_ids(*await phone.pull_pages(limit=1)) == [1, 2]


async def test_pull_reads_the_account_and_its_rows_from_one_snapshot(phone, database):
    await phone.push_rows(build_favorite(1, deleted=True))
    with database.transaction():
        database.execute("LOCK TABLE favorites")
        pull = asyncio.create_task(phone.pull_page())
        await wait_until_blocked(database, "relation")
        database.execute("DELETE FROM favorites")
        database.execute("UPDATE accounts SET purged_through = last_changed_at")

    assert list_ref_ids(await pull) == [1]


@pytest.mark.parametrize(
    ("failure", "expected_error"),
    [
        ("RAISE EXCEPTION 'commit failed'", (500, "internalError")),
        ("PERFORM pg_terminate_backend(pg_backend_pid())", (503, "serviceUnavailable")),
    ],
)
async def test_failed_commit_is_an_error(phone, database, failure, expected_error):
    run_at_commit(database, "favorites", failure)

    assert get_error(await phone.send_batch(build_favorite())) == expected_error
    assert await phone.pull_rows() == []


async def test_failed_commit_of_an_account_deletion_is_an_error(phone, database):
    run_at_commit(database, "accounts", "RAISE EXCEPTION 'commit failed'")

    assert get_error(await phone.send_request("DELETE", "/account")) == (500, "internalError")
