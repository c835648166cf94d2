"""The synced task table and its mutations."""

from typing import Any

from porchlight.sync.entity import CreateHandler, Entity, UpdateHandler
from porchlight.tasks.models import Task
from porchlight.tasks.schemas import TaskFields, TaskRow
from porchlight.tasks.service import create_task, delete_task, update_task

ENTITIES: list[Entity[Any]] = [
    Entity(
        "task",
        Task,
        TaskRow,
        create=CreateHandler(TaskFields, create_task),
        update=UpdateHandler(TaskFields, update_task),
        delete=delete_task,
    )
]
