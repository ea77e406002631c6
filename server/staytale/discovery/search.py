"""Discover: filtering, sorting and counting listed campaigns."""

from collections.abc import Iterable
from functools import cache
from typing import Any

from sqlalchemy import BindParameter, ColumnElement, Select, bindparam, select

from staytale.auth.models import User
from staytale.campaigns.masks import list_overlapping_masks
from staytale.campaigns.models import Campaign
from staytale.collaborations.eligibility import IS_QUALIFIED
from staytale.core.database import db
from staytale.core.pagination import AnySelect, PagedStatement, PageQuery
from staytale.core.schemas import check_date_order
from staytale.discovery.cards import SELECT_CARDS, build_cards, load_cards
from staytale.discovery.destination_filter import resolve_destination
from staytale.discovery.listing import (
    IS_LISTED,
    get_viewer_parameters,
    select_capped_count,
    split_capped_count,
)
from staytale.discovery.schemas import (
    CampaignCard,
    CampaignCount,
    CampaignFilterQuery,
    CampaignSearchPage,
    CampaignSearchQuery,
    CampaignSort,
)
from staytale.discovery.suggestions import suggest_correction


def bind_literal(name: str) -> BindParameter[Any]:
    """Put the escaped value in the SQL. The best index depends on how common a value is, so
    PostgreSQL must not reuse the plan of a different one."""
    return bindparam(name, literal_execute=True)


CONDITION_BY_FILTER: dict[str, ColumnElement[bool]] = {
    "destination_keys": Campaign.destination_key.in_(bind_literal("destination_keys")),
    "country": Campaign.country == bind_literal("country"),
    "start_date": Campaign.end_date >= bind_literal("start_date"),
    "end_date": Campaign.start_date <= bind_literal("end_date"),
    "service_masks": Campaign.service_mask.in_(bind_literal("service_masks")),
    "platform_masks": Campaign.platform_mask.in_(bind_literal("platform_masks")),
    "only_qualified": IS_QUALIFIED,
}
VARYING_FILTERS = {"destination_keys", "start_date", "end_date"}
SORT_COLUMNS = {
    CampaignSort.NEWEST: (Campaign.published_at, Campaign.id),
    CampaignSort.STARTING_SOONEST: (Campaign.start_date, Campaign.id),
    CampaignSort.ENDING_SOONEST: (Campaign.end_date, Campaign.id),
}


def has_varying_filter(filter_names: Iterable[str]) -> bool:
    """Return whether the statement is usually planned anew. Its cards are then loaded by a second,
    prepared statement, because planning their joins costs more than a round trip."""
    return not VARYING_FILTERS.isdisjoint(filter_names)


class CardPageStatement(PagedStatement):
    """Finds a page's sort keys by an index-only scan, then joins the cards of those alone."""

    def select_page(self, statement: AnySelect) -> AnySelect:
        keys = super().select_page(statement).subquery()
        _, campaign_id = keys.c
        cards = SELECT_CARDS.join_from(Campaign, keys, Campaign.id == campaign_id)
        return self.add_sort_order(cards, list(keys.c))


@cache
def build_search_statement(filter_names: tuple[str, ...], sort: CampaignSort) -> PagedStatement:
    conditions = [CONDITION_BY_FILTER[name] for name in filter_names]
    statement_class = PagedStatement if has_varying_filter(filter_names) else CardPageStatement
    return statement_class(
        select().select_from(Campaign).where(IS_LISTED, *conditions),
        SORT_COLUMNS[sort],
        descending=sort is CampaignSort.NEWEST,
    )


@cache
def build_count_statement(filter_names: tuple[str, ...]) -> Select[int]:
    return select_capped_count(*(CONDITION_BY_FILTER[name] for name in filter_names))


def resolve_filters(query: CampaignFilterQuery) -> dict[str, Any]:
    """Return the value of each active filter, keyed as in CONDITION_BY_FILTER."""
    check_date_order(query.start_date, query.end_date, "endDate")
    values = {
        "start_date": query.start_date,
        "end_date": query.end_date,
        "service_masks": list_overlapping_masks(query.services),
        "platform_masks": list_overlapping_masks(query.platforms),
        "only_qualified": query.only_qualified,
    }
    filters = {name: value for name, value in values.items() if value}
    return filters | (resolve_destination(query.destination) if query.destination else {})


def has_unknown_destination(filters: dict[str, Any]) -> bool:
    return filters.get("destination_keys") == []


def count_matches(user: User, filters: dict[str, Any]) -> int:
    if has_unknown_destination(filters):
        return 0
    statement = build_count_statement(tuple(filters))
    return db.session.execute(statement, filters | get_viewer_parameters(user)).scalar_one()


def fetch_cards(
    user: User, filters: dict[str, Any], sort: CampaignSort, query: PageQuery
) -> tuple[list[CampaignCard], str | None]:
    if has_unknown_destination(filters):
        return [], None
    statement = build_search_statement(tuple(filters), sort)
    rows, next_cursor = statement.fetch_page(query, **filters, **get_viewer_parameters(user))
    if has_varying_filter(filters):
        return load_cards(user, [campaign_id for _, campaign_id in rows]), next_cursor
    return build_cards(rows), next_cursor


def is_destination_empty(user: User, filters: dict[str, Any]) -> bool:
    """Return whether the destination filter has no match even without the other filters."""
    destination: dict[str, Any] = {
        name: filters[name] for name in ("destination_keys", "country") if name in filters
    }
    return bool(destination) and count_matches(user, destination) == 0


def search_campaigns(user: User, query: CampaignSearchQuery) -> CampaignSearchPage:
    filters = resolve_filters(query)
    cards, next_cursor = fetch_cards(user, filters, query.sort, query)
    did_you_mean = None
    if not cards and is_destination_empty(user, filters):
        did_you_mean = suggest_correction(user, query.destination)
    return CampaignSearchPage(items=cards, next_cursor=next_cursor, did_you_mean=did_you_mean)


def count_campaigns(user: User, query: CampaignFilterQuery) -> CampaignCount:
    count, is_exact = split_capped_count(count_matches(user, resolve_filters(query)))
    return CampaignCount(count=count, is_exact=is_exact)
