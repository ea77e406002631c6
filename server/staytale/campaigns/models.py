import enum
import uuid
from datetime import date, datetime
from typing import Any

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from staytale.core.database import Base, CreationTime, UuidPrimaryKey, create_enum_type
from staytale.profiles.models import Brand, Platform
from staytale.uploads.models import UploadReference


class Service(enum.StrEnum):
    STAY = "stay"
    DINING = "dining"
    EXPERIENCE = "experience"


class ContentFormat(enum.StrEnum):
    POST = "post"
    REEL = "reel"
    STORY = "story"
    VIDEO = "video"
    SHORT = "short"


class UsageRights(enum.StrEnum):
    NONE = "none"
    ORGANIC = "organic"
    PAID = "paid"


class CampaignState(enum.StrEnum):
    DRAFT = "draft"
    OPEN = "open"
    CLOSED = "closed"


class Campaign(Base):
    """A draft needs only a title, so the destination and dates are nullable."""

    __tablename__ = "campaigns"
    __table_args__ = (
        CheckConstraint("slots_used BETWEEN 0 AND slots", name="slots_used_within_slots"),
        CheckConstraint("start_date <= end_date", name="date_order"),
        CheckConstraint(
            "state <> 'open' OR "
            "num_nulls(destination_city, country, start_date, end_date, published_at) = 0",
            name="complete_when_open",
        ),
        Index(None, "brand_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    brand_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("brands.id"))
    title: Mapped[str]
    offer: Mapped[str] = mapped_column(default="")
    services: Mapped[list[Service]] = mapped_column(
        ARRAY(create_enum_type(Service, has_constraint=False)), default=list
    )
    destination_city: Mapped[str | None]
    country: Mapped[str | None]
    platforms: Mapped[list[Platform]] = mapped_column(
        ARRAY(create_enum_type(Platform, has_constraint=False)), default=list
    )
    # Each item is {"platform": Platform, "format": ContentFormat, "count": int}.
    deliverables: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    dos: Mapped[list[str]] = mapped_column(default=list)
    donts: Mapped[list[str]] = mapped_column(default=list)
    hashtags: Mapped[list[str]] = mapped_column(default=list)
    min_followers: Mapped[int] = mapped_column(default=0)
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    slots: Mapped[int] = mapped_column(default=1)
    slots_used: Mapped[int] = mapped_column(default=0)
    guest_count: Mapped[int | None]
    excluded_costs: Mapped[str | None]
    usage_rights: Mapped[UsageRights | None]
    cover_key: Mapped[UploadReference]
    state: Mapped[CampaignState] = mapped_column(default=CampaignState.DRAFT)
    created_at: Mapped[CreationTime]
    published_at: Mapped[datetime | None]

    brand: Mapped[Brand] = relationship()
