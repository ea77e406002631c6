import pytest

from dev.process import wait_until
from tests.support.tcp_proxy import TcpProxy


@pytest.mark.parametrize("fault", [TcpProxy.stop, TcpProxy.freeze], ids=["refuses", "hangs"])
def test_message_is_stored_and_acknowledged_without_redis(conversation, proxy, fault):
    fault(proxy)

    conversation.send_as_creator("Hello")

    assert conversation.creator_socket.wait_for_event("message:ack")["message"]["text"] == "Hello"
    assert conversation.list_stored_texts() == ["Hello"]


def test_http_write_succeeds_without_redis(conversation, proxy):
    proxy.stop()

    assert conversation.creator_http.post("/notifications/read").status_code == 204


@pytest.fixture
def recovered_conversation(conversation, proxy):
    """Redis has been away during one message, and both processes have subscribed again."""
    proxy.stop()
    conversation.send_as_creator("during the outage")
    proxy.start()
    wait_until(conversation.creator_socket.is_disconnected)
    wait_until(conversation.brand_socket.is_disconnected)
    return conversation


def test_recipient_is_disconnected_to_fetch_what_it_missed(recovered_conversation):
    assert recovered_conversation.list_stored_texts() == ["during the outage"]


def test_live_delivery_resumes_after_redis_returns(
    recovered_conversation, servers, start_live_conversation
):
    conversation = start_live_conversation(*servers)

    conversation.send_as_creator("after the outage")

    assert conversation.brand_socket.wait_for_event("message:new")["text"] == "after the outage"
