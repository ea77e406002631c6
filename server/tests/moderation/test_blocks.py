import pytest

from tests.support.accounts import create_brand_owner
from tests.support.collaborations import CollaborationDriver
from tests.support.factories import create_creator, create_reviewer

CANCELLED_STAGES = ["applied", "requested", "accepted", "briefed", "in_revision", "approved"]


def get_preview(partnership):
    path = f"/blocks/{partnership.users['brand'].id}/preview"
    return partnership.clients["creator"].get(path).json


@pytest.mark.parametrize("stage", CANCELLED_STAGES)
def test_block_cancels_the_previewed_collaboration(create_partnership, stage):
    partnership = create_partnership(stage)
    preview = get_preview(partnership)

    partnership.block_other_side("creator")

    assert [item["id"] for item in preview["collaborations"]] == [partnership.collaboration.id]
    assert partnership.collaboration.get_detail()["state"] == "cancelled"


def test_block_leaves_posted_content_to_be_completed(create_partnership):
    partnership = create_partnership("content_posted")
    assert get_preview(partnership)["totalCount"] == 0

    partnership.block_other_side("creator")

    assert partnership.collaboration.perform_action("brand", "complete").status_code == 200


def test_block_leaves_collaborations_with_other_accounts(partnership, create_client):
    other = CollaborationDriver(create_client, creator=partnership.users["creator"])

    partnership.block_other_side("creator")

    assert other.get_detail()["state"] == "applied"


def test_blocker_cannot_send_messages_either(partnership):
    partnership.block_other_side("creator")

    assert partnership.chats["creator"].send()["error"]["code"] == "cannot_message"


def test_blocking_twice_lists_the_account_once(partnership):
    partnership.block_other_side("creator")
    partnership.block_other_side("creator")

    [item] = partnership.clients["creator"].get("/blocks").json["items"]
    assert item["account"]["name"] == partnership.brand.name


def test_blocked_user_is_not_shown_the_block(partnership):
    partnership.block_other_side("brand")

    assert partnership.clients["creator"].get("/blocks").json["items"] == []
    assert not get_preview(partnership)["isBlocked"]


def test_unblocking_restores_messages(partnership):
    partnership.block_other_side("creator")

    partnership.clients["creator"].delete(f"/blocks/{partnership.users['brand'].id}")

    assert "error" not in partnership.chats["brand"].send()


def test_blocked_user_cannot_remove_the_block(partnership):
    partnership.block_other_side("creator")

    partnership.clients["brand"].delete(f"/blocks/{partnership.users['creator'].id}")

    assert "error" in partnership.chats["brand"].send()


@pytest.mark.parametrize(
    "create_target", [create_creator, create_reviewer, lambda: create_brand_owner(status="pending")]
)
def test_only_a_member_of_the_other_role_can_be_blocked(create_client, create_target):
    response = create_client(create_creator()).put(f"/blocks/{create_target().id}")

    assert response.status_code == 404
