"""The reviewers' queues, oldest first, and their counts."""

from typing import Any

from sqlalchemy import ColumnElement, and_, func, literal_column, select
from sqlalchemy.orm import aliased

from staytale.auth.models import Role, User
from staytale.core.database import db
from staytale.core.pagination import PagedStatement, PageQuery, convert_to_dicts
from staytale.moderation import review_schemas as schemas
from staytale.moderation.accounts import load_account_summaries
from staytale.moderation.models import Decision, DecisionType, Report
from staytale.profiles.models import Brand, CreatorProfile, SocialProfile
from staytale.profiles.queries import IS_ACTIVE_USER, select_social_profiles
from staytale.profiles.schemas import build_brand_profile_view, build_creator_profile_view
from staytale.profiles.summaries import SocialProfileView
from staytale.uploads.models import Upload
from staytale.uploads.schemas import build_upload_view

# The status is a literal so that a prepared plan can use the partial index.
IS_PENDING = and_(User.status == literal_column("'pending'"), User.deleted_at.is_(None))
IS_PENDING_CREATOR = and_(IS_PENDING, User.role == Role.CREATOR)
IS_PENDING_BRAND = and_(IS_PENDING, User.role == Role.BRAND)
IS_CHANGED_SOCIAL_PROFILE = and_(
    SocialProfile.verified_at.is_(None),
    SocialProfile.declined_at.is_(None),
    # A scalar subquery looks up each owner by index; a join would read every user.
    select(IS_ACTIVE_USER).where(User.id == SocialProfile.user_id).scalar_subquery(),
)
IS_OPEN_REPORT = Report.resolved_at.is_(None)

LAST_REJECTION_NOTE = (
    select(Decision.note)
    .where(Decision.user_id == User.id, Decision.type == DecisionType.REJECTED)
    .order_by(Decision.created_at.desc())
    .limit(literal_column("1"))
    .scalar_subquery()
    .label("last_rejection_note")
)
PENDING_ACCOUNT_COLUMNS = (
    User.id.label("user_id"),
    User.email,
    User.submitted_at,
    LAST_REJECTION_NOTE,
)

RelatedReport = aliased(Report)
REPORT_COUNT = (
    select(func.count())
    .where(RelatedReport.reported_user_id == Report.reported_user_id)
    .correlate(Report)
    .scalar_subquery()
)


def select_count(condition: ColumnElement[bool]) -> Any:
    return select(func.count()).where(condition).scalar_subquery()


SELECT_COUNTS = select(
    select_count(IS_PENDING_CREATOR).label("creators"),
    select_count(IS_PENDING_BRAND).label("brands"),
    select_count(IS_CHANGED_SOCIAL_PROFILE).label("social_profiles"),
    select_count(IS_OPEN_REPORT).label("reports"),
)
PENDING_CREATORS = PagedStatement(
    select(
        *PENDING_ACCOUNT_COLUMNS,
        CreatorProfile.display_name,
        CreatorProfile.bio,
        CreatorProfile.home_country,
        CreatorProfile.avatar_key,
        select_social_profiles(User.id),
        select(func.max(SocialProfile.changed_at))
        .where(SocialProfile.user_id == User.id)
        .label("changed_at"),
    )
    .join_from(User, CreatorProfile)
    .where(IS_PENDING_CREATOR),
    [User.submitted_at, User.id],
)
PENDING_BRANDS = PagedStatement(
    select(Brand, *PENDING_ACCOUNT_COLUMNS).join(Brand.owner).where(IS_PENDING_BRAND),
    [User.submitted_at, User.id],
)
CHANGED_SOCIAL_PROFILES = PagedStatement(
    select(SocialProfile).where(IS_CHANGED_SOCIAL_PROFILE),
    [SocialProfile.changed_at, SocialProfile.id],
)
OPEN_REPORTS = PagedStatement(
    select(Report, Upload, REPORT_COUNT)
    .outerjoin(Upload, Upload.storage_key == Report.content_key)
    .where(IS_OPEN_REPORT),
    [Report.created_at, Report.id],
)


def count_queue_items() -> schemas.ReviewCounts:
    return schemas.ReviewCounts.model_validate(db.session.execute(SELECT_COUNTS).one())


def list_pending_creators(query: PageQuery) -> schemas.PendingCreatorPage:
    rows, next_cursor = PENDING_CREATORS.fetch_page(query)
    items = [
        schemas.PendingCreator(**values, profile=build_creator_profile_view(row))
        for row, values in zip(rows, convert_to_dicts(rows), strict=True)
    ]
    return schemas.PendingCreatorPage(items=items, next_cursor=next_cursor)


def list_pending_brands(query: PageQuery) -> schemas.PendingBrandPage:
    rows, next_cursor = PENDING_BRANDS.fetch_page(query)
    items = [
        schemas.PendingBrand(
            **vars(schemas.PendingAccount.model_validate(row)),
            brand=build_brand_profile_view(row.Brand),
        )
        for row in rows
    ]
    return schemas.PendingBrandPage(items=items, next_cursor=next_cursor)


def list_changed_social_profiles(query: PageQuery) -> schemas.ChangedSocialProfilePage:
    rows, next_cursor = CHANGED_SOCIAL_PROFILES.fetch_page(query)
    accounts = load_account_summaries(row.SocialProfile.user_id for row in rows)
    items = [
        schemas.ChangedSocialProfile(
            account=accounts[social_profile.user_id],
            social_profile=SocialProfileView.model_validate(social_profile),
            previous_handle=social_profile.previous_handle,
            previous_followers=social_profile.previous_followers,
            changed_at=social_profile.changed_at,
        )
        for social_profile, *_ in rows
    ]
    return schemas.ChangedSocialProfilePage(items=items, next_cursor=next_cursor)


def list_open_reports(query: PageQuery) -> schemas.ReportPage:
    rows, next_cursor = OPEN_REPORTS.fetch_page(query)
    accounts = load_account_summaries(
        user_id for row in rows for user_id in (row.Report.reporter_id, row.Report.reported_user_id)
    )
    items = [
        schemas.ReportView(
            id=report.id,
            target_type=report.target_type,
            target_id=report.target_id,
            reason=report.reason,
            comment=report.comment,
            content_text=report.content_text,
            content_file=build_upload_view(upload) if upload else None,
            reporter=accounts[report.reporter_id],
            reported_account=accounts[report.reported_user_id],
            report_count=report_count,
            created_at=report.created_at,
        )
        for report, upload, report_count, *_ in rows
    ]
    return schemas.ReportPage(items=items, next_cursor=next_cursor)
