import enum
import uuid
from datetime import datetime, timedelta

from authlib.oauth2.rfc6749 import AuthorizationCodeMixin
from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from staytale.core.database import Base, CreationTime, UuidPrimaryKey

RESUBMISSION_DELAY = timedelta(days=30)


class Role(enum.StrEnum):
    CREATOR = "creator"
    BRAND = "brand"
    REVIEWER = "reviewer"


class AccountStatus(enum.StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUSPENDED = "suspended"


class Theme(enum.StrEnum):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


class User(Base):
    """A deleted user keeps an anonymous row, which the other side's history references."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("(email IS NULL) = (deleted_at IS NOT NULL)", name="email_until_deleted"),
        Index("ix_users_suspended_ids", "id", postgresql_where=text("status = 'suspended'")),
        Index(
            "ix_users_review_queue",
            "role",
            "submitted_at",
            "id",
            postgresql_where=text("status = 'pending' AND deleted_at IS NULL"),
        ),
        Index(
            "ix_users_suspended",
            "suspended_at",
            "id",
            postgresql_where=text("suspended_at IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    auth_subject: Mapped[str] = mapped_column(unique=True, default=lambda: uuid.uuid4().hex)
    email: Mapped[str | None] = mapped_column(unique=True)
    # Set on deletion of a suspended or recently rejected account, to refuse a new sign-up.
    email_hash: Mapped[str | None] = mapped_column(index=True)
    # role and submitted_at are null until onboarding is submitted.
    role: Mapped[Role | None]
    submitted_at: Mapped[datetime | None]
    status: Mapped[AccountStatus] = mapped_column(default=AccountStatus.PENDING)
    rejected_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    reviewer_note: Mapped[str | None]
    theme: Mapped[Theme] = mapped_column(default=Theme.SYSTEM)
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]

    @property
    def is_active(self) -> bool:
        return self.status is AccountStatus.APPROVED and self.deleted_at is None


class AuthSession(Base):
    """One issued token. Deleting the row revokes the token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()


class EmailCode(Base):
    """A six-digit code sent to an address. Its random id identifies the sign-in attempt."""

    __tablename__ = "email_codes"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class AuthorizationCode(Base, AuthorizationCodeMixin):
    """An OAuth authorization code, which the app exchanges for a token."""

    __tablename__ = "authorization_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    redirect_uri: Mapped[str]
    code_challenge: Mapped[str]
    code_challenge_method: Mapped[str]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()

    def get_redirect_uri(self) -> str:
        return self.redirect_uri

    def get_scope(self) -> str:
        return ""
