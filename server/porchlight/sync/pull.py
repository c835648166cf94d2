"""Reads everything that changed for a user since a cursor."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, Select, bindparam, or_, select
from sqlmodel import col

from porchlight.core.context import Context
from porchlight.sync.cursor import ScopePosition, decode_cursor, encode_cursor
from porchlight.sync.entity import Entity
from porchlight.sync.models import SyncCommit, SyncedRow, SyncRemoval, SyncScope, get_table_name
from porchlight.sync.scopes import build_readable_scopes_query

_COMMIT_TOKEN_QUERY = select(col(SyncCommit.token)).where(
    col(SyncCommit.scope_id) == bindparam("scope_id"),
    col(SyncCommit.version) == bindparam("version"),
)


class ChangeReader:
    """Holds one prepared query per entity. The queries select columns, not ORM objects."""

    def __init__(self, context: Context, entities: Iterable[Entity[Any]]) -> None:
        self._context = context
        self._entities = {get_table_name(entity.model): entity for entity in entities}
        self._row_queries = {
            table_name: _build_row_query(entity) for table_name, entity in self._entities.items()
        }
        self._removal_query = _select_changes(
            SyncRemoval, col(SyncRemoval.table_name), col(SyncRemoval.row_id)
        )
        self._scope_query = select(SyncScope).where(
            col(SyncScope.id).in_(build_readable_scopes_query(context.membership_query))
        )

    def read_changes(self, user_id: UUID, cursor: str) -> dict[str, Any]:
        """Returns the body of `GET /sync`, read from one database snapshot."""
        known_positions = decode_cursor(cursor)
        positions: dict[UUID, ScopePosition] = {}
        snapshot_scope_ids: list[UUID] = []
        rows: dict[str, list[dict[str, Any]]] = {}
        removals: list[dict[str, Any]] = []

        with self._context.engine.connect() as connection:
            connection.execution_options(isolation_level="REPEATABLE READ")
            for scope in connection.execute(self._scope_query, {"user_id": user_id}).all():
                positions[scope.id] = ScopePosition(scope.version, scope.commit_token)
                known_position = known_positions.get(scope.id)
                if known_position == positions[scope.id]:
                    continue

                if known_position and _can_continue(connection, scope.id, known_position):
                    since = known_position.version
                    if scope.table_versions.get(get_table_name(SyncRemoval), 0) > since:
                        removals += self._read_removals(connection, user_id, scope.id, since)
                else:
                    since = 0
                    snapshot_scope_ids.append(scope.id)
                for table_name, query in self._row_queries.items():
                    if scope.table_versions.get(table_name, 0) > since:
                        parameters = {"scope_id": scope.id, "user_id": user_id, "since": since}
                        result = connection.execute(query, parameters)
                        keys = list(result.keys())
                        rows.setdefault(self._entities[table_name].name, []).extend(
                            dict(zip(keys, values, strict=True)) for values in result.all()
                        )
            # A rollback would discard the driver's prepared statements.
            connection.commit()

        return {
            "cursor": encode_cursor(positions),
            "serverTime": self._context.clock.get_now(),
            "scopeIds": list(positions),
            "snapshotScopeIds": snapshot_scope_ids,
            "removals": removals,
            "rows": rows,
        }

    def _read_removals(
        self, connection: Connection, user_id: UUID, scope_id: UUID, since: int
    ) -> Sequence[dict[str, Any]]:
        parameters = {"scope_id": scope_id, "user_id": user_id, "since": since}
        return [
            {"entity": self._entities[removal.table_name].name, "id": removal.row_id}
            for removal in connection.execute(self._removal_query, parameters)
        ]


def _can_continue(connection: Connection, scope_id: UUID, position: ScopePosition) -> bool:
    """False when the commit at `position` was purged with its removals, or lost in a restore."""
    parameters = {"scope_id": scope_id, "version": position.version}
    return connection.scalar(_COMMIT_TOKEN_QUERY, parameters) == position.commit_token


def _build_row_query(entity: Entity[Any]) -> Select[Any]:
    columns = [
        getattr(entity.model, name).label(field.alias)
        for name, field in entity.row_schema.model_fields.items()
    ]
    return _select_changes(entity.model, *columns)


def _select_changes(model: type[SyncedRow | SyncRemoval], *columns: Any) -> Select[Any]:
    recipient_id = col(model.recipient_id)
    return select(*columns).where(
        col(model.scope_id) == bindparam("scope_id"),
        col(model.version) > bindparam("since"),
        or_(recipient_id.is_(None), recipient_id == bindparam("user_id")),
    )
