import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from staytale.core.clock import get_now
from staytale.core.database import Base, CreationTime, UuidPrimaryKey

UNREAD_MESSAGE_CONDITION = text("type = 'message' AND NOT read")


class NotificationType(enum.StrEnum):
    NEW_BRIEF = "new_brief"
    MESSAGE = "message"
    DECISION = "decision"
    REQUEST = "request"


class NotificationTarget(enum.StrEnum):
    """The kind of record that ref_id identifies."""

    CONVERSATION = "conversation"
    COLLABORATION = "collaboration"
    ACCOUNT = "account"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT read")),
        Index(
            "uq_notifications_unread_message",
            "user_id",
            "ref_id",
            unique=True,
            postgresql_where=UNREAD_MESSAGE_CONDITION,
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    # The user whom title and body name; deleting that account deletes the row.
    actor_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    type: Mapped[NotificationType]
    target_type: Mapped[NotificationTarget]
    ref_id: Mapped[uuid.UUID]
    title: Mapped[str]
    body: Mapped[str]
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class PendingEmail(Base):
    """An email that the SMTP server has not accepted yet."""

    __tablename__ = "pending_emails"

    id: Mapped[int] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    subject: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[CreationTime]
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now)
