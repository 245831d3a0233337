import logging
import time
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lutrin_server.errors import ApiError, ErrorCode
from lutrin_server.http.error_handlers import build_error_response
from lutrin_server.logs import request_id

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Assigns a request id, logs one line a request, and answers unhandled exceptions."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        current_id = uuid4().hex
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = current_id
            await send(message)

        context_token = request_id.set(current_id)
        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("unhandled exception")
            if status is None:
                error = ApiError(ErrorCode.INTERNAL_ERROR, f"request {current_id} failed")
                await build_error_response(error)(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                # An unmatched path is arbitrary client text and may hold personal data.
                "path": scope["path"] if "route" in scope else None,
                "status": status,
                "durationMs": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("request", extra={"fields": fields})
            request_id.reset(context_token)
