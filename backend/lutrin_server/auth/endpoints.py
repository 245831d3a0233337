from fastapi import APIRouter

from lutrin_server.auth import repository
from lutrin_server.auth.dependencies import SessionId, SignIn
from lutrin_server.auth.schemas import CodeRequest, SessionResponse, VerifyRequest
from lutrin_server.dependencies import Transaction
from lutrin_server.errors import ErrorCode, describe_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/code",
    status_code=204,
    responses=describe_errors(
        ErrorCode.INVALID_EMAIL, ErrorCode.RATE_LIMITED, ErrorCode.MAIL_UNAVAILABLE
    ),
)
async def request_code(body: CodeRequest, service: SignIn) -> None:
    """Mail a one-time code, which replaces the previous one."""
    await service.send_code(body.email)


@router.post(
    "/verify",
    responses=describe_errors(
        ErrorCode.INVALID_EMAIL,
        ErrorCode.INVALID_CODE,
        ErrorCode.CODE_EXPIRED,
        ErrorCode.TOO_MANY_ATTEMPTS,
        ErrorCode.RATE_LIMITED,
    ),
)
async def verify_code(body: VerifyRequest, service: SignIn) -> SessionResponse:
    """Exchange a code for a session. The first sign-in creates the account."""
    return await service.verify_code(body.email, body.code)


@router.post("/logout", status_code=204, responses=describe_errors(ErrorCode.UNAUTHORIZED))
async def revoke_session(session_id: SessionId, connection: Transaction) -> None:
    """Revoke this device's session. Repeating the call succeeds."""
    await repository.delete_session(connection, session_id)
