"""The interface through which a store's receipts are verified."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from porchlight.accounts.models import Plan
from porchlight.billing.models import BillingPeriod
from porchlight.core.errors import ForbiddenError


@dataclass(frozen=True)
class VerifiedReceipt:
    """What the store stated about one subscription at `issued_at`."""

    subscription_id: str
    """The same across renewals, plan changes and devices."""
    plan: Plan
    billing_period: BillingPeriod
    display_price: str
    """What this subscriber pays per period, formatted in their currency."""
    expires_at: datetime
    will_renew: bool
    issued_at: datetime


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        """Raises `InvalidReceiptError`, or `UnavailableError` if the store cannot be reached."""


class InvalidReceiptError(ForbiddenError):
    def __init__(self, detail: str) -> None:
        super().__init__(
            "invalid_receipt",
            detail=detail,
            message="We couldn’t confirm that purchase with the store. Your plan hasn’t changed.",
        )


class NoStoreReceiptVerifier:
    """The verifier of a server with no store connected."""

    def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        raise InvalidReceiptError("No store is connected, so no receipt can be verified")
