"""Base classes and field types shared by the API's schemas."""

from datetime import date
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from staytale.core.errors import InvalidInputError

MIN_YEAR = 2000
MAX_YEAR = 2100


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class InputModel(ApiModel):
    """A request body, query string or socket payload. A validator's ValueError is user-facing."""

    model_config = ConfigDict(str_strip_whitespace=True, allow_inf_nan=False)


class ViewModel(ApiModel):
    """A response body. model_validate reads it from an ORM object or a row."""

    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


def check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Choose a date between {MIN_YEAR} and {MAX_YEAR}.")
    return value


def check_date_order(start: date | None, end: date | None, end_field: str) -> None:
    if start and end and start > end:
        raise InvalidInputError(
            field_errors={end_field: "The end date can’t be before the start date."}
        )


def check_coordinate_pair(lat: float | None, lng: float | None) -> None:
    if (lat is None) != (lng is None):
        raise InvalidInputError(field_errors={"lat": "Set your location again."})


# PostgreSQL cannot store NUL. Each use adds its own Field(max_length=...).
Text = Annotated[str, Field(pattern=r"^[^\x00]*$")]
RequiredText = Annotated[Text, Field(min_length=1)]
CityName = Annotated[RequiredText, Field(max_length=80)]
CalendarDate = Annotated[date, AfterValidator(check_year)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
