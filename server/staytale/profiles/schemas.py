from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator, model_validator

from staytale.core.countries import CountryCode
from staytale.core.errors import InvalidInputError
from staytale.core.place_names import remove_country_suffix
from staytale.core.schemas import (
    CityName,
    InputModel,
    Latitude,
    Longitude,
    RequiredText,
    Text,
    ViewModel,
    check_coordinate_pair,
)
from staytale.profiles.models import PLATFORM_NAMES, Brand, BrandType, Platform
from staytale.profiles.social_links import parse_handle, parse_profile_url
from staytale.profiles.summaries import SocialProfileView
from staytale.uploads.schemas import Image, StorageKey, build_image

FollowerCount = Annotated[int, Field(ge=0, le=1_000_000_000)]


class SocialProfileInput(InputModel):
    platform: Platform
    handle: Annotated[RequiredText, Field(max_length=500, description="A handle or profile link.")]
    url: Annotated[Text, Field(max_length=500)] | None = Field(
        default=None, validate_default=True, description="Derived from the handle when empty."
    )
    followers: FollowerCount

    # info.data omits earlier fields that are invalid; they report their own errors.
    @field_validator("handle")
    @classmethod
    def normalize_handle(cls, handle: str, info: ValidationInfo) -> str:
        return parse_handle(info.data["platform"], handle) if "platform" in info.data else handle

    @field_validator("url")
    @classmethod
    def normalize_url(cls, url: str | None, info: ValidationInfo) -> str | None:
        if "platform" in info.data and "handle" in info.data:
            return parse_profile_url(info.data["platform"], info.data["handle"], url)
        return url


class CreatorProfileInput(InputModel):
    display_name: Annotated[RequiredText, Field(max_length=60)]
    home_country: CountryCode
    bio: Annotated[Text, Field(max_length=300)] = ""
    avatar_key: StorageKey | None = None
    social_profiles: Annotated[list[SocialProfileInput], Field(min_length=1, max_length=3)]

    @model_validator(mode="after")
    def require_distinct_platforms(self) -> Self:
        platforms = [social_profile.platform for social_profile in self.social_profiles]
        for index, platform in enumerate(platforms):
            if platform in platforms[:index]:
                message = f"You’ve already added {PLATFORM_NAMES[platform]}."
                raise InvalidInputError(field_errors={f"socialProfiles.{index}.platform": message})
        return self


class BrandInput(InputModel):
    name: Annotated[RequiredText, Field(max_length=80)]
    type: BrandType
    city: CityName
    country: CountryCode
    lat: Latitude | None = None
    lng: Longitude | None = None
    description: Annotated[RequiredText, Field(max_length=1000)]
    logo_key: StorageKey | None = None

    @model_validator(mode="after")
    def normalize_city(self) -> Self:
        self.city = remove_country_suffix(self.city, self.country)
        return self

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        check_coordinate_pair(self.lat, self.lng)
        return self


class CreatorProfileView(ViewModel):
    id: UUID
    display_name: str
    bio: str
    home_country: str
    avatar: Image | None
    social_profiles: list[SocialProfileView]


class BrandProfileView(ViewModel):
    """A brand as its owner and reviewers see it."""

    id: UUID
    owner_user_id: UUID
    name: str
    type: BrandType
    city: str
    country: str
    lat: float | None
    lng: float | None
    description: str
    logo: Image | None = None


def build_creator_profile_view(profile: Any) -> CreatorProfileView:
    """`profile` is a CreatorProfile, or a row with its columns and social_profiles."""
    return CreatorProfileView(
        id=profile.user_id,
        display_name=profile.display_name,
        bio=profile.bio,
        home_country=profile.home_country,
        avatar=build_image(profile.avatar_key),
        social_profiles=profile.social_profiles,
    )


def build_brand_profile_view(brand: Brand) -> BrandProfileView:
    view = BrandProfileView.model_validate(brand)
    view.logo = build_image(brand.logo_key)
    return view
