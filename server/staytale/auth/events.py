"""Authenticates socket connections, and the decorator for client-to-server events."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, get_type_hints

from flask import session
from flask_socketio import join_room
from pydantic import BaseModel, ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from staytale.auth.access import Access, check_access
from staytale.auth.tokens import authenticate_token, get_session_room
from staytale.core.database import commit_transaction
from staytale.core.error_responses import ErrorView, convert_exception, convert_validation_error
from staytale.core.realtime import get_user_room, socketio

EventHandler = Callable[..., BaseModel | None]


@dataclass(frozen=True)
class SocketEvent:
    access: Access
    payload_model: type[BaseModel]
    reply_model: type[BaseModel] | None


# Read by the OpenAPI generator and the access tests.
SOCKET_EVENTS: dict[str, SocketEvent] = {}


def serialize_exception(error: Exception) -> dict[str, Any]:
    return ErrorView.model_validate(convert_exception(error)).model_dump()


@socketio.on("connect")
def handle_connect(auth: object = None) -> None:
    token = str(auth.get("token")) if isinstance(auth, dict) else ""
    try:
        identity = authenticate_token(token)
    except Exception as error:
        details = serialize_exception(error)
        raise SocketRefusedError(details["message"], details) from None
    session["token"] = token
    join_room(get_user_room(identity.user.id))
    join_room(get_session_room(identity.session_id))


def parse_payload(model: type[BaseModel], payload: object) -> BaseModel:
    try:
        return model.model_validate(payload)
    except ValidationError as error:
        raise convert_validation_error(error) from None


def socket_event(
    name: str, access: Access, *, is_read_only: bool = False
) -> Callable[[EventHandler], EventHandler]:
    """Register `handler(user, payload)` for an event; it runs in one transaction.

    After the commit, the Socket.IO acknowledgement carries the returned model, `{}` for None,
    or `{"error": ErrorView, "status": HTTP status}`.
    """

    def register_handler(handler: EventHandler) -> EventHandler:
        hints = get_type_hints(handler)
        reply_model = hints["return"] if issubclass(hints["return"], BaseModel) else None
        SOCKET_EVENTS[name] = SocketEvent(access, hints["payload"], reply_model)

        def handle_event(payload: object = None, *_extra_arguments: object) -> dict[str, Any]:
            try:
                # Authenticating each event applies a suspension or expiry to open sockets.
                user = authenticate_token(session["token"], lock_session=not is_read_only).user
                check_access(user, access)
                reply = handler(user, parse_payload(hints["payload"], payload))
                commit_transaction()
            except Exception as error:
                api_error = convert_exception(error)
                return {"error": serialize_exception(api_error), "status": api_error.status}
            return reply.model_dump(mode="json") if reply else {}

        socketio.on(name)(handle_event)
        return handler

    return register_handler
