"""The interface of whatever drafts checklist items."""

from typing import Protocol

from porchlight.checklists.schemas import Draft, DraftRequest


class DraftGenerationError(Exception):
    """No usable draft was produced. The message is logged, so it holds no user's text."""


class ChecklistGenerator(Protocol):
    async def generate_draft(self, request: DraftRequest) -> Draft:
        """Returns a draft, or raises `DraftGenerationError`."""
