import socket

import pytest
from sqlalchemy import update

from dev.process import wait_until
from staytale.notifications.models import PendingEmail
from tests.support.factories import create_creator, create_reviewer
from tests.support.live_clients import HttpClient
from tests.support.sign_in import build_authorize_url, get_alert
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture
def proxy(mailbox):
    with TcpProxy(lambda: socket.create_connection(("127.0.0.1", mailbox.port))) as proxy:
        yield proxy


@pytest.fixture
def server(proxy, start_server):
    return start_server(mail_port=proxy.port)


def request_code(server):
    return HttpClient(server.url).post(build_authorize_url(), data={"email": "maya@example.com"})


@pytest.mark.parametrize("fault", [TcpProxy.stop, TcpProxy.freeze], ids=["refuses", "hangs"])
def test_sign_in_page_reports_a_failing_smtp_server(server, proxy, fault):
    fault(proxy)

    response = request_code(server)

    assert response.status_code == 503
    assert get_alert(response) == "We couldn’t send the email. Please try again shortly."


def test_code_is_sent_after_the_smtp_server_returns(server, proxy, mailbox):
    proxy.stop()
    request_code(server)
    proxy.start()

    request_code(server)

    assert len(mailbox.list_messages("maya@example.com")) == 1


def test_decision_email_is_sent_after_the_smtp_server_returns(
    server, proxy, create_token, session, mailbox
):
    creator = create_creator(status="pending")
    proxy.stop()
    reviewer = HttpClient(server.url, create_token(create_reviewer()))
    reviewer.post(f"/reviews/accounts/{creator.id}/approve").raise_for_status()
    wait_until(lambda: "mail_failed" in server.log_path.read_text())

    proxy.start()
    # Skips the retry delay.
    session.execute(update(PendingEmail).values(next_attempt_at=PendingEmail.created_at))

    wait_until(lambda: mailbox.list_messages(creator.email))
    assert mailbox.list_messages(creator.email)[0].subject == "Welcome to Staytale"
