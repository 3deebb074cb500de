"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS cube")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "sign_in_code_requests",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("ip_address_hash", sa.Text(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_sign_in_code_requests"),
    )
    op.create_index(
        "ix_sign_in_code_requests_email_hash_requested_at",
        "sign_in_code_requests",
        ["email_hash", "requested_at"],
    )
    op.create_index(
        "ix_sign_in_code_requests_ip_address_hash_requested_at",
        "sign_in_code_requests",
        ["ip_address_hash", "requested_at"],
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("language", sa.Enum("en", "ar", name="language"), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("email", name="pk_sign_in_codes"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("reminders_on", sa.Boolean(), nullable=False),
        sa.Column("language", sa.Enum("en", "ar", name="language"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_users"),
        sa.UniqueConstraint("email", name="uq_users_email"),
    )
    op.create_table(
        "auth_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_auth_tokens_user_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_auth_tokens"),
        sa.UniqueConstraint("push_token", name="uq_auth_tokens_push_token"),
    )
    op.create_index("ix_auth_tokens_expires_at", "auth_tokens", ["expires_at"])
    op.create_index("ix_auth_tokens_user_id", "auth_tokens", ["user_id"])
    op.create_table(
        "mosques",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("address_text", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("max_spots_per_booking", sa.Integer(), nullable=False),
        sa.Column("check_in_radius_m", sa.Integer(), nullable=False),
        sa.Column("hijri_offset_days", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "approved", "rejected", "suspended", name="mosquestatus"),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("requester_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sort_name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("search_fragments", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("unit_vector", sa.ARRAY(sa.Double()), nullable=False),
        sa.ForeignKeyConstraint(["requester_id"], ["users.id"], name="fk_mosques_requester_id"),
        sa.PrimaryKeyConstraint("id", name="pk_mosques"),
    )
    op.create_index(
        "ix_mosques_nearest",
        "mosques",
        [sa.literal_column("cube(unit_vector)")],
        postgresql_using="gist",
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.create_index("ix_mosques_requester_id", "mosques", ["requester_id"])
    op.create_index(
        "ix_mosques_search_text",
        "mosques",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_mosques_search_fragments", "mosques", ["search_fragments"], postgresql_using="gin"
    )
    op.create_index("ix_mosques_sort_name_id", "mosques", ["sort_name", "id"])
    op.create_index("ix_mosques_status_sort_name_id", "mosques", ["status", "sort_name", "id"])
    op.create_table(
        "prayer_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("mosque_id", sa.Uuid(), nullable=False),
        sa.Column(
            "prayer",
            sa.Enum(
                "fajr",
                "dhuhr",
                "jumuah",
                "asr",
                "maghrib",
                "isha",
                "taraweeh",
                "eid",
                "other",
                name="prayer",
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("local_time", sa.Time(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("booked_spots", sa.Integer(), nullable=False),
        sa.Column(
            "status", sa.Enum("scheduled", "cancelled", name="sessionstatus"), nullable=False
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "booked_spots BETWEEN 0 AND capacity", name=op.f("ck_prayer_sessions_not_oversold")
        ),
        sa.ForeignKeyConstraint(["mosque_id"], ["mosques.id"], name="fk_prayer_sessions_mosque_id"),
        sa.PrimaryKeyConstraint("id", name="pk_prayer_sessions"),
    )
    op.create_index("ix_prayer_sessions_mosque_id_date", "prayer_sessions", ["mosque_id", "date"])
    op.create_index(
        "ix_prayer_sessions_mosque_id_starts_at", "prayer_sessions", ["mosque_id", "starts_at"]
    )
    op.create_index(
        "uq_prayer_sessions_scheduled_time",
        "prayer_sessions",
        ["mosque_id", "date", "prayer", "local_time"],
        unique=True,
        postgresql_where=sa.text("status = 'scheduled'"),
    )
    op.create_table(
        "role_grants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mosque_id", sa.Uuid(), nullable=True),
        sa.Column("role", sa.Enum("volunteer", "admin", "operator", name="role"), nullable=False),
        sa.CheckConstraint(
            "(role = 'operator') = (mosque_id IS NULL)", name=op.f("ck_role_grants_operator_scope")
        ),
        sa.ForeignKeyConstraint(["mosque_id"], ["mosques.id"], name="fk_role_grants_mosque_id"),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_role_grants_user_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_role_grants"),
        sa.UniqueConstraint(
            "user_id",
            "mosque_id",
            name="uq_role_grants_user_id_mosque_id",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index("ix_role_grants_mosque_id", "role_grants", ["mosque_id"])
    op.create_table(
        "reservations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("is_walk_in", sa.Boolean(), nullable=False),
        sa.Column("spots", sa.Integer(), nullable=False),
        sa.Column("attendee_note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "reserved",
                "checked_in",
                "cancelled",
                "no_show",
                "session_cancelled",
                "waitlisted",
                "waitlist_expired",
                name="reservationstatus",
            ),
            nullable=False,
        ),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("waitlist_order", sa.Integer(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("request_fingerprint", sa.Text(), nullable=False),
        sa.Column("reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_in_by", sa.Enum("self", "admin", name="checkedinby"), nullable=True),
        sa.Column("mosque_id", sa.Uuid(), nullable=False),
        sa.Column(
            "prayer",
            sa.Enum(
                "fajr",
                "dhuhr",
                "jumuah",
                "asr",
                "maghrib",
                "isha",
                "taraweeh",
                "eid",
                "other",
                name="prayer",
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("sort_name", sa.Text(), nullable=False),
        sa.CheckConstraint("spots >= 1", name=op.f("ck_reservations_positive_spots")),
        sa.ForeignKeyConstraint(
            ["session_id"], ["prayer_sessions.id"], name="fk_reservations_session_id"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name="fk_reservations_user_id"),
        sa.PrimaryKeyConstraint("id", name="pk_reservations"),
        sa.UniqueConstraint("code", name="uq_reservations_code"),
    )
    op.create_index(
        "ix_reservations_reserved",
        "reservations",
        ["reminder_due_at"],
        postgresql_include=["session_id"],
        postgresql_where=sa.text("status = 'reserved'"),
    )
    op.create_index(
        "ix_reservations_session_id_sort_name_id", "reservations", ["session_id", "sort_name", "id"]
    )
    op.create_index("ix_reservations_user_id_date", "reservations", ["user_id", "date"])
    op.create_index(
        "ix_reservations_user_id_idempotency_key",
        "reservations",
        ["user_id", "idempotency_key"],
        unique=True,
    )
    op.create_index(
        "ix_reservations_waitlist",
        "reservations",
        ["session_id", "waitlist_order"],
        postgresql_where=sa.text("status = 'waitlisted'"),
    )
    op.create_index(
        "uq_reservations_live_group",
        "reservations",
        ["user_id", "mosque_id", "date", "prayer"],
        unique=True,
        postgresql_where=sa.text("status IN ('reserved', 'checked_in', 'waitlisted')"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "reminder",
                "session_cancelled",
                "time_changed",
                "waitlist_promoted",
                "mosque_approved",
                "mosque_rejected",
                name="notificationkind",
            ),
            nullable=False,
        ),
        sa.Column("channel", sa.Enum("push", "email", name="notificationchannel"), nullable=False),
        sa.Column("reservation_id", sa.Uuid(), nullable=True),
        sa.Column("mosque_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(reservation_id, mosque_id) = 1", name=op.f("ck_notifications_one_subject")
        ),
        sa.ForeignKeyConstraint(["mosque_id"], ["mosques.id"], name="fk_notifications_mosque_id"),
        sa.ForeignKeyConstraint(
            ["reservation_id"],
            ["reservations.id"],
            name="fk_notifications_reservation_id",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name="pk_notifications"),
    )
    op.create_index(
        "ix_notifications_channel_due_at_id", "notifications", ["channel", "due_at", "id"]
    )
    op.create_index("ix_notifications_reservation_id", "notifications", ["reservation_id"])


def downgrade() -> None:
    op.execute(
        "DROP TABLE notifications, reservations, role_grants, prayer_sessions, mosques,"
        " auth_tokens, users, sign_in_codes, sign_in_code_requests"
    )
    op.execute(
        "DROP TYPE checkedinby, language, mosquestatus, notificationchannel, notificationkind,"
        " prayer, reservationstatus, role, sessionstatus"
    )
