"""Routine reads must not end in a ROLLBACK, which discards psycopg's prepared statements."""

import pytest
from sqlalchemy import Engine, event


@pytest.fixture
def rollbacks():
    connections = []

    def record_rollback(connection):
        connections.append(connection)

    event.listen(Engine, "rollback", record_rollback)
    yield connections
    event.remove(Engine, "rollback", record_rollback)


def test_code_page_ends_without_a_rollback(client, sign_in, rollbacks):
    sign_in.submit_email()
    rollbacks.clear()

    response = client.get(sign_in.code_page_url)

    assert (response.status_code, rollbacks) == (200, [])


def test_polling_an_empty_outbox_ends_without_a_rollback(flush_outbox, rollbacks):
    flush_outbox()

    assert rollbacks == []
