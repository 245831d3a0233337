"""Runs the real server process on loopback, for tests and benchmarks."""

import os
import secrets
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import IO

import httpx

BACKEND_DIRECTORY = Path(__file__).parent.parent
STARTUP_TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def build_environment(database_url: str) -> dict[str, str]:
    return {
        **os.environ,
        "DATABASE_URL": database_url,
        "SECRET_KEY": secrets.token_hex(32),
        "MAIL_FROM": "Lutrin <lutrin@example.com>",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SECURITY": "none",
    }


def wait_until_healthy(process: subprocess.Popen[bytes], base_url: str) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        try:
            httpx.get(f"{base_url}/health", trust_env=False).raise_for_status()
        except httpx.HTTPError:
            time.sleep(0.2)
        else:
            return
    raise RuntimeError(f"server at {base_url} did not start; exit code: {process.returncode}")


@contextmanager
def start_server(
    environment: Mapping[str, str], log_file: IO[bytes], command_prefix: Sequence[str] = ()
) -> Iterator[str]:
    """Yield the base URL of a server with two workers."""
    port = find_free_port()
    command = [sys.executable, "-m", "lutrin_server", f"--port={port}", "--workers=2"]
    with subprocess.Popen(  # noqa: S603
        [*command_prefix, *command], cwd=BACKEND_DIRECTORY, env=environment, stdout=log_file
    ) as process:
        try:
            base_url = f"http://127.0.0.1:{port}"
            wait_until_healthy(process, base_url)
            yield base_url
        finally:
            process.terminate()
