"""Makes a source's stored events equal to an uploaded window, writing only the differences."""

from collections.abc import Collection, Sequence
from operator import attrgetter
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlmodel import col, delete, insert

from porchlight.calendars.matching import Identity, match_occurrences
from porchlight.calendars.models import AbsentEvent, CalendarSource, Event
from porchlight.calendars.schemas import ImportWindow, UploadedOccurrence
from porchlight.calendars.times import get_start_instant
from porchlight.sync.transaction import Transaction

_IMPORTED_FIELDS = tuple(UploadedOccurrence.model_fields)
_get_imported_values = attrgetter(*_IMPORTED_FIELDS)

StoredRow = Any
"""The id, `person_ids` and imported columns of an `Event` or `AbsentEvent`."""


def replace_window(
    transaction: Transaction,
    source: CalendarSource,
    window: ImportWindow,
    occurrences: Sequence[UploadedOccurrence],
) -> set[UUID]:
    """Returns the ids of the events that were added, changed or deleted."""
    present_rows = _select_rows(transaction, Event, source.id)
    stored_rows = [*present_rows, *_select_rows(transaction, AbsentEvent, source.id)]
    present_ids = {row.id for row in present_rows}
    missing_rows = {row.id: row for row in present_rows if _overlaps_window(row, window)}
    matches = match_occurrences(
        [_get_identity(row, is_expected=row.id in missing_rows) for row in stored_rows],
        [_get_identity(occurrence, is_expected=True) for occurrence in occurrences],
    )

    additions: list[tuple[UploadedOccurrence, StoredRow | None]] = []
    updates: dict[UUID, UploadedOccurrence] = {}
    for index, occurrence in enumerate(occurrences):
        row = stored_rows[matches[index]] if index in matches else None
        if row is None or row.id not in present_ids:
            additions.append((occurrence, row))
            continue
        missing_rows.pop(row.id, None)
        if _get_imported_values(row) != _get_imported_values(occurrence):
            updates[row.id] = occurrence

    _update_events(transaction, updates)
    _remove_events(transaction, source, missing_rows.values())
    added_ids = _add_events(transaction, source, additions)
    return added_ids | updates.keys() | missing_rows.keys()


def _select_rows(
    transaction: Transaction, model: type[Event | AbsentEvent], source_id: UUID
) -> Sequence[StoredRow]:
    """Selects columns, so that an unchanged upload builds no ORM object."""
    columns = [getattr(model, name) for name in ("id", "person_ids", *_IMPORTED_FIELDS)]
    statement = select(*columns).where(col(model.source_id) == source_id).order_by(col(model.id))
    return transaction.session.connection().execute(statement).all()


def _overlaps_window(row: StoredRow, window: ImportWindow) -> bool:
    if row.all_day:
        return bool(row.start_date < window.end_date and row.end_date > window.start_date)
    return bool(row.start_at < window.end_at and row.end_at > window.start_at)


def _get_identity(event: StoredRow | UploadedOccurrence, *, is_expected: bool) -> Identity:
    start = get_start_instant(event)
    return Identity(event.series_key, event.original_start, event.title, start, is_expected)


def _add_events(
    transaction: Transaction,
    source: CalendarSource,
    additions: Sequence[tuple[UploadedOccurrence, StoredRow | None]],
) -> set[UUID]:
    """An occurrence paired with an absent event gets that event's id and people back."""
    rows = [
        {
            **dict(occurrence),
            "id": absent_row.id if absent_row else uuid4(),
            "person_ids": absent_row.person_ids if absent_row else None,
            "source_id": source.id,
        }
        for occurrence, absent_row in additions
    ]
    transaction.insert_rows(Event, source.scope_id, rows)
    if restored_ids := [absent_row.id for _, absent_row in additions if absent_row]:
        transaction.session.exec(delete(AbsentEvent).where(col(AbsentEvent.id).in_(restored_ids)))
    return {row["id"] for row in rows}


def _update_events(transaction: Transaction, updates: dict[UUID, UploadedOccurrence]) -> None:
    for event in _load_events(transaction, updates.keys()):
        for name, value in updates[event.id]:
            if getattr(event, name) != value:
                setattr(event, name, value)


def _remove_events(
    transaction: Transaction, source: CalendarSource, rows: Collection[StoredRow]
) -> None:
    if not rows:
        return
    for event in _load_events(transaction, [row.id for row in rows]):
        transaction.session.delete(event)
    absent_values = [{**row._mapping, "source_id": source.id} for row in rows]
    transaction.session.connection().execute(insert(AbsentEvent), absent_values)


def _load_events(transaction: Transaction, event_ids: Collection[UUID]) -> Sequence[Event]:
    if not event_ids:
        return []
    return transaction.session.scalars(select(Event).where(col(Event.id).in_(event_ids))).all()
