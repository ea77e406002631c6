import os
import socket
from urllib.parse import urlsplit

import pytest

from dev.process import wait_until
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture
def proxy():
    """A proxy in front of the Redis server at REDIS_URL."""
    if not os.environ.get("REDIS_URL"):
        pytest.exit("REDIS_URL is not set; expected redis://HOST:PORT/DATABASE", returncode=1)
    url = urlsplit(os.environ["REDIS_URL"])
    with TcpProxy(lambda: socket.create_connection((url.hostname, url.port or 6379))) as proxy:
        yield proxy


@pytest.fixture
def redis_url(proxy):
    url = urlsplit(os.environ["REDIS_URL"])
    credentials = url.netloc.rpartition("@")[0]
    return url._replace(netloc=f"{credentials}@127.0.0.1:{proxy.port}").geturl()


@pytest.fixture
def servers(redis_url, start_server):
    """Two server processes that reach one Redis through the proxy."""
    return [start_server(redis_url=redis_url) for _ in range(2)]


def wait_for_subscription(conversation_id, sender, recipient):
    """A process subscribes in the background once its first client connects."""
    payload = {"conversationId": conversation_id}
    recipient.client.call("join", payload)

    def is_typing_relayed():
        sender.client.call("typing", payload)
        return not recipient.events["typing"].empty()

    wait_until(is_typing_relayed)


@pytest.fixture
def conversation(servers, start_live_conversation):
    """The creator is connected to the first process and the brand to the second."""
    conversation = start_live_conversation(*servers)
    sockets = (conversation.creator_socket, conversation.brand_socket)
    for sender, recipient in (sockets, reversed(sockets)):
        wait_for_subscription(conversation.id, sender, recipient)
    return conversation
