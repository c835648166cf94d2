"""A `ReceiptVerifier` that accepts the receipts of the app's fake store."""


class FakeStoreReceiptVerifier:
    pass
