"""Approves and rejects accounts that have applied to join."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update

from staytale.auth.models import RESUBMISSION_DELAY, AccountStatus, Role, User
from staytale.auth.users import lock_user
from staytale.core.clock import get_now
from staytale.core.database import db
from staytale.core.errors import NotFoundError
from staytale.moderation.decisions import AlreadyDecidedError, announce_decision, record_decision
from staytale.moderation.models import DecisionType
from staytale.profiles.models import SocialProfile


def lock_pending_user(user_id: UUID) -> User:
    user = lock_user(user_id)
    if user.submitted_at is None:
        raise NotFoundError("This account hasn’t applied to join.")
    if user.status is not AccountStatus.PENDING:
        raise AlreadyDecidedError()
    return user


def approve_account(reviewer: User, user_id: UUID, changed_at: datetime | None = None) -> None:
    """Approve, and verify the social profiles that have not changed since `changed_at`."""
    user = lock_pending_user(user_id)
    user.status = AccountStatus.APPROVED
    now = get_now()
    db.session.execute(
        update(SocialProfile)
        .where(SocialProfile.user_id == user.id, SocialProfile.changed_at <= (changed_at or now))
        .values(verified_at=now)
    )
    record_decision(reviewer, user, DecisionType.APPROVED)
    next_step = "browse campaigns" if user.role is Role.CREATOR else "publish your first campaign"
    announce_decision(
        user, "Welcome to Staytale", f"Your account has been approved. You can now {next_step}."
    )


def reject_account(reviewer: User, user_id: UUID, note: str) -> None:
    user = lock_pending_user(user_id)
    user.status = AccountStatus.REJECTED
    user.rejected_at = get_now()
    user.reviewer_note = note
    record_decision(reviewer, user, DecisionType.REJECTED, note=note)
    announce_decision(
        user,
        "Your Staytale application",
        "We couldn’t approve your account this time. "
        f"You can update your profile and apply again in {RESUBMISSION_DELAY.days} days.",
        note,
    )
