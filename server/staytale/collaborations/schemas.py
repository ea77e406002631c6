from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from staytale.auth.models import Role
from staytale.campaigns.fields import Guidelines, Hashtags
from staytale.campaigns.models import CampaignState, Service
from staytale.campaigns.schemas import CampaignTerms
from staytale.collaborations.models import (
    BriefVersionKind,
    CollaborationAction,
    CollaborationOrigin,
    CollaborationSegment,
    CollaborationState,
)
from staytale.collaborations.post_urls import normalize_post_url
from staytale.core.pagination import Page, PageQuery
from staytale.core.schemas import CalendarDate, InputModel, RequiredText, Text, ViewModel
from staytale.profiles.summaries import BrandSummary, CreatorSummary, SocialProfileView
from staytale.uploads.schemas import Image

OptionalMessage = Annotated[Text, Field(max_length=1000)]
PostUrl = Annotated[RequiredText, Field(max_length=500), AfterValidator(normalize_post_url)]


class ApplicationInput(InputModel):
    proposed_start: CalendarDate
    proposed_end: CalendarDate
    message: OptionalMessage = ""


class CollaborationRequestInput(InputModel):
    creator_id: UUID
    message: OptionalMessage = ""


class CancellationInput(InputModel):
    reason: Annotated[RequiredText, Field(max_length=500)]


class LatestEntryInput(InputModel):
    latest_entry_id: UUID | None = Field(
        default=None,
        description="The last item of briefVersions that the author saw. A newer one gives 409.",
    )


class BriefInput(LatestEntryInput):
    dos: Guidelines = Field(default=[])
    donts: Guidelines = Field(default=[])
    hashtags: Hashtags = Field(default=[])
    deadline: CalendarDate
    comment: OptionalMessage = ""


class BriefReplyInput(LatestEntryInput):
    travel_start: CalendarDate
    travel_end: CalendarDate
    content_plan: Annotated[RequiredText, Field(max_length=2000)]


class ChangeRequestInput(LatestEntryInput):
    comment: Annotated[RequiredText, Field(max_length=1000)]


class PostedContentInput(InputModel):
    post_urls: Annotated[list[PostUrl], Field(min_length=1, max_length=50)]


class CollaborationQuery(PageQuery):
    segment: CollaborationSegment


class CollaborationCampaign(ViewModel):
    id: UUID
    title: str
    cover: Image | None
    services: list[Service]
    destination_city: str | None
    country: str | None
    state: CampaignState


class CollaborationSummary(ViewModel):
    id: UUID
    origin: CollaborationOrigin
    state: CollaborationState
    turn: Role | None = Field(description="The side that acts next; null in a final state.")
    deadline: date | None = Field(description="Null unless the content is still due.")
    updated_at: datetime
    campaign: CollaborationCampaign
    brand: BrandSummary
    creator: CreatorSummary


class CollaborationPage(Page[CollaborationSummary]):
    pass


class SegmentCount(ViewModel):
    segment: CollaborationSegment
    count: int
    own_turn_count: int


class SegmentCounts(ViewModel):
    items: list[SegmentCount]


class TimelineEntry(ViewModel):
    id: int
    action: CollaborationAction | None
    state: CollaborationState
    actor_user_id: UUID
    reason: str | None
    created_at: datetime


class BriefVersionView(ViewModel):
    id: UUID
    version: int
    kind: BriefVersionKind
    author_user_id: UUID
    dos: list[str]
    donts: list[str]
    hashtags: list[str]
    deadline: date | None
    travel_start: date | None
    travel_end: date | None
    content_plan: str | None
    comment: str | None
    created_at: datetime


class BriefDefaults(ViewModel):
    """The campaign's values, which prefill version 1."""

    dos: list[str]
    donts: list[str]
    hashtags: list[str]


class CollaborationDetail(CollaborationSummary):
    message: str
    proposed_start: date | None
    proposed_end: date | None
    terms: CampaignTerms
    timeline: list[TimelineEntry]
    brief_defaults: BriefDefaults
    brief_versions: list[BriefVersionView] = Field(description="Oldest first.")
    post_urls: list[str]
    post_deliverable_indexes: list[int | None] = Field(
        description="For each item of postUrls, the index into terms.deliverables that it fulfils."
    )
    allowed_actions: list[CollaborationAction]
    accept_restriction: str | None = Field(description="Why accepting would give 409.")


class ApplicantCampaign(CollaborationCampaign):
    slots: int
    slots_used: int
    applicant_count: int
    accept_restriction: str | None


class ApplicantCampaignPage(Page[ApplicantCampaign]):
    pass


class Applicant(ViewModel):
    id: UUID = Field(description="The collaboration's id.")
    creator: CreatorSummary
    home_country: str
    social_profiles: list[SocialProfileView]
    completed_count: int
    message: str
    proposed_start: date | None
    proposed_end: date | None
    created_at: datetime


class ApplicantPage(Page[Applicant]):
    pass
