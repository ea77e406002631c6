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
    CTE,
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
    tuple_,
    union_all,
)

from staytale.auth.models import User
from staytale.collaborations.queries import select_completed_count, select_live_collaboration_id
from staytale.core.clock import get_today
from staytale.core.database import db
from staytale.core.pagination import (
    ROW_LIMIT,
    AnySelect,
    PagedStatement,
    build_cursor_error,
    convert_to_dicts,
    decode_cursor,
)
from staytale.core.place_names import build_destination_key, build_name_key
from staytale.core.schemas import check_date_order
from staytale.discovery.distance import (
    IS_IN_NORTH_BAND,
    IS_IN_SOUTH_BAND,
    IS_NEARBY,
    build_nearby_parameters,
)
from staytale.discovery.listing import HIDDEN_USER_IDS
from staytale.discovery.schemas import MatchReason, TravellerPage, TravellerQuery
from staytale.profiles.models import Brand, CreatorProfile, SocialProfile
from staytale.profiles.queries import IS_OWN_BRAND, select_social_profiles
from staytale.profiles.summaries import build_creator_summary
from staytale.trips.models import Trip

SELECT_BRAND_LOCATION = select(Brand.id, Brand.city, Brand.country, Brand.lat, Brand.lng).where(
    IS_OWN_BRAND
)

BRAND_ID = bindparam("brand_id", type_=Uuid)
COUNTRY = bindparam("country", type_=Text)
PLATFORMS = bindparam("platforms", type_=ARRAY(SocialProfile.platform.type))
HAS_CITY_NAME = Trip.city_key == bindparam("city_key")
HAS_COUNTRY = Trip.country == COUNTRY
IS_NEARBY_CITY = IS_NEARBY & (Trip.destination_key != bindparam("destination_key"))
IS_DISTANT = IS_NEARBY.is_not(True)

# The kinds of match in each tier. The conditions exclude one another, and an index returns the
# trips of each in order, so PostgreSQL merges them and stops when the page is full.
TIERS = [
    [
        (MatchReason.SAME_CITY, HAS_CITY_NAME & HAS_COUNTRY),
        (MatchReason.NEARBY, IS_IN_SOUTH_BAND & IS_NEARBY_CITY),
        (MatchReason.NEARBY, IS_IN_NORTH_BAND & IS_NEARBY_CITY),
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
IS_AFTER_CURSOR = tuple_(Trip.end_date, Trip.id) > tuple_(
    bindparam("cursor_date", type_=Trip.end_date.type), bindparam("cursor_id", type_=Uuid)
)


def build_platform_condition(creator_id: ColumnElement[UUID]) -> ColumnElement[bool]:
    """A scalar subquery, because PostgreSQL plans EXISTS as a join, which reads every trip."""
    return (
        select(func.bool_or(SocialProfile.platform == any_(PLATFORMS)))
        .where(SocialProfile.user_id == creator_id)
        .scalar_subquery()
    )


def select_tier(tier: int, has_platforms: bool, has_cursor: bool) -> AnySelect:
    trips = union_all(
        *(
            select(
                literal_column(f"'{reason}'").label("match_reason"),
                Trip.end_date,
                Trip.id,
                Trip.creator_id,
            )
            .where(condition, IS_IN_DATE_RANGE, *([IS_AFTER_CURSOR] if has_cursor else []))
            .order_by(Trip.end_date, Trip.id)
            for reason, condition in TIERS[tier]
        )
    ).subquery()
    statement = (
        select(literal_column(str(tier), Integer).label("tier"), trips)
        .where(trips.c.creator_id.not_in(HIDDEN_USER_IDS))
        .order_by(trips.c.end_date, trips.c.id)
    )
    if has_platforms:
        return statement.where(build_platform_condition(trips.c.creator_id))
    return statement


@cache
def build_statement(cursor_tier: int | None, has_platforms: bool) -> PagedStatement:
    """Each tier fills what the earlier ones leave of the page; with a limit of 0 it never runs."""
    tiers: list[CTE] = []
    row_limit: ColumnElement[int] = ROW_LIMIT
    for tier in range(cursor_tier or 0, len(TIERS)):
        tiers.append(select_tier(tier, has_platforms, tier == cursor_tier).limit(row_limit).cte())
        row_limit -= select(func.count()).select_from(tiers[-1]).scalar_subquery()
    matches = union_all(*map(select, tiers)).subquery()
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
    brand = db.session.execute(SELECT_BRAND_LOCATION, {"user_id": user.id}).one()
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


def list_travellers(user: User, query: TravellerQuery) -> TravellerPage:
    check_date_order(query.start_date, query.end_date, "endDate")
    cursor_tier, cursor_date, cursor_id = (
        decode_cursor(query.cursor, [int, date, UUID]) if query.cursor else (None, None, None)
    )
    if cursor_tier not in (None, *range(len(TIERS))):
        raise build_cursor_error()
    rows, next_cursor = build_statement(cursor_tier, bool(query.platforms)).fetch_page(
        query, cursor_date=cursor_date, cursor_id=cursor_id, **build_parameters(user, query)
    )
    items = [
        values | {"creator": build_creator_summary(row.creator_id, row)}
        for row, values in zip(rows, convert_to_dicts(rows), strict=True)
    ]
    return TravellerPage.model_validate({"items": items, "next_cursor": next_cursor})
