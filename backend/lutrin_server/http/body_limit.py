from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 512 * 1024


def check_body_size(byte_count: int) -> None:
    # FastAPI turns any other exception raised while it reads the body into a 400.
    if byte_count > MAX_BODY_BYTES:
        raise HTTPException(413, f"request body exceeds {MAX_BODY_BYTES} bytes")


class BodyLimitMiddleware:
    """Refuses a declared Content-Length before reading, and a chunked body as it arrives."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(received_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)
