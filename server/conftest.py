from contextlib import ExitStack, closing

import pytest
from flask_migrate import upgrade
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import Engine, create_engine, event

from dev.database import create_temporary_database
from dev.mailbox import Mailbox
from dev.process import ServerProcess
from dev.settings import build_local_settings
from staytale.app import create_app
from staytale.auth.tokens import issue_token
from staytale.core.database import Base, build_engine_url, commit_transaction, db
from staytale.core.rate_limits import init_rate_limits
from staytale.core.realtime import socketio
from staytale.notifications.outbox import send_due_emails
from tests.support.factories import BrandFactory, create_creator, factory_session
from tests.support.live_clients import LiveConversation
from tests.support.partnership import Partnership
from tests.support.sign_in import SignInFlow

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=50,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def mailbox():
    mailbox = Mailbox()
    mailbox.controller.start()
    yield mailbox
    mailbox.controller.stop()


@pytest.fixture(scope="session")
def shared_app(mailbox, tmp_path_factory):
    with create_temporary_database() as database_url:
        upload_directory = tmp_path_factory.mktemp("uploads")
        app = create_app(
            build_local_settings(database_url, upload_directory, mail_port=mailbox.port)
        )
        with app.app_context():
            upgrade()
        # Autocommit keeps the tests' own queries from holding locks or stale snapshots.
        engine = create_engine(build_engine_url(database_url), isolation_level="AUTOCOMMIT")
        factory_session.configure(bind=engine)
        yield app
        engine.dispose()
        with app.app_context():
            db.engine.dispose()


@pytest.fixture(autouse=True)
def app(shared_app, mailbox, tmp_path):
    """The application with empty tables, uploads, mailbox and rate limits."""
    original_settings = shared_app.config["SETTINGS"]
    shared_app.config["SETTINGS"] = original_settings.model_copy(
        update={"upload_directory": tmp_path / "uploads"}
    )
    init_rate_limits(shared_app, redis_url=None)
    mailbox.messages.clear()
    yield shared_app
    shared_app.config["SETTINGS"] = original_settings
    factory_session.remove()
    for table in reversed(Base.metadata.sorted_tables):
        factory_session.execute(table.delete())
    factory_session.remove()


@pytest.fixture
def settings(app):
    """This test's own copy of the settings; changes apply to its requests."""
    return app.config["SETTINGS"]


@pytest.fixture
def session():
    """The factories' session. Call session.refresh(row) to see what a request changed."""
    return factory_session


@pytest.fixture
def count_page_queries():
    """Return how many SQL statements one full page of the list at `path` executes."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    def count_page_queries(client, path, limit):
        statements.clear()
        page = client.get(f"{path}{'&' if '?' in path else '?'}limit={limit}").json
        assert len(page["items"]) == limit
        return len(statements)

    event.listen(Engine, "before_cursor_execute", record_statement)
    yield count_page_queries
    event.remove(Engine, "before_cursor_execute", record_statement)


@pytest.fixture
def create_token(app):
    def create_token(user):
        with app.app_context():
            token = issue_token(user)
            commit_transaction()
        return token

    return create_token


@pytest.fixture
def client(app):
    """An anonymous HTTP client."""
    return app.test_client()


@pytest.fixture
def create_client(app, create_token):
    """Return an HTTP client that is signed in as `user`."""

    def create_client(user):
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_token(user)}"
        return client

    return create_client


@pytest.fixture
def connect_socket(app, create_token):
    """Return an in-memory Socket.IO client for `user`, or for an existing `token`."""
    sockets = []

    def connect_socket(user=None, token=None):
        sockets.append(socketio.test_client(app, auth={"token": token or create_token(user)}))
        return sockets[-1]

    yield connect_socket
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()


@pytest.fixture
def start_server(settings, tmp_path):
    """Start gunicorn on this test's database; keyword arguments override its settings."""
    with ExitStack() as servers:

        def start_server(**overrides):
            server = ServerProcess(settings.model_copy(update=overrides), tmp_path / "server.log")
            return servers.enter_context(server)

        yield start_server


@pytest.fixture
def start_live_conversation(create_token):
    """Connect a new creator and a new brand to server processes, by default the same one."""
    with ExitStack() as conversations:

        def start_live_conversation(creator_server, brand_server=None):
            brand = BrandFactory()
            conversation = LiveConversation(
                brand,
                creator_server,
                create_token(create_creator()),
                brand_server or creator_server,
                create_token(brand.owner),
            )
            return conversations.enter_context(closing(conversation))

        yield start_live_conversation


@pytest.fixture
def create_partnership(create_client, connect_socket):
    """Return a creator and a brand with a conversation and a collaboration in `stage`."""
    return lambda stage="applied": Partnership(create_client, connect_socket, stage)


@pytest.fixture
def flush_outbox(app):
    """Do what a server's background task does once; the in-process application has none."""

    def flush_outbox():
        with app.app_context():
            send_due_emails()

    return flush_outbox


@pytest.fixture
def sign_in(client, mailbox):
    return SignInFlow(client, mailbox)
