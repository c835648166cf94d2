"""What every operation needs from its environment, assembled once by the entry point."""

from dataclasses import dataclass
from typing import Annotated, Any

from fastapi import Depends
from sqlalchemy import Engine, Select
from starlette.requests import HTTPConnection

from porchlight.core.clock import Clock
from porchlight.core.email import EmailSender
from porchlight.core.settings import Settings


@dataclass(frozen=True, eq=False)
class Context:
    settings: Settings
    engine: Engine
    clock: Clock
    email_sender: EmailSender
    membership_query: Select[Any]
    """Selects the ids of the circle scopes of the user in the bind parameter `user_id`."""


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


CurrentContext = Annotated[Context, Depends(get_context)]
ClientAddress = Annotated[str, Depends(get_client_address)]
