from uuid import UUID

from flask import Blueprint

from staytale.auth.access import Access
from staytale.auth.endpoint import define_endpoint
from staytale.auth.models import User
from staytale.campaigns import service
from staytale.campaigns.schemas import CampaignInput, CampaignView

blueprint = Blueprint("campaigns", __name__)


@blueprint.post("/campaigns")
@define_endpoint(Access.BRAND, status=201)
def create_campaign(user: User, json: CampaignInput) -> CampaignView:
    """Create a draft, or an open campaign if `publish` is set."""
    return CampaignView.model_validate(service.create_campaign(user, json))


@blueprint.put("/campaigns/<uuid:campaign_id>")
@define_endpoint(Access.BRAND)
def update_campaign(user: User, campaign_id: UUID, json: CampaignInput) -> CampaignView:
    """Replace a campaign's fields. A published campaign must stay complete."""
    return CampaignView.model_validate(service.update_campaign(user, campaign_id, json))


@blueprint.post("/campaigns/<uuid:campaign_id>/publish")
@define_endpoint(Access.BRAND)
def publish_campaign(user: User, campaign_id: UUID) -> CampaignView:
    """Open a complete draft."""
    return CampaignView.model_validate(service.publish_campaign(user, campaign_id))


@blueprint.post("/campaigns/<uuid:campaign_id>/close")
@define_endpoint(Access.BRAND)
def close_campaign(user: User, campaign_id: UUID) -> CampaignView:
    """Close an open campaign to new applications."""
    return CampaignView.model_validate(service.close_campaign(user, campaign_id))


@blueprint.post("/campaigns/<uuid:campaign_id>/reopen")
@define_endpoint(Access.BRAND)
def reopen_campaign(user: User, campaign_id: UUID) -> CampaignView:
    """Reopen a closed campaign that has a free slot and has not ended."""
    return CampaignView.model_validate(service.reopen_campaign(user, campaign_id))


@blueprint.delete("/campaigns/<uuid:campaign_id>")
@define_endpoint(Access.BRAND, status=204)
def delete_campaign(user: User, campaign_id: UUID) -> None:
    """Delete a draft."""
    service.delete_draft(user, campaign_id)
