import pytest

from tests.support.factories import BrandFactory, CampaignFactory, TripFactory

ROW_COUNT = 6


@pytest.mark.parametrize(
    ("role", "path"),
    [
        ("creator", "/campaigns"),
        ("creator", "/campaigns?destination=lisb&services=stay&onlyQualified=true"),
        ("creator", "/brands/{brand_id}/campaigns"),
        ("creator", "/saved/campaigns"),
        ("creator", "/saved/brands"),
        ("creator", "/trips"),
        ("brand", "/me/campaigns"),
        ("brand", "/travellers"),
    ],
)
def test_query_count_does_not_depend_on_page_size(
    creator, creator_client, create_client, count_page_queries, role, path
):
    brand = BrandFactory()
    for _ in range(ROW_COUNT):
        CampaignFactory(brand=brand)
        campaign = CampaignFactory()
        creator_client.put(f"/saved/campaigns/{campaign.id}")
        creator_client.put(f"/saved/brands/{campaign.brand_id}")
        TripFactory()
        TripFactory(creator_id=creator.id)
    client = creator_client if role == "creator" else create_client(brand.owner)
    url = path.format(brand_id=brand.id)

    assert count_page_queries(client, url, ROW_COUNT) == count_page_queries(client, url, 1)
