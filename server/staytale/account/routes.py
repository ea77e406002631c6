from flask import Blueprint

from staytale.account import deletion, service
from staytale.account.schemas import AccountInput, AccountView, DeletionPreview
from staytale.auth.access import Access
from staytale.auth.endpoint import define_endpoint
from staytale.auth.models import User
from staytale.profiles.schemas import BrandInput, CreatorProfileInput

blueprint = Blueprint("account", __name__)


@blueprint.get("/me")
@define_endpoint(Access.SIGNED_IN)
def get_account(user: User) -> AccountView:
    """Get the caller's account and profile."""
    return service.get_account(user)


@blueprint.patch("/me")
@define_endpoint(Access.SIGNED_IN)
def update_account(user: User, json: AccountInput) -> AccountView:
    """Store the caller's appearance setting."""
    return service.update_account(user, json)


@blueprint.put("/me/creator-profile")
@define_endpoint(Access.SIGNED_IN)
def update_creator_profile(user: User, json: CreatorProfileInput) -> AccountView:
    """Save the creator profile. The first call sets the role and submits it for review."""
    return service.update_creator_profile(user, json)


@blueprint.put("/me/brand")
@define_endpoint(Access.SIGNED_IN)
def update_brand(user: User, json: BrandInput) -> AccountView:
    """Save the brand. The first call sets the role and submits it for review."""
    return service.update_brand(user, json)


@blueprint.post("/me/resubmit")
@define_endpoint(Access.SIGNED_IN)
def resubmit_account(user: User) -> AccountView:
    """Return a rejected account to the review queue, from resubmitOn onwards."""
    return service.resubmit_account(user)


@blueprint.get("/me/deletion-preview")
@define_endpoint(Access.SIGNED_IN)
def get_deletion_preview(user: User) -> DeletionPreview:
    """List the collaborations that deleting the account would cancel."""
    return deletion.get_deletion_preview(user)


@blueprint.delete("/me")
@define_endpoint(Access.SIGNED_IN, status=204)
def delete_account(user: User) -> None:
    """Cancel the caller's collaborations, erase their data and revoke every token."""
    deletion.delete_account(user)
