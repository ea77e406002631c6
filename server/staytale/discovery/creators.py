"""A creator's page, for brands and reviewers."""

from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, func, select
from sqlalchemy.orm import joinedload

from staytale.auth.models import Role, User
from staytale.collaborations.models import FINAL_STATES, Collaboration
from staytale.collaborations.queries import IS_MEMBER_BY_ROLE, select_completed_count
from staytale.core.database import db
from staytale.core.errors import ForbiddenError, NotFoundError
from staytale.discovery.schemas import CreatorDetail
from staytale.profiles.models import CreatorProfile
from staytale.profiles.queries import IS_AVAILABLE_USER
from staytale.profiles.schemas import build_creator_profile_view

# A tuple, because Result.unique() hashes each row.
LIVE_CAMPAIGN_IDS = (
    select(func.array_agg(Collaboration.campaign_id, type_=ARRAY(Uuid, as_tuple=True)))
    .where(
        Collaboration.creator_id == CreatorProfile.user_id,
        IS_MEMBER_BY_ROLE[Role.BRAND],
        Collaboration.state.not_in(FINAL_STATES),
    )
    .scalar_subquery()
)
SELECT_CREATOR = (
    select(
        CreatorProfile,
        User.created_at,
        select_completed_count(CreatorProfile.user_id),
        LIVE_CAMPAIGN_IDS,
    )
    .join(CreatorProfile.user)
    .where(CreatorProfile.user_id == bindparam("creator_id"))
    .options(joinedload(CreatorProfile.social_profiles))
)
SELECT_AVAILABLE_CREATOR = SELECT_CREATOR.where(IS_AVAILABLE_USER)


def get_creator(user: User, creator_id: UUID) -> CreatorDetail:
    if user.role is Role.CREATOR and user.id != creator_id:
        raise ForbiddenError()
    statement = SELECT_AVAILABLE_CREATOR if user.role is Role.BRAND else SELECT_CREATOR
    parameters = {"creator_id": creator_id, "user_id": user.id}
    row = db.session.execute(statement, parameters).unique().one_or_none()
    if row is None:
        raise NotFoundError("This profile isn’t available.")
    profile, created_at, completed_count, live_campaign_ids = row
    return CreatorDetail(
        **vars(build_creator_profile_view(profile)),
        completed_collaboration_count=completed_count,
        live_campaign_ids=live_campaign_ids or [],
        member_since=created_at,
    )
