"""Look-ups and locks on user rows."""

from uuid import UUID

from staytale.auth.models import User
from staytale.core.database import db
from staytale.core.errors import NotFoundError


def lock_user(user_id: UUID, *, include_deleted: bool = False) -> User:
    """Reload the user under a row lock, which serializes edits, decisions and deletion."""
    user = db.session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None or (user.deleted_at and not include_deleted):
        raise NotFoundError("This account no longer exists.")
    return user
