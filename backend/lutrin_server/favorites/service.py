from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncConnection

from lutrin_server.accounts.repository import AccountState, set_last_changed_at
from lutrin_server.favorites import repository
from lutrin_server.favorites.continuation import Continuation
from lutrin_server.favorites.merge import merge_batch
from lutrin_server.favorites.repository import Change, RowCounts
from lutrin_server.favorites.schemas import (
    Favorite,
    PullResponse,
    PushResponse,
    Rejection,
    RejectionCode,
)
from lutrin_server.settings import Settings
from lutrin_server.timestamps import EPOCH, MILLISECOND


async def pull_page(
    connection: AsyncConnection,
    account: AccountState,
    position: Continuation,
    page_size: int,
    now: datetime,
) -> PullResponse:
    """Read the page at `position`. `account` must come from the snapshot of `connection`."""
    if position.reset_started_at is None and position.after < account.purged_through:
        position = Continuation(after=EPOCH, reset_started_at=account.last_changed_at)

    changes: list[Change] = []
    # Most pulls find no change, and the account row suffices to tell.
    if position.after < account.last_changed_at:
        changes = await repository.list_changes(
            connection, account.id, position.after, page_size + 1
        )
    page = changes[:page_size]
    next_position = None
    if len(changes) > page_size:
        next_position = position.model_copy(update={"after": page[-1].changed_at})
    return PullResponse(
        favorites=[change.favorite for change in page],
        cursor=choose_cursor(account, position, next_position),
        reset=position.reset_started_at is not None,
        continuation=next_position.encode_token() if next_position else None,
        server_time=now,
    )


def choose_cursor(
    account: AccountState, position: Continuation, next_position: Continuation | None
) -> datetime:
    """Return a cursor from which the client can resume if it stops after this page."""
    if position.reset_started_at is None:
        return next_position.after if next_position else account.last_changed_at
    # A reset starts over if it is interrupted, or if a row that it listed may have been purged.
    if next_position or account.purged_through > position.reset_started_at:
        return EPOCH
    return account.last_changed_at


async def push_batch(
    connection: AsyncConnection,
    account: AccountState,
    rows: Sequence[Favorite | RejectionCode],
    settings: Settings,
    now: datetime,
) -> PushResponse:
    """Merge `rows`. The transaction of `connection` must hold the lock on `account`."""
    ref_ids = {row.ref_id for row in rows if isinstance(row, Favorite)}
    stored = await repository.find_favorites(connection, account.id, ref_ids)
    counts = await repository.count_rows(connection, account.id)
    capacity = RowCounts(
        active=settings.max_favorites_per_account - counts.active,
        total=settings.max_rows_per_account - counts.total,
    )
    result = merge_batch(rows, stored, capacity, now)

    changed = [winner for key, winner in result.winners.items() if winner != stored.get(key)]
    if changed:
        # Strictly increasing even when the server's clock stands still or steps back.
        first_changed_at = max(now, account.last_changed_at + MILLISECOND)
        changes = [
            Change(favorite, first_changed_at + index * MILLISECOND)
            for index, favorite in enumerate(changed)
        ]
        await repository.save_changes(connection, account.id, changes)
        await set_last_changed_at(connection, account.id, changes[-1].changed_at)
    return PushResponse(
        favorites=list(result.winners.values()),
        rejected=[
            Rejection(index=index, code=code) for index, code in sorted(result.rejections.items())
        ],
        server_time=now,
    )
