"""The client-to-server socket events."""

from flask_socketio import emit, join_room

from staytale.auth.access import Access
from staytale.auth.events import socket_event
from staytale.auth.models import User
from staytale.chat import messages
from staytale.chat.membership import check_can_send, get_conversation_room, get_membership
from staytale.chat.schemas import (
    ConversationEventInput,
    MessageAckEvent,
    MessageInput,
    ReadInput,
    TypingEvent,
)
from staytale.core.config import get_settings
from staytale.core.database import run_after_commit
from staytale.core.rate_limits import consume_rate_limit


@socket_event("join", Access.MEMBER, is_read_only=True)
def join_conversation(user: User, payload: ConversationEventInput) -> None:
    get_membership(user, payload.conversation_id)
    join_room(get_conversation_room(payload.conversation_id))


@socket_event("message:send", Access.MEMBER)
def send_message(user: User, payload: MessageInput) -> None:
    consume_rate_limit(f"{get_settings().writes_per_minute}/minute", f"message:{user.id}")
    message = messages.send_message(user, payload)
    ack = MessageAckEvent(client_id=message.client_id, id=message.id, message=message)
    run_after_commit(lambda: emit("message:ack", ack.model_dump(mode="json")))


@socket_event("read", Access.MEMBER)
def mark_read(user: User, payload: ReadInput) -> None:
    messages.mark_read(user, payload)


@socket_event("typing", Access.MEMBER, is_read_only=True)
def relay_typing(user: User, payload: ConversationEventInput) -> None:
    check_can_send(get_membership(user, payload.conversation_id).send_restriction)
    event = TypingEvent(conversation_id=payload.conversation_id, typing_user_id=user.id)
    room = get_conversation_room(payload.conversation_id)
    run_after_commit(
        lambda: emit("typing", event.model_dump(mode="json"), to=room, include_self=False)
    )
