"""Calendar sources and their events."""
