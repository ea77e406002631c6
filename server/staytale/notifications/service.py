from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from staytale.auth.models import User
from staytale.core.clock import get_now
from staytale.core.database import db
from staytale.core.pagination import PagedStatement, PageQuery
from staytale.core.realtime import emit_to_users
from staytale.notifications.models import (
    UNREAD_MESSAGE_CONDITION,
    Notification,
    NotificationTarget,
    NotificationType,
)
from staytale.notifications.schemas import (
    NotificationPage,
    NotificationView,
    UnreadNotificationCount,
)

MAX_BODY_LENGTH = 160
MAX_UNREAD_COUNT = 100

NOTIFICATIONS = PagedStatement(
    select(Notification.__table__).where(Notification.user_id == bindparam("user_id")),
    [Notification.created_at, Notification.id],
    descending=True,
)
INSERT_NOTIFICATION = insert(Notification)
# A new message replaces the unread notification of its conversation.
UPSERT_NOTIFICATION = INSERT_NOTIFICATION.on_conflict_do_update(
    index_elements=["user_id", "ref_id"],
    index_where=UNREAD_MESSAGE_CONDITION,
    set_={name: INSERT_NOTIFICATION.excluded[name] for name in ("title", "body", "created_at")},
).returning(Notification.id)
MARK_TARGET_READ = (
    update(Notification)
    .filter_by(user_id=bindparam("reader_id"), ref_id=bindparam("target_id"))
    .where(~Notification.read)
    .values(read=True)
)


def create_notification(
    *,
    user_id: UUID,
    actor_id: UUID | None,
    notification_type: NotificationType,
    target_type: NotificationTarget,
    ref_id: UUID,
    title: str,
    body: str,
) -> None:
    """Store a notification in the caller's transaction and emit it after the commit."""
    values = {
        "id": uuid4(),
        "user_id": user_id,
        "actor_id": actor_id,
        "type": notification_type,
        "target_type": target_type,
        "ref_id": ref_id,
        "title": title,
        "body": body if len(body) <= MAX_BODY_LENGTH else f"{body[: MAX_BODY_LENGTH - 1]}…",
        "read": False,
        "created_at": get_now(),
    }
    values["id"] = db.session.connection().execute(UPSERT_NOTIFICATION, values).scalar_one()
    emit_to_users([user_id], "notification:new", NotificationView.model_validate(values))


def list_notifications(user: User, query: PageQuery) -> NotificationPage:
    rows, next_cursor = NOTIFICATIONS.fetch_page(query, user_id=user.id)
    items = [NotificationView.model_validate(row) for row in rows]
    return NotificationPage(items=items, next_cursor=next_cursor)


def count_unread_notifications(user: User) -> UnreadNotificationCount:
    unread_ids = (
        select(Notification.id)
        .where(Notification.user_id == user.id, ~Notification.read)
        .limit(MAX_UNREAD_COUNT)
    )
    count = db.session.execute(select(func.count()).select_from(unread_ids.subquery())).scalar_one()
    return UnreadNotificationCount(count=count)


def mark_notifications_read(user: User, *conditions: ColumnElement[bool]) -> None:
    """Mark the user's notifications that match `conditions`, or all of them, as read."""
    db.session.execute(
        update(Notification)
        .where(Notification.user_id == user.id, ~Notification.read, *conditions)
        .values(read=True)
    )


def mark_target_read(user: User, ref_id: UUID) -> None:
    """Mark the user's notifications about one conversation or collaboration as read."""
    db.session.connection().execute(MARK_TARGET_READ, {"reader_id": user.id, "target_id": ref_id})
