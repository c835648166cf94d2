"""The synced tables of this domain. `event` is declared with the workflows, as rides follow it."""

from typing import Any

from porchlight.calendars import preferences, schemas, sources
from porchlight.calendars.models import (
    CalendarConnection,
    CalendarSource,
    HiddenSource,
    OverlapDismissal,
)
from porchlight.sync.entity import CreateHandler, Entity, UpdateHandler

ENTITIES: list[Entity[Any]] = [
    Entity(
        "calendarSource",
        CalendarSource,
        schemas.CalendarSourceRow,
        create=CreateHandler(schemas.NewSourceFields, sources.create_source),
        update=UpdateHandler(schemas.EditableSourceFields, sources.update_source),
        delete=sources.delete_source,
    ),
    Entity(
        "calendarConnection",
        CalendarConnection,
        schemas.CalendarConnectionRow,
        update=UpdateHandler(schemas.ConnectionFields, sources.reconnect_source),
    ),
    Entity(
        "hiddenSource",
        HiddenSource,
        schemas.HiddenSourceRow,
        create=CreateHandler(schemas.HiddenSourceFields, preferences.hide_source),
        delete=preferences.delete_preference,
    ),
    Entity(
        "overlapDismissal",
        OverlapDismissal,
        schemas.OverlapDismissalRow,
        create=CreateHandler(schemas.OverlapDismissalFields, preferences.dismiss_overlap),
        delete=preferences.delete_preference,
    ),
]
