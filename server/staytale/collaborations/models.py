import enum
import uuid
from datetime import date
from typing import Any

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from staytale.campaigns.models import Campaign
from staytale.core.database import Base, CreationTime, UuidPrimaryKey
from staytale.profiles.models import Brand


class CollaborationOrigin(enum.StrEnum):
    APPLICATION = "application"
    REQUEST = "request"


class CollaborationState(enum.StrEnum):
    APPLIED = "applied"
    REQUESTED = "requested"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"
    ACCEPTED = "accepted"
    BRIEFED = "briefed"
    IN_REVISION = "in_revision"
    APPROVED = "approved"
    CONTENT_POSTED = "content_posted"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


FINAL_STATES = (
    CollaborationState.DECLINED,
    CollaborationState.WITHDRAWN,
    CollaborationState.COMPLETED,
    CollaborationState.CANCELLED,
)


class Collaboration(Base):
    __tablename__ = "collaborations"
    __table_args__ = (
        CheckConstraint("proposed_start <= proposed_end", name="date_order"),
        Index(
            "uq_collaborations_non_final",
            "creator_id",
            "campaign_id",
            unique=True,
            postgresql_where=text(f"state NOT IN {tuple(map(str, FINAL_STATES))}"),
        ),
        Index(None, "campaign_id", "state"),
    )

    id: Mapped[UuidPrimaryKey]
    campaign_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("campaigns.id"))
    creator_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    brand_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("brands.id"))
    origin: Mapped[CollaborationOrigin]
    message: Mapped[str]
    proposed_start: Mapped[date | None]
    proposed_end: Mapped[date | None]
    state: Mapped[CollaborationState]
    # The campaign's terms at the time of the application or request.
    terms: Mapped[dict[str, Any]] = mapped_column(JSONB)
    post_urls: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]

    campaign: Mapped[Campaign] = relationship()
    brand: Mapped[Brand] = relationship()
