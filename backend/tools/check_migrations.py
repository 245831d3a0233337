"""Run `alembic check` on a temporary database: fail if the models differ from the migrations."""

from alembic import command

from tools.database import build_alembic_config, create_temporary_database


def check_migrations() -> None:
    with create_temporary_database() as database_url:
        config = build_alembic_config(database_url)
        command.upgrade(config, "head")
        command.check(config)


if __name__ == "__main__":
    check_migrations()
