"""Demo data, dated relative to today."""

from dev.seed.brands import seed_brands
from dev.seed.collaborations import seed_collaborations
from dev.seed.conversations import seed_conversations
from dev.seed.creators import seed_creators
from dev.seed.moderation import seed_moderation
from dev.seed.saved import seed_saved_items
from dev.seed.users import seed_reviewer
from staytale.core.database import db

# A step finds the records of earlier steps through dev.seed.queries.
STEPS = (
    seed_reviewer,
    seed_creators,
    seed_brands,
    seed_saved_items,
    seed_collaborations,
    seed_conversations,
    seed_moderation,
)


def seed_demo_data() -> None:
    for run_step in STEPS:
        run_step()
        db.session.flush()
