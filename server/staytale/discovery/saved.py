"""A creator's saved campaigns and brands. Saving and removing are idempotent."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from staytale.auth.models import User
from staytale.campaigns.models import Campaign
from staytale.core.database import db
from staytale.core.pagination import PagedStatement, PageQuery
from staytale.discovery.cards import SELECT_CARDS, build_cards
from staytale.discovery.details import (
    IS_AVAILABLE_BRAND,
    SELECT_BRANDS,
    build_brand_detail,
    get_brand,
    get_visible_campaign_row,
)
from staytale.discovery.models import SavedBrand, SavedCampaign
from staytale.discovery.schemas import BrandPage, CampaignCardPage
from staytale.profiles.models import Brand
from staytale.profiles.queries import USER_ID

SAVED_CAMPAIGNS = PagedStatement(
    SELECT_CARDS.join_from(Campaign, SavedCampaign).where(
        SavedCampaign.user_id == USER_ID, IS_AVAILABLE_BRAND
    ),
    (SavedCampaign.created_at, SavedCampaign.campaign_id),
    descending=True,
)
SAVED_BRANDS = PagedStatement(
    SELECT_BRANDS.join_from(SavedBrand, Brand).where(
        SavedBrand.user_id == USER_ID, IS_AVAILABLE_BRAND
    ),
    (SavedBrand.created_at, SavedBrand.brand_id),
    descending=True,
)


def list_saved_campaigns(user: User, query: PageQuery) -> CampaignCardPage:
    rows, next_cursor = SAVED_CAMPAIGNS.fetch_page(query, user_id=user.id)
    return CampaignCardPage(items=build_cards(rows), next_cursor=next_cursor)


def list_saved_brands(user: User, query: PageQuery) -> BrandPage:
    rows, next_cursor = SAVED_BRANDS.fetch_page(query, user_id=user.id)
    return BrandPage(items=[build_brand_detail(row) for row in rows], next_cursor=next_cursor)


def save_campaign(user: User, campaign_id: UUID) -> None:
    get_visible_campaign_row(user, campaign_id)
    statement = insert(SavedCampaign).values(user_id=user.id, campaign_id=campaign_id)
    db.session.execute(statement.on_conflict_do_nothing())


def save_brand(user: User, brand_id: UUID) -> None:
    get_brand(user, brand_id)
    statement = insert(SavedBrand).values(user_id=user.id, brand_id=brand_id)
    db.session.execute(statement.on_conflict_do_nothing())


def unsave_campaign(user: User, campaign_id: UUID) -> None:
    db.session.execute(delete(SavedCampaign).filter_by(user_id=user.id, campaign_id=campaign_id))


def unsave_brand(user: User, brand_id: UUID) -> None:
    db.session.execute(delete(SavedBrand).filter_by(user_id=user.id, brand_id=brand_id))
