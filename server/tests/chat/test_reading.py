import pytest


@pytest.fixture(autouse=True)
def _send_three_messages(creator, owner):
    for _ in range(3):
        creator.send()


def test_only_the_recipient_has_unread_messages(creator, owner):
    assert (creator.get_unread_count(), owner.get_unread_count()) == (0, 3)


def test_replying_does_not_mark_messages_read(owner):
    owner.send()

    assert owner.get_unread_count() == 3


def test_read_leaves_the_peers_later_messages_unread(owner):
    owner.send()

    owner.emit("read", sequenceNumber=2)

    assert owner.get_unread_count() == 1


def test_read_reaches_the_peer_and_the_readers_other_device(creator, owner, create_participant):
    other_device = create_participant(owner.user, owner.conversation_id)

    owner.emit("read", sequenceNumber=3)

    event = {
        "conversationId": owner.conversation_id,
        "readerUserId": str(owner.user.id),
        "sequenceNumber": 3,
    }
    assert creator.take_events("read") == other_device.take_events("read") == [event]


def test_history_reports_both_markers(creator, owner):
    owner.emit("read", sequenceNumber=2)

    assert owner.get_history()["lastReadSequenceNumber"] == 2
    assert creator.get_history()["peerLastReadSequenceNumber"] == 2


def test_marker_never_moves_backwards(owner):
    owner.emit("read", sequenceNumber=3)
    owner.emit("read", sequenceNumber=1)

    assert owner.get_history()["lastReadSequenceNumber"] == 3


def test_marker_stops_at_the_last_message(owner):
    owner.emit("read", sequenceNumber=99)

    assert owner.get_history()["lastReadSequenceNumber"] == 3


def test_reading_everything_clears_the_notification(owner):
    owner.emit("read", sequenceNumber=3)

    assert [item["read"] for item in owner.client.get("/notifications").json["items"]] == [True]
