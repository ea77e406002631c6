"""The test creator's saved campaigns and brands, most recent first."""

from dev.dates import get_past_time
from dev.seed.queries import get_brand, get_campaign, get_creator
from staytale.core.database import db
from staytale.discovery.models import SavedBrand, SavedCampaign

CAMPAIGN_TITLES = (
    "Lunch above the sea",
    "Five nights over the lagoon",
    "Harvest week in the vineyards",
    "Ski-in week by the Matterhorn",
)
BRAND_NAMES = ("Sawah Hideaway", "Casa do Eléctrico", "Momiji Ryokan")


def seed_saved_items() -> None:
    user = get_creator("Maya Okafor")
    for index, title in enumerate(CAMPAIGN_TITLES):
        campaign_id, saved_at = get_campaign(title).id, get_past_time(days=index)
        db.session.add(SavedCampaign(user_id=user.id, campaign_id=campaign_id, created_at=saved_at))
    for index, name in enumerate(BRAND_NAMES):
        brand_id, saved_at = get_brand(name).id, get_past_time(days=index)
        db.session.add(SavedBrand(user_id=user.id, brand_id=brand_id, created_at=saved_at))
