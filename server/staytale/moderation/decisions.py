"""Records reviewers' decisions and tells the user about them."""

from uuid import UUID

from staytale.auth.models import User
from staytale.core.clock import get_now
from staytale.core.config import get_settings
from staytale.core.database import db
from staytale.core.errors import ConflictError
from staytale.moderation.models import Decision, DecisionType
from staytale.notifications.models import NotificationTarget, NotificationType
from staytale.notifications.outbox import enqueue_email
from staytale.notifications.service import create_notification


class AlreadyDecidedError(ConflictError):
    code = "already_decided"
    message = "Another reviewer has already decided this."


def record_decision(
    reviewer: User,
    user: User,
    decision_type: DecisionType,
    *,
    note: str | None = None,
    ref_id: UUID | None = None,
) -> None:
    db.session.add(
        Decision(
            user_id=user.id,
            reviewer_id=reviewer.id,
            type=decision_type,
            note=note,
            ref_id=ref_id,
            created_at=get_now(),
        )
    )


def announce_decision(user: User, title: str, summary: str, note: str | None = None) -> None:
    """Send a notification and an email. The notification makes the app reload the account."""
    if user.email is None:
        return
    create_notification(
        user_id=user.id,
        actor_id=None,
        notification_type=NotificationType.DECISION,
        target_type=NotificationTarget.ACCOUNT,
        ref_id=user.id,
        title=title,
        body=summary,
    )
    paragraphs = [
        summary,
        note and f"A note from our team:\n{note}",
        f"Questions? Write to {get_settings().support_email}.",
        "The Staytale team",
    ]
    enqueue_email(user.id, title, "\n\n".join(filter(None, paragraphs)))
