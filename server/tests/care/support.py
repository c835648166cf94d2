"""Readers that the care tests share."""


def list_nudges(account, kind=None):
    nudges = [row for row in account.list_rows("nudge") if kind in (None, row["kind"])]
    return sorted(nudges, key=lambda nudge: nudge["fireAt"])
