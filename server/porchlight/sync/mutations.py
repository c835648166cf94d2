"""Applies one queued create, update or delete. Per field, the later `editedAt` wins."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any, TypeVar

from pydantic import ValidationError

from porchlight.core.errors import ForbiddenError, convert_validation_errors
from porchlight.core.schemas import ApiModel
from porchlight.sync.entity import CreateHandler, Creation, Edit, Entity, UpdateHandler
from porchlight.sync.models import SyncedRow
from porchlight.sync.schemas import Mutation, derive_partial_schema
from porchlight.sync.transaction import Transaction, create_duplicate_id_error

ValuesT = TypeVar("ValuesT", bound=ApiModel)


def apply_mutation(
    transaction: Transaction, entities: Mapping[str, Entity[Any]], mutation: Mutation
) -> None:
    entity = entities.get(mutation.entity)
    # The clamp stops a phone with a fast clock from winning every later conflict.
    edited_at = min(mutation.edited_at, transaction.now)

    if entity and entity.create and mutation.action == "create":
        if transaction.session.get(entity.model, mutation.row_id) is not None:
            raise create_duplicate_id_error(mutation.row_id)
        _apply_create(transaction, entity.create, mutation, edited_at)
    elif entity and entity.update and mutation.action == "update":
        row = transaction.get_readable_row(entity.model, mutation.row_id)
        _apply_update(transaction, entity.update, row, mutation, edited_at)
    elif entity and entity.delete and mutation.action == "delete":
        if transaction.session.get(entity.model, mutation.row_id) is not None:
            entity.delete(transaction, transaction.get_readable_row(entity.model, mutation.row_id))
    else:
        raise ForbiddenError(
            "unsupported_mutation",
            detail=f"The entity does not exist or has no {mutation.action} mutation",
            message="That change can’t be made. Updating Porchlight may help.",
        )


def _apply_create(
    transaction: Transaction, handler: CreateHandler[Any], mutation: Mutation, edited_at: datetime
) -> None:
    values = _validate_values(transaction, handler.schema, mutation.values)
    handler.handle(transaction, Creation(mutation.row_id, values, edited_at))


def _apply_update(
    transaction: Transaction,
    handler: UpdateHandler[Any],
    row: SyncedRow,
    mutation: Mutation,
    edited_at: datetime,
) -> None:
    values = _validate_values(transaction, derive_partial_schema(handler.schema), mutation.values)
    edit_time, current_time = edited_at.timestamp(), transaction.now.timestamp()
    # A stored time in the future means that the server's clock was set back; it blocks nothing.
    changes = {
        name: getattr(values, name)
        for name in values.model_fields_set
        if not edit_time < row.field_edit_times.get(name, 0) <= current_time
    }
    if changes:
        row.field_edit_times = row.field_edit_times | dict.fromkeys(changes, edit_time)
        handler.handle(transaction, row, Edit(changes, edited_at))


def _validate_values(
    transaction: Transaction, schema: type[ValuesT], raw_values: object
) -> ValuesT:
    try:
        values = schema.model_validate(raw_values, by_name=False)
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from error
    if scope_id := getattr(values, "scope_id", None):
        transaction.require_readable_scope(scope_id)
    return values
