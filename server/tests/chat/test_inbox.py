import pytest

from staytale.auth.models import AccountStatus
from tests.support.factories import BlockFactory, BrandFactory


def list_names(participant, **query):
    return [item["peer"]["name"] for item in participant.list_inbox(**query)]


def test_row_has_the_peer_last_message_and_unread_count(creator, owner):
    creator.send("First")
    creator.send("Second")

    [row] = owner.list_inbox()

    assert row["peer"]["name"] == "Maya Lind"
    assert row["lastMessage"]["text"] == "Second"
    assert row["unreadCount"] == 2


def test_empty_conversation_is_listed_only_for_its_starter(creator, owner):
    assert list_names(creator) == ["Göreme Skies"]
    assert list_names(owner) == []


def test_new_message_moves_its_conversation_to_the_top(creator, owner, start_conversation):
    start_conversation(creator.user, BrandFactory(name="Kyma Caves")).send()

    owner.send()

    assert list_names(creator) == ["Göreme Skies", "Kyma Caves"]


def test_cursor_continues_with_the_next_conversation(creator, start_conversation):
    start_conversation(creator.user, BrandFactory(name="Kyma Caves"))

    cursor = creator.client.get("/conversations?limit=1").json["nextCursor"]

    assert list_names(creator, cursor=cursor) == ["Göreme Skies"]


def test_unread_count_adds_up_all_conversations(
    creator, owner, start_conversation, create_participant
):
    other_brand = BrandFactory()
    conversation_id = start_conversation(creator.user, other_brand).conversation_id

    owner.send()
    create_participant(other_brand.owner, conversation_id).send()

    assert creator.get_unread_count() == 2


@pytest.mark.parametrize("search", ["goreme", " SKIES ", "Göre"])
def test_search_ignores_case_and_accents(creator, start_conversation, search):
    start_conversation(creator.user, BrandFactory(name="Kyma Caves"))

    assert list_names(creator, search=search) == ["Göreme Skies"]


@pytest.mark.parametrize("search", ["%", "_", "'", "Maya"])
def test_search_matches_only_the_literal_peer_name(creator, search):
    assert list_names(creator, search=search) == []


def test_only_the_blocker_is_told_about_a_block(creator, owner):
    BlockFactory(blocker_id=owner.user.id, blocked_id=creator.user.id)

    assert owner.get_conversation()["sendRestriction"] == "blocked_by_you"
    assert creator.get_conversation()["sendRestriction"] == "unavailable"


def test_suspended_peer_is_unavailable(creator, owner, session):
    owner.user.status = AccountStatus.SUSPENDED
    session.commit()

    assert creator.get_conversation()["sendRestriction"] == "unavailable"


def test_search_ignores_case_in_other_scripts(creator, start_conversation):
    start_conversation(creator.user, BrandFactory(name="Гостиница Нева"))

    assert list_names(creator, search="нева") == ["Гостиница Нева"]
