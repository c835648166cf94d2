"""The synced tables of this domain."""

from typing import Any

from porchlight.checklists import schemas, service
from porchlight.checklists.models import Checklist, ChecklistItem
from porchlight.sync.entity import CreateHandler, Entity, UpdateHandler

ENTITIES: list[Entity[Any]] = [
    Entity(
        "checklist",
        Checklist,
        schemas.ChecklistRow,
        create=CreateHandler(schemas.NewChecklist, service.create_checklist),
        update=UpdateHandler(schemas.ChecklistFields, service.update_checklist),
        delete=service.delete_checklist,
    ),
    Entity(
        "checklistItem",
        ChecklistItem,
        schemas.ChecklistItemRow,
        create=CreateHandler(schemas.NewChecklistItem, service.create_item),
        update=UpdateHandler(schemas.ChecklistItemFields, service.update_item),
        delete=service.delete_item,
    ),
]
