from datetime import timedelta

import pytest
import time_machine

from staytale.core.clock import get_now
from staytale.uploads.models import UploadKind
from tests.support.factories import UploadFactory, create_creator
from tests.support.files import create_pdf, post_upload


def send_upload(participant, **fields):
    upload = UploadFactory(uploader_id=participant.user.id, **fields)
    participant.send("", attachment={"storageKey": upload.storage_key})


def list_attachment_names(participant, **query):
    path = f"/conversations/{participant.conversation_id}/attachments"
    items = participant.client.get(path, query_string=query).json["items"]
    return [message["attachment"]["name"] for message in items]


@pytest.mark.parametrize(
    ("query", "expected_numbers", "expected_cursor"),
    [
        ({}, [4, 5], "4"),
        ({"before": 4}, [2, 3], "2"),
        ({"before": 3}, [1, 2], None),
        ({"before": 1}, [], None),
        ({"before": 99}, [4, 5], "4"),
        ({"after": 0}, [1, 2], "2"),
        ({"after": 3}, [4, 5], None),
        ({"after": 5}, [], None),
        ({"after": 2_000_000_000}, [], None),
        ({"after": 1, "before": 3}, [2], None),
    ],
)
def test_page_of_five_messages(creator, query, expected_numbers, expected_cursor):
    for _ in range(5):
        creator.send()

    page = creator.get_history(limit=2, **query)

    assert [message["sequenceNumber"] for message in page["items"]] == expected_numbers
    assert page["nextCursor"] == expected_cursor


@pytest.mark.parametrize("path", ["", "/messages", "/attachments"])
def test_non_member_gets_404(creator, create_client, path):
    client = create_client(create_creator())

    assert client.get(f"/conversations/{creator.conversation_id}{path}").status_code == 404


def test_attachments_are_listed_newest_first(creator, owner):
    send_upload(creator, name="pool.jpg")
    creator.send("No attachment")
    send_upload(owner, name="guide.pdf", kind=UploadKind.FILE)

    assert list_attachment_names(creator) == ["guide.pdf", "pool.jpg"]


def test_attachments_filter_by_kind(creator):
    send_upload(creator, name="pool.jpg")
    send_upload(creator, name="guide.pdf", kind=UploadKind.FILE)

    assert list_attachment_names(creator, kind="image") == ["pool.jpg"]


def test_history_renews_an_expired_file_url(creator, owner):
    upload = post_upload(creator.client, create_pdf()).json
    creator.send(attachment={"storageKey": upload["storageKey"]})
    [message] = owner.take_events("message:new")

    with time_machine.travel(get_now() + timedelta(days=30)):
        [refetched_message] = owner.get_history()["items"]

        assert owner.client.get(message["attachment"]["url"]).status_code == 403
        assert owner.client.get(refetched_message["attachment"]["url"]).data == create_pdf()
