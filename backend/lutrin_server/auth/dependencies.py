from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from lutrin_server.accounts.repository import AccountState, find_account_by_session
from lutrin_server.auth.service import SignInService
from lutrin_server.auth.tokens import decode_session_id
from lutrin_server.dependencies import AppSettings, RequestTime, Snapshot, Transaction
from lutrin_server.errors import ApiError, ErrorCode
from lutrin_server.rate_limits.client_network import get_client_network

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_session_id(credentials: Credentials, settings: AppSettings) -> UUID:
    session_id = credentials and decode_session_id(settings.secret_key, credentials.credentials)
    if not session_id:
        raise ApiError(ErrorCode.UNAUTHORIZED, "bearer token is missing, invalid or expired")
    return session_id


SessionId = Annotated[UUID, Depends(get_session_id)]


def require_account(account: AccountState | None) -> AccountState:
    if account is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "session is revoked or expired")
    return account


async def read_account(
    session_id: SessionId, connection: Snapshot, now: RequestTime
) -> AccountState:
    return require_account(await find_account_by_session(connection, session_id, now, lock=False))


async def lock_account(
    session_id: SessionId, connection: Transaction, now: RequestTime
) -> AccountState:
    """Serialize the account's writes, so that they commit in the order of their `changed_at`."""
    return require_account(await find_account_by_session(connection, session_id, now, lock=True))


async def create_sign_in_service(
    request: Request, settings: AppSettings, now: RequestTime
) -> SignInService:
    client_network = get_client_network(request.client.host if request.client else "")
    return SignInService(request.app.state.engine, settings, now, client_network)


SnapshotAccount = Annotated[AccountState, Depends(read_account)]
LockedAccount = Annotated[AccountState, Depends(lock_account)]
SignIn = Annotated[SignInService, Depends(create_sign_in_service)]
