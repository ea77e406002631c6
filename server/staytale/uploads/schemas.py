from typing import Annotated, Literal

from pydantic import Field

from staytale.core.schemas import InputModel, RequiredText, Text, ViewModel
from staytale.uploads.models import Upload, UploadKind
from staytale.uploads.signing import sign_file_url

StorageKey = Annotated[RequiredText, Field(max_length=64)]


class FileQuery(InputModel):
    expires: Annotated[int, Field(ge=0, le=2**40)]
    signature: Annotated[Text, Field(max_length=100)]
    variant: Literal["original", "thumbnail"] = "original"


class Image(ViewModel):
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


def build_image(storage_key: str | None) -> Image | None:
    if storage_key is None:
        return None
    url = sign_file_url(storage_key)
    return Image(storage_key=storage_key, url=url, thumbnail_url=get_thumbnail_url(url))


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
