"""Reads the nudges that an account syncs."""


def list_nudges(account, kind=None):
    """Returns the nudges of `kind`, or all of them, in order of `fireAt`."""
    nudges = [row for row in account.list_rows("nudge") if kind in (None, row["kind"])]
    return sorted(nudges, key=lambda nudge: nudge["fireAt"])
