"""Direct messages between a creator and a brand."""
