from datetime import date, datetime
from uuid import UUID

from staytale.auth.models import AccountStatus, Role, Theme
from staytale.core.schemas import InputModel, ViewModel
from staytale.moderation.schemas import CancellationPreview
from staytale.profiles.schemas import BrandProfileView, CreatorProfileView


class AccountInput(InputModel):
    theme: Theme


class AccountView(ViewModel):
    """role is null until onboarding is submitted; resubmitOn is set while rejected."""

    id: UUID
    auth_subject: str
    email: str
    role: Role | None
    status: AccountStatus
    theme: Theme
    created_at: datetime
    submitted_at: datetime | None
    rejected_at: datetime | None
    reviewer_note: str | None
    resubmit_on: date | None = None
    creator_profile: CreatorProfileView | None = None
    brand: BrandProfileView | None = None


class DeletionPreview(CancellationPreview):
    pass
