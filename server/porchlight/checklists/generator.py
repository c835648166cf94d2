"""Drafts checklist items."""

from typing import Protocol


class ChecklistGenerator(Protocol):
    pass
