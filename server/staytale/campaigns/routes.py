from flask import Blueprint

from staytale.campaigns import models  # noqa: F401

blueprint = Blueprint("campaigns", __name__)
