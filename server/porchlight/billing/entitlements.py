"""Keeps each user's `entitled_until` in step with their plan and their household seat."""

from collections.abc import Iterable
from uuid import UUID

from porchlight.sync.transaction import Transaction


def refresh_entitlements(transaction: Transaction, user_ids: Iterable[UUID]) -> None:
    """Runs after a plan, a household's members or a household's owner has changed."""
