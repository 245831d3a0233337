from alembic import context
from sqlalchemy import NullPool, create_engine

from lutrin_server.database import build_psycopg_url
from lutrin_server.models import Account
from lutrin_server.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_psycopg_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Account.metadata)
    with context.begin_transaction():
        context.run_migrations()
