"""Account reviews, reports and suspension."""
