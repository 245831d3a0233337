"""The error codes of the API. The app maps each one to a French message."""

from enum import StrEnum
from typing import Any

from pydantic import Field

from lutrin_server.schemas import Schema


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalidRequest"
    INVALID_EMAIL = "invalidEmail"
    INVALID_CODE = "invalidCode"
    CODE_EXPIRED = "codeExpired"
    TOO_MANY_ATTEMPTS = "tooManyAttempts"
    RATE_LIMITED = "rateLimited"
    MAIL_UNAVAILABLE = "mailUnavailable"
    UNAUTHORIZED = "unauthorized"
    BATCH_TOO_LARGE = "batchTooLarge"
    BODY_TOO_LARGE = "bodyTooLarge"
    NOT_FOUND = "notFound"
    METHOD_NOT_ALLOWED = "methodNotAllowed"
    SERVICE_UNAVAILABLE = "serviceUnavailable"
    INTERNAL_ERROR = "internalError"


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_EMAIL: 422,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.TOO_MANY_ATTEMPTS: 429,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.BATCH_TOO_LARGE: 413,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.INTERNAL_ERROR: 500,
}

COMMON_CODES = (
    ErrorCode.INVALID_REQUEST,
    ErrorCode.BODY_TOO_LARGE,
    ErrorCode.SERVICE_UNAVAILABLE,
    ErrorCode.INTERNAL_ERROR,
)


class ErrorResponse(Schema):
    code: ErrorCode
    message: str = Field(description="Technical English, not for display.")
    retry_after_seconds: int | None = Field(
        default=None, description="With status 429: the value of the Retry-After header."
    )


class ApiError(Exception):
    def __init__(
        self, code: ErrorCode, message: str, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.body = ErrorResponse(
            code=code, message=message, retry_after_seconds=retry_after_seconds
        )


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build an endpoint's OpenAPI `responses` from `codes` and the codes common to all."""
    codes_by_status: dict[int, list[ErrorCode]] = {}
    for code in (*codes, *COMMON_CODES):
        codes_by_status.setdefault(STATUS_BY_CODE[code], []).append(code)
    return {
        status: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status, status_codes in sorted(codes_by_status.items())
    }
