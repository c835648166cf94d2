"""Dana's checklists, and Noor's exhausted allowance."""

from dataclasses import dataclass
from uuid import UUID

from dev.seed.accounts import DANA, NOOR, SAM
from dev.seed.calendars import find_event_id
from dev.seed.circles import HOME_ID, LEO_ID, MAYA_ID
from dev.seed.seeder import Seeder, derive_sample_id
from porchlight.accounts.users import get_user
from porchlight.checklists.assists import MONTHLY_ASSIST_LIMIT, get_period_start
from porchlight.checklists.models import ChecklistItem
from porchlight.nudges.models import TargetType
from porchlight.nudges.planner import delete_target_nudges
from porchlight.sync.transaction import Transaction


@dataclass(frozen=True)
class SampleItem:
    text: str
    assignee_id: UUID | None = None
    due_day_offset: int | None = None
    is_done: bool = False


_LAKE_ITEMS = [
    SampleItem("Book the dog sitter", SAM.id, 3),
    SampleItem("Refill Leo’s inhaler", DANA.id, 7),
    SampleItem("Life jackets for two kids"),
    SampleItem("Download maps", SAM.id),
    SampleItem("Pick two board games", MAYA_ID),
    SampleItem("Confirm the cabin and the door code", DANA.id, is_done=True),
    SampleItem("Ask for Friday off", SAM.id, is_done=True),
    SampleItem("Plan the meals", DANA.id, is_done=True),
    SampleItem("Check the tires", SAM.id, is_done=True),
    SampleItem("Buy bug spray and sunscreen", is_done=True),
    SampleItem("Find the flashlights", LEO_ID, is_done=True),
    SampleItem("Air the sleeping bags", is_done=True),
]
_GIFT_ITEMS = [
    SampleItem("Roller skates for Maya"),
    SampleItem("Bird book for Grandma Ruth"),
    SampleItem("Concert tickets for Sam"),
    SampleItem("Thank-you card for the coach", is_done=True),
]


def seed_checklists(seeder: Seeder) -> None:
    _seed_checklist(
        seeder,
        "Lake weekend",
        _LAKE_ITEMS,
        scopeId=HOME_ID,
        eventId=find_event_id(seeder, "Lake weekend"),
        startDate=seeder.get_date(10),
        endDate=seeder.get_date(12),
    )
    _seed_checklist(seeder, "Gift ideas", _GIFT_ITEMS, scopeId=DANA.id)
    seeder.run_as(NOOR.id, _exhaust_allowance)


def _seed_checklist(seeder: Seeder, title: str, items: list[SampleItem], **values: object) -> None:
    checklist_id = derive_sample_id(f"{title} checklist")
    seeder.create_row(DANA.id, "checklist", checklist_id, title=title, **values)
    for position, item in enumerate(items):
        day_offset = item.due_day_offset
        seeder.create_row(
            DANA.id,
            "checklistItem",
            derive_sample_id(item.text),
            checklistId=checklist_id,
            text=item.text,
            position=position,
            assigneeId=item.assignee_id,
            dueAt=None if day_offset is None else seeder.get_instant(day_offset, "09:00"),
        )

    def tick_items(transaction: Transaction) -> None:
        for item in items:
            if item.is_done:
                row = transaction.get_readable_row(ChecklistItem, derive_sample_id(item.text))
                row.done, row.done_at = True, transaction.now
                delete_target_nudges(transaction, TargetType.ITEM, [row.id])

    seeder.run_as(DANA.id, tick_items)


def _exhaust_allowance(transaction: Transaction) -> None:
    user = get_user(transaction, transaction.user_id)
    user.ai_assists_used = MONTHLY_ASSIST_LIMIT
    user.ai_period_start = get_period_start(user, transaction.now)
