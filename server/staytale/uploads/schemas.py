from functools import lru_cache
from typing import Annotated, Literal

from itsdangerous import Signer
from pydantic import ConfigDict, Field

from staytale.core.schemas import InputModel, RequiredText, Text, ViewModel
from staytale.uploads.models import Upload, UploadKind
from staytale.uploads.signing import build_signed_url, get_expiry_time, get_signer, sign_file_url

StorageKey = Annotated[RequiredText, Field(max_length=64)]


class FileQuery(InputModel):
    expires: Annotated[int, Field(ge=0, le=2**40)]
    signature: Annotated[Text, Field(max_length=100)]
    variant: Literal["original", "thumbnail"] = "original"


class Image(ViewModel):
    model_config = ConfigDict(frozen=True)

    storage_key: str
    url: str
    thumbnail_url: str


class UploadView(ViewModel):
    storage_key: str
    kind: UploadKind
    name: str
    mime: str
    bytes: int
    width: int | None
    height: int | None
    signed_url: str
    thumbnail_url: str | None


def get_thumbnail_url(signed_url: str) -> str:
    return f"{signed_url}&variant=thumbnail"


@lru_cache(maxsize=4096)
def build_signed_image(signer: Signer, storage_key: str, expires: int) -> Image:
    """Cached, because a page has up to 40 images and popular covers recur for every user."""
    url = build_signed_url(signer, storage_key, expires)
    return Image(storage_key=storage_key, url=url, thumbnail_url=get_thumbnail_url(url))


def build_image(storage_key: str | None) -> Image | None:
    if storage_key is None:
        return None
    return build_signed_image(get_signer(), storage_key, get_expiry_time())


def build_upload_view(upload: Upload) -> UploadView:
    url = sign_file_url(upload.storage_key)
    return UploadView(
        storage_key=upload.storage_key,
        kind=upload.kind,
        name=upload.name,
        mime=upload.mime,
        bytes=upload.bytes,
        width=upload.width,
        height=upload.height,
        signed_url=url,
        thumbnail_url=get_thumbnail_url(url) if upload.kind is UploadKind.IMAGE else None,
    )
