"""A write that was authorized just before its account was deleted must store nothing."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from staytale.auth import endpoint
from tests.support.accounts import create_brand_owner
from tests.support.campaigns import build_campaign_body
from tests.support.discovery import format_window
from tests.support.factories import CampaignFactory, create_creator
from tests.support.files import create_pdf, post_upload


@pytest.fixture
def create_deleting_client(create_client, monkeypatch):
    """Return a client whose account another device deletes after the next access check."""

    def create_deleting_client(user):
        other_device = create_client(user)

        def delete_account(_user, _access):
            monkeypatch.undo()
            with ThreadPoolExecutor() as executor:
                assert executor.submit(other_device.delete, "/me").result().status_code == 204

        monkeypatch.setattr(endpoint, "check_access", delete_account)
        return create_client(user)

    return create_deleting_client


def test_upload_stores_no_file(create_deleting_client, settings):
    response = post_upload(create_deleting_client(create_creator()), create_pdf())

    assert (response.status_code, settings.upload_directory.exists()) == (404, False)


def test_trip_is_refused(create_deleting_client):
    body = {"city": "Porto", "country": "PT"} | format_window(20, 27)

    assert create_deleting_client(create_creator()).post("/trips", json=body).status_code == 404


def test_campaign_is_not_published(create_deleting_client):
    client = create_deleting_client(create_brand_owner())

    assert client.post("/campaigns", json=build_campaign_body(publish=True)).status_code == 404


def test_campaign_is_not_reopened(create_deleting_client):
    campaign = CampaignFactory(state="closed")
    client = create_deleting_client(campaign.brand.owner)

    assert client.post(f"/campaigns/{campaign.id}/reopen").status_code == 404
