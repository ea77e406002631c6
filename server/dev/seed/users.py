from dev.dates import get_past_time
from staytale.auth.models import AccountStatus, Role, User
from staytale.core.database import db

MEMBERSHIP_DAYS = 200


def create_approved_user(email: str, role: Role) -> User:
    joined_at = get_past_time(days=MEMBERSHIP_DAYS)
    user = User(
        email=email,
        role=role,
        status=AccountStatus.APPROVED,
        created_at=joined_at,
        submitted_at=joined_at,
    )
    db.session.add(user)
    db.session.flush()
    return user


def seed_reviewer() -> None:
    create_approved_user("reviewer@staytale.test", Role.REVIEWER)
