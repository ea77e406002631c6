"""Keyset pagination with opaque cursors."""

import base64
from collections.abc import Sequence
from datetime import date, datetime
from functools import cached_property
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Integer, Row, Select, bindparam, tuple_

from staytale.core.database import db
from staytale.core.errors import InvalidInputError
from staytale.core.schemas import InputModel, Text, ViewModel

ItemT = TypeVar("ItemT")
AnySelect = Select[*tuple[Any, ...]]
AnyRow = Row[*tuple[Any, ...]]
RowPage = tuple[Sequence[AnyRow], str | None]

# Rendered as a literal, because PostgreSQL replans a statement whose limit is a parameter.
ROW_LIMIT = bindparam("row_limit", type_=Integer, literal_execute=True)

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


def convert_to_dicts(rows: Sequence[AnyRow]) -> list[dict[str, Any]]:
    """Read the column names once; Row._asdict rebuilds them for every row."""
    names = rows[0]._fields if rows else ()
    return [dict(zip(names, row, strict=True)) for row in rows]


def encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(list(values))).decode()


def build_cursor_error() -> InvalidInputError:
    return InvalidInputError(
        field_errors={"cursor": "This list has changed. Refresh it to continue."}
    )


def decode_cursor(cursor: str, value_types: Sequence[type]) -> tuple[Any, ...]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return tuple(
            CURSOR_VALUE_ADAPTERS[value_type].validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        )
    except (ValueError, TypeError):
        raise build_cursor_error() from None


def build_cursor_condition(sort_columns: Sequence[Any], *, descending: bool) -> ColumnElement[bool]:
    sort_key = tuple_(*sort_columns)
    cursor_key = tuple_(
        *(
            bindparam(f"cursor_{index}", type_=column.type)
            for index, column in enumerate(sort_columns)
        )
    )
    return sort_key < cursor_key if descending else sort_key > cursor_key


def build_cursor_parameters(cursor: str, sort_columns: Sequence[Any]) -> dict[str, Any]:
    values = decode_cursor(cursor, [column.type.python_type for column in sort_columns])
    return {f"cursor_{index}": value for index, value in enumerate(values)}


class PagedStatement:
    """A statement with its sort order. Building it costs more than running it, so a list
    builds one at import, with bindparam placeholders, and reuses it for every request.

    sort_columns must be non-null and jointly unique. They are appended to each row, after the
    statement's own columns.
    """

    def __init__(
        self, statement: AnySelect, sort_columns: Sequence[Any], *, descending: bool = False
    ) -> None:
        self.statement = statement
        self.sort_columns = sort_columns
        self.descending = descending

    def add_sort_order(self, statement: AnySelect, columns: Sequence[Any]) -> AnySelect:
        return statement.add_columns(*(column.label(None) for column in columns)).order_by(
            *(column.desc() if self.descending else column for column in columns)
        )

    def select_page(self, statement: AnySelect) -> AnySelect:
        return self.add_sort_order(statement, self.sort_columns).limit(ROW_LIMIT)

    @cached_property
    def first_page(self) -> AnySelect:
        return self.select_page(self.statement)

    @cached_property
    def next_page(self) -> AnySelect:
        condition = build_cursor_condition(self.sort_columns, descending=self.descending)
        return self.select_page(self.statement.where(condition))

    def fetch_page(self, query: PageQuery, **parameters: Any) -> RowPage:
        """Return one page of rows and the next cursor."""
        statement = self.next_page if query.cursor else self.first_page
        if query.cursor:
            parameters |= build_cursor_parameters(query.cursor, self.sort_columns)
        # The extra row shows that there is a next page.
        rows = db.session.execute(statement, parameters | {"row_limit": query.limit + 1}).all()
        if len(rows) <= query.limit:
            return rows, None
        return rows[: query.limit], encode_cursor(rows[query.limit - 1][-len(self.sort_columns) :])
