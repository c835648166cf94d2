"""The one way to write synced rows: under scope locks, with versions stamped on commit."""

import secrets
from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, Uuid, any_, bindparam, event, func, insert, inspect, select, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Session, col, delete

from porchlight.core.context import Context
from porchlight.core.errors import ConflictError, NotFoundError
from porchlight.sync.models import SyncedRow, SyncRemoval, SyncScope, get_table_name
from porchlight.sync.scopes import build_readable_scopes_query, get_readable_scope_ids

CHANGE_CHANNEL = "scope_changed"
MAX_LOCK_ATTEMPTS = 50

ResultT = TypeVar("ResultT")
RowT = TypeVar("RowT", bound=SyncedRow)

_INSERT_REMOVAL = insert(SyncRemoval)
_COMMIT_SCOPE = text(
    """
    WITH scope AS (
        UPDATE sync_scope
        SET version = :version, commit_token = :token,
            table_versions = table_versions || :table_versions
        WHERE id = :scope_id
    ), history AS (
        INSERT INTO sync_commit (scope_id, version, token, created_at)
        VALUES (:scope_id, :version, :token, :now)
    )
    SELECT pg_notify(:channel, :payload)
    """
).bindparams(bindparam("table_versions", type_=JSONB))


@dataclass
class _UnlockedScopesError(Exception):
    """The operation reached scopes that it does not hold. It is rerun with them locked too."""

    scope_ids: set[UUID]


class Transaction:
    """A database transaction that holds scope locks and stamps every synced row it flushes."""

    def __init__(
        self, context: Context, session: Session, user_id: UUID | None, scope_ids: set[UUID]
    ) -> None:
        self.context = context
        self.session = session
        self._user_id = user_id
        self._requested_scope_ids = scope_ids
        self._changed_tables: defaultdict[UUID, set[str]] = defaultdict(set)
        self._deleted_scope_ids: set[UUID] = set()

        connection = session.connection()
        locked_scopes = connection.execute(
            _build_lock_query(context.membership_query),
            {"user_id": user_id, "scope_ids": list(scope_ids)},
        )
        self._next_versions: dict[UUID, int] = {row.id: row.version + 1 for row in locked_scopes}
        self.now = context.clock.get_now()
        # Read after locking: the user may have joined or left a circle during the wait.
        self.readable_scope_ids = (
            get_readable_scope_ids(context, connection, user_id) if user_id else set()
        )
        self.require_scopes(self.readable_scope_ids)
        event.listen(session, "before_flush", self._stamp_pending_rows)

    @property
    def user_id(self) -> UUID:
        """The acting user. Raises in a transaction that the server started for itself."""
        if self._user_id is None:
            raise RuntimeError("The transaction was started without a user_id")
        return self._user_id

    def require_scopes(self, scope_ids: Iterable[UUID]) -> None:
        """Ensures that `scope_ids` were locked before this transaction read anything."""
        missing_ids = set(scope_ids) - self._next_versions.keys()
        if not missing_ids:
            return
        if missing_ids <= self._requested_scope_ids:
            raise create_not_found_error(f"Scopes {sorted(missing_ids)} do not exist")
        raise _UnlockedScopesError(missing_ids)

    def can_read(self, row: SyncedRow) -> bool:
        is_recipient = row.recipient_id in (None, self._user_id)
        return is_recipient and row.scope_id in self.readable_scope_ids

    def get_readable_row(self, model: type[RowT], row_id: UUID) -> RowT:
        """Loads a row that the user named. A missing and a foreign row raise the same error."""
        row = self.session.get(model, row_id)
        if row is None or not self.can_read(row):
            raise create_not_found_error(f"{model.__name__} {row_id} is missing or not readable")
        return row

    def require_readable_scope(self, scope_id: UUID) -> None:
        """Checks a scope id that the user named, such as the destination of a row."""
        if scope_id not in self.readable_scope_ids:
            raise NotFoundError(
                "scope_not_found",
                detail=f"Scope {scope_id} is missing or not readable",
                message="You’re no longer in that circle.",
            )

    def create_scope(self, scope_id: UUID) -> None:
        if self.session.get(SyncScope, scope_id) is not None:
            raise create_duplicate_id_error(scope_id)
        self.session.exec(insert(SyncScope).values(SyncScope(id=scope_id).model_dump()))
        self._next_versions[scope_id] = 1
        self.readable_scope_ids.add(scope_id)

    def delete_scope(self, scope_id: UUID) -> None:
        """Deletes a scope and every row in it. Phones drop it at their next sync."""
        self.require_scopes([scope_id])
        self.session.flush()
        self.session.exec(delete(SyncScope).where(col(SyncScope.id) == scope_id))
        self.session.connection().execute(select(func.pg_notify(CHANGE_CHANNEL, str(scope_id))))
        self.session.expunge_all()
        self._deleted_scope_ids.add(scope_id)

    def touch_scope(self, scope_id: UUID) -> None:
        """Signals a change without writing a row: a user's circles or sessions changed."""
        self.require_scopes([scope_id])
        self._changed_tables.setdefault(scope_id, set())

    def insert_rows(
        self, model: type[SyncedRow], scope_id: UUID, rows: Iterable[dict[str, Any]]
    ) -> None:
        """Inserts many rows without building ORM objects. Each of `rows` has the same keys."""
        self.require_scopes([scope_id])
        stamp = {"scope_id": scope_id, "version": self._next_versions[scope_id]}
        if stamped_rows := [row | stamp for row in rows]:
            self.session.connection().execute(insert(model), stamped_rows)
            self._record_change(scope_id, get_table_name(model))

    def commit(self) -> None:
        self.session.flush()
        for scope_id, table_names in self._changed_tables.items():
            if scope_id in self._deleted_scope_ids:
                continue
            version = self._next_versions[scope_id]
            parameters = {
                "scope_id": scope_id,
                "version": version,
                "token": secrets.randbits(31),
                "table_versions": dict.fromkeys(table_names, version),
                "now": self.now,
                "channel": CHANGE_CHANNEL,
                "payload": str(scope_id),
            }
            self.session.connection().execute(_COMMIT_SCOPE, parameters)
        self.session.commit()

    def _stamp_pending_rows(self, session: Session, *_: object) -> None:
        added = [row for row in session.new if isinstance(row, SyncedRow)]
        deleted = [row for row in session.deleted if isinstance(row, SyncedRow)]
        updated = [
            row for row in session.dirty if isinstance(row, SyncedRow) and session.is_modified(row)
        ]
        moved = [
            row for row in updated if _get_stored_audience(row) != (row.scope_id, row.recipient_id)
        ]
        removals = [(row, *_get_stored_audience(row)) for row in deleted + moved]
        self.require_scopes(
            [row.scope_id for row in added + updated] + [scope_id for _, scope_id, _ in removals]
        )

        tombstones = [
            {
                "scope_id": scope_id,
                "recipient_id": recipient_id,
                "version": self._record_change(scope_id, get_table_name(SyncRemoval)),
                "table_name": get_table_name(type(row)),
                "row_id": row.id,
                "created_at": self.now,
            }
            for row, scope_id, recipient_id in removals
        ]
        if tombstones:
            session.connection().execute(_INSERT_REMOVAL, tombstones)
        for row in added + updated:
            row.version = self._record_change(row.scope_id, get_table_name(type(row)))

    def _record_change(self, scope_id: UUID, table_name: str) -> int:
        self._changed_tables[scope_id].add(table_name)
        return self._next_versions[scope_id]


def run_transaction(
    context: Context,
    operation: Callable[[Transaction], ResultT],
    *,
    user_id: UUID | None = None,
    scope_ids: Iterable[UUID] = (),
) -> ResultT:
    """Runs `operation` with `scope_ids` and every scope of `user_id` locked, then commits.

    An operation that reaches another scope is rolled back and rerun with that scope locked too,
    so it must have no effect outside the database.
    """
    requested_ids = set(scope_ids)
    for _ in range(MAX_LOCK_ATTEMPTS):
        with Session(context.engine, expire_on_commit=False) as session:
            try:
                transaction = Transaction(context, session, user_id, requested_ids)
                result = operation(transaction)
                transaction.commit()
            except _UnlockedScopesError as error:
                requested_ids |= error.scope_ids
            else:
                return result
    raise RuntimeError(f"The set of scopes still grew after {MAX_LOCK_ATTEMPTS} attempts")


def create_not_found_error(detail: str) -> NotFoundError:
    return NotFoundError(
        "not_found", detail=detail, message="That was deleted, or it’s no longer shared with you."
    )


def create_duplicate_id_error(row_id: UUID) -> ConflictError:
    return ConflictError(
        "duplicate_id", detail=f"Id {row_id} is already in use", message="That was already added."
    )


@cache
def _build_lock_query(membership_query: Select[Any]) -> Select[UUID, int]:
    """Locks in id order, so two writers cannot deadlock."""
    readable_ids = func.array(build_readable_scopes_query(membership_query).scalar_subquery())
    scope_ids = func.array_cat(readable_ids, bindparam("scope_ids", type_=ARRAY(Uuid)))
    return (
        select(col(SyncScope.id), col(SyncScope.version))
        .where(col(SyncScope.id) == any_(scope_ids))
        .order_by(col(SyncScope.id))
        .with_for_update(key_share=True)
    )


def _get_stored_audience(row: SyncedRow) -> tuple[UUID, UUID | None]:
    """Returns the scope id and recipient id of `row` as of the last flush."""
    attributes = inspect(row, raiseerr=True).attrs
    [scope_id] = attributes.scope_id.history.non_added()
    [recipient_id] = attributes.recipient_id.history.non_added() or [None]
    return scope_id, recipient_id
