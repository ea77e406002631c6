"""A write that was authorized just before its account was deleted must leave nothing behind."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
from sqlalchemy import func, select, text

from dev.process import wait_until
from staytale.auth import endpoint, events
from staytale.campaigns.models import Campaign
from staytale.discovery.models import SavedBrand, SavedCampaign
from staytale.moderation.models import Report
from staytale.notifications.models import Notification
from staytale.profiles.models import Block
from staytale.trips.models import Trip
from staytale.uploads.models import Upload
from tests.support.accounts import create_brand_owner
from tests.support.campaigns import build_campaign_body
from tests.support.discovery import format_window
from tests.support.factories import BrandFactory, CampaignFactory, create_creator
from tests.support.files import create_pdf, post_upload

COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def delete_concurrently(create_client, session, monkeypatch):
    """Delete the account from another device at the access check of the block's first call.

    That call continues once the deletion has either finished or started to wait for a lock.
    """

    @contextmanager
    def delete_concurrently(user):
        other_device = create_client(user)
        deletions = []

        def start_deletion(_user, _access):
            monkeypatch.undo()
            deletions.append(executor.submit(other_device.delete, "/me"))
            wait_until(lambda: deletions[0].done() or session.scalar(COUNT_LOCK_WAITS))

        monkeypatch.setattr(endpoint, "check_access", start_deletion)
        monkeypatch.setattr(events, "check_access", start_deletion)
        with ThreadPoolExecutor() as executor:
            yield
        assert deletions[0].result().status_code == 204

    return delete_concurrently


@pytest.fixture
def creator():
    return create_creator()


@pytest.fixture
def creator_client(create_client, creator):
    return create_client(creator)


@pytest.fixture
def count_rows(session):
    return lambda model, **values: session.scalar(
        select(func.count()).select_from(model).filter_by(**values)
    )


def test_saved_campaign_is_erased(delete_concurrently, creator, creator_client, count_rows):
    with delete_concurrently(creator):
        response = creator_client.put(f"/saved/campaigns/{CampaignFactory().id}")

    assert (response.status_code, count_rows(SavedCampaign)) == (204, 0)


def test_saved_brand_is_erased(delete_concurrently, creator, creator_client, count_rows):
    with delete_concurrently(creator):
        response = creator_client.put(f"/saved/brands/{BrandFactory().id}")

    assert (response.status_code, count_rows(SavedBrand)) == (204, 0)


def test_trip_is_erased(delete_concurrently, creator, creator_client, count_rows):
    body = {"city": "Porto", "country": "PT"} | format_window(20, 27)

    with delete_concurrently(creator):
        response = creator_client.post("/trips", json=body)

    assert (response.status_code, count_rows(Trip)) == (201, 0)


def test_block_is_erased(delete_concurrently, creator, creator_client, count_rows):
    with delete_concurrently(creator):
        response = creator_client.put(f"/blocks/{create_brand_owner().id}")

    assert (response.status_code, count_rows(Block)) == (204, 0)


def test_report_comment_is_erased(delete_concurrently, creator, creator_client, session):
    body = {"targetType": "brand", "targetId": BrandFactory().id, "reason": "spam"}

    with delete_concurrently(creator):
        creator_client.post("/reports", json=body | {"comment": "They wrote to me at home."})

    assert session.scalars(select(Report.comment)).all() == [""]


def test_upload_leaves_no_row_or_file(
    delete_concurrently, creator, creator_client, count_rows, settings
):
    with delete_concurrently(creator):
        post_upload(creator_client, create_pdf())

    assert (count_rows(Upload), list(settings.upload_directory.rglob("*.*"))) == (0, [])


def test_message_leaves_no_notification_that_names_its_sender(
    delete_concurrently, create_partnership, count_rows
):
    partnership = create_partnership()
    sender = partnership.users["creator"]

    with delete_concurrently(sender):
        reply = partnership.chats["creator"].send()

    assert (reply, count_rows(Notification, actor_id=sender.id)) == ({}, 0)


def test_published_campaign_is_closed(delete_concurrently, create_client, session):
    owner = create_brand_owner()

    with delete_concurrently(owner):
        create_client(owner).post("/campaigns", json=build_campaign_body(publish=True))

    assert session.scalars(select(Campaign.state)).all() == ["closed"]


def test_reopened_campaign_is_closed(delete_concurrently, create_client, session):
    campaign = CampaignFactory(state="closed")

    with delete_concurrently(campaign.brand.owner):
        response = create_client(campaign.brand.owner).post(f"/campaigns/{campaign.id}/reopen")

    assert (response.status_code, session.scalar(select(Campaign.state))) == (200, "closed")


def test_second_deletion_finds_no_account(delete_concurrently, creator, creator_client):
    with delete_concurrently(creator):
        response = creator_client.delete("/me")

    assert response.status_code == 404
