"""Sample records."""

from dev.seed.seeder import Seeder


def seed_care(seeder: Seeder) -> None:
    pass
