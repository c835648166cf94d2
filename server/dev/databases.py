"""Creates, migrates, empties and drops the databases of development, tests and benchmarks."""

import os
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, make_url, text
from sqlalchemy.exc import OperationalError
from sqlmodel import SQLModel

from porchlight.core.database import connect_autocommit, create_database_engine

DEFAULT_DATABASE_URL = "postgresql:///porchlight_dev"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def derive_database_url(database_name: str) -> str:
    """Returns the URL of `database_name` on the PostgreSQL server of `DATABASE_URL`."""
    url = make_url(get_dev_database_url()).set(database=database_name)
    return url.render_as_string(hide_password=False)


def create_alembic_config(database_url: str) -> Config:
    path = Path(__file__).parent.parent / "alembic.ini"
    return Config(path, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Creates the database if it is missing, and migrates it."""
    name = make_url(database_url).database
    if not _execute_on_server("SELECT 1 FROM pg_database WHERE datname = :name", name=name):
        _execute_on_server(f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE template0")
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    _execute_on_server(f'DROP DATABASE IF EXISTS "{make_url(database_url).database}" WITH (FORCE)')


def delete_all_rows(engine: Engine) -> None:
    with engine.begin() as connection:
        # Scopes go first, which waits for running writers and cascades to every synced row.
        connection.execute(text("SELECT id FROM sync_scope ORDER BY id FOR UPDATE"))
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())


def _execute_on_server(statement: str, **parameters: object) -> int:
    """Runs `statement` in the maintenance database, and returns its row count."""
    engine = create_database_engine(derive_database_url("postgres"), pool_size=1)
    try:
        connection = connect_autocommit(engine)
    except OperationalError:
        raise SystemExit(
            f"PostgreSQL refused {make_url(get_dev_database_url())}: start it, or set "
            "DATABASE_URL to a server and a role that may create databases."
        ) from None
    with connection:
        row_count = connection.execute(text(statement), parameters).rowcount
    engine.dispose()
    return row_count
