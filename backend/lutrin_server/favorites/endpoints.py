from typing import Annotated

from fastapi import APIRouter, Query

from lutrin_server.auth.dependencies import LockedAccount, SnapshotAccount
from lutrin_server.dependencies import AppSettings, RequestTime, Snapshot, Transaction
from lutrin_server.errors import ErrorCode, describe_errors
from lutrin_server.favorites import service
from lutrin_server.favorites.continuation import Continuation
from lutrin_server.favorites.schemas import MAX_PAGE_SIZE, PullResponse, PushRequest, PushResponse
from lutrin_server.timestamps import EPOCH, Timestamp

router = APIRouter(prefix="/favorites", tags=["favorites"])


@router.get("", responses=describe_errors(ErrorCode.UNAUTHORIZED))
async def pull_favorites(
    account: SnapshotAccount,
    connection: Snapshot,
    now: RequestTime,
    since: Annotated[
        Timestamp | None, Query(description="The stored cursor. Omit it in the first pull.")
    ] = None,
    continuation: Annotated[
        str | None, Query(description="From the previous page. It overrides `since`.")
    ] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> PullResponse:
    """List the rows that changed on the server after `since`."""
    position = (
        Continuation.decode_token(continuation)
        if continuation
        else Continuation(after=since or EPOCH)
    )
    return await service.pull_page(connection, account, position, limit, now)


@router.post("/batch", responses=describe_errors(ErrorCode.UNAUTHORIZED, ErrorCode.BATCH_TOO_LARGE))
async def push_favorites(
    body: PushRequest,
    account: LockedAccount,
    connection: Transaction,
    settings: AppSettings,
    now: RequestTime,
) -> PushResponse:
    """Merge changed rows. The call is idempotent, and rejects rows one by one."""
    return await service.push_batch(connection, account, body.favorites, settings, now)
