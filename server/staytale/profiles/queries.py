"""Profile look-ups and visibility conditions that other features use."""

from typing import Any

from sqlalchemy import ColumnElement, Label, Uuid, and_, bindparam, exists, func, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from staytale.auth.models import AccountStatus, User
from staytale.core.database import db
from staytale.profiles.models import Block, Brand, SocialProfile
from staytale.profiles.summaries import SocialProfileView

IS_ACTIVE_USER = and_(User.status == AccountStatus.APPROVED, User.deleted_at.is_(None))
# The acting user.
USER_ID = bindparam("user_id", type_=Uuid)
IS_OWN_BRAND = Brand.owner_user_id == USER_ID
OWN_BRAND_ID = select(Brand.id).where(IS_OWN_BRAND).correlate(None).scalar_subquery()
SELECT_OWN_BRAND = select(Brand).where(IS_OWN_BRAND)


def get_own_brand(user: User) -> Brand:
    return db.session.scalars(SELECT_OWN_BRAND, {"user_id": user.id}).one()


def build_blocked_condition(first_user_id: Any, second_user_id: Any) -> ColumnElement[bool]:
    """True if either user has blocked the other. Each id is a UUID or a column."""
    return exists().where(
        or_(
            and_(Block.blocker_id == first_user_id, Block.blocked_id == second_user_id),
            and_(Block.blocker_id == second_user_id, Block.blocked_id == first_user_id),
        )
    )


# The User row is active and has no block with the user in the bound parameter `user_id`.
IS_AVAILABLE_USER = IS_ACTIVE_USER & ~build_blocked_condition(User.id, USER_ID)


def select_social_profiles(creator_id: Any) -> Label[Any]:
    """Select a list of SocialProfileView values as a JSON column. `creator_id` is a column."""
    profiles = (
        select(*(getattr(SocialProfile, name) for name in SocialProfileView.model_fields))
        .where(SocialProfile.user_id == creator_id)
        .correlate_except(SocialProfile)
        .subquery()
    )
    ordered_profiles = aggregate_order_by(profiles.table_valued(), profiles.c.platform)
    return select(func.json_agg(ordered_profiles)).select_from(profiles).label("social_profiles")
