from datetime import datetime
from uuid import UUID

from staytale.core.pagination import Page
from staytale.core.schemas import ViewModel
from staytale.notifications.models import NotificationTarget, NotificationType


class NotificationView(ViewModel):
    id: UUID
    type: NotificationType
    target_type: NotificationTarget
    ref_id: UUID
    title: str
    body: str
    read: bool
    created_at: datetime


class NotificationPage(Page[NotificationView]):
    pass


class UnreadNotificationCount(ViewModel):
    count: int
