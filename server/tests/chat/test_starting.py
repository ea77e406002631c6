import uuid

from staytale.auth.models import AccountStatus
from tests.support.collaborations import CollaborationDriver
from tests.support.factories import BlockFactory, CampaignFactory, create_creator, create_reviewer


def post_conversation(client, **body):
    return client.post("/conversations", json=body)


def test_brand_finds_the_conversation_that_the_creator_started(creator, owner):
    response = post_conversation(owner.client, creatorId=creator.user.id)

    assert response.json["id"] == creator.conversation_id


def test_creator_must_name_a_brand(creator):
    response = post_conversation(creator.client, creatorId=create_creator().id)

    assert list(response.json["fieldErrors"]) == ["brandId"]


def test_unknown_brand_is_404(creator):
    assert post_conversation(creator.client, brandId=uuid.uuid4()).status_code == 404


def test_reviewer_cannot_be_messaged(owner):
    assert post_conversation(owner.client, creatorId=create_reviewer().id).status_code == 404


def test_pending_creator_cannot_be_messaged(owner):
    pending_creator = create_creator(status=AccountStatus.PENDING)

    assert post_conversation(owner.client, creatorId=pending_creator.id).status_code == 403
    assert owner.list_inbox() == []


def test_block_prevents_a_new_conversation(owner):
    blocker = create_creator()
    BlockFactory(blocker_id=blocker.id, blocked_id=owner.user.id)

    assert post_conversation(owner.client, creatorId=blocker.id).status_code == 403


def test_existing_conversation_opens_after_a_block(creator, owner):
    BlockFactory(blocker_id=creator.user.id, blocked_id=owner.user.id)

    response = post_conversation(owner.client, creatorId=creator.user.id)

    assert response.json["sendRestriction"] == "unavailable"


def test_named_collaboration_is_pinned_for_both_sides(creator, owner, brand, create_client):
    campaign = CampaignFactory(brand=brand, title="Sunrise flight")
    collaboration = CollaborationDriver(create_client, "declined", campaign, creator.user)

    post_conversation(creator.client, brandId=brand.id, collaborationId=collaboration.id)

    assert owner.get_conversation()["collaboration"] == {
        "id": collaboration.id,
        "title": "Sunrise flight",
        "state": "declined",
        "cover": None,
    }


def test_non_final_collaboration_is_pinned_by_default(creator, brand, create_client):
    collaboration = CollaborationDriver(
        create_client, "applied", CampaignFactory(brand=brand), creator.user
    )

    response = post_conversation(creator.client, brandId=brand.id)

    assert response.json["collaborationId"] == collaboration.id


def test_another_creators_collaboration_cannot_be_pinned(creator, brand, create_client):
    collaboration = CollaborationDriver(create_client, "applied", CampaignFactory(brand=brand))

    response = post_conversation(creator.client, brandId=brand.id, collaborationId=collaboration.id)

    assert response.status_code == 404
