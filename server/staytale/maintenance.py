"""The `flask clean-up` command, which an operator schedules daily."""

import click
from flask import Blueprint

from staytale.auth.cleanup import delete_expired_auth_records
from staytale.core.database import commit_transaction
from staytale.uploads.cleanup import delete_unreferenced_uploads

blueprint = Blueprint("maintenance", __name__, cli_group=None)


@blueprint.cli.command("clean-up")
def remove_expired_data() -> None:
    """Remove expired codes and sessions, and uploads unreferenced for 7 days."""
    auth_record_count = delete_expired_auth_records()
    upload_count = delete_unreferenced_uploads()
    commit_transaction()
    click.echo(f"Removed {auth_record_count} codes and sessions, and {upload_count} uploads")
