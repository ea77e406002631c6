"""The transition table, and the rules that follow from a collaboration's state."""

from staytale.auth.models import Role
from staytale.collaborations.models import FINAL_STATES, Collaboration
from staytale.collaborations.models import CollaborationAction as Action
from staytale.collaborations.models import CollaborationState as State

CREATOR = (Role.CREATOR,)
BRAND = (Role.BRAND,)
EITHER = (Role.CREATOR, Role.BRAND)

# (state, action) -> (roles that may act, next state)
TRANSITIONS: dict[tuple[State, Action], tuple[tuple[Role, ...], State]] = {
    (State.APPLIED, Action.ACCEPT): (BRAND, State.ACCEPTED),
    (State.APPLIED, Action.DECLINE): (BRAND, State.DECLINED),
    (State.APPLIED, Action.WITHDRAW): (CREATOR, State.WITHDRAWN),
    (State.APPLIED, Action.CANCEL): (EITHER, State.CANCELLED),
    (State.REQUESTED, Action.ACCEPT): (CREATOR, State.ACCEPTED),
    (State.REQUESTED, Action.DECLINE): (CREATOR, State.DECLINED),
    (State.REQUESTED, Action.CANCEL): (EITHER, State.CANCELLED),
    (State.ACCEPTED, Action.ISSUE_BRIEF): (BRAND, State.BRIEFED),
    (State.ACCEPTED, Action.CANCEL): (EITHER, State.CANCELLED),
    (State.BRIEFED, Action.ISSUE_BRIEF): (BRAND, State.BRIEFED),
    (State.BRIEFED, Action.REPLY): (CREATOR, State.BRIEFED),
    (State.BRIEFED, Action.REQUEST_CHANGES): (EITHER, State.IN_REVISION),
    (State.BRIEFED, Action.APPROVE): (BRAND, State.APPROVED),
    (State.BRIEFED, Action.CANCEL): (EITHER, State.CANCELLED),
    (State.IN_REVISION, Action.ISSUE_BRIEF): (BRAND, State.BRIEFED),
    (State.IN_REVISION, Action.REPLY): (CREATOR, State.BRIEFED),
    (State.IN_REVISION, Action.CANCEL): (EITHER, State.CANCELLED),
    (State.APPROVED, Action.POST_CONTENT): (CREATOR, State.CONTENT_POSTED),
    (State.APPROVED, Action.CANCEL): (EITHER, State.CANCELLED),
    (State.CONTENT_POSTED, Action.POST_CONTENT): (CREATOR, State.CONTENT_POSTED),
    (State.CONTENT_POSTED, Action.COMPLETE): (BRAND, State.COMPLETED),
}

SLOT_HOLDING_STATES = (
    State.ACCEPTED,
    State.BRIEFED,
    State.IN_REVISION,
    State.APPROVED,
    State.CONTENT_POSTED,
    State.COMPLETED,
)
CANCELLABLE_STATES = tuple(state for state, action in TRANSITIONS if action is Action.CANCEL)


def get_next_state(collaboration: Collaboration, action: Action, role: Role) -> State | None:
    """Return None if `role` may not perform `action` now."""
    roles, next_state = TRANSITIONS.get((collaboration.state, action), ((), None))
    # In the briefed state, it is the brand's turn exactly when the latest entry is a reply.
    if action is Action.APPROVE and collaboration.turn is not Role.BRAND:
        return None
    return next_state if role in roles else None


def list_allowed_actions(collaboration: Collaboration, role: Role) -> list[Action]:
    return [action for action in Action if get_next_state(collaboration, action, role)]


def get_next_turn(next_state: State, actor_role: Role) -> Role | None:
    if next_state in FINAL_STATES:
        return None
    # Whichever side accepts, the brand writes the first brief.
    if next_state is State.ACCEPTED or actor_role is Role.CREATOR:
        return Role.BRAND
    return Role.CREATOR
