"""Tests of the real command, over TCP."""

import json
import re
import subprocess
import sys

from httpx import AsyncClient

from tests.support.api import EMAIL, build_favorite, request_code, sign_in
from tools.local_server import BACKEND_DIRECTORY, build_environment, start_server


def test_server_refuses_to_start_without_a_secret_key(database_url, tmp_path):
    environment = build_environment(database_url) | {"PYTHONPATH": str(BACKEND_DIRECTORY)}
    del environment["SECRET_KEY"]

    result = subprocess.run(
        [sys.executable, "-m", "lutrin_server"],
        cwd=tmp_path,
        env=environment,
        capture_output=True,
        text=True,
        timeout=60,
    )

    assert result.returncode == 1
    assert "secret_key" in result.stderr


async def test_logs_are_json_without_code_token_or_address(
    database, database_url, mailbox, tmp_path
):
    environment = build_environment(database_url) | {"SMTP_PORT": str(mailbox.port)}
    log_path = tmp_path / "server.log"
    with log_path.open("wb") as log_file, start_server(environment, log_file) as base_url:
        async with AsyncClient(base_url=base_url, trust_env=False) as client:
            device = await sign_in(client, mailbox)
            await device.push_rows(build_favorite())
            await client.get(f"/{EMAIL}")
            mailbox.refuses_recipients = True
            failed_response = await request_code(client)

    log_text = log_path.read_text()
    entries = [json.loads(line) for line in log_text.splitlines()]
    [error_entry] = [entry for entry in entries if "exception" in entry]
    assert error_entry["exception"] == "SMTPRecipientsRefused"
    assert error_entry["requestId"] == failed_response.headers["X-Request-Id"]
    assert "/favorites/batch" in [entry.get("path") for entry in entries]
    assert not re.search(rf"\b{mailbox.get_last_code()}\b", log_text)
    assert device.session["token"] not in log_text
    assert EMAIL not in log_text
