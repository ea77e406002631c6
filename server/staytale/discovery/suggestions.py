"""Destination suggestions while typing, and the correction for a mistyped destination."""

from difflib import get_close_matches
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Text,
    any_,
    bindparam,
    func,
    literal_column,
    null,
    select,
    true,
)

from staytale.auth.models import User
from staytale.campaigns.destinations import Destination
from staytale.campaigns.models import Campaign
from staytale.core.countries import COUNTRY_NAMES
from staytale.core.database import db
from staytale.core.pagination import AnySelect
from staytale.core.place_names import (
    COUNTRY_BY_NAME_KEY,
    build_name_key,
    find_country,
    format_destination,
    list_country_names,
    list_search_terms,
    split_words,
)
from staytale.discovery.destination_filter import MATCHES_PREFIX_QUERY, build_prefix_query
from staytale.discovery.listing import (
    get_viewer_parameters,
    select_capped_count,
    split_capped_count,
)
from staytale.discovery.schemas import DestinationSuggestion, DestinationSuggestions

CITY_LIMIT = 6
COUNTRY_LIMIT = 2
CORRECTION_CANDIDATE_LIMIT = 8
MIN_CORRECTION_SIMILARITY = 0.75

NAME_KEY = bindparam("name_key", type_=Text)
COUNTRY_TERMS = [
    (term, country)
    for country in COUNTRY_NAMES
    for name in list_country_names(country)
    for term in list_search_terms(name)
]


def select_with_counts(
    candidates: AnySelect, campaign_column: Any, limit: int
) -> Select[str | None, str, int]:
    """Count the candidates' campaigns in order of `rank`, until `limit` of them have any."""
    ranked = candidates.order_by("rank").subquery()
    counts = select_capped_count(campaign_column == ranked.c.key).lateral()
    return (
        select(ranked.c.city, ranked.c.country, counts.c.campaign_count)
        .join_from(ranked, counts, true())
        .where(counts.c.campaign_count > literal_column("0"))
        .order_by(ranked.c.rank)
        .limit(literal_column(str(limit)))
    )


def select_cities(rank: ColumnElement[Any]) -> AnySelect:
    return select(Destination.key, Destination.city, Destination.country, rank.label("rank"))


UNPOPULARITY = -Destination.publication_count
SELECT_POPULAR_CITIES = select_with_counts(
    select_cities(UNPOPULARITY), Campaign.destination_key, CITY_LIMIT
)
# A city whose own name starts with the text ranks above one that matches by its country.
SELECT_MATCHING_CITIES = select_with_counts(
    select_cities(func.row(~Destination.city_key.startswith(NAME_KEY), UNPOPULARITY)).where(
        MATCHES_PREFIX_QUERY
    ),
    Campaign.destination_key,
    CITY_LIMIT,
)
SELECT_COUNTRIES = select_with_counts(
    select(
        Destination.country.label("key"),
        null().label("city"),
        Destination.country,
        func.sum(UNPOPULARITY).label("rank"),
    )
    .where(Destination.country == any_(bindparam("countries", type_=ARRAY(Text))))
    .group_by(Destination.country),
    Campaign.country,
    COUNTRY_LIMIT,
)
TRIGRAM_DISTANCE = Destination.city_key.op("<->")(NAME_KEY)
SELECT_SIMILAR_CITIES = (
    select(Destination.city_key)
    .order_by(TRIGRAM_DISTANCE)
    .limit(literal_column(str(CORRECTION_CANDIDATE_LIMIT)))
)
SELECT_CITIES_BY_KEY = select_with_counts(
    select_cities(UNPOPULARITY).where(Destination.city_key == NAME_KEY),
    Campaign.destination_key,
    1,
)


def fetch_suggestions(
    user: User, statement: Select[str | None, str, int], **parameters: Any
) -> list[DestinationSuggestion]:
    suggestions = []
    for city, country, capped_count in db.session.execute(
        statement, parameters | get_viewer_parameters(user)
    ):
        count, is_exact = split_capped_count(capped_count)
        label = format_destination(city, country) if city else COUNTRY_NAMES[country]
        suggestions.append(
            DestinationSuggestion(
                label=label, city=city, country=country, count=count, is_exact=is_exact
            )
        )
    return suggestions


def suggest_correction(user: User, text: str) -> str | None:
    """Return the label of the listed city or country whose name is closest to `text`."""
    name_key = build_name_key(text.partition(",")[0])
    if not name_key or find_country(text):
        return None
    city_keys = db.session.scalars(SELECT_SIMILAR_CITIES, {"name_key": name_key}).all()
    country_keys = [key for key in COUNTRY_BY_NAME_KEY if key[0] == name_key[0]]
    close_keys = get_close_matches(
        name_key, {*city_keys, *country_keys}, cutoff=MIN_CORRECTION_SIMILARITY
    )
    for key in close_keys:
        if country := COUNTRY_BY_NAME_KEY.get(key):
            suggestions = fetch_suggestions(user, SELECT_COUNTRIES, countries=[country])
        else:
            suggestions = fetch_suggestions(user, SELECT_CITIES_BY_KEY, name_key=key)
        if suggestions:
            return suggestions[0].label
    return None


def list_matching_destinations(user: User, words: list[str]) -> list[DestinationSuggestion]:
    if not words:
        return []
    name_key = "".join(words)
    cities = fetch_suggestions(
        user, SELECT_MATCHING_CITIES, name_key=name_key, prefix_query=build_prefix_query(words)
    )
    codes = [country for term, country in COUNTRY_TERMS if term.startswith(name_key)]
    countries = fetch_suggestions(user, SELECT_COUNTRIES, countries=codes) if codes else []
    return sorted(
        countries + cities,
        key=lambda item: (
            item.city is not None and not build_name_key(item.city).startswith(name_key),
            -item.count,
        ),
    )


def suggest_destinations(user: User, text: str) -> DestinationSuggestions:
    if not text:
        items = fetch_suggestions(user, SELECT_POPULAR_CITIES)
        items.sort(key=lambda item: -item.count)
    else:
        items = list_matching_destinations(user, split_words(text))
    did_you_mean = None if items else suggest_correction(user, text)
    return DestinationSuggestions(items=items, did_you_mean=did_you_mean)
