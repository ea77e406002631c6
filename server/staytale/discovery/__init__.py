"""Campaign search, saved items and travellers."""
