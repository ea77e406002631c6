"""Reporting and blocking, for creators and brands."""

from uuid import UUID

from flask import Blueprint

from staytale.auth.access import Access
from staytale.auth.endpoint import define_endpoint
from staytale.auth.models import User
from staytale.core.pagination import PageQuery
from staytale.moderation import blocks, reports
from staytale.moderation.schemas import BlockPage, BlockPreview, ReportInput, ReportReceipt

blueprint = Blueprint("moderation", __name__)


@blueprint.post("/reports")
@define_endpoint(Access.MEMBER, status=201)
def create_report(user: User, json: ReportInput) -> ReportReceipt:
    """Report a campaign, brand, creator or message to the reviewers."""
    return reports.create_report(user, json)


@blueprint.get("/blocks")
@define_endpoint(Access.MEMBER)
def list_blocks(user: User, query: PageQuery) -> BlockPage:
    """List the accounts that the caller has blocked, newest first."""
    return blocks.list_blocks(user, query)


@blueprint.get("/blocks/<uuid:user_id>/preview")
@define_endpoint(Access.MEMBER)
def get_block_preview(user: User, user_id: UUID) -> BlockPreview:
    """List the collaborations that blocking an account would cancel."""
    return blocks.get_block_preview(user, user_id)


@blueprint.put("/blocks/<uuid:user_id>")
@define_endpoint(Access.MEMBER, status=204)
def block_account(user: User, user_id: UUID) -> None:
    """Block an account and cancel the shared collaborations before content_posted."""
    blocks.block_account(user, user_id)


@blueprint.delete("/blocks/<uuid:user_id>")
@define_endpoint(Access.MEMBER, status=204)
def unblock_account(user: User, user_id: UUID) -> None:
    """Remove the caller's block. Cancelled collaborations stay cancelled."""
    blocks.unblock_account(user, user_id)
