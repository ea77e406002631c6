"""Finds, creates and locks user rows."""

from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql import ColumnElement

from staytale.auth.hashing import hash_value
from staytale.auth.models import RESUBMISSION_DELAY, AccountStatus, User
from staytale.core.clock import get_now
from staytale.core.database import db
from staytale.core.errors import ForbiddenError, InvalidInputError, NotFoundError

MAX_EMAIL_LENGTH = 254

LOCK_USER = (
    select(User)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def normalize_email(text: str) -> str:
    error = InvalidInputError("Enter an email address like maya@example.com.")
    if len(text.strip()) > MAX_EMAIL_LENGTH:
        raise error
    try:
        # test_environment permits the reserved .test domain; the code proves deliverability.
        address = validate_email(
            text.strip(), allow_smtputf8=False, check_deliverability=False, test_environment=True
        )
    except EmailNotValidError:
        raise error from None
    return str(address.ascii_email).lower()


def build_restriction_condition() -> ColumnElement[bool]:
    """True for an account whose address must not sign up again after deletion."""
    return or_(
        User.status == AccountStatus.SUSPENDED,
        and_(
            User.status == AccountStatus.REJECTED, User.rejected_at > get_now() - RESUBMISSION_DELAY
        ),
    )


def check_sign_up_allowed(email: str) -> None:
    deleted_user = db.session.scalar(
        select(User).where(
            User.email_hash == hash_value("email", email), build_restriction_condition()
        )
    )
    if deleted_user is None:
        return
    if deleted_user.status is AccountStatus.REJECTED and deleted_user.rejected_at:
        end_time = deleted_user.rejected_at + RESUBMISSION_DELAY
        raise ForbiddenError(
            "We recently reviewed an application from this address. "
            f"You can apply again after {end_time.day} {end_time:%B %Y}."
        )
    raise ForbiddenError("This address belongs to a suspended account, so it can’t sign up again.")


def get_or_create_user(email: str) -> User:
    """`email` must be normalized and proven to belong to the caller."""
    db.session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    # Checked after the insert, which waits for a concurrent deletion of the same address.
    check_sign_up_allowed(email)
    return db.session.scalars(select(User).where(User.email == email)).one()


def lock_user(user_id: UUID, *, include_deleted: bool = False) -> User:
    """Reload the user under a row lock, which serializes edits, decisions and deletion."""
    user = db.session.scalar(LOCK_USER, {"user_id": user_id})
    if user is None or (user.deleted_at and not include_deleted):
        raise NotFoundError("This account no longer exists.")
    return user
