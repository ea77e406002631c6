"""Reads conversations as one of their members sees them."""

from uuid import UUID

from sqlalchemy import and_, any_, bindparam, func, select

from staytale.auth.models import User
from staytale.campaigns.models import Campaign
from staytale.chat.history import MESSAGE_COLUMNS, build_message_view
from staytale.chat.membership import (
    IS_PEER_MEMBER,
    IS_REQUESTED_MEMBER,
    SEND_RESTRICTION,
    PeerMember,
    fetch_member_row,
    get_conversation_room,
    select_display_name,
)
from staytale.chat.models import Conversation, ConversationMember, Message
from staytale.chat.schemas import (
    ConversationPage,
    ConversationSummary,
    ConversationView,
    InboxQuery,
    PeerView,
    PinnedCollaboration,
    UnreadMessageCount,
)
from staytale.collaborations.models import Collaboration
from staytale.core.database import db
from staytale.core.pagination import AnyRow, PagedStatement
from staytale.core.text_search import build_search_condition
from staytale.profiles.models import Brand, CreatorProfile
from staytale.profiles.summaries import DELETED_ACCOUNT_NAME
from staytale.uploads.models import Upload
from staytale.uploads.schemas import build_image

INBOX_ORDER = [ConversationMember.listed_at, ConversationMember.conversation_id]
SELECT_LISTED_IDS = select(ConversationMember.conversation_id).where(
    ConversationMember.user_id == bindparam("user_id"), ConversationMember.listed_at.is_not(None)
)
SELECT_MATCHING_IDS = SELECT_LISTED_IDS.where(
    build_search_condition(select_display_name(ConversationMember.peer_user_id))
)
LISTED_ID_PAGES = PagedStatement(SELECT_LISTED_IDS, INBOX_ORDER, descending=True)
MATCHING_ID_PAGES = PagedStatement(SELECT_MATCHING_IDS, INBOX_ORDER, descending=True)

SELECT_CONVERSATIONS = (
    select(
        *MESSAGE_COLUMNS,
        ConversationMember.conversation_id.label("member_conversation_id"),
        ConversationMember.peer_user_id,
        ConversationMember.unread_count,
        PeerMember.last_read_sequence_number.label("peer_last_read_sequence_number"),
        Conversation.creator_id,
        Conversation.brand_id,
        Conversation.collaboration_id,
        func.coalesce(Brand.name, CreatorProfile.display_name).label("peer_name"),
        func.coalesce(Brand.logo_key, CreatorProfile.avatar_key).label("peer_image_key"),
        func.coalesce(Brand.country, CreatorProfile.home_country).label("peer_country"),
        Brand.type.label("peer_brand_type"),
        Brand.city.label("peer_city"),
    )
    .join_from(ConversationMember, Conversation)
    .join(PeerMember, IS_PEER_MEMBER)
    # The peer has either a brand or a creator profile, and neither once deleted.
    .outerjoin(
        Brand, and_(Brand.owner_user_id == ConversationMember.peer_user_id, ~Brand.is_deleted)
    )
    .outerjoin(CreatorProfile, CreatorProfile.user_id == ConversationMember.peer_user_id)
    .outerjoin(
        Message,
        and_(
            Message.conversation_id == Conversation.id,
            Message.sequence_number == Conversation.last_sequence_number,
        ),
    )
    .outerjoin(Upload, Upload.storage_key == Message.attachment_key)
)
SELECT_CONVERSATION = (
    SELECT_CONVERSATIONS.add_columns(
        SEND_RESTRICTION,
        Collaboration.state.label("collaboration_state"),
        Campaign.title.label("campaign_title"),
        Campaign.cover_key.label("campaign_cover_key"),
    )
    .join(User, User.id == ConversationMember.peer_user_id)
    .outerjoin(Collaboration, Collaboration.id == Conversation.collaboration_id)
    .outerjoin(Campaign, Campaign.id == Collaboration.campaign_id)
    .where(IS_REQUESTED_MEMBER)
)
SELECT_INBOX_ROWS = SELECT_CONVERSATIONS.where(
    ConversationMember.user_id == bindparam("user_id"),
    ConversationMember.conversation_id == any_(bindparam("conversation_ids")),
).order_by(*(column.desc() for column in INBOX_ORDER))
SELECT_UNREAD_COUNT = select(func.coalesce(func.sum(ConversationMember.unread_count), 0)).where(
    ConversationMember.user_id == bindparam("user_id"), ConversationMember.unread_count > 0
)


def build_conversation_summary(row: AnyRow) -> ConversationSummary:
    return ConversationSummary(
        id=row.member_conversation_id,
        creator_id=row.creator_id,
        brand_id=row.brand_id,
        collaboration_id=row.collaboration_id,
        chat_channel_id=get_conversation_room(row.member_conversation_id),
        peer=PeerView(
            user_id=row.peer_user_id,
            name=row.peer_name or DELETED_ACCOUNT_NAME,
            image=build_image(row.peer_image_key),
            is_deleted=row.peer_name is None,
            brand_type=row.peer_brand_type,
            city=row.peer_city,
            country=row.peer_country,
        ),
        last_message=build_message_view(row) if row.id else None,
        last_message_at=row.created_at,
        unread_count=row.unread_count,
        peer_last_read_sequence_number=row.peer_last_read_sequence_number,
    )


def build_pinned_collaboration(row: AnyRow) -> PinnedCollaboration:
    return PinnedCollaboration(
        id=row.collaboration_id,
        title=row.campaign_title,
        state=row.collaboration_state,
        cover=build_image(row.campaign_cover_key),
    )


def get_conversation(user: User, conversation_id: UUID) -> ConversationView:
    row = fetch_member_row(SELECT_CONVERSATION, user, conversation_id)
    return ConversationView(
        **vars(build_conversation_summary(row)),
        collaboration=build_pinned_collaboration(row) if row.collaboration_id else None,
        send_restriction=row.send_restriction,
    )


def list_conversations(user: User, query: InboxQuery) -> ConversationPage:
    # Choosing the page before the joins keeps their cost independent of the inbox's size.
    pages = MATCHING_ID_PAGES if query.search else LISTED_ID_PAGES
    id_rows, next_cursor = pages.fetch_page(query, user_id=user.id, search=query.search)
    parameters = {"user_id": user.id, "conversation_ids": [row[0] for row in id_rows]}
    rows = db.session.connection().execute(SELECT_INBOX_ROWS, parameters)
    items = [build_conversation_summary(row) for row in rows]
    return ConversationPage(items=items, next_cursor=next_cursor)


def count_unread_messages(user: User) -> UnreadMessageCount:
    result = db.session.connection().execute(SELECT_UNREAD_COUNT, {"user_id": user.id})
    return UnreadMessageCount(count=result.scalar_one())
