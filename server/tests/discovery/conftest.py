import pytest

from tests.support.factories import create_creator


@pytest.fixture
def creator():
    return create_creator({"instagram": 20_000, "tiktok": 5_000})


@pytest.fixture
def creator_client(creator, create_client):
    return create_client(creator)
