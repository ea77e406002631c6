"""Configuration, database, errors and other infrastructure that every feature uses."""
