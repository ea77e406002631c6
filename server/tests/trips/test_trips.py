from datetime import UTC, datetime

import pytest
import time_machine

from staytale.trips import service
from tests.support.discovery import build_window, format_window, get_ids, list_ids
from tests.support.factories import TripFactory, create_creator

COORDINATES = {"lat": 38.72, "lng": -9.14}


@pytest.fixture
def creator():
    return create_creator()


@pytest.fixture
def creator_client(creator, create_client):
    return create_client(creator)


def build_body(**overrides):
    return {"city": "Lisbon", "country": "PT"} | format_window(20, 27) | overrides


@pytest.mark.parametrize(
    ("city", "country", "expected_city"),
    [
        ("Lisbon , portugal", "PT", "Lisbon"),
        ("Austin, Texas, USA", "US", "Austin, Texas"),
        ("Atlanta, Georgia", "US", "Atlanta, Georgia"),
        ("Singapore", "SG", "Singapore"),
    ],
)
def test_city_is_stored_without_its_own_country(creator_client, city, country, expected_city):
    response = creator_client.post("/trips", json=build_body(city=city, country=country))

    assert response.json["city"] == expected_city


def test_trip_is_stored(creator_client):
    body = build_body(notes="Near the river", **COORDINATES)

    trip_id = creator_client.post("/trips", json=body).json["id"]

    derived_fields = {"id": trip_id, "destination": "Lisbon, Portugal", "state": "planned"}
    assert creator_client.get(f"/trips/{trip_id}").json == body | derived_fields


@pytest.mark.parametrize(
    ("start_day", "end_day", "expected_status"),
    [(360, 365, 201), (360, 366, 422), (-3, 0, 201), (-3, -1, 422), (5, 5, 201), (5, 4, 422)],
)
def test_date_limits(creator_client, start_day, end_day, expected_status):
    response = creator_client.post("/trips", json=build_body(**format_window(start_day, end_day)))

    assert response.status_code == expected_status


def test_latitude_without_longitude_is_refused(creator_client):
    assert creator_client.post("/trips", json=build_body(lat=1)).status_code == 422


def test_planned_trips_are_limited(creator_client, creator, monkeypatch):
    monkeypatch.setattr(service, "MAX_PLANNED_TRIPS", 1)
    TripFactory(creator_id=creator.id)

    assert creator_client.post("/trips", json=build_body()).json["code"] == "too_many_trips"


@pytest.mark.parametrize(
    ("changes", "expected_lat"),
    [
        ({"city": "Porto"}, None),
        ({"country": "US"}, None),
        ({"city": "LISBON"}, 38.72),
        ({"city": "Porto", "lat": 41.15, "lng": -8.61}, 41.15),
    ],
)
def test_new_destination_clears_old_coordinates(creator_client, creator, changes, expected_lat):
    trip = TripFactory(creator_id=creator.id, **COORDINATES)

    response = creator_client.put(f"/trips/{trip.id}", json=build_body(**COORDINATES | changes))

    assert response.json["lat"] == expected_lat


def test_notes_of_a_past_trip_can_be_edited(creator_client, creator):
    trip = TripFactory(creator_id=creator.id, **build_window(-9, -2))

    body = build_body(notes="Lovely", **format_window(-9, -2))

    assert creator_client.put(f"/trips/{trip.id}", json=body).json["notes"] == "Lovely"


def test_deleted_trip_leaves_the_list(creator_client, creator):
    creator_client.delete(f"/trips/{TripFactory(creator_id=creator.id).id}")

    assert list_ids(creator_client, "/trips") == []


@pytest.mark.parametrize("method", ["get", "put", "delete"])
def test_trip_of_another_creator_is_not_found(creator_client, method):
    response = creator_client.open(f"/trips/{TripFactory().id}", method=method, json=build_body())

    assert response.status_code == 404


def test_planned_trips_are_soonest_first_and_past_trips_latest_first(creator_client, creator):
    oldest, old, current, future = (
        TripFactory(creator_id=creator.id, **build_window(day - 3, day)) for day in (-20, -1, 0, 20)
    )

    assert list_ids(creator_client, "/trips", limit=1) == get_ids(current, future)
    assert list_ids(creator_client, "/trips", state="past", limit=1) == get_ids(old, oldest)


@pytest.mark.parametrize(
    ("time_zone", "expected_state"),
    [("America/Sao_Paulo", "planned"), ("Pacific/Auckland", "past")],
)
@time_machine.travel(datetime(2030, 3, 3, 20, tzinfo=UTC))
def test_state_follows_the_callers_time_zone(creator, create_client, time_zone, expected_state):
    trip = TripFactory(creator_id=creator.id, start_date="2030-03-02", end_date="2030-03-03")

    view = create_client(creator).get(f"/trips/{trip.id}", headers={"X-Time-Zone": time_zone}).json

    assert (view["state"], view["endDate"]) == (expected_state, "2030-03-03")


@pytest.mark.parametrize("time_zone", ["America/Sao_Paulo", "Pacific/Auckland"])
@time_machine.travel(datetime(2030, 3, 1, tzinfo=UTC))
def test_dates_do_not_shift_with_the_time_zone(creator, create_client, time_zone):
    body = build_body(startDate="2030-03-02", endDate="2030-03-03")

    trip = create_client(creator).post("/trips", json=body, headers={"X-Time-Zone": time_zone}).json

    assert (trip["startDate"], trip["endDate"]) == ("2030-03-02", "2030-03-03")
