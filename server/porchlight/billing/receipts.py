"""Verifies store receipts."""

from typing import Protocol


class ReceiptVerifier(Protocol):
    pass


class NoStoreReceiptVerifier:
    pass
