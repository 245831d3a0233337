from itertools import permutations

import pytest

from tests.support.api import LATER, PAST, build_favorite, list_ref_ids


async def test_newer_version_wins(phone):
    await phone.push_rows(build_favorite(deleted=True))
    await phone.push_rows(build_favorite(updatedAt=LATER))

    assert [row["deleted"] for row in await phone.pull_rows()] == [False]


async def test_push_of_an_older_version_returns_the_winner(phone):
    newer = build_favorite(updatedAt=LATER)
    await phone.push_rows(newer)

    assert (await phone.push_rows(build_favorite(deleted=True)))["favorites"] == [newer]


@pytest.mark.parametrize("deleted_values", [(True, False), (False, True)])
async def test_deletion_wins_a_tie(phone, deleted_values):
    for deleted in deleted_values:
        await phone.push_rows(build_favorite(deleted=deleted))

    assert [row["deleted"] for row in await phone.pull_rows()] == [True]


async def test_microseconds_do_not_break_a_tie(phone):
    await phone.push_rows(build_favorite(deleted=True))

    result = await phone.push_rows(build_favorite(updatedAt="2024-05-01T10:00:00.000999Z"))

    assert result["favorites"][0]["deleted"]


async def test_timestamps_are_returned_in_utc_milliseconds(phone):
    await phone.push_rows(build_favorite(updatedAt="2024-05-01T12:00:00.000456+02:00"))

    assert (await phone.pull_rows())[0]["updatedAt"] == PAST


async def test_row_over_five_minutes_ahead_is_rejected_with_the_server_time(phone, clock):
    future_row = build_favorite(updatedAt=clock.format_time(minutes=5, milliseconds=1))

    assert await phone.push_rows(future_row) == {
        "favorites": [],
        "rejected": [{"index": 0, "code": "clockAhead"}],
        "serverTime": clock.format_time(),
    }


async def test_row_five_minutes_ahead_is_accepted(phone, clock):
    favorite = build_favorite(updatedAt=clock.format_time(minutes=5))

    assert (await phone.push_rows(favorite))["favorites"] == [favorite]


async def test_pull_carries_the_server_time(phone, clock):
    assert (await phone.pull_page())["serverTime"] == clock.format_time()


async def test_one_word_starred_under_two_ids_is_one_row(phone, tablet):
    first = build_favorite()
    await phone.push_rows(first)
    await tablet.push_rows(build_favorite(updatedAt=LATER))

    assert await phone.pull_rows() == [{**first, "updatedAt": LATER}]


async def test_starring_again_revives_the_row(phone):
    tombstone = build_favorite(deleted=True)
    await phone.push_rows(tombstone)
    await phone.push_rows(build_favorite(updatedAt=LATER))

    assert await phone.pull_rows() == [{**tombstone, "deleted": False, "updatedAt": LATER}]


async def test_word_and_article_with_one_ref_id_are_distinct(phone):
    await phone.push_rows(build_favorite(kind="word"))
    await phone.push_rows(build_favorite(kind="article"))

    assert [row["kind"] for row in await phone.pull_rows()] == ["word", "article"]


async def test_duplicates_in_a_batch_give_one_winner_in_any_order(phone):
    versions = [{}, {"deleted": True}, {"updatedAt": LATER}]
    rows = [
        build_favorite(ref_id, **version)
        for ref_id, order in enumerate(permutations(versions))
        for version in order
    ]

    winners = (await phone.push_rows(*rows))["favorites"]

    assert [(row["updatedAt"], row["deleted"]) for row in winners] == [(LATER, False)] * 6


async def test_repeated_batch_returns_the_same_rows(phone):
    rows = [build_favorite(1), build_favorite(2, deleted=True)]

    assert await phone.push_rows(*rows) == await phone.push_rows(*rows)


async def test_repeated_batch_records_no_change(phone):
    favorite = build_favorite()
    await phone.push_rows(favorite)
    cursor = await phone.pull_cursor()
    await phone.push_rows(favorite)

    assert list_ref_ids(await phone.pull_page(since=cursor)) == []
