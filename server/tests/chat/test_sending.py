import uuid

import pytest
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from staytale.auth.models import AccountStatus
from staytale.chat.schemas import MAX_MESSAGE_LENGTH
from staytale.core.database import db
from staytale.notifications.models import Notification
from tests.support.factories import BlockFactory, UploadFactory, create_creator

CLIENT_ID = str(uuid.uuid4())


def test_ack_carries_the_client_id_and_the_stored_message(creator):
    creator.send(clientId=CLIENT_ID)

    [message] = creator.get_history()["items"]
    expected_ack = {"clientId": CLIENT_ID, "id": message["id"], "message": message}
    assert creator.take_events("message:ack") == [expected_ack]


def test_recipient_gets_the_message_without_joining(creator, owner):
    creator.send()

    assert owner.take_events("message:new") == owner.get_history()["items"]


def test_senders_other_device_gets_the_message(creator, create_participant):
    other_device = create_participant(creator.user, creator.conversation_id)

    creator.send("Hello")

    assert [message["text"] for message in other_device.take_events("message:new")] == ["Hello"]


def test_sequence_numbers_are_gapless_across_senders_and_refusals(creator, owner):
    creator.send()
    owner.send(attachment={"storageKey": "missing"})
    owner.send()

    assert [message["sequenceNumber"] for message in owner.get_history()["items"]] == [1, 2]


def test_resend_returns_the_original_ack(creator):
    creator.send("Original", clientId=CLIENT_ID)
    creator.send("Altered", clientId=CLIENT_ID)

    first_ack, second_ack = creator.take_events("message:ack")
    assert second_ack == first_ack


def test_resend_is_not_delivered_or_counted_again(creator, owner):
    creator.send(clientId=CLIENT_ID)
    creator.send(clientId=CLIENT_ID)

    assert len(owner.take_events("message:new")) == 1
    assert owner.get_unread_count() == 1


def test_resend_is_acknowledged_after_a_block(creator, owner):
    creator.send(clientId=CLIENT_ID)
    BlockFactory(blocker_id=owner.user.id, blocked_id=creator.user.id)

    creator.send(clientId=CLIENT_ID)

    assert len(creator.take_events("message:ack")) == 2


def test_two_senders_may_use_the_same_client_id(creator, owner):
    creator.send("First", clientId=CLIENT_ID)
    owner.send("Second", clientId=CLIENT_ID)

    assert creator.list_texts() == ["First", "Second"]


def test_failed_commit_emits_nothing(creator, owner, monkeypatch):
    def fail_commit():
        raise OperationalError("COMMIT", {}, Exception("connection lost"))

    monkeypatch.setattr(db.session, "commit", fail_commit)

    assert creator.send()["status"] == 503
    assert creator.socket.get_received() == owner.socket.get_received() == []


def test_length_limit_counts_an_emoji_as_one_character(creator):
    creator.send("🌴" * MAX_MESSAGE_LENGTH)

    assert creator.list_texts() == ["🌴" * MAX_MESSAGE_LENGTH]


@pytest.mark.parametrize(
    "text",
    ["", " \n ", "a\x00b", "\ud83d", "x" * (MAX_MESSAGE_LENGTH + 1)],
    ids=["empty", "blank", "nul", "lone_surrogate", "too_long"],
)
def test_invalid_text_is_refused_and_not_stored(creator, text):
    reply = creator.send(text)

    assert (reply["status"], list(reply["error"]["fieldErrors"])) == (422, ["text"])
    assert creator.list_texts() == []


def test_attachment_needs_no_text(creator, owner):
    upload = UploadFactory(uploader_id=creator.user.id, name="行程 (final).jpg")

    creator.send("", attachment={"storageKey": upload.storage_key})

    [message] = owner.take_events("message:new")
    assert message["attachment"]["name"] == "行程 (final).jpg"
    assert message["attachment"]["url"].startswith(f"/files/{upload.storage_key}?")


def test_another_users_upload_cannot_be_attached(creator, owner):
    upload = UploadFactory(uploader_id=owner.user.id)

    reply = creator.send(attachment={"storageKey": upload.storage_key})

    assert reply["error"]["code"] == "upload_missing"
    assert creator.list_texts() == []


@pytest.mark.parametrize("event", ["join", "message:send", "read", "typing"])
def test_event_from_a_non_member_is_refused(creator, create_participant, event):
    outsider = create_participant(create_creator(), creator.conversation_id)

    reply = outsider.emit(event, clientId=CLIENT_ID, text="Hello", sequenceNumber=1)

    assert reply["status"] == 404


def test_block_stops_messages_in_both_directions(creator, owner):
    BlockFactory(blocker_id=owner.user.id, blocked_id=creator.user.id)

    assert creator.send()["status"] == owner.send()["status"] == 403


def test_suspension_applies_to_an_open_socket_and_its_peer(creator, owner, session):
    owner.user.status = AccountStatus.SUSPENDED
    session.commit()

    assert creator.send()["status"] == owner.send()["status"] == 403


def test_messages_collapse_to_one_unread_notification(creator, owner, session):
    creator.send("First")
    creator.send("Second")

    [notification] = session.scalars(select(Notification).filter_by(user_id=owner.user.id))
    assert (notification.title, notification.body) == ("Maya Lind", "Second")


def test_rate_limit_is_per_user(creator, owner, settings):
    settings.writes_per_minute = 1
    creator.send()

    assert creator.send()["status"] == 429
    assert owner.send() == {}


def test_typing_reaches_the_joined_peer_only(creator, owner):
    creator.emit("join")
    owner.emit("join")

    creator.emit("typing")

    event = {"conversationId": creator.conversation_id, "typingUserId": str(creator.user.id)}
    assert owner.take_events("typing") == [event]
    assert creator.take_events("typing") == []


def test_block_stops_typing_events(creator, owner):
    owner.emit("join")
    BlockFactory(blocker_id=owner.user.id, blocked_id=creator.user.id)

    creator.emit("typing")

    assert owner.take_events("typing") == []
