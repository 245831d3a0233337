"""The position of a paged pull. Unsigned, since it only selects among the caller's own rows."""

import base64
from typing import Self

from pydantic import BaseModel

from lutrin_server.errors import ApiError, ErrorCode
from lutrin_server.timestamps import Timestamp


class Continuation(BaseModel):
    # The next page holds the rows changed after this timestamp.
    after: Timestamp
    # During a reset: the account's `last_changed_at` when the first page was read.
    reset_started_at: Timestamp | None = None

    def encode_token(self) -> str:
        return base64.urlsafe_b64encode(self.model_dump_json().encode()).decode()

    @classmethod
    def decode_token(cls, token: str) -> Self:
        try:
            return cls.model_validate_json(base64.urlsafe_b64decode(token))
        except ValueError:
            raise ApiError(ErrorCode.INVALID_REQUEST, "continuation is malformed") from None
