import enum
import uuid
from datetime import date
from typing import Any

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from staytale.auth.models import Role, User
from staytale.campaigns.models import Campaign
from staytale.core.database import Base, CreationTime, UuidPrimaryKey
from staytale.profiles.models import Brand, CreatorProfile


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


class CollaborationAction(enum.StrEnum):
    ACCEPT = "accept"
    DECLINE = "decline"
    WITHDRAW = "withdraw"
    ISSUE_BRIEF = "issue_brief"
    REPLY = "reply"
    REQUEST_CHANGES = "request_changes"
    APPROVE = "approve"
    POST_CONTENT = "post_content"
    COMPLETE = "complete"
    CANCEL = "cancel"


class CollaborationSegment(enum.StrEnum):
    APPLICATIONS = "applications"
    REQUESTS = "requests"
    ACTIVE = "active"
    DONE = "done"


class BriefVersionKind(enum.StrEnum):
    BRIEF = "brief"
    REPLY = "reply"
    CHANGE_REQUEST = "change_request"


FINAL_STATES_SQL = str(tuple(map(str, FINAL_STATES)))
SEGMENT_SQL = (
    "CASE WHEN state = 'applied' THEN 'applications' WHEN state = 'requested' THEN 'requests' "
    f"WHEN state IN {FINAL_STATES_SQL} THEN 'done' ELSE 'active' END"
)


class CollaborationTransition(Base):
    """One performed action. The rows are append-only and make up the timeline."""

    __tablename__ = "collaboration_transitions"

    id: Mapped[int] = mapped_column(primary_key=True)
    collaboration_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("collaborations.id"), index=True)
    # Null for the application or request that created the collaboration.
    action: Mapped[CollaborationAction | None]
    # The state after the action.
    state: Mapped[CollaborationState]
    actor_user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str | None]
    created_at: Mapped[CreationTime]


class BriefVersion(Base):
    """One entry of the append-only brief history."""

    __tablename__ = "brief_versions"
    __table_args__ = (UniqueConstraint("collaboration_id", "sequence_number"),)

    id: Mapped[UuidPrimaryKey]
    collaboration_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("collaborations.id"))
    # Counts every entry, from 1.
    sequence_number: Mapped[int]
    # Counts briefs. A reply or change request carries the version that it refers to.
    version: Mapped[int]
    author_user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[BriefVersionKind]
    dos: Mapped[list[str]] = mapped_column(default=list)
    donts: Mapped[list[str]] = mapped_column(default=list)
    hashtags: Mapped[list[str]] = mapped_column(default=list)
    deadline: Mapped[date | None]
    travel_start: Mapped[date | None]
    travel_end: Mapped[date | None]
    content_plan: Mapped[str | None]
    comment: Mapped[str | None]
    created_at: Mapped[CreationTime]


class Collaboration(Base):
    __tablename__ = "collaborations"
    __table_args__ = (
        CheckConstraint("proposed_start <= proposed_end", name="date_order"),
        Index(
            "uq_collaborations_non_final",
            "creator_id",
            "campaign_id",
            unique=True,
            postgresql_where=text(f"state NOT IN {FINAL_STATES_SQL}"),
        ),
        Index(None, "campaign_id", "state", "created_at", "id"),
        Index(None, "creator_id", "segment", "updated_at", "id"),
        Index(None, "brand_id", "segment", "updated_at", "id", postgresql_include=["turn"]),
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
    segment: Mapped[str] = mapped_column(Computed(SEGMENT_SQL, persisted=True))
    # The side that acts next; null in a final state.
    turn: Mapped[Role | None]
    # The current brief's deadline, copied here for the list.
    deadline: Mapped[date | None]
    # The campaign's terms at the time of the application or request.
    terms: Mapped[dict[str, Any]] = mapped_column(JSONB)
    post_urls: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]

    campaign: Mapped[Campaign] = relationship()
    brand: Mapped[Brand] = relationship()
    creator: Mapped[User] = relationship()
    # None after the creator has deleted the account.
    creator_profile: Mapped[CreatorProfile | None] = relationship(
        primaryjoin="foreign(Collaboration.creator_id) == CreatorProfile.user_id", viewonly=True
    )
    transitions: Mapped[list[CollaborationTransition]] = relationship(
        order_by=CollaborationTransition.id
    )
    brief_versions: Mapped[list[BriefVersion]] = relationship(order_by=BriefVersion.sequence_number)
