"""The synced tables whose mutation handlers span domains."""

from typing import Any

from porchlight.sync.entity import Entity

ENTITIES: list[Entity[Any]] = []
