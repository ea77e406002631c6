"""Test logins and the local mailbox over HTTP."""

from flask import Blueprint, Response, current_app, jsonify, request
from sqlalchemy import select, update

from staytale.auth.models import RESUBMISSION_DELAY, User
from staytale.auth.tokens import issue_token
from staytale.core.database import commit_transaction, db
from staytale.core.errors import ForbiddenError

TEST_DOMAIN = "@staytale.test"

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


@blueprint.post("/session")
def create_test_session() -> Response:
    email = request.get_json()["email"]
    if not email.endswith(TEST_DOMAIN):
        raise ForbiddenError(f"Test logins end in {TEST_DOMAIN}.")
    user = db.session.scalar(select(User).where(User.email == email)) or User(email=email)
    db.session.add(user)
    db.session.flush()
    token = issue_token(user)
    commit_transaction()
    return jsonify(token=token)


@blueprint.get("/mail")
def list_mail() -> Response:
    return jsonify(items=current_app.extensions["mailbox"].list_messages(request.args["to"]))


@blueprint.post("/elapsed-rejections")
def backdate_rejection() -> Response:
    """Move a test login's rejection into the past, so that it can resubmit today."""
    db.session.execute(
        update(User)
        .where(User.email == request.get_json()["email"], User.email.endswith(TEST_DOMAIN))
        .values(rejected_at=User.rejected_at - RESUBMISSION_DELAY)
    )
    commit_transaction()
    return Response(status=204)
