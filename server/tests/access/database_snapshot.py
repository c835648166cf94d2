"""Reads and restores the whole database, as a set of (table name, row as JSON) pairs."""

from sqlalchemy import text
from sqlmodel import SQLModel

BOOKKEEPING_TABLES = {"mutation_result", "rate_limit_counter"}
"""A refusal writes to these, so snapshots leave them out."""


def list_table_names():
    names = [table.name for table in SQLModel.metadata.sorted_tables]
    return [name for name in names if name not in BOOKKEEPING_TABLES]


def read_snapshot(server):
    selects = [f"SELECT '{name}', to_json(t)::text FROM {name} t" for name in list_table_names()]
    with server.context.engine.connect() as connection:
        return {tuple(row) for row in connection.execute(text(" UNION ALL ".join(selects)))}


def restore_snapshot(server, snapshot):
    """Inserts `snapshot` into an empty database."""
    with server.context.engine.begin() as connection:
        for name in list_table_names():
            if rows := [row for table_name, row in snapshot if table_name == name]:
                records = f"json_populate_recordset(NULL::public.{name}, :rows)"
                statement = text(f"INSERT INTO {name} SELECT * FROM {records}")
                connection.execute(statement, {"rows": f"[{','.join(rows)}]"})


def select_rows_containing(snapshot, value):
    return {(table_name, row) for table_name, row in snapshot if value in row}
