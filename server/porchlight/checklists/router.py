"""HTTP routes."""

from fastapi import APIRouter

from porchlight.checklists.generator import ChecklistGenerator


def create_checklists_router(generator: ChecklistGenerator) -> APIRouter:
    return APIRouter()
