"""Prepares the development database and serves the API on it."""

import os
from pathlib import Path

import psycopg
from flask import Flask
from flask_cors import CORS
from flask_migrate import upgrade
from sqlalchemy import inspect, text

from dev import routes
from dev.database import create_database_if_missing, get_database_name
from dev.mailbox import Mailbox
from dev.network import list_host_names
from dev.seed import seed_demo_data
from dev.settings import build_local_settings
from staytale.app import create_app
from staytale.core.database import commit_transaction, db
from staytale.core.realtime import socketio

DEFAULT_DATABASE_URL = "postgresql:///staytale_dev"
INSTANCE_DIRECTORY = Path(__file__).parent.parent / "instance"


def prepare_database(database_name: str) -> None:
    """Migrate and seed. The `development` schema marks a database that this module seeded."""
    inspector = inspect(db.engine)
    is_seeded = inspector.has_schema("development")
    if not is_seeded and inspector.get_table_names():
        raise SystemExit(
            f"Database {database_name} was not seeded by the development server; "
            "set DATABASE_URL to a new or empty database"
        )
    db.session.execute(text("CREATE SCHEMA IF NOT EXISTS development"))
    commit_transaction()
    upgrade()
    if db.session.scalar(text("SELECT count(*) FROM users")) == 0:
        seed_demo_data()
        # Committing directly discards the mail and socket events that seeding deferred.
        db.session.commit()


def create_dev_app(database_url: str, port: int, expo_port: int) -> Flask:
    mailbox = Mailbox()
    mailbox.controller.start()
    hosts = list_host_names()
    settings = build_local_settings(
        database_url,
        INSTANCE_DIRECTORY / get_database_name(database_url),
        public_url=f"http://localhost:{port}",
        mail_port=mailbox.port,
        redirect_uris=["staytale://sign-in-callback"]
        + [f"exp://{host}:{expo_port}/--/sign-in-callback" for host in hosts]
        + [f"http://{host}:{expo_port}/sign-in-callback" for host in hosts],
        extra_socket_origins=[
            f"http://{host}:{origin_port}" for host in hosts for origin_port in (port, expo_port)
        ],
    )
    app = create_app(settings)
    app.extensions["mailbox"] = mailbox
    app.register_blueprint(routes.blueprint)
    CORS(app, max_age=3600)
    return app


def main() -> None:
    database_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    port = int(os.environ.get("PORT", 8000))
    try:
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        raise SystemExit(
            f"Cannot use PostgreSQL ({str(error).splitlines()[0]}); start it, or set "
            "DATABASE_URL to postgresql://USER@HOST/DATABASE"
        ) from None
    app = create_dev_app(database_url, port, int(os.environ.get("EXPO_PORT", 8081)))
    with app.app_context():
        prepare_database(get_database_name(database_url))
    print(f"API listening on http://localhost:{port}", flush=True)
    socketio.run(app, host="0.0.0.0", port=port)
