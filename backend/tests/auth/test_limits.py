import asyncio

import pytest

from tests.support.api import OTHER_EMAIL, get_error, request_code, verify_code


async def fail_verifications(client, mailbox, failure_count):
    await request_code(client)
    for _ in range(failure_count):
        response = await verify_code(client, mailbox.build_wrong_code())
        assert get_error(response) == (400, "invalidCode")


async def test_fifth_attempt_may_succeed(client, mailbox):
    await fail_verifications(client, mailbox, 4)

    assert (await verify_code(client, mailbox.get_last_code())).status_code == 200


async def test_code_allows_five_attempts_whatever_the_address_limit(create_client, mailbox):
    client = create_client(hourly_failures_per_email=100)
    await fail_verifications(client, mailbox, 5)

    assert get_error(await verify_code(client, mailbox.get_last_code())) == (400, "codeExpired")


async def test_new_code_does_not_reset_the_failure_count(client, mailbox):
    await fail_verifications(client, mailbox, 3)
    await fail_verifications(client, mailbox, 2)

    response = await verify_code(client, mailbox.get_last_code())

    assert get_error(response) == (429, "tooManyAttempts")


async def test_failure_count_expires_after_an_hour(client, mailbox, clock):
    await fail_verifications(client, mailbox, 5)
    clock.advance(hours=1)
    await fail_verifications(client, mailbox, 1)

    assert (await verify_code(client, mailbox.get_last_code())).status_code == 200


async def test_concurrent_guesses_are_all_counted(client, mailbox):
    await request_code(client)
    wrong_code = mailbox.build_wrong_code()

    responses = await asyncio.gather(*(verify_code(client, wrong_code) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 3


async def test_address_limit_holds_across_workers_and_ip_addresses(create_client):
    clients = [
        create_client(f"192.0.2.{index}", hourly_code_requests_per_email=2) for index in range(3)
    ]

    assert [(await request_code(client)).status_code for client in clients] == [204, 204, 429]


async def test_refusal_states_when_to_retry(create_client, clock):
    client = create_client(hourly_code_requests_per_email=1)
    await request_code(client)
    clock.advance(minutes=20)

    response = await request_code(client)

    assert get_error(response) == (429, "rateLimited")
    assert response.headers["Retry-After"] == "2400"
    assert response.json()["retryAfterSeconds"] == 2400


async def test_refused_requests_do_not_extend_the_window(create_client, clock):
    client = create_client(hourly_code_requests_per_email=1)
    statuses = []
    for _ in range(3):
        statuses.append((await request_code(client)).status_code)
        clock.advance(minutes=30)

    assert statuses == [204, 429, 204]


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
async def test_code_requests_are_limited_per_network(
    create_client, first_ip, second_ip, expected_status
):
    await request_code(create_client(first_ip, hourly_code_requests_per_ip=1))
    client = create_client(second_ip, hourly_code_requests_per_ip=1)

    assert (await request_code(client, OTHER_EMAIL)).status_code == expected_status


async def test_verifications_are_limited_per_ip_address(create_client):
    client = create_client(hourly_verifications_per_ip=1)
    await verify_code(client, "123456")

    assert get_error(await verify_code(client, "123456", OTHER_EMAIL)) == (429, "rateLimited")
