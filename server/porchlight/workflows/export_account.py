"""Collects a user's records into one document."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from pydantic import Field
from sqlmodel import Session, select

from porchlight.accounts.models import ProviderIdentity, ProviderName
from porchlight.core.context import Context
from porchlight.core.schemas import ApiModel
from porchlight.sync.entity import Entity
from porchlight.sync.pull import ChangeReader


class ExportedIdentity(ApiModel):
    provider: ProviderName
    subject: str


class AccountExport(ApiModel):
    format_version: Literal[1] = 1
    exported_at: datetime
    user_id: UUID
    provider_identities: list[ExportedIdentity]
    records: dict[str, list[dict[str, Any]]] = Field(
        description="By entity name, the rows that `GET /sync` returns without a cursor."
    )


def export_account(
    context: Context, entities: Sequence[Entity[Any]], user_id: UUID
) -> AccountExport:
    """Reads through sync, so the export has its access rules and includes every new entity."""
    rows = ChangeReader(context, entities).read_changes(user_id, cursor="")["rows"]
    with Session(context.engine) as session:
        statement = select(ProviderIdentity).where(ProviderIdentity.user_id == user_id)
        identities = [ExportedIdentity.model_validate(each) for each in session.exec(statement)]
    return AccountExport(
        exported_at=context.clock.get_now(),
        user_id=user_id,
        provider_identities=identities,
        records={entity.name: rows.get(entity.name, []) for entity in entities},
    )
