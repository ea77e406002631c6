from functools import partial

import pytest

from tests.support.collaborations import CollaborationDriver


@pytest.fixture
def create_collaboration(create_client):
    return partial(CollaborationDriver, create_client)
