import pytest

from tests.support.accounts import create_brand_owner
from tests.support.collaborations import CollaborationDriver
from tests.support.factories import CampaignFactory, create_creator, create_reviewer


def test_page_counts_only_completed_collaborations(create_client):
    creator = create_creator()
    for stage in ("completed", "cancelled", "content_posted"):
        CollaborationDriver(create_client, stage, creator=creator)

    page = create_client(create_brand_owner()).get(f"/creators/{creator.id}").json

    assert page["completedCollaborationCount"] == 1


@pytest.mark.parametrize(
    ("stage", "is_live"), [("requested", True), ("briefed", True), ("declined", False)]
)
def test_page_names_campaigns_with_a_live_collaboration(create_client, creator, stage, is_live):
    campaign = CampaignFactory()
    CollaborationDriver(create_client, stage, campaign, creator)

    page = create_client(campaign.brand.owner).get(f"/creators/{creator.id}").json

    assert page["liveCampaignIds"] == ([str(campaign.id)] if is_live else [])


def test_page_omits_campaigns_of_another_brand(create_client, creator):
    CollaborationDriver(create_client, "applied", creator=creator)

    page = create_client(create_brand_owner()).get(f"/creators/{creator.id}").json

    assert page["liveCampaignIds"] == []


@pytest.mark.parametrize("status", ["pending", "rejected", "suspended"])
def test_unapproved_creator_is_hidden_from_brands(create_client, status):
    path = f"/creators/{create_creator(status=status).id}"

    assert create_client(create_brand_owner()).get(path).status_code == 404


def test_reviewer_sees_a_suspended_creator(create_client):
    path = f"/creators/{create_creator(status='suspended').id}"

    assert create_client(create_reviewer()).get(path).status_code == 200


def test_creator_sees_their_own_page(create_client):
    creator = create_creator({"instagram": 1, "tiktok": 2})

    page = create_client(creator).get(f"/creators/{creator.id}").json

    assert [profile["followers"] for profile in page["socialProfiles"]] == [1, 2]
