"""Field types that campaigns and briefs share."""

import re
import string
import unicodedata
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationInfo,
    field_validator,
)

from staytale.campaigns.models import FORMATS_BY_PLATFORM, ContentFormat, Service
from staytale.core.schemas import InputModel, Text, ViewModel
from staytale.profiles.models import PLATFORM_NAMES, Platform

ItemT = TypeVar("ItemT")

HASHTAG_SEPARATORS = re.compile(r"[\s#＃,，、;]+")


def remove_duplicates(values: list[ItemT]) -> list[ItemT]:
    return list(dict.fromkeys(values))


def remove_blank_lines(lines: list[str]) -> list[str]:
    return [line for line in lines if line]


def split_hashtags(value: object) -> object:
    """Split items such as `#Lisbon #food, lisbon` into tags, keeping each one's first spelling."""
    if not isinstance(value, list) or not all(isinstance(item, str) for item in value):
        return value
    hashtags: dict[str, str] = {}
    for hashtag in filter(None, HASHTAG_SEPARATORS.split(" ".join(value))):
        hashtags.setdefault(hashtag.casefold(), hashtag)
    return list(hashtags.values())


def is_punctuation(character: str) -> bool:
    return character in string.punctuation or unicodedata.category(character).startswith("P")


def check_hashtag_characters(hashtags: list[str]) -> list[str]:
    for hashtag in hashtags:
        if any(map(is_punctuation, hashtag.replace("_", ""))):
            raise ValueError(f"Remove the punctuation from #{hashtag}.")
    return hashtags


# A list of dos or of don'ts.
Guidelines = Annotated[
    list[Annotated[Text, Field(max_length=200)]],
    Field(max_length=10),
    AfterValidator(remove_blank_lines),
]

# Stored without "#".
Hashtags = Annotated[
    list[Annotated[Text, Field(max_length=60)]],
    Field(max_length=20),
    BeforeValidator(split_hashtags),
    AfterValidator(check_hashtag_characters),
]


class DeliverableInput(InputModel):
    platform: Platform
    format: ContentFormat
    count: Annotated[int, Field(ge=1, le=20)]

    model_config = ConfigDict(
        json_schema_extra={
            "x-formats-by-platform": {
                platform: [*formats] for platform, formats in FORMATS_BY_PLATFORM.items()
            }
        }
    )

    @field_validator("format")
    @classmethod
    def check_format_exists(cls, value: ContentFormat, info: ValidationInfo) -> ContentFormat:
        platform = info.data.get("platform")
        if platform and value not in FORMATS_BY_PLATFORM[platform]:
            raise ValueError(f"{PLATFORM_NAMES[platform]} doesn’t have this format.")
        return value


class DeliverableView(ViewModel):
    platform: Platform
    format: ContentFormat
    count: int


def check_distinct_deliverables(deliverables: list[DeliverableInput]) -> list[DeliverableInput]:
    if len({(item.platform, item.format) for item in deliverables}) < len(deliverables):
        raise ValueError("List each format once, and raise its count instead.")
    return deliverables


Deliverables = Annotated[
    list[DeliverableInput],
    Field(max_length=sum(map(len, FORMATS_BY_PLATFORM.values()))),
    AfterValidator(check_distinct_deliverables),
]
Services = Annotated[
    list[Service], Field(max_length=len(Service)), AfterValidator(remove_duplicates)
]
Platforms = Annotated[
    list[Platform], Field(max_length=len(Platform)), AfterValidator(remove_duplicates)
]
