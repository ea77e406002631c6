from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from dev.network import find_free_port
from staytale.auth.models import EmailCode, User
from staytale.core.clock import get_now
from tests.support.factories import create_creator
from tests.support.sign_in import get_alert


def test_first_sign_in_creates_an_account_without_a_role(sign_in):
    account = sign_in.complete("maya@example.com")

    assert (account["email"], account["role"]) == ("maya@example.com", None)


def test_address_is_trimmed_and_case_insensitive(sign_in):
    user = create_creator(email="maya@example.com")

    assert sign_in.complete(" Maya@Example.COM ")["id"] == str(user.id)


def test_requesting_a_code_creates_no_account(sign_in, session):
    sign_in.submit_email()

    assert session.scalars(select(User)).all() == []


def test_response_does_not_reveal_whether_an_account_exists(sign_in):
    create_creator(email="known@example.com", status="suspended")

    responses = [sign_in.submit_email(f"{name}@example.com") for name in ("known", "unknown")]

    assert [response.status_code for response in responses] == [303, 303]


@pytest.mark.parametrize(
    "email", ["", "maya", "maya@example", "a@example.com\r\nBcc: b@example.com", "a\x00@b.com"]
)
def test_invalid_address_is_refused(sign_in, mailbox, email):
    assert sign_in.submit_email(email).status_code == 422
    assert mailbox.messages == []


@pytest.mark.parametrize("text", [" 012 345\n", "٠١٢٣٤٥", "０１２３４５"])
def test_code_is_accepted_as_pasted_or_typed(sign_in, monkeypatch, text):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 12345)
    sign_in.submit_email()

    assert sign_in.submit_code(text).status_code == 303


def test_code_is_stored_hashed(sign_in, session):
    sign_in.submit_email()

    code_hash = session.scalars(select(EmailCode.code_hash)).one()
    assert len(code_hash) == 64
    assert sign_in.submit_code(code_hash).status_code == 422


def test_code_is_single_use(sign_in):
    sign_in.submit_email()
    sign_in.submit_code()

    assert sign_in.submit_code().status_code == 404


def test_code_expires_after_10_minutes(sign_in):
    sign_in.submit_email()

    with time_machine.travel(get_now() + timedelta(minutes=10)):
        assert "expired" in get_alert(sign_in.submit_code())


def test_code_survives_four_wrong_attempts(sign_in):
    sign_in.submit_email()
    for _ in range(4):
        assert "isn’t right" in get_alert(sign_in.submit_code(sign_in.get_wrong_code()))

    assert sign_in.submit_code().status_code == 303


def test_code_is_invalid_after_five_wrong_attempts(sign_in):
    sign_in.submit_email()
    for _ in range(5):
        sign_in.submit_code(sign_in.get_wrong_code())

    assert "Too many wrong codes" in get_alert(sign_in.submit_code())


def test_concurrent_wrong_attempts_are_all_counted(app, sign_in, session):
    sign_in.submit_email()
    data = {"code": sign_in.get_wrong_code()}

    with ThreadPoolExecutor(5) as executor:
        list(
            executor.map(
                lambda _: app.test_client().post(sign_in.code_page_url, data=data), range(5)
            )
        )

    assert session.scalar(select(EmailCode.failure_count)) == 5


def test_incomplete_code_is_not_counted_as_an_attempt(sign_in):
    sign_in.submit_email()
    for _ in range(5):
        sign_in.submit_code("123")

    assert sign_in.submit_code().status_code == 303


def test_resending_replaces_the_code(sign_in, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(numbers))
    sign_in.submit_email()

    sign_in.resend_code()

    assert sign_in.submit_code("111111").status_code == 422
    assert sign_in.submit_code("222222").status_code == 303


def test_resending_recovers_from_too_many_attempts(sign_in):
    sign_in.submit_email()
    for _ in range(5):
        sign_in.submit_code(sign_in.get_wrong_code())

    assert "sent a new code" in sign_in.resend_code().text
    assert sign_in.submit_code().status_code == 303


def test_requests_are_limited_per_address(sign_in):
    statuses = [sign_in.submit_email().status_code for _ in range(6)]

    assert statuses == [303] * 5 + [429]


def test_requests_are_limited_per_ip_address(sign_in, settings):
    settings.sign_in_codes_per_ip_per_hour = 2

    statuses = [sign_in.submit_email(f"guest{index}@example.com").status_code for index in range(3)]

    assert statuses == [303, 303, 429]


def test_many_guests_can_share_one_ip_address(sign_in):
    statuses = {
        sign_in.submit_email(f"guest{index}@example.com").status_code for index in range(60)
    }

    assert statuses == {303}


def test_mail_failure_keeps_the_address_in_the_form(sign_in, settings):
    settings.mail_port = find_free_port()

    response = sign_in.submit_email("maya@example.com")

    assert (response.status_code, "couldn’t send" in get_alert(response)) == (503, True)
    assert 'value="maya@example.com"' in response.text


def test_failed_resend_keeps_the_earlier_code_valid(sign_in, settings):
    sign_in.submit_email()
    settings.mail_port = find_free_port()

    assert sign_in.resend_code().status_code == 503
    assert sign_in.submit_code().status_code == 303
