import pytest

from tests.support.factories import create_reviewer


@pytest.fixture
def reviewer_client(create_client):
    return create_client(create_reviewer())


@pytest.fixture
def list_queue(reviewer_client):
    return lambda name, **query: reviewer_client.get(f"/reviews/{name}", query_string=query).json[
        "items"
    ]


@pytest.fixture
def partnership(create_partnership):
    return create_partnership()
