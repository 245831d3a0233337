from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from lutrin_server.models import Account, AuthSession
from lutrin_server.timestamps import EPOCH

# Built once, since every authenticated request runs one of them.
SELECT_BY_SESSION = (
    select(Account.id, Account.last_changed_at, Account.purged_through)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now"))
)
LOCK_BY_SESSION = SELECT_BY_SESSION.with_for_update(of=Account)


@dataclass(frozen=True)
class AccountState:
    id: UUID
    last_changed_at: datetime
    purged_through: datetime


async def upsert_account(connection: AsyncConnection, email: str, now: datetime) -> UUID:
    statement = (
        insert(Account)
        .values(
            id=uuid4(), email=email, created_at=now, last_changed_at=EPOCH, purged_through=EPOCH
        )
        # DO NOTHING would return no row for an existing account.
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
        .returning(Account.id)
    )
    return (await connection.execute(statement)).scalar_one()


async def find_account_by_session(
    connection: AsyncConnection, session_id: UUID, now: datetime, *, lock: bool
) -> AccountState | None:
    statement = LOCK_BY_SESSION if lock else SELECT_BY_SESSION
    row = (await connection.execute(statement, {"session_id": session_id, "now": now})).first()
    return AccountState(*row) if row else None


async def lock_account(connection: AsyncConnection, account_id: UUID) -> None:
    await connection.execute(select(Account.id).where(Account.id == account_id).with_for_update())


async def set_last_changed_at(
    connection: AsyncConnection, account_id: UUID, last_changed_at: datetime
) -> None:
    await connection.execute(
        update(Account).where(Account.id == account_id).values(last_changed_at=last_changed_at)
    )


async def set_purged_through(
    connection: AsyncConnection, account_id: UUID, purged_through: datetime
) -> None:
    await connection.execute(
        update(Account).where(Account.id == account_id).values(purged_through=purged_through)
    )


async def delete_account(connection: AsyncConnection, account_id: UUID) -> None:
    """Delete the account and, by cascade, its sessions and favourites."""
    await connection.execute(delete(Account).where(Account.id == account_id))
