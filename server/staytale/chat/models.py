import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from staytale.core.database import Base, CreationTime, UuidPrimaryKey
from staytale.uploads.models import UploadReference


class Conversation(Base):
    """Its row lock serializes the writes to its messages and members."""

    __tablename__ = "conversations"
    __table_args__ = (UniqueConstraint("creator_id", "brand_id"),)

    id: Mapped[UuidPrimaryKey]
    creator_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    brand_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("brands.id"))
    collaboration_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("collaborations.id"))
    last_sequence_number: Mapped[int] = mapped_column(default=0)


class ConversationMember(Base):
    """One participant's side of a conversation; each conversation has two."""

    __tablename__ = "conversation_members"
    __table_args__ = (
        CheckConstraint("unread_count >= 0", name="unread_count_not_negative"),
        Index("ix_conversation_members_inbox", "user_id", "listed_at", "conversation_id"),
        Index(
            "ix_conversation_members_unread", "user_id", postgresql_where=text("unread_count > 0")
        ),
    )

    conversation_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    peer_user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    last_read_sequence_number: Mapped[int] = mapped_column(default=0)
    # The peer's messages after last_read_sequence_number, stored so the inbox need not count them.
    unread_count: Mapped[int] = mapped_column(default=0)
    # The inbox's sort key. Null until this member opens the conversation or it has a message.
    listed_at: Mapped[datetime | None]


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        UniqueConstraint("sender_user_id", "client_id"),
        CheckConstraint("text <> '' OR has_attachment", name="text_or_attachment"),
        Index(
            "ix_messages_attachments",
            "conversation_id",
            "sequence_number",
            postgresql_where=text("attachment_key IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    conversation_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sequence_number: Mapped[int]
    sender_user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[uuid.UUID]
    text: Mapped[str]
    # Stays true when erasing the upload sets attachment_key to null.
    has_attachment: Mapped[bool]
    attachment_key: Mapped[UploadReference]
    created_at: Mapped[CreationTime]
