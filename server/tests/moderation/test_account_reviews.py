from datetime import timedelta
from functools import partial

import pytest
import time_machine

from dev.dates import get_date
from dev.network import find_free_port
from staytale.core.clock import get_now
from tests.support.accounts import build_creator_body, create_brand_owner, create_new_user
from tests.support.collaborations import run_concurrently
from tests.support.factories import create_creator, create_reviewer


@pytest.fixture
def applicant():
    return create_creator(status="pending")


def test_approval_verifies_the_social_profiles(reviewer_client, create_client, applicant):
    reviewer_client.post(f"/reviews/accounts/{applicant.id}/approve")

    account = create_client(applicant).get("/me").json
    assert account["status"] == "approved"
    assert account["creatorProfile"]["socialProfiles"][0]["verifiedAt"] is not None


def test_approval_sends_a_decision_notification(reviewer_client, create_client, applicant):
    reviewer_client.post(f"/reviews/accounts/{applicant.id}/approve")

    [notification] = create_client(applicant).get("/notifications").json["items"]
    assert (notification["type"], notification["targetType"]) == ("decision", "account")


def test_rejection_shows_the_note_and_resubmission_date(reviewer_client, create_client, applicant):
    reviewer_client.post(f"/reviews/accounts/{applicant.id}/reject", json={"note": "Too new."})

    account = create_client(applicant).get("/me").json
    assert (account["status"], account["reviewerNote"]) == ("rejected", "Too new.")
    assert account["resubmitOn"] == get_date(30).isoformat()


def test_rejection_emails_the_note_as_text(reviewer_client, applicant, mailbox, flush_outbox):
    reviewer_client.post(f"/reviews/accounts/{applicant.id}/reject", json={"note": "<b>x</b>"})
    flush_outbox()

    [message] = mailbox.list_messages(applicant.email)
    assert "<b>x</b>" in message.body


def test_rejection_requires_a_note(reviewer_client, applicant):
    response = reviewer_client.post(f"/reviews/accounts/{applicant.id}/reject", json={"note": " "})

    assert "note" in response.json["fieldErrors"]


def test_decision_records_the_reviewer(create_client, applicant, list_queue):
    reviewer = create_reviewer()

    create_client(reviewer).post(f"/reviews/accounts/{applicant.id}/approve")

    [decision] = list_queue("decisions")
    assert (decision["reviewerEmail"], decision["type"]) == (reviewer.email, "approved")


def test_only_one_of_several_concurrent_decisions_succeeds(create_client, applicant):
    clients = [create_client(create_reviewer()) for _ in range(6)]
    path = f"/reviews/accounts/{applicant.id}/approve"

    statuses = run_concurrently([partial(client.post, path) for client in clients])

    assert statuses == [204] + [409] * 5


def test_account_without_onboarding_cannot_be_approved(reviewer_client):
    response = reviewer_client.post(f"/reviews/accounts/{create_new_user().id}/approve")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("queue", "create_user"), [("creators", create_creator), ("brands", create_brand_owner)]
)
def test_queue_lists_the_oldest_first(list_queue, queue, create_user):
    newer = create_user(status="pending")
    older = create_user(status="pending", submitted_at=get_now() - timedelta(days=1))
    create_user(status="approved")

    assert [item["email"] for item in list_queue(queue)] == [older.email, newer.email]


def test_counts_cover_only_submitted_accounts(reviewer_client, applicant):
    create_new_user()
    create_brand_owner(status="pending")
    create_brand_owner(status="pending")

    counts = reviewer_client.get("/reviews/counts").json

    assert counts == {"creators": 1, "brands": 2, "socialProfiles": 0, "reports": 0}


def test_resubmission_shows_the_last_rejection_note(
    reviewer_client, create_client, applicant, list_queue
):
    reviewer_client.post(f"/reviews/accounts/{applicant.id}/reject", json={"note": "Too new."})
    with time_machine.travel(get_now() + timedelta(days=30)):
        create_client(applicant).post("/me/resubmit")

    assert list_queue("creators")[0]["lastRejectionNote"] == "Too new."


def test_approval_does_not_verify_a_change_that_the_reviewer_has_not_seen(
    reviewer_client, create_client, applicant, list_queue
):
    query = {"changedAt": list_queue("creators")[0]["changedAt"]}
    create_client(applicant).put("/me/creator-profile", json=build_creator_body())

    reviewer_client.post(f"/reviews/accounts/{applicant.id}/approve", query_string=query)

    assert len(list_queue("social-profiles")) == 1


def test_decision_stands_when_the_email_fails(reviewer_client, create_client, applicant, settings):
    settings.mail_port = find_free_port()

    reviewer_client.post(f"/reviews/accounts/{applicant.id}/approve")

    assert create_client(applicant).get("/me").json["status"] == "approved"
