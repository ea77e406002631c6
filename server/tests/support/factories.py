"""Model factories. They commit through a session that is separate from the application's."""

import uuid

from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence, SubFactory
from factory.alchemy import SQLAlchemyModelFactory
from sqlalchemy.orm import scoped_session, sessionmaker

from dev.dates import get_date
from staytale.auth.models import AccountStatus, Role, User
from staytale.campaigns.models import FORMATS_BY_PLATFORM, Campaign, CampaignState, Service
from staytale.core.clock import get_now
from staytale.profiles.models import (
    Block,
    Brand,
    BrandType,
    CreatorProfile,
    Platform,
    SocialProfile,
)
from staytale.trips.models import Trip
from staytale.uploads.models import Upload, UploadKind

factory_session = scoped_session(sessionmaker(expire_on_commit=False))


class ModelFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = factory_session
        sqlalchemy_session_persistence = "commit"


class UserFactory(ModelFactory):
    class Meta:
        model = User

    email = Sequence(lambda index: f"user{index}@example.com")
    role = Role.CREATOR
    status = AccountStatus.APPROVED
    submitted_at = LazyFunction(get_now)


class CreatorProfileFactory(ModelFactory):
    class Meta:
        model = CreatorProfile

    user = SubFactory(UserFactory)
    display_name = Sequence(lambda index: f"Creator {index}")
    bio = "Slow mornings in small hotels."
    home_country = "GB"


class BrandFactory(ModelFactory):
    class Meta:
        model = Brand

    owner = SubFactory(UserFactory, role=Role.BRAND)
    name = Sequence(lambda index: f"Brand {index}")
    type = BrandType.HOTEL
    city = "Lisbon"
    country = "PT"
    description = "Twelve rooms above the river."


class BlockFactory(ModelFactory):
    class Meta:
        model = Block


class CampaignFactory(ModelFactory):
    class Meta:
        model = Campaign

    brand = SubFactory(BrandFactory)
    title = Sequence(lambda index: f"Campaign {index}")
    offer = "Two nights with breakfast."
    services = LazyFunction(lambda: [Service.STAY])
    destination_city = SelfAttribute("brand.city")
    country = SelfAttribute("brand.country")
    platforms = LazyFunction(lambda: [Platform.INSTAGRAM])
    deliverables = LazyAttribute(
        lambda campaign: [
            {"platform": platform, "format": FORMATS_BY_PLATFORM[platform][0], "count": 1}
            for platform in campaign.platforms
        ]
    )
    start_date = LazyFunction(lambda: get_date(10))
    end_date = LazyFunction(lambda: get_date(60))
    slots = 3
    state = CampaignState.OPEN
    published_at = LazyFunction(get_now)


class TripFactory(ModelFactory):
    class Meta:
        model = Trip

    creator_id = LazyFunction(lambda: create_creator().id)
    city = "Lisbon"
    country = "PT"
    start_date = LazyFunction(lambda: get_date(20))
    end_date = LazyFunction(lambda: get_date(27))


class UploadFactory(ModelFactory):
    """A row without a file; pass uploader_id."""

    class Meta:
        model = Upload

    storage_key = LazyFunction(lambda: uuid.uuid4().hex)
    kind = UploadKind.IMAGE
    name = "photo.jpg"
    mime = "image/jpeg"
    bytes = 1000


def create_creator(followers=None, **user_fields):
    """Return a creator's User. `followers` maps each platform to its follower count."""
    social_profiles = [
        SocialProfile(
            platform=Platform(platform),
            handle="creator",
            url=f"https://www.{platform}.com/creator",
            followers=follower_count,
        )
        for platform, follower_count in (followers or {"instagram": 20_000}).items()
    ]
    user = UserFactory(**user_fields)
    return CreatorProfileFactory(user=user, social_profiles=social_profiles).user


def create_reviewer():
    return UserFactory(role=Role.REVIEWER, submitted_at=None)
