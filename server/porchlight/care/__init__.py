"""Medication refills and care shuttles."""
