from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from lutrin_server.models import AuthSession, SignInCode


@dataclass(frozen=True)
class StoredCode:
    code_hash: str
    failure_count: int
    expires_at: datetime


async def replace_code(
    connection: AsyncConnection, email_hash: str, code_hash: str, expires_at: datetime
) -> None:
    values = {"code_hash": code_hash, "failure_count": 0, "expires_at": expires_at}
    await connection.execute(
        insert(SignInCode)
        .values(email_hash=email_hash, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )


async def lock_code(connection: AsyncConnection, email_hash: str) -> StoredCode | None:
    statement = (
        select(SignInCode.code_hash, SignInCode.failure_count, SignInCode.expires_at)
        .where(SignInCode.email_hash == email_hash)
        .with_for_update()
    )
    row = (await connection.execute(statement)).first()
    return StoredCode(*row) if row else None


async def increment_code_failures(connection: AsyncConnection, email_hash: str) -> None:
    await connection.execute(
        update(SignInCode)
        .where(SignInCode.email_hash == email_hash)
        .values(failure_count=SignInCode.failure_count + 1)
    )


async def delete_code(connection: AsyncConnection, email_hash: str) -> None:
    await connection.execute(delete(SignInCode).where(SignInCode.email_hash == email_hash))


async def create_session(
    connection: AsyncConnection, account_id: UUID, expires_at: datetime
) -> UUID:
    session_id = uuid4()
    await connection.execute(
        insert(AuthSession).values(id=session_id, account_id=account_id, expires_at=expires_at)
    )
    return session_id


async def delete_session(connection: AsyncConnection, session_id: UUID) -> None:
    await connection.execute(delete(AuthSession).where(AuthSession.id == session_id))
