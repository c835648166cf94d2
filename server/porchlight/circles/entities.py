"""The synced tables of this domain."""

from typing import Any

from porchlight.circles.models import Circle, CircleMember
from porchlight.circles.schemas import CircleMemberRow, CircleRow
from porchlight.sync.entity import Entity

ENTITIES: list[Entity[Any]] = [
    Entity("circle", Circle, CircleRow),
    Entity("circleMember", CircleMember, CircleMemberRow),
]
