from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from staytale.moderation.models import Decision
from tests.support.accounts import create_new_user
from tests.support.factories import create_creator, create_reviewer, get_date


@pytest.fixture
def applicant():
    return create_creator(status="pending")


@pytest.fixture
def reviewer_client(create_client):
    return create_client(create_reviewer())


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


def test_rejection_emails_the_note_as_text(reviewer_client, applicant, mailbox):
    reviewer_client.post(f"/reviews/accounts/{applicant.id}/reject", json={"note": "<b>x</b>"})

    [message] = mailbox.list_messages(applicant.email)
    assert "<b>x</b>" in message.body


def test_rejection_requires_a_note(reviewer_client, applicant):
    response = reviewer_client.post(f"/reviews/accounts/{applicant.id}/reject", json={"note": " "})

    assert "note" in response.json["fieldErrors"]


def test_decision_records_the_reviewer(create_client, applicant, session):
    reviewer = create_reviewer()

    create_client(reviewer).post(f"/reviews/accounts/{applicant.id}/approve")

    decision = session.scalars(select(Decision)).one()
    assert (decision.reviewer_id, decision.type) == (reviewer.id, "approved")


def test_only_one_of_several_concurrent_decisions_succeeds(create_client, applicant):
    clients = [create_client(create_reviewer()) for _ in range(6)]
    path = f"/reviews/accounts/{applicant.id}/approve"

    with ThreadPoolExecutor(len(clients)) as executor:
        statuses = executor.map(lambda client: client.post(path).status_code, clients)

    assert sorted(statuses) == [204] + [409] * 5


def test_account_without_onboarding_cannot_be_approved(reviewer_client):
    response = reviewer_client.post(f"/reviews/accounts/{create_new_user().id}/approve")

    assert response.status_code == 404
