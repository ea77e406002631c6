"""The OAuth authorization code flow with PKCE (RFC 8252), on Authlib."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from authlib.oauth2 import AuthorizationServer, OAuth2Error
from authlib.oauth2.rfc6749 import AuthorizationCodeGrant, ClientMixin, OAuth2Request
from authlib.oauth2.rfc6749.requests import BasicOAuth2Payload
from authlib.oauth2.rfc7636 import CodeChallenge
from flask import Response

from staytale.auth.hashing import hash_value
from staytale.auth.models import AuthorizationCode, User
from staytale.auth.tokens import issue_token
from staytale.core.clock import get_now
from staytale.core.config import get_settings
from staytale.core.database import db
from staytale.core.errors import ApiError

CLIENT_ID = "staytale-app"
AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=5)


class AppClient(ClientMixin):
    """The phone app: the only client, and a public one."""

    def get_client_id(self) -> str:
        return CLIENT_ID

    def get_default_redirect_uri(self) -> None:
        return None

    def get_allowed_scope(self, scope: str | None) -> str:
        return ""

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        return redirect_uri in get_settings().redirect_uris

    def check_endpoint_auth_method(self, method: str, endpoint: str) -> bool:
        return method == "none"

    def check_response_type(self, response_type: str) -> bool:
        return response_type == "code"

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type == "authorization_code"


class SignInRequest(OAuth2Request[AppClient, User]):
    """Built from plain parameters, because the token request arrives as JSON."""

    def __init__(self, parameters: Mapping[str, str]) -> None:
        # Authlib requires https or a loopback host; a TLS proxy hides that in the request's URL.
        super().__init__("POST", get_settings().public_url)
        self.payload = BasicOAuth2Payload(parameters)

    @property
    def form(self) -> Mapping[str, str]:
        return self.payload.data


class SignInGrant(AuthorizationCodeGrant[AppClient, User, AuthorizationCode]):
    TOKEN_ENDPOINT_AUTH_METHODS = ["none"]  # noqa: RUF012

    def save_authorization_code(self, code: str, request: OAuth2Request[AppClient, User]) -> None:
        db.session.add(
            AuthorizationCode(
                code_hash=hash_value("authorization-code", code),
                user_id=request.user.id,
                redirect_uri=request.payload.redirect_uri,
                code_challenge=request.payload.data["code_challenge"],
                code_challenge_method=request.payload.data["code_challenge_method"],
                expires_at=get_now() + AUTHORIZATION_CODE_LIFETIME,
            )
        )

    def query_authorization_code(self, code: str, client: AppClient) -> AuthorizationCode | None:
        code_hash = hash_value("authorization-code", code)
        # The lock makes a concurrent exchange of the same code find it deleted.
        row = db.session.get(AuthorizationCode, code_hash, with_for_update=True)
        return row if row and row.expires_at > get_now() else None

    def delete_authorization_code(self, authorization_code: AuthorizationCode) -> None:
        db.session.delete(authorization_code)

    def authenticate_user(self, authorization_code: AuthorizationCode) -> User:
        return authorization_code.user


class S256CodeChallenge(CodeChallenge):
    SUPPORTED_CODE_CHALLENGE_METHOD = ["S256"]  # noqa: RUF012


class SignInServer(AuthorizationServer[AppClient, User, Response]):
    # An invalid request is refused before the user is asked for an email address.
    defer_anonymous_errors = False

    def query_client(self, client_id: str) -> AppClient | None:
        return AppClient() if client_id == CLIENT_ID else None

    def create_oauth2_request(self, request: Mapping[str, str]) -> SignInRequest:
        return SignInRequest(request)

    def save_token(self, token: dict[str, Any], request: OAuth2Request[AppClient, User]) -> None:
        """issue_token has already stored the session."""

    def send_signal(self, name: str, *args: Any, **kwargs: Any) -> None:
        """Authlib's signals have no subscribers."""

    def handle_response(
        self, status: int | None, body: dict[str, Any] | str | None, headers: list[tuple[str, str]]
    ) -> Response:
        return Response(body, status, headers)


server = SignInServer()
server.register_grant(SignInGrant, [S256CodeChallenge()])
server.register_token_generator("default", lambda user, **_: {"access_token": issue_token(user)})


def check_authorization_request(parameters: Mapping[str, str]) -> None:
    try:
        server.get_consent_grant(parameters)
    except OAuth2Error as error:
        raise ApiError(
            "This sign-in link isn’t valid. Close this page and try again from the Staytale app.",
            code=error.error,
        ) from error


def redirect_with_authorization_code(parameters: Mapping[str, str], user: User) -> Response:
    grant = server.get_consent_grant(parameters, end_user=user)
    return server.create_authorization_response(grant.request, user, grant)


def exchange_authorization_code(code: str, code_verifier: str, redirect_uri: str) -> str:
    """Return a bearer token."""
    parameters = {
        "grant_type": "authorization_code",
        "client_id": CLIENT_ID,
        "code": code,
        "code_verifier": code_verifier,
        "redirect_uri": redirect_uri,
    }
    grant = server.get_token_grant(SignInRequest(parameters))
    try:
        grant.validate_token_request()
    except OAuth2Error as error:
        raise ApiError("That sign-in has expired. Please try again.", code=error.error) from error
    _status, body, _headers = server.encode_response(grant.create_token_response())
    assert isinstance(body, dict)
    return str(body["access_token"])
