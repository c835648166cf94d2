"""Events made in the app, and the people override of any event.

Everyone who can read a manual source can add, edit and delete its events.
"""

from uuid import UUID

from sqlmodel import func, select

from porchlight.calendars.models import AbsentEvent, CalendarSource, Event, SourceType
from porchlight.calendars.schemas import NewEventFields
from porchlight.calendars.sources import require_source_owner
from porchlight.calendars.times import describe_invalid_times
from porchlight.circles.membership import require_people
from porchlight.core.errors import ConflictError, ForbiddenError, InvalidInputError
from porchlight.sync.entity import Creation, Edit
from porchlight.sync.transaction import Transaction, create_duplicate_id_error

MAX_EVENTS_PER_SOURCE = 5_000


def create_event(transaction: Transaction, creation: Creation[NewEventFields]) -> None:
    values = creation.values
    source = _get_manual_source(transaction, values.source_id)
    if transaction.session.get(AbsentEvent, creation.row_id) is not None:
        raise create_duplicate_id_error(creation.row_id)
    _check_event_limit(transaction, source)
    _record_author(transaction, source)
    require_people(transaction, source.scope_id, values.person_ids or [], field="personIds")
    event = Event(id=creation.row_id, scope_id=source.scope_id, **values.model_dump())
    _check_times(event)
    transaction.session.add(event)


def update_event(transaction: Transaction, event: Event, edit: Edit) -> None:
    if edit.changes.keys() - {"person_ids"}:
        _get_manual_source(transaction, event.source_id)
    if edit.changes.get("source_id", event.source_id) != event.source_id:
        _move_event(transaction, event, edit.changes["source_id"])
    added_person_ids = set(edit.changes.get("person_ids") or []) - set(event.person_ids or [])
    require_people(transaction, event.scope_id, added_person_ids, field="personIds")
    edit.apply_to(event)
    _check_times(event)


def delete_event(transaction: Transaction, event: Event) -> None:
    _get_manual_source(transaction, event.source_id)
    transaction.session.delete(event)


def _move_event(transaction: Transaction, event: Event, source_id: UUID) -> None:
    require_source_owner(transaction, transaction.session.get_one(CalendarSource, event.source_id))
    destination = _get_manual_source(transaction, source_id)
    _check_event_limit(transaction, destination)
    _record_author(transaction, destination)
    event.scope_id = destination.scope_id


def _record_author(transaction: Transaction, source: CalendarSource) -> None:
    if source.owner_id != transaction.user_id:
        source.has_other_authors = True


def _get_manual_source(transaction: Transaction, source_id: UUID) -> CalendarSource:
    source = transaction.get_readable_row(CalendarSource, source_id)
    if source.type != SourceType.MANUAL:
        raise ForbiddenError(
            "imported_source",
            detail=f"Source {source_id} has type {source.type}, so its events are read-only",
            message="Porchlight only reads this calendar. Change the event where it was made.",
        )
    return source


def _check_event_limit(transaction: Transaction, source: CalendarSource) -> None:
    event_count = transaction.session.exec(
        select(func.count()).where(Event.source_id == source.id)
    ).one()
    if event_count >= MAX_EVENTS_PER_SOURCE:
        raise ConflictError(
            "event_limit",
            detail=f"Source {source.id} has reached {MAX_EVENTS_PER_SOURCE} events",
            message=f"A calendar can hold up to {MAX_EVENTS_PER_SOURCE:,} events.",
        )


def _check_times(event: Event) -> None:
    if message := describe_invalid_times(event):
        raise InvalidInputError(
            "invalid_event_times",
            detail=f"The time fields of event {event.id} are missing, mixed or reversed",
            message=message,
            field="endDate" if event.all_day else "endAt",
        )
