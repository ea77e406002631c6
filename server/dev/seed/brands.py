"""The brands in data/brands, with their campaigns."""

from dev.dates import get_date, get_past_time
from dev.seed.files import Record, load_records, upload_illustration
from dev.seed.users import create_approved_user
from staytale.auth.models import Role
from staytale.campaigns.models import Campaign, CampaignState, Service, UsageRights
from staytale.core.database import db
from staytale.profiles.models import Brand, BrandType, Platform


def build_campaign(brand: Brand, brand_record: Record, record: Record) -> Campaign:
    """A brand's campaigns share its guidelines, and each shows a crop of its illustration."""
    cover = upload_illustration(brand.owner, brand_record["cover"], record.get("cover_crop"))
    state = CampaignState(record["state"])
    created_at = get_past_time(hours=record["age_hours"])
    platform_names = {deliverable["platform"] for deliverable in record["deliverables"]}
    return Campaign(
        brand=brand,
        title=record["title"],
        offer=record["offer"],
        services=[Service(name) for name in record["services"]],
        destination_city=brand.city,
        country=brand.country,
        platforms=[platform for platform in Platform if platform in platform_names],
        deliverables=record["deliverables"],
        dos=brand_record["dos"],
        donts=brand_record["donts"],
        hashtags=brand_record["hashtags"],
        min_followers=record["min_followers"],
        start_date=get_date(record["start_day"]),
        end_date=get_date(record["end_day"]),
        slots=record["slots"],
        guest_count=record["guest_count"],
        excluded_costs=record.get("excluded_costs"),
        usage_rights=UsageRights(record["usage_rights"]),
        cover_key=cover.storage_key,
        state=state,
        created_at=created_at,
        published_at=None if state is CampaignState.DRAFT else created_at,
    )


def seed_brands() -> None:
    for record in load_records("brands"):
        brand = Brand(
            owner=create_approved_user(record["email"], Role.BRAND),
            name=record["name"],
            type=BrandType(record["type"]),
            city=record["city"],
            country=record["country"],
            lat=record["lat"],
            lng=record["lng"],
            description=record["description"],
        )
        db.session.add(brand)
        for campaign_record in record["campaigns"]:
            db.session.add(build_campaign(brand, record, campaign_record))
