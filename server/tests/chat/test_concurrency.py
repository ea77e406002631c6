"""Runs on a server process, because the in-memory socket client handles one event at a time."""

import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.factories import create_creator
from tests.support.live_clients import HttpClient, SocketClient

BURST_SIZE = 30


@pytest.fixture
def server(start_server):
    return start_server()


@pytest.fixture
def open_socket(server, create_token):
    sockets = []

    def open_socket(participant):
        sockets.append(SocketClient(server.url, create_token(participant.user)))
        return sockets[-1]

    yield open_socket
    for socket in sockets:
        socket.client.disconnect()


def build_burst(participant):
    return [
        {
            "conversationId": participant.conversation_id,
            "clientId": str(uuid.uuid4()),
            "text": f"Message {index}",
        }
        for index in range(BURST_SIZE)
    ]


def send_concurrently(sockets, bursts):
    """Emit one burst per socket, interleaved and without waiting; then return every ack."""
    for payloads in zip(*bursts, strict=True):
        for socket, payload in zip(sockets, payloads, strict=True):
            socket.client.emit("message:send", payload)
    return [socket.wait_for_event("message:ack") for socket in sockets for _ in range(BURST_SIZE)]


def test_burst_from_one_socket_is_stored_in_order(creator, open_socket):
    burst = build_burst(creator)

    send_concurrently([open_socket(creator)], [burst])

    assert creator.list_texts() == [payload["text"] for payload in burst]


def test_simultaneous_senders_get_gapless_sequence_numbers(creator, owner, open_socket):
    sockets = [open_socket(creator), open_socket(owner)]

    acks = send_concurrently(sockets, [build_burst(creator), build_burst(owner)])

    numbers = [ack["message"]["sequenceNumber"] for ack in acks]
    assert sorted(numbers) == list(range(1, 2 * BURST_SIZE + 1))
    assert creator.get_unread_count() == owner.get_unread_count() == BURST_SIZE


def test_resend_racing_the_first_attempt_is_stored_once(creator, open_socket):
    sockets = [open_socket(creator), open_socket(creator)]
    burst = build_burst(creator)

    send_concurrently(sockets, [burst, burst])

    assert creator.list_texts() == [payload["text"] for payload in burst]


def test_both_sides_starting_at_once_get_one_conversation(server, brand, create_token):
    creator_user = create_creator()
    tokens = [create_token(creator_user), create_token(brand.owner)] * 5

    def post_conversation(token):
        body = {"brandId": str(brand.id), "creatorId": str(creator_user.id)}
        return HttpClient(server.url, token).post("/conversations", json=body).json()["id"]

    with ThreadPoolExecutor(len(tokens)) as executor:
        conversation_ids = set(executor.map(post_conversation, tokens))

    assert len(conversation_ids) == 1
