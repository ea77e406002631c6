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

# Names in common use that differ from the CLDR name.
COUNTRY_ALIASES = {
    "AE": ["UAE", "Emirates"],
    "CD": ["DR Congo", "DRC"],
    "CI": ["Ivory Coast"],
    "CV": ["Cabo Verde"],
    "CZ": ["Czech Republic"],
    "GB": ["UK", "Britain", "Great Britain", "England", "Scotland", "Wales", "Northern Ireland"],
    "HK": ["Hong Kong"],
    "LC": ["Saint Lucia"],
    "MM": ["Myanmar", "Burma"],
    "MO": ["Macao", "Macau"],
    "NL": ["Holland", "The Netherlands"],
    "NZ": ["NZ"],
    "PS": ["Palestine"],
    "SZ": ["Swaziland"],
    "TL": ["East Timor"],
    "TR": ["Turkey"],
    "US": ["US", "USA", "America", "United States of America"],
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
        Field(
            json_schema_extra={
                "enum": [*COUNTRY_NAMES],
                "x-display-names": {**COUNTRY_NAMES},
                "x-aliases": {code: [*names] for code, names in COUNTRY_ALIASES.items()},
            }
        ),
    ],
)
