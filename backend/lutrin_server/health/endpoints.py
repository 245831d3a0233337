from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from lutrin_server.dependencies import Transaction
from lutrin_server.errors import describe_errors
from lutrin_server.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def get_health(connection: Transaction) -> HealthResponse:
    """Answer 200 when the database is reachable."""
    await connection.execute(select(1))
    return HealthResponse(status="ok")
