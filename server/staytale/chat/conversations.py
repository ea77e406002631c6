"""Starts and deletes conversations."""

from uuid import UUID

from sqlalchemy import delete, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from staytale.auth.models import Role, User
from staytale.chat.inbox import get_conversation
from staytale.chat.membership import check_can_send
from staytale.chat.models import Conversation, ConversationMember
from staytale.chat.schemas import ConversationInput, ConversationView
from staytale.collaborations.models import FINAL_STATES, Collaboration
from staytale.core.clock import get_now
from staytale.core.database import db
from staytale.core.errors import InvalidInputError, NotFoundError
from staytale.profiles.models import Brand
from staytale.profiles.queries import USER_ID, get_own_brand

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


def find_collaboration_id(creator: User, brand: Brand, requested_id: UUID | None) -> UUID | None:
    """Return `requested_id` if it is theirs; without one, their latest non-final collaboration."""
    statement = select(Collaboration.id).where(
        Collaboration.creator_id == creator.id, Collaboration.brand_id == brand.id
    )
    if requested_id is None:
        statement = statement.where(Collaboration.state.not_in(FINAL_STATES))
        return db.session.scalar(statement.order_by(Collaboration.updated_at.desc()).limit(1))
    if db.session.scalar(statement.where(Collaboration.id == requested_id)) is None:
        raise NotFoundError()
    return requested_id


def upsert_conversation(creator: User, brand: Brand, collaboration_id: UUID | None) -> UUID:
    """Return the pair's conversation, locked. Concurrent calls get the same one."""
    statement = insert(Conversation).values(
        creator_id=creator.id, brand_id=brand.id, collaboration_id=collaboration_id
    )
    pinned_id = func.coalesce(statement.excluded.collaboration_id, Conversation.collaboration_id)
    return db.session.scalars(
        statement.on_conflict_do_update(
            index_elements=["creator_id", "brand_id"], set_={"collaboration_id": pinned_id}
        ).returning(Conversation.id)
    ).one()


def insert_members(conversation_id: UUID, first_user_id: UUID, second_user_id: UUID) -> bool:
    """Return whether the members are new."""
    members = [
        {"conversation_id": conversation_id, "user_id": user_id, "peer_user_id": peer_user_id}
        for user_id, peer_user_id in [
            (first_user_id, second_user_id),
            (second_user_id, first_user_id),
        ]
    ]
    statement = insert(ConversationMember).values(members).on_conflict_do_nothing()
    return db.session.scalar(statement.returning(ConversationMember.user_id)) is not None


def start_conversation(user: User, data: ConversationInput) -> ConversationView:
    """Find or create the conversation. An existing one opens even if sending is restricted."""
    creator, brand = get_participants(user, data)
    collaboration_id = find_collaboration_id(creator, brand, data.collaboration_id)
    conversation_id = upsert_conversation(creator, brand, collaboration_id)
    is_new = insert_members(conversation_id, creator.id, brand.owner_user_id)
    db.session.execute(
        update(ConversationMember)
        .filter_by(conversation_id=conversation_id, user_id=user.id, listed_at=None)
        .values(listed_at=get_now())
    )
    conversation = get_conversation(user, conversation_id)
    if is_new:
        check_can_send(conversation.send_restriction)
    return conversation
