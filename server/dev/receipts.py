"""A `ReceiptVerifier` that accepts the receipts of the app's fake store, which are plain JSON."""

from typing import Annotated, Literal

from pydantic import Field, ValidationError

from porchlight.accounts.models import Plan
from porchlight.billing.models import BillingPeriod
from porchlight.billing.receipts import InvalidReceiptError, VerifiedReceipt
from porchlight.core.schemas import ApiModel, Instant, Name


class FakeReceipt(ApiModel):
    subscription_id: Annotated[str, Field(pattern=r"^[\w-]{1,100}$")]
    plan: Literal[Plan.HOUSEHOLD, Plan.FOUNDERS]
    billing_period: BillingPeriod
    display_price: Name
    expires_at: Instant
    will_renew: bool
    issued_at: Instant


class FakeStoreReceiptVerifier:
    def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        try:
            return VerifiedReceipt(**FakeReceipt.model_validate_json(receipt).model_dump())
        except ValidationError as error:
            raise InvalidReceiptError("receipt is not a receipt of the fake store") from error
