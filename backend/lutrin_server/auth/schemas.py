import re
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from lutrin_server.errors import ApiError, ErrorCode
from lutrin_server.schemas import Schema
from lutrin_server.timestamps import Timestamp

CODE_LENGTH = 6
MAX_EMAIL_LENGTH = 254


def normalize_email(value: str) -> str:
    email = value.strip().lower()
    error = ApiError(ErrorCode.INVALID_EMAIL, "email is not a valid address")
    # "=?" opens an RFC 2047 encoded word, which a header parser decodes to arbitrary text.
    if len(email) > MAX_EMAIL_LENGTH or "=?" in email:
        raise error
    try:
        address = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError:
        raise error from None
    return f"{address.local_part}@{address.ascii_domain}"


def normalize_code(value: str) -> str:
    code = "".join(value.split())
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", code):
        raise ApiError(ErrorCode.INVALID_CODE, f"code must have {CODE_LENGTH} digits")
    return code


Email = Annotated[
    str, AfterValidator(normalize_email), Field(description="Trimmed and compared without case.")
]


class CodeRequest(Schema):
    email: Email


class VerifyRequest(Schema):
    email: Email
    code: Annotated[str, AfterValidator(normalize_code)] = Field(
        description="Six digits. Whitespace is ignored."
    )


class SessionResponse(Schema):
    token: str = Field(description="The bearer token of every other call.")
    expires_at: Timestamp
    account_id: UUID = Field(description="Differs for an account deleted and created again.")
    email: str = Field(description="The normalized address.")
