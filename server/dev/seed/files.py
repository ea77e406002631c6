"""The records in data/ and the illustrations in covers/."""

import io
import tomllib
from pathlib import Path
from typing import Any

from PIL import Image

from staytale.auth.models import User
from staytale.core.database import db
from staytale.uploads.models import Upload
from staytale.uploads.service import create_upload

DATA_DIRECTORY = Path(__file__).parent / "data"
COVER_DIRECTORY = Path(__file__).parent.parent / "covers"

Record = dict[str, Any]


def load_records(directory_name: str) -> list[Record]:
    paths = sorted((DATA_DIRECTORY / directory_name).glob("*.toml"))
    return [tomllib.loads(path.read_text(encoding="utf-8")) for path in paths]


def upload_illustration(
    user: User, file_name: str, crop_box: tuple[int, int, int, int] | None = None
) -> Upload:
    """Store a cover as `user`'s upload. `crop_box` is (left, top, right, bottom) in pixels."""
    content = io.BytesIO()
    with Image.open(COVER_DIRECTORY / file_name) as image:
        image.crop(crop_box).save(content, "JPEG", quality=95)
    upload = create_upload(user, content.getvalue(), file_name)
    db.session.flush()
    return upload
