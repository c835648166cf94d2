"""The `event` entity, whose mutations also move or cancel rides."""

from typing import Any

from porchlight.calendars.models import Event
from porchlight.calendars.schemas import EventFields, EventRow, NewEventFields
from porchlight.sync.entity import CreateHandler, Entity, UpdateHandler
from porchlight.workflows.change_events import create_event, delete_event, update_event

ENTITIES: list[Entity[Any]] = [
    Entity(
        "event",
        Event,
        EventRow,
        create=CreateHandler(NewEventFields, create_event),
        update=UpdateHandler(EventFields, update_event),
        delete=delete_event,
    )
]
