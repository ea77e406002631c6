"""Stored notifications and their delivery over the socket."""
