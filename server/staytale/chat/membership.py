"""Checks that a user belongs to a conversation and may write to it."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, case, exists, func, select
from sqlalchemy.orm import aliased

from staytale.auth.models import User
from staytale.chat.models import Conversation, ConversationMember
from staytale.chat.schemas import SendRestriction
from staytale.core.database import db
from staytale.core.errors import ForbiddenError, NotFoundError
from staytale.core.pagination import AnyRow
from staytale.profiles.models import Block, Brand, CreatorProfile
from staytale.profiles.queries import IS_ACTIVE_USER

PeerMember = aliased(ConversationMember, name="peer_member")
IS_PEER_MEMBER = and_(
    PeerMember.conversation_id == ConversationMember.conversation_id,
    PeerMember.user_id == ConversationMember.peer_user_id,
)
IS_REQUESTED_MEMBER = and_(
    ConversationMember.conversation_id == bindparam("conversation_id"),
    ConversationMember.user_id == bindparam("user_id"),
)

RESTRICTION_MESSAGES = {
    SendRestriction.BLOCKED_BY_YOU: "You’ve blocked this account. Unblock it to send messages.",
    SendRestriction.UNAVAILABLE: "You can’t message this account.",
    SendRestriction.DELETED: "This account has been deleted.",
}

IS_BLOCKED_BY_MEMBER = exists().where(
    Block.blocker_id == ConversationMember.user_id,
    Block.blocked_id == ConversationMember.peer_user_id,
)
IS_BLOCKED_BY_PEER = exists().where(
    Block.blocker_id == ConversationMember.peer_user_id,
    Block.blocked_id == ConversationMember.user_id,
)
# Needs the peer's User row in the statement.
SEND_RESTRICTION = case(
    (User.deleted_at.is_not(None), SendRestriction.DELETED.value),
    (IS_BLOCKED_BY_MEMBER, SendRestriction.BLOCKED_BY_YOU.value),
    (IS_BLOCKED_BY_PEER | ~IS_ACTIVE_USER, SendRestriction.UNAVAILABLE.value),
).label("send_restriction")


def select_display_name(user_id: Any) -> ColumnElement[str]:
    """The creator's or brand's name for a user id column."""
    return func.coalesce(
        select(CreatorProfile.display_name)
        .where(CreatorProfile.user_id == user_id)
        .scalar_subquery(),
        select(Brand.name).where(Brand.owner_user_id == user_id).scalar_subquery(),
    )


SELECT_MEMBERSHIP = (
    select(
        ConversationMember.peer_user_id,
        Conversation.last_sequence_number,
        select_display_name(ConversationMember.user_id).label("member_name"),
        SEND_RESTRICTION,
    )
    .join_from(ConversationMember, Conversation)
    .join(User, User.id == ConversationMember.peer_user_id)
    .where(IS_REQUESTED_MEMBER)
)
LOCK_MEMBERSHIP = SELECT_MEMBERSHIP.with_for_update(of=Conversation, key_share=True)


def get_conversation_room(conversation_id: UUID) -> str:
    return f"conversation:{conversation_id}"


def fetch_member_row(statement: Any, user: User, conversation_id: UUID) -> AnyRow:
    """Run a statement filtered by IS_REQUESTED_MEMBER; a non-member gets NotFoundError."""
    parameters = {"conversation_id": conversation_id, "user_id": user.id}
    row = db.session.connection().execute(statement, parameters).first()
    if row is None:
        raise NotFoundError("We couldn’t find that conversation.")
    return row


def get_membership(user: User, conversation_id: UUID) -> AnyRow:
    return fetch_member_row(SELECT_MEMBERSHIP, user, conversation_id)


def lock_membership(user: User, conversation_id: UUID) -> AnyRow:
    """Like get_membership, holding the conversation's row lock until the commit."""
    return fetch_member_row(LOCK_MEMBERSHIP, user, conversation_id)


def check_can_send(send_restriction: SendRestriction | None) -> None:
    if send_restriction is not None:
        raise ForbiddenError(RESTRICTION_MESSAGES[send_restriction], code="cannot_message")
