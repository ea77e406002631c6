"""The `flask` commands that manage reviewers."""

import click
from flask import Blueprint
from sqlalchemy import select

from staytale.auth.models import AccountStatus, AuthSession, Role, User
from staytale.auth.tokens import revoke_sessions
from staytale.auth.users import get_or_create_user, normalize_email
from staytale.core.database import commit_transaction, db
from staytale.core.errors import ApiError

blueprint = Blueprint("reviewer_commands", __name__, cli_group=None)


@blueprint.cli.command("add-reviewer")
@click.argument("email")
def add_reviewer(email: str) -> None:
    """Make EMAIL a reviewer, who then signs in with an email code."""
    try:
        user = get_or_create_user(normalize_email(email))
    except ApiError as error:
        raise click.BadParameter(error.message, param_hint="EMAIL") from None
    if user.role not in (None, Role.REVIEWER):
        raise click.ClickException(f"{user.email} has the role {user.role}; use another address")
    user.role = Role.REVIEWER
    user.status = AccountStatus.APPROVED
    commit_transaction()
    click.echo(f"{user.email} is a reviewer")


@blueprint.cli.command("remove-reviewer")
@click.argument("email")
def remove_reviewer(email: str) -> None:
    """Remove the reviewer role from EMAIL and revoke its tokens. Its decisions are kept."""
    user = db.session.scalar(
        select(User).where(User.email == email.strip().lower(), User.role == Role.REVIEWER)
    )
    if user is None:
        raise click.ClickException(f"{email} is not a reviewer")
    user.role = None
    user.status = AccountStatus.PENDING
    revoke_sessions(AuthSession.user_id == user.id)
    commit_transaction()
    click.echo(f"{user.email} is no longer a reviewer")
