"""The reviewers' queues and history, created through the services at past times."""

import tomllib

import time_machine
from sqlalchemy import select

from dev.dates import get_past_time
from dev.seed.files import DATA_DIRECTORY, Record
from dev.seed.queries import get_brand, get_campaign, get_creator
from staytale.account.service import update_brand, update_creator_profile
from staytale.auth.models import Role, User
from staytale.core.database import db
from staytale.moderation.account_reviews import approve_account, reject_account
from staytale.moderation.models import ReportReason, ReportTarget
from staytale.moderation.reports import create_report
from staytale.moderation.schemas import ReportInput
from staytale.moderation.suspension import suspend_account
from staytale.profiles.models import SocialProfile
from staytale.profiles.schemas import BrandInput, CreatorProfileInput

REVIEW_DELAY_HOURS = 24


def seed_applicant(record: Record, reviewer: User) -> None:
    with time_machine.travel(get_past_time(hours=record["age_hours"])):
        user = User(email=record["email"])
        db.session.add(user)
        db.session.flush()
        if "brand" in record:
            update_brand(user, BrandInput(**record["brand"]))
        else:
            update_creator_profile(user, CreatorProfileInput(**record["profile"]))
    with time_machine.travel(get_past_time(hours=record["age_hours"] - REVIEW_DELAY_HOURS)):
        if "rejection_note" in record:
            reject_account(reviewer, user.id, record["rejection_note"])
        elif "suspension_note" in record:
            approve_account(reviewer, user.id)
    if "suspension_note" in record:
        with time_machine.travel(get_past_time(days=3)):
            suspend_account(reviewer, user.id, record["suspension_note"])


def seed_social_profile_changes() -> None:
    """Date the unverified profiles of data/creators: Jonas's has grown, and Lena's is new."""
    statement = select(SocialProfile).filter_by(verified_at=None)
    grown = db.session.scalars(statement.filter_by(user_id=get_creator("Jonas Lind").id)).one()
    grown.previous_handle, grown.previous_followers = grown.handle, 6_100
    grown.changed_at = get_past_time(hours=27)
    added = db.session.scalars(statement.filter_by(user_id=get_creator("Lena Vogel").id)).one()
    added.changed_at = get_past_time(hours=5)


def seed_reports() -> None:
    campaign_report = ReportInput(
        target_type=ReportTarget.CAMPAIGN,
        target_id=get_campaign("Omakase at the counter").id,
        reason=ReportReason.MISLEADING,
        comment="The offer includes a sake flight, but a friend was charged for it last week.",
    )
    creator_report = ReportInput(
        target_type=ReportTarget.CREATOR,
        target_id=get_creator("Noah Bennett").id,
        reason=ReportReason.SPAM,
        comment="We keep getting the same copied pitch on every account we run.",
    )
    with time_machine.travel(get_past_time(hours=9)):
        create_report(get_creator("Kenji Watanabe"), campaign_report)
    with time_machine.travel(get_past_time(hours=2)):
        create_report(get_brand("Chalet Arven").owner, creator_report)


def seed_moderation() -> None:
    reviewer = db.session.scalars(select(User).filter_by(role=Role.REVIEWER)).one()
    path = DATA_DIRECTORY / "applicants.toml"
    for record in tomllib.loads(path.read_text(encoding="utf-8"))["accounts"]:
        seed_applicant(record, reviewer)
    seed_social_profile_changes()
    seed_reports()
