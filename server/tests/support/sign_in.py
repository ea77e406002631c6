"""Drives the sign-in pages as the app and its user do."""

import html
import re
from urllib.parse import parse_qsl, urlencode, urlsplit

from authlib.oauth2.rfc7636 import create_s256_code_challenge

from tests.support.live_clients import HttpClient

REDIRECT_URI = "staytale://sign-in-callback"
CODE_VERIFIER = "v" * 43


def build_authorize_url(**overrides):
    parameters = {
        "response_type": "code",
        "client_id": "staytale-app",
        "redirect_uri": REDIRECT_URI,
        "state": "app-state",
        "code_challenge": create_s256_code_challenge(CODE_VERIFIER),
        "code_challenge_method": "S256",
    } | overrides
    return f"/auth/authorize?{urlencode(parameters)}"


def get_redirect_parameters(response):
    return dict(parse_qsl(urlsplit(response.headers["Location"]).query))


def get_alert(response):
    return html.unescape(re.search(r'role="alert">(.*?)<', response.text)[1])


class SignInFlow:
    def __init__(self, client, mailbox):
        self.client = client
        self.mailbox = mailbox
        self.code_page_url = None

    def submit_email(self, email="maya@example.com"):
        response = self.client.post(build_authorize_url(), data={"email": email})
        self.code_page_url = response.location
        return response

    def get_latest_code(self):
        return re.search(r"\d{6}", self.mailbox.messages[-1].body)[0]

    def get_wrong_code(self):
        return "111111" if self.get_latest_code() == "000000" else "000000"

    def submit_code(self, code=None):
        return self.client.post(self.code_page_url, data={"code": code or self.get_latest_code()})

    def resend_code(self):
        return self.client.post(self.code_page_url.replace("?", "/resend?"), follow_redirects=True)

    def get_authorization_code(self, email="maya@example.com"):
        self.submit_email(email)
        return get_redirect_parameters(self.submit_code())["code"]

    def exchange_code(self, code, **overrides):
        body = {"code": code, "codeVerifier": CODE_VERIFIER, "redirectUri": REDIRECT_URI}
        return self.client.post("/auth/session", json=body | overrides)

    def complete(self, email="maya@example.com"):
        """Return the account that `email` signs in to."""
        token = self.exchange_code(self.get_authorization_code(email)).json["token"]
        return self.client.get("/me", headers={"Authorization": f"Bearer {token}"}).json


def sign_in_over_http(base_url, mailbox, email):
    """Sign in on a server process and return an HttpClient with the token."""
    http = HttpClient(base_url)
    code_page_url = http.post(build_authorize_url(), data={"email": email}).url
    code = re.search(r"\d{6}", mailbox.list_messages(email)[0].body)[0]
    redirect = http.post(
        code_page_url.removeprefix(base_url), data={"code": code}, allow_redirects=False
    )
    authorization_code = get_redirect_parameters(redirect)["code"]
    body = {"code": authorization_code, "codeVerifier": CODE_VERIFIER, "redirectUri": REDIRECT_URI}
    return HttpClient(base_url, http.post("/auth/session", json=body).json()["token"])
