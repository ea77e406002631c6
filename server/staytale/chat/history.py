"""Reads stored messages."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from staytale.auth.models import User
from staytale.chat.membership import (
    IS_PEER_MEMBER,
    IS_REQUESTED_MEMBER,
    PeerMember,
    fetch_member_row,
    get_membership,
)
from staytale.chat.models import Conversation, ConversationMember, Message
from staytale.chat.schemas import (
    AttachmentQuery,
    AttachmentView,
    HistoryPage,
    HistoryQuery,
    MessagePage,
    MessageView,
)
from staytale.core.database import db
from staytale.core.pagination import AnyRow, PagedStatement
from staytale.uploads.models import Upload, UploadKind
from staytale.uploads.schemas import build_upload_view

# build_message_view reads these; they need Upload outer-joined to Message.
MESSAGE_COLUMNS = (
    Message.id,
    Message.conversation_id,
    Message.sender_user_id,
    Message.client_id,
    Message.sequence_number,
    Message.text,
    Message.has_attachment,
    Message.created_at,
    Upload.storage_key,
    Upload.kind,
    Upload.name,
    Upload.mime,
    Upload.bytes,
    Upload.width,
    Upload.height,
)
SELECT_MESSAGES = select(*MESSAGE_COLUMNS).outerjoin_from(Message, Upload)
SELECT_MESSAGE_RANGE = SELECT_MESSAGES.where(
    Message.conversation_id == bindparam("conversation_id"),
    Message.sequence_number.between(bindparam("first"), bindparam("last")),
).order_by(Message.sequence_number)
ATTACHMENT_PAGES = PagedStatement(
    SELECT_MESSAGES.where(
        Message.conversation_id == bindparam("conversation_id"),
        Message.attachment_key.is_not(None),
        Upload.kind.in_(bindparam("kinds")),
    ),
    [Message.sequence_number],
    descending=True,
)
SELECT_POSITIONS = (
    select(
        Conversation.last_sequence_number,
        ConversationMember.last_read_sequence_number,
        PeerMember.last_read_sequence_number.label("peer_last_read_sequence_number"),
    )
    .join_from(ConversationMember, Conversation)
    .join(PeerMember, IS_PEER_MEMBER)
    .where(IS_REQUESTED_MEMBER)
)


def build_attachment_view(upload: Any) -> AttachmentView:
    """`upload` is an Upload or a row with its columns."""
    view = build_upload_view(upload)
    return AttachmentView(**vars(view), url=view.signed_url)


def build_message_view(row: AnyRow) -> MessageView:
    return MessageView(
        id=row.id,
        conversation_id=row.conversation_id,
        sender_user_id=row.sender_user_id,
        client_id=row.client_id,
        sequence_number=row.sequence_number,
        text=row.text,
        attachment=build_attachment_view(row) if row.storage_key else None,
        is_attachment_removed=row.has_attachment and row.storage_key is None,
        created_at=row.created_at,
    )


def list_messages(user: User, conversation_id: UUID, query: HistoryQuery) -> HistoryPage:
    positions = fetch_member_row(SELECT_POSITIONS, user, conversation_id)
    # Sequence numbers are gapless, so a page is a range of them.
    lowest = (query.after or 0) + 1
    highest = positions.last_sequence_number
    if query.before is not None:
        highest = min(highest, query.before - 1)
    if query.after is None:
        first, last = max(lowest, highest - query.limit + 1), highest
        next_cursor = str(first) if first > lowest else None
    else:
        first, last = lowest, min(highest, query.after + query.limit)
        next_cursor = str(last) if last < highest else None

    parameters = {"conversation_id": conversation_id, "first": first, "last": last}
    rows = db.session.connection().execute(SELECT_MESSAGE_RANGE, parameters)
    return HistoryPage(
        items=[build_message_view(row) for row in rows],
        next_cursor=next_cursor,
        last_read_sequence_number=positions.last_read_sequence_number,
        peer_last_read_sequence_number=positions.peer_last_read_sequence_number,
    )


def list_attachments(user: User, conversation_id: UUID, query: AttachmentQuery) -> MessagePage:
    get_membership(user, conversation_id)
    kinds = [query.kind] if query.kind else list(UploadKind)
    rows, next_cursor = ATTACHMENT_PAGES.fetch_page(
        query, conversation_id=conversation_id, kinds=kinds
    )
    return MessagePage(items=[build_message_view(row) for row in rows], next_cursor=next_cursor)
