"""The campaign page and the brand page."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from staytale.auth.models import Role, User
from staytale.campaigns.models import Campaign, CampaignState
from staytale.campaigns.schemas import CampaignView
from staytale.core.clock import get_today
from staytale.core.database import db
from staytale.core.errors import NotFoundError
from staytale.core.pagination import AnyRow, PagedStatement, PageQuery
from staytale.discovery.cards import (
    SELECT_CARDS,
    SELECT_CREATOR_STATUS,
    build_cards,
    build_creator_status,
)
from staytale.discovery.listing import IS_OPEN, get_viewer_parameters
from staytale.discovery.models import SavedBrand
from staytale.discovery.schemas import BrandDetail, CampaignCardPage, CampaignDetail
from staytale.discovery.trip_matches import find_matching_trip
from staytale.profiles.models import Brand
from staytale.profiles.queries import IS_AVAILABLE_USER, IS_OWN_BRAND, USER_ID
from staytale.profiles.summaries import BRAND_COLUMNS, build_brand_summary

IS_AVAILABLE_BRAND = exists().where(User.id == Brand.owner_user_id, IS_AVAILABLE_USER)
IS_PUBLISHED = Campaign.state != CampaignState.DRAFT

# A reviewer also sees a suspended brand and its campaigns, in order to decide on a report.
BRAND_VISIBILITY_BY_ROLE: dict[Role | None, Any] = {
    Role.CREATOR: IS_AVAILABLE_BRAND,
    Role.BRAND: IS_OWN_BRAND,
    Role.REVIEWER: ~Brand.is_deleted,
}
SELECT_BRANDS = select(
    BRAND_COLUMNS,
    Brand.description,
    exists()
    .where(SavedBrand.brand_id == Brand.id, SavedBrand.user_id == USER_ID)
    .correlate(Brand)
    .label("is_saved"),
)
SELECT_BRAND_BY_ROLE = {
    role: SELECT_BRANDS.where(Brand.id == bindparam("brand_id"), is_visible)
    for role, is_visible in BRAND_VISIBILITY_BY_ROLE.items()
}
SELECT_CAMPAIGN_BY_ROLE = {
    role: SELECT_CREATOR_STATUS.add_columns(Campaign, BRAND_COLUMNS).where(
        Campaign.id == bindparam("campaign_id"), is_visible, IS_PUBLISHED | IS_OWN_BRAND
    )
    for role, is_visible in BRAND_VISIBILITY_BY_ROLE.items()
}
OPEN_CAMPAIGNS_BY_ROLE = {
    role: PagedStatement(
        SELECT_CARDS.where(IS_OPEN, Brand.id == bindparam("brand_id"), is_visible),
        (Campaign.created_at, Campaign.id),
        descending=True,
    )
    for role, is_visible in BRAND_VISIBILITY_BY_ROLE.items()
}


def get_visible_campaign_row(user: User, campaign_id: UUID) -> AnyRow:
    parameters = {"user_id": user.id, "campaign_id": campaign_id}
    row = db.session.execute(SELECT_CAMPAIGN_BY_ROLE[user.role], parameters).one_or_none()
    if row is None:
        raise NotFoundError("This campaign is no longer available.")
    return row


def get_campaign(user: User, campaign_id: UUID) -> CampaignDetail:
    row = get_visible_campaign_row(user, campaign_id)
    campaign = row.Campaign
    detail = CampaignDetail(
        **vars(CampaignView.model_validate(campaign)),
        **build_creator_status(campaign, row, get_today()),
        brand=build_brand_summary(row.brand),
        matching_trip=None,
    )
    if user.role is Role.CREATOR:
        detail.matching_trip = find_matching_trip(user, campaign)
    else:
        detail.ineligibility_reasons = []
    return detail


def build_brand_detail(row: AnyRow) -> BrandDetail:
    """`row` has the columns of SELECT_BRANDS."""
    summary = build_brand_summary(row.brand)
    return BrandDetail(**vars(summary), description=row.description, is_saved=row.is_saved)


def get_brand(user: User, brand_id: UUID) -> BrandDetail:
    parameters = {"user_id": user.id, "brand_id": brand_id}
    row = db.session.execute(SELECT_BRAND_BY_ROLE[user.role], parameters).one_or_none()
    if row is None:
        raise NotFoundError("This brand is no longer available.")
    return build_brand_detail(row)


def list_brand_campaigns(user: User, brand_id: UUID, query: PageQuery) -> CampaignCardPage:
    rows, next_cursor = OPEN_CAMPAIGNS_BY_ROLE[user.role].fetch_page(
        query, brand_id=brand_id, **get_viewer_parameters(user)
    )
    if not rows:
        # Raises NotFoundError if the list is empty because the brand is hidden.
        get_brand(user, brand_id)
    cards = build_cards(rows)
    if user.role is not Role.CREATOR:
        for card in cards:
            card.ineligibility_reasons = []
    return CampaignCardPage(items=cards, next_cursor=next_cursor)
