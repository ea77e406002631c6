"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "destinations",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("city_key", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("search_terms", postgresql.TSVECTOR(), nullable=False),
        sa.Column("publication_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_destinations")),
    )
    op.create_index(
        op.f("ix_destinations_city_key"),
        "destinations",
        ["city_key"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={"city_key": "gist_trgm_ops"},
    )
    op.create_index(op.f("ix_destinations_country"), "destinations", ["country"], unique=False)
    op.create_index(
        op.f("ix_destinations_publication_count"),
        "destinations",
        ["publication_count"],
        unique=False,
    )
    op.create_index(
        op.f("ix_destinations_search_terms"),
        "destinations",
        ["search_terms"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "email_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_codes")),
    )
    op.create_index(op.f("ix_email_codes_email"), "email_codes", ["email"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("email_hash", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "creator",
                "brand",
                "reviewer",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "suspended",
                name="accountstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("rejected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewer_note", sa.Text(), nullable=True),
        sa.Column(
            "theme",
            sa.Enum(
                "system",
                "light",
                "dark",
                name="theme",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(email IS NULL) = (deleted_at IS NOT NULL)", name=op.f("ck_users_email_until_deleted")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_email_hash"), "users", ["email_hash"], unique=False)
    op.create_index(
        "ix_users_review_queue",
        "users",
        ["role", "submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending' AND deleted_at IS NULL"),
    )
    op.create_index(
        "ix_users_suspended",
        "users",
        ["suspended_at", "id"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.create_index(
        "ix_users_suspended_ids",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("status = 'suspended'"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "authorization_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("redirect_uri", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("code_challenge_method", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_authorization_codes_user_id")
        ),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_authorization_codes")),
    )
    op.create_index(
        op.f("ix_authorization_codes_user_id"), "authorization_codes", ["user_id"], unique=False
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "decisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "approved",
                "rejected",
                "social_profile_verified",
                "social_profile_declined",
                "report_dismissed",
                "suspended",
                "reinstated",
                name="decisiontype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("ref_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["users.id"], name=op.f("fk_decisions_reviewer_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_decisions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_decisions")),
    )
    op.create_index(
        op.f("ix_decisions_created_at_id"), "decisions", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_decisions_user_id_created_at"),
        "decisions",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "new_brief",
                "message",
                "decision",
                "request",
                name="notificationtype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "target_type",
            sa.Enum(
                "conversation",
                "collaboration",
                "account",
                name="notificationtarget",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_notifications_unread_message",
        "notifications",
        ["user_id", "ref_id"],
        unique=True,
        postgresql_where=sa.text("type = 'message' AND NOT read"),
    )
    op.create_table(
        "trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("city_key", sa.Text(), nullable=False),
        sa.Column("destination_key", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_trips_coordinate_pair")),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_trips_date_order")),
        sa.ForeignKeyConstraint(["creator_id"], ["users.id"], name=op.f("fk_trips_creator_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trips")),
    )
    op.create_index(
        op.f("ix_trips_city_key_country_end_date_id_start_date"),
        "trips",
        ["city_key", "country", "end_date", "id", "start_date"],
        unique=False,
        postgresql_include=["creator_id"],
    )
    op.create_index(
        op.f("ix_trips_country_end_date_id_start_date"),
        "trips",
        ["country", "end_date", "id", "start_date"],
        unique=False,
        postgresql_include=["creator_id", "city_key", "lat", "lng"],
    )
    op.create_index(
        op.f("ix_trips_creator_id_start_date_id"),
        "trips",
        ["creator_id", "start_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trips_lat_lng_end_date"),
        "trips",
        ["lat", "lng", "end_date"],
        unique=False,
        postgresql_include=["id", "creator_id", "start_date", "destination_key"],
        postgresql_where=sa.text("lat IS NOT NULL"),
    )
    op.create_table(
        "uploads",
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "image",
                "file",
                name="uploadkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("bytes", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unreferenced_since", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_uploads_uploader_id")),
        sa.PrimaryKeyConstraint("storage_key", name=op.f("pk_uploads")),
    )
    op.create_index(op.f("ix_uploads_uploader_id"), "uploads", ["uploader_id"], unique=False)
    op.create_table(
        "brands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "hotel",
                "restaurant",
                "tour_operator",
                "travel_brand",
                name="brandtype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("logo_key", sa.Text(), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_brands_coordinate_pair")),
        sa.ForeignKeyConstraint(
            ["logo_key"],
            ["uploads.storage_key"],
            name=op.f("fk_brands_logo_key"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_brands_owner_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brands")),
        sa.UniqueConstraint("owner_user_id", name=op.f("uq_brands_owner_user_id")),
    )
    op.create_index(op.f("ix_brands_logo_key"), "brands", ["logo_key"], unique=False)
    op.create_table(
        "creator_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("home_country", sa.Text(), nullable=False),
        sa.Column("avatar_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["avatar_key"],
            ["uploads.storage_key"],
            name=op.f("fk_creator_profiles_avatar_key"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_creator_profiles_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_creator_profiles")),
    )
    op.create_index(
        op.f("ix_creator_profiles_avatar_key"), "creator_profiles", ["avatar_key"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "campaign",
                "brand",
                "creator",
                "message",
                name="reporttarget",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "scam",
                "misleading",
                "harassment",
                "inappropriate",
                "spam",
                "other",
                name="reportreason",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("content_text", sa.Text(), nullable=False),
        sa.Column("content_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["content_key"],
            ["uploads.storage_key"],
            name=op.f("fk_reports_content_key"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["reported_user_id"], ["users.id"], name=op.f("fk_reports_reported_user_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_content_key"), "reports", ["content_key"], unique=False)
    op.create_index(
        "ix_reports_queue",
        "reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        op.f("ix_reports_reported_user_id"), "reports", ["reported_user_id"], unique=False
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        "uq_reports_open",
        "reports",
        ["reporter_id", "target_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "campaigns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("offer", sa.Text(), nullable=False),
        sa.Column(
            "services",
            postgresql.ARRAY(
                sa.Enum(
                    "stay", "dining", "experience", name="service", native_enum=False, length=32
                )
            ),
            nullable=False,
        ),
        sa.Column("destination_city", sa.Text(), nullable=True),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("destination_key", sa.Text(), nullable=True),
        sa.Column(
            "platforms",
            postgresql.ARRAY(
                sa.Enum(
                    "instagram", "tiktok", "youtube", name="platform", native_enum=False, length=32
                )
            ),
            nullable=False,
        ),
        sa.Column(
            "service_mask",
            sa.Integer(),
            sa.Computed(
                "('stay' = ANY(services))::int * 1 + ('dining' = ANY(services))::int * 2 + ('experience' = ANY(services))::int * 4",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "platform_mask",
            sa.Integer(),
            sa.Computed(
                "('instagram' = ANY(platforms))::int * 1 + ('tiktok' = ANY(platforms))::int * 2 + ('youtube' = ANY(platforms))::int * 4",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("deliverables", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("dos", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("donts", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("hashtags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("min_followers", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("slots", sa.Integer(), nullable=False),
        sa.Column("slots_used", sa.Integer(), nullable=False),
        sa.Column("guest_count", sa.Integer(), nullable=True),
        sa.Column("excluded_costs", sa.Text(), nullable=True),
        sa.Column(
            "usage_rights",
            sa.Enum(
                "none",
                "organic",
                "paid",
                name="usagerights",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("cover_key", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "open",
                "closed",
                name="campaignstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "state <> 'open' OR num_nulls(destination_city, country, start_date, end_date, published_at) = 0",
            name=op.f("ck_campaigns_complete_when_open"),
        ),
        sa.CheckConstraint(
            "slots_used BETWEEN 0 AND slots", name=op.f("ck_campaigns_slots_used_within_slots")
        ),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_campaigns_date_order")),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_campaigns_brand_id")),
        sa.ForeignKeyConstraint(
            ["cover_key"],
            ["uploads.storage_key"],
            name=op.f("fk_campaigns_cover_key"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["destination_key"], ["destinations.key"], name=op.f("fk_campaigns_destination_key")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaigns")),
    )
    op.create_index(
        op.f("ix_campaigns_brand_id_created_at_id"),
        "campaigns",
        ["brand_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_campaigns_cover_key"), "campaigns", ["cover_key"], unique=False)
    op.create_index(
        "ix_campaigns_open_by_city",
        "campaigns",
        ["destination_key", "end_date", "start_date"],
        unique=False,
        postgresql_include=[
            "id",
            "brand_id",
            "country",
            "service_mask",
            "platform_mask",
            "published_at",
            "min_followers",
            "slots",
            "slots_used",
        ],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        "ix_campaigns_open_by_city_and_masks",
        "campaigns",
        ["destination_key", "service_mask", "platform_mask", "end_date"],
        unique=False,
        postgresql_include=[
            "id",
            "brand_id",
            "country",
            "start_date",
            "published_at",
            "min_followers",
            "slots",
            "slots_used",
        ],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        "ix_campaigns_open_by_country",
        "campaigns",
        ["country", "end_date", "start_date"],
        unique=False,
        postgresql_include=[
            "id",
            "brand_id",
            "destination_key",
            "service_mask",
            "platform_mask",
            "published_at",
            "min_followers",
            "slots",
            "slots_used",
        ],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        "ix_campaigns_open_by_end",
        "campaigns",
        ["end_date", "id"],
        unique=False,
        postgresql_include=[
            "brand_id",
            "destination_key",
            "country",
            "service_mask",
            "platform_mask",
            "start_date",
            "published_at",
            "min_followers",
            "slots",
            "slots_used",
        ],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        "ix_campaigns_open_by_masks",
        "campaigns",
        ["service_mask", "platform_mask", "end_date", "start_date"],
        unique=False,
        postgresql_include=[
            "id",
            "brand_id",
            "destination_key",
            "country",
            "published_at",
            "min_followers",
            "slots",
            "slots_used",
        ],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        "ix_campaigns_open_by_newest",
        "campaigns",
        ["published_at", "id", "end_date"],
        unique=False,
        postgresql_include=[
            "brand_id",
            "destination_key",
            "country",
            "service_mask",
            "platform_mask",
            "start_date",
            "min_followers",
            "slots",
            "slots_used",
        ],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        "ix_campaigns_open_by_start",
        "campaigns",
        ["start_date", "id", "end_date"],
        unique=False,
        postgresql_include=[
            "brand_id",
            "destination_key",
            "country",
            "service_mask",
            "platform_mask",
            "published_at",
            "min_followers",
            "slots",
            "slots_used",
        ],
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_table(
        "saved_brands",
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_saved_brands_brand_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_brands_user_id")),
        sa.PrimaryKeyConstraint("brand_id", "user_id", name=op.f("pk_saved_brands")),
    )
    op.create_index(
        op.f("ix_saved_brands_user_id_created_at_brand_id"),
        "saved_brands",
        ["user_id", "created_at", "brand_id"],
        unique=False,
    )
    op.create_table(
        "social_profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum(
                "instagram",
                "tiktok",
                "youtube",
                name="platform",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("handle", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("followers", sa.Integer(), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("declined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("previous_handle", sa.Text(), nullable=True),
        sa.Column("previous_followers", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "followers >= 0", name=op.f("ck_social_profiles_followers_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["creator_profiles.user_id"],
            name=op.f("fk_social_profiles_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_social_profiles")),
        sa.UniqueConstraint(
            "user_id", "platform", name=op.f("uq_social_profiles_user_id_platform")
        ),
    )
    op.create_index(
        "ix_social_profiles_review_queue",
        "social_profiles",
        ["changed_at", "id"],
        unique=False,
        postgresql_where=sa.text("verified_at IS NULL AND declined_at IS NULL"),
    )
    op.create_table(
        "collaborations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column(
            "origin",
            sa.Enum(
                "application",
                "request",
                name="collaborationorigin",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("proposed_start", sa.Date(), nullable=True),
        sa.Column("proposed_end", sa.Date(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "applied",
                "requested",
                "declined",
                "withdrawn",
                "accepted",
                "briefed",
                "in_revision",
                "approved",
                "content_posted",
                "completed",
                "cancelled",
                name="collaborationstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "segment",
            sa.Text(),
            sa.Computed(
                "CASE WHEN state = 'applied' THEN 'applications' WHEN state = 'requested' THEN 'requests' WHEN state IN ('declined', 'withdrawn', 'completed', 'cancelled') THEN 'done' ELSE 'active' END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "turn",
            sa.Enum(
                "creator",
                "brand",
                "reviewer",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("deadline", sa.Date(), nullable=True),
        sa.Column("terms", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("post_urls", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "proposed_start <= proposed_end", name=op.f("ck_collaborations_date_order")
        ),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brands.id"], name=op.f("fk_collaborations_brand_id")
        ),
        sa.ForeignKeyConstraint(
            ["campaign_id"], ["campaigns.id"], name=op.f("fk_collaborations_campaign_id")
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_collaborations_creator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_collaborations")),
    )
    op.create_index(
        op.f("ix_collaborations_brand_id_segment_updated_at_id"),
        "collaborations",
        ["brand_id", "segment", "updated_at", "id"],
        unique=False,
        postgresql_include=["turn"],
    )
    op.create_index(
        op.f("ix_collaborations_campaign_id_state_created_at_id"),
        "collaborations",
        ["campaign_id", "state", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_collaborations_creator_id_segment_updated_at_id"),
        "collaborations",
        ["creator_id", "segment", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_collaborations_non_final",
        "collaborations",
        ["creator_id", "campaign_id"],
        unique=True,
        postgresql_where=sa.text(
            "state NOT IN ('declined', 'withdrawn', 'completed', 'cancelled')"
        ),
    )
    op.create_table(
        "saved_campaigns",
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id"], ["campaigns.id"], name=op.f("fk_saved_campaigns_campaign_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_campaigns_user_id")),
        sa.PrimaryKeyConstraint("campaign_id", "user_id", name=op.f("pk_saved_campaigns")),
    )
    op.create_index(
        op.f("ix_saved_campaigns_user_id_created_at_campaign_id"),
        "saved_campaigns",
        ["user_id", "created_at", "campaign_id"],
        unique=False,
    )
    op.create_table(
        "brief_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("collaboration_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("author_user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "brief",
                "reply",
                "change_request",
                name="briefversionkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("dos", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("donts", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("hashtags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("deadline", sa.Date(), nullable=True),
        sa.Column("travel_start", sa.Date(), nullable=True),
        sa.Column("travel_end", sa.Date(), nullable=True),
        sa.Column("content_plan", sa.Text(), nullable=True),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_user_id"], ["users.id"], name=op.f("fk_brief_versions_author_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_brief_versions_collaboration_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brief_versions")),
        sa.UniqueConstraint(
            "collaboration_id",
            "sequence_number",
            name=op.f("uq_brief_versions_collaboration_id_sequence_number"),
        ),
    )
    op.create_table(
        "collaboration_transitions",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("collaboration_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "accept",
                "decline",
                "withdraw",
                "issue_brief",
                "reply",
                "request_changes",
                "approve",
                "post_content",
                "complete",
                "cancel",
                name="collaborationaction",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "applied",
                "requested",
                "declined",
                "withdrawn",
                "accepted",
                "briefed",
                "in_revision",
                "approved",
                "content_posted",
                "completed",
                "cancelled",
                name="collaborationstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_user_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_user_id"], ["users.id"], name=op.f("fk_collaboration_transitions_actor_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_collaboration_transitions_collaboration_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_collaboration_transitions")),
    )
    op.create_index(
        op.f("ix_collaboration_transitions_collaboration_id"),
        "collaboration_transitions",
        ["collaboration_id"],
        unique=False,
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("collaboration_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brands.id"], name=op.f("fk_conversations_brand_id")
        ),
        sa.ForeignKeyConstraint(
            ["collaboration_id"],
            ["collaborations.id"],
            name=op.f("fk_conversations_collaboration_id"),
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_conversations_creator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "creator_id", "brand_id", name=op.f("uq_conversations_creator_id_brand_id")
        ),
    )
    op.create_table(
        "conversation_members",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("peer_user_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_sequence_number", sa.Integer(), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("listed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "unread_count >= 0", name=op.f("ck_conversation_members_unread_count_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_members_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["peer_user_id"], ["users.id"], name=op.f("fk_conversation_members_peer_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_conversation_members_user_id")
        ),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_conversation_members")),
    )
    op.create_index(
        "ix_conversation_members_inbox",
        "conversation_members",
        ["user_id", "listed_at", "conversation_id"],
        unique=False,
    )
    op.create_index(
        "ix_conversation_members_unread",
        "conversation_members",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("sender_user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("has_attachment", sa.Boolean(), nullable=False),
        sa.Column("attachment_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "text <> '' OR has_attachment", name=op.f("ck_messages_text_or_attachment")
        ),
        sa.ForeignKeyConstraint(
            ["attachment_key"],
            ["uploads.storage_key"],
            name=op.f("fk_messages_attachment_key"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_user_id"], ["users.id"], name=op.f("fk_messages_sender_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id",
            "sequence_number",
            name=op.f("uq_messages_conversation_id_sequence_number"),
        ),
        sa.UniqueConstraint(
            "sender_user_id", "client_id", name=op.f("uq_messages_sender_user_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_messages_attachment_key"), "messages", ["attachment_key"], unique=False
    )
    op.create_index(
        "ix_messages_attachments",
        "messages",
        ["conversation_id", "sequence_number"],
        unique=False,
        postgresql_where=sa.text("attachment_key IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_table("messages")
    op.drop_table("conversation_members")
    op.drop_table("conversations")
    op.drop_table("collaboration_transitions")
    op.drop_table("brief_versions")
    op.drop_table("saved_campaigns")
    op.drop_table("collaborations")
    op.drop_table("social_profiles")
    op.drop_table("saved_brands")
    op.drop_table("campaigns")
    op.drop_table("reports")
    op.drop_table("creator_profiles")
    op.drop_table("brands")
    op.drop_table("uploads")
    op.drop_table("trips")
    op.drop_table("notifications")
    op.drop_table("decisions")
    op.drop_table("blocks")
    op.drop_table("authorization_codes")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("email_codes")
    op.drop_table("destinations")
