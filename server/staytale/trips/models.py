import uuid
from datetime import date

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from staytale.auth.models import User
from staytale.core.database import Base, UuidPrimaryKey


class Trip(Base):
    """The planned or past state is derived from end_date."""

    __tablename__ = "trips"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="date_order"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinate_pair"),
        Index(None, "creator_id", "start_date", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    creator_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id))
    city: Mapped[str]
    country: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    start_date: Mapped[date]
    end_date: Mapped[date]
    notes: Mapped[str | None]
