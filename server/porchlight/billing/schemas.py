"""The body of the receipt endpoint, and the synced subscription."""

from datetime import datetime

from pydantic import Field

from porchlight.accounts.models import Plan
from porchlight.billing.models import BillingPeriod, SubscriptionSource
from porchlight.core.schemas import ApiModel
from porchlight.sync.entity import RowSchema

MAX_RECEIPT_LENGTH = 100_000


class ReceiptRequest(ApiModel):
    receipt: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)


class SubscriptionRow(RowSchema):
    source: SubscriptionSource
    plan: Plan
    billing_period: BillingPeriod | None
    display_price: str | None
    expires_at: datetime
    will_renew: bool
