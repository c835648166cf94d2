"""Sample records."""

from dev.seed.seeder import Seeder


def seed_tasks(seeder: Seeder) -> None:
    pass
