"""Development entry point: demo data, test logins and a local SMTP server."""
