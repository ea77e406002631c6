"""The notification that each transition sends to the other side."""

from staytale.auth.models import Role
from staytale.collaborations.models import Collaboration, CollaborationTransition
from staytale.collaborations.models import CollaborationAction as Action
from staytale.collaborations.queries import get_role
from staytale.notifications.models import NotificationTarget, NotificationType
from staytale.notifications.service import create_notification
from staytale.profiles.summaries import DELETED_ACCOUNT_NAME

# The key None stands for the application or request itself.
TYPE_AND_TITLE_BY_ACTION: dict[Action | None, tuple[NotificationType, str]] = {
    None: (NotificationType.REQUEST, "New {origin} from {name}"),
    Action.ACCEPT: (NotificationType.DECISION, "{name} accepted your {origin}"),
    Action.DECLINE: (NotificationType.DECISION, "{name} declined your {origin}"),
    Action.WITHDRAW: (NotificationType.DECISION, "{name} withdrew their application"),
    Action.ISSUE_BRIEF: (NotificationType.NEW_BRIEF, "New brief from {name}"),
    Action.REPLY: (NotificationType.NEW_BRIEF, "{name} replied to your brief"),
    Action.REQUEST_CHANGES: (NotificationType.NEW_BRIEF, "{name} asked for changes"),
    Action.APPROVE: (NotificationType.DECISION, "{name} approved your content plan"),
    Action.POST_CONTENT: (NotificationType.DECISION, "{name} shared links to their content"),
    Action.COMPLETE: (NotificationType.DECISION, "{name} completed your collaboration"),
    Action.CANCEL: (NotificationType.DECISION, "{name} cancelled your collaboration"),
}
DELETION_TITLE = "Collaboration cancelled: the account was deleted"


def notify_other_side(
    collaboration: Collaboration, transition: CollaborationTransition, *, is_deletion: bool = False
) -> None:
    """With is_deletion, the notification names no actor, so it outlives the actor's account."""
    if get_role(collaboration, transition.actor_user_id) is Role.CREATOR:
        profile = collaboration.creator_profile
        actor_name = profile.display_name if profile else DELETED_ACCOUNT_NAME
        recipient_id = collaboration.brand.owner_user_id
    else:
        actor_name = collaboration.brand.name
        recipient_id = collaboration.creator_id

    notification_type, title_template = TYPE_AND_TITLE_BY_ACTION[transition.action]
    title = title_template.format(name=actor_name, origin=collaboration.origin)
    create_notification(
        user_id=recipient_id,
        actor_id=None if is_deletion else transition.actor_user_id,
        notification_type=notification_type,
        target_type=NotificationTarget.COLLABORATION,
        ref_id=collaboration.id,
        title=DELETION_TITLE if is_deletion else title,
        body=collaboration.campaign.title,
    )
