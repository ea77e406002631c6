"""The rules that a campaign must meet before creators see it."""

from staytale.campaigns.models import Campaign
from staytale.core.clock import get_today
from staytale.core.errors import InvalidInputError
from staytale.profiles.models import PLATFORM_NAMES


def list_missing_fields(campaign: Campaign) -> dict[str, str]:
    required_fields = [
        ("offer", campaign.offer, "Describe what the creator gets."),
        ("services", campaign.services, "Choose at least one service."),
        ("destinationCity", campaign.destination_city, "Enter the city."),
        ("country", campaign.country, "Choose the country."),
        ("platforms", campaign.platforms, "Choose at least one platform."),
        ("deliverables", campaign.deliverables, "Add at least one piece of content."),
        ("startDate", campaign.start_date, "Choose the first day."),
        ("endDate", campaign.end_date, "Choose the last day."),
    ]
    return {field: message for field, value, message in required_fields if not value}


def check_complete(campaign: Campaign, *, allow_past_end: bool = False) -> None:
    """Raise InvalidInputError with every field that keeps `campaign` from being published."""
    field_errors = list_missing_fields(campaign)
    for index, deliverable in enumerate(campaign.deliverables):
        if deliverable["platform"] not in campaign.platforms:
            field_errors[f"deliverables.{index}.platform"] = (
                f"{PLATFORM_NAMES[deliverable['platform']]} isn’t one of the campaign’s platforms."
            )
    if campaign.has_ended(get_today()) and not allow_past_end:
        field_errors["endDate"] = "The last day has passed. Choose a later one."
    if field_errors:
        raise InvalidInputError(
            "A few details are needed before creators can see this campaign.",
            code="campaign_incomplete",
            field_errors=field_errors,
        )
