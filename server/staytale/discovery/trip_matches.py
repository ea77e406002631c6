"""Campaigns in a trip's city whose dates overlap the trip."""

from typing import Any

from sqlalchemy import Select, and_, bindparam, func, literal_column, select

from staytale.auth.models import User
from staytale.campaigns.models import Campaign
from staytale.core.database import db
from staytale.core.pagination import PagedStatement
from staytale.discovery.cards import load_cards
from staytale.discovery.listing import (
    IS_LISTED,
    TODAY,
    get_viewer_parameters,
    select_capped_count,
    split_capped_count,
)
from staytale.discovery.schemas import (
    CampaignPreview,
    RouteStop,
    RouteView,
    TripPage,
    TripQuery,
    TripWithMatches,
)
from staytale.profiles.queries import USER_ID
from staytale.trips.models import Trip, TripState
from staytale.trips.schemas import TripView
from staytale.uploads.schemas import build_image

PREVIEW_LIMIT = 3
ROUTE_STOP_LIMIT = 3
ROUTE_CARD_LIMIT = 6

IS_OWN_TRIP = Trip.creator_id == USER_ID
IS_PLANNED = Trip.end_date >= TODAY
TRIP_ORDER = (Trip.start_date, Trip.id)
MATCHES_TRIP = and_(
    Campaign.destination_key == Trip.destination_key,
    Campaign.end_date >= Trip.start_date,
    Campaign.start_date <= Trip.end_date,
)


def build_match_array(column: Any, limit: int) -> Any:
    """Collect `column` of a trip's first matches, in the order of the destination index."""
    matches: Select[Any] = (
        select(column)
        .select_from(Campaign)
        .where(IS_LISTED, MATCHES_TRIP)
        .order_by(Campaign.end_date, Campaign.start_date, Campaign.id)
        .limit(literal_column(str(limit)))
        .correlate(Trip)
    )
    return func.array(matches.scalar_subquery())


PLANNED_TRIPS = PagedStatement(
    select(
        Trip,
        select_capped_count(MATCHES_TRIP).label("capped_count"),
        build_match_array(
            func.json_build_array(Campaign.cover_key, Campaign.services), PREVIEW_LIMIT
        ).label("previews"),
    ).where(IS_OWN_TRIP, IS_PLANNED),
    TRIP_ORDER,
)
PAST_TRIPS = PagedStatement(
    select(
        Trip,
        literal_column("0").label("capped_count"),
        literal_column("'{}'::json[]").label("previews"),
    ).where(IS_OWN_TRIP, ~IS_PLANNED),
    TRIP_ORDER,
    descending=True,
)
SELECT_ROUTE = (
    select(Trip, build_match_array(Campaign.id, ROUTE_CARD_LIMIT))
    .where(IS_OWN_TRIP, IS_PLANNED, func.cardinality(build_match_array(Campaign.id, 1)) > 0)
    .order_by(*TRIP_ORDER)
    .limit(literal_column(str(ROUTE_STOP_LIMIT)))
)
SELECT_MATCHING_TRIP = (
    select(Trip)
    .join(Campaign, MATCHES_TRIP)
    .where(IS_OWN_TRIP, IS_PLANNED, Campaign.id == bindparam("campaign_id"))
    .order_by(*TRIP_ORDER)
    .limit(literal_column("1"))
)


def build_trip_with_matches(trip: Trip, capped_count: int, previews: list[Any]) -> TripWithMatches:
    match_count, is_exact = split_capped_count(capped_count)
    return TripWithMatches(
        **vars(TripView.model_validate(trip)),
        match_count=match_count,
        is_match_count_exact=is_exact,
        match_previews=[
            CampaignPreview(cover=build_image(cover_key), services=services)
            for cover_key, services in previews
        ],
    )


def list_trips(user: User, query: TripQuery) -> TripPage:
    statement = PLANNED_TRIPS if query.state is TripState.PLANNED else PAST_TRIPS
    rows, next_cursor = statement.fetch_page(query, **get_viewer_parameters(user))
    items = [build_trip_with_matches(row.Trip, row.capped_count, row.previews) for row in rows]
    return TripPage(items=items, next_cursor=next_cursor)


def list_route_campaigns(user: User) -> RouteView:
    rows = db.session.execute(SELECT_ROUTE, get_viewer_parameters(user)).all()
    cards = load_cards(user, [campaign_id for _, ids in rows for campaign_id in ids])
    card_by_id = {card.id: card for card in cards}
    return RouteView(
        items=[
            RouteStop(
                trip=TripView.model_validate(trip),
                campaigns=[card_by_id[campaign_id] for campaign_id in campaign_ids],
            )
            for trip, campaign_ids in rows
        ]
    )


def find_matching_trip(user: User, campaign: Campaign) -> TripView | None:
    parameters = get_viewer_parameters(user) | {"campaign_id": campaign.id}
    trip = db.session.scalar(SELECT_MATCHING_TRIP, parameters)
    return TripView.model_validate(trip) if trip else None
