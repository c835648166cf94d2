"""What happens to calendars when a person leaves a circle, or the circle is deleted."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from porchlight.calendars.models import AbsentEvent, CalendarSource, Event, EventColumns
from porchlight.calendars.sources import move_source
from porchlight.sync.transaction import Transaction


def release_member(transaction: Transaction, circle_id: UUID, person_id: UUID) -> None:
    """Returns the sources of `person_id` to them, and takes them off the circle's other events."""
    for source in _list_shared_sources(transaction, circle_id):
        if source.owner_id == person_id:
            move_source(transaction, source, source.owner_id)
        elif person_id in source.person_ids:
            source.person_ids = _exclude_person(source.person_ids, person_id) or [source.owner_id]
    source_ids = select(CalendarSource.id).where(CalendarSource.scope_id == circle_id)
    for model in (Event, AbsentEvent):
        _remove_from_overrides(transaction, model, source_ids, person_id)


def return_shared_sources(transaction: Transaction, circle_id: UUID) -> None:
    """Makes every source of the circle private again, with its people unchanged."""
    for source in _list_shared_sources(transaction, circle_id):
        move_source(transaction, source, source.owner_id)


def _list_shared_sources(transaction: Transaction, circle_id: UUID) -> Sequence[CalendarSource]:
    statement = select(CalendarSource).where(CalendarSource.scope_id == circle_id)
    return transaction.session.exec(statement).all()


def _remove_from_overrides(
    transaction: Transaction,
    model: type[Event | AbsentEvent],
    source_ids: SelectOfScalar[UUID],
    person_id: UUID,
) -> None:
    statement: SelectOfScalar[EventColumns] = select(model).where(
        col(model.source_id).in_(source_ids), col(model.person_ids).contains([person_id])
    )
    for event in transaction.session.exec(statement):
        event.person_ids = _exclude_person(event.person_ids or [], person_id) or None


def _exclude_person(person_ids: list[UUID], person_id: UUID) -> list[UUID]:
    return [each for each in person_ids if each != person_id]
