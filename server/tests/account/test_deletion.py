from datetime import timedelta

import pytest
import time_machine

from staytale.core.clock import get_now
from tests.support.accounts import create_new_user
from tests.support.factories import create_creator, create_reviewer
from tests.support.partnership import MESSAGE_TEXT, OTHER_ROLE
from tests.support.sign_in import get_alert

for_each_role = pytest.mark.parametrize("role", ["creator", "brand"])


def test_preview_lists_the_collaborations_to_be_cancelled(create_partnership):
    partnership = create_partnership("content_posted")

    preview = partnership.clients["creator"].get("/me/deletion-preview").json

    assert preview["collaborations"] == [
        {
            "id": partnership.collaboration.id,
            "title": partnership.collaboration.campaign.title,
            "otherPartyName": partnership.brand.name,
            "state": "content_posted",
        }
    ]


def test_preview_omits_finished_collaborations(create_partnership):
    client = create_partnership("completed").clients["brand"]

    assert client.get("/me/deletion-preview").json == {"collaborations": [], "totalCount": 0}


@for_each_role
@pytest.mark.parametrize("stage", ["applied", "requested", "briefed", "content_posted"])
def test_deletion_cancels_the_collaboration(create_partnership, role, stage):
    partnership = create_partnership(stage)

    partnership.clients[role].delete("/me")

    assert partnership.collaboration.get_detail(OTHER_ROLE[role])["state"] == "cancelled"


@for_each_role
def test_other_side_is_notified_of_the_cancellation(create_partnership, role):
    partnership = create_partnership("briefed")

    partnership.clients[role].delete("/me")

    [notification] = partnership.collaboration.list_notifications(OTHER_ROLE[role])
    assert "account was deleted" in notification["title"]


@for_each_role
def test_other_side_keeps_the_brief_history(create_partnership, role):
    partnership = create_partnership("replied")

    partnership.clients[role].delete("/me")

    detail = partnership.collaboration.get_detail(OTHER_ROLE[role])
    assert [entry["kind"] for entry in detail["briefVersions"]] == ["brief", "reply"]
    assert detail[role]["isDeleted"]


@for_each_role
def test_unread_message_from_a_deleted_sender_opens_and_clears_the_badge(create_partnership, role):
    partnership = create_partnership()
    sequence_number = partnership.send_message(role, "Goodbye")["sequenceNumber"]
    recipient = partnership.chats[OTHER_ROLE[role]]

    partnership.clients[role].delete("/me")

    assert recipient.get_unread_count() > 0
    assert recipient.get_conversation()["peer"]["name"] == "Deleted account"
    assert sorted(recipient.list_texts()) == ["Goodbye", MESSAGE_TEXT, MESSAGE_TEXT]
    recipient.emit("read", sequenceNumber=sequence_number)
    assert recipient.get_unread_count() == 0


def test_creator_keeps_the_title_and_terms_of_a_deleted_brands_campaign(create_partnership):
    partnership = create_partnership("completed")
    expected = partnership.collaboration.get_detail("creator")

    partnership.clients["brand"].delete("/me")

    detail = partnership.collaboration.get_detail("creator")
    assert detail["campaign"]["title"] == expected["campaign"]["title"]
    assert detail["terms"] == expected["terms"]


def test_deleted_brand_leaves_discover(create_partnership):
    partnership = create_partnership()

    partnership.clients["brand"].delete("/me")

    assert partnership.clients["creator"].get("/campaigns").json["items"] == []


def test_both_sides_can_delete_their_accounts(create_partnership):
    clients = create_partnership("briefed").clients.values()

    assert [client.delete("/me").status_code for client in clients] == [204, 204]


def test_deletion_revokes_every_token_and_socket(create_client, connect_socket):
    user = create_creator()
    tablet, socket = create_client(user), connect_socket(user)

    create_client(user).delete("/me")

    assert (tablet.get("/me").status_code, socket.is_connected()) == (401, False)


@pytest.mark.parametrize("create_user", [create_new_user, create_reviewer])
def test_account_without_a_profile_can_be_deleted(create_client, create_user):
    assert create_client(create_user()).delete("/me").status_code == 204


def test_deleted_applicant_leaves_the_review_queue(create_client):
    create_client(create_creator(status="pending")).delete("/me")

    assert create_client(create_reviewer()).get("/reviews/counts").json["creators"] == 0


def test_same_address_can_sign_up_afresh(create_client, sign_in):
    user = create_creator()
    create_client(user).delete("/me")

    account = sign_in.complete(user.email)

    assert (account["id"] != str(user.id), account["role"]) == (True, None)


def test_deletion_does_not_lift_a_suspension(create_client, sign_in):
    user = create_creator(status="suspended")
    create_client(user).delete("/me")
    sign_in.submit_email(user.email.upper())

    assert "suspended" in get_alert(sign_in.submit_code())


def test_deletion_does_not_shorten_the_wait_after_a_rejection(create_client, sign_in):
    user = create_creator(status="rejected", rejected_at=get_now() - timedelta(days=29))
    create_client(user).delete("/me")
    sign_in.submit_email(user.email)

    assert "apply again" in get_alert(sign_in.submit_code())


def test_rejected_address_can_sign_up_after_the_wait(create_client, sign_in):
    user = create_creator(status="rejected", rejected_at=get_now())
    create_client(user).delete("/me")

    with time_machine.travel(get_now() + timedelta(days=30)):
        assert sign_in.complete(user.email)["status"] == "pending"


def test_address_of_an_unrestricted_account_leaves_no_hash(create_client, session):
    user = create_creator()

    create_client(user).delete("/me")

    session.refresh(user)
    assert user.email_hash is None
