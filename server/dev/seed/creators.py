"""The creators in data/creators, with their social profiles and trips."""

from dev.dates import get_date
from dev.seed.files import Record, load_records
from dev.seed.users import create_approved_user
from staytale.auth.models import Role, User
from staytale.core.database import db
from staytale.profiles.models import CreatorProfile, Platform, SocialProfile
from staytale.trips.models import Trip


def build_social_profile(user: User, record: Record) -> SocialProfile:
    return SocialProfile(
        platform=Platform(record["platform"]),
        handle=record["handle"],
        url=record["url"],
        followers=record["followers"],
        verified_at=user.created_at if record["is_verified"] else None,
    )


def build_trip(user: User, record: Record) -> Trip:
    return Trip(
        creator_id=user.id,
        city=record["city"],
        country=record["country"],
        lat=record.get("lat"),
        lng=record.get("lng"),
        start_date=get_date(record["start_day"]),
        end_date=get_date(record["end_day"]),
        notes=record.get("notes"),
    )


def seed_creators() -> None:
    for record in load_records("creators"):
        user = create_approved_user(record["email"], Role.CREATOR)
        profile = CreatorProfile(
            user=user,
            display_name=record["display_name"],
            bio=record["bio"],
            home_country=record["home_country"],
            social_profiles=[
                build_social_profile(user, item) for item in record["social_profiles"]
            ],
        )
        db.session.add(profile)
        db.session.add_all(build_trip(user, item) for item in record["trips"])
