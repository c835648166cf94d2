"""Signals a user's open sockets when one of their scopes changes, on any worker."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import SQLAlchemyError

from porchlight.core.context import Context
from porchlight.core.database import connect_autocommit
from porchlight.core.errors import UnauthenticatedError
from porchlight.sync.scopes import get_readable_scope_ids
from porchlight.sync.transaction import CHANGE_CHANNEL

TOKEN_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


@dataclass(eq=False)
class _Subscriber:
    scope_ids: set[UUID] = field(default_factory=set)
    changed_scope_ids: set[UUID] = field(default_factory=set)
    has_changes: asyncio.Event = field(default_factory=asyncio.Event)


class LiveUpdates:
    def __init__(self, context: Context, authenticate: Callable[[Context, str], UUID]) -> None:
        self._context = context
        self._authenticate = authenticate
        self._subscribers: defaultdict[UUID, set[_Subscriber]] = defaultdict(set)

    async def listen_for_changes(self) -> None:
        """Relays PostgreSQL notifications until cancelled, reconnecting after a failure."""
        url = self._context.engine.url.set(drivername="postgresql")
        while True:
            try:
                async with await psycopg.AsyncConnection.connect(
                    url.render_as_string(hide_password=False), autocommit=True, keepalives_idle=30
                ) as connection:
                    await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
                    # Notifications sent while disconnected are lost, so every socket is signalled.
                    for scope_id in self._subscribers:
                        self._signal_scope(scope_id)
                    async for notification in connection.notifies():
                        self._signal_scope(UUID(notification.payload))
            except psycopg.OperationalError:
                logger.warning("The change listener lost its database connection")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def serve_socket(self, socket: WebSocket) -> None:
        """Takes the session token as the first message, then sends `changed` per change."""
        await socket.accept()
        try:
            message = await asyncio.wait_for(socket.receive(), TOKEN_TIMEOUT_SECONDS)
        except TimeoutError:
            await socket.close(status.WS_1008_POLICY_VIOLATION)
            return
        if message["type"] == "websocket.disconnect":
            return

        subscriber = _Subscriber()
        sender = asyncio.create_task(
            self._send_signals(socket, message.get("text", ""), subscriber)
        )
        try:
            while (await socket.receive())["type"] != "websocket.disconnect":
                pass
        finally:
            sender.cancel()
            self._set_scopes(subscriber, set())

    async def _send_signals(self, socket: WebSocket, token: str, subscriber: _Subscriber) -> None:
        with suppress(WebSocketDisconnect):
            try:
                user_id = await run_in_threadpool(self._authenticate, self._context, token)
                self._set_scopes(subscriber, {user_id})
                self._signal_subscriber(subscriber, user_id)
                while await subscriber.has_changes.wait():
                    subscriber.has_changes.clear()
                    changed_ids, subscriber.changed_scope_ids = subscriber.changed_scope_ids, set()
                    # Joining or leaving a circle and revoking a session touch the user's own scope.
                    if user_id in changed_ids:
                        self._set_scopes(
                            subscriber, await run_in_threadpool(self._read_scopes, token)
                        )
                    await socket.send_text("changed")
            except UnauthenticatedError:
                await socket.close(status.WS_1008_POLICY_VIOLATION)
            except SQLAlchemyError:
                await socket.close(status.WS_1013_TRY_AGAIN_LATER)

    def _read_scopes(self, token: str) -> set[UUID]:
        user_id = self._authenticate(self._context, token)
        with connect_autocommit(self._context.engine) as connection:
            return get_readable_scope_ids(self._context, connection, user_id)

    def _set_scopes(self, subscriber: _Subscriber, scope_ids: set[UUID]) -> None:
        for scope_id in subscriber.scope_ids - scope_ids:
            self._subscribers[scope_id].discard(subscriber)
            if not self._subscribers[scope_id]:
                del self._subscribers[scope_id]
        for scope_id in scope_ids:
            self._subscribers[scope_id].add(subscriber)
        subscriber.scope_ids = scope_ids

    def _signal_scope(self, scope_id: UUID) -> None:
        for subscriber in self._subscribers.get(scope_id, ()):
            self._signal_subscriber(subscriber, scope_id)

    @staticmethod
    def _signal_subscriber(subscriber: _Subscriber, scope_id: UUID) -> None:
        subscriber.changed_scope_ids.add(scope_id)
        subscriber.has_changes.set()
