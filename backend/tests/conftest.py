import secrets
from contextlib import AsyncExitStack

import psycopg
import pytest
from alembic import command
from httpx import ASGITransport, AsyncClient

from lutrin_server.app import create_app
from lutrin_server.database import create_database_engine
from lutrin_server.models import Account
from lutrin_server.purge import purge_expired_rows
from lutrin_server.settings import Settings
from tests.support.api import sign_in
from tests.support.clock import FakeClock
from tests.support.smtp import start_smtp_server
from tools.database import build_alembic_config, create_temporary_database


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(autouse=True)
def _clear_settings_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        command.upgrade(build_alembic_config(url), "head")
        yield url


@pytest.fixture
def database(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute("DROP FUNCTION IF EXISTS run_at_commit CASCADE")
        for table_name in Account.metadata.tables:
            connection.execute(f"DELETE FROM {table_name}")
        yield connection


@pytest.fixture
def mailbox():
    with start_smtp_server() as mailbox:
        yield mailbox


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def settings(database, database_url, mailbox):
    return Settings(
        _env_file=None,
        database_url=database_url,
        secret_key=secrets.token_hex(32),
        mail_from="Lutrin <lutrin@example.com>",
        smtp_host="127.0.0.1",
        smtp_port=mailbox.port,
        smtp_security="none",
    )


@pytest.fixture
async def create_client(settings, clock):
    """Each client has its own application and connection pool, like a separate worker."""
    async with AsyncExitStack() as stack:

        def create(ip_address="192.0.2.1", **overrides):
            app = create_app(Settings(_env_file=None, **{**dict(settings), **overrides}), clock)
            client = AsyncClient(
                transport=ASGITransport(app, client=(ip_address, 1)), base_url="http://server"
            )
            stack.push_async_callback(app.state.engine.dispose)
            stack.push_async_callback(client.aclose)
            return client

        yield create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
async def phone(client, mailbox):
    return await sign_in(client, mailbox)


@pytest.fixture
async def tablet(client, mailbox):
    """A second device on the account of `phone`."""
    return await sign_in(client, mailbox)


@pytest.fixture
async def run_purge(settings, clock):
    engine = create_database_engine(settings)
    yield lambda: purge_expired_rows(engine, clock())
    await engine.dispose()
