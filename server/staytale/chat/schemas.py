import enum
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from staytale.collaborations.models import CollaborationState
from staytale.core.errors import InvalidInputError
from staytale.core.pagination import Page, PageQuery
from staytale.core.schemas import InputModel, Text, ViewModel
from staytale.profiles.models import BrandType
from staytale.uploads.models import UploadKind
from staytale.uploads.schemas import Image, StorageKey

MAX_MESSAGE_LENGTH = 4000

SequenceNumber = Annotated[int, Field(ge=0, le=2_000_000_000)]


class ConversationInput(InputModel):
    """A creator passes brandId and a brand passes creatorId."""

    brand_id: UUID | None = None
    creator_id: UUID | None = None
    collaboration_id: UUID | None = None


class InboxQuery(PageQuery):
    search: Annotated[Text, Field(max_length=100)] = ""


class HistoryQuery(InputModel):
    """The page just above `after` if given, otherwise just below `before` or the latest one."""

    before: SequenceNumber | None = None
    after: SequenceNumber | None = None
    limit: Annotated[int, Field(ge=1, le=100)] = 50


class AttachmentQuery(PageQuery):
    kind: UploadKind | None = None


class ConversationEventInput(InputModel):
    conversation_id: UUID


class AttachmentInput(InputModel):
    storage_key: StorageKey


class MessageInput(ConversationEventInput):
    """Needs text, an attachment or both."""

    client_id: UUID
    text: Annotated[Text, Field(max_length=MAX_MESSAGE_LENGTH)] = ""
    attachment: AttachmentInput | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and self.attachment is None:
            raise InvalidInputError(field_errors={"text": "Write a message or attach a file."})
        return self


class ReadInput(ConversationEventInput):
    sequence_number: SequenceNumber


class AttachmentView(ViewModel):
    kind: UploadKind
    storage_key: str
    name: str
    mime: str
    bytes: int
    width: int | None
    height: int | None
    url: str
    thumbnail_url: str | None


class MessageView(ViewModel):
    id: UUID
    conversation_id: UUID
    sender_user_id: UUID
    client_id: UUID
    sequence_number: int
    text: str
    attachment: AttachmentView | None
    is_attachment_removed: bool
    created_at: datetime


class MessagePage(Page[MessageView]):
    pass


class HistoryPage(MessagePage):
    """Items ascend. nextCursor is the `before` or `after` value that continues the same way."""

    last_read_sequence_number: int
    peer_last_read_sequence_number: int


class PeerView(ViewModel):
    """The other participant. Only a brand has brandType and city."""

    user_id: UUID
    name: str
    image: Image | None
    is_deleted: bool
    brand_type: BrandType | None
    city: str | None
    country: str | None


class ConversationSummary(ViewModel):
    id: UUID
    creator_id: UUID
    brand_id: UUID
    collaboration_id: UUID | None
    chat_channel_id: str
    peer: PeerView
    last_message: MessageView | None
    last_message_at: datetime | None
    unread_count: int
    peer_last_read_sequence_number: int


class ConversationPage(Page[ConversationSummary]):
    pass


class PinnedCollaboration(ViewModel):
    id: UUID
    title: str
    state: CollaborationState
    cover: Image | None


class SendRestriction(enum.StrEnum):
    BLOCKED_BY_YOU = "blocked_by_you"
    # The peer is suspended or has blocked the caller, who is not told which.
    UNAVAILABLE = "unavailable"
    DELETED = "deleted"


class ConversationView(ConversationSummary):
    collaboration: PinnedCollaboration | None
    send_restriction: SendRestriction | None


class UnreadMessageCount(ViewModel):
    count: int


class MessageAckEvent(ViewModel):
    client_id: UUID
    id: UUID
    message: MessageView


class ReadEvent(ViewModel):
    conversation_id: UUID
    reader_user_id: UUID
    sequence_number: int


class TypingEvent(ViewModel):
    conversation_id: UUID
    typing_user_id: UUID
