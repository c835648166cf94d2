"""Creates and loads users."""

from uuid import UUID, uuid4

from sqlmodel import func, select

from porchlight.accounts.models import User
from porchlight.sync.transaction import Transaction


def get_user(transaction: Transaction, user_id: UUID) -> User:
    return transaction.session.get_one(User, user_id)


def find_user_by_email(transaction: Transaction, email: str) -> User | None:
    return transaction.session.exec(select(User).where(User.email == email)).first()


def find_or_create_user(transaction: Transaction, email: str) -> User:
    # A new user has no scope to lock yet, so racing first sign-ins are serialized by address.
    transaction.session.exec(select(func.pg_advisory_xact_lock(func.hashtext(email))))
    return find_user_by_email(transaction, email) or create_user(transaction, uuid4(), email)


def create_user(transaction: Transaction, user_id: UUID, email: str) -> User:
    transaction.create_scope(user_id)
    user = User(id=user_id, scope_id=user_id, email=email, created_at=transaction.now)
    transaction.session.add(user)
    return user
