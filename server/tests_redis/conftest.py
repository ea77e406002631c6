import os
import socket
from urllib.parse import urlsplit

import pytest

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
def servers(proxy, start_server):
    """Two server processes that reach one Redis through the proxy."""
    url = urlsplit(os.environ["REDIS_URL"])
    credentials = url.netloc.rpartition("@")[0]
    redis_url = url._replace(netloc=f"{credentials}@127.0.0.1:{proxy.port}").geturl()
    return [start_server(redis_url=redis_url, writes_per_minute=100) for _ in range(2)]


@pytest.fixture
def conversation(servers, start_live_conversation):
    """The creator is connected to the first process and the brand to the second."""
    return start_live_conversation(*servers)
