"""Circles, their members and invites."""
