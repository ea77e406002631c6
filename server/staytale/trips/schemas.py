from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from staytale.core.countries import CountryCode
from staytale.core.place_names import remove_country_suffix
from staytale.core.schemas import (
    CalendarDate,
    CityName,
    InputModel,
    Latitude,
    Longitude,
    Text,
    ViewModel,
)
from staytale.trips.models import TripState

MAX_DAYS_AHEAD = 365


class TripInput(InputModel):
    city: CityName
    country: CountryCode
    lat: Latitude | None = None
    lng: Longitude | None = None
    start_date: CalendarDate
    end_date: Annotated[CalendarDate, Field(json_schema_extra={"x-max-days-ahead": MAX_DAYS_AHEAD})]
    notes: Annotated[Text, Field(max_length=500)] | None = None

    @model_validator(mode="after")
    def normalize_city(self) -> Self:
        self.city = remove_country_suffix(self.city, self.country)
        return self


class TripView(ViewModel):
    """Only its creator sees this. `destination` is the text that filters Discover to the trip."""

    id: UUID
    city: str
    country: str
    destination: str
    lat: float | None
    lng: float | None
    start_date: date
    end_date: date
    notes: str | None
    state: TripState
