"""Scopes, cursors, mutations and live updates. Knows no domain."""
