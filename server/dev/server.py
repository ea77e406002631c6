"""Prepares the development database and serves the API on it."""

import argparse
import os
import shutil
from pathlib import Path

import psycopg
from flask import Flask
from flask_cors import CORS
from flask_migrate import upgrade
from sqlalchemy import delete, inspect, text

from dev import routes
from dev.database import create_database_if_missing, get_database_name
from dev.mailbox import Mailbox
from dev.network import list_host_names
from dev.seed import seed_demo_data
from dev.settings import build_local_settings
from staytale.app import create_app
from staytale.core.config import get_settings
from staytale.core.database import db
from staytale.core.realtime import socketio
from staytale.notifications.models import PendingEmail
from staytale.notifications.outbox import poll_outbox

DEFAULT_DATABASE_URL = "postgresql:///staytale_dev"
TEST_LOGINS = [
    f"{name}@staytale.test"
    for name in ("creator", "brand", "reviewer", "pending", "rejected", "suspended")
]
INSTANCE_DIRECTORY = Path(__file__).parent.parent / "instance"


def claim_database(database_name: str) -> None:
    """Mark an empty database with the `development` schema; refuse one that holds other data."""
    inspector = inspect(db.engine)
    if not inspector.has_schema("development") and inspector.get_table_names():
        raise SystemExit(
            f"Database {database_name} was not seeded by the development server; "
            "set DATABASE_URL to a new or empty database"
        )
    db.session.execute(text("CREATE SCHEMA IF NOT EXISTS development"))
    db.session.commit()


def reset_data() -> None:
    db.session.execute(text("DROP SCHEMA public CASCADE; CREATE SCHEMA public"))
    db.session.commit()
    shutil.rmtree(get_settings().upload_directory, ignore_errors=True)


def prepare_data() -> None:
    upgrade()
    if db.session.scalar(text("SELECT count(*) FROM users")) == 0:
        seed_demo_data()
        db.session.execute(delete(PendingEmail))
        # Unlike commit_transaction, this discards the events that seeding deferred.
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
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("--reset", action="store_true", help="restore the demo data first")
    arguments = parser.parse_args()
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
        claim_database(get_database_name(database_url))
        if arguments.reset:
            reset_data()
        prepare_data()
    print(f"API listening on http://localhost:{port}")
    print(f"Test logins: {', '.join(TEST_LOGINS)}", flush=True)
    socketio.start_background_task(poll_outbox, app)
    socketio.run(app, host="0.0.0.0", port=port)
