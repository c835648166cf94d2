"""Deletes old imported events, and preferences that no longer refer to anything."""

from datetime import timedelta

from sqlmodel import and_, col, delete, select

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
from porchlight.sync.periodic import delete_matching_rows

IMPORTED_EVENT_RETENTION = timedelta(days=60)


def purge_old_events(context: Context) -> None:
    """Keeps manual events, because Porchlight holds their only copy."""
    cutoff = context.clock.get_now() - IMPORTED_EVENT_RETENTION
    imported_source_ids = select(CalendarSource.id).where(CalendarSource.type != SourceType.MANUAL)
    is_imported = col(Event.source_id).in_(imported_source_ids)
    delete_matching_rows(
        context, Event, and_(is_imported, build_ended_before_condition(Event, cutoff))
    )
    with context.engine.begin() as connection:
        connection.execute(
            delete(AbsentEvent).where(build_ended_before_condition(AbsentEvent, cutoff))
        )


def purge_preferences(context: Context) -> None:
    now = context.clock.get_now()
    delete_matching_rows(context, OverlapDismissal, col(OverlapDismissal.expires_at) < now)
    has_source = select(CalendarSource.id).where(CalendarSource.id == HiddenSource.source_id)
    delete_matching_rows(context, HiddenSource, ~has_source.exists())


JOBS = [Job(purge_old_events, timedelta(hours=6)), Job(purge_preferences, timedelta(hours=6))]
