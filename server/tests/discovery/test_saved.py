import pytest

from staytale.campaigns.models import CampaignState
from tests.support.discovery import get_ids, list_ids, list_items
from tests.support.factories import BlockFactory, BrandFactory, CampaignFactory, create_creator

for_each_kind = pytest.mark.parametrize(
    ("kind", "factory"), [("campaigns", CampaignFactory), ("brands", BrandFactory)]
)


@for_each_kind
def test_list_is_last_saved_first(creator_client, kind, factory):
    first, second, _unsaved = factory.create_batch(3)

    for record in (second, first):
        creator_client.put(f"/saved/{kind}/{record.id}")

    assert list_ids(creator_client, f"/saved/{kind}", limit=1) == get_ids(first, second)


@for_each_kind
def test_saving_and_removing_are_idempotent(creator_client, kind, factory):
    record = factory()
    results = []

    for method in ("put", "put", "delete", "delete"):
        status = creator_client.open(f"/saved/{kind}/{record.id}", method=method).status_code
        results.append((status, creator_client.get(f"/{kind}/{record.id}").json["isSaved"]))

    assert results == [(204, True), (204, True), (204, False), (204, False)]


@for_each_kind
def test_saved_items_are_private(creator_client, create_client, kind, factory):
    record = factory()

    create_client(create_creator()).put(f"/saved/{kind}/{record.id}")

    assert list_ids(creator_client, f"/saved/{kind}") == []
    assert creator_client.get(f"/{kind}/{record.id}").json["isSaved"] is False


def test_closed_campaign_stays_saved(creator_client, create_client):
    campaign = CampaignFactory()
    creator_client.put(f"/saved/campaigns/{campaign.id}")

    create_client(campaign.brand.owner).post(f"/campaigns/{campaign.id}/close")

    assert [card["state"] for card in list_items(creator_client, "/saved/campaigns")] == ["closed"]


def test_draft_cannot_be_saved(creator_client):
    draft = CampaignFactory(state=CampaignState.DRAFT, published_at=None)

    assert creator_client.put(f"/saved/campaigns/{draft.id}").status_code == 404


def test_block_hides_saved_items(creator_client, creator):
    campaign = CampaignFactory()
    creator_client.put(f"/saved/campaigns/{campaign.id}")
    creator_client.put(f"/saved/brands/{campaign.brand_id}")

    BlockFactory(blocker_id=creator.id, blocked_id=campaign.brand.owner_user_id)

    assert list_ids(creator_client, "/saved/campaigns") == []
    assert list_ids(creator_client, "/saved/brands") == []
