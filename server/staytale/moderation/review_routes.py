"""The reviewers' queues and decisions."""

from uuid import UUID

from flask import Blueprint

from staytale.auth.access import Access
from staytale.auth.endpoint import define_endpoint
from staytale.auth.models import User
from staytale.core.pagination import PageQuery
from staytale.moderation import account_reviews, history, queues, social_reviews, suspension
from staytale.moderation import review_schemas as schemas
from staytale.moderation.review_schemas import ReviewerNoteInput, SeenVersionQuery

blueprint = Blueprint("reviews", __name__, url_prefix="/reviews")


@blueprint.get("/counts")
@define_endpoint(Access.REVIEWER)
def count_queue_items() -> schemas.ReviewCounts:
    """Count the items in each queue."""
    return queues.count_queue_items()


@blueprint.get("/creators")
@define_endpoint(Access.REVIEWER)
def list_pending_creators(query: PageQuery) -> schemas.PendingCreatorPage:
    """List pending creators, oldest first."""
    return queues.list_pending_creators(query)


@blueprint.get("/brands")
@define_endpoint(Access.REVIEWER)
def list_pending_brands(query: PageQuery) -> schemas.PendingBrandPage:
    """List pending brands, oldest first."""
    return queues.list_pending_brands(query)


@blueprint.get("/social-profiles")
@define_endpoint(Access.REVIEWER)
def list_changed_social_profiles(query: PageQuery) -> schemas.ChangedSocialProfilePage:
    """List approved creators' social profiles that await verification, oldest first."""
    return queues.list_changed_social_profiles(query)


@blueprint.get("/reports")
@define_endpoint(Access.REVIEWER)
def list_open_reports(query: PageQuery) -> schemas.ReportPage:
    """List open reports, oldest first."""
    return queues.list_open_reports(query)


@blueprint.get("/suspended-accounts")
@define_endpoint(Access.REVIEWER)
def list_suspended_accounts(query: schemas.SuspendedAccountQuery) -> schemas.SuspendedAccountPage:
    """List or search suspended accounts, newest first."""
    return history.list_suspended_accounts(query)


@blueprint.get("/decisions")
@define_endpoint(Access.REVIEWER)
def list_decisions(query: PageQuery) -> schemas.DecisionPage:
    """List every reviewer's decisions, newest first."""
    return history.list_decisions(query)


@blueprint.post("/accounts/<uuid:user_id>/approve")
@define_endpoint(Access.REVIEWER, status=204)
def approve_account(user: User, user_id: UUID, query: SeenVersionQuery) -> None:
    """Approve a pending account and verify its social profiles."""
    account_reviews.approve_account(user, user_id, query.changed_at)


@blueprint.post("/accounts/<uuid:user_id>/reject")
@define_endpoint(Access.REVIEWER, status=204)
def reject_account(user: User, user_id: UUID, json: ReviewerNoteInput) -> None:
    """Reject a pending account with a note for the applicant."""
    account_reviews.reject_account(user, user_id, json.note)


@blueprint.post("/accounts/<uuid:user_id>/suspend")
@define_endpoint(Access.REVIEWER, status=204)
def suspend_account(user: User, user_id: UUID, json: ReviewerNoteInput) -> None:
    """Suspend an approved account with a note for its owner."""
    suspension.suspend_account(user, user_id, json.note)


@blueprint.post("/accounts/<uuid:user_id>/reinstate")
@define_endpoint(Access.REVIEWER, status=204)
def reinstate_account(user: User, user_id: UUID) -> None:
    """Lift a suspension."""
    suspension.reinstate_account(user, user_id)


@blueprint.post("/social-profiles/<uuid:social_profile_id>/verify")
@define_endpoint(Access.REVIEWER, status=204)
def verify_social_profile(user: User, social_profile_id: UUID, query: SeenVersionQuery) -> None:
    """Mark a changed social profile as verified."""
    social_reviews.verify_social_profile(user, social_profile_id, query.changed_at)


@blueprint.post("/social-profiles/<uuid:social_profile_id>/decline")
@define_endpoint(Access.REVIEWER, status=204)
def decline_social_profile(
    user: User, social_profile_id: UUID, query: SeenVersionQuery, json: ReviewerNoteInput
) -> None:
    """Leave a changed social profile unverified, with a note for the creator."""
    social_reviews.decline_social_profile(user, social_profile_id, query.changed_at, json.note)


@blueprint.post("/reports/<uuid:report_id>/dismiss")
@define_endpoint(Access.REVIEWER, status=204)
def dismiss_report(user: User, report_id: UUID) -> None:
    """Close a report without action."""
    suspension.dismiss_report(user, report_id)


@blueprint.post("/reports/<uuid:report_id>/suspend")
@define_endpoint(Access.REVIEWER, status=204)
def suspend_reported_account(user: User, report_id: UUID, json: ReviewerNoteInput) -> None:
    """Suspend the reported account and close every open report about it."""
    suspension.suspend_reported_account(user, report_id, json.note)
