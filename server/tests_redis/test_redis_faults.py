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


def test_live_delivery_resumes_after_redis_returns(conversation, proxy):
    proxy.stop()
    conversation.send_as_creator("during the outage")
    proxy.start()

    def is_new_message_delivered():
        conversation.send_as_creator("after the outage")
        return not conversation.brand_socket.events["message:new"].empty()

    wait_until(is_new_message_delivered)
    assert conversation.brand_socket.wait_for_event("message:new")["text"] == "after the outage"
