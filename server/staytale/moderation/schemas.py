"""Schemas of the members' safety routes."""

from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from staytale.auth.models import Role
from staytale.collaborations.models import CollaborationState
from staytale.core.errors import InvalidInputError
from staytale.core.pagination import Page
from staytale.core.schemas import InputModel, Text, ViewModel
from staytale.moderation.models import ReportReason, ReportTarget
from staytale.uploads.schemas import Image


class AccountSummary(ViewModel):
    """A creator or brand, identified by its user."""

    user_id: UUID
    role: Role | None
    name: str
    image: Image | None
    brand_id: UUID | None
    is_deleted: bool


class ReportInput(InputModel):
    target_type: ReportTarget
    target_id: UUID
    reason: ReportReason
    comment: Annotated[Text, Field(max_length=1000)] = ""

    @model_validator(mode="after")
    def require_comment_for_other_reason(self) -> Self:
        if self.reason is ReportReason.OTHER and not self.comment:
            raise InvalidInputError(field_errors={"comment": "Tell us what happened."})
        return self


class ReportReceipt(ViewModel):
    reported_account: AccountSummary
    can_block: bool


class AffectedCollaboration(ViewModel):
    id: UUID
    title: str
    other_party_name: str
    state: CollaborationState


class CancellationPreview(ViewModel):
    """collaborations holds the most recently updated of totalCount."""

    collaborations: list[AffectedCollaboration]
    total_count: int


class BlockPreview(CancellationPreview):
    account: AccountSummary
    is_blocked: bool


class BlockView(ViewModel):
    account: AccountSummary
    created_at: datetime


class BlockPage(Page[BlockView]):
    pass
