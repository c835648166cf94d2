"""The sample accounts."""

from dataclasses import dataclass
from uuid import UUID

from dev.seed.seeder import Seeder, derive_sample_id
from porchlight.accounts.users import create_user
from porchlight.sync.transaction import Transaction, run_transaction


@dataclass(frozen=True)
class SampleAccount:
    id: UUID
    name: str
    email: str
    description: str


def _define_account(name: str, description: str) -> SampleAccount:
    return SampleAccount(derive_sample_id(name), name, f"{name.lower()}@example.com", description)


DANA = _define_account("Dana", "Organizes a busy household, on the free plan")
SAM = _define_account("Sam", "Dana’s partner")
PRIYA = _define_account("Priya", "A parent in Dana’s soccer carpool")
ALEX = _define_account("Alex", "Dana’s sibling, on a paid plan, with refills")
HANA = _define_account("Hana", "Owns a paid household with all 6 seats taken")
NOOR = _define_account("Noor", "Has no assists left this month")
KIM = _define_account("Kim", "Has finished onboarding and added nothing")

SAMPLE_ACCOUNTS = [DANA, SAM, PRIYA, ALEX, HANA, NOOR, KIM]
HANAS_RELATIVES = [
    _define_account(name, "In Hana’s household") for name in ("Ben", "Cleo", "Dev", "Eli", "Faye")
]


def seed_accounts(seeder: Seeder) -> None:
    def create_users(transaction: Transaction) -> None:
        for account in SAMPLE_ACCOUNTS + HANAS_RELATIVES:
            user = create_user(transaction, account.id, account.email)
            user.display_name = account.name
            user.time_zone = seeder.zone.key
            user.is_onboarded = True

    run_transaction(seeder.context, create_users)
