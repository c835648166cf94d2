"""Deletes accounts, and searches the whole database for what is left of them."""

import re

from sqlmodel import SQLModel

from dev.seed.seed_database import seed_database
from tests.support.account import Account
from tests.support.server import TIME_ZONE


def request_deletion(account, new_owner_ids=None):
    return account.send_request("POST", "/account/deletion", {"newOwnerIds": new_owner_ids or {}})


def delete_account(account, new_owner_ids=None):
    response = request_deletion(account, new_owner_ids)
    assert response.status_code == 204, response.text


def sign_in_to_seed(server, sample_account):
    seed_database(server.context, TIME_ZONE)
    reply = server.http.post("/dev/sessions", json={"email": sample_account.email}).json()
    return Account(server, reply["userId"], sample_account.email, reply["token"])


def find_traces(server, *words):
    """Returns every `table.column` that holds one of `words`, with one such value."""
    pattern = re.compile(rf"(?<![\w.])({'|'.join(map(re.escape, words))})\b", re.IGNORECASE)
    with server.context.engine.connect() as connection:
        return {
            f"{table.name}.{column_name}": value
            for table in SQLModel.metadata.sorted_tables
            for row in connection.execute(table.select()).mappings()
            for column_name, value in row.items()
            if not isinstance(value, bytes) and pattern.search(str(value))
        }
