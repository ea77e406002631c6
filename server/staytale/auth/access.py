"""Access rules. Every route and socket event declares one."""

import enum

from staytale.auth.models import AccountStatus, Role, User
from staytale.core.errors import ForbiddenError


class Access(enum.Enum):
    PUBLIC = enum.auto()
    # Any status and any role, including no role yet.
    SIGNED_IN = enum.auto()
    # The remaining rules require the approved status.
    APPROVED = enum.auto()
    MEMBER = enum.auto()
    CREATOR = enum.auto()
    BRAND = enum.auto()
    REVIEWER = enum.auto()


ROLES_BY_ACCESS = {
    Access.APPROVED: set(Role),
    Access.MEMBER: {Role.CREATOR, Role.BRAND},
    Access.CREATOR: {Role.CREATOR},
    Access.BRAND: {Role.BRAND},
    Access.REVIEWER: {Role.REVIEWER},
}


def check_access(user: User, access: Access) -> None:
    if access is Access.SIGNED_IN:
        return
    if user.status is AccountStatus.SUSPENDED:
        raise ForbiddenError("Your account is suspended.", code="account_not_approved")
    if user.status is not AccountStatus.APPROVED:
        raise ForbiddenError("Your account hasn’t been approved.", code="account_not_approved")
    if user.role not in ROLES_BY_ACCESS[access]:
        raise ForbiddenError()
