import pytest
from sqlmodel import SQLModel

from dev.databases import delete_all_rows
from dev.seed.accounts import ALEX, DANA, SAM
from dev.seed.seed_database import seed_database
from tests.support.account import Account
from tests.support.server import START_TIME, TIME_ZONE


@pytest.fixture(scope="session")
def seed_rows(shared_server):
    """The rows of the dev seed by table. Inserting them is much faster than seeding again."""
    engine = shared_server.context.engine
    delete_all_rows(engine)
    shared_server.clock.set_now(START_TIME)
    seed_database(shared_server.context, TIME_ZONE)
    with engine.connect() as connection:
        return {
            table: connection.execute(table.select()).mappings().all()
            for table in SQLModel.metadata.sorted_tables
        }


@pytest.fixture
def seeded_accounts(seed_rows, server):
    """Loads the dev seed, and signs in its organizer, her partner and a paying relative."""
    with server.context.engine.begin() as connection:
        for table, rows in seed_rows.items():
            if rows:
                connection.execute(table.insert(), rows)

    def sign_in(email):
        session = server.http.post("/dev/sessions", json={"email": email}).json()
        return Account(server, session["userId"], email, session["token"])

    return [sign_in(account.email) for account in (DANA, SAM, ALEX)]
