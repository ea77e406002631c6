from uuid import UUID

from flask import Blueprint

from staytale.auth.access import Access
from staytale.auth.endpoint import define_endpoint
from staytale.auth.models import User
from staytale.collaborations import actions, applicants, briefs, lists, proposals, queries
from staytale.collaborations.models import CollaborationAction
from staytale.collaborations.schemas import (
    ApplicantCampaignPage,
    ApplicantPage,
    ApplicationInput,
    BriefInput,
    BriefReplyInput,
    CancellationInput,
    ChangeRequestInput,
    CollaborationDetail,
    CollaborationPage,
    CollaborationQuery,
    CollaborationRequestInput,
    LatestEntryInput,
    PostedContentInput,
    SegmentCounts,
)
from staytale.collaborations.views import build_detail
from staytale.core.clock import get_today
from staytale.core.pagination import PageQuery

blueprint = Blueprint("collaborations", __name__)


@blueprint.post("/campaigns/<uuid:campaign_id>/applications")
@define_endpoint(Access.CREATOR, status=201)
def apply_to_campaign(user: User, campaign_id: UUID, json: ApplicationInput) -> CollaborationDetail:
    """Apply to a campaign. An ineligible creator gets 409 with the reasons."""
    collaboration = proposals.apply_to_campaign(user, campaign_id, json, get_today())
    return build_detail(collaboration, user)


@blueprint.post("/campaigns/<uuid:campaign_id>/requests")
@define_endpoint(Access.BRAND, status=201)
def send_request(
    user: User, campaign_id: UUID, json: CollaborationRequestInput
) -> CollaborationDetail:
    """Invite a creator to one of the brand's campaigns, whatever their follower count."""
    collaboration = proposals.send_request(user, campaign_id, json)
    return build_detail(collaboration, user)


@blueprint.get("/applicants/campaigns")
@define_endpoint(Access.BRAND)
def list_applicant_campaigns(user: User, query: PageQuery) -> ApplicantCampaignPage:
    """List the brand's campaigns that have applicants, then its other open campaigns."""
    return applicants.list_applicant_campaigns(user, query, get_today())


@blueprint.get("/campaigns/<uuid:campaign_id>/applicants")
@define_endpoint(Access.BRAND)
def list_applicants(user: User, campaign_id: UUID, query: PageQuery) -> ApplicantPage:
    """List a campaign's undecided applications, newest first."""
    return applicants.list_applicants(user, campaign_id, query)


@blueprint.get("/collaborations")
@define_endpoint(Access.MEMBER)
def list_collaborations(user: User, query: CollaborationQuery) -> CollaborationPage:
    """List one segment of the user's collaborations, most recently changed first."""
    return lists.list_collaborations(user, query)


@blueprint.get("/collaborations/counts")
@define_endpoint(Access.MEMBER)
def count_collaborations(user: User) -> SegmentCounts:
    """Count each segment's collaborations, and those in which it is the user's turn."""
    return lists.count_collaborations(user)


@blueprint.get("/collaborations/<uuid:collaboration_id>")
@define_endpoint(Access.MEMBER)
def get_collaboration(user: User, collaboration_id: UUID) -> CollaborationDetail:
    """Get a collaboration with its terms, timeline, brief history and allowed actions."""
    return build_detail(queries.get_collaboration(user, collaboration_id), user)


@blueprint.post("/collaborations/<uuid:collaboration_id>/accept")
@define_endpoint(Access.MEMBER)
def accept_collaboration(user: User, collaboration_id: UUID) -> CollaborationDetail:
    """Accept an application or request. Without a free slot, or after endDate, it gives 409."""
    collaboration = actions.accept_collaboration(user, collaboration_id, get_today())
    return build_detail(collaboration, user)


@blueprint.post("/collaborations/<uuid:collaboration_id>/decline")
@define_endpoint(Access.MEMBER)
def decline_collaboration(user: User, collaboration_id: UUID) -> CollaborationDetail:
    """Decline an application or request."""
    collaboration = actions.end_collaboration(user, collaboration_id, CollaborationAction.DECLINE)
    return build_detail(collaboration, user)


@blueprint.post("/collaborations/<uuid:collaboration_id>/withdraw")
@define_endpoint(Access.CREATOR)
def withdraw_application(user: User, collaboration_id: UUID) -> CollaborationDetail:
    """Withdraw an application."""
    collaboration = actions.end_collaboration(user, collaboration_id, CollaborationAction.WITHDRAW)
    return build_detail(collaboration, user)


@blueprint.post("/collaborations/<uuid:collaboration_id>/brief-versions")
@define_endpoint(Access.BRAND, status=201)
def issue_brief(user: User, collaboration_id: UUID, json: BriefInput) -> CollaborationDetail:
    """Issue the first brief, or revise it as the next version."""
    collaboration = briefs.issue_brief(user, collaboration_id, json, get_today())
    return build_detail(collaboration, user)


@blueprint.post("/collaborations/<uuid:collaboration_id>/reply")
@define_endpoint(Access.CREATOR)
def reply_to_brief(
    user: User, collaboration_id: UUID, json: BriefReplyInput
) -> CollaborationDetail:
    """Reply to the current brief with travel dates and a content plan."""
    collaboration = briefs.reply_to_brief(user, collaboration_id, json, get_today())
    return build_detail(collaboration, user)


@blueprint.post("/collaborations/<uuid:collaboration_id>/request-changes")
@define_endpoint(Access.MEMBER)
def request_changes(
    user: User, collaboration_id: UUID, json: ChangeRequestInput
) -> CollaborationDetail:
    """Ask the other side for changes."""
    collaboration = briefs.request_changes(user, collaboration_id, json)
    return build_detail(collaboration, user)


@blueprint.post("/collaborations/<uuid:collaboration_id>/approve")
@define_endpoint(Access.BRAND)
def approve_reply(
    user: User, collaboration_id: UUID, json: LatestEntryInput
) -> CollaborationDetail:
    """Approve the creator's reply, which must be the latest entry."""
    collaboration = briefs.approve_reply(user, collaboration_id, json)
    return build_detail(collaboration, user)


@blueprint.post("/collaborations/<uuid:collaboration_id>/post-content")
@define_endpoint(Access.CREATOR)
def post_content(
    user: User, collaboration_id: UUID, json: PostedContentInput
) -> CollaborationDetail:
    """Submit the whole list of post URLs. It can be replaced until completion."""
    collaboration = actions.post_content(user, collaboration_id, json.post_urls)
    return build_detail(collaboration, user)


@blueprint.post("/collaborations/<uuid:collaboration_id>/complete")
@define_endpoint(Access.BRAND)
def complete_collaboration(user: User, collaboration_id: UUID) -> CollaborationDetail:
    """Complete a collaboration whose content is posted."""
    collaboration = actions.end_collaboration(user, collaboration_id, CollaborationAction.COMPLETE)
    return build_detail(collaboration, user)


@blueprint.post("/collaborations/<uuid:collaboration_id>/cancel")
@define_endpoint(Access.MEMBER)
def cancel_collaboration(
    user: User, collaboration_id: UUID, json: CancellationInput
) -> CollaborationDetail:
    """Cancel with a reason, which frees the slot of an accepted collaboration."""
    collaboration = actions.end_collaboration(
        user, collaboration_id, CollaborationAction.CANCEL, json.reason
    )
    return build_detail(collaboration, user)
