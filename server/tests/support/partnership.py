"""A creator and a brand who have used every feature together."""

from tests.support.chat import Participant
from tests.support.collaborations import CollaborationDriver
from tests.support.factories import CampaignFactory, TripFactory, create_creator

MESSAGE_TEXT = "The door code is on the fridge."
OTHER_ROLE = {"creator": "brand", "brand": "creator"}


class Partnership:
    """`campaign` is a second open campaign, on which the creator has no collaboration."""

    def __init__(self, create_client, connect_socket, stage="applied"):
        creator = create_creator()
        self.campaign = CampaignFactory()
        self.brand = self.campaign.brand
        self.trip = TripFactory(creator_id=creator.id)
        self.collaboration = CollaborationDriver(
            create_client, stage, CampaignFactory(brand=self.brand), creator
        )
        self.users = self.collaboration.users
        self.clients = self.collaboration.clients
        self.clients["creator"].put(f"/saved/campaigns/{self.campaign.id}")
        self.clients["creator"].put(f"/saved/brands/{self.brand.id}")
        response = self.clients["creator"].post("/conversations", json={"brandId": self.brand.id})
        self.conversation_id = response.json["id"]
        self.chats = {
            role: Participant(user, self.clients[role], connect_socket(user), self.conversation_id)
            for role, user in self.users.items()
        }
        self.message_ids = {role: self.send_message(role)["id"] for role in self.users}

    def send_message(self, role, text=MESSAGE_TEXT, **fields):
        """Return the stored message."""
        self.chats[role].send(text, **fields)
        return self.chats[role].take_events("message:ack")[-1]["message"]

    def block_other_side(self, role):
        return self.clients[role].put(f"/blocks/{self.users[OTHER_ROLE[role]].id}")
