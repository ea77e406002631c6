import pytest

from staytale.auth.models import AccountStatus
from staytale.campaigns.models import CampaignState
from tests.support.campaigns import DRAFT
from tests.support.collaborations import CollaborationDriver, post_application
from tests.support.discovery import build_window, get_ids, list_ids, list_items
from tests.support.factories import (
    BlockFactory,
    BrandFactory,
    CampaignFactory,
    create_reviewer,
)

SUSPENDED = {"brand__owner__status": AccountStatus.SUSPENDED}


def get_reasons(client, campaign):
    reasons = client.get(f"/campaigns/{campaign.id}").json["ineligibilityReasons"]
    return {reason["code"]: reason["message"] for reason in reasons}


def test_detail_contains_every_value_of_the_card(creator_client):
    campaign = CampaignFactory(min_followers=50_000)

    [card] = list_items(creator_client, "/campaigns")
    detail = creator_client.get(f"/campaigns/{campaign.id}").json

    assert {name: detail[name] for name in card} == card


def test_follower_reason_states_both_counts(creator_client):
    campaign = CampaignFactory(platforms=["tiktok"], min_followers=10_000)

    assert get_reasons(creator_client, campaign) == {
        "too_few_followers": "Needs 10,000 followers on TikTok. You have 5,000."
    }


def test_one_platform_with_enough_followers_qualifies(creator_client):
    campaign = CampaignFactory(platforms=["tiktok", "instagram"], min_followers=20_000)

    assert get_reasons(creator_client, campaign) == {}


def test_every_failing_condition_is_a_reason(creator_client):
    campaign = CampaignFactory(
        platforms=["youtube"], state=CampaignState.CLOSED, slots_used=3, **build_window(-9, -1)
    )

    expected_codes = ["campaign_full", "campaign_closed", "campaign_ended", "platform_missing"]
    assert list(get_reasons(creator_client, campaign)) == expected_codes


def test_refused_application_repeats_the_reasons(creator_client):
    campaign = CampaignFactory(state=CampaignState.CLOSED, min_followers=50_000)

    response = post_application(creator_client, campaign)

    assert response.json["message"] == " ".join(get_reasons(creator_client, campaign).values())


def test_detail_names_the_current_collaboration(create_client):
    driver = CollaborationDriver(create_client, "requested")

    detail = driver.clients["creator"].get(f"/campaigns/{driver.campaign.id}").json

    assert detail["collaboration"] == {"id": driver.id, "state": "requested", "origin": "request"}


def test_collaboration_of_another_creator_is_not_shown(creator_client, create_client):
    campaign = CollaborationDriver(create_client).campaign

    assert creator_client.get(f"/campaigns/{campaign.id}").json["collaboration"] is None


@pytest.mark.parametrize(
    ("viewer", "fields", "expected_status"),
    [
        ("creator", {"state": CampaignState.CLOSED}, 200),
        ("creator", DRAFT, 404),
        ("creator", SUSPENDED, 404),
        ("owner", DRAFT, 200),
        ("other brand", {}, 404),
        ("reviewer", SUSPENDED, 200),
        ("reviewer", DRAFT, 404),
    ],
)
def test_campaign_visibility(create_client, creator, viewer, fields, expected_status):
    campaign = CampaignFactory(**fields)
    user = {
        "creator": creator,
        "owner": campaign.brand.owner,
        "other brand": BrandFactory().owner,
        "reviewer": create_reviewer(),
    }[viewer]

    assert create_client(user).get(f"/campaigns/{campaign.id}").status_code == expected_status


def test_owner_reads_a_draft_that_has_only_a_title(create_client):
    client = create_client(BrandFactory().owner)
    draft = client.post("/campaigns", json={"title": "Spring"}).json

    detail = client.get(f"/campaigns/{draft['id']}").json

    assert (detail["startDate"], detail["ineligibilityReasons"]) == (None, [])


def test_block_hides_the_campaign_and_the_brand(creator_client, creator):
    campaign = CampaignFactory()
    BlockFactory(blocker_id=campaign.brand.owner_user_id, blocked_id=creator.id)
    brand_path = f"/brands/{campaign.brand_id}"

    paths = [f"/campaigns/{campaign.id}", brand_path, f"{brand_path}/campaigns"]

    assert [creator_client.get(path).status_code for path in paths] == [404] * 3


def test_brand_page_has_the_description_but_no_coordinates(creator_client):
    brand = BrandFactory(lat=38.7, lng=-9.1)

    detail = creator_client.get(f"/brands/{brand.id}").json

    assert detail["description"] == brand.description
    assert "lat" not in detail


def test_brand_page_lists_only_its_open_campaigns(creator_client):
    campaign = CampaignFactory()
    CampaignFactory()
    for fields in (DRAFT, {"state": CampaignState.CLOSED}, build_window(-9, -1)):
        CampaignFactory(brand=campaign.brand, **fields)

    assert list_ids(creator_client, f"/brands/{campaign.brand_id}/campaigns") == get_ids(campaign)
