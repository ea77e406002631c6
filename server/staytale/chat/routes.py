from uuid import UUID

from flask import Blueprint

from staytale.auth.access import Access
from staytale.auth.endpoint import define_endpoint
from staytale.auth.models import User
from staytale.chat import conversations, history, inbox
from staytale.chat.schemas import (
    AttachmentQuery,
    ConversationInput,
    ConversationPage,
    ConversationView,
    HistoryPage,
    HistoryQuery,
    InboxQuery,
    MessagePage,
    UnreadMessageCount,
)

blueprint = Blueprint("chat", __name__, url_prefix="/conversations")


@blueprint.post("")
@define_endpoint(Access.MEMBER)
def start_conversation(user: User, json: ConversationInput) -> ConversationView:
    """Find or create the conversation with a brand or creator."""
    return conversations.start_conversation(user, json)


@blueprint.get("")
@define_endpoint(Access.MEMBER)
def list_conversations(user: User, query: InboxQuery) -> ConversationPage:
    """List the inbox, most recent first."""
    return inbox.list_conversations(user, query)


@blueprint.get("/unread-count")
@define_endpoint(Access.MEMBER)
def count_unread_messages(user: User) -> UnreadMessageCount:
    """Count the unread messages of all conversations."""
    return inbox.count_unread_messages(user)


@blueprint.get("/<uuid:conversation_id>")
@define_endpoint(Access.MEMBER)
def get_conversation(user: User, conversation_id: UUID) -> ConversationView:
    """Get a conversation with its pinned collaboration and any send restriction."""
    return inbox.get_conversation(user, conversation_id)


@blueprint.get("/<uuid:conversation_id>/messages")
@define_endpoint(Access.MEMBER)
def list_messages(user: User, conversation_id: UUID, query: HistoryQuery) -> HistoryPage:
    """Page through history backwards, or catch up forwards."""
    return history.list_messages(user, conversation_id, query)


@blueprint.get("/<uuid:conversation_id>/attachments")
@define_endpoint(Access.MEMBER)
def list_attachments(user: User, conversation_id: UUID, query: AttachmentQuery) -> MessagePage:
    """List the messages that have a photo or document, newest first."""
    return history.list_attachments(user, conversation_id, query)
