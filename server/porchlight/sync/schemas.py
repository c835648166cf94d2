"""The bodies of the sync endpoints, including those derived from the entity declarations."""

import operator
from collections.abc import Iterable
from datetime import datetime
from functools import cache, reduce
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, GetJsonSchemaHandler, TypeAdapter, create_model
from pydantic.alias_generators import to_pascal, to_snake
from pydantic.json_schema import JsonSchemaValue
from pydantic_core import CoreSchema

from porchlight.core.errors import ErrorBody
from porchlight.core.schemas import ApiModel, Instant
from porchlight.sync.entity import Entity

MAX_MUTATIONS_PER_REQUEST = 200


class Mutation(ApiModel):
    id: UUID
    entity: str
    action: Literal["create", "update", "delete"]
    row_id: UUID
    edited_at: Instant
    values: dict[str, Any]
    """Validated when the mutation is applied, so that invalid values refuse only this one."""


class MutationOutcome(ApiModel):
    id: UUID
    status_code: int = Field(description="200, or the 4xx status of this mutation’s refusal.")
    error: ErrorBody | None


class MutationsReply(ApiModel):
    results: list[MutationOutcome]


class Removal(ApiModel):
    entity: str
    id: UUID


class EmptyValues(ApiModel):
    pass


class SyncReplyBase(ApiModel):
    cursor: str
    server_time: datetime
    scope_ids: list[UUID] = Field(description="Every readable scope. Drop the rows of any other.")
    snapshot_scope_ids: list[UUID] = Field(description="Scopes sent whole. Replace their rows.")
    removals: list[Removal] = Field(description="Apply these before `rows`.")


class _DocumentAs:
    """Gives an annotated type the JSON schema of `documented_type`, leaving its validation."""

    def __init__(self, documented_type: Any) -> None:
        self._core_schema = TypeAdapter(documented_type).core_schema

    def __get_pydantic_json_schema__(
        self, _: CoreSchema, handler: GetJsonSchemaHandler
    ) -> JsonSchemaValue:
        return handler(self._core_schema)


@cache
def derive_partial_schema(schema: type[ApiModel]) -> type[ApiModel]:
    """Makes every field of `schema` optional, without making it nullable."""
    fields: dict[str, Any] = {
        name: (field.rebuild_annotation(), Field(default_factory=lambda: None))
        for name, field in schema.model_fields.items()
    }
    return create_model(f"Partial{schema.__name__}", __base__=ApiModel, **fields)


def derive_sync_reply_schema(entities: Iterable[Entity[Any]]) -> type[ApiModel]:
    fields: dict[str, Any] = {
        to_snake(entity.name): (list[entity.row_schema], Field(default_factory=list))  # type: ignore[name-defined]
        for entity in entities
    }
    rows_schema = create_model("SyncRows", __base__=ApiModel, **fields)
    return create_model("SyncReply", __base__=SyncReplyBase, rows=(rows_schema, ...))


def derive_mutations_request_schema(entities: Iterable[Entity[Any]]) -> type[ApiModel]:
    """Parses plain `Mutation` envelopes, and documents one typed variant per handler."""
    variants = [variant for entity in entities for variant in _derive_mutation_variants(entity)]
    mutation_list = list[Annotated[Mutation, _DocumentAs(reduce(operator.or_, variants))]]
    mutations = (mutation_list, Field(max_length=MAX_MUTATIONS_PER_REQUEST))
    return create_model("MutationsRequest", __base__=ApiModel, mutations=mutations)


def _derive_mutation_variants(entity: Entity[Any]) -> list[type[Mutation]]:
    values_schemas = {
        "create": entity.create and entity.create.schema,
        "update": entity.update and derive_partial_schema(entity.update.schema),
        "delete": entity.delete and EmptyValues,
    }
    variants = []
    for action, values_schema in values_schemas.items():
        if values_schema:
            name = to_pascal(f"{action}_{to_snake(entity.name)}_mutation")
            fields: dict[str, Any] = {
                "entity": Literal[entity.name],
                "action": Literal[action],
                "values": values_schema,
            }
            variants.append(create_model(name, __base__=Mutation, **fields))
    return variants
