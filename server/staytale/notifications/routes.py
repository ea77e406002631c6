from uuid import UUID

from flask import Blueprint

from staytale.auth.access import Access
from staytale.auth.endpoint import define_endpoint
from staytale.auth.models import User
from staytale.core.pagination import PageQuery
from staytale.notifications import service
from staytale.notifications.models import Notification
from staytale.notifications.schemas import NotificationPage, UnreadNotificationCount

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@define_endpoint(Access.SIGNED_IN)
def list_notifications(user: User, query: PageQuery) -> NotificationPage:
    """List the user's notifications, newest first."""
    return service.list_notifications(user, query)


@blueprint.get("/notifications/unread-count")
@define_endpoint(Access.SIGNED_IN)
def count_unread_notifications(user: User) -> UnreadNotificationCount:
    """Count unread notifications, up to 100."""
    return service.count_unread_notifications(user)


@blueprint.post("/notifications/read")
@define_endpoint(Access.SIGNED_IN, status=204)
def mark_all_notifications_read(user: User) -> None:
    """Mark every notification as read."""
    service.mark_notifications_read(user)


@blueprint.post("/notifications/<uuid:notification_id>/read")
@define_endpoint(Access.SIGNED_IN, status=204)
def mark_notification_read(user: User, notification_id: UUID) -> None:
    """Mark one notification as read."""
    service.mark_notifications_read(user, Notification.id == notification_id)
