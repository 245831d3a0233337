import pytest

from tests.support.api import LATER, build_favorite, list_ref_ids


@pytest.fixture
async def stale_cursor(phone, clock, run_purge):
    """A cursor that saw rows 0 to 4, before row 0 was deleted and its tombstone purged."""
    await phone.push_rows(*map(build_favorite, range(5)))
    cursor = await phone.pull_cursor()
    await phone.push_rows(build_favorite(0, deleted=True))
    clock.advance(days=35)
    await run_purge()
    return cursor


async def test_cursor_older_than_the_purge_gets_every_row_on_reset_pages(phone, stale_cursor):
    pages = await phone.pull_pages(since=stale_cursor, limit=3)

    assert [page["reset"] for page in pages] == [True, True]
    assert list_ref_ids(*pages) == [1, 2, 3, 4]


async def test_completed_reset_is_not_repeated(phone, stale_cursor):
    pages = await phone.pull_pages(since=stale_cursor, limit=3)

    page = await phone.pull_page(since=pages[-1]["cursor"])

    assert (page["reset"], page["favorites"]) == (False, [])


async def test_interrupted_reset_starts_over(phone, stale_cursor):
    first_page = await phone.pull_page(since=stale_cursor, limit=3)

    page = await phone.pull_page(since=first_page["cursor"])

    assert (page["reset"], list_ref_ids(page)) == (True, [1, 2, 3, 4])


async def test_device_that_pushed_but_never_pulled_gets_a_reset(phone, stale_cursor):
    assert (await phone.pull_page())["reset"]


async def test_purge_between_reset_pages_causes_another_reset(
    phone, stale_cursor, clock, run_purge
):
    first_page = await phone.pull_page(since=stale_cursor, limit=3)
    await phone.push_rows(build_favorite(1, deleted=True, updatedAt=LATER))
    clock.advance(days=35)
    await run_purge()
    last_page = await phone.pull_page(continuation=first_page["continuation"])

    page = await phone.pull_page(since=last_page["cursor"])

    assert (page["reset"], list_ref_ids(page)) == (True, [2, 3, 4])


async def test_device_that_saw_the_tombstone_gets_no_reset(phone, clock, run_purge):
    await phone.push_rows(build_favorite(deleted=True))
    cursor = await phone.pull_cursor()
    clock.advance(days=35)
    await run_purge()

    assert not (await phone.pull_page(since=cursor))["reset"]
