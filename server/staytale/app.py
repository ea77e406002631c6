"""The application factory."""

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

import staytale.chat.events  # noqa: F401  Registers the socket's event handlers.
from staytale import health, maintenance
from staytale.account import legal
from staytale.account import routes as account_routes
from staytale.auth import commands as reviewer_commands
from staytale.auth import pages as sign_in_pages
from staytale.auth import routes as auth_routes
from staytale.campaigns import routes as campaign_routes
from staytale.chat import routes as chat_routes
from staytale.collaborations import routes as collaboration_routes
from staytale.core.api import MAX_JSON_BYTES
from staytale.core.config import Settings, load_settings
from staytale.core.database import init_database
from staytale.core.error_responses import init_error_responses
from staytale.core.logs import init_logging
from staytale.core.mail import init_mail
from staytale.core.rate_limits import init_rate_limits
from staytale.core.realtime import init_realtime, socketio
from staytale.discovery import routes as discovery_routes
from staytale.moderation import review_routes
from staytale.moderation import routes as moderation_routes
from staytale.notifications import routes as notification_routes
from staytale.notifications.outbox import poll_outbox
from staytale.trips import routes as trip_routes
from staytale.uploads import routes as upload_routes

BLUEPRINTS = [
    health.blueprint,
    maintenance.blueprint,
    auth_routes.blueprint,
    sign_in_pages.blueprint,
    sign_in_pages.font_blueprint,
    reviewer_commands.blueprint,
    upload_routes.blueprint,
    notification_routes.blueprint,
    campaign_routes.blueprint,
    trip_routes.blueprint,
    collaboration_routes.blueprint,
    chat_routes.blueprint,
    discovery_routes.blueprint,
    moderation_routes.blueprint,
    review_routes.blueprint,
    account_routes.blueprint,
    legal.blueprint,
]


def create_routed_app() -> Flask:
    """Return an application with every route and no configuration."""
    app = Flask("staytale", static_folder=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app


def create_app(settings: Settings | None = None) -> Flask:
    settings = settings or load_settings()
    app = create_routed_app()
    app.config["SETTINGS"] = settings
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BYTES
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    init_logging(app, settings.log_level)
    init_error_responses(app)
    init_database(app, settings.database_url)
    init_mail(app)
    init_rate_limits(app, settings.redis_url)
    init_realtime(app, settings)
    return app


def create_server_app() -> Flask:
    """Like create_app, with the background task that a server runs and a CLI command does not."""
    app = create_app()
    socketio.start_background_task(poll_outbox, app)
    return app
