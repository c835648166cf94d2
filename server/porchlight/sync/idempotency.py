"""Runs a queued edit at most once, however often the phone sends it."""

import logging
from collections.abc import Callable
from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

from fastapi import Header
from sqlalchemy import bindparam, insert, select
from sqlalchemy.exc import DataError, IntegrityError
from sqlmodel import col

from porchlight.core.context import Context
from porchlight.core.error_handlers import create_unstorable_input_error
from porchlight.core.errors import ApiError, RateLimitedError, UnavailableError
from porchlight.sync.models import MutationResult
from porchlight.sync.schemas import MutationOutcome
from porchlight.sync.transaction import Transaction, run_transaction

IdempotencyKey = Annotated[UUID, Header(alias="Idempotency-Key")]

logger = logging.getLogger(__name__)

_RESULT_QUERY = select(col(MutationResult.status_code), col(MutationResult.error)).where(
    col(MutationResult.id) == bindparam("id"), col(MutationResult.user_id) == bindparam("user_id")
)
_INSERT_RESULT = insert(MutationResult)


def run_once(
    context: Context, user_id: UUID, mutation_id: UUID, operation: Callable[[Transaction], None]
) -> MutationOutcome:
    """Returns the stored outcome of `mutation_id`, running `operation` first if there is none.

    A refusal is stored too. A transient failure propagates and stores nothing.
    """
    key = {"id": mutation_id, "user_id": user_id}

    def store_result(refusal: ApiError | None) -> MutationOutcome:
        def run_unless_stored(transaction: Transaction) -> MutationOutcome:
            connection = transaction.session.connection()
            if stored_result := connection.execute(_RESULT_QUERY, key).mappings().first():
                return MutationOutcome(id=mutation_id, **stored_result)
            if refusal is None:
                operation(transaction)
            result: dict[str, Any] = {
                "status_code": refusal.status_code if refusal else HTTPStatus.OK,
                "error": refusal.body.model_dump() if refusal else None,
            }
            connection.execute(_INSERT_RESULT, key | result | {"created_at": transaction.now})
            return MutationOutcome(id=mutation_id, **result)

        return run_transaction(context, run_unless_stored, user_id=user_id)

    try:
        return store_result(None)
    except (RateLimitedError, UnavailableError):
        raise
    except ApiError as error:
        return store_result(error)
    except (DataError, IntegrityError) as error:
        logger.error("Mutation %s violated the schema: %s", mutation_id, type(error.orig).__name__)
        return store_result(create_unstorable_input_error())


def run_command(
    context: Context, user_id: UUID, command_id: UUID, operation: Callable[[Transaction], None]
) -> None:
    """Runs the endpoint of a command that phones queue, and raises its first refusal again."""
    result = run_once(context, user_id, command_id, operation)
    if result.error is not None:
        error = ApiError(**result.error.model_dump())
        error.status_code = result.status_code
        raise error
