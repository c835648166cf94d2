"""Deletes sync history that no phone is expected to need."""

from datetime import timedelta

from sqlmodel import col, delete

from porchlight.core.context import Context
from porchlight.sync.models import MutationResult, SyncCommit, SyncRemoval

HISTORY_RETENTION = timedelta(days=90)


def purge_sync_history(context: Context) -> None:
    """Commits and removals go in one transaction, so no valid cursor can miss a removal."""
    cutoff = context.clock.get_now() - HISTORY_RETENTION
    with context.engine.begin() as connection:
        for model in (SyncCommit, SyncRemoval, MutationResult):
            connection.execute(delete(model).where(col(model.created_at) < cutoff))
