import enum
import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from staytale.auth.models import User
from staytale.core.database import Base, CreationTime, UuidPrimaryKey
from staytale.uploads.models import UploadReference


class Platform(enum.StrEnum):
    INSTAGRAM = "instagram"
    TIKTOK = "tiktok"
    YOUTUBE = "youtube"


PLATFORM_NAMES = {
    Platform.INSTAGRAM: "Instagram",
    Platform.TIKTOK: "TikTok",
    Platform.YOUTUBE: "YouTube",
}


def format_platforms(platforms: list[Platform]) -> str:
    """Format `platforms` as alternatives: "Instagram, TikTok or YouTube"."""
    names = [PLATFORM_NAMES[platform] for platform in platforms]
    if len(names) < 2:
        return "".join(names)
    return f"{', '.join(names[:-1])} or {names[-1]}"


class BrandType(enum.StrEnum):
    HOTEL = "hotel"
    RESTAURANT = "restaurant"
    TOUR_OPERATOR = "tour_operator"
    TRAVEL_BRAND = "travel_brand"


class SocialProfile(Base):
    __tablename__ = "social_profiles"
    __table_args__ = (
        UniqueConstraint("user_id", "platform"),
        CheckConstraint("followers >= 0", name="followers_not_negative"),
        Index(
            "ix_social_profiles_review_queue",
            "changed_at",
            "id",
            postgresql_where=text("verified_at IS NULL AND declined_at IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("creator_profiles.user_id", ondelete="CASCADE")
    )
    platform: Mapped[Platform]
    handle: Mapped[str]
    url: Mapped[str]
    followers: Mapped[int]
    verified_at: Mapped[datetime | None]
    # Set when a reviewer could not verify the current values.
    declined_at: Mapped[datetime | None]
    changed_at: Mapped[CreationTime]
    # The last verified values, which reviewers compare with a change.
    previous_handle: Mapped[str | None]
    previous_followers: Mapped[int | None]


class CreatorProfile(Base):
    """Deleting the account deletes this row."""

    __tablename__ = "creator_profiles"

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    display_name: Mapped[str]
    bio: Mapped[str]
    home_country: Mapped[str]
    avatar_key: Mapped[UploadReference]

    user: Mapped[User] = relationship()
    social_profiles: Mapped[list[SocialProfile]] = relationship(
        cascade="all, delete-orphan", order_by=SocialProfile.platform
    )


class Brand(Base):
    """Deleting the account blanks this row, which the creators' history references."""

    __tablename__ = "brands"
    __table_args__ = (CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinate_pair"),)

    id: Mapped[UuidPrimaryKey]
    owner_user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    name: Mapped[str]
    type: Mapped[BrandType]
    city: Mapped[str]
    country: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    description: Mapped[str]
    logo_key: Mapped[UploadReference]
    is_deleted: Mapped[bool] = mapped_column(default=False)

    owner: Mapped[User] = relationship()


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id"), primary_key=True, index=True
    )
    created_at: Mapped[CreationTime]
