"""Users, sign-in, tokens and access rules."""
