"""Normalizes city and country names so that case, accents and punctuation do not matter."""

import re

from anyascii import anyascii

from staytale.core.countries import COUNTRY_ALIASES, COUNTRY_NAMES

# Transliteration can expand one character to dozens, and an index entry has a size limit.
MAX_FOLDED_LENGTH = 200


def split_words(text: str) -> list[str]:
    """Return the lower-case ASCII words of `text`: `St. John's` gives `st` and `johns`."""
    folded_text = anyascii(text).lower().replace("&", " and ").replace("'", "")
    return re.findall(r"[a-z0-9]+", folded_text[:MAX_FOLDED_LENGTH])


def build_name_key(name: str) -> str:
    """Return the value by which two spellings of a place name compare as equal."""
    return "".join(split_words(name))


def build_destination_key(city: str, country: str) -> str:
    return f"{country}:{build_name_key(city)}"


def list_search_terms(name: str) -> list[str]:
    """Return the key of `name` from each word onwards: `New York` gives `newyork` and `york`."""
    words = split_words(name)
    return ["".join(words[index:]) for index in range(len(words))]


def list_country_names(country: str) -> list[str]:
    return [COUNTRY_NAMES[country], *COUNTRY_ALIASES.get(country, [])]


COUNTRY_BY_NAME_KEY = {
    build_name_key(name): country
    for country in COUNTRY_NAMES
    for name in list_country_names(country)
}


def find_country(name: str) -> str | None:
    """Return the code of the country whose whole name or alias is `name`."""
    return COUNTRY_BY_NAME_KEY.get(build_name_key(name))


def remove_country_suffix(city: str, country: str) -> str:
    """Return `Lisbon` for `Lisbon, Portugal` if `country` is PT; otherwise `city` unchanged."""
    name, _, suffix = city.rpartition(",")
    return name.strip() if name.strip() and find_country(suffix) == country else city


def format_destination(city: str, country: str) -> str:
    return f"{city}, {COUNTRY_NAMES[country]}"
