import pytest

from tests.support.discovery import list_items
from tests.support.factories import create_reviewer


@pytest.fixture
def reviewer_client(create_client):
    return create_client(create_reviewer())


@pytest.fixture
def list_queue(reviewer_client):
    return lambda name, **query: list_items(reviewer_client, f"/reviews/{name}", **query)


@pytest.fixture
def partnership(create_partnership):
    return create_partnership()
