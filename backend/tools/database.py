"""Create or drop a PostgreSQL database, for development and tests."""

import argparse
import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_TEST_DATABASE_URL = "postgresql://postgres:postgres@127.0.0.1:5432/postgres"
PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("database_url must end with a database name")
    return name


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)


def create_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_cluster(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database on the server at TEST_DATABASE_URL."""
    server_url = os.environ.get("TEST_DATABASE_URL") or DEFAULT_TEST_DATABASE_URL
    database_url = replace_database_name(server_url, f"lutrin_temporary_{uuid4().hex}")
    create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def build_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def run_command() -> None:
    actions = {"create": create_database, "drop": drop_database}
    parser = argparse.ArgumentParser(prog="python -m tools.database", description=__doc__)
    parser.add_argument("action", choices=actions, help="does nothing if already done")
    # Never read from DATABASE_URL, so that a drop always names its target.
    parser.add_argument("database_url")
    arguments = parser.parse_args()
    try:
        actions[arguments.action](arguments.database_url)
    except (psycopg.Error, ValueError) as error:
        sys.exit(f"cannot {arguments.action} the database: {error}")


if __name__ == "__main__":
    run_command()
