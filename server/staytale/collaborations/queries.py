"""Look-ups and conditions on collaborations."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, func, select
from sqlalchemy.orm import aliased, joinedload

from staytale.auth.models import Role, User
from staytale.campaigns.models import Campaign
from staytale.collaborations.models import Collaboration, CollaborationSegment, CollaborationState
from staytale.core.database import db
from staytale.core.errors import NotFoundError
from staytale.profiles.models import Brand


def get_role(collaboration: Collaboration, user_id: UUID) -> Role:
    return Role.CREATOR if user_id == collaboration.creator_id else Role.BRAND


def build_member_condition(user: User) -> ColumnElement[bool]:
    if user.role is Role.BRAND:
        brand_id = select(Brand.id).where(Brand.owner_user_id == user.id).scalar_subquery()
        return Collaboration.brand_id == brand_id
    return Collaboration.creator_id == user.id


def select_collaborations(user: User) -> Select[Collaboration]:
    """Select the user's collaborations together with the rows that their summaries show."""
    return (
        select(Collaboration)
        .where(build_member_condition(user))
        .options(
            joinedload(Collaboration.campaign, innerjoin=True),
            joinedload(Collaboration.brand, innerjoin=True),
            joinedload(Collaboration.creator_profile),
        )
    )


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


def get_collaboration(user: User, collaboration_id: UUID) -> Collaboration:
    collaboration = db.session.scalar(
        select_collaborations(user).where(Collaboration.id == collaboration_id)
    )
    if collaboration is None:
        raise NotFoundError()
    return collaboration


# A transaction locks users, then collaborations, then campaigns, which prevents deadlocks.


def lock_collaboration(user: User, collaboration_id: UUID) -> Collaboration:
    """Serialize the actions on one collaboration until the transaction ends."""
    collaboration = db.session.scalar(
        select_collaborations(user)
        .where(Collaboration.id == collaboration_id)
        .with_for_update(of=Collaboration, key_share=True)
    )
    if collaboration is None:
        raise NotFoundError()
    return collaboration


def lock_campaign(campaign_id: UUID) -> Campaign:
    """Lock and reload the campaign row, so that concurrent accepts cannot exceed slots."""
    return db.session.get_one(
        Campaign, campaign_id, with_for_update={"key_share": True}, populate_existing=True
    )
