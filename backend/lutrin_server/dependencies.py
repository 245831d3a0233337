"""Request-scoped dependencies. They are `async` so that FastAPI runs none in its thread pool."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncConnection

from lutrin_server.settings import Settings
from lutrin_server.timestamps import Clock


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_request_time(request: Request) -> datetime:
    clock: Clock = request.app.state.clock
    return clock()


async def open_transaction(request: Request) -> AsyncIterator[AsyncConnection]:
    async with request.app.state.engine.begin() as connection:
        yield connection


async def open_snapshot(request: Request) -> AsyncIterator[AsyncConnection]:
    """Open a transaction whose queries all see the same committed state."""
    async with request.app.state.engine.connect() as connection:
        await connection.execution_options(isolation_level="REPEATABLE READ")
        async with connection.begin():
            yield connection


AppSettings = Annotated[Settings, Depends(get_settings)]
RequestTime = Annotated[datetime, Depends(get_request_time)]
# With the default scope, the commit would follow the response, and a failed one would answer 200.
Transaction = Annotated[AsyncConnection, Depends(open_transaction, scope="function")]
Snapshot = Annotated[AsyncConnection, Depends(open_snapshot, scope="function")]
