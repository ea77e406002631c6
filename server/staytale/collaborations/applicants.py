"""A brand's undecided applications, by campaign."""

from datetime import date
from uuid import UUID

from sqlalchemy import Integer, bindparam, cast, exists, func, or_, select
from sqlalchemy.orm import Bundle

from staytale.auth.models import User
from staytale.campaigns.models import Campaign, CampaignState
from staytale.collaborations.models import Collaboration, CollaborationState
from staytale.collaborations.queries import select_completed_count
from staytale.collaborations.schemas import (
    Applicant,
    ApplicantCampaign,
    ApplicantCampaignPage,
    ApplicantPage,
)
from staytale.collaborations.transitions import get_campaign_restriction
from staytale.collaborations.views import build_campaign_view
from staytale.core.database import db
from staytale.core.errors import NotFoundError
from staytale.core.pagination import PagedStatement, PageQuery
from staytale.profiles.models import CreatorProfile
from staytale.profiles.queries import OWN_BRAND_ID, select_social_profiles
from staytale.profiles.summaries import build_creator_summary

IS_APPLICATION = Collaboration.state == CollaborationState.APPLIED
IS_CAMPAIGN_APPLICATION = IS_APPLICATION & (Collaboration.campaign_id == Campaign.id)
HAS_APPLICANTS = exists().where(IS_CAMPAIGN_APPLICATION)
APPLICANT_COUNT = select(func.count()).where(IS_CAMPAIGN_APPLICATION).label("applicant_count")

CAMPAIGNS = PagedStatement(
    select(Campaign, APPLICANT_COUNT).where(
        Campaign.brand_id == OWN_BRAND_ID, or_(Campaign.state == CampaignState.OPEN, HAS_APPLICANTS)
    ),
    [cast(HAS_APPLICANTS, Integer), Campaign.created_at, Campaign.id],
    descending=True,
)
IS_OWN_CAMPAIGN = select(
    exists().where(Campaign.id == bindparam("campaign_id"), Campaign.brand_id == OWN_BRAND_ID)
)
APPLICANTS = PagedStatement(
    select(
        Collaboration.id,
        Collaboration.creator_id,
        Collaboration.message,
        Collaboration.proposed_start,
        Collaboration.proposed_end,
        Collaboration.created_at,
        Bundle(
            "profile",
            CreatorProfile.display_name,
            CreatorProfile.avatar_key,
            CreatorProfile.home_country,
        ),
        select_completed_count(Collaboration.creator_id).label("completed_count"),
        select_social_profiles(Collaboration.creator_id),
    )
    .join(Collaboration.creator_profile)
    .where(Collaboration.campaign_id == bindparam("campaign_id"), IS_APPLICATION),
    [Collaboration.created_at, Collaboration.id],
    descending=True,
)


def list_applicant_campaigns(user: User, query: PageQuery, today: date) -> ApplicantCampaignPage:
    rows, next_cursor = CAMPAIGNS.fetch_page(query, user_id=user.id)
    items = [
        ApplicantCampaign(
            **vars(build_campaign_view(campaign)),
            slots=campaign.slots,
            slots_used=campaign.slots_used,
            applicant_count=applicant_count,
            accept_restriction=get_campaign_restriction(campaign, today),
        )
        for campaign, applicant_count, *_ in rows
    ]
    return ApplicantCampaignPage(items=items, next_cursor=next_cursor)


def list_applicants(user: User, campaign_id: UUID, query: PageQuery) -> ApplicantPage:
    if not db.session.scalar(IS_OWN_CAMPAIGN, {"campaign_id": campaign_id, "user_id": user.id}):
        raise NotFoundError()
    rows, next_cursor = APPLICANTS.fetch_page(query, campaign_id=campaign_id)
    items = [
        Applicant(
            **row._asdict(),
            creator=build_creator_summary(row.creator_id, row.profile),
            home_country=row.profile.home_country,
        )
        for row in rows
    ]
    return ApplicantPage(items=items, next_cursor=next_cursor)
