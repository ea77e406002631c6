"""Checks and records transitions. Callers hold the collaboration's row lock."""

from datetime import date

from staytale.auth.models import User
from staytale.campaigns.models import Campaign, CampaignState
from staytale.collaborations.models import Collaboration, CollaborationTransition
from staytale.collaborations.models import CollaborationAction as Action
from staytale.collaborations.models import CollaborationState as State
from staytale.collaborations.notifications import notify_other_side
from staytale.collaborations.queries import get_role, lock_campaign
from staytale.collaborations.state_machine import (
    SLOT_HOLDING_STATES,
    get_next_state,
    get_next_turn,
)
from staytale.core.clock import get_now
from staytale.core.errors import ConflictError


def get_campaign_restriction(campaign: Campaign, today: date) -> str | None:
    """Return why nobody can be accepted for `campaign`, as user-facing text."""
    if campaign.has_ended(today):
        return "This campaign has ended."
    if campaign.slots_used >= campaign.slots:
        return "This campaign has filled its last slot."
    return None


def get_accept_restriction(collaboration: Collaboration, today: date) -> str | None:
    if not (collaboration.creator.is_active and collaboration.brand.owner.is_active):
        return "This account is no longer available."
    return get_campaign_restriction(collaboration.campaign, today)


def update_slots(collaboration: Collaboration, next_state: State) -> None:
    change = (next_state in SLOT_HOLDING_STATES) - (collaboration.state in SLOT_HOLDING_STATES)
    if change == 0:
        return
    # Only accepting takes a slot, and it has locked the campaign to check that one is free.
    campaign = collaboration.campaign if change > 0 else lock_campaign(collaboration.campaign_id)
    campaign.slots_used += change
    if campaign.slots_used == campaign.slots:
        campaign.state = CampaignState.CLOSED


def record_transition(
    collaboration: Collaboration,
    actor: User,
    action: Action | None,
    next_state: State,
    reason: str | None = None,
) -> CollaborationTransition:
    """Move to next_state without consulting the transition table or notifying anyone."""
    update_slots(collaboration, next_state)
    collaboration.state = next_state
    collaboration.turn = get_next_turn(next_state, get_role(collaboration, actor.id))
    collaboration.updated_at = get_now()
    transition = CollaborationTransition(
        action=action,
        state=next_state,
        actor_user_id=actor.id,
        reason=reason,
        created_at=collaboration.updated_at,
    )
    collaboration.transitions.append(transition)
    return transition


def require_next_state(collaboration: Collaboration, actor: User, action: Action) -> State:
    next_state = get_next_state(collaboration, action, get_role(collaboration, actor.id))
    if next_state is None:
        raise ConflictError(
            "This collaboration has changed, so that step isn’t available now.",
            code="action_not_allowed",
        )
    return next_state


def perform_action(
    collaboration: Collaboration, actor: User, action: Action, reason: str | None = None
) -> None:
    next_state = require_next_state(collaboration, actor, action)
    transition = record_transition(collaboration, actor, action, next_state, reason)
    notify_other_side(collaboration, transition)
