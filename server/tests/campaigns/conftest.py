import pytest

from tests.support.factories import BrandFactory


@pytest.fixture
def brand():
    return BrandFactory()


@pytest.fixture
def brand_client(brand, create_client):
    return create_client(brand.owner)
