"""Applications, requests, briefs and the collaboration state machine."""
