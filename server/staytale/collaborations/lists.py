"""A user's collaborations by segment."""

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.orm import Bundle, aliased

from staytale.auth.models import Role, User
from staytale.campaigns.models import Campaign
from staytale.collaborations.models import Collaboration, CollaborationSegment
from staytale.collaborations.queries import IS_MEMBER_BY_ROLE
from staytale.collaborations.schemas import (
    CollaborationPage,
    CollaborationQuery,
    SegmentCount,
    SegmentCounts,
)
from staytale.collaborations.views import build_summary
from staytale.core.database import db
from staytale.core.pagination import AnySelect, PagedStatement
from staytale.profiles.models import CreatorProfile
from staytale.profiles.summaries import BRAND_COLUMNS

CREATOR_PROFILE = aliased(CreatorProfile, name="creator_profile")
# The rows have the attributes that build_summary reads, without the cost of ORM objects.
SELECT_SUMMARIES: AnySelect = (
    select(
        Collaboration.id,
        Collaboration.origin,
        Collaboration.state,
        Collaboration.turn,
        Collaboration.deadline,
        Collaboration.updated_at,
        Collaboration.creator_id,
        Bundle(
            "campaign",
            Campaign.id,
            Campaign.title,
            Campaign.cover_key,
            Campaign.services,
            Campaign.destination_city,
            Campaign.country,
            Campaign.state,
        ),
        BRAND_COLUMNS,
        CREATOR_PROFILE,
    )
    .join(Collaboration.campaign)
    .join(Collaboration.brand)
    .outerjoin(CREATOR_PROFILE, Collaboration.creator_profile)
    .where(Collaboration.segment == bindparam("segment"))
)
SELECT_COUNTS = select(
    Collaboration.segment,
    func.count().label("count"),
    func.count().filter(Collaboration.turn == bindparam("role")).label("own_turn_count"),
).group_by(Collaboration.segment)

# Each role has its own statements, because each reads its own index.
SUMMARIES_BY_ROLE: dict[Role | None, PagedStatement] = {
    role: PagedStatement(
        SELECT_SUMMARIES.where(is_member),
        [Collaboration.updated_at, Collaboration.id],
        descending=True,
    )
    for role, is_member in IS_MEMBER_BY_ROLE.items()
}
COUNTS_BY_ROLE: dict[Role | None, Select[str, int, int]] = {
    role: SELECT_COUNTS.where(is_member) for role, is_member in IS_MEMBER_BY_ROLE.items()
}


def list_collaborations(user: User, query: CollaborationQuery) -> CollaborationPage:
    rows, next_cursor = SUMMARIES_BY_ROLE[user.role].fetch_page(
        query, user_id=user.id, segment=query.segment
    )
    return CollaborationPage(items=[build_summary(row) for row in rows], next_cursor=next_cursor)


def count_collaborations(user: User) -> SegmentCounts:
    rows = db.session.execute(COUNTS_BY_ROLE[user.role], {"user_id": user.id, "role": user.role})
    counts = {row.segment: SegmentCount(**row) for row in rows.mappings()}
    return SegmentCounts(
        items=[
            counts.get(segment, SegmentCount(segment=segment, count=0, own_turn_count=0))
            for segment in CollaborationSegment
        ]
    )
