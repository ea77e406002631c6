"""Issues, verifies and revokes bearer tokens."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache, partial
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, select

from staytale.auth.models import AuthSession, User
from staytale.core.clock import get_now
from staytale.core.config import get_settings
from staytale.core.database import db, run_after_commit
from staytale.core.errors import UnauthorizedError
from staytale.core.realtime import socketio

TOKEN_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"

# Built once, because it runs on every request and socket event.
SELECT_SESSION_USER = (
    select(User)
    .join(AuthSession)
    .where(
        AuthSession.id == bindparam("session_id"),
        User.auth_subject == bindparam("subject"),
        User.deleted_at.is_(None),
    )
)
LOCK_SESSION_USER = SELECT_SESSION_USER.with_for_update(of=AuthSession, read=True, key_share=True)


@dataclass(frozen=True)
class Identity:
    user: User
    session_id: UUID


@lru_cache(maxsize=1)
def load_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, TOKEN_ALGORITHM)


def get_signing_key() -> jwt.Key:
    return load_signing_key(get_settings().secret_key.get_secret_value())


def issue_token(user: User) -> str:
    auth_session = AuthSession(user_id=user.id, expires_at=get_now() + TOKEN_LIFETIME)
    db.session.add(auth_session)
    db.session.flush()
    claims = {"sub": user.auth_subject, "jti": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, get_signing_key(), TOKEN_ALGORITHM)


def authenticate_token(token: str, *, lock_session: bool = False) -> Identity:
    """With lock_session, revoking the token waits until this transaction ends.

    Account deletion revokes first, so it sees and erases whatever the transaction stores.
    """
    try:
        claims = jwt.decode(token, get_signing_key(), [TOKEN_ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        raise UnauthorizedError() from None
    session_id = UUID(claims["jti"])
    parameters = {"session_id": session_id, "subject": claims["sub"]}
    user = db.session.scalar(LOCK_SESSION_USER if lock_session else SELECT_SESSION_USER, parameters)
    if user is None:
        raise UnauthorizedError()
    return Identity(user, session_id)


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def disconnect_session(session_id: UUID) -> None:
    room = get_session_room(session_id)
    socketio.emit("session:revoked", to=room)
    socketio.close_room(room)


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    """Revoke the tokens whose AuthSession matches `condition`, and disconnect their sockets."""
    statement = delete(AuthSession).where(condition).returning(AuthSession.id)
    for session_id in db.session.scalars(statement):
        run_after_commit(partial(disconnect_session, session_id))
