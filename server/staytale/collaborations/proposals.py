"""Starts a collaboration from a creator's application or a brand's request."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from staytale.auth.models import Role, User
from staytale.campaigns.models import Campaign, CampaignState
from staytale.campaigns.schemas import CampaignTerms
from staytale.collaborations.eligibility import check_eligibility
from staytale.collaborations.models import Collaboration, CollaborationOrigin, CollaborationState
from staytale.collaborations.notifications import notify_other_side
from staytale.collaborations.queries import LOCK_CAMPAIGN
from staytale.collaborations.schemas import ApplicationInput, CollaborationRequestInput
from staytale.collaborations.transitions import record_transition
from staytale.core.database import db
from staytale.core.errors import InvalidInputError, NotFoundError
from staytale.core.schemas import check_date_order
from staytale.profiles.models import Brand

OWNER_USER_ID = (
    select(Brand.owner_user_id)
    .join(Campaign)
    .where(Campaign.id == bindparam("campaign_id"))
    .scalar_subquery()
)
LOCK_USERS = (
    select(User)
    .where(User.id.in_([bindparam("creator_id"), OWNER_USER_ID]))
    .with_for_update(read=True)
    .execution_options(populate_existing=True)
)
LOCK_CAMPAIGN_WITH_BRAND = LOCK_CAMPAIGN.options(joinedload(Campaign.brand, innerjoin=True))


def lock_creator_and_campaign(creator_id: UUID, campaign_id: UUID) -> tuple[User, Campaign]:
    """Load both under locks that hold back a deletion, a block or a second proposal."""
    users = db.session.scalars(LOCK_USERS, {"creator_id": creator_id, "campaign_id": campaign_id})
    creator = {user.id: user for user in users}.get(creator_id)
    campaign = db.session.scalar(LOCK_CAMPAIGN_WITH_BRAND, {"id": campaign_id})
    if campaign is None or creator is None or creator.role is not Role.CREATOR:
        raise NotFoundError()
    return creator, campaign


def check_proposed_dates(application: ApplicationInput, campaign: Campaign, today: date) -> None:
    check_date_order(application.proposed_start, application.proposed_end, "proposedEnd")
    field_errors = {}
    if application.proposed_start < today:
        field_errors["proposedStart"] = "Choose today or a later date."
    elif campaign.start_date and application.proposed_start < campaign.start_date:
        field_errors["proposedStart"] = "That’s before the campaign starts."
    if campaign.end_date and application.proposed_end > campaign.end_date:
        field_errors["proposedEnd"] = "That’s after the campaign ends."
    if field_errors:
        raise InvalidInputError(field_errors=field_errors)


def create_collaboration(
    campaign: Campaign,
    creator: User,
    origin: CollaborationOrigin,
    message: str,
    proposed_start: date | None = None,
    proposed_end: date | None = None,
) -> Collaboration:
    is_application = origin is CollaborationOrigin.APPLICATION
    collaboration = Collaboration(
        campaign=campaign,
        brand=campaign.brand,
        creator_id=creator.id,
        origin=origin,
        state=CollaborationState.APPLIED if is_application else CollaborationState.REQUESTED,
        message=message,
        proposed_start=proposed_start,
        proposed_end=proposed_end,
        terms=CampaignTerms.model_validate(campaign).model_dump(mode="json"),
        brief_versions=[],
    )
    actor = creator if is_application else campaign.brand.owner
    transition = record_transition(collaboration, actor, None, collaboration.state)
    db.session.add(collaboration)
    db.session.flush()
    notify_other_side(collaboration, transition)
    return collaboration


def apply_to_campaign(
    user: User, campaign_id: UUID, application: ApplicationInput, today: date
) -> Collaboration:
    _, campaign = lock_creator_and_campaign(user.id, campaign_id)
    if campaign.state is CampaignState.DRAFT:
        raise NotFoundError()
    check_eligibility(user, campaign, CollaborationOrigin.APPLICATION)
    check_proposed_dates(application, campaign, today)
    return create_collaboration(
        campaign,
        user,
        CollaborationOrigin.APPLICATION,
        application.message,
        application.proposed_start,
        application.proposed_end,
    )


def send_request(
    user: User, campaign_id: UUID, request: CollaborationRequestInput
) -> Collaboration:
    creator, campaign = lock_creator_and_campaign(request.creator_id, campaign_id)
    if campaign.brand.owner_user_id != user.id:
        raise NotFoundError()
    check_eligibility(creator, campaign, CollaborationOrigin.REQUEST)
    return create_collaboration(campaign, creator, CollaborationOrigin.REQUEST, request.message)
