"""Runs on a server process, because the in-memory socket client handles one event at a time."""

import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest
import requests
import socketio

from dev.process import wait_until
from tests.support.factories import create_creator

BURST_SIZE = 30


@pytest.fixture
def server(start_server):
    return start_server()


@pytest.fixture
def open_socket(server, create_token):
    """Return a connected client whose `acks` list collects message:ack payloads."""
    clients = []

    def open_socket(participant):
        client = socketio.Client(reconnection=False)
        client.acks = []
        client.on("message:ack", client.acks.append)
        auth = {"token": create_token(participant.user)}
        client.connect(server.url, auth=auth, transports=["websocket"], wait_timeout=30)
        clients.append(client)
        return client

    yield open_socket
    for client in clients:
        client.disconnect()


def build_burst(participant):
    return [
        {
            "conversationId": participant.conversation_id,
            "clientId": str(uuid.uuid4()),
            "text": f"Message {index}",
        }
        for index in range(BURST_SIZE)
    ]


def send_concurrently(clients, bursts):
    """Emit one burst per client, interleaved and without waiting; then wait for every ack."""
    for payloads in zip(*bursts, strict=True):
        for client, payload in zip(clients, payloads, strict=True):
            client.emit("message:send", payload)
    wait_until(lambda: all(len(client.acks) == BURST_SIZE for client in clients))


def test_burst_from_one_socket_is_stored_in_order(creator, open_socket):
    burst = build_burst(creator)

    send_concurrently([open_socket(creator)], [burst])

    assert creator.list_texts() == [payload["text"] for payload in burst]


def test_simultaneous_senders_get_gapless_sequence_numbers(creator, owner, open_socket):
    clients = [open_socket(creator), open_socket(owner)]

    send_concurrently(clients, [build_burst(creator), build_burst(owner)])

    numbers = [ack["message"]["sequenceNumber"] for client in clients for ack in client.acks]
    assert sorted(numbers) == list(range(1, 2 * BURST_SIZE + 1))
    assert creator.get_unread_count() == owner.get_unread_count() == BURST_SIZE


def test_resend_racing_the_first_attempt_is_stored_once(creator, open_socket):
    clients = [open_socket(creator), open_socket(creator)]
    burst = build_burst(creator)

    send_concurrently(clients, [burst, burst])

    assert creator.list_texts() == [payload["text"] for payload in burst]


def test_both_sides_starting_at_once_get_one_conversation(server, brand, create_token):
    creator_user = create_creator()
    tokens = [create_token(creator_user), create_token(brand.owner)] * 5

    def post_conversation(token):
        return requests.post(
            f"{server.url}/conversations",
            json={"brandId": str(brand.id), "creatorId": str(creator_user.id)},
            headers={"Authorization": f"Bearer {token}"},
            timeout=30,
        ).json()["id"]

    with ThreadPoolExecutor(len(tokens)) as executor:
        conversation_ids = set(executor.map(post_conversation, tokens))

    assert len(conversation_ids) == 1
