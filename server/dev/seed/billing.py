"""Sample records."""

from dev.seed.seeder import Seeder


def seed_billing(seeder: Seeder) -> None:
    pass
