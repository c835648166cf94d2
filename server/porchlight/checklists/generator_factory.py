"""Chooses the checklist generator."""

from porchlight.checklists.generator import ChecklistGenerator
from porchlight.checklists.model_generator import ModelChecklistGenerator
from porchlight.checklists.template_generator import TemplateChecklistGenerator
from porchlight.core.settings import Settings


def create_checklist_generator(settings: Settings) -> ChecklistGenerator:
    if settings.model_server_url is None:
        return TemplateChecklistGenerator()
    return ModelChecklistGenerator(settings)
