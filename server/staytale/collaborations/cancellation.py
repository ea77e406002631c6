"""Ends collaborations when an account is deleted or blocked.

Call a cancel function before the transaction's other writes, because it takes the row locks.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, or_, update

from staytale.auth.models import User
from staytale.collaborations.models import (
    FINAL_STATES,
    Collaboration,
    CollaborationAction,
    CollaborationState,
)
from staytale.collaborations.notifications import notify_other_side
from staytale.collaborations.queries import IS_MEMBER, SELECT_OWN_COLLABORATIONS
from staytale.collaborations.schemas import CollaborationSummary
from staytale.collaborations.state_machine import CANCELLABLE_STATES
from staytale.collaborations.transitions import perform_action, record_transition
from staytale.collaborations.views import build_summary
from staytale.core.database import db

DELETION_REASON = "The account was deleted."
# The blocked user reads this, so it does not mention the block.
BLOCK_REASON = "This collaboration is no longer available."


def select_for_deletion(user: User) -> Select[Collaboration]:
    return SELECT_OWN_COLLABORATIONS.params(user_id=user.id).where(
        Collaboration.state.not_in(FINAL_STATES)
    )


def select_for_block(user: User, other_user_id: UUID) -> Select[Collaboration]:
    return SELECT_OWN_COLLABORATIONS.params(user_id=user.id).where(
        Collaboration.state.in_(CANCELLABLE_STATES),
        or_(
            Collaboration.creator_id == other_user_id,
            Collaboration.brand.has(owner_user_id=other_user_id),
        ),
    )


def list_summaries(statement: Select[Collaboration]) -> list[CollaborationSummary]:
    collaborations = db.session.scalars(statement.order_by(Collaboration.updated_at.desc()))
    return [build_summary(collaboration) for collaboration in collaborations]


def lock_collaborations(user: User, statement: Select[Collaboration]) -> Sequence[Collaboration]:
    # The lock on the user makes a concurrent application or request wait for this transaction.
    db.session.get_one(User, user.id, with_for_update={"key_share": True})
    return db.session.scalars(
        statement.order_by(Collaboration.campaign_id, Collaboration.id).with_for_update(
            of=Collaboration, key_share=True
        )
    ).all()


def list_collaborations_for_deletion(user: User) -> list[CollaborationSummary]:
    return list_summaries(select_for_deletion(user))


def list_collaborations_for_block(user: User, other_user_id: UUID) -> list[CollaborationSummary]:
    return list_summaries(select_for_block(user, other_user_id))


def cancel_collaborations_for_deletion(user: User) -> None:
    """Cancel every non-final collaboration, content_posted included, and erase all post URLs."""
    for collaboration in lock_collaborations(user, select_for_deletion(user)):
        transition = record_transition(
            collaboration,
            user,
            CollaborationAction.CANCEL,
            CollaborationState.CANCELLED,
            DELETION_REASON,
        )
        notify_other_side(collaboration, transition, is_deletion=True)
    db.session.execute(
        update(Collaboration).where(IS_MEMBER).values(post_urls=[]),
        {"user_id": user.id},
    )


def cancel_collaborations_for_block(user: User, other_user_id: UUID) -> None:
    for collaboration in lock_collaborations(user, select_for_block(user, other_user_id)):
        perform_action(collaboration, user, CollaborationAction.CANCEL, BLOCK_REASON)
