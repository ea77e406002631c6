from datetime import timedelta

import time_machine

from staytale.core.clock import get_now
from tests.support.files import create_pdf, post_upload


def test_signed_url_serves_the_file_without_a_token(uploader, client):
    upload = post_upload(uploader, create_pdf()).json

    response = client.get(upload["signedUrl"])

    assert (response.mimetype, response.data) == ("application/pdf", create_pdf())


def test_signed_url_expires_within_twelve_hours(uploader, client):
    upload = post_upload(uploader, create_pdf()).json

    with time_machine.travel(get_now() + timedelta(hours=12, seconds=1)):
        assert client.get(upload["signedUrl"]).json["code"] == "link_expired"


def test_signature_does_not_open_another_file(uploader, client):
    first, second = (post_upload(uploader, create_pdf()).json for _ in range(2))

    url = first["signedUrl"].replace(first["storageKey"], second["storageKey"])

    assert client.get(url).status_code == 403


def test_document_has_no_thumbnail(uploader, client):
    upload = post_upload(uploader, create_pdf()).json

    assert client.get(f"{upload['signedUrl']}&variant=thumbnail").status_code == 404
