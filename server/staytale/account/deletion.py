"""Deletes an account in one transaction. Its files are removed after the commit."""

from sqlalchemy import delete, or_, select, update

from staytale.account.schemas import DeletionPreview
from staytale.auth.hashing import hash_value
from staytale.auth.models import AuthorizationCode, AuthSession, EmailCode, Role, Theme, User
from staytale.auth.tokens import revoke_sessions
from staytale.auth.users import build_restriction_condition, lock_user
from staytale.campaigns.service import unpublish_campaigns
from staytale.chat.conversations import delete_abandoned_conversations
from staytale.collaborations.cancellation import (
    cancel_collaborations_for_deletion,
    list_collaborations_for_deletion,
)
from staytale.core.clock import get_now
from staytale.core.database import db
from staytale.discovery.models import SavedBrand, SavedCampaign
from staytale.moderation.accounts import build_preview_fields
from staytale.moderation.models import Decision, Report
from staytale.notifications.service import delete_notifications
from staytale.profiles.models import Block, BrandType, CreatorProfile
from staytale.profiles.queries import get_own_brand
from staytale.profiles.summaries import DELETED_ACCOUNT_NAME
from staytale.trips.models import Trip
from staytale.uploads.models import Upload
from staytale.uploads.service import delete_uploads


def get_deletion_preview(user: User) -> DeletionPreview:
    return DeletionPreview(**build_preview_fields(list_collaborations_for_deletion(user)))


def erase_creator(user: User) -> None:
    db.session.execute(delete(Trip).filter_by(creator_id=user.id))
    db.session.execute(delete(SavedCampaign).filter_by(user_id=user.id))
    db.session.execute(delete(SavedBrand).filter_by(user_id=user.id))
    db.session.execute(delete(CreatorProfile).filter_by(user_id=user.id))


def erase_brand(user: User) -> None:
    brand = get_own_brand(user)
    unpublish_campaigns(brand.id)
    db.session.execute(delete(SavedBrand).filter_by(brand_id=brand.id))
    brand.is_deleted = True
    brand.name = DELETED_ACCOUNT_NAME
    brand.type = BrandType.TRAVEL_BRAND
    brand.city = brand.country = brand.description = ""
    brand.lat = brand.lng = None


def erase_moderation_records(user: User) -> None:
    """Keep who decided what and when, and the user's reports, but no text by or about the user."""
    db.session.execute(
        delete(Block).where(or_(Block.blocker_id == user.id, Block.blocked_id == user.id))
    )
    db.session.execute(delete(Report).filter_by(reported_user_id=user.id))
    db.session.execute(update(Report).filter_by(reporter_id=user.id).values(comment=""))
    db.session.execute(update(Decision).filter_by(user_id=user.id).values(note=None))


def erase_identity(user: User) -> None:
    revoke_sessions(AuthSession.user_id == user.id)
    db.session.execute(delete(AuthorizationCode).filter_by(user_id=user.id))
    db.session.execute(delete(EmailCode).filter_by(email=user.email))
    if db.session.scalar(select(build_restriction_condition()).where(User.id == user.id)):
        user.email_hash = hash_value("email", str(user.email))
    user.email = user.reviewer_note = None
    user.theme = Theme.SYSTEM
    user.deleted_at = get_now()


def delete_account(user: User) -> None:
    lock_user(user.id)
    cancel_collaborations_for_deletion(user)
    delete_abandoned_conversations(user)
    if user.role is Role.CREATOR:
        erase_creator(user)
    elif user.role is Role.BRAND:
        erase_brand(user)
    erase_moderation_records(user)
    delete_notifications(user)
    delete_uploads(Upload.uploader_id == user.id)
    erase_identity(user)
