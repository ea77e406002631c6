import pytest

from tests.support.factories import create_creator


@pytest.fixture
def uploader(create_client):
    return create_client(create_creator())
