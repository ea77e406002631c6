import enum
import uuid
from datetime import datetime
from typing import Annotated

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from staytale.core.clock import get_now
from staytale.core.database import Base, CreationTime

# A column that references an upload. It becomes null when the upload is erased.
UploadReference = Annotated[
    str | None, mapped_column(ForeignKey("uploads.storage_key", ondelete="SET NULL"), index=True)
]


class UploadKind(enum.StrEnum):
    IMAGE = "image"
    FILE = "file"


class Upload(Base):
    __tablename__ = "uploads"

    storage_key: Mapped[str] = mapped_column(primary_key=True)
    uploader_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[UploadKind]
    name: Mapped[str]
    mime: Mapped[str]
    bytes: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    created_at: Mapped[CreationTime]
    # Maintained by delete_unreferenced_uploads. A new upload has no reference yet.
    unreferenced_since: Mapped[datetime | None] = mapped_column(default=get_now)
