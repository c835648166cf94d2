"""The tables that record what changed, and the base class of every synced table."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class SyncScope(SQLModel, table=True):
    """A user's or a circle's rows. It shares its id with that user or circle."""

    __tablename__ = "sync_scope"

    id: UUID = Field(primary_key=True)
    version: int = Field(default=0, sa_type=BigInteger)
    commit_token: int = 0
    table_versions: dict[str, int] = Field(default_factory=dict, sa_type=JSONB)
    """The version at which each table last changed in this scope."""


class SyncCommit(SQLModel, table=True):
    """One version of a scope. A cursor can be continued only while its commit is stored.

    The random `token` tells this version from an equal number issued before a database restore.
    """

    __tablename__ = "sync_commit"

    scope_id: UUID = Field(foreign_key="sync_scope.id", ondelete="CASCADE", primary_key=True)
    version: int = Field(primary_key=True, sa_type=BigInteger)
    token: int
    created_at: datetime = Field(index=True)


class SyncRemoval(SQLModel, table=True):
    """A tombstone: a row was deleted from a scope, or moved out of it."""

    __tablename__ = "sync_removal"
    __table_args__ = (Index(None, "scope_id", "version"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    scope_id: UUID = Field(foreign_key="sync_scope.id", ondelete="CASCADE")
    recipient_id: UUID | None
    version: int = Field(sa_type=BigInteger)
    table_name: str
    row_id: UUID
    created_at: datetime = Field(index=True)


class MutationResult(SQLModel, table=True):
    """The first outcome of a mutation or queued command, which a replay returns."""

    __tablename__ = "mutation_result"

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="sync_scope.id", ondelete="CASCADE", primary_key=True)
    status_code: int
    error: dict[str, Any] | None = Field(sa_type=JSONB)
    created_at: datetime = Field(index=True)


class SyncedRow(SQLModel):
    """A row that phones replicate. Write it only inside `run_transaction`, through the ORM."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    scope_id: UUID = Field(foreign_key="sync_scope.id", ondelete="CASCADE")
    recipient_id: UUID | None = None
    """When set, the only member of the scope who can read the row."""
    version: int = Field(default=0, sa_type=BigInteger)
    field_edit_times: dict[str, float] = Field(default_factory=dict, sa_type=JSONB)
    """The `editedAt` of each field's winning edit, as a Unix timestamp."""


def define_sync_index() -> Index:
    """Defines the index that every synced table lists in `__table_args__`."""
    return Index(None, "scope_id", "version")


def get_table_name(model: type[SQLModel]) -> str:
    return str(model.__tablename__)
