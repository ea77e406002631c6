"""Removes sign-in records that have expired."""

from sqlalchemy import delete, update

from staytale.auth.models import AuthorizationCode, AuthSession, EmailCode, User
from staytale.auth.users import build_restriction_condition
from staytale.core.clock import get_now
from staytale.core.database import db


def delete_expired_auth_records() -> int:
    """Delete expired codes, sessions and address hashes; return how many. The caller commits."""
    connection = db.session.connection()
    row_count = sum(
        connection.execute(delete(model).where(model.expires_at <= get_now())).rowcount
        for model in (EmailCode, AuthorizationCode, AuthSession)
    )
    clear_hashes = (
        update(User)
        .where(User.email_hash.is_not(None), ~build_restriction_condition())
        .values(email_hash=None)
    )
    return row_count + connection.execute(clear_hashes).rowcount
