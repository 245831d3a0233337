import json

import pytest

from lutrin_server.favorites.schemas import MAX_BATCH_SIZE, MAX_LABEL_LENGTH, MAX_REF_ID
from tests.support.api import LATER, build_favorite, get_error, list_ref_ids, sign_in

LIMIT_REACHED = "favoriteLimitReached"


@pytest.mark.parametrize(
    "invalid_row",
    [
        None,
        "mot",
        {},
        build_favorite(id="1"),
        build_favorite(kind="verb"),
        build_favorite(-1),
        build_favorite(MAX_REF_ID + 1),
        build_favorite(1.5),
        build_favorite(True),
        build_favorite(float("nan")),
        build_favorite(label=""),
        build_favorite(label="a\x00b"),
        build_favorite(label="\ud800"),
        build_favorite(deleted="yes"),
        build_favorite(updatedAt="2024-05-01T10:00:00"),
        build_favorite(updatedAt=1e300),
        build_favorite(createdAt="0001-01-01T00:00:00+14:00"),
    ],
)
async def test_invalid_row_does_not_block_its_batch(phone, invalid_row):
    response = await phone.send_request(
        "POST",
        "/favorites/batch",
        content=json.dumps({"favorites": [build_favorite(7), invalid_row, build_favorite(8)]}),
        headers={"Content-Type": "application/json"},
    )

    assert response.json()["rejected"] == [{"index": 1, "code": "invalidFavorite"}]
    assert list_ref_ids(await phone.pull_page()) == [7, 8]


async def test_long_label_has_its_own_rejection_code(phone):
    result = await phone.push_rows(build_favorite(label="é" * (MAX_LABEL_LENGTH + 1)))

    assert result["rejected"] == [{"index": 0, "code": "labelTooLong"}]


@pytest.mark.parametrize("label", ["l’œuvre", "'; DROP TABLE favorites; --", "%s <b>\n", "📖"])
async def test_any_ref_id_is_kept_with_its_exact_label(phone, label):
    favorite = build_favorite(MAX_REF_ID, label=label)
    await phone.push_rows(favorite)

    assert await phone.pull_rows() == [favorite]


async def test_largest_valid_batch_fits_the_body_limit(phone):
    label = "\x01" * MAX_LABEL_LENGTH
    rows = [build_favorite(MAX_REF_ID - index, label=label) for index in range(MAX_BATCH_SIZE)]

    assert (await phone.push_rows(*rows))["favorites"] == rows


async def test_oversized_batch_is_refused(phone):
    response = await phone.send_batch(*map(build_favorite, range(MAX_BATCH_SIZE + 1)))

    assert get_error(response) == (413, "batchTooLarge")


async def test_empty_batch_is_accepted(phone):
    assert (await phone.push_rows())["favorites"] == []


@pytest.fixture
async def full_device(create_client, mailbox):
    client = create_client(max_favorites_per_account=2, max_rows_per_account=3)
    device = await sign_in(client, mailbox)
    await device.push_rows(build_favorite(1), build_favorite(2))
    return device


async def test_full_account_rejects_additions_but_accepts_edits(full_device):
    result = await full_device.push_rows(build_favorite(3), build_favorite(1, updatedAt=LATER))

    assert result["rejected"] == [{"index": 0, "code": LIMIT_REACHED}]
    assert list_ref_ids(result) == [1]


async def test_deletion_frees_capacity_within_its_batch(full_device):
    result = await full_device.push_rows(build_favorite(3), build_favorite(1, deleted=True))

    assert result["rejected"] == []


async def test_revival_counts_toward_the_limit(full_device):
    await full_device.push_rows(build_favorite(3, deleted=True))

    result = await full_device.push_rows(build_favorite(3, updatedAt=LATER))

    assert result["rejected"] == [{"index": 0, "code": LIMIT_REACHED}]


async def test_tombstones_cannot_grow_without_bound(full_device):
    result = await full_device.push_rows(*(build_favorite(key, deleted=True) for key in (3, 4)))

    assert result["rejected"] == [{"index": 1, "code": LIMIT_REACHED}]


async def test_account_over_a_lowered_limit_can_delete(phone, create_client):
    await phone.push_rows(*map(build_favorite, range(4)))
    phone.client = create_client(max_favorites_per_account=1, max_rows_per_account=1)

    assert (await phone.push_rows(build_favorite(0, deleted=True)))["rejected"] == []
