"""The Staytale server."""
