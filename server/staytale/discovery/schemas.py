import enum
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from staytale.campaigns.fields import Platforms, Services
from staytale.campaigns.models import CampaignState, Service
from staytale.campaigns.schemas import CampaignView
from staytale.collaborations.eligibility import IneligibilityReason
from staytale.collaborations.models import CollaborationOrigin, CollaborationState
from staytale.core.pagination import Page, PageQuery
from staytale.core.schemas import CalendarDate, InputModel, Text, ViewModel
from staytale.profiles.models import Platform
from staytale.profiles.schemas import CreatorProfileView
from staytale.profiles.summaries import BrandSummary, CreatorSummary, SocialProfileView
from staytale.trips.models import TripState
from staytale.trips.schemas import TripView
from staytale.uploads.schemas import Image

# Fits the longest city name followed by the longest country name.
DestinationText = Annotated[Text, Field(max_length=150)]


class CampaignSort(enum.StrEnum):
    NEWEST = "newest"
    STARTING_SOONEST = "starting_soonest"
    ENDING_SOONEST = "ending_soonest"


class CampaignFilterQuery(InputModel):
    """Values within a filter are ORed, filters are ANDed, and the dates match on overlap."""

    destination: DestinationText = ""
    services: Services = Field(default=[])
    platforms: Platforms = Field(default=[])
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    only_qualified: bool = False


class CampaignSearchQuery(CampaignFilterQuery, PageQuery):
    sort: CampaignSort = CampaignSort.NEWEST


class CurrentCollaboration(ViewModel):
    id: UUID
    state: CollaborationState
    origin: CollaborationOrigin


class CreatorStatus(ViewModel):
    """The signed-in creator's relation to a campaign. No reason means that they qualify."""

    is_saved: bool
    ineligibility_reasons: list[IneligibilityReason]
    collaboration: CurrentCollaboration | None


class CampaignCard(CreatorStatus):
    id: UUID
    title: str
    offer: str
    services: list[Service]
    platforms: list[Platform]
    destination_city: str
    country: str
    start_date: date
    end_date: date
    slots: int
    slots_used: int
    min_followers: int
    state: CampaignState
    cover: Image | None
    brand: BrandSummary


class CampaignCardPage(Page[CampaignCard]):
    pass


class CampaignSearchPage(Page[CampaignCard]):
    did_you_mean: str | None


class CampaignDetail(CampaignView, CreatorStatus):
    brand: BrandSummary
    matching_trip: TripView | None


class CampaignCount(ViewModel):
    """Counting stops at 1,000; is_exact is false if there are more."""

    count: int
    is_exact: bool


class DestinationQuery(InputModel):
    text: DestinationText = ""


class DestinationSuggestion(CampaignCount):
    """`label` is the destination filter that finds these campaigns. A country has no city."""

    label: str
    city: str | None
    country: str


class DestinationSuggestions(ViewModel):
    items: list[DestinationSuggestion]
    did_you_mean: str | None


class BrandDetail(BrandSummary):
    description: str
    is_saved: bool


class BrandPage(Page[BrandDetail]):
    pass


class CreatorDetail(CreatorProfileView):
    """live_campaign_ids: the caller's campaigns on which the creator's collaboration is live."""

    completed_collaboration_count: int
    live_campaign_ids: list[UUID]
    member_since: datetime


class OwnCampaignQuery(PageQuery):
    state: CampaignState | None = None


class OwnCampaign(CampaignView):
    """applicant_count counts the applications that await a decision."""

    applicant_count: int


class OwnCampaignPage(Page[OwnCampaign]):
    pass


class TripQuery(PageQuery):
    state: TripState = TripState.PLANNED


class CampaignPreview(ViewModel):
    cover: Image | None
    services: list[Service]


class TripWithMatches(TripView):
    match_count: int
    is_match_count_exact: bool
    match_previews: list[CampaignPreview]


class TripPage(Page[TripWithMatches]):
    pass


class RouteStop(ViewModel):
    trip: TripView
    campaigns: list[CampaignCard]


class RouteView(ViewModel):
    items: list[RouteStop]


class TravellerQuery(PageQuery):
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    platforms: Platforms = Field(default=[])


class MatchReason(enum.StrEnum):
    SAME_CITY = "same_city"
    NEARBY = "nearby"
    SAME_COUNTRY = "same_country"
    SAME_CITY_NAME = "same_city_name"


class Traveller(ViewModel):
    """A planned trip as a brand sees it, without coordinates. `id` is the trip's."""

    id: UUID
    creator: CreatorSummary
    social_profiles: list[SocialProfileView]
    completed_count: int
    city: str
    country: str
    start_date: date
    end_date: date
    notes: str | None
    match_reason: MatchReason
    live_collaboration_id: UUID | None


class TravellerPage(Page[Traveller]):
    pass
