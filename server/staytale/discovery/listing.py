"""Which campaigns Discover lists, and how they are counted.

This package builds its statements once, with bound parameters for the values that vary.
get_viewer_parameters supplies the two that most of them share.
"""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    Select,
    and_,
    bindparam,
    func,
    literal_column,
    select,
    union_all,
)

from staytale.auth.models import User
from staytale.campaigns.models import Campaign
from staytale.core.clock import get_today
from staytale.profiles.models import Block, Brand
from staytale.profiles.queries import USER_ID

MAX_EXACT_COUNT = 1000

TODAY = bindparam("today", type_=Date)

# Only an approved account can publish or plan a trip, and deletion withdraws both, so these few
# users are all that a list must exclude. The statuses are literals to match partial indexes.
HIDDEN_USER_IDS = union_all(
    select(User.id).where(User.status == literal_column("'suspended'")),
    select(Block.blocked_id).where(Block.blocker_id == USER_ID),
    select(Block.blocker_id).where(Block.blocked_id == USER_ID),
)
# A CTE, so that a statement with several uses of IS_LISTED computes it once.
HIDDEN_BRAND_IDS = select(
    select(Brand.id)
    .where(Brand.owner_user_id == func.any(func.array(HIDDEN_USER_IDS.scalar_subquery())))
    .cte("hidden_brands")
)
IS_OPEN = and_(Campaign.state == literal_column("'open'"), Campaign.end_date >= TODAY)
IS_LISTED = and_(IS_OPEN, Campaign.brand_id.not_in(HIDDEN_BRAND_IDS))


def get_viewer_parameters(user: User) -> dict[str, Any]:
    return {"user_id": user.id, "today": get_today()}


def select_capped_count(*conditions: ColumnElement[bool]) -> Select[int]:
    """Count the listed campaigns that meet `conditions`, stopping after MAX_EXACT_COUNT + 1."""
    matches = (
        select(literal_column("1"))
        .select_from(Campaign)
        .where(IS_LISTED, *conditions)
        .limit(literal_column(str(MAX_EXACT_COUNT + 1)))
        .correlate_except(Campaign)
        .subquery()
    )
    return select(func.count().label("campaign_count")).select_from(matches)


def split_capped_count(capped_count: int) -> tuple[int, bool]:
    """Return the count to show and whether it is exact."""
    return min(capped_count, MAX_EXACT_COUNT), capped_count <= MAX_EXACT_COUNT
