import pytest

from tests.support.accounts import build_creator_body, build_social_body, create_new_user


def save_social_profile(client, **overrides):
    body = build_creator_body(socialProfiles=[build_social_body(**overrides)])
    return client.put("/me/creator-profile", json=body).json["creatorProfile"]["socialProfiles"][0]


def get_verification_time(client):
    return client.get("/me").json["creatorProfile"]["socialProfiles"][0]["verifiedAt"]


@pytest.fixture
def creator_client(create_client, reviewer_client):
    """An approved creator with one verified profile."""
    user = create_new_user()
    client = create_client(user)
    save_social_profile(client)
    reviewer_client.post(f"/reviews/accounts/{user.id}/approve")
    return client


@pytest.fixture
def changed_path(creator_client):
    social_profile = save_social_profile(creator_client, followers=90_000)
    return f"/reviews/social-profiles/{social_profile['id']}"


@pytest.mark.parametrize(
    "change", [{"handle": "maya.new"}, {"followers": 1}, {"platform": "tiktok"}]
)
def test_change_clears_the_verification(creator_client, list_queue, change):
    assert save_social_profile(creator_client, **change)["verifiedAt"] is None
    assert len(list_queue("social-profiles")) == 1


def test_same_handle_typed_differently_stays_verified(creator_client):
    assert save_social_profile(creator_client, handle="@Maya.Travels")["verifiedAt"] is not None


def test_queue_shows_the_last_verified_count(creator_client, changed_path, list_queue):
    save_social_profile(creator_client, followers=95_000)

    [item] = list_queue("social-profiles")
    assert (item["previousFollowers"], item["socialProfile"]["followers"]) == (12_500, 95_000)


def test_reviewer_verifies_a_change(reviewer_client, creator_client, changed_path, list_queue):
    reviewer_client.post(f"{changed_path}/verify")

    assert get_verification_time(creator_client) is not None
    assert list_queue("social-profiles") == []


def test_declined_profile_stays_unverified(
    reviewer_client, creator_client, changed_path, list_queue
):
    reviewer_client.post(f"{changed_path}/decline", json={"note": "We see 12,600."})

    assert get_verification_time(creator_client) is None
    assert list_queue("social-profiles") == []


def test_declined_profile_is_queued_again_after_a_change(
    reviewer_client, creator_client, changed_path, list_queue
):
    reviewer_client.post(f"{changed_path}/decline", json={"note": "We see 12,600."})

    save_social_profile(creator_client, followers=12_600)

    assert len(list_queue("social-profiles")) == 1


def test_profile_is_decided_once(reviewer_client, changed_path):
    reviewer_client.post(f"{changed_path}/decline", json={"note": "No."})

    assert reviewer_client.post(f"{changed_path}/verify").json["code"] == "already_decided"


def test_unseen_change_is_not_verified(reviewer_client, creator_client, changed_path, list_queue):
    query = {"changedAt": list_queue("social-profiles")[0]["changedAt"]}
    save_social_profile(creator_client, followers=9_000_000)

    assert reviewer_client.post(f"{changed_path}/verify", query_string=query).status_code == 409
