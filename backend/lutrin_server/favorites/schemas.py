from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainValidator, StrictBool, ValidationError, field_validator

from lutrin_server.errors import ApiError, ErrorCode
from lutrin_server.schemas import Schema
from lutrin_server.timestamps import Timestamp

MAX_BATCH_SIZE = 200
MAX_PAGE_SIZE = 500
MAX_LABEL_LENGTH = 200
# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_REF_ID = 2**53 - 1

FavoriteKey = tuple[str, int]


class FavoriteKind(StrEnum):
    WORD = "word"
    ARTICLE = "article"


class RejectionCode(StrEnum):
    INVALID_FAVORITE = "invalidFavorite"
    LABEL_TOO_LONG = "labelTooLong"
    CLOCK_AHEAD = "clockAhead"
    FAVORITE_LIMIT_REACHED = "favoriteLimitReached"


class Favorite(Schema):
    """Identified by (kind, refId) within an account. The server keeps the first id it receives."""

    id: UUID
    kind: FavoriteKind
    ref_id: int = Field(strict=True, ge=0, le=MAX_REF_ID)
    # PostgreSQL text cannot hold NUL.
    label: str = Field(min_length=1, max_length=MAX_LABEL_LENGTH, pattern=r"^[^\x00]*$")
    created_at: Timestamp
    updated_at: Timestamp
    deleted: StrictBool

    @property
    def key(self) -> FavoriteKey:
        return (self.kind, self.ref_id)

    @property
    def precedence(self) -> tuple[datetime, bool]:
        """Orders two versions: the newer wins, and on a tie the deletion."""
        return (self.updated_at, self.deleted)


def parse_batch_row(value: object) -> Favorite | RejectionCode:
    """Validate one row without failing its batch."""
    try:
        return Favorite.model_validate(value)
    except ValidationError as error:
        if any(detail["type"] == "string_too_long" for detail in error.errors()):
            return RejectionCode.LABEL_TOO_LONG
        return RejectionCode.INVALID_FAVORITE


BatchRow = Annotated[
    Favorite | RejectionCode, PlainValidator(parse_batch_row, json_schema_input_type=Favorite)
]


class PushRequest(Schema):
    favorites: list[BatchRow] = Field(max_length=MAX_BATCH_SIZE)

    @field_validator("favorites", mode="before")
    @classmethod
    def check_batch_size(cls, rows: object) -> object:
        if isinstance(rows, list) and len(rows) > MAX_BATCH_SIZE:
            message = f"favorites has {len(rows)} rows; the maximum is {MAX_BATCH_SIZE}"
            raise ApiError(ErrorCode.BATCH_TOO_LARGE, message)
        return rows


class Rejection(Schema):
    index: int = Field(description="The row's index in the request.")
    code: RejectionCode


class PushResponse(Schema):
    favorites: list[Favorite] = Field(
        description="The winning version of each accepted (kind, refId)."
    )
    rejected: list[Rejection]
    server_time: Timestamp


class PullResponse(Schema):
    favorites: list[Favorite] = Field(description="In order of change, tombstones included.")
    cursor: Timestamp = Field(
        description="Store it with this page's rows, and send it as `since` in the next pull."
    )
    reset: bool = Field(
        description="True on every page of a full listing. After the last one, drop the synced "
        "rows that no page held, and keep the pending ones."
    )
    continuation: str | None = Field(
        description="Send it as `continuation` to get the next page. Null on the last page."
    )
    server_time: Timestamp
