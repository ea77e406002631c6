"""The creator and the brand as other features embed them."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Bundle

from staytale.core.schemas import ViewModel
from staytale.profiles.models import Brand, BrandType, Platform
from staytale.uploads.schemas import Image, build_image

DELETED_ACCOUNT_NAME = "Deleted account"
# What build_brand_summary reads. Lists select it, because ORM objects cost more than the query.
BRAND_COLUMNS: Bundle[Any] = Bundle(
    "brand",
    Brand.id,
    Brand.owner_user_id,
    Brand.name,
    Brand.type,
    Brand.city,
    Brand.country,
    Brand.logo_key,
    Brand.is_deleted,
)


class SocialProfileView(ViewModel):
    id: UUID
    platform: Platform
    handle: str
    url: str
    followers: int
    verified_at: datetime | None


class CreatorSummary(ViewModel):
    id: UUID
    display_name: str
    avatar: Image | None
    is_deleted: bool


class BrandSummary(ViewModel):
    """A deleted brand has the name DELETED_ACCOUNT_NAME and an empty city and country."""

    id: UUID
    owner_user_id: UUID
    name: str
    type: BrandType
    city: str
    country: str
    logo: Image | None
    is_deleted: bool


def build_creator_summary(creator_id: UUID, profile: Any) -> CreatorSummary:
    """`profile` is a CreatorProfile, a row with its columns, or None for a deleted account."""
    return CreatorSummary(
        id=creator_id,
        display_name=profile.display_name if profile else DELETED_ACCOUNT_NAME,
        avatar=build_image(profile.avatar_key) if profile else None,
        is_deleted=profile is None,
    )


def build_brand_summary(brand: Brand) -> BrandSummary:
    return BrandSummary(
        id=brand.id,
        owner_user_id=brand.owner_user_id,
        name=brand.name,
        type=brand.type,
        city=brand.city,
        country=brand.country,
        logo=build_image(brand.logo_key),
        is_deleted=brand.is_deleted,
    )
