from fastapi import APIRouter

from lutrin_server.accounts import repository
from lutrin_server.auth.dependencies import LockedAccount
from lutrin_server.dependencies import Transaction
from lutrin_server.errors import ErrorCode, describe_errors

router = APIRouter(tags=["account"])


@router.delete("/account", status_code=204, responses=describe_errors(ErrorCode.UNAUTHORIZED))
async def delete_account(account: LockedAccount, connection: Transaction) -> None:
    """Delete the account with its favourites, and revoke all its sessions."""
    await repository.delete_account(connection, account.id)
