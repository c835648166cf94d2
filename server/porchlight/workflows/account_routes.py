"""Exporting and deleting an account."""

from collections.abc import Sequence
from functools import partial
from http import HTTPStatus
from typing import Any
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Response
from pydantic import Field

from porchlight.accounts.identity_providers import IdentityProviders
from porchlight.accounts.sessions import CurrentUserId
from porchlight.accounts.token_revocation import revoke_pending_tokens
from porchlight.core.context import CurrentContext
from porchlight.core.schemas import ApiModel
from porchlight.sync.entity import Entity
from porchlight.sync.transaction import run_transaction
from porchlight.workflows.delete_account import delete_account
from porchlight.workflows.export_account import AccountExport, export_account


class DeleteAccountRequest(ApiModel):
    new_owner_ids: dict[UUID, UUID | None] = Field(
        description=(
            "By circle id, the new owner of each owned circle that has other account holders. "
            "Null deletes the circle."
        )
    )


def create_account_router(
    entities: Sequence[Entity[Any]], providers: IdentityProviders
) -> APIRouter:
    router = APIRouter(prefix="/account")

    @router.get("/export", response_model=AccountExport)
    def export_own_account(context: CurrentContext, user_id: CurrentUserId) -> Response:
        """Returns every record that the user can read."""
        export = export_account(context, entities, user_id)
        return Response(
            export.model_dump_json(by_alias=True),
            media_type="application/json",
            headers={"Cache-Control": "no-store"},
        )

    @router.post("/deletion", status_code=HTTPStatus.NO_CONTENT)
    def delete_own_account(
        context: CurrentContext,
        user_id: CurrentUserId,
        background_tasks: BackgroundTasks,
        body: DeleteAccountRequest,
    ) -> None:
        """Deletes the account in one transaction, and then revokes its Apple token."""
        operation = partial(delete_account, new_owner_ids=body.new_owner_ids)
        run_transaction(context, operation, user_id=user_id)
        background_tasks.add_task(revoke_pending_tokens, context, providers)

    return router
