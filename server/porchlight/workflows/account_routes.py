"""Exporting and deleting an account."""

from collections.abc import Sequence
from typing import Any

from fastapi import APIRouter

from porchlight.accounts.identity_providers import IdentityProviders
from porchlight.sync.entity import Entity


def create_account_router(
    entities: Sequence[Entity[Any]], providers: IdentityProviders
) -> APIRouter:
    return APIRouter()
