"""The Socket.IO server and server-to-client events."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO
from pydantic import BaseModel
from redis import Redis, RedisError
from socketio import Manager, RedisManager

from staytale.core.config import Settings
from staytale.core.database import run_after_commit
from staytale.core.logs import log_exception

MAX_PACKET_BYTES = 64 * 1024
REDIS_OPTIONS: dict[str, Any] = {"socket_connect_timeout": 2, "socket_timeout": 2}
RESUBSCRIBE_DELAY_SECONDS = 1

socketio = SocketIO()


class LocalManager(Manager):  # type: ignore[misc]
    """Disconnects the members of a room when it closes, which is how sessions are revoked."""

    def close_room(self, room: str | None, namespace: str) -> None:
        for sid, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(sid, namespace=namespace, ignore_queue=True)


class SharedManager(RedisManager, LocalManager):  # type: ignore[misc]
    """Relays events and room closures through Redis to the LocalManager of every process."""

    def _listen(self) -> Iterator[bytes]:
        """Implement PubSubManager's subscription hook, so that clients catch up after an outage.

        Redis keeps no events for an absent subscriber. The app fetches what it has missed whenever
        it connects, so this process disconnects its own clients once it has subscribed again.
        """
        redis = Redis.from_url(self.redis_url, **self.redis_options)
        is_first_attempt = True
        while True:
            try:
                with redis.pubsub() as pubsub:
                    pubsub.subscribe(self.channel)
                    for message in pubsub.listen():  # type: ignore[no-untyped-call]
                        if message["type"] == "message":
                            yield message["data"]
                        elif not is_first_attempt:
                            # The room None holds every client.
                            LocalManager.close_room(self, None, "/")
                        is_first_attempt = False
            except RedisError as error:
                log_exception("redis_subscription_failed", error)
                is_first_attempt = False
                socketio.sleep(RESUBSCRIBE_DELAY_SECONDS)


def init_realtime(app: Flask, settings: Settings) -> None:
    options: dict[str, Any] = {
        "async_mode": "gevent",
        # One client's events are handled in the order in which they arrive.
        "async_handlers": False,
        # Without long polling, several workers need no sticky routing.
        "transports": ["websocket"],
        "max_http_buffer_size": MAX_PACKET_BYTES,
        "cors_allowed_origins": [settings.public_url, *settings.extra_socket_origins],
        "client_manager": (
            SharedManager(settings.redis_url, channel="staytale", redis_options=REDIS_OPTIONS)
            if settings.redis_url
            else LocalManager()
        ),
    }
    socketio.init_app(app, **options)


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_to_users(user_ids: list[UUID], event: str, payload: BaseModel) -> None:
    """Send an event to every connected device of the users, after the commit."""
    rooms: Any = [get_user_room(user_id) for user_id in user_ids]
    data = payload.model_dump(mode="json")
    run_after_commit(lambda: socketio.emit(event, data, to=rooms))
