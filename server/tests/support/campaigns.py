from staytale.campaigns.models import CampaignState
from tests.support.discovery import format_window

# The CampaignFactory fields of a draft.
DRAFT = {"state": CampaignState.DRAFT, "published_at": None}


def build_campaign_body(**overrides):
    """Return a CampaignInput that is complete enough to publish."""
    body = {
        "title": "Two nights in Alfama",
        "offer": "Two nights with breakfast.",
        "services": ["stay"],
        "destinationCity": "Lisbon",
        "country": "PT",
        "platforms": ["instagram"],
        "deliverables": [{"platform": "instagram", "format": "reel", "count": 2}],
        "slots": 3,
    }
    return body | format_window(10, 60) | overrides
