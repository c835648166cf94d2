"""The synced tables of refills and shuttles."""

from typing import Any

from porchlight.care import refills, shuttles
from porchlight.care.models import CareShuttle, MedicationRefill
from porchlight.care.schemas import (
    CareShuttleRow,
    MedicationRefillRow,
    NewShuttleFields,
    RefillFields,
    ShuttleFields,
)
from porchlight.sync.entity import CreateHandler, Entity, UpdateHandler

ENTITIES: list[Entity[Any]] = [
    Entity(
        "medicationRefill",
        MedicationRefill,
        MedicationRefillRow,
        create=CreateHandler(RefillFields, refills.create_refill),
        update=UpdateHandler(RefillFields, refills.update_refill),
        delete=refills.delete_refill,
    ),
    Entity(
        "careShuttle",
        CareShuttle,
        CareShuttleRow,
        create=CreateHandler(NewShuttleFields, shuttles.create_shuttle),
        update=UpdateHandler(ShuttleFields, shuttles.update_shuttle),
        delete=shuttles.delete_shuttle,
    ),
]
