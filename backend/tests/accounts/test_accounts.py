import pytest

from tests.support.api import EMAIL, OTHER_EMAIL, build_favorite, get_error, sign_in
from tests.support.database import count_rows, dump_tables


@pytest.fixture
async def other_account(client, mailbox):
    return await sign_in(client, mailbox, OTHER_EMAIL)


async def test_account_cannot_read_the_rows_of_another(phone, other_account):
    await phone.push_rows(build_favorite(1), build_favorite(2))
    page = await phone.pull_page(limit=1)

    assert await other_account.pull_rows() == []
    assert await other_account.pull_rows(continuation=page["continuation"]) == []


async def test_account_cannot_change_the_rows_of_another(phone, other_account):
    favorite = build_favorite()
    await phone.push_rows(favorite)
    await other_account.push_rows({**favorite, "deleted": True})

    assert await phone.pull_rows() == [favorite]


async def test_deletion_removes_the_address_and_the_favorites(phone, database):
    await phone.push_rows(build_favorite())

    assert (await phone.send_request("DELETE", "/account")).status_code == 204
    assert EMAIL not in dump_tables(database)
    assert count_rows(database, "favorites") == 0


async def test_deletion_revokes_every_session(phone, tablet):
    await phone.send_request("DELETE", "/account")

    assert get_error(await tablet.send_request("GET", "/favorites")) == (401, "unauthorized")


async def test_deletion_leaves_other_accounts_intact(phone, other_account):
    favorite = build_favorite()
    await other_account.push_rows(favorite)
    await phone.send_request("DELETE", "/account")

    assert await other_account.pull_rows() == [favorite]


async def test_recreated_account_has_a_new_id(phone, mailbox):
    await phone.send_request("DELETE", "/account")

    device = await sign_in(phone.client, mailbox)

    assert device.session["accountId"] != phone.session["accountId"]
