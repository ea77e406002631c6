"""A creator's trips."""
