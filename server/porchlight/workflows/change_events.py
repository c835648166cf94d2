"""Every change of an event's title, times or location, followed by the rides attached to it."""

from uuid import UUID

from porchlight.calendars import events, imports
from porchlight.calendars.models import Event
from porchlight.calendars.schemas import ImportUpload, NewEventFields
from porchlight.carpools.lifecycle import follow_events
from porchlight.sync.entity import Creation, Edit
from porchlight.sync.transaction import Transaction


def import_occurrences(transaction: Transaction, source_id: UUID, upload: ImportUpload) -> None:
    if event_ids := imports.import_occurrences(transaction, source_id, upload):
        transaction.session.flush()
        follow_events(transaction, source_id, event_ids)


def create_event(transaction: Transaction, creation: Creation[NewEventFields]) -> None:
    events.create_event(transaction, creation)
    follow_events(transaction, creation.values.source_id, {creation.row_id})


def update_event(transaction: Transaction, event: Event, edit: Edit) -> None:
    events.update_event(transaction, event, edit)
    if edit.changes.keys() - {"person_ids"}:
        follow_events(transaction, event.source_id, {event.id})


def delete_event(transaction: Transaction, event: Event) -> None:
    events.delete_event(transaction, event)
    transaction.session.flush()
    follow_events(transaction, event.source_id, {event.id})
