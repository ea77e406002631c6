from concurrent.futures import ThreadPoolExecutor

import psycopg
from sqlalchemy import text

from dev.process import wait_until
from tests.support.factories import create_creator
from tests.support.live_clients import HttpClient


def test_sigterm_closes_sockets_and_exits_cleanly(start_server, start_live_conversation):
    server = start_server()
    conversation = start_live_conversation(server)

    server.process.terminate()

    wait_until(conversation.creator_socket.is_disconnected)
    assert server.process.wait(timeout=30) == 0
    assert server.log_path.read_text() == ""


def test_sigterm_lets_a_running_request_finish(start_server, create_token, settings, session):
    server = start_server()
    creator = HttpClient(server.url, create_token(create_creator()))
    waiting_locks = text(
        "SELECT count(*) FROM pg_locks WHERE NOT granted AND relation = 'notifications'::regclass"
    )

    with ThreadPoolExecutor() as executor, psycopg.connect(settings.database_url) as connection:
        connection.execute("LOCK TABLE notifications")
        request = executor.submit(creator.get, "/notifications")
        wait_until(lambda: session.scalar(waiting_locks))
        server.process.terminate()
        wait_until(lambda: not server.is_serving())

    assert request.result().status_code == 200
