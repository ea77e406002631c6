"""Suspended accounts and past decisions, newest first."""

from sqlalchemy import bindparam, or_, select

from staytale.auth.hashing import hash_value
from staytale.auth.models import User
from staytale.core.pagination import PagedStatement, PageQuery
from staytale.core.text_search import build_search_condition
from staytale.moderation import review_schemas as schemas
from staytale.moderation.accounts import ACCOUNT_NAME, load_account_summaries, select_with_profile
from staytale.moderation.models import Decision

SELECT_SUSPENDED = select_with_profile(
    User.id, User.email, User.reviewer_note, User.suspended_at
).where(User.suspended_at.is_not(None))
# A deleted account matches only its whole address.
IS_SEARCH_MATCH = or_(
    build_search_condition(ACCOUNT_NAME),
    build_search_condition(User.email),
    User.email_hash == bindparam("search_hash"),
)
SUSPENSION_ORDER = [User.suspended_at, User.id]
SUSPENDED_ACCOUNTS = PagedStatement(SELECT_SUSPENDED, SUSPENSION_ORDER, descending=True)
MATCHING_ACCOUNTS = PagedStatement(
    SELECT_SUSPENDED.where(IS_SEARCH_MATCH), SUSPENSION_ORDER, descending=True
)
DECISIONS = PagedStatement(
    select(Decision, User.email).join(User, User.id == Decision.reviewer_id),
    [Decision.created_at, Decision.id],
    descending=True,
)


def list_suspended_accounts(query: schemas.SuspendedAccountQuery) -> schemas.SuspendedAccountPage:
    statement = MATCHING_ACCOUNTS if query.search else SUSPENDED_ACCOUNTS
    rows, next_cursor = statement.fetch_page(
        query, search=query.search, search_hash=hash_value("email", query.search.lower())
    )
    accounts = load_account_summaries(row.id for row in rows)
    items = [
        schemas.SuspendedAccount(
            account=accounts[row.id],
            email=row.email,
            note=row.reviewer_note,
            suspended_at=row.suspended_at,
        )
        for row in rows
    ]
    return schemas.SuspendedAccountPage(items=items, next_cursor=next_cursor)


def list_decisions(query: PageQuery) -> schemas.DecisionPage:
    rows, next_cursor = DECISIONS.fetch_page(query)
    accounts = load_account_summaries(row.Decision.user_id for row in rows)
    items = [
        schemas.DecisionView(
            id=decision.id,
            type=decision.type,
            note=decision.note,
            account=accounts[decision.user_id],
            reviewer_email=reviewer_email,
            created_at=decision.created_at,
        )
        for decision, reviewer_email, *_ in rows
    ]
    return schemas.DecisionPage(items=items, next_cursor=next_cursor)
