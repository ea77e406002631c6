from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from dev.network import find_free_port
from staytale.core.clock import get_now
from staytale.notifications.models import PendingEmail
from staytale.notifications.outbox import MIN_RETRY_DELAY, claim_due_email
from tests.support.factories import create_creator, create_reviewer

SUSPENSION_SUBJECT = "Your Staytale account is suspended"


@pytest.fixture
def reviewer_client(create_client):
    return create_client(create_reviewer())


@pytest.fixture
def suspend_creator(reviewer_client):
    def suspend_creator():
        creator = create_creator()
        reviewer_client.post(f"/reviews/accounts/{creator.id}/suspend", json={"note": "Spam."})
        return creator

    return suspend_creator


@pytest.fixture
def fail_attempt(settings, mailbox, flush_outbox):
    """Flush the outbox while the SMTP server refuses connections."""

    def fail_attempt():
        settings.mail_port = find_free_port()
        flush_outbox()
        settings.mail_port = mailbox.port

    return fail_attempt


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(get_now(), tick=False) as clock:
        yield clock


def list_subjects(mailbox):
    return [message.subject for message in mailbox.messages]


def test_sent_email_is_not_sent_again(suspend_creator, flush_outbox, mailbox, clock):
    suspend_creator()
    flush_outbox()

    clock.shift(timedelta(days=1))
    flush_outbox()

    assert list_subjects(mailbox) == [SUSPENSION_SUBJECT]


def test_failed_email_is_sent_after_the_retry_delay(
    suspend_creator, fail_attempt, flush_outbox, mailbox, clock
):
    suspend_creator()
    fail_attempt()

    clock.shift(MIN_RETRY_DELAY)
    flush_outbox()

    assert list_subjects(mailbox) == [SUSPENSION_SUBJECT]


def test_retry_delay_doubles_up_to_an_hour(suspend_creator, fail_attempt, session, clock):
    suspend_creator()
    delay_minutes = []

    for _ in range(9):
        fail_attempt()
        delay = session.scalar(select(PendingEmail.next_attempt_at)) - get_now()
        delay_minutes.append(delay / timedelta(minutes=1))
        clock.shift(delay)

    assert delay_minutes == [1, 1, 2, 4, 8, 16, 32, 60, 60]


def test_email_of_a_worker_that_died_is_sent_later(
    app, suspend_creator, flush_outbox, mailbox, clock
):
    suspend_creator()
    with app.app_context():
        claim_due_email()

    clock.shift(MIN_RETRY_DELAY)
    flush_outbox()

    assert list_subjects(mailbox) == [SUSPENSION_SUBJECT]


def test_concurrent_workers_send_each_email_once(suspend_creator, flush_outbox, mailbox):
    expected_recipients = sorted(suspend_creator().email for _ in range(10))

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: flush_outbox(), range(4)))

    assert sorted(message.recipient for message in mailbox.messages) == expected_recipients


def test_later_email_waits_for_a_failed_one_to_the_same_user(
    suspend_creator, reviewer_client, fail_attempt, flush_outbox, mailbox, clock
):
    creator = suspend_creator()
    fail_attempt()
    reviewer_client.post(f"/reviews/accounts/{creator.id}/reinstate")
    flush_outbox()

    clock.shift(MIN_RETRY_DELAY)
    flush_outbox()

    assert list_subjects(mailbox) == [SUSPENSION_SUBJECT, "Your Staytale account is back"]


def test_failed_email_does_not_delay_another_user(
    suspend_creator, fail_attempt, flush_outbox, mailbox
):
    suspend_creator()
    fail_attempt()
    other_creator = suspend_creator()

    flush_outbox()

    assert [message.recipient for message in mailbox.messages] == [other_creator.email]


def test_deletion_erases_an_unsent_email(suspend_creator, create_client, session):
    create_client(suspend_creator()).delete("/me")

    assert session.scalars(select(PendingEmail)).all() == []


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 1), (8, 0)])
def test_clean_up_drops_an_email_after_seven_days(
    app, suspend_creator, session, clock, day_count, expected_count
):
    suspend_creator()

    clock.shift(timedelta(days=day_count))
    app.test_cli_runner().invoke(args=["clean-up"], catch_exceptions=False)

    assert len(session.scalars(select(PendingEmail)).all()) == expected_count
