"""Sends and verifies the six-digit codes that prove ownership of an email address."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from staytale.auth.hashing import hash_value
from staytale.auth.models import EmailCode
from staytale.core.clock import get_now
from staytale.core.config import get_settings
from staytale.core.database import db
from staytale.core.errors import InvalidInputError, NotFoundError
from staytale.core.mail import send_mail
from staytale.core.rate_limits import consume_rate_limit

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILURE_COUNT = 5
ADDRESS_RATE_LIMITS = {
    "5 per 10 minutes": "We’ve sent several codes to this address. Try again in 10 minutes.",
    "20 per day": "We’ve sent too many codes to this address today. Try again tomorrow.",
}
TOO_MANY_FAILURES_MESSAGE = "Too many wrong codes. Send a new code to try again."


def consume_code_rate_limits(email: str, ip_address: str) -> None:
    for limit, message in ADDRESS_RATE_LIMITS.items():
        consume_rate_limit(limit, f"email-code:{hash_value('email', email)}", message)
    # Counted last, so that one guest's refused requests do not use up a shared network's limit.
    consume_rate_limit(
        f"{get_settings().sign_in_codes_per_ip_per_hour} per hour",
        f"email-code:{ip_address}",
        "Too many people are signing in from this network. Try mobile data, or wait an hour.",
    )


def send_email_code(email_code: EmailCode, ip_address: str) -> None:
    """Mail a new code, then store it. If the mail fails, an earlier code remains valid."""
    consume_code_rate_limits(email_code.email, ip_address)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    send_mail(
        email_code.email,
        f"{code} is your Staytale code",
        f"Your Staytale sign-in code is {code}.\n\n"
        f"It expires in {CODE_LIFETIME_MINUTES} minutes. We will never ask you to share it.\n\n"
        "If you didn’t ask for a code, you can ignore this email.",
    )
    email_code.code_hash = hash_value("email-code", code)
    email_code.failure_count = 0
    email_code.expires_at = get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    db.session.add(email_code)


def get_email_code(email_code_id: UUID, *, for_update: bool = False) -> EmailCode:
    email_code = db.session.get(EmailCode, email_code_id, with_for_update=for_update)
    if email_code is None:
        raise NotFoundError("This sign-in has expired. Start again to get a new code.")
    return email_code


def redeem_email_code(email_code: EmailCode, text: str) -> None:
    """Delete the locked row if `text` is its code; otherwise raise InvalidInputError.

    The caller must commit after an error too, so that the failure is counted.
    """
    if email_code.failure_count >= MAX_FAILURE_COUNT:
        raise InvalidInputError(TOO_MANY_FAILURES_MESSAGE)
    if email_code.expires_at <= get_now():
        raise InvalidInputError("That code has expired. Send a new code to try again.")
    # A numeric keypad types the digits of its own script, such as Arabic or full-width ones.
    code = "".join(str(int(char)) for char in text if char.isdecimal())
    if len(code) != CODE_LENGTH:
        raise InvalidInputError("Enter all six digits from the email.")
    if not hmac.compare_digest(email_code.code_hash, hash_value("email-code", code)):
        email_code.failure_count += 1
        if email_code.failure_count >= MAX_FAILURE_COUNT:
            raise InvalidInputError(TOO_MANY_FAILURES_MESSAGE)
        raise InvalidInputError("That code isn’t right. Check the latest email from us.")
    db.session.delete(email_code)
