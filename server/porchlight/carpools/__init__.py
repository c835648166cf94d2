"""Carpools, legs and drivers' answers."""
