"""Keyset pagination with opaque cursors."""

import base64
from collections.abc import Sequence
from datetime import date, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Row, Select, tuple_

from staytale.core.database import db
from staytale.core.errors import InvalidInputError
from staytale.core.schemas import InputModel, Text, ViewModel

ItemT = TypeVar("ItemT")

# Keyed by the Python type of a sort column; each adapter accepts only what PostgreSQL can bind.
CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    int: TypeAdapter(Annotated[int, Field(gt=-(2**31), lt=2**31)]),
    str: TypeAdapter(Text),
    date: TypeAdapter(date),
    datetime: TypeAdapter(datetime),
    UUID: TypeAdapter(UUID),
}


class PageQuery(InputModel):
    cursor: Annotated[Text, Field(max_length=500)] | None = None
    limit: Annotated[int, Field(ge=1, le=50)] = 20


class Page(ViewModel, Generic[ItemT]):
    """Subclass it per item type, which gives the OpenAPI component its name."""

    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(list(values))).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> tuple[Any, ...]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return tuple(
            CURSOR_VALUE_ADAPTERS[value_type].validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        )
    except (ValueError, TypeError):
        raise InvalidInputError(
            field_errors={"cursor": "This list has changed. Refresh it to continue."}
        ) from None


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    sort_columns: Sequence[Any],
    query: PageQuery,
    *,
    descending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the next cursor.

    sort_columns must be non-null and jointly unique. They are appended to each row, after the
    statement's own columns.
    """
    if query.cursor:
        values = decode_cursor(query.cursor, [column.type.python_type for column in sort_columns])
        sort_key = tuple_(*sort_columns)
        statement = statement.where(sort_key < values if descending else sort_key > values)
    rows = db.session.execute(
        statement.add_columns(*(column.label(None) for column in sort_columns))
        .order_by(*(column.desc() if descending else column for column in sort_columns))
        .limit(query.limit + 1)
    ).all()
    if len(rows) <= query.limit:
        return rows, None
    return rows[: query.limit], encode_cursor(rows[query.limit - 1][-len(sort_columns) :])
