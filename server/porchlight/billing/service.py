"""The only writers of a user's plan: a verified receipt and an operator's grant."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel import col, func, select

from porchlight.accounts.models import Plan
from porchlight.accounts.users import get_user
from porchlight.billing.entitlements import refresh_household_entitlements
from porchlight.billing.models import Subscription, SubscriptionSource
from porchlight.billing.receipts import VerifiedReceipt
from porchlight.core.errors import ConflictError
from porchlight.sync.transaction import Transaction


def apply_receipt(transaction: Transaction, user_id: UUID, receipt: VerifiedReceipt) -> None:
    """Stores `receipt` for `user_id`, unless a later one of its subscription is stored."""
    transaction.require_scopes([user_id])
    stored = _lock_store_subscription(transaction, receipt.subscription_id)
    values: dict[str, Any] = {
        "plan": receipt.plan,
        "billing_period": receipt.billing_period,
        "display_price": receipt.display_price,
        "expires_at": receipt.expires_at,
        "will_renew": receipt.will_renew,
        "issued_at": receipt.issued_at,
    }
    if stored is None:
        transaction.session.add(
            Subscription(
                scope_id=user_id,
                source=SubscriptionSource.STORE,
                store_subscription_id=receipt.subscription_id,
                **values,
            )
        )
    elif stored.scope_id != user_id:
        raise ConflictError(
            "receipt_in_use",
            detail="The receipt's subscription_id belongs to another user",
            message="That purchase belongs to another Porchlight account. Sign in there to use it.",
        )
    elif receipt.issued_at > stored.issued_at:
        stored.sqlmodel_update(values)
    else:
        return
    _refresh_plan(transaction, user_id)


def grant_plan(transaction: Transaction, user_id: UUID, plan: Plan, expires_at: datetime) -> None:
    """Replaces any earlier grant to `user_id`. Store subscriptions are kept."""
    revoke_grant(transaction, user_id)
    transaction.session.add(
        Subscription(
            scope_id=user_id,
            source=SubscriptionSource.GRANT,
            plan=plan,
            expires_at=expires_at,
            will_renew=False,
            issued_at=transaction.now,
        )
    )
    _refresh_plan(transaction, user_id)


def revoke_grant(transaction: Transaction, user_id: UUID) -> None:
    transaction.require_scopes([user_id])
    for subscription in _list_subscriptions(transaction, user_id):
        if subscription.source == SubscriptionSource.GRANT:
            transaction.session.delete(subscription)
    _refresh_plan(transaction, user_id)


def _lock_store_subscription(transaction: Transaction, subscription_id: str) -> Subscription | None:
    # Two users who present one receipt may share no scope, so they are serialized by its id.
    transaction.session.exec(select(func.pg_advisory_xact_lock(func.hashtext(subscription_id))))
    statement = select(Subscription).where(Subscription.store_subscription_id == subscription_id)
    return transaction.session.exec(statement).first()


def _list_subscriptions(transaction: Transaction, user_id: UUID) -> Sequence[Subscription]:
    """Sorted by `expires_at`, latest first."""
    return transaction.session.exec(
        select(Subscription)
        .where(Subscription.scope_id == user_id)
        .order_by(col(Subscription.expires_at).desc())
    ).all()


def _refresh_plan(transaction: Transaction, user_id: UUID) -> None:
    """Sets the user's plan from the subscription that runs longest, expired or not."""
    user = get_user(transaction, user_id)
    longest = next(iter(_list_subscriptions(transaction, user_id)), None)
    user.plan = longest.plan if longest else Plan.SOLO
    user.plan_renews_at = longest.expires_at if longest else None
    refresh_household_entitlements(transaction, user_id)
