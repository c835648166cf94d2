"""Each viewer's private choices: sources hidden from Today, and dismissed overlaps."""

from sqlmodel import select

from porchlight.calendars.models import CalendarSource, HiddenSource, OverlapDismissal
from porchlight.calendars.schemas import HiddenSourceFields, OverlapDismissalFields
from porchlight.sync.entity import Creation
from porchlight.sync.transaction import Transaction


def hide_source(transaction: Transaction, creation: Creation[HiddenSourceFields]) -> None:
    """Replaces a row that another of the user's phones created for the same source."""
    source = transaction.get_readable_row(CalendarSource, creation.values.source_id)
    for duplicate in transaction.session.exec(
        select(HiddenSource).where(
            HiddenSource.scope_id == transaction.user_id, HiddenSource.source_id == source.id
        )
    ):
        transaction.session.delete(duplicate)
    transaction.session.add(
        HiddenSource(id=creation.row_id, scope_id=transaction.user_id, source_id=source.id)
    )


def dismiss_overlap(transaction: Transaction, creation: Creation[OverlapDismissalFields]) -> None:
    transaction.session.add(
        OverlapDismissal(
            id=creation.row_id, scope_id=transaction.user_id, **creation.values.model_dump()
        )
    )


def delete_preference(transaction: Transaction, row: HiddenSource | OverlapDismissal) -> None:
    """Needs no ownership check: only its user can read a preference."""
    transaction.session.delete(row)
