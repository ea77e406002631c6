"""The collaborations in data/collaborations, replayed through the real actions."""

from datetime import date, datetime, timedelta

from sqlalchemy import update

from dev.dates import get_date, get_past_time
from dev.seed.files import Record, load_records
from dev.seed.queries import get_campaign, get_creator
from staytale.collaborations import actions, briefs
from staytale.collaborations.models import Collaboration, CollaborationAction, CollaborationOrigin
from staytale.collaborations.proposals import create_collaboration
from staytale.collaborations.schemas import (
    BriefInput,
    BriefReplyInput,
    ChangeRequestInput,
    LatestEntryInput,
    PostedContentInput,
)
from staytale.core.database import db
from staytale.notifications.models import Notification

STEP_INTERVAL = timedelta(hours=41, minutes=17)
MAX_UNREAD_HOURS = 8


def perform_step(collaboration: Collaboration, step: Record, today: date) -> None:
    user = collaboration.creator if step["role"] == "creator" else collaboration.brand.owner
    campaign = collaboration.campaign
    entries = collaboration.brief_versions
    values = step | {"latest_entry_id": entries[-1].id if entries else None}
    match action := CollaborationAction(step["action"]):
        case CollaborationAction.ACCEPT:
            actions.accept_collaboration(user, collaboration.id, today)
        case CollaborationAction.ISSUE_BRIEF:
            defaults = {"dos": campaign.dos, "donts": campaign.donts, "hashtags": campaign.hashtags}
            brief = BriefInput(deadline=get_date(step["deadline_day"]), **(defaults | values))
            briefs.issue_brief(user, collaboration.id, brief, today)
        case CollaborationAction.REPLY:
            dates = {
                "travel_start": collaboration.proposed_start,
                "travel_end": collaboration.proposed_end,
            }
            reply = BriefReplyInput(content_plan=step["plan"], **(dates | values))
            briefs.reply_to_brief(user, collaboration.id, reply, today)
        case CollaborationAction.REQUEST_CHANGES:
            briefs.request_changes(user, collaboration.id, ChangeRequestInput(**values))
        case CollaborationAction.APPROVE:
            briefs.approve_reply(user, collaboration.id, LatestEntryInput(**values))
        case CollaborationAction.POST_CONTENT:
            actions.post_content(user, collaboration.id, PostedContentInput(**values).post_urls)
        case _:
            actions.end_collaboration(user, collaboration.id, action, step.get("reason"))


def backdate_last_step(collaboration: Collaboration, time: datetime) -> None:
    """Move the rows that the last step wrote, which are the only ones after `time`, to `time`."""
    db.session.flush()
    collaboration.updated_at = collaboration.transitions[-1].created_at = time
    collaboration.created_at = collaboration.transitions[0].created_at
    for entry in collaboration.brief_versions:
        entry.created_at = min(entry.created_at, time)
    db.session.execute(
        update(Notification)
        .where(Notification.ref_id == collaboration.id, Notification.created_at > time)
        .values(created_at=time, read=time < get_past_time(hours=MAX_UNREAD_HOURS))
    )


def seed_collaboration(record: Record) -> None:
    steps = record.get("steps", [])
    stay_dates = [get_date(day) for day in record.get("stay_days", [])]
    collaboration = create_collaboration(
        get_campaign(record["campaign"]),
        get_creator(record["creator"]),
        CollaborationOrigin.APPLICATION if stay_dates else CollaborationOrigin.REQUEST,
        record["message"],
        *stay_dates,
    )
    time = get_past_time(hours=record["age_hours"]) - len(steps) * STEP_INTERVAL
    backdate_last_step(collaboration, time)
    for step in steps:
        time += STEP_INTERVAL
        perform_step(collaboration, step, time.date())
        backdate_last_step(collaboration, time)


def seed_collaborations() -> None:
    for document in load_records("collaborations"):
        for record in document["collaborations"]:
            seed_collaboration(record)
