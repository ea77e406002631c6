"""Deletes an account in one transaction. Its files are removed after the commit."""

from sqlalchemy import Delete, Update, bindparam, case, delete, exists, or_, select, update

from staytale.account.schemas import DeletionPreview
from staytale.auth.hashing import hash_value
from staytale.auth.models import AuthorizationCode, AuthSession, EmailCode, Role, Theme, User
from staytale.auth.tokens import revoke_sessions
from staytale.auth.users import build_restriction_condition, lock_user
from staytale.campaigns.models import Campaign, CampaignState
from staytale.chat.conversations import DELETE_ABANDONED_CONVERSATIONS
from staytale.collaborations.cancellation import (
    cancel_collaborations_for_deletion,
    list_collaborations_for_deletion,
)
from staytale.collaborations.models import Collaboration
from staytale.collaborations.queries import IS_MEMBER
from staytale.core.clock import get_now
from staytale.core.database import db
from staytale.core.pagination import AnySelect
from staytale.discovery.models import SavedBrand, SavedCampaign
from staytale.moderation.accounts import build_preview_fields
from staytale.moderation.models import Decision, Report
from staytale.notifications.models import Notification, PendingEmail
from staytale.profiles.models import Block, Brand, BrandType, CreatorProfile
from staytale.profiles.queries import OWN_BRAND_ID, USER_ID
from staytale.profiles.summaries import DELETED_ACCOUNT_NAME
from staytale.trips.models import Trip
from staytale.uploads.models import Upload
from staytale.uploads.service import delete_uploads


def combine_statements(*statements: Delete | Update) -> AnySelect:
    """Run `statements` in one round trip. They share a snapshot, so no two may change one row."""
    return select(1).add_cte(*(statement.cte() for statement in statements))


ERASE_ACCOUNT_RECORDS = combine_statements(
    delete(AuthorizationCode).filter_by(user_id=USER_ID),
    delete(EmailCode).filter_by(email=bindparam("user_email")),
    delete(PendingEmail).filter_by(user_id=USER_ID),
    delete(Notification).where(
        or_(Notification.user_id == USER_ID, Notification.actor_id == USER_ID)
    ),
    delete(Block).where(or_(Block.blocker_id == USER_ID, Block.blocked_id == USER_ID)),
    DELETE_ABANDONED_CONVERSATIONS,
    update(Collaboration).where(IS_MEMBER, Collaboration.post_urls != []).values(post_urls=[]),
    # Who decided what and when is kept, as are the user's reports, but no text by or about them.
    delete(Report).filter_by(reported_user_id=USER_ID),
    update(Report).filter_by(reporter_id=USER_ID).values(comment=""),
    update(Decision).filter_by(user_id=USER_ID).values(note=None),
)
ERASE_CREATOR = combine_statements(
    delete(Trip).filter_by(creator_id=USER_ID),
    delete(SavedCampaign).filter_by(user_id=USER_ID),
    delete(SavedBrand).filter_by(user_id=USER_ID),
    delete(CreatorProfile).filter_by(user_id=USER_ID),
)
HAS_COLLABORATION = exists().where(Collaboration.campaign_id == Campaign.id)
ERASE_BRAND = combine_statements(
    delete(SavedBrand).filter_by(brand_id=OWN_BRAND_ID),
    delete(Campaign).filter_by(brand_id=OWN_BRAND_ID, state=CampaignState.DRAFT),
    # Other users' rows reference published campaigns. A collaboration has its own copy of the
    # terms, and needs only the title.
    update(Campaign)
    .where(Campaign.brand_id == OWN_BRAND_ID, Campaign.state != CampaignState.DRAFT)
    .values(
        state=CampaignState.CLOSED,
        title=case((HAS_COLLABORATION, Campaign.title), else_=""),
        offer="",
        excluded_costs=None,
        dos=[],
        donts=[],
        hashtags=[],
        destination_city=None,
        destination_key=None,
        country=None,
    ),
    update(Brand)
    .filter_by(owner_user_id=USER_ID)
    .values(
        is_deleted=True,
        name=DELETED_ACCOUNT_NAME,
        type=BrandType.TRAVEL_BRAND,
        description="",
        city="",
        country="",
        lat=None,
        lng=None,
    ),
)
ERASE_PROFILE_BY_ROLE = {Role.CREATOR: ERASE_CREATOR, Role.BRAND: ERASE_BRAND}


def get_deletion_preview(user: User) -> DeletionPreview:
    return DeletionPreview(**build_preview_fields(list_collaborations_for_deletion(user)))


def erase_identity(user: User) -> None:
    email_hash = case((build_restriction_condition(), hash_value("email", str(user.email))))
    db.session.connection().execute(
        update(User)
        .filter_by(id=user.id)
        .values(
            email=None,
            email_hash=email_hash,
            reviewer_note=None,
            theme=Theme.SYSTEM,
            deleted_at=get_now(),
        )
    )


def delete_account(user: User) -> None:
    # Revoking comes first: it waits for the user's running writes and refuses later ones.
    revoke_sessions(AuthSession.user_id == user.id)
    lock_user(user.id)
    cancel_collaborations_for_deletion(user)
    # Passed to execute instead, user_id would join the SET clause of a table with that column.
    db.session.execute(ERASE_ACCOUNT_RECORDS.params(user_id=user.id, user_email=user.email))
    if user.role in ERASE_PROFILE_BY_ROLE:
        db.session.execute(ERASE_PROFILE_BY_ROLE[user.role].params(user_id=user.id))
    delete_uploads(Upload.uploader_id == user.id)
    erase_identity(user)
