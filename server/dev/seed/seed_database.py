"""Seeds every domain, in dependency order."""

from sqlmodel import Session, select

from dev.seed.accounts import seed_accounts
from dev.seed.billing import seed_billing
from dev.seed.calendars import seed_calendars
from dev.seed.care import seed_care
from dev.seed.carpools import seed_carpools
from dev.seed.checklists import seed_checklists
from dev.seed.circles import seed_circles
from dev.seed.seeder import Seeder
from dev.seed.tasks import seed_tasks
from porchlight.accounts.models import User
from porchlight.core.context import Context


def seed_database(context: Context, time_zone: str) -> None:
    """Does nothing if the database already holds an account."""
    with Session(context.engine) as session:
        if session.exec(select(User).limit(1)).first() is not None:
            return
    seeder = Seeder(context, time_zone)
    seed_accounts(seeder)
    seed_circles(seeder)
    seed_billing(seeder)
    seed_calendars(seeder)
    seed_tasks(seeder)
    seed_checklists(seeder)
    seed_carpools(seeder)
    seed_care(seeder)
