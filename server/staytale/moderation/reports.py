"""Files members' reports, with a copy of what was reported."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from staytale.auth.models import User
from staytale.auth.users import lock_user
from staytale.campaigns.models import Campaign, CampaignState
from staytale.chat.membership import get_membership
from staytale.chat.models import Message
from staytale.core.database import db
from staytale.core.errors import NotFoundError
from staytale.core.rate_limits import consume_rate_limit
from staytale.moderation.accounts import load_account_summary
from staytale.moderation.blocks import get_counterpart, has_blocked
from staytale.moderation.models import OPEN_REPORT_CONDITION, Report, ReportTarget
from staytale.moderation.schemas import ReportInput, ReportReceipt
from staytale.profiles.models import Brand, CreatorProfile

REPORT_RATE_LIMIT = "30 per hour"


@dataclass(frozen=True)
class ReportedContent:
    author_id: UUID
    lines: list[str]
    storage_key: str | None


def find_campaign_content(_user: User, campaign_id: UUID) -> ReportedContent | None:
    campaign = db.session.get(Campaign, campaign_id)
    if campaign is None or campaign.state is CampaignState.DRAFT:
        return None
    lines = [campaign.title, campaign.offer, *campaign.dos, *campaign.donts]
    return ReportedContent(campaign.brand.owner_user_id, lines, campaign.cover_key)


def find_brand_content(_user: User, brand_id: UUID) -> ReportedContent | None:
    brand = db.session.get(Brand, brand_id)
    if brand is None:
        return None
    return ReportedContent(brand.owner_user_id, [brand.name, brand.description], brand.logo_key)


def find_creator_content(_user: User, creator_id: UUID) -> ReportedContent | None:
    profile = db.session.get(CreatorProfile, creator_id)
    if profile is None:
        return None
    return ReportedContent(creator_id, [profile.display_name, profile.bio], profile.avatar_key)


def find_message_content(user: User, message_id: UUID) -> ReportedContent | None:
    message = db.session.get(Message, message_id)
    if message is None:
        return None
    get_membership(user, message.conversation_id)
    return ReportedContent(message.sender_user_id, [message.text], message.attachment_key)


CONTENT_FINDERS = {
    ReportTarget.CAMPAIGN: find_campaign_content,
    ReportTarget.BRAND: find_brand_content,
    ReportTarget.CREATOR: find_creator_content,
    ReportTarget.MESSAGE: find_message_content,
}


def create_report(user: User, values: ReportInput) -> ReportReceipt:
    """Reporting a target again updates the reporter's open report about it."""
    consume_rate_limit(
        REPORT_RATE_LIMIT,
        f"report:{user.id}",
        "You’ve sent a lot of reports. Try again in an hour.",
    )
    content = CONTENT_FINDERS[values.target_type](user, values.target_id)
    if content is None:
        raise NotFoundError()
    get_counterpart(user, content.author_id)
    # The lock keeps the copied content from outliving a concurrent deletion of its author.
    lock_user(content.author_id)
    statement = insert(Report).values(
        reporter_id=user.id,
        reported_user_id=content.author_id,
        content_text="\n".join(filter(None, content.lines)),
        content_key=content.storage_key,
        **values.model_dump(by_alias=False),
    )
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=["reporter_id", "target_id"],
            index_where=OPEN_REPORT_CONDITION,
            set_={"reason": values.reason, "comment": values.comment or Report.comment},
        )
    )
    return ReportReceipt(
        reported_account=load_account_summary(content.author_id),
        can_block=not has_blocked(user, content.author_id),
    )
