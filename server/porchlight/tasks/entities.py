"""The synced tables of this domain."""

from typing import Any

from porchlight.sync.entity import Entity

ENTITIES: list[Entity[Any]] = []
