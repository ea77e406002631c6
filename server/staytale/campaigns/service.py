"""A brand's changes to its own campaigns."""

from uuid import UUID

from sqlalchemy import select

from staytale.auth.models import User
from staytale.campaigns.models import Campaign, CampaignState
from staytale.campaigns.schemas import CampaignInput
from staytale.campaigns.validation import check_complete
from staytale.core.clock import get_now, get_today
from staytale.core.database import db
from staytale.core.errors import ConflictError, InvalidInputError, NotFoundError
from staytale.core.schemas import check_date_order
from staytale.profiles.models import Brand
from staytale.profiles.queries import get_own_brand
from staytale.uploads.service import check_own_image

STATE_CONFLICT_MESSAGES = {
    CampaignState.DRAFT: "This campaign hasn’t been published yet.",
    CampaignState.OPEN: "This campaign is already open.",
    CampaignState.CLOSED: "This campaign is already closed.",
}


def lock_own_campaign(user: User, campaign_id: UUID) -> Campaign:
    """Lock the row, so that a concurrent accept cannot change slots_used or state."""
    campaign = db.session.scalar(
        select(Campaign)
        .join(Brand)
        .where(Campaign.id == campaign_id, Brand.owner_user_id == user.id)
        .with_for_update(of=Campaign, key_share=True)
    )
    if campaign is None:
        raise NotFoundError("We couldn’t find that campaign.")
    return campaign


def check_state(campaign: Campaign, expected_state: CampaignState) -> None:
    if campaign.state is not expected_state:
        raise ConflictError(STATE_CONFLICT_MESSAGES[campaign.state], code="campaign_state_changed")


def apply_input(user: User, campaign: Campaign, values: CampaignInput) -> None:
    check_date_order(values.start_date, values.end_date, "endDate")
    if values.slots < campaign.slots_used:
        message = f"You’ve already filled {campaign.slots_used} slots. Keep at least that many."
        raise InvalidInputError(field_errors={"slots": message})
    if values.cover_key != campaign.cover_key:
        check_own_image(user, values.cover_key, "coverKey")
    for name, value in values.model_dump(by_alias=False, exclude={"publish"}).items():
        setattr(campaign, name, value)
    campaign.excluded_costs = values.excluded_costs or None


def open_draft(campaign: Campaign) -> None:
    check_complete(campaign)
    campaign.state = CampaignState.OPEN
    campaign.published_at = get_now()


def create_campaign(user: User, values: CampaignInput) -> Campaign:
    campaign = Campaign(brand_id=get_own_brand(user).id, slots_used=0)
    apply_input(user, campaign, values)
    if values.publish:
        open_draft(campaign)
    db.session.add(campaign)
    db.session.flush()
    return campaign


def update_campaign(user: User, campaign_id: UUID, values: CampaignInput) -> Campaign:
    campaign = lock_own_campaign(user, campaign_id)
    is_end_date_unchanged = campaign.end_date == values.end_date
    apply_input(user, campaign, values)
    if campaign.state is not CampaignState.DRAFT:
        check_complete(campaign, allow_past_end=is_end_date_unchanged)
        if campaign.slots_used == campaign.slots:
            campaign.state = CampaignState.CLOSED
    elif values.publish:
        open_draft(campaign)
    return campaign


def publish_campaign(user: User, campaign_id: UUID) -> Campaign:
    campaign = lock_own_campaign(user, campaign_id)
    check_state(campaign, CampaignState.DRAFT)
    open_draft(campaign)
    return campaign


def close_campaign(user: User, campaign_id: UUID) -> Campaign:
    campaign = lock_own_campaign(user, campaign_id)
    check_state(campaign, CampaignState.OPEN)
    campaign.state = CampaignState.CLOSED
    return campaign


def reopen_campaign(user: User, campaign_id: UUID) -> Campaign:
    campaign = lock_own_campaign(user, campaign_id)
    check_state(campaign, CampaignState.CLOSED)
    if campaign.slots_used == campaign.slots:
        raise ConflictError("Every slot is filled. Add a slot to reopen it.", code="campaign_full")
    if campaign.has_ended(get_today()):
        raise ConflictError(
            "This campaign has ended. Extend its dates to reopen it.", code="campaign_ended"
        )
    campaign.state = CampaignState.OPEN
    return campaign


def delete_draft(user: User, campaign_id: UUID) -> None:
    campaign = lock_own_campaign(user, campaign_id)
    if campaign.state is not CampaignState.DRAFT:
        raise ConflictError(
            "Only a draft can be deleted. Close the campaign instead.",
            code="campaign_state_changed",
        )
    db.session.delete(campaign)
