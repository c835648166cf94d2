"""Generators and request helpers for the checklist tests."""

from datetime import timedelta

from porchlight.checklists.generator import DraftGenerationError
from porchlight.checklists.models import ChecklistSource
from porchlight.checklists.schemas import Draft, DraftItem
from tests.support.server import START_TIME

TOMORROW = START_TIME + timedelta(days=1)
TRIP = {"title": "Trip to Chicago", "startDate": "2027-04-10", "endDate": "2027-04-13"}
FIXED_ITEMS = [{"text": f"Item {index}", "daysBefore": index} for index in range(8)]


class FixedGenerator:
    def __init__(self):
        self.call_count = 0

    async def generate_draft(self, request):
        self.call_count += 1
        items = [DraftItem.model_validate(item) for item in FIXED_ITEMS]
        return Draft(source=ChecklistSource.TEMPLATE, items=items)


class FailingGenerator:
    async def generate_draft(self, request):
        raise DraftGenerationError("The test generator always fails")


def request_draft(account, body=TRIP, idempotency_key=None):
    return account.send_request("POST", "/assists/checklist", body, idempotency_key)


def get_allowance(account):
    return account.send_request("POST", "/assists").json()


def create_checklist(account, scope_id=None, **values):
    values = {"scopeId": scope_id or account.id, "title": "Lake weekend", **values}
    return account.create_row("checklist", **values)


def build_item_values(checklist_id, **values):
    return {"checklistId": checklist_id, "text": "Life jackets", "position": 0, **values}


def create_item(account, checklist_id, **values):
    return account.create_row("checklistItem", **build_item_values(checklist_id, **values))
