"""Clients for a server process, over real HTTP and WebSocket connections."""

import queue
import uuid
from collections import defaultdict

import requests
import socketio

TIMEOUT_SECONDS = 30


class HttpClient(requests.Session):
    def __init__(self, base_url, token=None):
        super().__init__()
        self.base_url = base_url
        if token:
            self.headers["Authorization"] = f"Bearer {token}"

    def request(self, method, url, **options):
        return super().request(method, self.base_url + url, timeout=TIMEOUT_SECONDS, **options)


class SocketClient:
    def __init__(self, base_url, token):
        self.events = defaultdict(queue.Queue)
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, payload=None: self.events[name].put(payload))
        self.client.connect(
            base_url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    def send_message(self, conversation_id, text):
        """Return the event's reply, which is empty if the message was stored."""
        payload = {"conversationId": conversation_id, "clientId": str(uuid.uuid4()), "text": text}
        return self.client.call("message:send", payload, timeout=TIMEOUT_SECONDS)

    def wait_for_event(self, name):
        return self.events[name].get(timeout=TIMEOUT_SECONDS)

    def is_disconnected(self):
        return not self.client.connected


class LiveConversation:
    """A conversation whose creator and brand are each connected to a server process."""

    def __init__(self, brand, creator_server, creator_token, brand_server, brand_token):
        self.creator_http = HttpClient(creator_server.url, creator_token)
        self.brand_http = HttpClient(brand_server.url, brand_token)
        self.creator_socket = SocketClient(creator_server.url, creator_token)
        self.brand_socket = SocketClient(brand_server.url, brand_token)
        response = self.creator_http.post("/conversations", json={"brandId": str(brand.id)})
        self.id = response.json()["id"]

    def send_as_creator(self, text):
        return self.creator_socket.send_message(self.id, text)

    def list_stored_texts(self):
        page = self.brand_http.get(f"/conversations/{self.id}/messages").json()
        return [message["text"] for message in page["items"]]

    def close(self):
        self.creator_socket.client.disconnect()
        self.brand_socket.client.disconnect()
