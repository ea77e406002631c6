import pytest

from staytale.campaigns.models import CampaignState
from tests.support.campaigns import DRAFT, build_campaign_body
from tests.support.collaborations import CollaborationDriver
from tests.support.discovery import build_window, format_window, get_ids, list_ids, list_items
from tests.support.factories import CampaignFactory, create_creator

CLOSED = {"state": CampaignState.CLOSED}


def put_campaign(client, campaign, **fields):
    return client.put(f"/campaigns/{campaign.id}", json=build_campaign_body(**fields))


def test_draft_needs_only_a_title(brand_client):
    response = brand_client.post("/campaigns", json={"title": "Spring"})

    assert (response.status_code, response.json["state"]) == (201, "draft")


def test_publishing_names_every_missing_field(brand_client):
    draft = brand_client.post("/campaigns", json={"title": "Spring"}).json

    response = brand_client.post(f"/campaigns/{draft['id']}/publish")

    assert set(response.json["fieldErrors"]) == set(build_campaign_body()) - {"title", "slots"}


def test_refused_publication_stores_no_draft(brand_client):
    brand_client.post("/campaigns", json={"title": "Spring", "publish": True})

    assert list_ids(brand_client, "/me/campaigns") == []


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [({"platforms": ["tiktok"]}, "deliverables.0.platform"), (format_window(-9, -1), "endDate")],
)
def test_inconsistent_campaign_cannot_be_published(brand_client, fields, expected_field):
    response = brand_client.post("/campaigns", json=build_campaign_body(publish=True, **fields))

    assert list(response.json["fieldErrors"]) == [expected_field]


def test_published_draft_is_found_by_destination(brand_client, brand, create_client):
    draft = CampaignFactory(brand=brand, **DRAFT)

    put_campaign(brand_client, draft, destinationCity="Évora", publish=True)

    assert list_ids(create_client(create_creator()), destination="evora") == get_ids(draft)


def test_changed_destination_replaces_the_old_one(brand_client, brand, create_client):
    campaign = CampaignFactory(brand=brand)
    client = create_client(create_creator())

    put_campaign(brand_client, campaign, destinationCity="Porto")

    assert list_ids(client, destination="porto") == get_ids(campaign)
    assert list_ids(client, destination="lisbon") == []


@pytest.mark.parametrize(
    ("fields", "action", "expected_status", "expected_state"),
    [
        (DRAFT, "publish", 200, "open"),
        (DRAFT, "close", 409, "draft"),
        (DRAFT, "reopen", 409, "draft"),
        ({}, "publish", 409, "open"),
        ({}, "close", 200, "closed"),
        ({}, "reopen", 409, "open"),
        (CLOSED, "publish", 409, "closed"),
        (CLOSED, "close", 409, "closed"),
        (CLOSED, "reopen", 200, "open"),
        (CLOSED | {"slots_used": 3}, "reopen", 409, "closed"),
        (CLOSED | build_window(-9, -1), "reopen", 409, "closed"),
    ],
)
def test_state_transition(
    brand_client, brand, session, fields, action, expected_status, expected_state
):
    campaign = CampaignFactory(brand=brand, **fields)

    response = brand_client.post(f"/campaigns/{campaign.id}/{action}")

    session.refresh(campaign)
    assert (response.status_code, campaign.state) == (expected_status, expected_state)


def test_open_campaign_must_stay_complete(brand_client, brand):
    response = put_campaign(brand_client, CampaignFactory(brand=brand), startDate=None)

    assert list(response.json["fieldErrors"]) == ["startDate"]


def test_ended_campaign_can_be_edited_without_moving_its_dates(brand_client, brand):
    campaign = CampaignFactory(brand=brand, **build_window(-9, -1))

    assert put_campaign(brand_client, campaign, **format_window(-9, -1)).status_code == 200


def test_slots_cannot_drop_below_slots_used(brand_client, brand):
    response = put_campaign(brand_client, CampaignFactory(brand=brand, slots_used=2), slots=1)

    assert list(response.json["fieldErrors"]) == ["slots"]


def test_campaign_closes_when_slots_drop_to_slots_used(brand_client, brand):
    response = put_campaign(brand_client, CampaignFactory(brand=brand, slots_used=2), slots=2)

    assert response.json["state"] == "closed"


@pytest.mark.parametrize(("fields", "expected_status"), [(DRAFT, 204), ({}, 409), (CLOSED, 409)])
def test_only_a_draft_can_be_deleted(brand_client, brand, fields, expected_status):
    campaign = CampaignFactory(brand=brand, **fields)

    response = brand_client.delete(f"/campaigns/{campaign.id}")

    assert response.status_code == expected_status
    assert len(list_ids(brand_client, "/me/campaigns")) == (expected_status == 409)


def test_campaign_of_another_brand_cannot_be_edited(brand_client):
    assert put_campaign(brand_client, CampaignFactory()).status_code == 404


def test_own_list_is_newest_first_and_omits_other_brands(brand_client, brand):
    older, newer = CampaignFactory(brand=brand), CampaignFactory(brand=brand, **DRAFT)
    CampaignFactory()

    assert list_ids(brand_client, "/me/campaigns", limit=1) == get_ids(newer, older)


def test_own_list_filters_by_state(brand_client, brand):
    CampaignFactory(brand=brand)
    draft = CampaignFactory(brand=brand, **DRAFT)

    assert list_ids(brand_client, "/me/campaigns", state="draft") == get_ids(draft)


def test_own_list_counts_undecided_applications(brand_client, brand, create_client):
    campaign = CampaignFactory(brand=brand)
    for stage in ("applied", "applied", "accepted", "requested"):
        CollaborationDriver(create_client, stage, campaign)

    assert list_items(brand_client, "/me/campaigns")[0]["applicantCount"] == 2
