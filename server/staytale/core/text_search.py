"""Searches names for literal text, ignoring case and accents."""

from typing import Any

from sqlalchemy import ColumnElement, Text, bindparam, func, select


def fold_text(text: Any) -> ColumnElement[str]:
    return func.lower(func.unaccent(text))


def build_search_condition(column: Any) -> ColumnElement[bool]:
    """True if `column` contains the bound parameter `search`."""
    # As a subquery it is evaluated once instead of once per row.
    folded_search = select(fold_text(bindparam("search", type_=Text))).scalar_subquery()
    return func.strpos(fold_text(column), folded_search) > 0
