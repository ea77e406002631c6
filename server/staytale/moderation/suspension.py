"""Decides reports, and suspends and reinstates accounts."""

from uuid import UUID

from sqlalchemy import update

from staytale.auth.models import AccountStatus, Role, User
from staytale.auth.users import lock_user
from staytale.core.clock import get_now
from staytale.core.database import db
from staytale.core.errors import ConflictError, NotFoundError
from staytale.moderation.decisions import AlreadyDecidedError, announce_decision, record_decision
from staytale.moderation.models import OPEN_REPORT_CONDITION, DecisionType, Report


def resolve_report(report_id: UUID) -> User:
    """Close an open report and return its locked account."""
    report = db.session.get(Report, report_id)
    if report is None:
        raise NotFoundError("This report is gone, because the account was deleted.")
    user = lock_user(report.reported_user_id)
    db.session.refresh(report)
    if report.resolved_at:
        raise AlreadyDecidedError()
    report.resolved_at = get_now()
    return user


def apply_suspension(reviewer: User, user: User, note: str, report_id: UUID | None = None) -> None:
    """Suspend a locked user and close the open reports about them."""
    user.status = AccountStatus.SUSPENDED
    user.suspended_at = get_now()
    user.reviewer_note = note
    db.session.execute(
        update(Report)
        .where(Report.reported_user_id == user.id, OPEN_REPORT_CONDITION)
        .values(resolved_at=get_now())
    )
    record_decision(reviewer, user, DecisionType.SUSPENDED, note=note, ref_id=report_id)
    announce_decision(
        user,
        "Your Staytale account is suspended",
        "You can’t use campaigns, collaborations or messages until we lift the suspension.",
        note,
    )


def dismiss_report(reviewer: User, report_id: UUID) -> None:
    user = resolve_report(report_id)
    record_decision(reviewer, user, DecisionType.REPORT_DISMISSED, ref_id=report_id)


def suspend_reported_account(reviewer: User, report_id: UUID, note: str) -> None:
    apply_suspension(reviewer, resolve_report(report_id), note, report_id)


def suspend_account(reviewer: User, user_id: UUID, note: str) -> None:
    user = lock_user(user_id)
    if user.status is AccountStatus.SUSPENDED:
        raise AlreadyDecidedError()
    if user.status is not AccountStatus.APPROVED or user.role is Role.REVIEWER:
        raise ConflictError("Only approved creators and brands can be suspended.")
    apply_suspension(reviewer, user, note)


def reinstate_account(reviewer: User, user_id: UUID) -> None:
    """Reinstating a deleted account lets its address sign up again."""
    user = lock_user(user_id, include_deleted=True)
    if user.status is not AccountStatus.SUSPENDED:
        raise AlreadyDecidedError()
    user.status = AccountStatus.APPROVED
    user.suspended_at = user.reviewer_note = user.email_hash = None
    record_decision(reviewer, user, DecisionType.REINSTATED)
    announce_decision(
        user, "Your Staytale account is back", "We’ve lifted your suspension. Welcome back."
    )
