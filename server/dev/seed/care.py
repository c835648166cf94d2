"""The refills and the shuttle that Alex keeps for Ruth."""

from dev.seed.accounts import ALEX
from dev.seed.circles import GRANDMA_ID, RUTH_ID
from dev.seed.seeder import Seeder, derive_sample_id


def seed_care(seeder: Seeder) -> None:
    _seed_refill(seeder, "Lisinopril", supply_days=30, days_left=10, note="Main St pharmacy")
    _seed_refill(seeder, "Metformin", supply_days=90, days_left=71, note="")


def _seed_refill(seeder: Seeder, name: str, *, supply_days: int, days_left: int, note: str) -> None:
    seeder.create_row(
        ALEX.id,
        "medicationRefill",
        derive_sample_id(name),
        scopeId=GRANDMA_ID,
        personId=RUTH_ID,
        name=name,
        pharmacyNote=note,
        supplyDays=supply_days,
        leadDays=7,
        lastFilledAt=seeder.get_date(days_left - supply_days),
    )
