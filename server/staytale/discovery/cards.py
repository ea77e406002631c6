"""Loads campaign cards with the signed-in creator's status on each."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, literal_column, select, true

from staytale.auth.models import User
from staytale.campaigns.models import Campaign
from staytale.collaborations.eligibility import (
    FOLLOWER_COUNT,
    IS_CURRENT_COLLABORATION,
    build_ineligibility_reasons,
)
from staytale.collaborations.models import Collaboration
from staytale.core.clock import get_today
from staytale.core.database import db
from staytale.core.pagination import AnyRow, convert_to_dicts
from staytale.discovery.models import SavedCampaign
from staytale.discovery.schemas import CampaignCard, CurrentCollaboration
from staytale.profiles.models import Brand
from staytale.profiles.queries import USER_ID
from staytale.profiles.summaries import BRAND_COLUMNS, build_brand_summary
from staytale.uploads.schemas import build_image

# Both subqueries look up one row per card. For EXISTS or a plain join, PostgreSQL would instead
# read everything that the creator has saved or applied to.
SAVED_AT = (
    select(SavedCampaign.created_at)
    .where(SavedCampaign.campaign_id == Campaign.id, SavedCampaign.user_id == USER_ID)
    .correlate(Campaign)
)
CURRENT_COLLABORATION = (
    select(Collaboration.id, Collaboration.state, Collaboration.origin)
    .where(IS_CURRENT_COLLABORATION)
    .limit(literal_column("1"))
    .lateral()
)
SELECT_CREATOR_STATUS = (
    select(
        SAVED_AT.scalar_subquery().is_not(None).label("is_saved"),
        FOLLOWER_COUNT,
        CURRENT_COLLABORATION.c.id.label("collaboration_id"),
        CURRENT_COLLABORATION.c.state.label("collaboration_state"),
        CURRENT_COLLABORATION.c.origin.label("collaboration_origin"),
    )
    .select_from(Campaign)
    .join(Brand)
    .outerjoin(CURRENT_COLLABORATION, true())
)
SELECT_CARDS = SELECT_CREATOR_STATUS.add_columns(
    Campaign.id,
    Campaign.title,
    Campaign.offer,
    Campaign.services,
    Campaign.platforms,
    Campaign.destination_city,
    Campaign.country,
    Campaign.start_date,
    Campaign.end_date,
    Campaign.slots,
    Campaign.slots_used,
    Campaign.min_followers,
    Campaign.state,
    Campaign.cover_key,
    BRAND_COLUMNS,
)
SELECT_CARDS_BY_ID = SELECT_CARDS.where(
    Campaign.id == any_(bindparam("campaign_ids", type_=ARRAY(Uuid)))
)


def build_creator_status(campaign: Any, row: AnyRow, today: date) -> dict[str, Any]:
    """Return the fields of CreatorStatus from a row of SELECT_CREATOR_STATUS."""
    collaboration = row.collaboration_id and CurrentCollaboration(
        id=row.collaboration_id, state=row.collaboration_state, origin=row.collaboration_origin
    )
    reasons = build_ineligibility_reasons(
        campaign,
        today,
        follower_count=row.follower_count,
        has_collaboration=collaboration is not None,
    )
    return {
        "is_saved": row.is_saved,
        "ineligibility_reasons": reasons,
        "collaboration": collaboration,
    }


def build_cards(rows: Sequence[AnyRow]) -> list[CampaignCard]:
    """`rows` have the columns of SELECT_CARDS."""
    today = get_today()
    return [
        CampaignCard.model_validate(
            values
            | build_creator_status(row, row, today)
            | {"cover": build_image(row.cover_key), "brand": build_brand_summary(row.brand)}
        )
        for row, values in zip(rows, convert_to_dicts(rows), strict=True)
    ]


def load_cards(user: User, campaign_ids: Sequence[UUID]) -> list[CampaignCard]:
    """Return the cards of published campaigns that `user` may see, in the given order."""
    if not campaign_ids:
        return []
    parameters = {"user_id": user.id, "campaign_ids": campaign_ids}
    rows = db.session.execute(SELECT_CARDS_BY_ID, parameters).all()
    card_by_id = {card.id: card for card in build_cards(rows)}
    return [card_by_id[campaign_id] for campaign_id in campaign_ids]
