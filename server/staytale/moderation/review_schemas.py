"""Schemas of the reviewers' routes."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from staytale.core.pagination import Page, PageQuery
from staytale.core.schemas import InputModel, RequiredText, Text, ViewModel
from staytale.moderation.models import DecisionType, ReportReason, ReportTarget
from staytale.moderation.schemas import AccountSummary
from staytale.profiles.schemas import BrandProfileView, CreatorProfileView
from staytale.profiles.summaries import SocialProfileView
from staytale.uploads.schemas import UploadView


class ReviewerNoteInput(InputModel):
    note: Annotated[RequiredText, Field(max_length=1000)]


class SeenVersionQuery(InputModel):
    changed_at: AwareDatetime | None = Field(
        default=None,
        description="The queue item's changedAt. A social profile changed later is not decided.",
    )


class SuspendedAccountQuery(PageQuery):
    search: Annotated[Text, Field(max_length=254, description="A name or email address.")] = ""


class ReviewCounts(ViewModel):
    creators: int
    brands: int
    social_profiles: int
    reports: int


class PendingAccount(ViewModel):
    user_id: UUID
    email: str
    submitted_at: datetime
    last_rejection_note: str | None


class PendingCreator(PendingAccount):
    profile: CreatorProfileView
    changed_at: datetime


class PendingCreatorPage(Page[PendingCreator]):
    pass


class PendingBrand(PendingAccount):
    brand: BrandProfileView


class PendingBrandPage(Page[PendingBrand]):
    pass


class ChangedSocialProfile(ViewModel):
    """The previous values are null for a profile that has never been verified."""

    account: AccountSummary
    social_profile: SocialProfileView
    previous_handle: str | None
    previous_followers: int | None
    changed_at: datetime


class ChangedSocialProfilePage(Page[ChangedSocialProfile]):
    pass


class ReportView(ViewModel):
    id: UUID
    target_type: ReportTarget
    target_id: UUID
    reason: ReportReason
    comment: str
    content_text: str
    content_file: UploadView | None
    reporter: AccountSummary
    reported_account: AccountSummary
    report_count: int = Field(description="All reports about the account, this one included.")
    created_at: datetime


class ReportPage(Page[ReportView]):
    pass


class SuspendedAccount(ViewModel):
    account: AccountSummary
    email: str | None
    note: str | None
    suspended_at: datetime


class SuspendedAccountPage(Page[SuspendedAccount]):
    pass


class DecisionView(ViewModel):
    id: UUID
    type: DecisionType
    note: str | None
    account: AccountSummary
    reviewer_email: str | None
    created_at: datetime


class DecisionPage(Page[DecisionView]):
    pass
