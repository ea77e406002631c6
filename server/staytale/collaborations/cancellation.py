"""Ends collaborations when an account is deleted or blocked.

The caller of a cancel function holds the user's row lock, which makes a concurrent application or
request wait for its transaction.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    and_,
    bindparam,
    case,
    func,
    literal_column,
    or_,
    select,
)

from staytale.auth.models import User
from staytale.campaigns.models import Campaign
from staytale.collaborations.models import (
    FINAL_STATES,
    Collaboration,
    CollaborationAction,
    CollaborationState,
)
from staytale.collaborations.notifications import notify_other_side
from staytale.collaborations.queries import IS_MEMBER, SELECT_OWN_COLLABORATIONS
from staytale.collaborations.state_machine import CANCELLABLE_STATES
from staytale.collaborations.transitions import perform_action, record_transition
from staytale.core.database import db
from staytale.core.pagination import AnyRow, AnySelect
from staytale.profiles.models import Brand, CreatorProfile
from staytale.profiles.queries import OWN_BRAND_ID, USER_ID
from staytale.profiles.summaries import DELETED_ACCOUNT_NAME

DELETION_REASON = "The account was deleted."
# The blocked user reads this, so it does not mention the block.
BLOCK_REASON = "This collaboration is no longer available."

MAX_PREVIEW_LENGTH = 50

OTHER_USER_ID = bindparam("other_user_id", type_=User.id.type)
IS_ENDED_BY_DELETION = IS_MEMBER & Collaboration.state.not_in(FINAL_STATES)
OTHER_BRAND_ID = (
    select(Brand.id).where(Brand.owner_user_id == OTHER_USER_ID).correlate(None).scalar_subquery()
)
IS_ENDED_BY_BLOCK = Collaboration.state.in_(CANCELLABLE_STATES) & or_(
    and_(Collaboration.creator_id == USER_ID, Collaboration.brand_id == OTHER_BRAND_ID),
    and_(Collaboration.creator_id == OTHER_USER_ID, Collaboration.brand_id == OWN_BRAND_ID),
)

PreviewRows = Sequence[AnyRow]


def select_preview(condition: ColumnElement[bool]) -> AnySelect:
    """Name the latest MAX_PREVIEW_LENGTH matches. Each row's total_count counts all of them."""
    latest = (
        select(Collaboration.id, func.count().over().label("total_count"))
        .where(condition)
        .order_by(Collaboration.updated_at.desc())
        .limit(literal_column(str(MAX_PREVIEW_LENGTH)))
        .subquery()
    )
    other_party_name = case(
        (Collaboration.creator_id == USER_ID, Brand.name),
        else_=func.coalesce(CreatorProfile.display_name, DELETED_ACCOUNT_NAME),
    )
    return (
        select(
            Collaboration.id,
            Collaboration.state,
            Campaign.title,
            other_party_name.label("other_party_name"),
            latest.c.total_count,
        )
        .join_from(latest, Collaboration, Collaboration.id == latest.c.id)
        .join(Collaboration.campaign)
        .join(Collaboration.brand)
        .outerjoin(Collaboration.creator_profile)
        .order_by(Collaboration.updated_at.desc())
    )


def select_locked(condition: ColumnElement[bool]) -> Select[Collaboration]:
    return (
        SELECT_OWN_COLLABORATIONS.where(condition)
        .order_by(Collaboration.campaign_id, Collaboration.id)
        .with_for_update(of=Collaboration, key_share=True)
    )


PREVIEW_DELETION = select_preview(IS_ENDED_BY_DELETION)
PREVIEW_BLOCK = select_preview(IS_ENDED_BY_BLOCK)
LOCK_FOR_DELETION = select_locked(IS_ENDED_BY_DELETION)
LOCK_FOR_BLOCK = select_locked(IS_ENDED_BY_BLOCK)


def list_collaborations_for_deletion(user: User) -> PreviewRows:
    return db.session.execute(PREVIEW_DELETION, {"user_id": user.id}).all()


def list_collaborations_for_block(user: User, other_user_id: UUID) -> PreviewRows:
    parameters = {"user_id": user.id, "other_user_id": other_user_id}
    return db.session.execute(PREVIEW_BLOCK, parameters).all()


def cancel_collaborations_for_deletion(user: User) -> None:
    """Cancel every non-final collaboration, content_posted included."""
    for collaboration in db.session.scalars(LOCK_FOR_DELETION, {"user_id": user.id}).all():
        transition = record_transition(
            collaboration,
            user,
            CollaborationAction.CANCEL,
            CollaborationState.CANCELLED,
            DELETION_REASON,
        )
        notify_other_side(collaboration, transition, is_deletion=True)


def cancel_collaborations_for_block(user: User, other_user_id: UUID) -> None:
    parameters = {"user_id": user.id, "other_user_id": other_user_id}
    for collaboration in db.session.scalars(LOCK_FOR_BLOCK, parameters).all():
        perform_action(collaboration, user, CollaborationAction.CANCEL, BLOCK_REASON)
