"""Index nearby trips and a city's campaigns in the order in which they are listed."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

CITY_INDEX_KEYS = ["destination_key", "end_date", "start_date"]
CITY_INDEX_INCLUDES = [
    "brand_id",
    "country",
    "service_mask",
    "platform_mask",
    "published_at",
    "min_followers",
    "slots",
    "slots_used",
]


def replace_city_index(key_columns: list[str], included_columns: list[str]) -> None:
    op.drop_index("ix_campaigns_open_by_city")
    op.create_index(
        "ix_campaigns_open_by_city",
        "campaigns",
        key_columns,
        postgresql_include=included_columns,
        postgresql_where=sa.text("state = 'open'"),
    )


def upgrade() -> None:
    replace_city_index([*CITY_INDEX_KEYS, "id"], CITY_INDEX_INCLUDES)
    op.drop_index("ix_trips_lat_lng_end_date")
    op.create_index(
        "ix_trips_latitude_band",
        "trips",
        [sa.text("floor(lat)"), "end_date", "id", "start_date", "lat", "lng"],
        postgresql_include=["creator_id", "destination_key"],
        postgresql_where=sa.text("lat IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_trips_latitude_band")
    op.create_index(
        "ix_trips_lat_lng_end_date",
        "trips",
        ["lat", "lng", "end_date"],
        postgresql_include=["id", "creator_id", "start_date", "destination_key"],
        postgresql_where=sa.text("lat IS NOT NULL"),
    )
    replace_city_index(CITY_INDEX_KEYS, ["id", *CITY_INDEX_INCLUDES])
