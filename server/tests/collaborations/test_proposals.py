from functools import partial

import pytest

from dev.dates import get_date
from staytale.auth.models import AccountStatus
from staytale.campaigns.models import CampaignState
from tests.support.collaborations import (
    format_date,
    post_application,
    post_request,
    run_concurrently,
)
from tests.support.factories import (
    BlockFactory,
    BrandFactory,
    CampaignFactory,
    create_creator,
)


@pytest.mark.parametrize(("stage", "recipient"), [("applied", "brand"), ("requested", "creator")])
def test_proposal_notifies_other_side(create_collaboration, stage, recipient):
    collaboration = create_collaboration(stage)

    [notification] = collaboration.list_notifications(recipient)

    assert (notification["type"], notification["refId"]) == ("request", collaboration.id)


def test_ineligible_application_returns_409_with_reason(create_client):
    response = post_application(
        create_client(create_creator()), CampaignFactory(min_followers=50_000)
    )

    assert response.status_code == 409
    assert "50,000 followers" in response.json["message"]


def test_application_to_draft_returns_404(create_client):
    draft = CampaignFactory(state=CampaignState.DRAFT)

    assert post_application(create_client(create_creator()), draft).status_code == 404


@pytest.mark.parametrize(
    ("window_start_day", "start_day", "end_day", "expected_field"),
    [
        (10, 9, 12, "proposedStart"),
        (10, 59, 61, "proposedEnd"),
        (10, 22, 20, "proposedEnd"),
        (-10, -1, 2, "proposedStart"),
    ],
)
def test_application_refuses_dates_outside_window_or_in_past(
    create_client, window_start_day, start_day, end_day, expected_field
):
    response = post_application(
        create_client(create_creator()),
        CampaignFactory(start_date=get_date(window_start_day), end_date=get_date(60)),
        proposedStart=format_date(start_day),
        proposedEnd=format_date(end_day),
    )

    assert list(response.json["fieldErrors"]) == [expected_field]


def test_application_accepts_whole_window(create_client):
    response = post_application(
        create_client(create_creator()),
        CampaignFactory(start_date=get_date(0), end_date=get_date(60)),
        proposedStart=format_date(0),
        proposedEnd=format_date(60),
    )

    assert response.status_code == 201


def test_concurrent_applications_create_one_collaboration(create_client):
    creator, campaign = create_creator(), CampaignFactory()
    requests = [partial(post_application, create_client(creator), campaign) for _ in range(5)]

    assert run_concurrently(requests) == [201, 409, 409, 409, 409]


def test_creator_can_apply_again_after_withdrawing(create_collaboration):
    withdrawn = create_collaboration("withdrawn")

    assert post_application(withdrawn.clients["creator"], withdrawn.campaign).status_code == 201


def test_editing_campaign_keeps_snapshot_of_terms(create_collaboration, session):
    collaboration = create_collaboration(campaign=CampaignFactory(offer="Three nights"))

    collaboration.campaign.offer = "One night"
    session.commit()

    assert collaboration.get_detail()["terms"]["offer"] == "Three nights"


def test_request_skips_follower_minimum(create_client):
    campaign = CampaignFactory(min_followers=50_000)

    response = post_request(create_client(campaign.brand.owner), campaign, create_creator())

    assert response.status_code == 201


@pytest.mark.parametrize(
    "fields", [{"followers": {"youtube": 1}}, {"status": AccountStatus.SUSPENDED}]
)
def test_request_to_ineligible_creator_returns_409(create_client, fields):
    campaign = CampaignFactory()

    response = post_request(create_client(campaign.brand.owner), campaign, create_creator(**fields))

    assert response.status_code == 409


def test_block_stops_applications_and_requests(create_client):
    creator, campaign = create_creator(), CampaignFactory()
    BlockFactory(blocker_id=creator.id, blocked_id=campaign.brand.owner_user_id)

    assert post_application(create_client(creator), campaign).status_code == 409
    assert post_request(create_client(campaign.brand.owner), campaign, creator).status_code == 409


def test_request_for_campaign_of_another_brand_returns_404(create_client):
    client = create_client(BrandFactory().owner)

    assert post_request(client, CampaignFactory(), create_creator()).status_code == 404


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_deciding_an_application_marks_its_notification_read(create_collaboration, action):
    collaboration = create_collaboration("applied")

    collaboration.perform_action("brand", action)

    assert [item["read"] for item in collaboration.list_notifications("brand")] == [True]
