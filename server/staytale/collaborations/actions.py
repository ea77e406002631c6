"""The actions outside the brief history: decisions, posted content and cancellation."""

from datetime import date
from uuid import UUID

from staytale.auth.models import User
from staytale.campaigns.fields import remove_duplicates
from staytale.campaigns.schemas import CampaignTerms
from staytale.collaborations.models import Collaboration, CollaborationAction
from staytale.collaborations.post_urls import parse_post_url
from staytale.collaborations.queries import (
    LOCK_PROPOSAL,
    get_collaboration,
    lock_campaign,
    lock_collaboration,
)
from staytale.collaborations.transitions import (
    get_accept_restriction,
    perform_action,
    require_next_state,
)
from staytale.core.errors import ConflictError, InvalidInputError
from staytale.notifications.service import mark_target_read
from staytale.profiles.models import Platform, format_platforms


def accept_collaboration(user: User, collaboration_id: UUID, today: date) -> Collaboration:
    collaboration = get_collaboration(user, collaboration_id, LOCK_PROPOSAL)
    require_next_state(collaboration, user, CollaborationAction.ACCEPT)
    lock_campaign(collaboration.campaign_id)
    if restriction := get_accept_restriction(collaboration, today):
        raise ConflictError(restriction, code="accept_restricted")
    perform_action(collaboration, user, CollaborationAction.ACCEPT)
    mark_target_read(user, collaboration_id)
    return collaboration


def end_collaboration(
    user: User, collaboration_id: UUID, action: CollaborationAction, reason: str | None = None
) -> Collaboration:
    """Decline, withdraw, complete or cancel."""
    collaboration = lock_collaboration(user, collaboration_id)
    perform_action(collaboration, user, action, reason)
    mark_target_read(user, collaboration_id)
    return collaboration


def check_platforms(post_urls: list[str], platforms: list[Platform]) -> None:
    platform_names = format_platforms(platforms)
    field_errors = {
        f"postUrls.{index}": f"This collaboration is for posts on {platform_names}."
        for index, url in enumerate(post_urls)
        if parse_post_url(url).platform not in platforms
    }
    if field_errors:
        raise InvalidInputError(field_errors=field_errors)


def post_content(user: User, collaboration_id: UUID, post_urls: list[str]) -> Collaboration:
    """Replace the post URLs. Repeating the stored list changes nothing."""
    collaboration = lock_collaboration(user, collaboration_id)
    require_next_state(collaboration, user, CollaborationAction.POST_CONTENT)
    check_platforms(post_urls, CampaignTerms.model_validate(collaboration.terms).platforms)
    unique_urls = remove_duplicates(post_urls)
    if unique_urls != collaboration.post_urls:
        collaboration.post_urls = unique_urls
        perform_action(collaboration, user, CollaborationAction.POST_CONTENT)
    return collaboration
