"""Drives the chat API as one participant."""

import uuid
from dataclasses import dataclass

from flask.testing import FlaskClient
from flask_socketio import SocketIOTestClient

from staytale.auth.models import User


@dataclass
class Participant:
    user: User
    client: FlaskClient
    socket: SocketIOTestClient
    conversation_id: str

    def emit(self, event, **payload):
        """Return the event's reply."""
        payload = {"conversationId": self.conversation_id, **payload}
        return self.socket.emit(event, payload, callback=True)

    def send(self, text="Hello", **fields):
        return self.emit("message:send", **{"clientId": str(uuid.uuid4()), "text": text, **fields})

    def take_events(self, name):
        """Return the payloads of `name` received since the last call; discard other events."""
        return [event["args"][0] for event in self.socket.get_received() if event["name"] == name]

    def get_conversation(self):
        return self.client.get(f"/conversations/{self.conversation_id}").json

    def get_history(self, **query):
        path = f"/conversations/{self.conversation_id}/messages"
        return self.client.get(path, query_string=query).json

    def list_texts(self):
        return [message["text"] for message in self.get_history()["items"]]

    def list_inbox(self, **query):
        return self.client.get("/conversations", query_string=query).json["items"]

    def get_unread_count(self):
        return self.client.get("/conversations/unread-count").json["count"]
