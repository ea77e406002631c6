import socket

import psycopg
import pytest
from sqlalchemy import make_url

from tests.support.live_clients import HttpClient
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture
def proxy(settings):
    with psycopg.connect(settings.database_url) as connection:
        host, port = connection.info.host, connection.info.port

    def connect_to_database():
        if not host.startswith("/"):
            return socket.create_connection((host, port))
        unix_socket = socket.socket(socket.AF_UNIX)
        unix_socket.connect(f"{host}/.s.PGSQL.{port}")
        return unix_socket

    with TcpProxy(connect_to_database) as proxy:
        yield proxy


@pytest.fixture
def server(proxy, settings, start_server):
    url = make_url(settings.database_url).set(host="127.0.0.1", port=proxy.port)
    return start_server(database_url=url.render_as_string(hide_password=False))


def test_request_returns_503_while_the_database_is_away(server, proxy):
    proxy.stop()

    response = HttpClient(server.url).get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_first_request_succeeds_after_the_database_returns(server, proxy):
    proxy.stop()
    proxy.start()

    assert HttpClient(server.url).get("/health").status_code == 200


def test_message_gets_a_retryable_error_while_the_database_is_away(
    server, proxy, start_live_conversation
):
    conversation = start_live_conversation(server)
    proxy.stop()

    assert conversation.send_as_creator("Hello")["status"] == 503


def test_exactly_the_acknowledged_messages_survive_an_outage(
    server, proxy, start_live_conversation
):
    conversation = start_live_conversation(server)

    conversation.send_as_creator("before")
    proxy.stop()
    conversation.send_as_creator("refused")
    proxy.start()
    conversation.send_as_creator("after")

    assert conversation.list_stored_texts() == ["before", "after"]
