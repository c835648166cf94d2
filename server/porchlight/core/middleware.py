"""The request log and the request body limit."""

import logging
import time
from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 4 * 1024 * 1024

logger = logging.getLogger("porchlight.requests")


class RequestLogMiddleware:
    """Logs each request's route template, because a concrete URL can hold a token or a code."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code = int(HTTPStatus.INTERNAL_SERVER_ERROR)

        async def record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, record_status)
        finally:
            route = getattr(scope.get("route"), "path", "(unmatched)")
            elapsed_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %s %d %.1f ms", scope["method"], route, status_code, elapsed_ms)


class BodyLimitMiddleware:
    """Stops reading a body at `MAX_BODY_BYTES`. Starlette's own limit replies in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    f"The request body exceeds {MAX_BODY_BYTES} bytes",
                )
            return message

        await self.app(scope, receive_within_limit, send)
