"""The sample accounts' paid plans."""

from datetime import timedelta
from functools import partial

from dev.seed.accounts import ALEX, HANA
from dev.seed.seeder import Seeder
from porchlight.accounts.models import Plan
from porchlight.billing.models import BillingPeriod
from porchlight.billing.receipts import VerifiedReceipt
from porchlight.billing.service import apply_receipt


def seed_billing(seeder: Seeder) -> None:
    now = seeder.context.clock.get_now()
    for account in (ALEX, HANA):
        receipt = VerifiedReceipt(
            # The id that the app's fake store uses, so that its later receipts replace this one.
            subscription_id=f"fake-{account.id}",
            plan=Plan.HOUSEHOLD,
            billing_period=BillingPeriod.YEAR,
            display_price="$59.99",
            expires_at=now + timedelta(days=365),
            will_renew=True,
            issued_at=now - timedelta(days=1),
        )
        seeder.run_as(account.id, partial(apply_receipt, user_id=account.id, receipt=receipt))
