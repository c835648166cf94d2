"""How a domain declares a synced table, and the edits that phones may queue for it."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from porchlight.core.schemas import ApiModel
from porchlight.sync.models import SyncedRow
from porchlight.sync.transaction import Transaction

RowT = TypeVar("RowT", bound=SyncedRow)
ValuesT = TypeVar("ValuesT", bound=ApiModel)


class RowSchema(ApiModel):
    """The columns of a synced table that phones receive. Each field names a column."""

    id: UUID
    scope_id: UUID


@dataclass(frozen=True)
class Creation(Generic[ValuesT]):
    """A validated request to create a row."""

    row_id: UUID
    values: ValuesT
    edited_at: datetime


@dataclass(frozen=True)
class Edit:
    """A validated field update, without the fields that a later edit has already set."""

    changes: dict[str, Any]
    edited_at: datetime

    def apply_to(self, row: SyncedRow) -> None:
        row.sqlmodel_update(self.changes)


@dataclass(frozen=True)
class CreateHandler(Generic[ValuesT]):
    schema: type[ValuesT]
    handle: Callable[[Transaction, Creation[ValuesT]], None]


@dataclass(frozen=True)
class UpdateHandler(Generic[RowT]):
    schema: type[ApiModel]
    """The writable fields. An update may hold any subset of them."""
    handle: Callable[[Transaction, RowT, Edit], None]


@dataclass(frozen=True)
class Entity(Generic[RowT]):
    """A synced table. An action without a handler is refused.

    Before a handler runs, the user is known to be able to read the row, and any `scope_id` in the
    values. The handler checks who may write, and every other id in the values.
    """

    name: str
    """The camelCase name in the API."""
    model: type[RowT]
    row_schema: type[RowSchema]
    create: CreateHandler[Any] | None = None
    update: UpdateHandler[RowT] | None = None
    delete: Callable[[Transaction, RowT], None] | None = None
