import asyncio

import pytest

from tests.support.api import EMAIL, OTHER_EMAIL, get_error, request_code, sign_in, verify_code
from tests.support.database import dump_tables


@pytest.fixture
async def code(client, mailbox):
    await request_code(client)
    return mailbox.get_last_code()


async def test_code_keeps_its_leading_zeros(client, mailbox, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 42)
    await request_code(client)

    assert mailbox.get_last_code() == "000042"


async def test_code_works_until_ten_minutes(client, code, clock):
    clock.advance(minutes=10, milliseconds=-1)

    assert (await verify_code(client, code)).status_code == 200


async def test_code_expires_after_ten_minutes(client, code, clock):
    clock.advance(minutes=10)

    assert get_error(await verify_code(client, code)) == (400, "codeExpired")


async def test_code_works_once_even_concurrently(client, code):
    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


async def test_new_code_replaces_the_previous_one(client, monkeypatch):
    random_values = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_values))
    await request_code(client)
    await request_code(client)

    assert get_error(await verify_code(client, "111111")) == (400, "invalidCode")


async def test_code_is_bound_to_its_address(client, code):
    assert get_error(await verify_code(client, code, OTHER_EMAIL)) == (400, "codeExpired")


async def test_code_hash_depends_on_the_secret_key(create_client, code):
    client = create_client(secret_key="0123456789abcdef" * 2)

    assert (await verify_code(client, code)).status_code == 400


async def test_database_holds_no_code_or_address_before_verification(code, database):
    dump = dump_tables(database)

    assert f"'{code}'" not in dump
    assert EMAIL not in dump
    assert "192.0.2.1" not in dump


@pytest.mark.parametrize("separator", [" ", "\N{NO-BREAK SPACE}", "\N{NARROW NO-BREAK SPACE}"])
async def test_pasted_code_may_have_spaces(client, code, separator):
    response = await verify_code(client, f" {code[:3]}{separator}{code[3:]}\n")

    assert response.status_code == 200


@pytest.mark.parametrize("malformed_code", ["", "12345", "1234567", "abcdef", "١٢٣٤٥٦"])
async def test_malformed_code_is_refused(client, malformed_code):
    assert get_error(await verify_code(client, malformed_code)) == (400, "invalidCode")


async def test_code_request_does_not_reveal_whether_the_account_exists(phone):
    responses = [await request_code(phone.client, email) for email in (EMAIL, OTHER_EMAIL)]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


async def test_address_is_trimmed_and_compared_without_case(phone, mailbox):
    device = await sign_in(phone.client, mailbox, f"  {EMAIL.upper()}\n")

    assert device.session["accountId"] == phone.session["accountId"]


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [
        ("d'arc+mots@example.com", "d'arc+mots@example.com"),
        ("lecteur@école.example.com", "lecteur@xn--cole-9oa.example.com"),
    ],
)
async def test_unusual_valid_address_receives_its_code(client, mailbox, email, expected_recipient):
    await sign_in(client, mailbox, email)

    assert mailbox.recipients == [expected_recipient]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "lecteur",
        "a\x00@example.com",
        f"{'a' * 300}@example.com",
        f"{EMAIL}\r\nBcc: {OTHER_EMAIL}",
        f"{EMAIL}, {OTHER_EMAIL}",
        f"Nom <{EMAIL}>",
        "=?utf-8?q?a=0d=0abcc=3a?=@example.com",
    ],
)
async def test_invalid_address_sends_no_mail(client, mailbox, email):
    assert get_error(await request_code(client, email)) == (422, "invalidEmail")
    assert mailbox.messages == []
