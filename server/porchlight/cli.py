"""Operator commands: `python -m porchlight.cli --help`. Reads the server's environment."""

import argparse
import sys
from collections.abc import Sequence
from datetime import timedelta
from functools import partial

from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from porchlight.accounts.models import Plan
from porchlight.accounts.users import find_user_by_email
from porchlight.billing.service import grant_plan, revoke_grant
from porchlight.core.context import Context
from porchlight.core.settings import Settings
from porchlight.main import create_context, create_production_services
from porchlight.sync.transaction import Transaction, run_transaction

DEFAULT_GRANT_DAYS = 365
MAX_GRANT_DAYS = 36_500


def parse_day_count(text: str) -> int:
    if not text.isdecimal() or not 1 <= int(text) <= MAX_GRANT_DAYS:
        raise argparse.ArgumentTypeError(f"expected 1 to {MAX_GRANT_DAYS}, got {text!r}")
    return int(text)


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m porchlight.cli")
    commands = parser.add_subparsers(dest="command", required=True)

    grant = commands.add_parser("grant-plan", help="give an account a paid plan, starting now")
    grant.add_argument("email")
    grant.add_argument("plan", type=str.lower, choices=[Plan.HOUSEHOLD.value, Plan.FOUNDERS.value])
    grant.add_argument(
        "--days", type=parse_day_count, default=DEFAULT_GRANT_DAYS, help="default: %(default)s"
    )

    revoke = commands.add_parser("revoke-plan", help="end a grant; store purchases are kept")
    revoke.add_argument("email")
    return parser


def change_plan(transaction: Transaction, arguments: argparse.Namespace) -> str:
    """Returns a description of the account's resulting plan."""
    email = arguments.email.strip().lower()
    user = find_user_by_email(transaction, email)
    if user is None:
        sys.exit(f"No account has the email {email!r}. Its owner must sign in once first.")
    if arguments.command == "grant-plan":
        expires_at = transaction.now + timedelta(days=arguments.days)
        grant_plan(transaction, user.id, Plan(arguments.plan), expires_at)
    else:
        revoke_grant(transaction, user.id)
    if user.plan_renews_at is None or user.plan_renews_at <= transaction.now:
        return f"{email}: {Plan.SOLO}"
    return f"{email}: {user.plan} until {user.plan_renews_at:%Y-%m-%d %H:%M} UTC"


def load_context() -> Context:
    try:
        settings = Settings()
    except ValidationError as error:
        names = ", ".join(str(each["loc"][0]).upper() for each in error.errors())
        sys.exit(f"Missing or invalid environment variables: {names}")
    return create_context(settings, create_production_services(settings))


def main(argv: Sequence[str] | None = None) -> None:
    arguments = create_parser().parse_args(argv)
    context = load_context()
    try:
        print(run_transaction(context, partial(change_plan, arguments=arguments)))
    except OperationalError as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {error.orig}")
    finally:
        context.engine.dispose()


if __name__ == "__main__":
    main()
