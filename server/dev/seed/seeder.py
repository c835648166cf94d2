"""Writes sample records through the product's own mutation handlers and services."""

from collections.abc import Callable
from datetime import date, datetime, time, timedelta
from typing import TypeVar
from uuid import NAMESPACE_URL, UUID, uuid4, uuid5
from zoneinfo import ZoneInfo

from pydantic_core import to_jsonable_python

from porchlight.core.context import Context
from porchlight.registry import ENTITIES
from porchlight.sync.mutations import apply_mutation
from porchlight.sync.schemas import Mutation
from porchlight.sync.transaction import Transaction, run_transaction

ResultT = TypeVar("ResultT")

_ENTITIES_BY_NAME = {entity.name: entity for entity in ENTITIES}


def derive_sample_id(name: str) -> UUID:
    """Returns the same id for `name` in every database, so that seed files can share records."""
    return uuid5(NAMESPACE_URL, f"porchlight:sample:{name}")


class Seeder:
    def __init__(self, context: Context, time_zone: str) -> None:
        self.context = context
        self.zone = ZoneInfo(time_zone)
        self.today = context.clock.get_now().astimezone(self.zone).date()

    def get_date(self, day_offset: int) -> date:
        return self.today + timedelta(days=day_offset)

    def get_instant(self, day_offset: int, wall_time: str) -> datetime:
        return datetime.combine(self.get_date(day_offset), time.fromisoformat(wall_time), self.zone)

    def run_as(self, user_id: UUID, operation: Callable[[Transaction], ResultT]) -> ResultT:
        return run_transaction(self.context, operation, user_id=user_id)

    def create_row(self, user_id: UUID, entity: str, row_id: UUID, **values: object) -> UUID:
        """Applies a create mutation. `values` have the API's camelCase names."""
        mutation = Mutation(
            id=uuid4(),
            entity=entity,
            action="create",
            row_id=row_id,
            edited_at=self.context.clock.get_now(),
            values=to_jsonable_python(values),
        )
        self.run_as(user_id, lambda each: apply_mutation(each, _ENTITIES_BY_NAME, mutation))
        return row_id
