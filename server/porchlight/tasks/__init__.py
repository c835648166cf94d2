"""One-off and recurring tasks."""
