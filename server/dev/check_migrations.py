"""Fails if the tables differ from what the migrations create."""

import os

from alembic import command

from dev.databases import (
    create_alembic_config,
    derive_database_url,
    drop_database,
    prepare_database,
)


def main() -> None:
    database_url = derive_database_url(f"porchlight_check_{os.getpid()}")
    try:
        prepare_database(database_url)
        command.check(create_alembic_config(database_url))
    finally:
        drop_database(database_url)


if __name__ == "__main__":
    main()
