"""The health check for load balancers, which is also the app's reachability check."""

from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from staytale.auth.access import Access
from staytale.auth.endpoint import define_endpoint
from staytale.core.database import db
from staytale.core.schemas import ViewModel

blueprint = Blueprint("health", __name__)


class Health(ViewModel):
    status: Literal["ok"] = "ok"


@blueprint.get("/health")
@define_endpoint(Access.PUBLIC)
def get_health() -> Health:
    """Return 200 if the database answers, and 503 otherwise."""
    db.session.execute(select(1))
    return Health()
