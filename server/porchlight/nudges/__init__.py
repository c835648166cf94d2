"""Nudge rows, their schedule and quiet hours."""
