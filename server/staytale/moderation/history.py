"""Suspended accounts and past decisions, newest first."""

from sqlalchemy import ColumnElement, func, or_, select

from staytale.auth.hashing import hash_value
from staytale.auth.models import User
from staytale.core.pagination import PageQuery, fetch_page
from staytale.moderation import review_schemas as schemas
from staytale.moderation.accounts import ACCOUNT_NAME, load_account_summaries, select_with_profile
from staytale.moderation.models import Decision


def build_search_condition(text: str) -> ColumnElement[bool]:
    """Match part of a name or address. A deleted account matches only its whole address."""
    return or_(
        func.strpos(func.lower(func.unaccent(ACCOUNT_NAME)), func.lower(func.unaccent(text))) > 0,
        User.email.contains(text.lower(), autoescape=True),
        User.email_hash == hash_value("email", text.lower()),
    )


def list_suspended_accounts(query: schemas.SuspendedAccountQuery) -> schemas.SuspendedAccountPage:
    statement = select_with_profile(
        User.id, User.email, User.reviewer_note, User.suspended_at
    ).where(User.suspended_at.is_not(None))
    if query.search:
        statement = statement.where(build_search_condition(query.search))
    rows, next_cursor = fetch_page(statement, [User.suspended_at, User.id], query, descending=True)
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
    statement = select(Decision, User.email).join(User, User.id == Decision.reviewer_id)
    sort_columns = [Decision.created_at, Decision.id]
    rows, next_cursor = fetch_page(statement, sort_columns, query, descending=True)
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
