import re
from datetime import timedelta

import pytest
import time_machine

from staytale.core.clock import get_now
from tests.support.factories import create_creator
from tests.support.sign_in import REDIRECT_URI, build_authorize_url, get_redirect_parameters


def test_redirect_returns_the_state_to_the_app(sign_in):
    sign_in.submit_email()

    response = sign_in.submit_code()

    assert response.location.startswith(f"{REDIRECT_URI}?")
    assert get_redirect_parameters(response)["state"] == "app-state"


@pytest.mark.parametrize(
    "overrides",
    [
        {"redirect_uri": f"{REDIRECT_URI}/extra"},
        {"redirect_uri": "other://sign-in-callback"},
        {"redirect_uri": ""},
        {"client_id": "other-app"},
        {"response_type": "token"},
        {"code_challenge": "", "code_challenge_method": ""},
        {"code_challenge_method": "plain"},
        {"code_challenge_method": ""},
    ],
)
def test_invalid_authorization_request_shows_an_error_page(client, overrides):
    response = client.get(build_authorize_url(**overrides))

    assert (response.status_code, response.mimetype) == (400, "text/html")


@pytest.mark.parametrize(
    "overrides", [{"codeVerifier": "w" * 43}, {"codeVerifier": "é"}, {"redirectUri": "other://x"}]
)
def test_exchange_requires_the_original_verifier_and_redirect(sign_in, overrides):
    assert sign_in.exchange_code(sign_in.get_authorization_code(), **overrides).status_code == 400


def test_authorization_code_is_single_use(sign_in):
    code = sign_in.get_authorization_code()

    assert [sign_in.exchange_code(code).status_code for _ in range(2)] == [200, 400]


def test_authorization_code_expires(sign_in):
    code = sign_in.get_authorization_code()

    with time_machine.travel(get_now() + timedelta(minutes=5)):
        assert sign_in.exchange_code(code).json["code"] == "invalid_grant"


def test_sign_out_revokes_only_the_callers_token(create_client):
    user = create_creator()
    phone, tablet = create_client(user), create_client(user)

    phone.delete("/auth/session")

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (401, 200)


def test_sign_out_disconnects_the_tokens_socket(client, create_token, connect_socket):
    token = create_token(create_creator())
    socket = connect_socket(token=token)

    client.delete("/auth/session", headers={"Authorization": f"Bearer {token}"})

    assert not socket.is_connected()


def test_page_shows_typed_markup_as_text(sign_in):
    response = sign_in.submit_email('"><b>x</b>')

    assert 'value="&#34;&gt;&lt;b&gt;x&lt;/b&gt;"' in response.text


def test_page_allows_its_own_fonts(client):
    policy = client.get(build_authorize_url()).headers["Content-Security-Policy"]

    assert "font-src 'self'" in policy.split("; ")


def test_page_forbids_external_resources_and_framing(client):
    policy = client.get(build_authorize_url()).headers["Content-Security-Policy"]

    assert {"default-src 'none'", "frame-ancestors 'none'"} <= set(policy.split("; "))


@pytest.mark.parametrize(
    ("theme", "expected_media"),
    [("dark", ["all"]), ("light", []), ("", ["(prefers-color-scheme: dark)"])],
)
def test_dark_styles_follow_the_requested_theme(client, theme, expected_media):
    html = client.get(build_authorize_url(theme=theme)).text

    assert re.findall('media="(.*?)"', html) == expected_media
