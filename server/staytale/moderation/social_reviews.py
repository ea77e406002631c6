"""Decides the social profiles that approved creators have added or changed."""

from datetime import datetime
from uuid import UUID

from staytale.auth.models import User
from staytale.auth.users import lock_user
from staytale.core.clock import get_now
from staytale.core.database import db
from staytale.core.errors import ConflictError, NotFoundError
from staytale.moderation.decisions import AlreadyDecidedError, announce_decision, record_decision
from staytale.moderation.models import DecisionType
from staytale.profiles.models import PLATFORM_NAMES, SocialProfile


def get_social_profile(social_profile_id: UUID) -> SocialProfile:
    social_profile = db.session.get(SocialProfile, social_profile_id, populate_existing=True)
    if social_profile is None:
        raise NotFoundError("The creator has removed this profile.")
    return social_profile


def lock_undecided_profile(
    social_profile_id: UUID, changed_at: datetime | None
) -> tuple[User, SocialProfile]:
    user = lock_user(get_social_profile(social_profile_id).user_id)
    # Read again, because edits and decisions could commit until the user was locked.
    social_profile = get_social_profile(social_profile_id)
    if social_profile.verified_at or social_profile.declined_at:
        raise AlreadyDecidedError()
    if changed_at and social_profile.changed_at > changed_at:
        raise ConflictError("The creator has changed this profile again. Check the new details.")
    return user, social_profile


def verify_social_profile(
    reviewer: User, social_profile_id: UUID, changed_at: datetime | None
) -> None:
    user, social_profile = lock_undecided_profile(social_profile_id, changed_at)
    social_profile.verified_at = get_now()
    record_decision(reviewer, user, DecisionType.SOCIAL_PROFILE_VERIFIED, ref_id=social_profile.id)


def decline_social_profile(
    reviewer: User, social_profile_id: UUID, changed_at: datetime | None, note: str
) -> None:
    """Leave the profile unverified and out of the queue until the creator changes it."""
    user, social_profile = lock_undecided_profile(social_profile_id, changed_at)
    social_profile.declined_at = get_now()
    record_decision(
        reviewer, user, DecisionType.SOCIAL_PROFILE_DECLINED, note=note, ref_id=social_profile.id
    )
    announce_decision(
        user,
        f"We couldn’t verify your {PLATFORM_NAMES[social_profile.platform]} profile",
        "Check its handle and follower count, and we’ll look again once you update it.",
        note,
    )
