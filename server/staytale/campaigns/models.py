import enum
import uuid
from datetime import date, datetime
from typing import Any

from sqlalchemy import CheckConstraint, Connection, ForeignKey, Index, event, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from staytale.campaigns.destinations import record_publication
from staytale.campaigns.masks import create_mask_column
from staytale.core.database import Base, CreationTime, UuidPrimaryKey, create_enum_type
from staytale.core.place_names import build_destination_key
from staytale.profiles.models import Brand, Platform
from staytale.uploads.models import UploadReference
from staytale.uploads.schemas import Image, build_image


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


FORMATS_BY_PLATFORM = {
    Platform.INSTAGRAM: [ContentFormat.REEL, ContentFormat.POST, ContentFormat.STORY],
    Platform.TIKTOK: [ContentFormat.VIDEO, ContentFormat.POST, ContentFormat.STORY],
    Platform.YOUTUBE: [ContentFormat.VIDEO, ContentFormat.SHORT],
}

FILTERED_COLUMNS = (
    "id",
    "brand_id",
    "destination_key",
    "country",
    "service_mask",
    "platform_mask",
    "start_date",
    "end_date",
    "published_at",
    "min_followers",
    "slots",
    "slots_used",
)


def create_search_index(name: str, *key_columns: str) -> Index:
    """Index open campaigns with every column that Discover filters on, for index-only scans."""
    return Index(
        f"ix_campaigns_open_by_{name}",
        *key_columns,
        postgresql_include=[column for column in FILTERED_COLUMNS if column not in key_columns],
        postgresql_where=text("state = 'open'"),
    )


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
        create_search_index("newest", "published_at", "id", "end_date"),
        create_search_index("start", "start_date", "id", "end_date"),
        create_search_index("end", "end_date", "id"),
        create_search_index("city", "destination_key", "end_date", "start_date", "id"),
        create_search_index(
            "city_and_masks", "destination_key", "service_mask", "platform_mask", "end_date"
        ),
        create_search_index("masks", "service_mask", "platform_mask", "end_date", "start_date"),
        create_search_index("country", "country", "end_date", "start_date"),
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
    # Set by index_destination once the campaign is published.
    destination_key: Mapped[str | None] = mapped_column(ForeignKey("destinations.key"))
    platforms: Mapped[list[Platform]] = mapped_column(
        ARRAY(create_enum_type(Platform, has_constraint=False)), default=list
    )
    service_mask: Mapped[int] = mapped_column(create_mask_column("services", Service))
    platform_mask: Mapped[int] = mapped_column(create_mask_column("platforms", Platform))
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

    @property
    def cover(self) -> Image | None:
        return build_image(self.cover_key)

    def has_ended(self, today: date) -> bool:
        return self.end_date is not None and self.end_date < today


@event.listens_for(Campaign, "before_insert")
@event.listens_for(Campaign, "before_update")
def index_destination(_mapper: object, connection: Connection, campaign: Campaign) -> None:
    """Keep destination_key and the destinations table in step with a published campaign."""
    city, country = campaign.destination_city, campaign.country
    if campaign.published_at is None or not city or not country:
        campaign.destination_key = None
    elif campaign.destination_key != (key := build_destination_key(city, country)):
        record_publication(connection, city, country)
        campaign.destination_key = key
