import pytest

from tests.support.collaborations import post_application, post_request
from tests.support.factories import CreatorProfileFactory, create_creator, create_reviewer
from tests.support.partnership import OTHER_ROLE


@pytest.fixture
def suspend_account(reviewer_client):
    return lambda user: reviewer_client.post(
        f"/reviews/accounts/{user.id}/suspend", json={"note": "Asked for fees."}
    )


@pytest.fixture
def reinstate_account(reviewer_client):
    return lambda user: reviewer_client.post(f"/reviews/accounts/{user.id}/reinstate")


def test_suspension_applies_to_an_open_socket(partnership, suspend_account):
    suspend_account(partnership.users["brand"])

    assert partnership.chats["brand"].send()["error"]["code"] == "account_not_approved"


def test_open_socket_is_told_about_the_suspension(partnership, suspend_account):
    chat = partnership.chats["brand"]
    chat.take_events("notification:new")

    suspend_account(chat.user)

    assert [event["targetType"] for event in chat.take_events("notification:new")] == ["account"]


def test_suspended_user_receives_no_messages(partnership, suspend_account):
    suspend_account(partnership.users["brand"])

    assert partnership.chats["creator"].send()["error"]["code"] == "cannot_message"


def test_suspended_user_reads_the_note(partnership, suspend_account, mailbox, flush_outbox):
    suspend_account(partnership.users["brand"])

    assert partnership.clients["brand"].get("/me").json["reviewerNote"] == "Asked for fees."
    flush_outbox()
    assert "Asked for fees." in mailbox.messages[-1].body


@pytest.mark.parametrize(("role", "path"), [("brand", "/campaigns"), ("creator", "/travellers")])
def test_campaigns_and_trips_are_hidden_until_reinstatement(
    partnership, suspend_account, reinstate_account, role, path
):
    other_client = partnership.clients[OTHER_ROLE[role]]

    suspend_account(partnership.users[role])
    assert other_client.get(path).json["items"] == []

    reinstate_account(partnership.users[role])
    assert other_client.get(path).json["items"] != []


def test_nobody_can_apply_to_a_suspended_brand(partnership, suspend_account):
    suspend_account(partnership.users["brand"])

    assert post_application(partnership.clients["creator"], partnership.campaign).status_code == 409


def test_suspended_creator_cannot_be_sent_a_request(partnership, suspend_account):
    creator = partnership.users["creator"]
    suspend_account(creator)

    assert (
        post_request(partnership.clients["brand"], partnership.campaign, creator).status_code == 409
    )


def test_suspended_creator_cannot_be_accepted(partnership, suspend_account):
    suspend_account(partnership.users["creator"])

    assert partnership.collaboration.perform_action("brand", "accept").status_code == 409


def test_other_side_can_still_cancel(create_partnership, suspend_account):
    collaboration = create_partnership("briefed").collaboration
    suspend_account(collaboration.users["brand"])

    assert collaboration.perform_action("creator", "cancel").json["state"] == "cancelled"


def test_reviewer_cannot_be_suspended(suspend_account):
    assert suspend_account(create_reviewer()).status_code == 409


def test_reinstating_cannot_approve_a_pending_account(reinstate_account):
    assert reinstate_account(create_creator(status="pending")).status_code == 409


def test_history_lists_decisions_newest_first(suspend_account, reinstate_account, list_queue):
    user = create_creator()
    suspend_account(user)
    reinstate_account(user)

    assert [item["type"] for item in list_queue("decisions")] == ["reinstated", "suspended"]
    assert list_queue("suspended-accounts") == []


@pytest.mark.parametrize(
    ("search", "expected_count"), [("", 2), ("tomas", 1), ("TF@Example", 1), ("%", 0), ("_", 0)]
)
def test_suspended_accounts_are_found_by_name_or_address(
    suspend_account, list_queue, search, expected_count
):
    suspend_account(
        CreatorProfileFactory(display_name="Tomás Ferreira", user__email="tf@example.com").user
    )
    suspend_account(create_creator())

    assert len(list_queue("suspended-accounts", search=search)) == expected_count


def test_deleted_account_is_found_by_its_whole_address(create_client, suspend_account, list_queue):
    user = create_creator()
    suspend_account(user)
    create_client(user).delete("/me")

    [item] = list_queue("suspended-accounts", search=user.email)
    assert (item["account"]["name"], item["email"]) == ("Deleted account", None)


def test_reinstating_a_deleted_account_frees_its_address(
    create_client, suspend_account, reinstate_account, sign_in
):
    user = create_creator()
    suspend_account(user)
    create_client(user).delete("/me")

    reinstate_account(user)

    assert sign_in.complete(user.email)["role"] is None
