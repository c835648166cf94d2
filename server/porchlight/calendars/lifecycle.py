"""What happens to calendars when a person leaves a circle, or a circle or a user is deleted."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from porchlight.calendars.models import AbsentEvent, CalendarSource, Event, EventColumns
from porchlight.calendars.sources import move_source
from porchlight.circles.membership import exclude_person
from porchlight.circles.models import Circle
from porchlight.sync.transaction import Transaction


def release_member(transaction: Transaction, circle_id: UUID, person_id: UUID) -> None:
    """Returns the sources of `person_id` to them, and takes them off the circle's other events.

    A source that holds events by other members stays, and passes to the circle's owner.
    """
    is_in_circle = col(CalendarSource.scope_id) == circle_id
    for source in _list_sources(
        transaction, is_in_circle, col(CalendarSource.owner_id) == person_id
    ):
        if source.has_other_authors:
            source.owner_id = transaction.session.get_one(Circle, circle_id).owner_id
        else:
            move_source(transaction, source, person_id)
    _remove_person(transaction, person_id, is_in_circle)


def return_shared_sources(transaction: Transaction, circle_id: UUID) -> None:
    """Makes every source of the circle private again, with its people unchanged."""
    for source in _list_sources(transaction, col(CalendarSource.scope_id) == circle_id):
        move_source(transaction, source, source.owner_id)


def erase_user(transaction: Transaction, user_id: UUID) -> None:
    """Takes `user_id` off the sources and events of every other scope."""
    _remove_person(transaction, user_id, col(CalendarSource.scope_id) != user_id)


def _list_sources(
    transaction: Transaction, *conditions: ColumnElement[bool]
) -> Sequence[CalendarSource]:
    return transaction.session.exec(select(CalendarSource).where(*conditions)).all()


def _remove_person(
    transaction: Transaction, person_id: UUID, source_condition: ColumnElement[bool]
) -> None:
    """Removes `person_id` from the default people and the overrides of the matching sources."""
    is_default_person = col(CalendarSource.person_ids).contains([person_id])
    for source in _list_sources(transaction, source_condition, is_default_person):
        source.person_ids = exclude_person(source.person_ids, person_id) or [source.owner_id]
    for model in (Event, AbsentEvent):
        overrides: Sequence[tuple[EventColumns, UUID]] = transaction.session.exec(
            select(model, CalendarSource.scope_id)
            .join(CalendarSource)
            .where(source_condition, col(model.person_ids).contains([person_id]))
        ).all()
        transaction.require_scopes(scope_id for _, scope_id in overrides)
        for event, _ in overrides:
            event.person_ids = exclude_person(event.person_ids or [], person_id) or None
