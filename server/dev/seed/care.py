"""The refills and the shuttle that Alex keeps for Ruth."""

from functools import partial

from dev.seed.accounts import ALEX
from dev.seed.circles import GRANDMA_ID, RUTH_ID
from dev.seed.seeder import Seeder, derive_sample_id
from porchlight.carpools.answers import answer_own_legs
from porchlight.carpools.schemas import LegAction, SeenLeg


def seed_care(seeder: Seeder) -> None:
    _seed_refill(seeder, "Lisinopril", supply_days=30, days_left=10, note="Main St pharmacy")
    _seed_refill(seeder, "Metformin", supply_days=90, days_left=71, note="")
    _seed_shuttle(seeder)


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


def _seed_shuttle(seeder: Seeder) -> None:
    leg = SeenLeg(id=derive_sample_id("Cardiology leg"), depart_at=seeder.get_instant(6, "09:15"))
    seeder.create_row(
        ALEX.id,
        "careShuttle",
        derive_sample_id("Cardiology"),
        scopeId=GRANDMA_ID,
        legId=leg.id,
        patientId=RUTH_ID,
        candidateIds=[ALEX.id],
        title="Cardiology",
        appointmentAt=seeder.get_instant(6, "10:00"),
        pickupAt=leg.depart_at,
        pickupText="front door",
    )
    seeder.run_as(ALEX.id, partial(answer_own_legs, action=LegAction.CLAIM, legs=[leg]))
