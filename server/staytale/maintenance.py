"""The `flask clean-up` command, which an operator schedules daily."""

import click
from flask import Blueprint

from staytale.auth.cleanup import delete_expired_auth_records
from staytale.core.database import commit_transaction
from staytale.notifications.outbox import delete_expired_emails
from staytale.uploads.cleanup import delete_unreferenced_uploads

blueprint = Blueprint("maintenance", __name__, cli_group=None)


@blueprint.cli.command("clean-up")
def remove_expired_data() -> None:
    """Remove expired codes and sessions, and emails unsent and uploads unreferenced for 7 days."""
    auth_record_count = delete_expired_auth_records()
    email_count = delete_expired_emails()
    upload_count = delete_unreferenced_uploads()
    commit_transaction()
    click.echo(
        f"Removed {auth_record_count} codes and sessions, {email_count} unsent emails "
        f"and {upload_count} uploads"
    )
