"""Settings, database, clock, errors, email and rate limits."""
