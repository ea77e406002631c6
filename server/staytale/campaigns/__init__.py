"""A brand's campaigns."""
