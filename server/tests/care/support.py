"""Readers and workflows that the care tests share."""

from uuid import UUID

from porchlight.circles.membership import find_member
from porchlight.workflows.remove_member import remove_member


def list_nudges(account, kind=None):
    nudges = [row for row in account.list_rows("nudge") if kind in (None, row["kind"])]
    return sorted(nudges, key=lambda nudge: nudge["fireAt"])


def remove_person(owner, circle_id, person_id):
    def remove(transaction):
        remove_member(transaction, find_member(transaction, UUID(circle_id), UUID(person_id)))

    owner.run_transaction(remove)
