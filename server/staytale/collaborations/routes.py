from flask import Blueprint

from staytale.collaborations import models  # noqa: F401

blueprint = Blueprint("collaborations", __name__)
