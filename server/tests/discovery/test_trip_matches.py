import pytest

from staytale.auth.models import AccountStatus
from staytale.campaigns.models import CampaignState
from tests.support.discovery import build_window, get_ids, list_ids, list_items
from tests.support.factories import CampaignFactory, TripFactory, UploadFactory


@pytest.fixture
def trip(creator):
    return TripFactory(creator_id=creator.id, city="porto", **build_window(20, 27))


@pytest.fixture
def matches():
    """Return the campaigns that match `trip`, after creating several that narrowly do not."""
    for fields in (
        build_window(10, 19),
        build_window(28, 40),
        {"destination_city": "Porto Santo"},
        {"country": "BR"},
        {"state": CampaignState.CLOSED},
        {"brand__owner__status": AccountStatus.SUSPENDED},
    ):
        CampaignFactory(**{"destination_city": "Porto"} | fields)
    return [
        CampaignFactory(destination_city="Porto", **build_window(*days))
        for days in ((10, 20), (27, 40))
    ]


def test_match_count_equals_discover_filtered_to_the_trip(creator_client, trip, matches):
    [item] = list_items(creator_client, "/trips")

    filters = {name: item[name] for name in ("destination", "startDate", "endDate")}

    assert item["matchCount"] == len(list_ids(creator_client, **filters)) == len(matches)


def test_each_trip_counts_its_own_matches(creator_client, creator, trip, matches):
    TripFactory(creator_id=creator.id, city="Faro", **build_window(30, 31))

    assert [item["matchCount"] for item in list_items(creator_client, "/trips")] == [2, 0]


def test_trip_shows_three_previews(creator_client, creator, trip):
    cover_key = UploadFactory(uploader_id=creator.id).storage_key
    CampaignFactory.create_batch(4, destination_city="Porto", cover_key=cover_key)

    [item] = list_items(creator_client, "/trips")

    assert [preview["cover"]["storageKey"] for preview in item["matchPreviews"]] == [cover_key] * 3


def test_route_lists_only_trips_with_matches(creator_client, creator, trip, matches):
    TripFactory(creator_id=creator.id, city="Faro")
    TripFactory(city="Porto")

    [stop] = creator_client.get("/campaigns/on-route").json["items"]

    assert stop["trip"]["id"] == str(trip.id)
    assert [card["id"] for card in stop["campaigns"]] == get_ids(*matches)


def test_past_trip_is_not_on_the_route(creator_client, creator):
    TripFactory(creator_id=creator.id, **build_window(-9, -1))
    CampaignFactory(**build_window(-9, 9))

    assert creator_client.get("/campaigns/on-route").json["items"] == []


@pytest.mark.parametrize(("city", "has_match"), [("Porto", True), ("Lisbon", False)])
def test_campaign_detail_names_the_matching_trip(creator_client, trip, city, has_match):
    campaign = CampaignFactory(destination_city=city)

    matching_trip = creator_client.get(f"/campaigns/{campaign.id}").json["matchingTrip"]

    assert matching_trip == (creator_client.get(f"/trips/{trip.id}").json if has_match else None)
