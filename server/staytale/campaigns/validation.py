"""The rules that a campaign must meet before creators see it."""

from pydantic.alias_generators import to_snake

from staytale.campaigns.models import Campaign
from staytale.campaigns.schemas import REQUIRED_TO_PUBLISH
from staytale.core.clock import get_today
from staytale.core.errors import InvalidInputError
from staytale.profiles.models import PLATFORM_NAMES


def list_missing_fields(campaign: Campaign) -> dict[str, str]:
    return {
        field: message
        for field, message in REQUIRED_TO_PUBLISH.items()
        if not getattr(campaign, to_snake(field))
    }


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
