from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, any_, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from lutrin_server.favorites.schemas import Favorite, FavoriteKey
from lutrin_server.models import FavoriteRecord

MUTABLE_COLUMNS = ("label", "created_at", "updated_at", "deleted", "changed_at")


@dataclass(frozen=True)
class Change:
    favorite: Favorite
    changed_at: datetime


@dataclass(frozen=True)
class RowCounts:
    active: int
    total: int


async def list_changes(
    connection: AsyncConnection, account_id: UUID, after: datetime, limit: int
) -> list[Change]:
    result = await connection.execute(
        select(FavoriteRecord)
        .where(FavoriteRecord.account_id == account_id, FavoriteRecord.changed_at > after)
        .order_by(FavoriteRecord.changed_at)
        .limit(limit)
    )
    return [Change(Favorite.model_validate(row._asdict()), row.changed_at) for row in result.all()]


async def find_favorites(
    connection: AsyncConnection, account_id: UUID, ref_ids: Collection[int]
) -> dict[FavoriteKey, Favorite]:
    result = await connection.execute(
        select(FavoriteRecord).where(
            FavoriteRecord.account_id == account_id,
            # One array parameter keeps one prepared statement for every batch size.
            FavoriteRecord.ref_id == any_(bindparam("ref_ids", list(ref_ids), ARRAY(BigInteger))),
        )
    )
    favorites = (Favorite.model_validate(row._asdict()) for row in result.all())
    return {favorite.key: favorite for favorite in favorites}


async def count_rows(connection: AsyncConnection, account_id: UUID) -> RowCounts:
    statement = select(func.count().filter(~FavoriteRecord.deleted), func.count()).where(
        FavoriteRecord.account_id == account_id
    )
    return RowCounts(*(await connection.execute(statement)).one())


def build_upsert_statement() -> Insert:
    statement = insert(FavoriteRecord)
    return statement.on_conflict_do_update(
        constraint="pk_favorites",
        set_={column: statement.excluded[column] for column in MUTABLE_COLUMNS},
    )


UPSERT_STATEMENT = build_upsert_statement()


async def save_changes(
    connection: AsyncConnection, account_id: UUID, changes: Sequence[Change]
) -> None:
    rows = [
        {**change.favorite.model_dump(), "account_id": account_id, "changed_at": change.changed_at}
        for change in changes
    ]
    await connection.execute(UPSERT_STATEMENT, rows)


async def list_accounts_with_tombstones(
    connection: AsyncConnection, cutoff: datetime
) -> Sequence[UUID]:
    statement = (
        select(FavoriteRecord.account_id)
        .where(FavoriteRecord.deleted, FavoriteRecord.changed_at < cutoff)
        .distinct()
    )
    return (await connection.scalars(statement)).all()


async def delete_tombstones(
    connection: AsyncConnection, account_id: UUID, cutoff: datetime
) -> datetime | None:
    """Delete the tombstones changed before `cutoff`, and return their greatest `changed_at`."""
    statement = (
        delete(FavoriteRecord)
        .where(
            FavoriteRecord.account_id == account_id,
            FavoriteRecord.deleted,
            FavoriteRecord.changed_at < cutoff,
        )
        .returning(FavoriteRecord.changed_at)
    )
    return max(await connection.scalars(statement), default=None)
