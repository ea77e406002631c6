import io
import uuid
from functools import partial
from pathlib import PureWindowsPath

import filetype
from filetype.types.image import Heic
from gevent.threadpool import ThreadPool
from sqlalchemy import ColumnElement, delete, func, select

from staytale.auth.models import User
from staytale.auth.users import lock_user
from staytale.core.config import get_settings
from staytale.core.database import db, run_after_commit
from staytale.core.errors import (
    InvalidInputError,
    NotFoundError,
    TooLargeError,
    UnsupportedTypeError,
)
from staytale.uploads.images import encode_image
from staytale.uploads.models import Upload, UploadKind
from staytale.uploads.storage import remove_files, write_files

MAX_UPLOAD_BYTES = 20 * 1024 * 1024
MAX_NAME_INPUT_LENGTH = 1000
# File systems on the phone allow 255 bytes, including the extension.
MAX_STEM_BYTES = 240
# Invisible, but part of Persian and Indic spelling and of emoji sequences.
JOINERS = "\N{ZERO WIDTH JOINER}\N{ZERO WIDTH NON-JOINER}"
TOO_LARGE_MESSAGE = "That file is over the 20 MB limit."
IMAGE_EXTENSIONS = {"jpg", "png", "heic"}
DOCUMENT_EXTENSIONS = {"pdf", "doc", "docx"}

# Decoding in threads keeps other requests running; the pool size bounds its memory.
image_thread_pool = ThreadPool(2)


class TenBitHeic(Heic):  # type: ignore[misc]
    """HDR photos and screenshots have the brand `heix`, which filetype does not know."""

    def match(self, content: bytes) -> bool:
        return content[4:12] == b"ftypheix"


filetype.add_type(TenBitHeic())


def build_display_name(name: str, extension: str) -> str:
    """Return the last component of `name`, with the extension of the stored content."""
    line = " ".join(name.split())
    path = PureWindowsPath("".join(char for char in line if char.isprintable() or char in JOINERS))
    known_extensions = IMAGE_EXTENSIONS | DOCUMENT_EXTENSIONS | {"jpeg", "heif"}
    stem = path.stem if path.suffix[1:].lower() in known_extensions else path.name
    short_stem = stem.strip(". ").encode()[:MAX_STEM_BYTES].decode(errors="ignore")
    return f"{short_stem or 'File'}.{extension}"


def check_quota(user: User, byte_count: int) -> None:
    used_bytes = db.session.execute(
        select(func.coalesce(func.sum(Upload.bytes), 0)).where(Upload.uploader_id == user.id)
    ).scalar_one()
    if used_bytes + byte_count > get_settings().upload_quota_bytes:
        raise TooLargeError(
            "You’ve used all of your storage. Contact support for more.", code="quota_exceeded"
        )


def create_upload(user: User, content: bytes, name: str) -> Upload:
    if len(content) > MAX_UPLOAD_BYTES:
        raise TooLargeError(TOO_LARGE_MESSAGE)
    if len(name) > MAX_NAME_INPUT_LENGTH:
        raise InvalidInputError("That file’s name is too long.")
    file_type = filetype.guess(content)
    if file_type is None or file_type.extension not in IMAGE_EXTENSIONS | DOCUMENT_EXTENSIONS:
        raise UnsupportedTypeError("Choose a JPEG, PNG or HEIC photo, or a PDF or Word document.")
    upload = Upload(storage_key=uuid.uuid4().hex, uploader_id=user.id)
    if file_type.extension in IMAGE_EXTENSIONS:
        image = image_thread_pool.apply(encode_image, (io.BytesIO(content),))
        content_by_variant = {"original": image.original, "thumbnail": image.thumbnail}
        upload.kind, upload.mime = UploadKind.IMAGE, "image/jpeg"
        upload.width, upload.height = image.width, image.height
        upload.name = build_display_name(name, "jpg")
    else:
        content_by_variant = {"original": content}
        upload.kind, upload.mime = UploadKind.FILE, file_type.mime
        upload.name = build_display_name(name, file_type.extension)
    upload.bytes = len(content_by_variant["original"])
    # The account may have been deleted while the body arrived. Locking only now also keeps the
    # database connection free during encoding.
    check_quota(lock_user(user.id), upload.bytes)
    write_files(upload.storage_key, content_by_variant)
    db.session.add(upload)
    return upload


def get_upload(storage_key: str) -> Upload:
    upload = db.session.get(Upload, storage_key)
    if upload is None:
        raise NotFoundError("This file has been removed.")
    return upload


def get_own_upload(user: User, storage_key: str, field: str) -> Upload:
    """Return an upload that `user` may attach; `field` names the input in the error."""
    upload = db.session.get(Upload, storage_key, with_for_update={"read": True, "key_share": True})
    if upload is None or upload.uploader_id != user.id:
        message = "That file is no longer available. Add it again."
        raise InvalidInputError(message, code="upload_missing", field_errors={field: message})
    return upload


def check_own_image(user: User, storage_key: str | None, field: str) -> None:
    if storage_key and get_own_upload(user, storage_key, field).kind is not UploadKind.IMAGE:
        raise InvalidInputError(field_errors={field: "Choose a photo."})


def delete_uploads(condition: ColumnElement[bool]) -> int:
    """Delete the matching rows now and their files after the commit; return the row count."""
    statement = delete(Upload).where(condition).returning(Upload.storage_key)
    storage_keys = db.session.scalars(statement).all()
    for storage_key in storage_keys:
        run_after_commit(partial(remove_files, storage_key))
    return len(storage_keys)
