"""Checklists, their items and drafts."""
