"""Starts and deletes conversations."""

from uuid import UUID, uuid4

from sqlalchemy import Uuid, bindparam, delete, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from staytale.auth.models import Role, User
from staytale.chat.inbox import get_conversation
from staytale.chat.membership import check_can_send
from staytale.chat.models import Conversation, ConversationMember
from staytale.chat.schemas import ConversationInput, ConversationView
from staytale.collaborations.models import Collaboration
from staytale.collaborations.queries import select_live_collaboration_id
from staytale.core.clock import get_now
from staytale.core.database import db
from staytale.core.errors import InvalidInputError, NotFoundError
from staytale.profiles.models import Brand
from staytale.profiles.queries import USER_ID, get_own_brand

SELECT_COLLABORATION_PAIR = select(Collaboration.creator_id, Collaboration.brand_id).where(
    Collaboration.id == bindparam("id")
)
CREATOR_ID = bindparam("pair_creator_id", type_=Uuid)
BRAND_ID = bindparam("pair_brand_id", type_=Uuid)
INSERT_CONVERSATION = insert(Conversation).values(
    creator_id=CREATOR_ID,
    brand_id=BRAND_ID,
    collaboration_id=func.coalesce(
        bindparam("requested_id", type_=Uuid), select_live_collaboration_id(CREATOR_ID, BRAND_ID)
    ),
)
PINNED_ID = func.coalesce(
    INSERT_CONVERSATION.excluded.collaboration_id, Conversation.collaboration_id
)
# Returns the pair's conversation, locked. Concurrent calls get the same one.
UPSERT_CONVERSATION = INSERT_CONVERSATION.on_conflict_do_update(
    index_elements=["creator_id", "brand_id"], set_={"collaboration_id": PINNED_ID}
).returning(Conversation.id)
LIST_CONVERSATION = update(ConversationMember).filter_by(
    conversation_id=bindparam("opened_id"), user_id=bindparam("opener_id"), listed_at=None
)
# For account deletion: the conversations of `user_id` that are empty or have no reader left.
DELETE_ABANDONED_CONVERSATIONS = delete(Conversation).where(
    ConversationMember.conversation_id == Conversation.id,
    ConversationMember.user_id == USER_ID,
    ConversationMember.peer_user_id == User.id,
    or_(Conversation.last_sequence_number == 0, User.deleted_at.is_not(None)),
)


def get_participants(user: User, data: ConversationInput) -> tuple[User, Brand]:
    """Return the creator and the brand; `user` is one of them and `data` names the other."""
    if user.role is Role.CREATOR:
        if data.brand_id is None:
            raise InvalidInputError(field_errors={"brandId": "Choose a brand to message."})
        brand = db.session.get(Brand, data.brand_id)
        if brand is None:
            raise NotFoundError()
        return user, brand
    if data.creator_id is None:
        raise InvalidInputError(field_errors={"creatorId": "Choose a creator to message."})
    creator = db.session.get(User, data.creator_id)
    if creator is None or creator.role is not Role.CREATOR:
        raise NotFoundError()
    return creator, get_own_brand(user)


def check_collaboration(collaboration_id: UUID, creator: User, brand: Brand) -> None:
    pair = db.session.execute(SELECT_COLLABORATION_PAIR, {"id": collaboration_id}).first()
    if pair != (creator.id, brand.id):
        raise NotFoundError()


def insert_members(conversation_id: UUID, user_id: UUID, peer_user_id: UUID) -> None:
    """The conversation is listed only for user_id until it has a message."""
    members: list[dict[str, object]] = [
        {"user_id": user_id, "peer_user_id": peer_user_id, "listed_at": get_now()},
        {"user_id": peer_user_id, "peer_user_id": user_id, "listed_at": None},
    ]
    statement = insert(ConversationMember).values(conversation_id=conversation_id)
    db.session.connection().execute(statement, members)


def start_conversation(user: User, data: ConversationInput) -> ConversationView:
    """Find or create the conversation. An existing one opens even if sending is restricted."""
    creator, brand = get_participants(user, data)
    if data.collaboration_id:
        check_collaboration(data.collaboration_id, creator, brand)
    connection, new_id = db.session.connection(), uuid4()
    parameters = {
        "id": new_id,
        "pair_creator_id": creator.id,
        "pair_brand_id": brand.id,
        "requested_id": data.collaboration_id,
    }
    conversation_id = connection.execute(UPSERT_CONVERSATION, parameters).scalar_one()
    is_new = conversation_id == new_id
    if is_new:
        insert_members(new_id, user.id, brand.owner_user_id if user is creator else creator.id)
    else:
        values = {"opened_id": conversation_id, "opener_id": user.id, "listed_at": get_now()}
        connection.execute(LIST_CONVERSATION, values)
    conversation = get_conversation(user, conversation_id)
    if is_new:
        check_can_send(conversation.send_restriction)
    return conversation
