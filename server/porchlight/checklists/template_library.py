"""Loads the templates and topics in `data/`."""

import re
import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict

from porchlight.checklists.phrases import compile_phrases

DATA_DIRECTORY = Path(__file__).parent / "data"

Phrases = Annotated[re.Pattern[str], BeforeValidator(compile_phrases)]


class _DataModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Conditional(_DataModel):
    when: frozenset[str] = frozenset()
    """Topics that must all be present."""
    unless: frozenset[str] = frozenset()
    """Topics that must all be absent."""

    def applies_to(self, topics: set[str]) -> bool:
        return self.when <= topics and self.unless.isdisjoint(topics)


class TemplateItem(Conditional):
    days: int
    text: str
    counted_text: str | None = None
    """Replaces `text` when the note gives a guest count, which fills in `{count}`."""


class Template(Conditional):
    priority: int
    """Decides between templates that match equally well. The higher one wins."""
    keywords: Phrases
    hints: Phrases = compile_phrases([])
    """Phrases that count only when no template's `keywords` match."""
    topics: frozenset[str] = frozenset()
    """Topics that this template adds, for the conditions of the extra items."""
    items: list[TemplateItem]


class _TopicsFile(_DataModel):
    extra_items: list[TemplateItem]
    topics: dict[str, Phrases]


@dataclass(frozen=True)
class TemplateLibrary:
    templates: dict[str, Template]
    """Keyed by file name, in descending priority."""
    topics: dict[str, re.Pattern[str]]
    extra_items: list[TemplateItem]
    """Added to any template whose topics meet their conditions."""


@cache
def load_template_library() -> TemplateLibrary:
    templates = {
        path.stem: Template.model_validate(_read_toml(path))
        for path in sorted(DATA_DIRECTORY.glob("templates/*.toml"))
    }
    topics_file = _TopicsFile.model_validate(_read_toml(DATA_DIRECTORY / "topics.toml"))
    return TemplateLibrary(
        templates=dict(sorted(templates.items(), key=lambda entry: -entry[1].priority)),
        topics=topics_file.topics,
        extra_items=topics_file.extra_items,
    )


def _read_toml(path: Path) -> object:
    return tomllib.loads(path.read_text(encoding="utf-8"))
