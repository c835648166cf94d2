"""Sample records."""

from dev.seed.seeder import Seeder


def seed_calendars(seeder: Seeder) -> None:
    pass
