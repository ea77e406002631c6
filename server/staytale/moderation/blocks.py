"""Blocks between a creator and a brand."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from staytale.auth.models import AccountStatus, Role, User
from staytale.auth.users import lock_user
from staytale.collaborations.cancellation import (
    cancel_collaborations_for_block,
    list_collaborations_for_block,
)
from staytale.core.database import db
from staytale.core.errors import NotFoundError
from staytale.core.pagination import PagedStatement, PageQuery
from staytale.moderation.accounts import (
    build_preview_fields,
    load_account_summaries,
    load_account_summary,
)
from staytale.moderation.schemas import BlockPage, BlockPreview, BlockView
from staytale.profiles.models import Block

BLOCKS = PagedStatement(
    select(Block.blocked_id, Block.created_at).where(Block.blocker_id == bindparam("user_id")),
    [Block.created_at, Block.blocked_id],
    descending=True,
)


def get_counterpart(user: User, other_user_id: UUID) -> User:
    """Return a member of the other role. Suspended members remain in chats, so they count."""
    other_user = db.session.get(User, other_user_id)
    if (
        other_user is None
        or {user.role, other_user.role} != {Role.CREATOR, Role.BRAND}
        or other_user.status not in (AccountStatus.APPROVED, AccountStatus.SUSPENDED)
    ):
        raise NotFoundError("We couldn’t find that account.")
    if other_user.deleted_at:
        raise NotFoundError("This account has been deleted.")
    return other_user


def has_blocked(user: User, other_user_id: UUID) -> bool:
    return db.session.get(Block, (user.id, other_user_id)) is not None


def get_block_preview(user: User, other_user_id: UUID) -> BlockPreview:
    get_counterpart(user, other_user_id)
    return BlockPreview(
        account=load_account_summary(other_user_id),
        is_blocked=has_blocked(user, other_user_id),
        **build_preview_fields(list_collaborations_for_block(user, other_user_id)),
    )


def block_account(user: User, other_user_id: UUID) -> None:
    get_counterpart(user, other_user_id)
    lock_user(user.id)
    cancel_collaborations_for_block(user, other_user_id)
    db.session.execute(
        insert(Block).values(blocker_id=user.id, blocked_id=other_user_id).on_conflict_do_nothing()
    )


def unblock_account(user: User, other_user_id: UUID) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=user.id, blocked_id=other_user_id))


def list_blocks(user: User, query: PageQuery) -> BlockPage:
    rows, next_cursor = BLOCKS.fetch_page(query, user_id=user.id)
    accounts = load_account_summaries(row.blocked_id for row in rows)
    items = [BlockView(account=accounts[row.blocked_id], created_at=row.created_at) for row in rows]
    return BlockPage(items=items, next_cursor=next_cursor)
