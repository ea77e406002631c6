"""Plain-text mail over SMTP."""

import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from staytale.core.config import get_settings
from staytale.core.errors import UnavailableError
from staytale.core.logs import log_exception

SMTP_TIMEOUT_SECONDS = 5


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.mail_server, settings.mail_port)
        host = (
            smtplib.SMTP_SSL(
                *address, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
            if settings.mail_security == "tls"
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if settings.mail_security == "starttls":
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


def init_mail(app: Flask) -> None:
    Mail(app)


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send now; raise UnavailableError if the SMTP server refuses or times out."""
    message = Message(subject, [recipient], body, sender=get_settings().mail_sender)
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        log_exception("mail_failed", error)
        raise UnavailableError(
            "We couldn’t send the email. Please try again shortly.", code="mail_unavailable"
        ) from error
