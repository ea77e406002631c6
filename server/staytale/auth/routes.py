from flask import Blueprint

from staytale.auth.access import Access
from staytale.auth.endpoint import define_endpoint, get_identity
from staytale.auth.models import AuthSession
from staytale.auth.oauth import exchange_authorization_code
from staytale.auth.schemas import SessionInput, SessionView
from staytale.auth.tokens import revoke_sessions

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/session")
@define_endpoint(Access.PUBLIC)
def create_session(json: SessionInput) -> SessionView:
    """Exchange the authorization code from GET /auth/authorize for a bearer token."""
    token = exchange_authorization_code(json.code, json.code_verifier, json.redirect_uri)
    return SessionView(token=token)


@blueprint.delete("/auth/session")
@define_endpoint(Access.SIGNED_IN, status=204)
def delete_session() -> None:
    """Revoke the caller's token and disconnect its sockets."""
    revoke_sessions(AuthSession.id == get_identity().session_id)
