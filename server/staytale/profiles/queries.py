"""Profile look-ups and visibility conditions that other features use."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, any_, bindparam, exists, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

from staytale.auth.models import AccountStatus, User
from staytale.core.database import db
from staytale.profiles.models import Block, Brand, SocialProfile
from staytale.profiles.summaries import SocialProfileView

IS_ACTIVE_USER = and_(User.status == AccountStatus.APPROVED, User.deleted_at.is_(None))
SELECT_OWN_BRAND = select(Brand).where(Brand.owner_user_id == bindparam("user_id"))
SELECT_SOCIAL_PROFILES = (
    select(
        SocialProfile.user_id,
        *(SocialProfile.__table__.c[name] for name in SocialProfileView.model_fields),
    )
    .where(SocialProfile.user_id == any_(bindparam("creator_ids", type_=ARRAY(Uuid))))
    .order_by(SocialProfile.platform)
)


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
IS_AVAILABLE_USER = IS_ACTIVE_USER & ~build_blocked_condition(User.id, bindparam("user_id"))


def is_blocked(first_user_id: UUID, second_user_id: UUID) -> bool:
    return bool(db.session.scalar(select(build_blocked_condition(first_user_id, second_user_id))))


def load_social_profiles(creator_ids: list[UUID]) -> dict[UUID, list[SocialProfileView]]:
    profiles_by_creator = defaultdict(list)
    for row in db.session.execute(SELECT_SOCIAL_PROFILES, {"creator_ids": creator_ids}).all():
        profiles_by_creator[row.user_id].append(SocialProfileView.model_validate(row._asdict()))
    return profiles_by_creator
