"""Lets a periodic job write synced rows, in one transaction per scope."""

import logging
from collections.abc import Callable
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, select

from porchlight.core.context import Context
from porchlight.core.database import connect_autocommit
from porchlight.sync.models import SyncedRow
from porchlight.sync.transaction import Transaction, run_transaction

Condition = ColumnElement[bool]

logger = logging.getLogger(__name__)


def run_per_scope(
    context: Context,
    model: type[SyncedRow],
    condition: Condition,
    operation: Callable[[Transaction, Condition], None],
) -> None:
    """Runs `operation` under the lock of each scope that has a `model` row matching `condition`.

    `operation` receives `condition` restricted to that scope, and selects its rows again. A
    failure is logged, and does not keep the job from the remaining scopes.
    """

    def run_in_scope(scope_id: UUID) -> None:
        is_in_scope = and_(col(model.scope_id) == scope_id, condition)
        run_transaction(
            context, lambda transaction: operation(transaction, is_in_scope), scope_ids=[scope_id]
        )

    with connect_autocommit(context.engine) as connection:
        scope_ids = connection.scalars(select(model.scope_id).where(condition).distinct()).all()
    for scope_id in scope_ids:
        try:
            run_in_scope(scope_id)
        except Exception:
            logger.exception("A job failed on the %s rows of scope %s", model.__name__, scope_id)


def delete_matching_rows(context: Context, model: type[SyncedRow], condition: Condition) -> None:
    def delete_rows(transaction: Transaction, is_in_scope: Condition) -> None:
        for row in transaction.session.exec(select(model).where(is_in_scope)).all():
            transaction.session.delete(row)

    run_per_scope(context, model, condition, delete_rows)
