import enum
import uuid
from datetime import date

from sqlalchemy import CheckConstraint, ForeignKey, Index, event, func, text
from sqlalchemy.orm import Mapped, mapped_column

from staytale.auth.models import User
from staytale.core.clock import get_today
from staytale.core.database import Base, UuidPrimaryKey
from staytale.core.place_names import build_destination_key, build_name_key, format_destination


class TripState(enum.StrEnum):
    PLANNED = "planned"
    PAST = "past"


class Trip(Base):
    """The planned or past state is derived from end_date."""

    __tablename__ = "trips"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="date_order"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinate_pair"),
        Index(None, "creator_id", "start_date", "id"),
        # Each index serves one kind of match in Travellers without reading the table.
        Index(
            None,
            "city_key",
            "country",
            "end_date",
            "id",
            "start_date",
            postgresql_include=["creator_id"],
        ),
        Index(
            None,
            "country",
            "end_date",
            "id",
            "start_date",
            postgresql_include=["creator_id", "city_key", "lat", "lng"],
        ),
        Index(
            "ix_trips_latitude_band",
            text("floor(lat)"),
            "end_date",
            "id",
            "start_date",
            "lat",
            "lng",
            postgresql_include=["creator_id", "destination_key"],
            postgresql_where=text("lat IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    creator_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id))
    city: Mapped[str]
    country: Mapped[str]
    # Both keys are set by index_destination.
    city_key: Mapped[str]
    destination_key: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    start_date: Mapped[date]
    end_date: Mapped[date]
    notes: Mapped[str | None]

    @property
    def destination(self) -> str:
        return format_destination(self.city, self.country)

    @property
    def state(self) -> TripState:
        return TripState.PAST if self.end_date < get_today() else TripState.PLANNED


# The whole degree of latitude, by which ix_trips_latitude_band groups trips.
LATITUDE_BAND = func.floor(Trip.lat)


@event.listens_for(Trip, "before_insert")
@event.listens_for(Trip, "before_update")
def index_destination(_mapper: object, _connection: object, trip: Trip) -> None:
    trip.city_key = build_name_key(trip.city)
    trip.destination_key = build_destination_key(trip.city, trip.country)
