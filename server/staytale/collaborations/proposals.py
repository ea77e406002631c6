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
from staytale.collaborations.queries import lock_campaign
from staytale.collaborations.schemas import ApplicationInput, CollaborationRequestInput
from staytale.collaborations.transitions import record_transition
from staytale.core.database import db
from staytale.core.errors import InvalidInputError, NotFoundError
from staytale.core.schemas import check_date_order

SELECT_CAMPAIGN = (
    select(Campaign)
    .where(Campaign.id == bindparam("campaign_id"))
    .options(joinedload(Campaign.brand, innerjoin=True))
)
LOCK_USERS = (
    select(User)
    .where(User.id.in_([bindparam("creator_id"), bindparam("owner_user_id")]))
    .with_for_update(read=True)
    .execution_options(populate_existing=True)
)


def get_campaign(campaign_id: UUID) -> Campaign:
    campaign = db.session.scalar(SELECT_CAMPAIGN, {"campaign_id": campaign_id})
    if campaign is None:
        raise NotFoundError()
    return campaign


def lock_eligibility(creator: User, campaign: Campaign, origin: CollaborationOrigin) -> None:
    """Check eligibility under locks that hold back a deletion, a block or a second proposal."""
    user_ids = {"creator_id": creator.id, "owner_user_id": campaign.brand.owner_user_id}
    db.session.scalars(LOCK_USERS, user_ids).all()
    check_eligibility(creator, lock_campaign(campaign.id), origin)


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
    campaign = get_campaign(campaign_id)
    if campaign.state is CampaignState.DRAFT:
        raise NotFoundError()
    lock_eligibility(user, campaign, CollaborationOrigin.APPLICATION)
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
    campaign = get_campaign(campaign_id)
    creator = db.session.get(User, request.creator_id)
    if campaign.brand.owner_user_id != user.id or not creator or creator.role is not Role.CREATOR:
        raise NotFoundError()
    lock_eligibility(creator, campaign, CollaborationOrigin.REQUEST)
    return create_collaboration(campaign, creator, CollaborationOrigin.REQUEST, request.message)
