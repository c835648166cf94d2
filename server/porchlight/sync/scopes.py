"""Which scopes a user can read."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, Select, Uuid, bindparam, select, union_all
from sqlalchemy.sql.selectable import CompoundSelect

from porchlight.core.context import Context


@cache
def build_readable_scopes_query(membership_query: Select[Any]) -> CompoundSelect[Any]:
    """Selects the own scope and the circle scopes of the bind parameter `user_id`."""
    return union_all(select(bindparam("user_id", type_=Uuid)), membership_query)


def get_readable_scope_ids(context: Context, connection: Connection, user_id: UUID) -> set[UUID]:
    return {user_id, *connection.scalars(context.membership_query, {"user_id": user_id})}
