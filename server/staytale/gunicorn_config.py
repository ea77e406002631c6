"""The production entry point: `gunicorn -c python:staytale.gunicorn_config`."""

import os
from typing import Any

import gevent

from staytale.core.config import load_settings

SHUTDOWN_POLL_SECONDS = 0.5

wsgi_app = "staytale.app:create_server_app()"
bind = f"127.0.0.1:{os.environ.get('PORT', '8000')}"
worker_class = "gevent"
worker_connections = 10_000
graceful_timeout = 20
# A shutdown waits this long for idle connections.
keepalive = 5
loglevel = "warning"
control_socket_disable = True


def on_starting(arbiter: Any) -> None:
    """Refuse invalid settings once, before any worker starts."""
    os.environ["WEB_CONCURRENCY"] = str(arbiter.cfg.workers)
    load_settings()


def post_worker_init(worker: Any) -> None:
    gevent.spawn(close_sockets_on_shutdown, worker)


def close_sockets_on_shutdown(worker: Any) -> None:
    """Close WebSockets, which never finish by themselves; clients reconnect to another worker."""
    # Imported here because psycopg must be imported after the worker has patched in gevent.
    from staytale.core.realtime import socketio

    while worker.alive:
        gevent.sleep(SHUTDOWN_POLL_SECONDS)
    socketio.server.eio.disconnect()  # type: ignore[attr-defined]
