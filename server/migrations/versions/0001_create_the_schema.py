"""Create the schema."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "pending_revocation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="providername", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("refresh_token_ciphertext", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_revocation")),
    )
    op.create_table(
        "queued_email",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ciphertext", sa.LargeBinary(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=True),
        sa.Column("scope_id", sa.Uuid(), nullable=True),
        sa.Column("send_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_email")),
    )
    op.create_index(op.f("ix_queued_email_person_id"), "queued_email", ["person_id"], unique=False)
    op.create_index(op.f("ix_queued_email_send_at"), "queued_email", ["send_at"], unique=False)
    op.create_table(
        "rate_limit_counter",
        sa.Column("key_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("resets_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counter")),
    )
    op.create_index(
        op.f("ix_rate_limit_counter_resets_at"), "rate_limit_counter", ["resets_at"], unique=False
    )
    op.create_table(
        "sign_in_challenge",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_challenge")),
    )
    op.create_index(
        op.f("ix_sign_in_challenge_email"), "sign_in_challenge", ["email"], unique=False
    )
    op.create_table(
        "sync_scope",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("commit_token", sa.Integer(), nullable=False),
        sa.Column("table_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_scope")),
    )
    op.create_table(
        "calendar_connection",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("url", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column("device_calendar_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("device_calendar_title", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("device_account_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("feed_digest", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("occurrence_digest", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["sync_scope.id"],
            name=op.f("fk_calendar_connection_scope_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_connection")),
    )
    op.create_index(
        op.f("ix_calendar_connection_scope_id_version"),
        "calendar_connection",
        ["scope_id", "version"],
        unique=False,
    )
    op.create_table(
        "calendar_source",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("device", "ics", "manual", name="sourcetype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("label", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("color", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "calendar",
                "school",
                "sports",
                "home",
                "work",
                "phone",
                name="sourceicon",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("person_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("ok", "error", "paused", name="sourcestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "error_cause",
            sa.Enum(
                "invalid_link",
                "timeout",
                "unreachable",
                "access_denied",
                "not_found",
                "client_error",
                "server_error",
                "too_large",
                "body_too_large",
                "empty_body",
                "html_page",
                "not_a_calendar",
                "truncated",
                "too_many_occurrences",
                "user_occurrence_limit",
                "permission_revoked",
                "calendar_missing",
                "unknown",
                name="sourceerrorcause",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("last_sync_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("import_version", sa.Integer(), nullable=False),
        sa.Column("has_other_authors", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["sync_scope.id"],
            name=op.f("fk_calendar_source_scope_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_source")),
    )
    op.create_index(
        op.f("ix_calendar_source_owner_id"), "calendar_source", ["owner_id"], unique=False
    )
    op.create_index(
        op.f("ix_calendar_source_scope_id_version"),
        "calendar_source",
        ["scope_id", "version"],
        unique=False,
    )
    op.create_table(
        "care_shuttle",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("leg_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("candidate_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("appointment_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("pickup_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("pickup_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["sync_scope.id"],
            name=op.f("fk_care_shuttle_scope_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_care_shuttle")),
    )
    op.create_index(
        op.f("ix_care_shuttle_scope_id_version"),
        "care_shuttle",
        ["scope_id", "version"],
        unique=False,
    )
    op.create_table(
        "carpool_series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("organizer_id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("series_key", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("starts_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("ends_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("excluded_event_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("to", "from", "both", name="carpooldirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("rider_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("candidate_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("to_offset_minutes", sa.Integer(), nullable=False),
        sa.Column("from_offset_minutes", sa.Integer(), nullable=False),
        sa.Column("to_pickup_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("from_pickup_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["sync_scope.id"],
            name=op.f("fk_carpool_series_scope_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_carpool_series")),
    )
    op.create_index(
        op.f("ix_carpool_series_scope_id_version"),
        "carpool_series",
        ["scope_id", "version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_carpool_series_source_id"), "carpool_series", ["source_id"], unique=False
    )
    op.create_table(
        "charged_draft",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("draft", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["sync_scope.id"],
            name=op.f("fk_charged_draft_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", "user_id", name=op.f("pk_charged_draft")),
    )
    op.create_index(
        op.f("ix_charged_draft_created_at"), "charged_draft", ["created_at"], unique=False
    )
    op.create_table(
        "checklist",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("holiday_key", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "ai", "template", "manual", name="checklistsource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"], ["sync_scope.id"], name=op.f("fk_checklist_scope_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklist")),
    )
    op.create_index(
        op.f("ix_checklist_scope_id_version"), "checklist", ["scope_id", "version"], unique=False
    )
    op.create_table(
        "circle",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("is_household", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"], ["sync_scope.id"], name=op.f("fk_circle_scope_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_circle")),
    )
    op.create_index(op.f("ix_circle_owner_id"), "circle", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_circle_scope_id_version"), "circle", ["scope_id", "version"], unique=False
    )
    op.create_table(
        "circle_member",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("guardian_id", sa.Uuid(), nullable=True),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("account", "tracked", name="memberkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum("owner", "member", name="memberrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "color",
            sa.Enum(
                "green",
                "blue",
                "pink",
                "yellow",
                "purple",
                "orange",
                name="membercolor",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["sync_scope.id"],
            name=op.f("fk_circle_member_scope_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_circle_member")),
        sa.UniqueConstraint(
            "scope_id", "person_id", name=op.f("uq_circle_member_scope_id_person_id")
        ),
    )
    op.create_index(
        op.f("ix_circle_member_person_id"), "circle_member", ["person_id"], unique=False
    )
    op.create_index(
        op.f("ix_circle_member_scope_id_version"),
        "circle_member",
        ["scope_id", "version"],
        unique=False,
    )
    op.create_index(op.f("ix_circle_member_user_id"), "circle_member", ["user_id"], unique=False)
    op.create_table(
        "guest_link",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("holder_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("has_email", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"], ["sync_scope.id"], name=op.f("fk_guest_link_scope_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guest_link")),
        sa.UniqueConstraint("group_id", "person_id", name=op.f("uq_guest_link_group_id_person_id")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_guest_link_token_hash")),
    )
    op.create_index(
        op.f("ix_guest_link_scope_id_version"), "guest_link", ["scope_id", "version"], unique=False
    )
    op.create_table(
        "hidden_source",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["sync_scope.id"],
            name=op.f("fk_hidden_source_scope_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hidden_source")),
    )
    op.create_index(
        op.f("ix_hidden_source_scope_id_version"),
        "hidden_source",
        ["scope_id", "version"],
        unique=False,
    )
    op.create_table(
        "invite",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("used_by", sa.Uuid(), nullable=True),
        sa.Column("revoked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["scope_id"], ["sync_scope.id"], name=op.f("fk_invite_scope_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invite")),
        sa.UniqueConstraint("code", name=op.f("uq_invite_code")),
    )
    op.create_index(op.f("ix_invite_creator_id"), "invite", ["creator_id"], unique=False)
    op.create_index(op.f("ix_invite_email"), "invite", ["email"], unique=False)
    op.create_index(op.f("ix_invite_expires_at"), "invite", ["expires_at"], unique=False)
    op.create_index(
        op.f("ix_invite_scope_id_version"), "invite", ["scope_id", "version"], unique=False
    )
    op.create_index(op.f("ix_invite_used_by"), "invite", ["used_by"], unique=False)
    op.create_table(
        "medication_refill",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("pharmacy_note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("supply_days", sa.Integer(), nullable=False),
        sa.Column("lead_days", sa.Integer(), nullable=False),
        sa.Column("last_filled_at", sa.Date(), nullable=False),
        sa.Column("ordered_at", sa.Date(), nullable=True),
        sa.Column("snoozed_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["sync_scope.id"],
            name=op.f("fk_medication_refill_scope_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_medication_refill")),
    )
    op.create_index(
        op.f("ix_medication_refill_scope_id_version"),
        "medication_refill",
        ["scope_id", "version"],
        unique=False,
    )
    op.create_table(
        "mutation_result",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("error", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["sync_scope.id"],
            name=op.f("fk_mutation_result_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", "user_id", name=op.f("pk_mutation_result")),
    )
    op.create_index(
        op.f("ix_mutation_result_created_at"), "mutation_result", ["created_at"], unique=False
    )
    op.create_table(
        "nudge",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "task", "item", "leg", "refill", name="targettype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("attempt", sa.Integer(), nullable=False),
        sa.Column("fire_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("scheduled", "sent", name="nudgestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "actions",
            sa.Enum(
                "none", "done_or_snooze", "drive", name="nudgeactions", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["scope_id"], ["sync_scope.id"], name=op.f("fk_nudge_scope_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_nudge")),
    )
    op.create_index(op.f("ix_nudge_fire_at"), "nudge", ["fire_at"], unique=False)
    op.create_index(op.f("ix_nudge_recipient_id"), "nudge", ["recipient_id"], unique=False)
    op.create_index(
        "ix_nudge_scheduled",
        "nudge",
        ["fire_at"],
        unique=False,
        postgresql_where=sa.text("status = 'scheduled'"),
    )
    op.create_index(
        op.f("ix_nudge_scope_id_version"), "nudge", ["scope_id", "version"], unique=False
    )
    op.create_index(op.f("ix_nudge_target_id"), "nudge", ["target_id"], unique=False)
    op.create_table(
        "overlap_dismissal",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["sync_scope.id"],
            name=op.f("fk_overlap_dismissal_scope_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_overlap_dismissal")),
    )
    op.create_index(
        op.f("ix_overlap_dismissal_expires_at"), "overlap_dismissal", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_overlap_dismissal_scope_id_version"),
        "overlap_dismissal",
        ["scope_id", "version"],
        unique=False,
    )
    op.create_table(
        "postponed_ride_notice",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "requested",
                "assigned",
                "assignment_declined",
                "nudged",
                "claimed",
                "claim_refused",
                "confirmed",
                "released",
                "unclaimed",
                "escalated",
                "all_declined",
                "moved",
                "reopened",
                "riders_changed",
                "cancelled",
                "restored",
                "reminder",
                name="noticekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("leg_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_withdrawable", sa.Boolean(), nullable=False),
        sa.Column("send_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("deadline", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["sync_scope.id"],
            name=op.f("fk_postponed_ride_notice_scope_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_postponed_ride_notice")),
    )
    op.create_index(
        op.f("ix_postponed_ride_notice_person_id"),
        "postponed_ride_notice",
        ["person_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_postponed_ride_notice_scope_id"),
        "postponed_ride_notice",
        ["scope_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_postponed_ride_notice_send_at"), "postponed_ride_notice", ["send_at"], unique=False
    )
    op.create_table(
        "received_invite",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("invite_id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("circle_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("inviter_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "waiting",
                "postponed",
                "declined",
                name="receivedinvitestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["sync_scope.id"],
            name=op.f("fk_received_invite_scope_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_received_invite")),
        sa.UniqueConstraint("invite_id", name=op.f("uq_received_invite_invite_id")),
    )
    op.create_index(
        op.f("ix_received_invite_circle_id"), "received_invite", ["circle_id"], unique=False
    )
    op.create_index(
        op.f("ix_received_invite_scope_id_version"),
        "received_invite",
        ["scope_id", "version"],
        unique=False,
    )
    op.create_table(
        "ride_feed",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"], ["sync_scope.id"], name=op.f("fk_ride_feed_scope_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ride_feed")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_ride_feed_token_hash")),
    )
    op.create_index(
        op.f("ix_ride_feed_scope_id_version"), "ride_feed", ["scope_id", "version"], unique=False
    )
    op.create_table(
        "subscription",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "source",
            sa.Enum("store", "grant", name="subscriptionsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("store_subscription_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "plan",
            sa.Enum("solo", "household", "founders", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "billing_period",
            sa.Enum("month", "year", name="billingperiod", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("display_price", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("issued_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["sync_scope.id"],
            name=op.f("fk_subscription_scope_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscription")),
        sa.UniqueConstraint(
            "store_subscription_id", name=op.f("uq_subscription_store_subscription_id")
        ),
    )
    op.create_index(
        op.f("ix_subscription_scope_id_version"),
        "subscription",
        ["scope_id", "version"],
        unique=False,
    )
    op.create_table(
        "sync_commit",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("token", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["sync_scope.id"],
            name=op.f("fk_sync_commit_scope_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("scope_id", "version", name=op.f("pk_sync_commit")),
    )
    op.create_index(op.f("ix_sync_commit_created_at"), "sync_commit", ["created_at"], unique=False)
    op.create_table(
        "sync_removal",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("table_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("row_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["sync_scope.id"],
            name=op.f("fk_sync_removal_scope_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_removal")),
    )
    op.create_index(
        op.f("ix_sync_removal_created_at"), "sync_removal", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_sync_removal_scope_id_version"),
        "sync_removal",
        ["scope_id", "version"],
        unique=False,
    )
    op.create_table(
        "task",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("snoozed_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("done_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("interval_days", sa.Integer(), nullable=True),
        sa.Column("repeats_monthly", sa.Boolean(), nullable=False),
        sa.Column(
            "repeat_basis",
            sa.Enum("completion", "schedule", name="repeatbasis", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("repeat_anchor_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("last_done_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("skipped_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("fitness", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"], ["sync_scope.id"], name=op.f("fk_task_scope_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task")),
    )
    op.create_index(op.f("ix_task_scope_id_version"), "task", ["scope_id", "version"], unique=False)
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("time_zone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("locale", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("uses_24_hour_clock", sa.Boolean(), nullable=False),
        sa.Column("is_onboarded", sa.Boolean(), nullable=False),
        sa.Column(
            "tone",
            sa.Enum("gentle", "firm", name="tone", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("quiet_start", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("quiet_end", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("ride_emails_enabled", sa.Boolean(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("solo", "household", "founders", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("plan_renews_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("entitled_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("seat_circle_id", sa.Uuid(), nullable=True),
        sa.Column("ai_assists_used", sa.Integer(), nullable=False),
        sa.Column("ai_period_start", sa.Date(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["sync_scope.id"],
            name=op.f("fk_user_account_scope_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_account")),
        sa.UniqueConstraint("email", name=op.f("uq_user_account_email")),
    )
    op.create_index(
        op.f("ix_user_account_scope_id_version"),
        "user_account",
        ["scope_id", "version"],
        unique=False,
    )
    op.create_table(
        "absent_event",
        sa.Column("series_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("original_start", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("location", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("start_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("end_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("person_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_id"],
            ["calendar_source.id"],
            name=op.f("fk_absent_event_source_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_absent_event")),
    )
    op.create_index(op.f("ix_absent_event_end_at"), "absent_event", ["end_at"], unique=False)
    op.create_index(op.f("ix_absent_event_end_date"), "absent_event", ["end_date"], unique=False)
    op.create_index(op.f("ix_absent_event_source_id"), "absent_event", ["source_id"], unique=False)
    op.create_table(
        "carpool",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("carpool", "shuttle", name="carpoolkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("organizer_id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("start_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("end_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("location", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("time_zone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("to", "from", "both", name="carpooldirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("rider_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("candidate_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("is_event_cancelled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"], ["sync_scope.id"], name=op.f("fk_carpool_scope_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["series_id"],
            ["carpool_series.id"],
            name=op.f("fk_carpool_series_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_carpool")),
    )
    op.create_index(op.f("ix_carpool_event_id"), "carpool", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_carpool_scope_id_version"), "carpool", ["scope_id", "version"], unique=False
    )
    op.create_index(op.f("ix_carpool_series_id"), "carpool", ["series_id"], unique=False)
    op.create_table(
        "checklist_item",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("checklist_id", sa.Uuid(), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("snoozed_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("done_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["checklist_id"],
            ["checklist.id"],
            name=op.f("fk_checklist_item_checklist_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["sync_scope.id"],
            name=op.f("fk_checklist_item_scope_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklist_item")),
    )
    op.create_index(
        op.f("ix_checklist_item_checklist_id"), "checklist_item", ["checklist_id"], unique=False
    )
    op.create_index(
        op.f("ix_checklist_item_scope_id_version"),
        "checklist_item",
        ["scope_id", "version"],
        unique=False,
    )
    op.create_table(
        "event",
        sa.Column("series_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("original_start", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("location", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("start_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("end_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("person_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"], ["sync_scope.id"], name=op.f("fk_event_scope_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["source_id"],
            ["calendar_source.id"],
            name=op.f("fk_event_source_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event")),
    )
    op.create_index(op.f("ix_event_end_at"), "event", ["end_at"], unique=False)
    op.create_index(op.f("ix_event_end_date"), "event", ["end_date"], unique=False)
    op.create_index(
        op.f("ix_event_scope_id_version"), "event", ["scope_id", "version"], unique=False
    )
    op.create_index(op.f("ix_event_source_id"), "event", ["source_id"], unique=False)
    op.create_table(
        "provider_identity",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="providername", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_ciphertext", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_provider_identity_user_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_provider_identity")),
        sa.UniqueConstraint(
            "provider", "subject", name=op.f("uq_provider_identity_provider_subject")
        ),
    )
    op.create_index(
        op.f("ix_provider_identity_user_id"), "provider_identity", ["user_id"], unique=False
    )
    op.create_table(
        "user_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_user_session_user_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_session")),
    )
    op.create_index(
        op.f("ix_user_session_expires_at"), "user_session", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_session_user_id"), "user_session", ["user_id"], unique=False)
    op.create_table(
        "leg",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("carpool_id", sa.Uuid(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("to", "from", name="legdirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("pickup_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("rider_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "claimed",
                "confirmed",
                "declined",
                "done",
                "cancelled",
                name="legstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("depart_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("agreed_depart_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("candidate_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("responses", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("requested_driver_id", sa.Uuid(), nullable=True),
        sa.Column("alert_level", sa.Integer(), nullable=False),
        sa.Column("confirmed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("changed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("next_deadline_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("nudge_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["carpool_id"],
            ["carpool.id"],
            name=op.f("fk_leg_carpool_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["scope_id"], ["sync_scope.id"], name=op.f("fk_leg_scope_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leg")),
    )
    op.create_index(op.f("ix_leg_carpool_id"), "leg", ["carpool_id"], unique=False)
    op.create_index(op.f("ix_leg_driver_id"), "leg", ["driver_id"], unique=False)
    op.create_index(op.f("ix_leg_next_deadline_at"), "leg", ["next_deadline_at"], unique=False)
    op.create_index(op.f("ix_leg_scope_id_version"), "leg", ["scope_id", "version"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_leg_scope_id_version"), table_name="leg")
    op.drop_index(op.f("ix_leg_next_deadline_at"), table_name="leg")
    op.drop_index(op.f("ix_leg_driver_id"), table_name="leg")
    op.drop_index(op.f("ix_leg_carpool_id"), table_name="leg")
    op.drop_table("leg")
    op.drop_index(op.f("ix_user_session_user_id"), table_name="user_session")
    op.drop_index(op.f("ix_user_session_expires_at"), table_name="user_session")
    op.drop_table("user_session")
    op.drop_index(op.f("ix_provider_identity_user_id"), table_name="provider_identity")
    op.drop_table("provider_identity")
    op.drop_index(op.f("ix_event_source_id"), table_name="event")
    op.drop_index(op.f("ix_event_scope_id_version"), table_name="event")
    op.drop_index(op.f("ix_event_end_date"), table_name="event")
    op.drop_index(op.f("ix_event_end_at"), table_name="event")
    op.drop_table("event")
    op.drop_index(op.f("ix_checklist_item_scope_id_version"), table_name="checklist_item")
    op.drop_index(op.f("ix_checklist_item_checklist_id"), table_name="checklist_item")
    op.drop_table("checklist_item")
    op.drop_index(op.f("ix_carpool_series_id"), table_name="carpool")
    op.drop_index(op.f("ix_carpool_scope_id_version"), table_name="carpool")
    op.drop_index(op.f("ix_carpool_event_id"), table_name="carpool")
    op.drop_table("carpool")
    op.drop_index(op.f("ix_absent_event_source_id"), table_name="absent_event")
    op.drop_index(op.f("ix_absent_event_end_date"), table_name="absent_event")
    op.drop_index(op.f("ix_absent_event_end_at"), table_name="absent_event")
    op.drop_table("absent_event")
    op.drop_index(op.f("ix_user_account_scope_id_version"), table_name="user_account")
    op.drop_table("user_account")
    op.drop_index(op.f("ix_task_scope_id_version"), table_name="task")
    op.drop_table("task")
    op.drop_index(op.f("ix_sync_removal_scope_id_version"), table_name="sync_removal")
    op.drop_index(op.f("ix_sync_removal_created_at"), table_name="sync_removal")
    op.drop_table("sync_removal")
    op.drop_index(op.f("ix_sync_commit_created_at"), table_name="sync_commit")
    op.drop_table("sync_commit")
    op.drop_index(op.f("ix_subscription_scope_id_version"), table_name="subscription")
    op.drop_table("subscription")
    op.drop_index(op.f("ix_ride_feed_scope_id_version"), table_name="ride_feed")
    op.drop_table("ride_feed")
    op.drop_index(op.f("ix_received_invite_scope_id_version"), table_name="received_invite")
    op.drop_index(op.f("ix_received_invite_circle_id"), table_name="received_invite")
    op.drop_table("received_invite")
    op.drop_index(op.f("ix_postponed_ride_notice_send_at"), table_name="postponed_ride_notice")
    op.drop_index(op.f("ix_postponed_ride_notice_scope_id"), table_name="postponed_ride_notice")
    op.drop_index(op.f("ix_postponed_ride_notice_person_id"), table_name="postponed_ride_notice")
    op.drop_table("postponed_ride_notice")
    op.drop_index(op.f("ix_overlap_dismissal_scope_id_version"), table_name="overlap_dismissal")
    op.drop_index(op.f("ix_overlap_dismissal_expires_at"), table_name="overlap_dismissal")
    op.drop_table("overlap_dismissal")
    op.drop_index(op.f("ix_nudge_target_id"), table_name="nudge")
    op.drop_index(op.f("ix_nudge_scope_id_version"), table_name="nudge")
    op.drop_index(
        "ix_nudge_scheduled", table_name="nudge", postgresql_where=sa.text("status = 'scheduled'")
    )
    op.drop_index(op.f("ix_nudge_recipient_id"), table_name="nudge")
    op.drop_index(op.f("ix_nudge_fire_at"), table_name="nudge")
    op.drop_table("nudge")
    op.drop_index(op.f("ix_mutation_result_created_at"), table_name="mutation_result")
    op.drop_table("mutation_result")
    op.drop_index(op.f("ix_medication_refill_scope_id_version"), table_name="medication_refill")
    op.drop_table("medication_refill")
    op.drop_index(op.f("ix_invite_used_by"), table_name="invite")
    op.drop_index(op.f("ix_invite_scope_id_version"), table_name="invite")
    op.drop_index(op.f("ix_invite_expires_at"), table_name="invite")
    op.drop_index(op.f("ix_invite_email"), table_name="invite")
    op.drop_index(op.f("ix_invite_creator_id"), table_name="invite")
    op.drop_table("invite")
    op.drop_index(op.f("ix_hidden_source_scope_id_version"), table_name="hidden_source")
    op.drop_table("hidden_source")
    op.drop_index(op.f("ix_guest_link_scope_id_version"), table_name="guest_link")
    op.drop_table("guest_link")
    op.drop_index(op.f("ix_circle_member_user_id"), table_name="circle_member")
    op.drop_index(op.f("ix_circle_member_scope_id_version"), table_name="circle_member")
    op.drop_index(op.f("ix_circle_member_person_id"), table_name="circle_member")
    op.drop_table("circle_member")
    op.drop_index(op.f("ix_circle_scope_id_version"), table_name="circle")
    op.drop_index(op.f("ix_circle_owner_id"), table_name="circle")
    op.drop_table("circle")
    op.drop_index(op.f("ix_checklist_scope_id_version"), table_name="checklist")
    op.drop_table("checklist")
    op.drop_index(op.f("ix_charged_draft_created_at"), table_name="charged_draft")
    op.drop_table("charged_draft")
    op.drop_index(op.f("ix_carpool_series_source_id"), table_name="carpool_series")
    op.drop_index(op.f("ix_carpool_series_scope_id_version"), table_name="carpool_series")
    op.drop_table("carpool_series")
    op.drop_index(op.f("ix_care_shuttle_scope_id_version"), table_name="care_shuttle")
    op.drop_table("care_shuttle")
    op.drop_index(op.f("ix_calendar_source_scope_id_version"), table_name="calendar_source")
    op.drop_index(op.f("ix_calendar_source_owner_id"), table_name="calendar_source")
    op.drop_table("calendar_source")
    op.drop_index(op.f("ix_calendar_connection_scope_id_version"), table_name="calendar_connection")
    op.drop_table("calendar_connection")
    op.drop_table("sync_scope")
    op.drop_index(op.f("ix_sign_in_challenge_email"), table_name="sign_in_challenge")
    op.drop_table("sign_in_challenge")
    op.drop_index(op.f("ix_rate_limit_counter_resets_at"), table_name="rate_limit_counter")
    op.drop_table("rate_limit_counter")
    op.drop_index(op.f("ix_queued_email_send_at"), table_name="queued_email")
    op.drop_index(op.f("ix_queued_email_person_id"), table_name="queued_email")
    op.drop_table("queued_email")
    op.drop_table("pending_revocation")
