from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import ConfigDict, Field, model_validator

from staytale.campaigns.fields import (
    Deliverables,
    DeliverableView,
    Guidelines,
    Hashtags,
    Platforms,
    Services,
)
from staytale.campaigns.models import CampaignState, Service, UsageRights
from staytale.core.countries import CountryCode
from staytale.core.place_names import remove_country_suffix
from staytale.core.schemas import CalendarDate, CityName, InputModel, RequiredText, Text, ViewModel
from staytale.profiles.models import Platform
from staytale.profiles.schemas import FollowerCount
from staytale.uploads.schemas import Image, StorageKey

# The message for each field that is empty on publishing. The app's editor reads it from OpenAPI.
REQUIRED_TO_PUBLISH = {
    "offer": "Describe what the creator gets.",
    "services": "Choose at least one service.",
    "destinationCity": "Enter the city.",
    "country": "Choose the country.",
    "platforms": "Choose at least one platform.",
    "deliverables": "Add at least one piece of content.",
    "startDate": "Choose the first day.",
    "endDate": "Choose the last day.",
}


class CampaignInput(InputModel):
    """A draft needs only a title. `publish` also opens a draft, in the same transaction."""

    title: Annotated[RequiredText, Field(max_length=80)]
    offer: Annotated[Text, Field(max_length=1000)] = ""
    services: Services = Field(default=[])
    destination_city: CityName | None = None
    country: CountryCode | None = None
    platforms: Platforms = Field(default=[])
    deliverables: Deliverables = Field(default=[])
    dos: Guidelines = Field(default=[])
    donts: Guidelines = Field(default=[])
    hashtags: Hashtags = Field(default=[])
    min_followers: FollowerCount = 0
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    slots: Annotated[int, Field(ge=1, le=100)] = 1
    guest_count: Annotated[int, Field(ge=1, le=20)] | None = None
    excluded_costs: Annotated[Text, Field(max_length=300)] | None = None
    usage_rights: UsageRights | None = None
    cover_key: StorageKey | None = None
    publish: bool = False

    model_config = ConfigDict(json_schema_extra={"x-required-to-publish": {**REQUIRED_TO_PUBLISH}})

    @model_validator(mode="after")
    def normalize_city(self) -> Self:
        if self.destination_city and self.country:
            self.destination_city = remove_country_suffix(self.destination_city, self.country)
        return self


class CampaignTerms(ViewModel):
    """What is exchanged. An application or request stores a snapshot of it."""

    offer: str
    services: list[Service]
    platforms: list[Platform]
    deliverables: list[DeliverableView]
    guest_count: int | None
    excluded_costs: str | None
    usage_rights: UsageRights | None


class CampaignView(CampaignTerms):
    """The destination and dates are null only in a draft."""

    id: UUID
    brand_id: UUID
    title: str
    destination_city: str | None
    country: str | None
    dos: list[str]
    donts: list[str]
    hashtags: list[str]
    min_followers: int
    start_date: date | None
    end_date: date | None
    slots: int
    slots_used: int
    cover: Image | None
    state: CampaignState
    created_at: datetime
