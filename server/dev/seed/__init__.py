"""Demo data, dated relative to today."""

from staytale.auth.models import AccountStatus, Role, User
from staytale.core.database import db


def seed_demo_data() -> None:
    db.session.add(
        User(email="reviewer@staytale.test", role=Role.REVIEWER, status=AccountStatus.APPROVED)
    )
