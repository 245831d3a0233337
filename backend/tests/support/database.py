import asyncio

from lutrin_server.models import Account

COMMIT_LOCK_ID = 1


def count_rows(database, table_name):
    return database.execute(f"SELECT count(*) FROM {table_name}").fetchone()[0]


def dump_tables(database):
    return str(
        [
            database.execute(f"TABLE {table_name}").fetchall()
            for table_name in Account.metadata.tables
        ]
    )


def run_at_commit(database, table_name, statement):
    """Run a PL/pgSQL `statement` inside the COMMIT of each write to `table_name`."""
    database.execute(f"""
        CREATE FUNCTION run_at_commit() RETURNS trigger LANGUAGE plpgsql
            AS $$ BEGIN {statement}; RETURN NULL; END $$;
        CREATE CONSTRAINT TRIGGER run_at_commit AFTER INSERT OR UPDATE OR DELETE ON {table_name}
            INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION run_at_commit();
    """)


def block_commits(database):
    database.execute(f"SELECT pg_advisory_lock({COMMIT_LOCK_ID})")
    run_at_commit(database, "favorites", f"PERFORM pg_advisory_xact_lock({COMMIT_LOCK_ID})")


def unblock_commits(database):
    database.execute(f"SELECT pg_advisory_unlock({COMMIT_LOCK_ID})")


async def wait_until_blocked(database, *wait_events):
    """Wait until the server's connections wait on exactly these PostgreSQL lock types."""
    query = """SELECT wait_event FROM pg_stat_activity
               WHERE datname = current_database() AND wait_event_type = 'Lock'"""
    async with asyncio.timeout(30):
        while True:
            # Statistics are otherwise cached until the end of the transaction.
            database.execute("SELECT pg_stat_clear_snapshot()")
            if sorted(row[0] for row in database.execute(query)) == sorted(wait_events):
                return
            await asyncio.sleep(0.01)
