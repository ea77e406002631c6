"""The decorator that turns a function into an API view."""

from collections.abc import Callable
from functools import wraps
from typing import Any, get_type_hints

from flask import Response, abort, g, request

from staytale.auth.access import Access, check_access
from staytale.auth.tokens import Identity, authenticate_token
from staytale.core.api import View, add_validation, require_json_object
from staytale.core.config import get_settings
from staytale.core.database import commit_transaction, use_autocommit
from staytale.core.rate_limits import consume_rate_limit


def get_identity() -> Identity:
    identity: Identity = g.identity
    return identity


def authorize_request(access: Access) -> None:
    if request.method == "GET":
        use_autocommit()
    token = request.authorization.token if request.authorization else None
    # A DELETE stores nothing, and two that revoke one token would deadlock on each other's lock.
    lock_session = request.method not in ("GET", "DELETE")
    g.identity = authenticate_token(token or "", lock_session=lock_session)
    check_access(g.identity.user, access)
    if request.method != "GET":
        consume_rate_limit(f"{get_settings().writes_per_minute}/minute", f"{g.identity.user.id}")


def define_endpoint(access: Access, *, status: int = 200) -> Callable[[View], View]:
    """Check `access`, validate the input, run the view in one transaction and commit it.

    The view may declare the parameters `user`, `json` and `query` besides its path parameters.
    It returns a ViewModel, a Flask Response, or None with status=204.
    """

    def decorate_view(view: View) -> View:
        parameter_names = get_type_hints(view)

        @wraps(view)
        def call_view(**arguments: Any) -> object:
            if "user" in parameter_names:
                arguments["user"] = get_identity().user
            result = view(**arguments)
            commit_transaction()
            if isinstance(result, Response):
                # abort sends the response as it is; spectree would read a file into memory.
                abort(result)
            return result or "", status

        validated_view = add_validation(call_view, status, is_public=access is Access.PUBLIC)

        @wraps(validated_view)
        def handle_request(**path_arguments: Any) -> object:
            if access is not Access.PUBLIC:
                authorize_request(access)
            if "json" in parameter_names:
                require_json_object(request)
            return validated_view(**path_arguments)

        handle_request.access = access  # type: ignore[attr-defined]
        return handle_request

    return decorate_view
