"""The sample accounts and their records, dated relative to the dev clock."""
