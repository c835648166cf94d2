"""The sample tasks."""

from datetime import timedelta

from dev.seed.accounts import ALEX, DANA, SAM, SampleAccount
from dev.seed.circles import GRANDMA_ID, HOME_ID, MAYA_ID
from dev.seed.seeder import Seeder, derive_sample_id
from porchlight.sync.entity import Creation
from porchlight.tasks.schemas import TaskFields
from porchlight.tasks.service import create_task

THURSDAY = 3


def seed_tasks(seeder: Seeder) -> None:
    def seed_task(owner: SampleAccount, title: str, **values: object) -> None:
        fields = TaskFields.model_validate(
            {"scope_id": owner.id, "title": title, "repeat_anchor_at": values.get("due_at")}
            | values
        )
        created_at = seeder.context.clock.get_now() - timedelta(days=14)
        creation = Creation(derive_sample_id(title), fields, created_at)
        seeder.run_as(owner.id, lambda transaction: create_task(transaction, creation))

    get_instant = seeder.get_instant
    days_until_thursday = (THURSDAY - seeder.today.weekday()) % 7 or 7

    seed_task(
        SAM,
        "Water the plants",
        scope_id=HOME_ID,
        due_at=get_instant(-4, "09:00"),
        interval_days=7,
        last_done_at=get_instant(-11, "09:00"),
    )
    seed_task(DANA, "Sign trip form", due_at=get_instant(-1, "17:00"))
    seed_task(
        DANA,
        "Call the pediatrician",
        scope_id=HOME_ID,
        assignee_id=DANA.id,
        due_at=get_instant(0, "14:00"),
    )
    seed_task(
        DANA,
        "Evening walk",
        due_at=get_instant(0, "17:00"),
        interval_days=1,
        last_done_at=get_instant(-1, "18:00"),
        fitness=True,
    )
    seed_task(
        DANA,
        "Bins out",
        scope_id=HOME_ID,
        assignee_id=SAM.id,
        due_at=get_instant(days_until_thursday, "19:00"),
        interval_days=7,
        repeat_basis="schedule",
        last_done_at=get_instant(days_until_thursday - 7, "00:00"),
    )
    seed_task(
        SAM, "Library books", scope_id=HOME_ID, assignee_id=MAYA_ID, due_at=get_instant(4, "10:00")
    )
    seed_task(DANA, "Find a plumber for the kitchen tap", scope_id=HOME_ID)
    seed_task(
        ALEX,
        "Change Ruth’s hearing aid batteries",
        scope_id=GRANDMA_ID,
        assignee_id=ALEX.id,
        due_at=get_instant(9, "11:00"),
        interval_days=30,
        repeats_monthly=True,
    )
