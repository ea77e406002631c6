from uuid import UUID

from flask import Blueprint

from staytale.auth.access import Access
from staytale.auth.endpoint import endpoint
from staytale.auth.models import User
from staytale.moderation import account_reviews
from staytale.moderation.schemas import ApprovalQuery, ReviewerNoteInput

blueprint = Blueprint("moderation", __name__)


@blueprint.post("/reviews/accounts/<uuid:user_id>/approve")
@endpoint(Access.REVIEWER, status=204)
def approve_account(user: User, user_id: UUID, query: ApprovalQuery) -> None:
    """Approve a pending account and verify its social profiles."""
    account_reviews.approve_account(user, user_id, query.changed_at)


@blueprint.post("/reviews/accounts/<uuid:user_id>/reject")
@endpoint(Access.REVIEWER, status=204)
def reject_account(user: User, user_id: UUID, json: ReviewerNoteInput) -> None:
    """Reject a pending account with a note for the applicant."""
    account_reviews.reject_account(user, user_id, json.note)
