import time

from dev.process import wait_until
from staytale.core.realtime import REDIS_OPTIONS
from tests.support.factories import create_creator
from tests.support.live_clients import HttpClient


def test_message_reaches_a_client_of_another_process(conversation):
    conversation.send_as_creator("Hello")

    assert conversation.brand_socket.wait_for_event("message:new")["text"] == "Hello"


def test_subscription_outlasts_the_redis_socket_timeout(conversation, servers):
    time.sleep(REDIS_OPTIONS["socket_timeout"] + 0.5)

    conversation.send_as_creator("Hello")

    assert conversation.brand_socket.wait_for_event("message:new")["text"] == "Hello"
    assert servers[1].log_path.read_text() == ""


def test_sign_out_disconnects_a_socket_on_another_process(conversation, servers):
    conversation.brand_http.base_url = servers[0].url

    conversation.brand_http.delete("/auth/session")

    wait_until(conversation.brand_socket.is_disconnected)
    assert not conversation.creator_socket.is_disconnected()


def test_rate_limit_is_shared_between_processes(redis_url, start_server, create_token):
    token = create_token(create_creator())
    servers = [start_server(redis_url=redis_url, writes_per_minute=1) for _ in range(2)]
    first, second = (HttpClient(server.url, token) for server in servers)

    first.post("/notifications/read")

    assert second.post("/notifications/read").status_code == 429
