"""Deletes old imported events, and preferences that no longer refer to anything."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, delete, select

from porchlight.calendars.models import (
    AbsentEvent,
    CalendarSource,
    Event,
    HiddenSource,
    OverlapDismissal,
    SourceType,
)
from porchlight.calendars.times import build_ended_before_condition
from porchlight.core.context import Context
from porchlight.core.jobs import Job
from porchlight.sync.models import SyncedRow
from porchlight.sync.transaction import Transaction, run_transaction

IMPORTED_EVENT_RETENTION = timedelta(days=60)


def purge_old_events(context: Context) -> None:
    """Keeps manual events, because Porchlight holds their only copy."""
    cutoff = context.clock.get_now() - IMPORTED_EVENT_RETENTION
    imported_source_ids = select(CalendarSource.id).where(CalendarSource.type != SourceType.MANUAL)
    is_imported = col(Event.source_id).in_(imported_source_ids)
    _delete_rows(context, Event, and_(is_imported, build_ended_before_condition(Event, cutoff)))
    with context.engine.begin() as connection:
        connection.execute(
            delete(AbsentEvent).where(build_ended_before_condition(AbsentEvent, cutoff))
        )


def purge_preferences(context: Context) -> None:
    now = context.clock.get_now()
    _delete_rows(context, OverlapDismissal, col(OverlapDismissal.expires_at) < now)
    has_source = select(CalendarSource.id).where(CalendarSource.id == HiddenSource.source_id)
    _delete_rows(context, HiddenSource, ~has_source.exists())


def _delete_rows(context: Context, model: type[SyncedRow], condition: ColumnElement[bool]) -> None:
    """Deletes the matching rows in one transaction per scope."""
    with Session(context.engine) as session:
        scope_ids = session.exec(select(model.scope_id).where(condition).distinct()).all()

    def delete_in_scope(transaction: Transaction, scope_id: UUID) -> None:
        for row in transaction.session.exec(
            select(model).where(model.scope_id == scope_id, condition)
        ):
            transaction.session.delete(row)

    for scope_id in scope_ids:
        run_transaction(context, partial(delete_in_scope, scope_id=scope_id), scope_ids=[scope_id])


JOBS = [Job(purge_old_events, timedelta(hours=6)), Job(purge_preferences, timedelta(hours=6))]
