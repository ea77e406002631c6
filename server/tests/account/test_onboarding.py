from datetime import datetime, timedelta

import pytest

from dev.dates import get_date
from staytale.core.clock import get_now
from tests.support.accounts import (
    build_brand_body,
    build_creator_body,
    build_social_body,
    create_brand_owner,
    create_new_user,
)
from tests.support.factories import UploadFactory, create_creator, create_reviewer


@pytest.fixture
def new_user():
    return create_new_user()


@pytest.fixture
def new_client(create_client, new_user):
    return create_client(new_user)


def test_new_account_has_no_role(new_client):
    account = new_client.get("/me").json

    assert (account["role"], account["submittedAt"]) == (None, None)


def test_account_has_its_subject_and_creation_time(new_client, new_user):
    account = new_client.get("/me").json

    assert account["authSubject"] == new_user.auth_subject
    assert datetime.fromisoformat(account["createdAt"]) == new_user.created_at


def test_creator_onboarding_submits_the_account_for_review(new_client):
    account = new_client.put("/me/creator-profile", json=build_creator_body()).json

    assert (account["role"], account["status"]) == ("creator", "pending")
    assert account["submittedAt"] is not None
    assert account == new_client.get("/me").json


def test_brand_onboarding_submits_the_account_for_review(new_client):
    account = new_client.put("/me/brand", json=build_brand_body(lat=38.7, lng=-9.1)).json

    assert (account["role"], account["status"]) == ("brand", "pending")
    assert (account["brand"]["name"], account["brand"]["lat"]) == ("Casa Azulejo", 38.7)


def test_brand_city_is_stored_without_its_country(new_client):
    body = build_brand_body(city="Lisbon, Portugal", country="PT")

    assert new_client.put("/me/brand", json=body).json["brand"]["city"] == "Lisbon"


def test_role_cannot_change(new_client):
    new_client.put("/me/creator-profile", json=build_creator_body())

    assert new_client.put("/me/brand", json=build_brand_body()).status_code == 403


def test_reviewer_cannot_create_a_profile(create_client):
    response = create_client(create_reviewer()).put("/me/brand", json=build_brand_body())

    assert response.status_code == 403


def test_refused_onboarding_leaves_the_role_unset(new_client):
    new_client.put("/me/brand", json=build_brand_body(logoKey="missing"))

    assert new_client.get("/me").json["role"] is None


def test_editing_keeps_the_queue_position(new_client):
    first = new_client.put("/me/brand", json=build_brand_body()).json
    second = new_client.put("/me/brand", json=build_brand_body(name="Casa Nova")).json

    assert second["submittedAt"] == first["submittedAt"]
    assert (second["brand"]["id"], second["brand"]["name"]) == (first["brand"]["id"], "Casa Nova")


def test_suspended_user_cannot_edit_the_profile(create_client):
    client = create_client(create_creator(status="suspended"))

    assert client.put("/me/creator-profile", json=build_creator_body()).status_code == 403


def test_own_upload_becomes_the_avatar(new_client, new_user):
    upload = UploadFactory(uploader_id=new_user.id)
    body = build_creator_body(avatarKey=upload.storage_key)

    account = new_client.put("/me/creator-profile", json=body).json

    assert account["creatorProfile"]["avatar"]["storageKey"] == upload.storage_key


def test_another_users_upload_is_refused_as_avatar(new_client):
    body = build_creator_body(avatarKey=UploadFactory(uploader_id=create_creator().id).storage_key)

    assert "avatarKey" in new_client.put("/me/creator-profile", json=body).json["fieldErrors"]


def test_bio_length_counts_code_points(new_client):
    response = new_client.put("/me/creator-profile", json=build_creator_body(bio="🌍" * 300))

    assert response.json["creatorProfile"]["bio"] == "🌍" * 300


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"bio": "🌍" * 301}, "bio"),
        ({"bio": "a\x00b"}, "bio"),
        ({"bio": "a\ud83d"}, "bio"),
        ({"displayName": "   "}, "displayName"),
        ({"homeCountry": "XX"}, "homeCountry"),
        ({"socialProfiles": []}, "socialProfiles"),
        ({"socialProfiles": [build_social_body()] * 2}, "socialProfiles.1.platform"),
        ({"socialProfiles": [build_social_body(followers=-3)]}, "socialProfiles.0.followers"),
        ({"socialProfiles": [build_social_body(followers=12.5)]}, "socialProfiles.0.followers"),
        ({"socialProfiles": [build_social_body(platform="x")]}, "socialProfiles.0.platform"),
        ({"socialProfiles": [build_social_body(handle="a b")]}, "socialProfiles.0.handle"),
        ({"socialProfiles": [build_social_body(url="tiktok.com/@a")]}, "socialProfiles.0.url"),
    ],
)
def test_invalid_creator_profile_names_the_field(new_client, overrides, expected_field):
    response = new_client.put("/me/creator-profile", json=build_creator_body(**overrides))

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [expected_field])


def test_brand_needs_both_coordinates(new_client):
    assert new_client.put("/me/brand", json=build_brand_body(lat=38.7)).status_code == 422


def test_theme_is_stored_on_the_account(new_client):
    new_client.patch("/me", json={"theme": "dark"})

    assert new_client.get("/me").json["theme"] == "dark"


@pytest.mark.parametrize("create_user", [create_creator, create_brand_owner])
def test_rejected_user_can_resubmit_after_30_days(create_client, create_user):
    rejected_at = get_now() - timedelta(days=30)
    user = create_user(status="rejected", rejected_at=rejected_at, reviewer_note="Too new.")

    account = create_client(user).post("/me/resubmit").json

    assert (account["status"], account["reviewerNote"]) == ("pending", None)


def test_rejected_user_cannot_resubmit_after_29_days(create_client):
    user = create_creator(status="rejected", rejected_at=get_now() - timedelta(days=29))
    client = create_client(user)

    assert client.post("/me/resubmit").json["code"] == "too_early"
    assert client.get("/me").json["resubmitOn"] == get_date(1).isoformat()


def test_editing_does_not_resubmit_a_rejected_account(create_client):
    client = create_client(create_creator(status="rejected", rejected_at=get_now()))

    account = client.put("/me/creator-profile", json=build_creator_body()).json

    assert account["status"] == "rejected"


def test_suspended_user_cannot_resubmit(create_client):
    client = create_client(create_creator(status="suspended"))

    assert client.post("/me/resubmit").status_code == 409
