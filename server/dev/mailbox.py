"""A local SMTP server that prints the mail it receives and keeps it in memory."""

from dataclasses import dataclass
from email import policy
from email.message import EmailMessage
from email.parser import BytesParser

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.network import find_free_port


@dataclass(frozen=True)
class ReceivedMail:
    recipient: str
    subject: str
    body: str


class Mailbox:
    def __init__(self, *, print_subjects: bool = True) -> None:
        self.print_subjects = print_subjects
        self.messages: list[ReceivedMail] = []
        self.port = find_free_port()
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        parser = BytesParser(EmailMessage, policy=policy.default)
        message = parser.parsebytes(envelope.original_content or b"")
        mail = ReceivedMail(envelope.rcpt_tos[0], str(message["Subject"]), message.get_content())
        self.messages.append(mail)
        if self.print_subjects:
            print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)
        return "250 OK"

    def list_messages(self, recipient: str) -> list[ReceivedMail]:
        """Return the mail to `recipient`, newest first."""
        return [mail for mail in reversed(self.messages) if mail.recipient == recipient]
