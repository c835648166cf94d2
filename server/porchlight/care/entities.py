"""The synced tables of refills and shuttles."""

from typing import Any

from porchlight.care import refills
from porchlight.care.models import MedicationRefill
from porchlight.care.schemas import MedicationRefillRow, RefillFields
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
]
