import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from staytale.core.database import Base, CreationTime, UuidPrimaryKey
from staytale.uploads.models import UploadReference

OPEN_REPORT_CONDITION = text("resolved_at IS NULL")


class ReportTarget(enum.StrEnum):
    CAMPAIGN = "campaign"
    BRAND = "brand"
    CREATOR = "creator"
    MESSAGE = "message"


class ReportReason(enum.StrEnum):
    SCAM = "scam"
    MISLEADING = "misleading"
    HARASSMENT = "harassment"
    INAPPROPRIATE = "inappropriate"
    SPAM = "spam"
    OTHER = "other"


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index("ix_reports_queue", "created_at", "id", postgresql_where=OPEN_REPORT_CONDITION),
        Index(
            "uq_reports_open",
            "reporter_id",
            "target_id",
            unique=True,
            postgresql_where=OPEN_REPORT_CONDITION,
        ),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reported_user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    target_type: Mapped[ReportTarget]
    target_id: Mapped[uuid.UUID]
    reason: Mapped[ReportReason]
    comment: Mapped[str]
    # The target's text and file at the time of the report; later edits do not change them.
    content_text: Mapped[str]
    content_key: Mapped[UploadReference]
    created_at: Mapped[CreationTime]
    resolved_at: Mapped[datetime | None]


class DecisionType(enum.StrEnum):
    APPROVED = "approved"
    REJECTED = "rejected"
    SOCIAL_PROFILE_VERIFIED = "social_profile_verified"
    SOCIAL_PROFILE_DECLINED = "social_profile_declined"
    REPORT_DISMISSED = "report_dismissed"
    SUSPENDED = "suspended"
    REINSTATED = "reinstated"


class Decision(Base):
    """What a reviewer decided about an account, and when."""

    __tablename__ = "decisions"
    __table_args__ = (Index(None, "user_id", "created_at"), Index(None, "created_at", "id"))

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    reviewer_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[DecisionType]
    note: Mapped[str | None]
    # The id of the report or social profile, for a decision about one.
    ref_id: Mapped[uuid.UUID | None]
    created_at: Mapped[CreationTime]
