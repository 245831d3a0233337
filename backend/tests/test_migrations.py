import psycopg
import pytest
from alembic import command

from lutrin_server.models import Account
from tools.database import build_alembic_config, create_database, create_temporary_database


@pytest.fixture
def migrated_database_url():
    with create_temporary_database() as url:
        command.upgrade(build_alembic_config(url), "head")
        yield url


def list_tables(database_url):
    with psycopg.connect(database_url) as connection:
        rows = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return {name for (name,) in rows} - {"alembic_version"}


def test_downgrade_removes_every_table(migrated_database_url):
    command.downgrade(build_alembic_config(migrated_database_url), "base")

    assert list_tables(migrated_database_url) == set()


def test_upgrade_after_a_downgrade_matches_the_models(migrated_database_url):
    config = build_alembic_config(migrated_database_url)
    command.downgrade(config, "base")
    command.upgrade(config, "head")

    command.check(config)
    assert list_tables(migrated_database_url) == set(Account.metadata.tables)


def test_creating_an_existing_database_keeps_its_tables(migrated_database_url):
    create_database(migrated_database_url)

    assert list_tables(migrated_database_url) == set(Account.metadata.tables)
