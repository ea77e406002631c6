"""A creator's changes to their own trips."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import func, select

from staytale.auth.models import User
from staytale.auth.users import lock_user
from staytale.core.clock import get_today
from staytale.core.database import db
from staytale.core.errors import ConflictError, InvalidInputError, NotFoundError
from staytale.core.place_names import build_destination_key
from staytale.core.schemas import check_coordinate_pair, check_date_order
from staytale.trips.models import Trip
from staytale.trips.schemas import MAX_DAYS_AHEAD, TripInput

MAX_PLANNED_TRIPS = 100


def get_own_trip(user: User, trip_id: UUID, *, lock: bool = False) -> Trip:
    trip = db.session.get(Trip, trip_id, with_for_update=lock)
    if trip is None or trip.creator_id != user.id:
        raise NotFoundError("We couldn’t find that trip.")
    return trip


def check_end_date(end_date: date) -> None:
    today = get_today()
    if end_date < today:
        raise InvalidInputError(field_errors={"endDate": "Choose dates that haven’t passed."})
    if end_date > today + timedelta(days=MAX_DAYS_AHEAD):
        raise InvalidInputError(
            field_errors={"endDate": f"A trip must end within the next {MAX_DAYS_AHEAD} days."}
        )


def check_trip_limit(user: User) -> None:
    planned_count = db.session.execute(
        select(func.count()).where(Trip.creator_id == user.id, Trip.end_date >= get_today())
    ).scalar_one()
    if planned_count >= MAX_PLANNED_TRIPS:
        raise ConflictError(
            f"You can plan up to {MAX_PLANNED_TRIPS} trips at a time.", code="too_many_trips"
        )


def apply_input(trip: Trip, values: TripInput) -> None:
    check_date_order(values.start_date, values.end_date, "endDate")
    if values.end_date != trip.end_date:
        check_end_date(values.end_date)
    check_coordinate_pair(values.lat, values.lng)
    has_moved = trip.destination_key != build_destination_key(values.city, values.country)
    has_old_coordinates = (trip.lat, trip.lng) == (values.lat, values.lng)
    for name, value in values:
        setattr(trip, name, value)
    trip.notes = values.notes or None
    if has_moved and has_old_coordinates:
        trip.lat = trip.lng = None


def create_trip(user: User, values: TripInput) -> Trip:
    trip = Trip(creator_id=user.id)
    apply_input(trip, values)
    check_trip_limit(lock_user(user.id))
    db.session.add(trip)
    db.session.flush()
    return trip


def update_trip(user: User, trip_id: UUID, values: TripInput) -> Trip:
    trip = get_own_trip(user, trip_id, lock=True)
    apply_input(trip, values)
    return trip


def delete_trip(user: User, trip_id: UUID) -> None:
    db.session.delete(get_own_trip(user, trip_id, lock=True))
