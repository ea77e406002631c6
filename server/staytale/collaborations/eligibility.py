"""Whether a creator may start a collaboration on a campaign, and every reason why not.

The SQL expressions correlate to Campaign and take the bound parameter `user_id`, the creator.
"""

import enum
from datetime import date
from typing import Any

from sqlalchemy import Case, and_, bindparam, case, exists, func, literal_column, select

from staytale.auth.models import User
from staytale.campaigns.masks import get_bit
from staytale.campaigns.models import Campaign, CampaignState
from staytale.collaborations.models import FINAL_STATES, Collaboration, CollaborationOrigin
from staytale.core.clock import get_today
from staytale.core.database import db
from staytale.core.errors import ConflictError
from staytale.core.schemas import ViewModel
from staytale.profiles.models import Brand, Platform, SocialProfile, format_platforms
from staytale.profiles.queries import IS_AVAILABLE_USER


class IneligibilityCode(enum.StrEnum):
    UNAVAILABLE = "unavailable"
    ALREADY_COLLABORATING = "already_collaborating"
    CAMPAIGN_FULL = "campaign_full"
    CAMPAIGN_CLOSED = "campaign_closed"
    CAMPAIGN_ENDED = "campaign_ended"
    PLATFORM_MISSING = "platform_missing"
    TOO_FEW_FOLLOWERS = "too_few_followers"


class IneligibilityReason(ViewModel):
    code: IneligibilityCode
    message: str


CREATOR_MESSAGES = {
    IneligibilityCode.UNAVAILABLE: "This campaign is no longer available.",
    IneligibilityCode.ALREADY_COLLABORATING: (
        "You already have an application or collaboration for this campaign."
    ),
    IneligibilityCode.CAMPAIGN_FULL: "Every slot has been filled.",
    IneligibilityCode.CAMPAIGN_CLOSED: "This campaign is closed.",
    IneligibilityCode.CAMPAIGN_ENDED: "This campaign has ended.",
    IneligibilityCode.PLATFORM_MISSING: "Needs a profile on {platforms}.",
    IneligibilityCode.TOO_FEW_FOLLOWERS: (
        "Needs {min_followers:,} followers on {platforms}. You have {follower_count:,}."
    ),
}
BRAND_MESSAGES = CREATOR_MESSAGES | {
    IneligibilityCode.UNAVAILABLE: "This creator is no longer available.",
    IneligibilityCode.ALREADY_COLLABORATING: (
        "This creator already has an application, request or collaboration for this campaign."
    ),
    IneligibilityCode.CAMPAIGN_CLOSED: "This campaign isn’t open.",
    IneligibilityCode.PLATFORM_MISSING: "This creator has no profile on {platforms}.",
}


def build_follower_count(platform: Platform) -> Case[int]:
    """The creator's followers on `platform` if the campaign uses it. PostgreSQL runs the
    uncorrelated subquery once per statement instead of once per campaign."""
    follower_count = select(SocialProfile.followers).where(
        SocialProfile.user_id == bindparam("user_id"),
        SocialProfile.platform == literal_column(f"'{platform}'"),
    )
    uses_platform = Campaign.platform_mask.bitwise_and(get_bit(platform)) != 0
    return case((uses_platform, follower_count.scalar_subquery()))


# The creator's largest audience on the campaign's platforms; null without a profile on any.
FOLLOWER_COUNT = func.greatest(*map(build_follower_count, Platform)).label("follower_count")
# The states are literals so that a prepared plan can use the partial unique index.
IS_OWN_AND_NOT_FINAL = and_(
    Collaboration.creator_id == bindparam("user_id"),
    Collaboration.state.not_in([literal_column(f"'{state}'") for state in FINAL_STATES]),
)
IS_CURRENT_COLLABORATION = and_(IS_OWN_AND_NOT_FINAL, Collaboration.campaign_id == Campaign.id)
# For a campaign that Discover lists, this is true exactly when there is no reason.
IS_QUALIFIED = and_(
    Campaign.slots_used < Campaign.slots,
    Campaign.min_followers <= FOLLOWER_COUNT,
    Campaign.id.not_in(select(Collaboration.campaign_id).where(IS_OWN_AND_NOT_FINAL)),
)
SELECT_ELIGIBILITY_FACTS = (
    select(
        FOLLOWER_COUNT,
        exists().where(IS_CURRENT_COLLABORATION),
        IS_AVAILABLE_USER,
    )
    .select_from(Campaign)
    .join(Brand)
    .join(User)
    .where(Campaign.id == bindparam("campaign_id"))
)


def build_ineligibility_reasons(
    campaign: Any,
    today: date,
    *,
    follower_count: int | None,
    has_collaboration: bool,
    is_available: bool = True,
    origin: CollaborationOrigin = CollaborationOrigin.APPLICATION,
) -> list[IneligibilityReason]:
    """Apply the rules to loaded facts. `campaign` is a Campaign or a row with its columns."""
    is_application = origin is CollaborationOrigin.APPLICATION
    is_failing_by_code = {
        IneligibilityCode.UNAVAILABLE: not is_available,
        IneligibilityCode.ALREADY_COLLABORATING: has_collaboration,
        IneligibilityCode.CAMPAIGN_FULL: campaign.slots_used >= campaign.slots,
        IneligibilityCode.CAMPAIGN_CLOSED: campaign.state is not CampaignState.OPEN,
        IneligibilityCode.CAMPAIGN_ENDED: campaign.end_date and campaign.end_date < today,
        IneligibilityCode.PLATFORM_MISSING: follower_count is None and campaign.platforms,
        IneligibilityCode.TOO_FEW_FOLLOWERS: is_application
        and follower_count is not None
        and follower_count < campaign.min_followers,
    }
    messages = CREATOR_MESSAGES if is_application else BRAND_MESSAGES
    return [
        IneligibilityReason(
            code=code,
            message=messages[code].format(
                platforms=format_platforms(campaign.platforms),
                min_followers=campaign.min_followers,
                follower_count=follower_count,
            ),
        )
        for code, is_failing in is_failing_by_code.items()
        if is_failing
    ]


def get_ineligibility_reasons(
    creator: User, campaign: Campaign, origin: CollaborationOrigin
) -> list[IneligibilityReason]:
    """Return every failing condition, worded for the side that `origin` names."""
    follower_count, has_collaboration, is_brand_available = db.session.execute(
        SELECT_ELIGIBILITY_FACTS, {"user_id": creator.id, "campaign_id": campaign.id}
    ).one()
    return build_ineligibility_reasons(
        campaign,
        get_today(),
        follower_count=follower_count,
        has_collaboration=has_collaboration,
        is_available=creator.is_active and is_brand_available,
        origin=origin,
    )


def check_eligibility(creator: User, campaign: Campaign, origin: CollaborationOrigin) -> None:
    """Raise a 409 with the first reason's code and every reason's text."""
    reasons = get_ineligibility_reasons(creator, campaign, origin)
    if reasons:
        raise ConflictError(" ".join(reason.message for reason in reasons), code=reasons[0].code)
