import uuid

import pytest

from staytale.core.database import commit_transaction
from staytale.notifications.models import NotificationTarget, NotificationType
from staytale.notifications.service import create_notification
from tests.support.factories import create_creator

CONVERSATION_ID = uuid.uuid4()


@pytest.fixture
def user():
    return create_creator()


@pytest.fixture
def notify_user(app, user):
    def notify_user(body="Hello", notification_type=NotificationType.DECISION, commit=True):
        with app.app_context():
            create_notification(
                user_id=user.id,
                actor_id=None,
                notification_type=notification_type,
                target_type=NotificationTarget.CONVERSATION,
                ref_id=CONVERSATION_ID,
                title="Kyma Caves",
                body=body,
            )
            if commit:
                commit_transaction()

    return notify_user


def list_bodies(client):
    return [item["body"] for item in client.get("/notifications").json["items"]]


def get_unread_count(client):
    return client.get("/notifications/unread-count").json["count"]


def test_notifications_are_listed_newest_first(user, notify_user, create_client):
    notify_user("first")
    notify_user("second")

    assert list_bodies(create_client(user)) == ["second", "first"]


def test_next_cursor_continues_the_list(user, notify_user, create_client):
    client = create_client(user)
    notify_user("first")
    notify_user("second")
    cursor = client.get("/notifications?limit=1").json["nextCursor"]

    page = client.get("/notifications", query_string={"limit": 1, "cursor": cursor}).json

    assert ([item["body"] for item in page["items"]], page["nextCursor"]) == (["first"], None)


def test_unread_messages_of_a_conversation_share_one_row(user, notify_user, create_client):
    notify_user("first", NotificationType.MESSAGE)
    notify_user("second", NotificationType.MESSAGE)

    assert list_bodies(create_client(user)) == ["second"]


def test_notification_is_delivered_over_the_socket(user, notify_user, connect_socket):
    socket = connect_socket(user)

    notify_user("Approved")

    [event] = socket.get_received()
    assert (event["name"], event["args"][0]["body"]) == ("notification:new", "Approved")


def test_rolled_back_notification_is_not_delivered(user, notify_user, connect_socket):
    socket = connect_socket(user)

    notify_user(commit=False)

    assert socket.get_received() == []


def test_marking_all_read_clears_the_count(user, notify_user, create_client):
    client = create_client(user)
    notify_user()
    notify_user()

    client.post("/notifications/read")

    assert get_unread_count(client) == 0


def test_marking_one_read_leaves_the_others_unread(user, notify_user, create_client):
    client = create_client(user)
    notify_user()
    notify_user()
    notification_id = client.get("/notifications").json["items"][0]["id"]

    client.post(f"/notifications/{notification_id}/read")

    assert get_unread_count(client) == 1


def test_another_user_cannot_mark_a_notification_read(user, notify_user, create_client):
    client = create_client(user)
    notify_user()
    notification_id = client.get("/notifications").json["items"][0]["id"]

    create_client(create_creator()).post(f"/notifications/{notification_id}/read")

    assert get_unread_count(client) == 1
