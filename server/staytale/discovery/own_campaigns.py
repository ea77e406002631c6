"""A brand's list of its own campaigns."""

from sqlalchemy import bindparam, select

from staytale.auth.models import User
from staytale.campaigns.models import Campaign
from staytale.campaigns.schemas import CampaignView
from staytale.collaborations.applicants import APPLICANT_COUNT
from staytale.core.pagination import PagedStatement
from staytale.discovery.schemas import OwnCampaign, OwnCampaignPage, OwnCampaignQuery
from staytale.profiles.queries import OWN_BRAND_ID

SELECT_OWN_CAMPAIGNS = select(Campaign, APPLICANT_COUNT).where(Campaign.brand_id == OWN_BRAND_ID)
SORT_COLUMNS = (Campaign.created_at, Campaign.id)
ALL_CAMPAIGNS = PagedStatement(SELECT_OWN_CAMPAIGNS, SORT_COLUMNS, descending=True)
CAMPAIGNS_IN_STATE = PagedStatement(
    SELECT_OWN_CAMPAIGNS.where(Campaign.state == bindparam("state")), SORT_COLUMNS, descending=True
)


def list_own_campaigns(user: User, query: OwnCampaignQuery) -> OwnCampaignPage:
    statement = CAMPAIGNS_IN_STATE if query.state else ALL_CAMPAIGNS
    rows, next_cursor = statement.fetch_page(query, user_id=user.id, state=query.state)
    items = [
        OwnCampaign(
            **vars(CampaignView.model_validate(row.Campaign)), applicant_count=row.applicant_count
        )
        for row in rows
    ]
    return OwnCampaignPage(items=items, next_cursor=next_cursor)
