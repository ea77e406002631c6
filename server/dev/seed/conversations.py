"""Conversations, sent through the chat service at past times."""

import io
from pathlib import Path
from uuid import UUID, uuid4

import time_machine
from PIL import Image, ImageDraw

from dev.dates import get_past_time
from dev.seed.files import Record, load_records, upload_illustration
from dev.seed.queries import get_brand, get_creator
from staytale.auth.models import User
from staytale.chat.conversations import start_conversation
from staytale.chat.messages import mark_read, send_message
from staytale.chat.schemas import AttachmentInput, ConversationInput, MessageInput, ReadInput
from staytale.core.database import db
from staytale.uploads.models import Upload
from staytale.uploads.service import create_upload

PAGE_DPI = 150
A4_PIXELS = (1240, 1754)


def upload_document(user: User, name: str, lines: list[str]) -> Upload:
    page = Image.new("RGB", A4_PIXELS, "white")
    canvas = ImageDraw.Draw(page)
    canvas.text((120, 140), Path(name).stem, fill="#AD3705", font_size=72)
    canvas.multiline_text((120, 300), "\n".join(lines), fill="#171513", font_size=32, spacing=28)
    content = io.BytesIO()
    page.save(content, "PDF", resolution=PAGE_DPI)
    upload = create_upload(user, content.getvalue(), name)
    db.session.flush()
    return upload


def upload_attachment(sender: User, record: Record) -> AttachmentInput | None:
    if "photo" in record:
        upload = upload_illustration(sender, record["photo"])
    elif "document" in record:
        upload = upload_document(sender, **record["document"])
    else:
        return None
    return AttachmentInput(storage_key=upload.storage_key)


def seed_message(conversation_id: UUID, sender: User, recipient: User, record: Record) -> None:
    data = MessageInput(
        conversation_id=conversation_id,
        client_id=uuid4(),
        text=record.get("text", ""),
        attachment=upload_attachment(sender, record),
    )
    with time_machine.travel(get_past_time(**record["age"])):
        message = send_message(sender, data)
    if not record.get("is_unread"):
        marker = ReadInput(conversation_id=conversation_id, sequence_number=message.sequence_number)
        mark_read(recipient, marker)


def seed_conversations() -> None:
    """Runs after the collaborations are seeded, so that each conversation pins one."""
    for record in load_records("conversations"):
        creator, brand = get_creator(record["creator"]), get_brand(record["brand"])
        conversation = start_conversation(creator, ConversationInput(brand_id=brand.id))
        users_by_sender = {"creator": (creator, brand.owner), "brand": (brand.owner, creator)}
        for message in record["messages"]:
            sender, recipient = users_by_sender[message["sender"]]
            seed_message(conversation.id, sender, recipient, message)
