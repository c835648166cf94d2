"""The development entry point, stand-ins and seed data. Never deployed."""
