"""Onboarding, profile edits and resubmission."""

from datetime import date

from sqlalchemy.orm import joinedload

from staytale.account.schemas import AccountInput, AccountView
from staytale.auth.models import RESUBMISSION_DELAY, AccountStatus, Role, User
from staytale.auth.users import lock_user
from staytale.core.clock import get_local_date, get_now, get_today
from staytale.core.database import db
from staytale.core.errors import ConflictError, ForbiddenError
from staytale.profiles.models import CreatorProfile
from staytale.profiles.queries import get_own_brand
from staytale.profiles.schemas import (
    BrandInput,
    CreatorProfileInput,
    build_brand_profile_view,
    build_creator_profile_view,
)
from staytale.profiles.service import save_brand, save_creator_profile


def get_resubmission_date(user: User) -> date | None:
    if user.status is not AccountStatus.REJECTED or user.rejected_at is None:
        return None
    return get_local_date(user.rejected_at + RESUBMISSION_DELAY)


def get_account(user: User) -> AccountView:
    account = AccountView.model_validate(user)
    account.resubmit_on = get_resubmission_date(user)
    if user.role is Role.CREATOR:
        options = [joinedload(CreatorProfile.social_profiles)]
        profile = db.session.get_one(CreatorProfile, user.id, options=options)
        account.creator_profile = build_creator_profile_view(profile)
    elif user.role is Role.BRAND:
        account.brand = build_brand_profile_view(get_own_brand(user))
    return account


def update_account(user: User, values: AccountInput) -> AccountView:
    user.theme = values.theme
    return get_account(user)


def start_profile_edit(user: User, role: Role) -> None:
    """Lock the account. The first edit sets its role and submits it for review."""
    lock_user(user.id)
    if user.status is AccountStatus.SUSPENDED:
        raise ForbiddenError(
            "You can’t edit your profile while your account is suspended.",
            code="account_not_approved",
        )
    if user.role is None:
        user.role = role
        user.submitted_at = get_now()
    elif user.role is not role:
        raise ForbiddenError(f"This is a {user.role} account, and that can’t be changed.")


def update_creator_profile(user: User, values: CreatorProfileInput) -> AccountView:
    start_profile_edit(user, Role.CREATOR)
    save_creator_profile(user, values)
    return get_account(user)


def update_brand(user: User, values: BrandInput) -> AccountView:
    start_profile_edit(user, Role.BRAND)
    save_brand(user, values)
    return get_account(user)


def resubmit_account(user: User) -> AccountView:
    lock_user(user.id)
    resubmission_date = get_resubmission_date(user)
    if resubmission_date is None:
        raise ConflictError("Your account doesn’t need to be submitted again.")
    if get_today() < resubmission_date:
        raise ConflictError(
            f"You can apply again on {resubmission_date.day} {resubmission_date:%B %Y}.",
            code="too_early",
        )
    user.status = AccountStatus.PENDING
    user.submitted_at = get_now()
    user.rejected_at = None
    user.reviewer_note = None
    return get_account(user)
