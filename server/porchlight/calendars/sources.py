"""Creates, edits, shares and deletes calendar sources."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import func, select

from porchlight.calendars.models import (
    CalendarConnection,
    CalendarSource,
    Event,
    SourceStatus,
    SourceType,
)
from porchlight.calendars.schemas import ConnectionFields, NewSourceFields
from porchlight.circles.membership import require_people
from porchlight.core.errors import ConflictError, ForbiddenError, InvalidInputError
from porchlight.sync.entity import Creation, Edit
from porchlight.sync.transaction import Transaction

MAX_SOURCES_PER_USER = 20

_REQUIRED_CONNECTION_FIELDS = {
    SourceType.ICS: {"url"},
    SourceType.DEVICE: ConnectionFields.model_fields.keys() - {"url"},
    SourceType.MANUAL: set[str](),
}


def create_source(transaction: Transaction, creation: Creation[NewSourceFields]) -> None:
    values = creation.values
    _check_source_limit(transaction)
    require_people(transaction, values.scope_id, values.person_ids, field="personIds")
    connection = CalendarConnection(
        id=creation.row_id,
        scope_id=transaction.user_id,
        **(values.connection or ConnectionFields()).model_dump(),
    )
    _check_connection(values.type, connection)
    if values.type != SourceType.MANUAL:
        transaction.session.add(connection)
    transaction.session.add(
        CalendarSource(
            id=creation.row_id,
            owner_id=transaction.user_id,
            created_at=creation.edited_at,
            **values.model_dump(exclude={"connection"}),
        )
    )


def update_source(transaction: Transaction, source: CalendarSource, edit: Edit) -> None:
    require_source_owner(transaction, source)
    scope_id = edit.changes.get("scope_id", source.scope_id)
    added_person_ids = set(edit.changes.get("person_ids", [])) - set(source.person_ids)
    require_people(transaction, scope_id, added_person_ids, field="personIds")
    if scope_id != source.scope_id:
        move_source(transaction, source, scope_id)
    edit.apply_to(source)
    if "status" in edit.changes:
        source.error_cause = None


def move_source(transaction: Transaction, source: CalendarSource, scope_id: UUID) -> None:
    transaction.require_scopes([scope_id])
    for event in list_source_events(transaction, source.id):
        event.scope_id = scope_id
    source.scope_id = scope_id


def delete_source(transaction: Transaction, source: CalendarSource) -> None:
    require_source_owner(transaction, source)
    if connection := transaction.session.get(CalendarConnection, source.id):
        transaction.session.delete(connection)
    for event in list_source_events(transaction, source.id):
        transaction.session.delete(event)
    transaction.session.delete(source)


def reconnect_source(transaction: Transaction, connection: CalendarConnection, edit: Edit) -> None:
    """Binds a source to another URL, installation or device calendar. Its events stay."""
    source = transaction.session.get_one(CalendarSource, connection.id)
    edit.apply_to(connection)
    _check_connection(source.type, connection)
    connection.feed_digest = connection.occurrence_digest = None
    # An import that is still reading the previous connection becomes stale.
    source.import_version += 1
    source.status = SourceStatus.OK
    source.error_cause = None


def list_source_events(transaction: Transaction, source_id: UUID) -> Sequence[Event]:
    return transaction.session.exec(select(Event).where(Event.source_id == source_id)).all()


def require_source_owner(transaction: Transaction, source: CalendarSource) -> None:
    if source.owner_id != transaction.user_id:
        raise ForbiddenError(
            "not_source_owner",
            detail=f"User {transaction.user_id} does not own source {source.id}",
            message="Only the person who added this calendar can change that.",
        )


def _check_source_limit(transaction: Transaction) -> None:
    source_count = transaction.session.exec(
        select(func.count()).where(CalendarSource.owner_id == transaction.user_id)
    ).one()
    if source_count >= MAX_SOURCES_PER_USER:
        raise ConflictError(
            "source_limit",
            detail=f"The user owns {source_count} sources; the limit is {MAX_SOURCES_PER_USER}",
            message=f"You can have up to {MAX_SOURCES_PER_USER} calendars. Remove one first.",
        )


def _check_connection(source_type: SourceType, connection: CalendarConnection) -> None:
    expected_fields = _REQUIRED_CONNECTION_FIELDS[source_type]
    present_fields = {
        name for name in ConnectionFields.model_fields if getattr(connection, name) is not None
    }
    if present_fields != expected_fields:
        raise InvalidInputError(
            "invalid_connection",
            detail=f"A connection of type {source_type} needs exactly {sorted(expected_fields)}",
            message="That calendar’s connection details don’t look right.",
            field="connection",
        )
