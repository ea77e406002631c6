from datetime import date
from uuid import UUID

import pytest

from staytale.auth.models import AccountStatus
from staytale.core.pagination import encode_cursor
from tests.support.collaborations import CollaborationDriver
from tests.support.discovery import build_window, format_window, get_ids, list_ids, list_items
from tests.support.factories import (
    BlockFactory,
    BrandFactory,
    CampaignFactory,
    TripFactory,
    create_creator,
)

LISBON = {"lat": 38.72, "lng": -9.14}
SINTRA = {"lat": 38.80, "lng": -9.38}
PATH = "/travellers"


@pytest.fixture
def brand():
    return BrandFactory(**LISBON)


@pytest.fixture
def brand_client(brand, create_client):
    return create_client(brand.owner)


@pytest.mark.parametrize("limit", [1, 2, 20])
def test_trips_are_ordered_by_match_then_date(brand_client, limit):
    expected_rows = [
        (TripFactory(city="LISBON", **LISBON, **build_window(30, 31)), "same_city"),
        (TripFactory(city="Sintra", **SINTRA, **build_window(32, 33)), "nearby"),
        (TripFactory(city="Lisbon", **build_window(34, 35)), "same_city"),
        (TripFactory(city="Porto", lat=41.15, lng=-8.61, **build_window(20, 21)), "same_country"),
        (TripFactory(city="Sintra", **build_window(22, 23)), "same_country"),
        (TripFactory(city="Lisbon", country="US", **build_window(10, 11)), "same_city_name"),
    ]
    TripFactory(city="Madrid", country="ES")

    items = list_items(brand_client, PATH, limit=limit)

    assert [(item["id"], item["matchReason"]) for item in items] == [
        (str(trip.id), reason) for trip, reason in expected_rows
    ]


# One degree of a great circle is 111.195 km.
@pytest.mark.parametrize(
    ("brand_point", "trip_point", "is_nearby"),
    [
        pytest.param((0, 0), (0.449, 0), True, id="49.9 km north"),
        pytest.param((0, 0), (0.451, 0), False, id="50.1 km north"),
        pytest.param((60, 10), (60, 10.89), True, id="49.5 km east at 60 degrees"),
        pytest.param((60, 10), (60, 10.91), False, id="50.6 km east at 60 degrees"),
        pytest.param((0, 0), (0.4, 0.4), False, id="corner of the bounding box"),
        pytest.param((-16.8, 179.9), (-16.8, -179.9), True, id="across the antimeridian"),
        pytest.param((89.9, 0), (89.9, 180), True, id="across the pole"),
        pytest.param((None, None), (0, 0), False, id="brand without coordinates"),
    ],
)
def test_trip_in_another_country_matches_within_50_km(
    create_client, brand_point, trip_point, is_nearby
):
    brand = BrandFactory(lat=brand_point[0], lng=brand_point[1])
    TripFactory(city="Badajoz", country="ES", lat=trip_point[0], lng=trip_point[1])

    assert len(list_ids(create_client(brand.owner), PATH)) == is_nearby


def test_coordinates_are_never_returned(brand_client):
    TripFactory(city="Sintra", **SINTRA)

    response = brand_client.get(PATH)

    assert "Sintra" in response.text
    assert "-9.38" not in response.text


def test_trip_is_listed_until_its_last_day(brand_client):
    TripFactory(**build_window(-9, -1))
    current = TripFactory(**build_window(-9, 0))

    assert list_ids(brand_client, PATH, **format_window(-20, 20)) == get_ids(current)


def test_suspended_and_blocked_creators_are_hidden(brand_client, brand):
    TripFactory(creator_id=create_creator(status=AccountStatus.SUSPENDED).id)
    BlockFactory(blocker_id=TripFactory().creator_id, blocked_id=brand.owner_user_id)
    BlockFactory(blocker_id=brand.owner_user_id, blocked_id=TripFactory().creator_id)

    assert list_ids(brand_client, PATH) == []


def test_date_filter_matches_on_overlap(brand_client):
    trips = [TripFactory(**build_window(*days)) for days in ((1, 9), (2, 10), (12, 15), (13, 15))]

    assert list_ids(brand_client, PATH, **format_window(10, 12)) == get_ids(*trips[1:3])


def test_platform_filter_matches_any_selected_platform(brand_client):
    _instagram, *expected_trips = (
        TripFactory(creator_id=create_creator({platform: 10}).id, **build_window(day, day + 1))
        for day, platform in enumerate(["instagram", "tiktok", "youtube"])
    )

    ids = list_ids(brand_client, PATH, platforms=["tiktok", "youtube"])

    assert ids == get_ids(*expected_trips)


def test_row_has_the_creators_statistics(brand_client, create_client, creator):
    CollaborationDriver(create_client, "completed", creator=creator)
    TripFactory(creator_id=creator.id)

    [item] = list_items(brand_client, PATH)

    assert [profile["followers"] for profile in item["socialProfiles"]] == [20_000, 5_000]
    assert (item["creator"]["id"], item["completedCount"]) == (str(creator.id), 1)


@pytest.mark.parametrize(
    ("stage", "is_live"),
    [("requested", True), ("applied", True), ("briefed", True), ("declined", False)],
)
def test_row_names_a_live_collaboration(
    brand, brand_client, create_client, creator, stage, is_live
):
    driver = CollaborationDriver(create_client, stage, CampaignFactory(brand=brand), creator)
    TripFactory(creator_id=creator.id)

    [item] = list_items(brand_client, PATH)

    assert item["liveCollaborationId"] == (driver.id if is_live else None)


def test_row_omits_a_collaboration_with_another_brand(brand_client, create_client, creator):
    CollaborationDriver(create_client, "applied", creator=creator)
    TripFactory(creator_id=creator.id)

    [item] = list_items(brand_client, PATH)

    assert item["liveCollaborationId"] is None


def test_pages_split_trips_that_end_on_the_same_day(brand_client):
    trips_by_tier = [TripFactory.create_batch(3, city=city) for city in ("Lisbon", "Porto")]

    ids = list_ids(brand_client, PATH, limit=2)

    assert ids == [trip_id for trips in trips_by_tier for trip_id in sorted(get_ids(*trips))]


@pytest.mark.parametrize("limit", [1, 20])
def test_nearby_trips_on_both_sides_of_a_whole_latitude_are_merged_by_date(create_client, limit):
    brand = BrandFactory(lat=39.0, lng=-9.14)
    trips = [
        TripFactory(city="Mafra", lat=lat, lng=-9.14, **build_window(day, day + 1))
        for day, lat in enumerate([39.2, 38.8, 39.0, 38.9])
    ]

    assert list_ids(create_client(brand.owner), PATH, limit=limit) == get_ids(*trips)


def test_nearby_trip_is_listed_once_when_the_radius_spans_no_whole_latitude(create_client):
    brand = BrandFactory(lat=38.5, lng=-9.14)
    trip = TripFactory(city="Sesimbra", lat=38.44, lng=-9.1)

    assert list_ids(create_client(brand.owner), PATH) == get_ids(trip)


@pytest.mark.parametrize("tier", [-1, 3])
def test_cursor_with_an_unknown_tier_returns_422(brand_client, tier):
    cursor = encode_cursor([tier, date(2030, 1, 1), UUID(int=1)])

    assert brand_client.get(PATH, query_string={"cursor": cursor}).status_code == 422
