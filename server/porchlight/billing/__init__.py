"""Plans, receipts and entitlements."""
