"""The brief history: briefs, replies, change requests and approval."""

from datetime import date
from uuid import UUID

from staytale.auth.models import User
from staytale.collaborations.models import BriefVersion, BriefVersionKind, Collaboration
from staytale.collaborations.models import CollaborationAction as Action
from staytale.collaborations.queries import lock_collaboration
from staytale.collaborations.schemas import (
    BriefInput,
    BriefReplyInput,
    ChangeRequestInput,
    LatestEntryInput,
)
from staytale.collaborations.transitions import perform_action, require_next_state
from staytale.core.errors import ConflictError, InvalidInputError
from staytale.core.schemas import check_date_order


def lock_history(
    user: User, collaboration_id: UUID, action: Action, values: LatestEntryInput
) -> Collaboration:
    """Lock the collaboration, and refuse `action` unless the user has seen the latest entry."""
    collaboration = lock_collaboration(user, collaboration_id)
    require_next_state(collaboration, user, action)
    entries = collaboration.brief_versions
    if values.latest_entry_id != (entries[-1].id if entries else None):
        raise ConflictError(
            "The brief history has a newer entry. Read it, then try again.", code="stale_entry"
        )
    return collaboration


def append_entry(collaboration: Collaboration, author: User, entry: BriefVersion) -> None:
    entries = collaboration.brief_versions
    current_version = entries[-1].version if entries else 0
    entry.version = current_version + 1 if entry.kind is BriefVersionKind.BRIEF else current_version
    entry.sequence_number = len(entries) + 1
    entry.author_user_id = author.id
    entries.append(entry)


def issue_brief(
    user: User, collaboration_id: UUID, brief: BriefInput, today: date
) -> Collaboration:
    collaboration = lock_history(user, collaboration_id, Action.ISSUE_BRIEF, brief)
    if brief.deadline < today:
        raise InvalidInputError(field_errors={"deadline": "Choose today or a later date."})
    entry = BriefVersion(
        kind=BriefVersionKind.BRIEF,
        dos=brief.dos,
        donts=brief.donts,
        hashtags=brief.hashtags,
        deadline=brief.deadline,
        comment=brief.comment or None,
    )
    append_entry(collaboration, user, entry)
    collaboration.deadline = brief.deadline
    perform_action(collaboration, user, Action.ISSUE_BRIEF)
    return collaboration


def check_travel_dates(collaboration: Collaboration, reply: BriefReplyInput, today: date) -> None:
    check_date_order(reply.travel_start, reply.travel_end, "travelEnd")
    # A creator who answers after the stay may repeat a start date that they gave earlier.
    earlier_starts = [entry.travel_start for entry in collaboration.brief_versions]
    earlier_starts.append(collaboration.proposed_start)
    if reply.travel_start < today and reply.travel_start not in earlier_starts:
        raise InvalidInputError(field_errors={"travelStart": "Choose today or a later date."})


def reply_to_brief(
    user: User, collaboration_id: UUID, reply: BriefReplyInput, today: date
) -> Collaboration:
    collaboration = lock_history(user, collaboration_id, Action.REPLY, reply)
    check_travel_dates(collaboration, reply, today)
    entry = BriefVersion(
        kind=BriefVersionKind.REPLY,
        travel_start=reply.travel_start,
        travel_end=reply.travel_end,
        content_plan=reply.content_plan,
    )
    append_entry(collaboration, user, entry)
    perform_action(collaboration, user, Action.REPLY)
    return collaboration


def request_changes(
    user: User, collaboration_id: UUID, change_request: ChangeRequestInput
) -> Collaboration:
    collaboration = lock_history(user, collaboration_id, Action.REQUEST_CHANGES, change_request)
    entry = BriefVersion(kind=BriefVersionKind.CHANGE_REQUEST, comment=change_request.comment)
    append_entry(collaboration, user, entry)
    perform_action(collaboration, user, Action.REQUEST_CHANGES)
    return collaboration


def approve_reply(user: User, collaboration_id: UUID, approval: LatestEntryInput) -> Collaboration:
    collaboration = lock_history(user, collaboration_id, Action.APPROVE, approval)
    perform_action(collaboration, user, Action.APPROVE)
    return collaboration
