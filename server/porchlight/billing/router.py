"""The endpoint through which a phone reports its store receipt."""

from datetime import timedelta
from functools import partial
from http import HTTPStatus

from fastapi import APIRouter

from porchlight.accounts.sessions import CurrentUserId
from porchlight.billing.receipts import ReceiptVerifier
from porchlight.billing.schemas import ReceiptRequest
from porchlight.billing.service import apply_receipt
from porchlight.core.context import CurrentContext
from porchlight.core.rate_limits import RateLimit, enforce_rate_limit
from porchlight.sync.transaction import run_transaction

RECEIPT_RATE_LIMIT = RateLimit("receipt", max_count=60, window=timedelta(minutes=5))


def create_billing_router(receipt_verifier: ReceiptVerifier) -> APIRouter:
    router = APIRouter()

    @router.post("/billing/receipts", status_code=HTTPStatus.NO_CONTENT)
    def submit_receipt(
        context: CurrentContext, user_id: CurrentUserId, body: ReceiptRequest
    ) -> None:
        enforce_rate_limit(context, RECEIPT_RATE_LIMIT, user_id)
        receipt = receipt_verifier.verify_receipt(body.receipt)
        operation = partial(apply_receipt, user_id=user_id, receipt=receipt)
        run_transaction(context, operation, user_id=user_id)

    return router
