import pytest

from tests.support.collaborations import format_date
from tests.support.discovery import list_items
from tests.support.factories import BrandFactory, CampaignFactory, create_creator

STAGES_BY_SEGMENT = {
    "applications": ["applied"],
    "requests": ["requested"],
    "active": ["accepted", "briefed", "in_revision", "approved", "content_posted"],
    "done": ["declined", "withdrawn", "completed", "cancelled"],
}


def test_segments_hold_their_states_most_recent_first(create_collaboration, create_client):
    creator = create_creator()
    for stages in STAGES_BY_SEGMENT.values():
        for stage in reversed(stages):
            create_collaboration(stage, creator=creator)
    client = create_client(creator)

    states_by_segment = {
        segment: [item["state"] for item in list_items(client, "/collaborations", segment=segment)]
        for segment in STAGES_BY_SEGMENT
    }

    assert states_by_segment == STAGES_BY_SEGMENT


def test_brand_lists_only_its_own_collaborations(create_collaboration):
    collaboration = create_collaboration()
    create_collaboration()

    items = list_items(collaboration.clients["brand"], "/collaborations", segment="applications")

    assert [item["id"] for item in items] == [collaboration.id]


def test_counts_give_total_and_own_turn_per_segment(create_collaboration, create_client):
    creator = create_creator()
    for stage in ("applied", "accepted", "briefed"):
        create_collaboration(stage, creator=creator)

    assert create_client(creator).get("/collaborations/counts").json["items"] == [
        {"segment": "applications", "count": 1, "ownTurnCount": 0},
        {"segment": "requests", "count": 0, "ownTurnCount": 0},
        {"segment": "active", "count": 2, "ownTurnCount": 1},
        {"segment": "done", "count": 0, "ownTurnCount": 0},
    ]


@pytest.mark.parametrize(("stage", "is_due"), [("approved", True), ("content_posted", False)])
def test_summary_has_deadline_until_content_is_posted(create_collaboration, stage, is_due):
    client = create_collaboration(stage).clients["creator"]

    [item] = list_items(client, "/collaborations", segment="active")

    assert item["deadline"] == (format_date(30) if is_due else None)


def test_applicant_has_social_stats_and_completed_count(create_collaboration):
    creator = create_creator({"instagram": 48_200})
    create_collaboration("completed", creator=creator)
    create_collaboration("cancelled", creator=creator)
    application = create_collaboration(creator=creator)

    [applicant] = list_items(
        application.clients["brand"], f"/campaigns/{application.campaign.id}/applicants"
    )

    assert applicant["socialProfiles"][0]["followers"] == 48_200
    assert applicant["completedCount"] == 1


def test_applicants_are_undecided_applications(create_collaboration):
    application = create_collaboration()
    for stage in ("requested", "accepted", "declined"):
        create_collaboration(stage, campaign=application.campaign)

    applicants = list_items(
        application.clients["brand"], f"/campaigns/{application.campaign.id}/applicants"
    )

    assert [applicant["id"] for applicant in applicants] == [application.id]


def test_applicants_of_another_brand_give_404(create_collaboration, create_client):
    path = f"/campaigns/{create_collaboration().campaign.id}/applicants"

    assert create_client(BrandFactory().owner).get(path).status_code == 404


def test_campaigns_with_applicants_come_first_across_pages(create_collaboration):
    application = create_collaboration()
    CampaignFactory(brand=application.campaign.brand)
    client = application.clients["brand"]

    items = list_items(client, "/applicants/campaigns", limit=1)

    assert [item["applicantCount"] for item in items] == [1, 0]


def test_full_campaign_stays_listed_while_it_has_applicants(create_collaboration):
    application = create_collaboration(campaign=CampaignFactory(slots=1))
    create_collaboration("accepted", campaign=application.campaign)

    [item] = list_items(application.clients["brand"], "/applicants/campaigns")

    assert item["acceptRestriction"] == "This campaign has filled its last slot."


@pytest.mark.parametrize(
    "path",
    [
        "/collaborations?segment=applications",
        "/campaigns/{id}/applicants",
        "/applicants/campaigns",
    ],
)
def test_query_count_does_not_depend_on_page_size(create_collaboration, count_page_queries, path):
    campaign = CampaignFactory()
    for _ in range(4):
        client = create_collaboration(campaign=campaign).clients["brand"]
        CampaignFactory(brand=campaign.brand)
    url = path.format(id=campaign.id)

    assert count_page_queries(client, url, 4) == count_page_queries(client, url, 1)
