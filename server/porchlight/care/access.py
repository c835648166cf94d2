"""Who may write care records."""

from porchlight.billing.entitlements import require_entitlement
from porchlight.sync.transaction import Transaction


def require_care_access(transaction: Transaction) -> None:
    """Checks the plan at the time that an edit arrives, whenever the phone says it was made."""
    require_entitlement(
        transaction,
        message=(
            "Refills and shuttles are read-only without a Household or Founders plan, "
            "so this change wasn’t saved."
        ),
    )
