"""Request bodies and factories for the account, profile and moderation tests."""

from tests.support.factories import BrandFactory, UserFactory


def build_social_body(**overrides):
    return {"platform": "instagram", "handle": "maya.travels", "followers": 12_500} | overrides


def build_creator_body(**overrides):
    return {
        "displayName": "Maya Okafor",
        "homeCountry": "GB",
        "bio": "Slow travel by rail.",
        "socialProfiles": [build_social_body()],
    } | overrides


def build_brand_body(**overrides):
    return {
        "name": "Casa Azulejo",
        "type": "hotel",
        "city": "Lisbon",
        "country": "PT",
        "description": "Nine rooms in Alfama.",
    } | overrides


def create_new_user():
    """Return a user who has signed in and not yet submitted onboarding."""
    return UserFactory(role=None, status="pending", submitted_at=None)


def create_brand_owner(**user_fields):
    return BrandFactory(owner=UserFactory(role="brand", **user_fields)).owner
