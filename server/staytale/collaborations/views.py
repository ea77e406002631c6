"""Builds the API's views of a collaboration."""

from typing import Any

from staytale.auth.models import User
from staytale.campaigns.models import Campaign
from staytale.campaigns.schemas import CampaignTerms
from staytale.collaborations.models import Collaboration, CollaborationAction
from staytale.collaborations.post_urls import match_deliverables
from staytale.collaborations.queries import get_role
from staytale.collaborations.schemas import (
    BriefDefaults,
    BriefVersionView,
    CollaborationCampaign,
    CollaborationDetail,
    CollaborationSummary,
    TimelineEntry,
)
from staytale.collaborations.state_machine import CANCELLABLE_STATES, list_allowed_actions
from staytale.collaborations.transitions import get_accept_restriction
from staytale.core.clock import get_today
from staytale.core.database import db
from staytale.profiles.summaries import build_brand_summary, build_creator_summary
from staytale.uploads.schemas import build_image


def build_campaign_view(campaign: Campaign) -> CollaborationCampaign:
    return CollaborationCampaign(
        id=campaign.id,
        title=campaign.title,
        cover=build_image(campaign.cover_key),
        services=campaign.services,
        destination_city=campaign.destination_city,
        country=campaign.country,
        state=campaign.state,
    )


def build_summary(collaboration: Any) -> CollaborationSummary:
    """`collaboration` is a Collaboration or a row with the same attributes."""
    is_content_due = collaboration.state in CANCELLABLE_STATES
    return CollaborationSummary(
        id=collaboration.id,
        origin=collaboration.origin,
        state=collaboration.state,
        turn=collaboration.turn,
        deadline=collaboration.deadline if is_content_due else None,
        updated_at=collaboration.updated_at,
        campaign=build_campaign_view(collaboration.campaign),
        brand=build_brand_summary(collaboration.brand),
        creator=build_creator_summary(collaboration.creator_id, collaboration.creator_profile),
    )


def build_detail(collaboration: Collaboration, user: User) -> CollaborationDetail:
    # Flushing gives the rows that this request added their ids and defaults.
    db.session.flush()
    terms = CampaignTerms.model_validate(collaboration.terms)
    actions = list_allowed_actions(collaboration, get_role(collaboration, user.id))
    can_accept = CollaborationAction.ACCEPT in actions
    restriction = get_accept_restriction(collaboration, get_today()) if can_accept else None
    return CollaborationDetail(
        **vars(build_summary(collaboration)),
        message=collaboration.message,
        proposed_start=collaboration.proposed_start,
        proposed_end=collaboration.proposed_end,
        terms=terms,
        timeline=[TimelineEntry.model_validate(row) for row in collaboration.transitions],
        brief_defaults=BriefDefaults.model_validate(collaboration.campaign),
        brief_versions=[
            BriefVersionView.model_validate(row) for row in collaboration.brief_versions
        ],
        post_urls=collaboration.post_urls,
        post_deliverable_indexes=match_deliverables(collaboration.post_urls, terms.deliverables),
        allowed_actions=actions,
        accept_restriction=restriction,
    )
