"""Interprets the text of the destination filter."""

from typing import Any

from sqlalchemy import Text, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import TSQUERY

from staytale.campaigns.destinations import Destination
from staytale.core.database import db
from staytale.core.place_names import build_destination_key, find_country, split_words

MATCHES_PREFIX_QUERY = Destination.search_terms.bool_op("@@")(
    cast(bindparam("prefix_query", type_=Text), TSQUERY)
)
SELECT_MATCHING_KEYS = select(func.array_agg(Destination.key)).where(MATCHES_PREFIX_QUERY)


def build_prefix_query(words: list[str]) -> str:
    """Return a tsquery in which every word must start a search term; words are alphanumeric."""
    return " & ".join(f"{word}:*" for word in words)


def resolve_destination(text: str) -> dict[str, Any]:
    """Return the search parameter for non-empty `text`: `country` or `destination_keys`.

    `Porto, Portugal` names exactly one city, as trips and suggestions require, and `UK` names
    exactly one country. In any other text, each word may be the start of a city or country word.
    """
    city, _, country_name = text.rpartition(",")
    if city and (country := find_country(country_name)):
        return {"destination_keys": [build_destination_key(city, country)]}
    if country := find_country(text):
        return {"country": country}
    words = split_words(text)
    if not words:
        return {"destination_keys": []}
    keys = db.session.scalar(SELECT_MATCHING_KEYS, {"prefix_query": build_prefix_query(words)})
    return {"destination_keys": keys or []}
