import pytest

from staytale.profiles.models import CreatorProfile
from tests.support.chat import Participant
from tests.support.factories import BrandFactory, create_creator


@pytest.fixture
def create_participant(create_client, connect_socket):
    def create_participant(user, conversation_id):
        return Participant(user, create_client(user), connect_socket(user), conversation_id)

    return create_participant


@pytest.fixture
def start_conversation(create_client, create_participant):
    """Return the creator's side of their conversation with `brand`."""

    def start_conversation(creator_user, brand):
        response = create_client(creator_user).post("/conversations", json={"brandId": brand.id})
        return create_participant(creator_user, response.json["id"])

    return start_conversation


@pytest.fixture
def brand():
    return BrandFactory(name="Göreme Skies")


@pytest.fixture
def creator(start_conversation, brand, session):
    user = create_creator()
    session.get(CreatorProfile, user.id).display_name = "Maya Lind"
    session.commit()
    return start_conversation(user, brand)


@pytest.fixture
def owner(create_participant, brand, creator):
    """The brand's side of the conversation with `creator`."""
    return create_participant(brand.owner, creator.conversation_id)
