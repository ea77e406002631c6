from datetime import timedelta

import time_machine

from staytale.auth.models import AuthSession
from staytale.auth.tokens import revoke_sessions
from staytale.core.clock import get_now
from staytale.core.database import commit_transaction
from tests.support.factories import create_creator


def revoke_tokens(app, user):
    with app.app_context():
        revoke_sessions(AuthSession.user_id == user.id)
        commit_transaction()


def test_request_without_a_token_returns_401(client):
    response = client.get("/notifications")

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_token_is_valid_for_89_days(create_client):
    client = create_client(create_creator())

    with time_machine.travel(get_now() + timedelta(days=89)):
        assert client.get("/notifications").status_code == 200


def test_token_expires_after_90_days(create_client):
    client = create_client(create_creator())

    with time_machine.travel(get_now() + timedelta(days=90, minutes=1)):
        assert client.get("/notifications").status_code == 401


def test_revoked_token_returns_401(app, create_client):
    user = create_creator()
    client = create_client(user)

    revoke_tokens(app, user)

    assert client.get("/notifications").status_code == 401


def test_revoking_a_token_disconnects_its_socket(app, connect_socket):
    user = create_creator()
    socket = connect_socket(user)

    revoke_tokens(app, user)

    assert not socket.is_connected()


def test_socket_with_an_invalid_token_is_refused(connect_socket):
    assert not connect_socket(token="invalid").is_connected()
