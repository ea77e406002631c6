"""Stores messages and read markers, and announces them after the commit."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, case, func, select, update
from sqlalchemy.dialects.postgresql import insert

from staytale.auth.models import User
from staytale.chat.history import SELECT_MESSAGES, build_attachment_view, build_message_view
from staytale.chat.membership import check_can_send, lock_membership
from staytale.chat.models import Conversation, ConversationMember, Message
from staytale.chat.schemas import (
    AttachmentView,
    MessageInput,
    MessageView,
    ReadEvent,
    ReadInput,
)
from staytale.core.clock import get_now
from staytale.core.database import db, run_after_commit
from staytale.core.errors import ApiError, ConflictError
from staytale.core.pagination import AnyRow
from staytale.core.realtime import emit_to_users, socketio
from staytale.notifications.models import NotificationTarget, NotificationType
from staytale.notifications.service import create_notification, mark_target_read
from staytale.uploads.models import UploadKind
from staytale.uploads.service import get_own_upload

SELECT_SENT_MESSAGE = SELECT_MESSAGES.where(
    Message.sender_user_id == bindparam("sender_user_id"),
    Message.client_id == bindparam("client_id"),
)

# One round trip stores the message and updates its conversation and both members.
NEW_MESSAGE = (
    insert(Message)
    .values({column: bindparam(f"message_{column.name}") for column in Message.__table__.columns})
    .on_conflict_do_nothing(index_elements=["sender_user_id", "client_id"])
    .returning(
        Message.conversation_id, Message.sequence_number, Message.sender_user_id, Message.created_at
    )
    .cte("new_message")
)
ADVANCE_CONVERSATION = (
    update(Conversation)
    .where(Conversation.id == NEW_MESSAGE.c.conversation_id)
    .values(last_sequence_number=NEW_MESSAGE.c.sequence_number)
    .cte("advanced_conversation")
)
STORE_MESSAGE = (
    update(ConversationMember)
    .where(ConversationMember.conversation_id == NEW_MESSAGE.c.conversation_id)
    .values(
        listed_at=NEW_MESSAGE.c.created_at,
        unread_count=ConversationMember.unread_count
        + case((ConversationMember.user_id == NEW_MESSAGE.c.sender_user_id, 0), else_=1),
    )
    .add_cte(ADVANCE_CONVERSATION)
)

NEW_READ_MARKER = func.greatest(
    ConversationMember.last_read_sequence_number, bindparam("read_sequence_number")
)
MOVE_READ_MARKER = (
    update(ConversationMember)
    .filter_by(conversation_id=bindparam("read_conversation_id"), user_id=bindparam("reader_id"))
    .values(
        last_read_sequence_number=NEW_READ_MARKER,
        unread_count=select(func.count())
        .where(
            Message.conversation_id == bindparam("read_conversation_id"),
            Message.sequence_number > NEW_READ_MARKER,
            Message.sender_user_id != bindparam("reader_id"),
        )
        .scalar_subquery(),
    )
    .returning(ConversationMember.last_read_sequence_number, ConversationMember.unread_count)
)


def find_sent_message(user: User, client_id: UUID) -> MessageView | None:
    parameters = {"sender_user_id": user.id, "client_id": client_id}
    row = db.session.connection().execute(SELECT_SENT_MESSAGE, parameters).first()
    return build_message_view(row) if row else None


def get_attachment(user: User, data: MessageInput) -> AttachmentView | None:
    if data.attachment is None:
        return None
    upload = get_own_upload(user, data.attachment.storage_key, "attachment.storageKey")
    return build_attachment_view(upload)


def store_message(message: MessageView) -> None:
    """Raise ConflictError for a repeated client_id. The caller holds the conversation's lock."""
    values = {
        **vars(message),
        "has_attachment": message.attachment is not None,
        "attachment_key": message.attachment.storage_key if message.attachment else None,
    }
    parameters = {f"message_{column.name}": values[column.name] for column in Message.__table__.c}
    if db.session.connection().execute(STORE_MESSAGE, parameters).rowcount == 0:
        raise ConflictError()


def format_preview(message: MessageView) -> str:
    if message.text or message.attachment is None:
        return message.text
    return "Sent a photo" if message.attachment.kind is UploadKind.IMAGE else "Sent a document"


def create_message(user: User, data: MessageInput, membership: AnyRow) -> MessageView:
    check_can_send(membership.send_restriction)
    message = MessageView(
        id=uuid4(),
        conversation_id=data.conversation_id,
        sender_user_id=user.id,
        client_id=data.client_id,
        sequence_number=membership.last_sequence_number + 1,
        text=data.text,
        attachment=get_attachment(user, data),
        is_attachment_removed=False,
        created_at=get_now(),
    )
    store_message(message)
    emit_to_users([membership.peer_user_id, user.id], "message:new", message)
    # An emit only queues its packet. Yielding sends it before the notification and the ack.
    run_after_commit(socketio.sleep)
    create_notification(
        user_id=membership.peer_user_id,
        actor_id=user.id,
        notification_type=NotificationType.MESSAGE,
        target_type=NotificationTarget.CONVERSATION,
        ref_id=data.conversation_id,
        title=membership.member_name,
        body=format_preview(message),
    )
    return message


def send_message(user: User, data: MessageInput) -> MessageView:
    """Store the message, or return the stored one if `user` has already sent data.client_id."""
    membership = lock_membership(user, data.conversation_id)
    try:
        return create_message(user, data, membership)
    except ApiError:
        # A stored message is acknowledged again even if it could no longer be sent.
        if original := find_sent_message(user, data.client_id):
            return original
        raise


def mark_read(user: User, data: ReadInput) -> None:
    """Move the user's read marker forwards, at most to the conversation's last message."""
    membership = lock_membership(user, data.conversation_id)
    parameters = {
        "read_conversation_id": data.conversation_id,
        "reader_id": user.id,
        "read_sequence_number": min(data.sequence_number, membership.last_sequence_number),
    }
    member = db.session.connection().execute(MOVE_READ_MARKER, parameters).one()
    if member.unread_count == 0:
        mark_target_read(user, data.conversation_id)
    event = ReadEvent(
        conversation_id=data.conversation_id,
        reader_user_id=user.id,
        sequence_number=member.last_read_sequence_number,
    )
    emit_to_users([membership.peer_user_id, user.id], "read", event)
