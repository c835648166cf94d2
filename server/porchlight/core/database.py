"""The database engine and the column types that the tables share."""

from enum import StrEnum
from typing import Any

from sqlalchemy import Connection, Engine, Enum, ForeignKey, Uuid, create_engine, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Column, Field, SQLModel

# Stable constraint names let a later migration refer to a constraint.
SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


def create_database_engine(database_url: str, pool_size: int) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        max_overflow=0,
        # Keeps users' text out of exception messages, and therefore out of the logs.
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": "-c TimeZone=UTC"},
    )


def connect_autocommit(engine: Engine) -> Connection:
    """Opens a connection for single statements, without the BEGIN and COMMIT round trips."""
    return engine.connect().execution_options(isolation_level="AUTOCOMMIT")


def define_enum_field(enum_type: type[StrEnum], *, nullable: bool = False, **options: Any) -> Any:
    """Stores the values of `enum_type` as text, so a new member needs no migration."""
    column_type = Enum(
        enum_type,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Field(sa_column=Column(column_type, nullable=nullable), **options)


def define_reference_field(
    target: str, *, nullable: bool = False, ondelete: str | None = None, **options: Any
) -> Any:
    """Defines an indexed foreign key to the column `target`, checked at commit.

    Synced rows must not use `ondelete`: a cascade in the database would leave no removal for
    phones to sync. Delete their children explicitly.
    """
    foreign_key = ForeignKey(target, ondelete=ondelete, deferrable=True, initially="DEFERRED")
    return Field(sa_column=Column(Uuid, foreign_key, nullable=nullable, index=True), **options)


def define_id_list_field() -> Any:
    """Defines a UUID array. In-place edits are not detected: assign a new list."""
    return Field(default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False))
