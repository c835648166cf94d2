"""Runs the migrations against `DATABASE_URL`, or the `database_url` attribute of the config."""

import os

from alembic import context
from sqlmodel import SQLModel

import porchlight.main  # noqa: F401  Registers every table on SQLModel.metadata.
from porchlight.core.database import create_database_engine

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url, pool_size=1)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata, compare_type=True)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
