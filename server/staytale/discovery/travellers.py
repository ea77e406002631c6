"""Planned trips that match a brand's location, closest kind of match first.

Within a tier, the trip that ends soonest comes first. An index on the end date starts at today,
whereas one on the start date would have to skip every past trip.
"""

from datetime import date
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Integer,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    func,
    literal_column,
    select,
    union_all,
)

from staytale.auth.models import User
from staytale.collaborations.queries import select_completed_count, select_live_collaboration_id
from staytale.core.clock import get_today
from staytale.core.pagination import (
    ROW_LIMIT,
    AnyRow,
    AnySelect,
    PagedStatement,
    RowPage,
    build_cursor_condition,
    decode_cursor,
)
from staytale.core.place_names import build_destination_key, build_name_key
from staytale.core.schemas import check_date_order
from staytale.discovery.distance import IS_NEARBY, build_nearby_parameters
from staytale.discovery.listing import HIDDEN_USER_IDS
from staytale.discovery.schemas import MatchReason, Traveller, TravellerPage, TravellerQuery
from staytale.profiles.models import CreatorProfile, SocialProfile
from staytale.profiles.queries import get_own_brand, select_social_profiles
from staytale.profiles.summaries import build_creator_summary
from staytale.trips.models import Trip

BRAND_ID = bindparam("brand_id", type_=Uuid)
COUNTRY = bindparam("country", type_=Text)
PLATFORMS = bindparam("platforms", type_=ARRAY(SocialProfile.platform.type))
HAS_CITY_NAME = Trip.city_key == bindparam("city_key")
HAS_COUNTRY = Trip.country == COUNTRY
IS_DISTANT = IS_NEARBY.is_not(True)

# The kinds of match in each tier. The conditions exclude one another.
TIERS = [
    [
        (MatchReason.SAME_CITY, HAS_CITY_NAME & HAS_COUNTRY),
        (MatchReason.NEARBY, IS_NEARBY & (Trip.destination_key != bindparam("destination_key"))),
    ],
    [(MatchReason.SAME_COUNTRY, HAS_COUNTRY & ~HAS_CITY_NAME & IS_DISTANT)],
    # An index can skip the brand's own country for two ranges, but not for `!=`.
    [
        (MatchReason.SAME_CITY_NAME, HAS_CITY_NAME & (Trip.country < COUNTRY) & IS_DISTANT),
        (MatchReason.SAME_CITY_NAME, HAS_CITY_NAME & (Trip.country > COUNTRY) & IS_DISTANT),
    ],
]
IS_IN_DATE_RANGE = and_(
    Trip.end_date >= bindparam("first_date"), Trip.start_date <= bindparam("last_date")
)
# A scalar subquery, because PostgreSQL plans EXISTS as a join, which costs more than running it.
HAS_PLATFORM = (
    select(func.bool_or(SocialProfile.platform == any_(PLATFORMS)))
    .where(SocialProfile.user_id == Trip.creator_id)
    .scalar_subquery()
)


def select_matches(
    tier: int, reason: MatchReason, condition: ColumnElement[bool], has_cursor: bool
) -> AnySelect:
    """Select the next page of one kind of match, so that each kind can use its own index."""
    tier_column = literal_column(str(tier), Integer)
    if has_cursor:
        sort_columns = (tier_column, Trip.end_date, Trip.id)
        condition &= build_cursor_condition(sort_columns, descending=False)
    return (
        select(
            literal_column(f"'{reason}'").label("match_reason"),
            tier_column.label("tier"),
            Trip.end_date,
            Trip.id,
        )
        .where(condition)
        .order_by(Trip.end_date, Trip.id)
        .limit(ROW_LIMIT)
    )


@cache
def build_tier_statement(tier: int, has_platforms: bool, has_cursor: bool) -> PagedStatement:
    conditions = [IS_IN_DATE_RANGE, Trip.creator_id.not_in(HIDDEN_USER_IDS)]
    if has_platforms:
        conditions.append(HAS_PLATFORM)
    branches = [
        select_matches(tier, reason, and_(condition, *conditions), has_cursor)
        for reason, condition in TIERS[tier]
    ]
    matches = union_all(*branches).subquery()
    return PagedStatement(
        select(
            matches.c.match_reason,
            Trip.id,
            Trip.creator_id,
            Trip.city,
            Trip.country,
            Trip.start_date,
            Trip.end_date,
            Trip.notes,
            CreatorProfile.display_name,
            CreatorProfile.avatar_key,
            select_completed_count(Trip.creator_id).label("completed_count"),
            select_live_collaboration_id(Trip.creator_id, BRAND_ID).label("live_collaboration_id"),
            select_social_profiles(Trip.creator_id),
        )
        .join_from(matches, Trip, Trip.id == matches.c.id)
        .join(CreatorProfile, CreatorProfile.user_id == Trip.creator_id),
        (matches.c.tier, matches.c.end_date, matches.c.id),
    )


def build_parameters(user: User, query: TravellerQuery) -> dict[str, Any]:
    brand = get_own_brand(user)
    return build_nearby_parameters(brand.lat, brand.lng) | {
        "user_id": user.id,
        "brand_id": brand.id,
        "country": brand.country,
        "city_key": build_name_key(brand.city),
        "destination_key": build_destination_key(brand.city, brand.country),
        "first_date": max(get_today(), query.start_date or date.min),
        "last_date": query.end_date or date.max,
        "platforms": query.platforms,
    }


def fetch_matches(query: TravellerQuery, parameters: dict[str, Any]) -> RowPage:
    """Query one tier after another until the page is full."""
    cursor_tier, cursor_date, _ = (
        decode_cursor(query.cursor, [int, date, UUID]) if query.cursor else (0, date.min, None)
    )
    rows: list[AnyRow] = []
    for tier in range(len(TIERS)):
        statement = build_tier_statement(tier, bool(query.platforms), bool(query.cursor))
        if tier < cursor_tier:
            continue
        # In the cursor's tier, the index scan can start at the cursor's date.
        first_date = max(parameters["first_date"], cursor_date if tier == cursor_tier else date.min)
        rows += statement.fetch_rows(query, **parameters | {"first_date": first_date})
        if len(rows) > query.limit:
            break
    return statement.build_page(rows, query)


def list_travellers(user: User, query: TravellerQuery) -> TravellerPage:
    check_date_order(query.start_date, query.end_date, "endDate")
    rows, next_cursor = fetch_matches(query, build_parameters(user, query))
    items = [
        Traveller(
            **row._asdict(),
            creator=build_creator_summary(row.creator_id, row),
        )
        for row in rows
    ]
    return TravellerPage(items=items, next_cursor=next_cursor)
