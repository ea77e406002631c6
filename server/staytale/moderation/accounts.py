"""Names the accounts and collaborations that moderation and deletion refer to."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, func, select

from staytale.auth.models import User
from staytale.collaborations.cancellation import PreviewRows
from staytale.core.database import db
from staytale.moderation.schemas import AccountSummary, AffectedCollaboration
from staytale.profiles.models import Brand, CreatorProfile
from staytale.profiles.summaries import DELETED_ACCOUNT_NAME
from staytale.uploads.schemas import build_image

ACCOUNT_NAME = func.coalesce(CreatorProfile.display_name, Brand.name, DELETED_ACCOUNT_NAME)
ACCOUNT_IMAGE_KEY = func.coalesce(CreatorProfile.avatar_key, Brand.logo_key)


def select_with_profile(*columns: Any) -> Select[*tuple[Any, ...]]:
    return (
        select(*columns)
        .select_from(User)
        .outerjoin(CreatorProfile, CreatorProfile.user_id == User.id)
        .outerjoin(Brand, Brand.owner_user_id == User.id)
    )


SELECT_SUMMARIES = select_with_profile(
    User.id, User.role, ACCOUNT_NAME, ACCOUNT_IMAGE_KEY, Brand.id, User.deleted_at
).where(User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid))))


def load_account_summaries(user_ids: Iterable[UUID]) -> dict[UUID, AccountSummary]:
    rows = db.session.execute(SELECT_SUMMARIES, {"user_ids": list(user_ids)})
    return {
        user_id: AccountSummary(
            user_id=user_id,
            role=role,
            name=name,
            image=build_image(image_key),
            brand_id=brand_id,
            is_deleted=deleted_at is not None,
        )
        for user_id, role, name, image_key, brand_id, deleted_at in rows
    }


def load_account_summary(user_id: UUID) -> AccountSummary:
    return load_account_summaries([user_id])[user_id]


def build_preview_fields(rows: PreviewRows) -> dict[str, Any]:
    """Return the fields that the previews of a block and of a deletion share."""
    return {
        "collaborations": [AffectedCollaboration.model_validate(row) for row in rows],
        "total_count": rows[0].total_count if rows else 0,
    }
