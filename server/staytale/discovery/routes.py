from uuid import UUID

from flask import Blueprint

from staytale.auth.access import Access
from staytale.auth.endpoint import define_endpoint
from staytale.auth.models import User
from staytale.core.pagination import PageQuery
from staytale.discovery import (
    creators,
    details,
    own_campaigns,
    saved,
    search,
    suggestions,
    travellers,
    trip_matches,
)
from staytale.discovery.schemas import (
    BrandDetail,
    BrandPage,
    CampaignCardPage,
    CampaignCount,
    CampaignDetail,
    CampaignFilterQuery,
    CampaignSearchPage,
    CampaignSearchQuery,
    CreatorDetail,
    DestinationQuery,
    DestinationSuggestions,
    OwnCampaignPage,
    OwnCampaignQuery,
    RouteView,
    TravellerPage,
    TravellerQuery,
    TripPage,
    TripQuery,
)

blueprint = Blueprint("discovery", __name__)


@blueprint.get("/campaigns")
@define_endpoint(Access.CREATOR)
def search_campaigns(user: User, query: CampaignSearchQuery) -> CampaignSearchPage:
    """List the open campaigns that match the filters."""
    return search.search_campaigns(user, query)


@blueprint.get("/campaigns/count")
@define_endpoint(Access.CREATOR)
def count_campaigns(user: User, query: CampaignFilterQuery) -> CampaignCount:
    """Count the open campaigns that match the filters."""
    return search.count_campaigns(user, query)


@blueprint.get("/campaigns/on-route")
@define_endpoint(Access.CREATOR)
def list_route_campaigns(user: User) -> RouteView:
    """List the next planned trips that have matching campaigns, with the first few of those."""
    return trip_matches.list_route_campaigns(user)


@blueprint.get("/campaigns/<uuid:campaign_id>")
@define_endpoint(Access.APPROVED)
def get_campaign(user: User, campaign_id: UUID) -> CampaignDetail:
    """Return a campaign. Only its brand sees a draft, and only a creator gets reasons."""
    return details.get_campaign(user, campaign_id)


@blueprint.get("/destinations")
@define_endpoint(Access.CREATOR)
def suggest_destinations(user: User, query: DestinationQuery) -> DestinationSuggestions:
    """Suggest cities and countries that have open campaigns; popular cities for empty text."""
    return suggestions.suggest_destinations(user, query.text)


@blueprint.get("/brands/<uuid:brand_id>")
@define_endpoint(Access.APPROVED)
def get_brand(user: User, brand_id: UUID) -> BrandDetail:
    """Return a brand's profile."""
    return details.get_brand(user, brand_id)


@blueprint.get("/brands/<uuid:brand_id>/campaigns")
@define_endpoint(Access.APPROVED)
def list_brand_campaigns(user: User, brand_id: UUID, query: PageQuery) -> CampaignCardPage:
    """List a brand's open campaigns, newest first."""
    return details.list_brand_campaigns(user, brand_id, query)


@blueprint.get("/creators/<uuid:creator_id>")
@define_endpoint(Access.APPROVED)
def get_creator(user: User, creator_id: UUID) -> CreatorDetail:
    """Get a creator's profile. A creator can get only their own."""
    return creators.get_creator(user, creator_id)


@blueprint.get("/me/campaigns")
@define_endpoint(Access.BRAND)
def list_own_campaigns(user: User, query: OwnCampaignQuery) -> OwnCampaignPage:
    """List the brand's own campaigns, newest first."""
    return own_campaigns.list_own_campaigns(user, query)


@blueprint.get("/trips")
@define_endpoint(Access.CREATOR)
def list_trips(user: User, query: TripQuery) -> TripPage:
    """List planned trips, soonest first, with their matches; or past trips, latest first."""
    return trip_matches.list_trips(user, query)


@blueprint.get("/travellers")
@define_endpoint(Access.BRAND)
def list_travellers(user: User, query: TravellerQuery) -> TravellerPage:
    """List the planned trips that match the brand's location."""
    return travellers.list_travellers(user, query)


@blueprint.get("/saved/campaigns")
@define_endpoint(Access.CREATOR)
def list_saved_campaigns(user: User, query: PageQuery) -> CampaignCardPage:
    """List saved campaigns, including closed ones, last saved first."""
    return saved.list_saved_campaigns(user, query)


@blueprint.put("/saved/campaigns/<uuid:campaign_id>")
@define_endpoint(Access.CREATOR, status=204)
def save_campaign(user: User, campaign_id: UUID) -> None:
    """Save a campaign."""
    saved.save_campaign(user, campaign_id)


@blueprint.delete("/saved/campaigns/<uuid:campaign_id>")
@define_endpoint(Access.CREATOR, status=204)
def unsave_campaign(user: User, campaign_id: UUID) -> None:
    """Remove a saved campaign."""
    saved.unsave_campaign(user, campaign_id)


@blueprint.get("/saved/brands")
@define_endpoint(Access.CREATOR)
def list_saved_brands(user: User, query: PageQuery) -> BrandPage:
    """List saved brands, last saved first."""
    return saved.list_saved_brands(user, query)


@blueprint.put("/saved/brands/<uuid:brand_id>")
@define_endpoint(Access.CREATOR, status=204)
def save_brand(user: User, brand_id: UUID) -> None:
    """Save a brand."""
    saved.save_brand(user, brand_id)


@blueprint.delete("/saved/brands/<uuid:brand_id>")
@define_endpoint(Access.CREATOR, status=204)
def unsave_brand(user: User, brand_id: UUID) -> None:
    """Remove a saved brand."""
    saved.unsave_brand(user, brand_id)
