from functools import partial

import pytest

from tests.support.collaborations import run_concurrently
from tests.support.factories import CampaignFactory, UploadFactory, create_reviewer
from tests.support.partnership import MESSAGE_TEXT


def post_report(client, target_type, target_id, **fields):
    body = {"targetType": target_type, "targetId": target_id, "reason": "scam"}
    return client.post("/reports", json=body | fields)


@pytest.fixture
def creator_client(partnership):
    return partnership.clients["creator"]


@pytest.fixture
def report_path(partnership, creator_client, list_queue):
    """An open report about the brand."""
    post_report(creator_client, "brand", partnership.brand.id)
    return f"/reviews/reports/{list_queue('reports')[0]['id']}"


def test_each_target_is_attributed_to_its_account(partnership, creator_client, list_queue):
    post_report(creator_client, "campaign", partnership.campaign.id)
    post_report(creator_client, "brand", partnership.brand.id)
    post_report(creator_client, "message", partnership.message_ids["brand"])
    post_report(partnership.clients["brand"], "creator", partnership.users["creator"].id)

    assert [
        (item["targetType"], item["reportedAccount"]["role"], item["reportCount"])
        for item in list_queue("reports")
    ] == [
        ("campaign", "brand", 3),
        ("brand", "brand", 3),
        ("message", "brand", 3),
        ("creator", "creator", 1),
    ]


def test_reviewer_sees_the_reported_message_and_its_file(partnership, creator_client, list_queue):
    upload = UploadFactory(uploader_id=partnership.users["brand"].id)
    message = partnership.send_message("brand", attachment={"storageKey": upload.storage_key})

    post_report(creator_client, "message", message["id"])

    [item] = list_queue("reports")
    assert item["contentText"] == MESSAGE_TEXT
    assert item["contentFile"]["storageKey"] == upload.storage_key


def test_editing_the_target_does_not_change_the_report(
    partnership, report_path, list_queue, session
):
    original_description = partnership.brand.description
    partnership.brand.description = "Nothing to see."
    session.commit()

    assert original_description in list_queue("reports")[0]["contentText"]


def test_reporting_again_updates_the_open_report(partnership, creator_client, list_queue):
    post_report(creator_client, "brand", partnership.brand.id, comment="They asked for a fee.")
    post_report(creator_client, "brand", partnership.brand.id, reason="spam")

    [item] = list_queue("reports")
    assert (item["reason"], item["comment"]) == ("spam", "They asked for a fee.")


def test_other_reason_requires_a_comment(partnership, creator_client):
    response = post_report(creator_client, "brand", partnership.brand.id, reason="other")

    assert "comment" in response.json["fieldErrors"]


def test_own_message_cannot_be_reported(partnership, creator_client):
    response = post_report(creator_client, "message", partnership.message_ids["creator"])

    assert response.status_code == 404


def test_draft_cannot_be_reported(creator_client):
    draft = CampaignFactory(state="draft", published_at=None)

    assert post_report(creator_client, "campaign", draft.id).status_code == 404


def test_dismissal_closes_the_report_and_leaves_the_account(
    partnership, reviewer_client, report_path, list_queue
):
    reviewer_client.post(f"{report_path}/dismiss")

    assert list_queue("reports") == []
    assert partnership.clients["brand"].get("/me").json["status"] == "approved"


def test_suspension_closes_every_report_about_the_account(
    partnership, creator_client, reviewer_client, report_path, list_queue
):
    post_report(creator_client, "campaign", partnership.campaign.id)

    reviewer_client.post(f"{report_path}/suspend", json={"note": "Asked for fees."})

    assert list_queue("reports") == []
    assert partnership.clients["brand"].get("/me").json["status"] == "suspended"


def test_only_one_reviewer_decides_a_report(create_client, report_path):
    requests = [
        partial(
            create_client(create_reviewer()).post, f"{report_path}/{action}", json={"note": "x"}
        )
        for action in ("dismiss", "suspend") * 3
    ]

    assert run_concurrently(requests) == [204] + [409] * 5


def test_report_outlives_the_reporters_account(creator_client, report_path, list_queue):
    creator_client.delete("/me")

    assert list_queue("reports")[0]["reporter"]["name"] == "Deleted account"
