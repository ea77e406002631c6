"""Searches every table and the upload directory for a deleted user's data."""

import pytest
from sqlalchemy import inspect, text

from tests.support.accounts import build_brand_body, build_creator_body, build_social_body
from tests.support.campaigns import build_campaign_body
from tests.support.collaborations import POST_URL, format_date
from tests.support.factories import create_reviewer
from tests.support.files import create_image, create_pdf, post_upload
from tests.support.partnership import OTHER_ROLE

# Every distinctive value of the deleted user starts with this text.
MARKER = "zzmarker"
FOLLOWER_COUNT = 918_273_645
LATITUDE = 12.3456789


def search_database(session, values):
    """Return the (table, value) pairs that occur, ignoring case."""
    return {
        (table_name, value)
        for table_name in inspect(session.connection()).get_table_names()
        for row in session.scalars(text(f'SELECT t::text FROM "{table_name}" t'))
        for value in values
        if value.lower() in row.lower()
    }


def list_files(settings):
    return [path for path in settings.upload_directory.rglob("*") if path.is_file()]


def fill_creator_account(client, image_key):
    for handle in (f"{MARKER}.old", f"{MARKER}.new"):
        social_profile = build_social_body(handle=handle, followers=FOLLOWER_COUNT)
        body = build_creator_body(
            displayName=f"{MARKER} name",
            bio=f"{MARKER} bio",
            avatarKey=image_key,
            socialProfiles=[social_profile],
        )
        assert client.put("/me/creator-profile", json=body).status_code == 200
    trip = {"city": f"{MARKER} city", "country": "PT", "notes": MARKER, "lat": LATITUDE, "lng": 1}
    dates = {"startDate": format_date(5), "endDate": format_date(6)}
    assert client.post("/trips", json=trip | dates).status_code == 201


def fill_brand_account(client, image_key):
    body = build_brand_body(
        name=f"{MARKER} name",
        city=f"{MARKER} city",
        description=f"{MARKER} description",
        lat=LATITUDE,
        lng=1,
        logoKey=image_key,
    )
    assert client.put("/me/brand", json=body).status_code == 200
    draft = {"title": f"{MARKER} draft", "coverKey": image_key}
    published = build_campaign_body(
        publish=True,
        coverKey=image_key,
        **dict.fromkeys(["title", "offer", "excludedCosts"], f"{MARKER} name"),
        **dict.fromkeys(["dos", "donts", "hashtags"], (MARKER,)),
    )
    for campaign in (draft, published):
        assert client.post("/campaigns", json=campaign).status_code == 201


def add_moderation_records(partnership, role, reviewer_client):
    """Report in both directions, then suspend the user with a note that names them."""
    target_ids = {"creator": partnership.users["creator"].id, "brand": partnership.brand.id}
    for reporter_role, reported_role in OTHER_ROLE.items():
        body = {"targetType": reported_role, "targetId": target_ids[reported_role]}
        response = partnership.clients[reporter_role].post(
            "/reports", json=body | {"reason": "other", "comment": f"About {MARKER} name"}
        )
        assert response.status_code == 201
    response = reviewer_client.post(
        f"/reviews/accounts/{partnership.users[role].id}/suspend", json={"note": f"{MARKER} name"}
    )
    assert response.status_code == 204


@pytest.mark.parametrize(
    ("role", "fill_account"), [("creator", fill_creator_account), ("brand", fill_brand_account)]
)
def test_deletion_leaves_no_personal_data(
    create_partnership, create_client, sign_in, session, settings, role, fill_account
):
    partnership = create_partnership("content_posted")
    client, email = partnership.clients[role], partnership.users[role].email
    image_key = post_upload(client, create_image(), f"{MARKER}.jpg").json["storageKey"]
    document_key = post_upload(client, create_pdf(), f"{MARKER}.pdf").json["storageKey"]
    fill_account(client, image_key)
    partnership.chats[role].send("See attached", attachment={"storageKey": document_key})
    add_moderation_records(partnership, role, create_client(create_reviewer()))
    sign_in.get_authorization_code(email)
    sign_in.submit_email(email)
    values = {MARKER, email, image_key, document_key, POST_URL, str(LATITUDE)}
    if role == "creator":
        values.add(str(FOLLOWER_COUNT))
    assert {value for _table, value in search_database(session, values)} == values
    assert len(list_files(settings)) == 3

    assert client.delete("/me").status_code == 204

    assert search_database(session, values) == set()
    assert list_files(settings) == []


def test_campaign_of_a_deleted_brand_keeps_no_destination(create_partnership, session):
    partnership = create_partnership()
    campaign = partnership.collaboration.campaign

    partnership.clients["brand"].delete("/me")

    session.refresh(campaign)
    assert {campaign.destination_city, campaign.destination_key, campaign.country} == {None}


def test_only_shared_history_references_a_deleted_creator(create_partnership, session):
    partnership = create_partnership("replied")
    partnership.block_other_side("creator")

    partnership.clients["creator"].delete("/me")

    matches = search_database(session, [str(partnership.users["creator"].id)])
    assert {table_name for table_name, _value in matches} == {
        "users",
        "collaborations",
        "collaboration_transitions",
        "brief_versions",
        "conversations",
        "conversation_members",
        "messages",
    }


def test_failed_deletion_removes_nothing(create_partnership, settings, monkeypatch):
    partnership = create_partnership()
    client = partnership.clients["creator"]
    post_upload(client, create_pdf())
    monkeypatch.setattr("staytale.account.deletion.erase_identity", lambda _user: 1 / 0)

    assert client.delete("/me").status_code == 500

    assert partnership.collaboration.get_detail()["state"] == "applied"
    assert len(list_files(settings)) == 1
