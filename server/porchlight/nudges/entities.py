"""The synced tables of this domain."""

from typing import Any

from porchlight.nudges.models import Nudge
from porchlight.nudges.schemas import NudgeRow
from porchlight.sync.entity import Entity

ENTITIES: list[Entity[Any]] = [Entity("nudge", Nudge, NudgeRow)]
