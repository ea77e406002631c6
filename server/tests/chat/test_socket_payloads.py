"""Sends payloads generated from the socket schemas in openapi.json."""

import json
from pathlib import Path

import jsonschema_rs
import pytest
import schemathesis
from hypothesis import given
from hypothesis import strategies as st

from staytale.auth.events import SOCKET_EVENTS
from tests.support.factories import UploadFactory

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
CLIENT_EVENTS = DOCUMENT["x-socket-events"]
SERVER_EVENTS = DOCUMENT["x-socket-server-events"]
ERROR_SCHEMA = {"$ref": "#/components/schemas/ErrorView"}


def build_payload_strategy(event, mode):
    """Schemathesis generates request bodies, so the event is described to it as an operation."""
    content = {"application/json": {"schema": CLIENT_EVENTS[event]["payload"]}}
    operation = {"requestBody": {"required": True, "content": content}, "responses": {}}
    schema = schemathesis.openapi.from_dict(DOCUMENT | {"paths": {"/event": {"post": operation}}})
    return schema["/event"]["POST"].as_strategy(generation_mode=mode).map(lambda case: case.body)


def validate_payload(schema, payload):
    jsonschema_rs.validate(schema | {"components": DOCUMENT["components"]}, payload)


def check_reply(reply):
    if reply != {}:
        assert 400 <= reply["status"] < 500
        validate_payload(ERROR_SCHEMA, reply["error"])


def test_every_client_event_is_documented():
    assert set(CLIENT_EVENTS) == set(SOCKET_EVENTS)


@pytest.mark.parametrize("mode", schemathesis.GenerationMode)
@pytest.mark.parametrize("event", CLIENT_EVENTS)
def test_generated_payload_is_accepted_or_refused_with_a_4xx(creator, event, mode):
    @given(payload=build_payload_strategy(event, mode), is_own_conversation=st.booleans())
    def check_payload(payload, is_own_conversation):
        # A random conversationId stops at the membership check.
        if is_own_conversation and isinstance(payload, dict):
            payload = payload | {"conversationId": creator.conversation_id}

        check_reply(creator.socket.emit(event, payload, callback=True))

    check_payload()


@pytest.mark.parametrize("arguments", [(), (None,), (b"\xff",), ([], "extra")])
@pytest.mark.parametrize("event", CLIENT_EVENTS)
def test_arguments_that_are_not_one_object_are_refused(creator, event, arguments):
    assert creator.socket.emit(event, *arguments, callback=True)["status"] == 422


def test_server_events_match_their_documented_schemas(creator, owner):
    upload = UploadFactory(uploader_id=creator.user.id)
    owner.emit("join")

    creator.emit("typing")
    creator.send(attachment={"storageKey": upload.storage_key})
    owner.emit("read", sequenceNumber=1)

    events = creator.socket.get_received() + owner.socket.get_received()
    assert {event["name"] for event in events} == set(SERVER_EVENTS) - {"session:revoked"}
    for event in events:
        validate_payload(SERVER_EVENTS[event["name"]]["payload"], event["args"][0])
