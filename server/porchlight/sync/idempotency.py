"""Runs a queued edit at most once, however often the phone sends it."""

import logging
from collections.abc import Callable
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import Header
from sqlalchemy.exc import DataError, IntegrityError

from porchlight.core.context import Context
from porchlight.core.error_handlers import create_unstorable_input_error
from porchlight.core.errors import ApiError, RateLimitedError, UnavailableError
from porchlight.sync.models import MutationResult
from porchlight.sync.transaction import Transaction, run_transaction

IdempotencyKey = Annotated[UUID, Header(alias="Idempotency-Key")]

logger = logging.getLogger(__name__)


def run_once(
    context: Context, user_id: UUID, mutation_id: UUID, operation: Callable[[Transaction], None]
) -> MutationResult:
    """Returns the stored result of `mutation_id`, running `operation` first if there is none.

    A refusal is stored too. A transient failure propagates and stores nothing.
    """

    def store_result(refusal: ApiError | None) -> MutationResult:
        def run_unless_stored(transaction: Transaction) -> MutationResult:
            key = {"id": mutation_id, "user_id": user_id}
            if stored_result := transaction.session.get(MutationResult, key):
                return stored_result
            if refusal is None:
                operation(transaction)
            result = MutationResult(
                id=mutation_id,
                user_id=user_id,
                status_code=refusal.status_code if refusal else HTTPStatus.OK,
                error=refusal.body.model_dump() if refusal else None,
                created_at=transaction.now,
            )
            transaction.session.add(result)
            return result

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
        error = ApiError(**result.error)
        error.status_code = result.status_code
        raise error
