"""The purchases and grants from which a user's plan is derived."""

from datetime import datetime
from enum import StrEnum

from sqlmodel import Field

from porchlight.accounts.models import Plan
from porchlight.core.database import define_enum_field
from porchlight.sync.models import SyncedRow, define_sync_index


class SubscriptionSource(StrEnum):
    STORE = "store"
    GRANT = "grant"


class BillingPeriod(StrEnum):
    MONTH = "month"
    YEAR = "year"


class Subscription(SyncedRow, table=True):
    """The latest known state of one store subscription or grant of the user `scope_id`."""

    __tablename__ = "subscription"
    __table_args__ = (define_sync_index(),)

    source: SubscriptionSource = define_enum_field(SubscriptionSource)
    store_subscription_id: str | None = Field(default=None, unique=True)
    plan: Plan = define_enum_field(Plan)
    billing_period: BillingPeriod | None = define_enum_field(
        BillingPeriod, nullable=True, default=None
    )
    display_price: str | None = None
    expires_at: datetime
    will_renew: bool
    issued_at: datetime
    """When the store or the operator stated this state. An earlier statement never replaces it."""
