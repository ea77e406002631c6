"""The SQLAlchemy base class, the request's session and its transaction."""

import enum
import uuid
from collections.abc import Callable
from datetime import datetime
from pathlib import Path
from typing import Annotated

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from psycopg import Connection, RawCursor
from pydantic_core import from_json
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, event, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, mapped_column

from staytale.core.clock import get_now
from staytale.core.logs import log_exception

CONNECT_TIMEOUT_SECONDS = 5
STATEMENT_TIMEOUT_MS = 10_000
# Per connection. The API has more distinct statements than psycopg's default of 100, which would
# evict each one before its next use and make PostgreSQL plan it again.
MAX_PREPARED_STATEMENTS = 300
SESSION_SETTINGS = {
    "statement_timeout": STATEMENT_TIMEOUT_MS,
    "timezone": "UTC",
    "jit": "off",
    # The default of 4 models a hard disk, and sorts a busy user's rows instead of using an index.
    "random_page_cost": 1.1,
}
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_now)]


def create_enum_type(enum_class: type[enum.Enum], *, has_constraint: bool = True) -> Enum:
    """Store enum values as text, so that a migration can add a value inside a transaction."""
    return Enum(
        enum_class,
        native_enum=False,
        create_constraint=has_constraint,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        enum.StrEnum: create_enum_type(enum.Enum),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def raise_prepared_statement_limit(connection: Connection, _record: object) -> None:
    connection.prepared_max = MAX_PREPARED_STATEMENTS


def init_database(app: Flask, database_url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = build_engine_url(database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": 10,
        "max_overflow": 10,
        "pool_timeout": CONNECT_TIMEOUT_SECONDS,
        "pool_pre_ping": True,
        # The most recently used connection has the most statements prepared.
        "pool_use_lifo": True,
        "hide_parameters": True,
        "json_deserializer": from_json,
        # With PostgreSQL's own $1 placeholders, psycopg does not parse each statement in Python.
        "paramstyle": "numeric_dollar",
        "connect_args": {
            "cursor_factory": RawCursor,
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": STATEMENT_TIMEOUT_MS,
            "options": " ".join(f"-c {name}={value}" for name, value in SESSION_SETTINGS.items()),
        },
    }
    db.init_app(app)
    with app.app_context():
        event.listen(db.engine, "connect", raise_prepared_statement_limit)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def use_autocommit() -> None:
    """Skip the BEGIN and COMMIT round trips of a request that only reads. At the READ COMMITTED
    level each statement has its own snapshot anyway, so the results are the same."""
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer a side effect until commit_transaction; a failed request discards it."""
    db.session.info.setdefault("after_commit", []).append(callback)


def commit_transaction() -> None:
    """Commit, then run the deferred callbacks. A callback's failure cannot undo the commit.

    A transaction that only reads is committed too, because after a ROLLBACK psycopg discards every
    statement that the connection has prepared.
    """
    callbacks = db.session.info.pop("after_commit", [])
    db.session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception as error:
            log_exception("after_commit_callback_failed", error)
