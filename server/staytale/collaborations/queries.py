"""Look-ups and locks.

A transaction locks users, then collaborations, then campaigns, which prevents deadlocks.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, bindparam, func, or_, select
from sqlalchemy.orm import aliased, joinedload

from staytale.auth.models import Role, User
from staytale.campaigns.models import Campaign
from staytale.collaborations.models import Collaboration, CollaborationSegment, CollaborationState
from staytale.core.database import db
from staytale.core.errors import NotFoundError
from staytale.profiles.models import Brand
from staytale.profiles.queries import OWN_BRAND_ID, USER_ID

# These take the bound parameter `user_id`.
IS_MEMBER_BY_ROLE = {
    Role.CREATOR: Collaboration.creator_id == USER_ID,
    Role.BRAND: Collaboration.brand_id == OWN_BRAND_ID,
}
IS_MEMBER = or_(*IS_MEMBER_BY_ROLE.values())
SELECT_OWN_COLLABORATIONS = (
    select(Collaboration)
    .where(IS_MEMBER)
    .options(
        joinedload(Collaboration.campaign, innerjoin=True),
        joinedload(Collaboration.brand, innerjoin=True),
        joinedload(Collaboration.creator_profile),
    )
)
SELECT_COLLABORATION = SELECT_OWN_COLLABORATIONS.where(Collaboration.id == bindparam("id"))
LOCK_COLLABORATION = SELECT_COLLABORATION.with_for_update(of=Collaboration, key_share=True)
# Joined rows predate a wait for the lock. That is safe only for a proposal, whose history cannot
# grow without a change of state.
LOCK_PROPOSAL = LOCK_COLLABORATION.options(
    joinedload(Collaboration.transitions),
    joinedload(Collaboration.brief_versions),
    joinedload(Collaboration.creator, innerjoin=True),
    joinedload(Collaboration.brand, innerjoin=True).joinedload(Brand.owner, innerjoin=True),
)
LOCK_CAMPAIGN = (
    select(Campaign)
    .where(Campaign.id == bindparam("id"))
    .with_for_update(of=Campaign, key_share=True)
    .execution_options(populate_existing=True)
)


def get_role(collaboration: Collaboration, user_id: UUID) -> Role:
    return Role.CREATOR if user_id == collaboration.creator_id else Role.BRAND


def select_completed_count(creator_id: Any) -> ScalarSelect[int]:
    """Count a creator's completed collaborations. `creator_id` is a UUID or a column."""
    completed = aliased(Collaboration)
    return (
        select(func.count())
        .select_from(completed)
        .where(
            completed.creator_id == creator_id,
            completed.segment == CollaborationSegment.DONE,
            completed.state == CollaborationState.COMPLETED,
        )
        .scalar_subquery()
    )


def select_live_collaboration_id(creator_id: Any, brand_id: Any) -> ScalarSelect[UUID]:
    """Select the latest non-final collaboration of a creator with a brand."""
    live_segments = [
        segment for segment in CollaborationSegment if segment != CollaborationSegment.DONE
    ]
    return (
        select(Collaboration.id)
        .where(
            Collaboration.creator_id == creator_id,
            or_(*(Collaboration.segment == segment for segment in live_segments)),
            # Unlike `=`, this cannot use the brand's index, which may hold far more rows.
            Collaboration.brand_id.is_not_distinct_from(brand_id),
        )
        .order_by(Collaboration.updated_at.desc())
        .limit(1)
        .scalar_subquery()
    )


def get_collaboration(
    user: User, collaboration_id: UUID, statement: Select[Collaboration] = SELECT_COLLABORATION
) -> Collaboration:
    parameters = {"user_id": user.id, "id": collaboration_id}
    collaboration = db.session.scalars(statement, parameters).unique().one_or_none()
    if collaboration is None:
        raise NotFoundError()
    return collaboration


def lock_collaboration(user: User, collaboration_id: UUID) -> Collaboration:
    """Serialize the actions on one collaboration until the transaction ends."""
    return get_collaboration(user, collaboration_id, LOCK_COLLABORATION)


def lock_campaign(campaign_id: UUID) -> Campaign:
    """Lock and reload the campaign row, so that concurrent accepts cannot exceed slots."""
    return db.session.scalars(LOCK_CAMPAIGN, {"id": campaign_id}).one()
