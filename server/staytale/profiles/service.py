"""Creates and edits a user's creator profile or brand."""

from sqlalchemy import select

from staytale.auth.models import User
from staytale.core.clock import get_now
from staytale.core.database import db
from staytale.profiles.models import Brand, CreatorProfile, SocialProfile
from staytale.profiles.schemas import BrandInput, CreatorProfileInput, SocialProfileInput
from staytale.uploads.service import check_own_image


def merge_social_profile(stored: SocialProfile | None, values: SocialProfileInput) -> SocialProfile:
    """Apply `values`; any change clears the verification."""
    row = stored or SocialProfile(platform=values.platform)
    if (row.handle, row.url, row.followers) == (values.handle, values.url, values.followers):
        return row
    if row.verified_at:
        row.previous_handle, row.previous_followers = row.handle, row.followers
    for name, value in values.model_dump(by_alias=False).items():
        setattr(row, name, value)
    row.verified_at = row.declined_at = None
    row.changed_at = get_now()
    return row


def save_creator_profile(user: User, values: CreatorProfileInput) -> None:
    check_own_image(user, values.avatar_key, "avatarKey")
    profile = db.session.get(CreatorProfile, user.id) or CreatorProfile(user_id=user.id)
    stored_by_platform = {row.platform: row for row in profile.social_profiles}
    profile.display_name = values.display_name
    profile.home_country = values.home_country
    profile.bio = values.bio
    profile.avatar_key = values.avatar_key
    profile.social_profiles = [
        merge_social_profile(stored_by_platform.get(item.platform), item)
        for item in sorted(values.social_profiles, key=lambda item: item.platform)
    ]
    db.session.add(profile)
    db.session.flush()


def save_brand(user: User, values: BrandInput) -> None:
    check_own_image(user, values.logo_key, "logoKey")
    stored_brand = db.session.scalar(select(Brand).where(Brand.owner_user_id == user.id))
    brand = stored_brand or Brand(owner_user_id=user.id)
    for name, value in values.model_dump(by_alias=False).items():
        setattr(brand, name, value)
    db.session.add(brand)
    db.session.flush()
