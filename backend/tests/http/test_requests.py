import pytest

from lutrin_server.http.body_limit import MAX_BODY_BYTES
from tests.support.api import get_error
from tools.database import replace_database_name

JSON_HEADERS = {"Content-Type": "application/json"}
PREVIEW_ORIGIN = "http://localhost:8081"


@pytest.mark.parametrize("path", ["/auth/code", "/auth/verify", "/favorites/batch"])
@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"{",
        b"\xff\xfe\xfd",
        b"[]",
        pytest.param(b"[" * 100_000, id="deep nesting"),
        pytest.param(b"9" * 10_000, id="long integer"),
        b'{"email": NaN, "code": 1, "favorites": {}}',
        rb'{"email": "\ud800@example.com", "code": "\ud800", "favorites": "\ud800"}',
    ],
)
async def test_malformed_body_is_refused_with_a_code(phone, path, body):
    response = await phone.send_request("POST", path, content=body, headers=JSON_HEADERS)

    assert get_error(response) in {(422, "invalidRequest"), (422, "invalidEmail")}


@pytest.mark.parametrize(
    ("headers", "expected_chunk_count"),
    [({"Content-Length": str(4 * MAX_BODY_BYTES)}, 0), ({}, 2)],
)
async def test_oversized_body_is_refused_before_it_is_read_in_full(
    client, headers, expected_chunk_count
):
    chunk_count = 0

    async def stream_body():
        nonlocal chunk_count
        for _ in range(4):
            chunk_count += 1
            yield b" " * MAX_BODY_BYTES

    response = await client.post("/auth/code", content=stream_body(), headers=headers)

    assert get_error(response) == (413, "bodyTooLarge")
    assert chunk_count == expected_chunk_count


async def test_unknown_path_has_an_error_code(client):
    assert get_error(await client.get("/words")) == (404, "notFound")


async def test_unknown_method_has_an_error_code(client):
    assert get_error(await client.put("/health")) == (405, "methodNotAllowed")


async def test_health_fails_without_the_database(create_client, database_url):
    client = create_client(database_url=replace_database_name(database_url, "lutrin_missing"))

    assert get_error(await client.get("/health")) == (503, "serviceUnavailable")


async def test_server_reconnects_after_losing_its_connections(client, database):
    await client.get("/health")
    database.execute("""SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
                        WHERE datname = current_database() AND pid <> pg_backend_pid()""")

    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_no_origin_is_allowed_by_default(client):
    response = await client.get("/health", headers={"Origin": PREVIEW_ORIGIN})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_configured_origin_passes_the_preflight(create_client):
    response = await create_client(cors_origins=PREVIEW_ORIGIN).options(
        "/account",
        headers={
            "Origin": PREVIEW_ORIGIN,
            "Access-Control-Request-Method": "DELETE",
            "Access-Control-Request-Headers": "authorization",
        },
    )

    assert response.status_code == 200
    assert response.headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN
