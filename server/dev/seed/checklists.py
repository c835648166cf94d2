"""Sample records."""

from dev.seed.seeder import Seeder


def seed_checklists(seeder: Seeder) -> None:
    pass
