"""Creator profiles, brands and blocks."""
