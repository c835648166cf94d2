"""Chooses the checklist generator."""

from porchlight.checklists.generator import ChecklistGenerator
from porchlight.core.settings import Settings


def create_checklist_generator(settings: Settings) -> ChecklistGenerator:
    return object()
