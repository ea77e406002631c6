"""A user's collaborations by segment, and a brand's applicants."""

from datetime import date
from uuid import UUID

from sqlalchemy import Integer, cast, exists, func, or_, select
from sqlalchemy.orm import selectinload

from staytale.auth.models import User
from staytale.campaigns.models import Campaign, CampaignState
from staytale.collaborations.models import Collaboration, CollaborationSegment, CollaborationState
from staytale.collaborations.queries import (
    build_member_condition,
    select_collaborations,
    select_completed_count,
)
from staytale.collaborations.schemas import (
    Applicant,
    ApplicantCampaign,
    ApplicantCampaignPage,
    ApplicantPage,
    CollaborationPage,
    CollaborationQuery,
    SegmentCount,
    SegmentCounts,
)
from staytale.collaborations.transitions import get_campaign_restriction
from staytale.collaborations.views import build_campaign_view, build_summary
from staytale.core.database import db
from staytale.core.errors import NotFoundError
from staytale.core.pagination import PageQuery, fetch_page
from staytale.profiles.models import Brand, CreatorProfile
from staytale.profiles.summaries import SocialProfileView, build_creator_summary

IS_APPLICATION = Collaboration.state == CollaborationState.APPLIED


def list_collaborations(user: User, query: CollaborationQuery) -> CollaborationPage:
    rows, next_cursor = fetch_page(
        select_collaborations(user).where(Collaboration.segment == query.segment),
        [Collaboration.updated_at, Collaboration.id],
        query,
        descending=True,
    )
    return CollaborationPage(
        items=[build_summary(row.Collaboration) for row in rows], next_cursor=next_cursor
    )


def count_collaborations(user: User) -> SegmentCounts:
    rows = db.session.execute(
        select(
            Collaboration.segment,
            func.count().label("count"),
            func.count().filter(Collaboration.turn == user.role).label("own_turn_count"),
        )
        .where(build_member_condition(user))
        .group_by(Collaboration.segment)
    )
    counts = {row.segment: SegmentCount(**row) for row in rows.mappings()}
    return SegmentCounts(
        items=[
            counts.get(segment, SegmentCount(segment=segment, count=0, own_turn_count=0))
            for segment in CollaborationSegment
        ]
    )


def list_applicant_campaigns(user: User, query: PageQuery, today: date) -> ApplicantCampaignPage:
    applications = (Collaboration.campaign_id == Campaign.id, IS_APPLICATION)
    has_applicants = exists().where(*applications)
    rows, next_cursor = fetch_page(
        select(Campaign, select(func.count()).where(*applications).label("applicant_count"))
        .join(Campaign.brand)
        .where(
            Brand.owner_user_id == user.id,
            or_(Campaign.state == CampaignState.OPEN, has_applicants),
        ),
        [cast(has_applicants, Integer), Campaign.created_at, Campaign.id],
        query,
        descending=True,
    )
    items = [
        ApplicantCampaign(
            **dict(build_campaign_view(campaign)),
            slots=campaign.slots,
            slots_used=campaign.slots_used,
            applicant_count=applicant_count,
            accept_restriction=get_campaign_restriction(campaign, today),
        )
        for campaign, applicant_count, *_ in rows
    ]
    return ApplicantCampaignPage(items=items, next_cursor=next_cursor)


def build_applicant(collaboration: Collaboration, profile: CreatorProfile, count: int) -> Applicant:
    return Applicant(
        id=collaboration.id,
        creator=build_creator_summary(profile.user_id, profile),
        home_country=profile.home_country,
        social_profiles=[SocialProfileView.model_validate(row) for row in profile.social_profiles],
        completed_count=count,
        message=collaboration.message,
        proposed_start=collaboration.proposed_start,
        proposed_end=collaboration.proposed_end,
        created_at=collaboration.created_at,
    )


def list_applicants(user: User, campaign_id: UUID, query: PageQuery) -> ApplicantPage:
    owner_user_id = db.session.scalar(
        select(Brand.owner_user_id).join(Campaign).where(Campaign.id == campaign_id)
    )
    if owner_user_id != user.id:
        raise NotFoundError()
    rows, next_cursor = fetch_page(
        select(Collaboration, CreatorProfile, select_completed_count(Collaboration.creator_id))
        .join(Collaboration.creator_profile)
        .where(Collaboration.campaign_id == campaign_id, IS_APPLICATION)
        .options(selectinload(CreatorProfile.social_profiles)),
        [Collaboration.created_at, Collaboration.id],
        query,
        descending=True,
    )
    items = [
        build_applicant(application, profile, count) for application, profile, count, *_ in rows
    ]
    return ApplicantPage(items=items, next_cursor=next_cursor)
