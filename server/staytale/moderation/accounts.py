"""Names the accounts and collaborations that moderation and deletion refer to."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from staytale.auth.models import Role, User
from staytale.collaborations.schemas import CollaborationSummary
from staytale.core.database import db
from staytale.moderation.schemas import AccountSummary, AffectedCollaboration
from staytale.profiles.models import Brand, CreatorProfile
from staytale.profiles.summaries import DELETED_ACCOUNT_NAME
from staytale.uploads.schemas import build_image

MAX_PREVIEW_LENGTH = 50

ACCOUNT_NAME = func.coalesce(CreatorProfile.display_name, Brand.name, DELETED_ACCOUNT_NAME)
ACCOUNT_IMAGE_KEY = func.coalesce(CreatorProfile.avatar_key, Brand.logo_key)


def select_with_profile(*columns: Any) -> Select[*tuple[Any, ...]]:
    return (
        select(*columns)
        .select_from(User)
        .outerjoin(CreatorProfile, CreatorProfile.user_id == User.id)
        .outerjoin(Brand, Brand.owner_user_id == User.id)
    )


def load_account_summaries(user_ids: Iterable[UUID]) -> dict[UUID, AccountSummary]:
    statement = select_with_profile(
        User.id, User.role, ACCOUNT_NAME, ACCOUNT_IMAGE_KEY, Brand.id, User.deleted_at
    ).where(User.id.in_(set(user_ids)))
    return {
        user_id: AccountSummary(
            user_id=user_id,
            role=role,
            name=name,
            image=build_image(image_key),
            brand_id=brand_id,
            is_deleted=deleted_at is not None,
        )
        for user_id, role, name, image_key, brand_id, deleted_at in db.session.execute(statement)
    }


def load_account_summary(user_id: UUID) -> AccountSummary:
    return load_account_summaries([user_id])[user_id]


def build_affected_collaborations(
    user: User, summaries: list[CollaborationSummary]
) -> list[AffectedCollaboration]:
    is_creator = user.role is Role.CREATOR
    return [
        AffectedCollaboration(
            id=summary.id,
            title=summary.campaign.title,
            other_party_name=summary.brand.name if is_creator else summary.creator.display_name,
            state=summary.state,
        )
        for summary in summaries[:MAX_PREVIEW_LENGTH]
    ]
