"""Emails that are stored with their cause, and sent at least once by any worker."""

from datetime import timedelta
from uuid import UUID

from flask import Flask
from sqlalchemy import bindparam, delete, exists, insert, select
from sqlalchemy.orm import aliased

from staytale.auth.models import User
from staytale.core.clock import get_now
from staytale.core.database import commit_transaction, db
from staytale.core.errors import UnavailableError
from staytale.core.logs import log_exception
from staytale.core.mail import send_mail
from staytale.core.realtime import socketio
from staytale.notifications.models import PendingEmail

POLL_INTERVAL_SECONDS = 2
# Longer than an attempt can take under the SMTP timeout, so that two attempts never overlap.
MIN_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=1)
RETENTION = timedelta(days=7)

INSERT_EMAIL = insert(PendingEmail)
EarlierEmail = aliased(PendingEmail)
LOCK_DUE_EMAIL = (
    select(PendingEmail, User.email)
    .join(User)
    .where(
        PendingEmail.next_attempt_at <= bindparam("now"),
        # A user's emails keep their order, so that a reinstatement follows its suspension.
        ~exists().where(EarlierEmail.user_id == User.id, EarlierEmail.id < PendingEmail.id),
    )
    .order_by(PendingEmail.next_attempt_at)
    .limit(1)
    .with_for_update(of=PendingEmail, skip_locked=True)
)


def enqueue_email(user_id: UUID, subject: str, body: str) -> None:
    """Store an email in the caller's transaction, which must hold the user's row lock."""
    values = {"user_id": user_id, "subject": subject, "body": body}
    db.session.connection().execute(INSERT_EMAIL, values)


def claim_due_email() -> tuple[PendingEmail, str] | None:
    """Return an email and its recipient, after committing the time of its next attempt."""
    now = get_now()
    row = db.session.execute(LOCK_DUE_EMAIL, {"now": now}).first()
    if row is None:
        commit_transaction()
        return None
    email, recipient = row
    # Waiting as long as the email has existed doubles the delay with each attempt.
    email.next_attempt_at = now + min(max(now - email.created_at, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
    commit_transaction()
    return email, str(recipient)


def send_due_emails() -> None:
    while claim := claim_due_email():
        email, recipient = claim
        try:
            send_mail(recipient, email.subject, email.body)
        except UnavailableError:
            # send_mail has logged the failure.
            continue
        db.session.execute(delete(PendingEmail).filter_by(id=email.id))
        commit_transaction()


def poll_outbox(app: Flask) -> None:
    """Run for the life of a server process."""
    while True:
        socketio.sleep(POLL_INTERVAL_SECONDS)
        try:
            with app.app_context():
                send_due_emails()
        except Exception as error:
            log_exception("outbox_poll_failed", error)


def delete_expired_emails() -> int:
    """Delete the emails that are still unsent after RETENTION, and return their count."""
    statement = delete(PendingEmail).where(PendingEmail.created_at < get_now() - RETENTION)
    return db.session.connection().execute(statement).rowcount
