from uuid import UUID

from flask import Blueprint

from staytale.auth.access import Access
from staytale.auth.endpoint import define_endpoint
from staytale.auth.models import User
from staytale.trips import service
from staytale.trips.schemas import TripInput, TripView

blueprint = Blueprint("trips", __name__)


@blueprint.post("/trips")
@define_endpoint(Access.CREATOR, status=201)
def create_trip(user: User, json: TripInput) -> TripView:
    """Add a trip."""
    return TripView.model_validate(service.create_trip(user, json))


@blueprint.get("/trips/<uuid:trip_id>")
@define_endpoint(Access.CREATOR)
def get_trip(user: User, trip_id: UUID) -> TripView:
    """Return one of the creator's trips."""
    return TripView.model_validate(service.get_own_trip(user, trip_id))


@blueprint.put("/trips/<uuid:trip_id>")
@define_endpoint(Access.CREATOR)
def update_trip(user: User, trip_id: UUID, json: TripInput) -> TripView:
    """Replace a trip's fields. A new destination clears the previous one's coordinates."""
    return TripView.model_validate(service.update_trip(user, trip_id, json))


@blueprint.delete("/trips/<uuid:trip_id>")
@define_endpoint(Access.CREATOR, status=204)
def delete_trip(user: User, trip_id: UUID) -> None:
    """Delete a trip."""
    service.delete_trip(user, trip_id)
