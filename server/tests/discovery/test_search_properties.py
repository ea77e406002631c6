"""Compares Discover with a plain reference filter, on one seeded set of varied campaigns."""

import random
from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.dates import get_date
from staytale.auth.models import AccountStatus
from staytale.campaigns.models import CampaignState, Service
from staytale.core.clock import get_now
from staytale.profiles.models import Platform
from tests.support.collaborations import CollaborationDriver
from tests.support.discovery import build_window, get_ids, list_ids, list_items
from tests.support.factories import BrandFactory, CampaignFactory, create_creator

DESTINATIONS = [("Lisbon", "PT"), ("Porto", "PT"), ("Lima", "PE"), ("São Paulo", "BR")]
CITIES_BY_TEXT = {
    "": {"Lisbon", "Porto", "Lima", "São Paulo"},
    "li": {"Lisbon", "Lima"},
    "Portugal": {"Lisbon", "Porto"},
    "Sao Paulo, Brazil": {"São Paulo"},
    "Oslo": set(),
}
FOLLOWER_COUNTS = [0, 4_999, 5_000, 20_000, 20_001]
SORT_KEYS = {
    "newest": lambda campaign: (campaign.published_at, campaign.id),
    "starting_soonest": lambda campaign: (campaign.start_date, campaign.id),
    "ending_soonest": lambda campaign: (campaign.end_date, campaign.id),
}


@pytest.fixture
def campaigns():
    """Few distinct dates and times, so that pages often end inside a tie."""
    generator = random.Random(1)
    brands = [*BrandFactory.create_batch(5), BrandFactory(owner__status=AccountStatus.SUSPENDED)]
    now = get_now()

    def create_campaign():
        city, country = generator.choice(DESTINATIONS)
        start_day = generator.randint(-4, 5)
        return CampaignFactory(
            brand=generator.choice(brands),
            destination_city=city,
            country=country,
            services=generator.sample(list(Service), generator.randint(1, 2)),
            platforms=generator.sample(list(Platform), generator.randint(1, 2)),
            min_followers=generator.choice(FOLLOWER_COUNTS),
            slots_used=generator.randint(0, 3),
            state=generator.choice([CampaignState.OPEN] * 6 + [CampaignState.CLOSED]),
            published_at=now - timedelta(hours=generator.randint(0, 5)),
            **build_window(start_day, start_day + generator.randint(0, 4)),
        )

    return [create_campaign() for _ in range(60)]


@st.composite
def generate_filters(draw):
    first_day, last_day = sorted(draw(st.tuples(st.integers(-2, 9), st.integers(-2, 9))))
    return {
        "destination": draw(st.sampled_from(list(CITIES_BY_TEXT))),
        "services": draw(st.lists(st.sampled_from(Service), unique=True)),
        "platforms": draw(st.lists(st.sampled_from(Platform), unique=True)),
        "startDate": draw(st.sampled_from([None, get_date(first_day)])),
        "endDate": draw(st.sampled_from([None, get_date(last_day)])),
        "onlyQualified": draw(st.booleans()),
    }


def is_qualified(campaign):
    followers = {"instagram": 20_000, "tiktok": 5_000}
    return campaign.slots_used < campaign.slots and any(
        followers.get(platform, -1) >= campaign.min_followers for platform in campaign.platforms
    )


def is_match(campaign, filters):
    return (
        campaign.state is CampaignState.OPEN
        and campaign.brand.owner.status is AccountStatus.APPROVED
        and campaign.end_date >= get_date(0)
        and campaign.destination_city in CITIES_BY_TEXT[filters["destination"]]
        and (not filters["services"] or set(filters["services"]) & set(campaign.services))
        and (not filters["platforms"] or set(filters["platforms"]) & set(campaign.platforms))
        and (not filters["startDate"] or campaign.end_date >= filters["startDate"])
        and (not filters["endDate"] or campaign.start_date <= filters["endDate"])
        and (not filters["onlyQualified"] or is_qualified(campaign))
    )


@given(filters=generate_filters(), sort=st.sampled_from(list(SORT_KEYS)), limit=st.integers(2, 9))
def test_pages_and_count_equal_the_reference_filter(
    creator_client, campaigns, filters, sort, limit
):
    matches = [campaign for campaign in campaigns if is_match(campaign, filters)]
    expected_ids = get_ids(*sorted(matches, key=SORT_KEYS[sort], reverse=sort == "newest"))

    assert list_ids(creator_client, sort=sort, limit=limit, **filters) == expected_ids
    count = creator_client.get("/campaigns/count", query_string=filters).json["count"]
    assert count == len(expected_ids)


@given(
    followers=st.dictionaries(
        st.sampled_from(Platform), st.sampled_from(FOLLOWER_COUNTS), min_size=1
    )
)
def test_qualified_filter_returns_the_cards_without_reasons(create_client, campaigns, followers):
    client = create_client(create_creator(followers))

    cards = list_items(client, "/campaigns", limit=50)

    expected_ids = [card["id"] for card in cards if not card["ineligibilityReasons"]]
    assert list_ids(client, onlyQualified=True, limit=50) == expected_ids


@pytest.mark.parametrize(
    ("stage", "is_eligible"),
    [
        ("applied", False),
        ("requested", False),
        ("accepted", False),
        ("withdrawn", True),
        ("completed", True),
    ],
)
def test_qualified_filter_and_reasons_agree_on_a_collaboration(create_client, stage, is_eligible):
    client = CollaborationDriver(create_client, stage).clients["creator"]

    [card] = list_items(client, "/campaigns")

    assert (card["ineligibilityReasons"] == []) is is_eligible
    assert (list_ids(client, onlyQualified=True) == [card["id"]]) is is_eligible
