"""Sample records."""

from dev.seed.seeder import Seeder


def seed_carpools(seeder: Seeder) -> None:
    pass
