import json
import re

import pytest

from tests.support.files import create_pdf
from tests.support.live_clients import HttpClient
from tests.support.sign_in import build_authorize_url


@pytest.fixture
def server(start_server):
    return start_server(log_level="info")


def test_request_is_logged_as_json_with_the_id_in_its_response(server):
    response = HttpClient(server.url).get("/health")

    entry = json.loads(server.log_path.read_text().splitlines()[-1])
    assert entry["request_id"] == response.headers["X-Request-Id"]


def test_log_contains_no_secret_or_user_text(server, start_live_conversation, mailbox):
    conversation = start_live_conversation(server)
    http = conversation.creator_http
    conversation.send_as_creator("a private message")
    upload = http.post("/uploads", files={"file": create_pdf()}).json()
    http.get(upload["signedUrl"])
    http.post(build_authorize_url(), data={"email": "maya@example.com"})
    code = re.search(r"\d{6}", mailbox.messages[-1].body)[0]

    sensitive_patterns = [
        "a private message",
        "maya@example.com",
        rf"\b{code}\b",
        upload["storageKey"],
        upload["signedUrl"].split("signature=")[1],
        http.headers["Authorization"].removeprefix("Bearer "),
    ]
    log = server.log_path.read_text()
    assert [pattern for pattern in sensitive_patterns if re.search(pattern, log)] == []
