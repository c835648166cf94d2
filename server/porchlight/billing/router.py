"""HTTP routes."""

from fastapi import APIRouter

from porchlight.billing.receipts import ReceiptVerifier


def create_billing_router(receipt_verifier: ReceiptVerifier) -> APIRouter:
    return APIRouter()
