from flask import Blueprint

from staytale.trips import models  # noqa: F401

blueprint = Blueprint("trips", __name__)
