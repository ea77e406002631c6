"""Lists and calls operations, named like `GET /trips/{trip_id}` or `SOCKET join`."""

import re
from dataclasses import dataclass

from staytale.auth.events import SOCKET_EVENTS
from staytale.core.realtime import socketio


@dataclass(frozen=True)
class Result:
    status: int
    text: str


def format_path(rule):
    return re.sub(r"<(?:[^>]*:)?(\w+)>", r"{\1}", rule.rule)


def list_routes(app):
    """Return the view of each route."""
    return {
        f"{method} {format_path(rule)}": app.view_functions[rule.endpoint]
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }


def list_socket_events():
    """Return the SocketEvent of each handler; None for one that bypasses socket_event."""
    names = socketio.server.handlers["/"].keys() - {"connect", "disconnect"}
    return {f"SOCKET {name}": SOCKET_EVENTS.get(name) for name in names}


def call_operation(app, token, operation, path_values, body):
    method, name = operation.split(" ")
    if method == "SOCKET":
        return emit_event(app, token, name, body)
    response = app.test_client().open(
        name.format_map(path_values),
        method=method,
        headers={"Authorization": f"Bearer {token}"} if token else {},
        **{"query_string" if method == "GET" else "json": body},
    )
    return Result(response.status_code, response.text)


def emit_event(app, token, name, payload):
    """Report a refused connection as 401, and a reply without an error as 200."""
    socket = socketio.test_client(app, auth={"token": token})
    if not socket.is_connected():
        return Result(401, "")
    reply = socket.emit(name, payload, callback=True) or {}
    socket.disconnect()
    return Result(reply["status"] if "error" in reply else 200, str(reply))
