"""`GET /sync`, `POST /mutations` and the live update socket."""

from collections.abc import Callable, Sequence
from functools import partial
from typing import Annotated, Any
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Depends, Response
from pydantic_core import to_json

from porchlight.core.context import Context
from porchlight.sync.entity import Entity
from porchlight.sync.idempotency import run_once
from porchlight.sync.live import LiveUpdates
from porchlight.sync.mutations import apply_mutation
from porchlight.sync.pull import ChangeReader
from porchlight.sync.schemas import (
    Mutation,
    MutationsReply,
    derive_mutations_request_schema,
    derive_sync_reply_schema,
)

MAX_CONCURRENT_FIRST_SYNCS = 2
"""A first sync is CPU-bound and holds all of its rows in memory, so more at once gain nothing."""


def create_sync_router(
    context: Context,
    entities: Sequence[Entity[Any]],
    get_user_id: Callable[..., UUID],
    live_updates: LiveUpdates,
) -> APIRouter:
    """Builds the routes for `entities`. `get_user_id` is the dependency that authenticates."""
    router = APIRouter()
    reader = ChangeReader(context, entities)
    first_sync_limiter = CapacityLimiter(MAX_CONCURRENT_FIRST_SYNCS)
    entities_by_name = {entity.name: entity for entity in entities}
    request_schema = derive_mutations_request_schema(entities)

    def serialize_changes(user_id: UUID, cursor: str) -> bytes:
        return to_json(reader.read_changes(user_id, cursor))

    @router.get("/sync", response_model=derive_sync_reply_schema(entities))
    async def pull_changes(
        user_id: Annotated[UUID, Depends(get_user_id)], since: str = ""
    ) -> Response:
        """Returns what changed since the cursor `since`, or everything without one."""
        limiter = None if since else first_sync_limiter
        body = await to_thread.run_sync(serialize_changes, user_id, since, limiter=limiter)
        return Response(body, media_type="application/json")

    @router.post("/mutations")
    def push_mutations(
        user_id: Annotated[UUID, Depends(get_user_id)],
        body: request_schema,  # type: ignore[valid-type]
    ) -> MutationsReply:
        """Applies the mutations in order, each in its own transaction and at most once."""
        mutations: list[Mutation] = body.mutations  # type: ignore[attr-defined]
        outcomes = []
        for mutation in mutations:
            operation = partial(apply_mutation, entities=entities_by_name, mutation=mutation)
            outcomes.append(run_once(context, user_id, mutation.id, operation))
        return MutationsReply(results=outcomes)

    router.add_api_websocket_route("/live", live_updates.serve_socket)
    return router
