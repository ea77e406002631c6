from datetime import timedelta

import pytest
import time_machine

from staytale.core.clock import get_now
from tests.support.factories import CampaignFactory, create_creator
from tests.support.files import create_image, post_upload


@pytest.fixture
def storage_key(create_client):
    return post_upload(create_client(create_creator()), create_image()).json["storageKey"]


def run_clean_up(app, days_from_now):
    with time_machine.travel(get_now() + timedelta(days=days_from_now)):
        app.test_cli_runner().invoke(args=["clean-up"], catch_exceptions=False)


def has_files(settings, storage_key):
    return any(settings.upload_directory.rglob(f"{storage_key}.*"))


def test_unreferenced_upload_is_kept_for_six_days(app, settings, storage_key):
    run_clean_up(app, days_from_now=6)

    assert has_files(settings, storage_key)


def test_unreferenced_upload_is_removed_after_seven_days(app, settings, storage_key):
    run_clean_up(app, days_from_now=7.1)

    assert not has_files(settings, storage_key)


def test_referenced_upload_is_kept(app, settings, storage_key):
    CampaignFactory(cover_key=storage_key)

    run_clean_up(app, days_from_now=30)

    assert has_files(settings, storage_key)


@pytest.mark.parametrize(("days_from_now", "is_kept"), [(36, True), (38, False)])
def test_retention_starts_when_the_reference_is_found_missing(
    app, settings, session, storage_key, days_from_now, is_kept
):
    campaign = CampaignFactory(cover_key=storage_key)
    run_clean_up(app, days_from_now=29)
    campaign.cover_key = None
    session.commit()
    run_clean_up(app, days_from_now=30)

    run_clean_up(app, days_from_now)

    assert has_files(settings, storage_key) is is_kept
