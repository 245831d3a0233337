import pytest

from lutrin_server.favorites.schemas import MAX_BATCH_SIZE, MAX_PAGE_SIZE
from tests.support.api import LATER, build_favorite, get_error, list_ref_ids


async def test_offline_edit_uploaded_late_reaches_a_device_that_synced_meanwhile(
    phone, tablet, clock
):
    offline_edit = build_favorite(1, updatedAt=clock.format_time())
    clock.advance(hours=1)
    await tablet.push_rows(build_favorite(2, updatedAt=clock.format_time()))
    cursor = await tablet.pull_cursor()
    clock.advance(hours=1)
    await phone.push_rows(offline_edit)

    assert await tablet.pull_rows(since=cursor) == [offline_edit]


async def test_cursor_excludes_rows_already_pulled(phone):
    await phone.push_rows(build_favorite())
    cursor = await phone.pull_cursor()

    page = await phone.pull_page(since=cursor)

    assert (page["favorites"], page["cursor"], page["reset"]) == ([], cursor, False)


async def test_cursor_of_an_empty_account_precedes_its_first_change(phone, tablet):
    cursor = await tablet.pull_cursor()
    await phone.push_rows(build_favorite(1))

    assert list_ref_ids(await tablet.pull_page(since=cursor)) == [1]


async def test_cursor_may_carry_a_url_encoded_offset(phone):
    await phone.push_rows(build_favorite())
    cursor = await phone.pull_cursor()

    assert await phone.pull_rows(since=cursor.replace("Z", "+00:00")) == []


@pytest.mark.parametrize("clock_step_minutes", [0, -30])
async def test_change_follows_the_cursor_when_the_server_clock_does_not_advance(
    phone, clock, clock_step_minutes
):
    await phone.push_rows(build_favorite(1))
    cursor = await phone.pull_cursor()
    clock.advance(minutes=clock_step_minutes)
    await phone.push_rows(build_favorite(2))

    assert list_ref_ids(await phone.pull_page(since=cursor)) == [2]


async def test_deletion_is_pulled_as_a_tombstone(phone, tablet):
    favorite = build_favorite()
    await phone.push_rows(favorite)
    cursor = await tablet.pull_cursor()
    tombstone = {**favorite, "deleted": True, "updatedAt": LATER}
    await phone.push_rows(tombstone)

    assert await tablet.pull_rows(since=cursor) == [tombstone]


async def test_pages_hold_every_row_once(phone):
    row_count = 3 * MAX_BATCH_SIZE
    for start in range(0, row_count, MAX_BATCH_SIZE):
        await phone.push_rows(*map(build_favorite, range(start, start + MAX_BATCH_SIZE)))

    pages = await phone.pull_pages()

    assert len(pages[0]["favorites"]) == MAX_PAGE_SIZE
    assert list_ref_ids(*pages) == list(range(row_count))


async def test_interrupted_pull_resumes_from_the_cursor_of_its_last_page(phone):
    await phone.push_rows(*map(build_favorite, range(5)))
    first_page = await phone.pull_page(limit=2)

    assert list_ref_ids(await phone.pull_page(since=first_page["cursor"])) == [2, 3, 4]


async def test_row_changed_between_pages_appears_again(phone):
    await phone.push_rows(*map(build_favorite, range(3)))
    first_page = await phone.pull_page(limit=2)
    await phone.push_rows(build_favorite(0, deleted=True))

    assert list_ref_ids(await phone.pull_page(continuation=first_page["continuation"])) == [2, 0]


@pytest.mark.parametrize(
    "parameters",
    [
        {"since": "hier"},
        {"since": "2024-05-01T10:00:00"},
        {"since": "0001-01-01T00:00:00+14:00"},
        {"since": "9999-12-31T23:59:59-12:00"},
        {"continuation": "é"},
        {"continuation": "e30="},
        {"limit": 0},
        {"limit": MAX_PAGE_SIZE + 1},
    ],
)
async def test_invalid_query_is_refused(phone, parameters):
    response = await phone.send_request("GET", "/favorites", params=parameters)

    assert get_error(response) == (422, "invalidRequest")
