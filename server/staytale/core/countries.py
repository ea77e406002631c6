"""Country codes and their English names, from the Unicode CLDR."""

from typing import Annotated

from babel import Locale
from pydantic import AfterValidator, Field
from typing_extensions import TypeAliasType

# CLDR territories that are groupings, pseudo-locales or reserved codes.
NON_COUNTRY_CODES = frozenset(
    {"AC", "CP", "CQ", "DG", "EA", "EU", "EZ", "IC", "QO", "TA", "UN", "XA", "XB", "ZZ"}
)

COUNTRY_NAMES: dict[str, str] = {
    code: name
    for code, name in sorted(Locale("en", "GB").territories.items())
    if code.isalpha() and code not in NON_COUNTRY_CODES
}


def check_country_code(code: str) -> str:
    if code not in COUNTRY_NAMES:
        raise ValueError("Choose a country from the list.")
    return code


# The named alias makes this one OpenAPI component, from which the app's country list is generated.
CountryCode = TypeAliasType(
    "CountryCode",
    Annotated[
        str,
        AfterValidator(check_country_code),
        Field(json_schema_extra={"enum": [*COUNTRY_NAMES], "x-display-names": {**COUNTRY_NAMES}}),
    ],
)
