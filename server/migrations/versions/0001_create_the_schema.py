"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("plan_id", sa.Text(), nullable=True),
        sa.Column("seat_limit", sa.Integer(), nullable=False),
        sa.Column("paid_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("head_revision", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "email_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_codes")),
    )
    op.create_index(op.f("ix_email_codes_email"), "email_codes", ["email"], unique=False)
    op.create_table(
        "outbox_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mails")),
    )
    op.create_index(
        op.f("ix_outbox_mails_next_attempt_at"), "outbox_mails", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("site_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("former_site_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("deactivated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("scope_version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_members_company_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_members_user_id"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
    )
    op.create_index(
        op.f("ix_members_company_id_revision"), "members", ["company_id", "revision"], unique=False
    )
    op.create_index(op.f("ix_members_user_id"), "members", ["user_id"], unique=False)
    op.create_index(
        "uq_members_active_user",
        "members",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "orders",
        sa.Column("number", sa.Integer(), sa.Identity(always=False, start=1001), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Text(), nullable=False),
        sa.Column("monthly_price_usd", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_orders_company_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("number", name=op.f("pk_orders")),
    )
    op.create_index(op.f("ix_orders_company_id"), "orders", ["company_id"], unique=False)
    op.create_index(
        "uq_orders_pending",
        "orders",
        ["company_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address_text", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_updated_at", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("radius_m BETWEEN 50 AND 1000", name=op.f("ck_sites_radius_m")),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_sites_company_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sites")),
    )
    op.create_index(
        op.f("ix_sites_company_id_revision"), "sites", ["company_id", "revision"], unique=False
    )
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["members.id"],
            name=op.f("fk_announcements_author_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_announcements_company_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcements")),
    )
    op.create_index(
        op.f("ix_announcements_author_id"), "announcements", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_announcements_company_id_revision"),
        "announcements",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_announcements_company_id_sent_at_id"),
        "announcements",
        ["company_id", "sent_at", "id"],
        unique=False,
    )
    op.create_table(
        "applied_operations",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_applied_operations_member_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("member_id", "operation_id", name=op.f("pk_applied_operations")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("code_redeemed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_auth_sessions_member_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_auth_sessions_refresh_token_hash")),
    )
    op.create_index(
        op.f("ix_auth_sessions_member_id"), "auth_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "check_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("claimed_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("claimed_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("out_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("distance_m", sa.Integer(), nullable=True),
        sa.Column("out_lat", sa.Double(), nullable=True),
        sa.Column("out_lng", sa.Double(), nullable=True),
        sa.Column("out_accuracy_m", sa.Double(), nullable=True),
        sa.Column("out_distance_m", sa.Integer(), nullable=True),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("out_flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("confirmed_by_id", sa.Uuid(), nullable=True),
        sa.Column("history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("member_id"), "="),
            where=sa.text("out_at IS NULL"),
            deferrable="True",
            initially="DEFERRED",
            using="btree",
            name="ex_check_ins_one_open",
        ),
        sa.CheckConstraint("out_at >= in_at", name=op.f("ck_check_ins_duration")),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_check_ins_company_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["confirmed_by_id"],
            ["members.id"],
            name=op.f("fk_check_ins_confirmed_by_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_check_ins_member_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["site_id"],
            ["sites.id"],
            name=op.f("fk_check_ins_site_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_ins")),
    )
    op.create_index(
        op.f("ix_check_ins_company_id_in_at"), "check_ins", ["company_id", "in_at"], unique=False
    )
    op.create_index(
        op.f("ix_check_ins_company_id_revision"),
        "check_ins",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_check_ins_confirmed_by_id"),
        "check_ins",
        ["confirmed_by_id"],
        unique=False,
        postgresql_where=sa.text("confirmed_by_id IS NOT NULL"),
    )
    op.create_index(
        "ix_check_ins_flagged",
        "check_ins",
        ["company_id", "in_at"],
        unique=False,
        postgresql_where=sa.text("flags <> '{}'"),
    )
    op.create_index(
        op.f("ix_check_ins_member_id_in_at"), "check_ins", ["member_id", "in_at"], unique=False
    )
    op.create_index(
        op.f("ix_check_ins_member_id_out_at"), "check_ins", ["member_id", "out_at"], unique=False
    )
    op.create_index(
        "ix_check_ins_open",
        "check_ins",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("out_at IS NULL"),
    )
    op.create_index(op.f("ix_check_ins_site_id"), "check_ins", ["site_id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("site_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_invites_company_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["inviter_id"],
            ["members.id"],
            name=op.f("fk_invites_inviter_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invites_code_hash")),
    )
    op.create_index(op.f("ix_invites_company_id"), "invites", ["company_id"], unique=False)
    op.create_index(op.f("ix_invites_email"), "invites", ["email"], unique=False)
    op.create_index(op.f("ix_invites_inviter_id"), "invites", ["inviter_id"], unique=False)
    op.create_table(
        "proof_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_proof_links_company_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"],
            ["members.id"],
            name=op.f("fk_proof_links_creator_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["site_id"],
            ["sites.id"],
            name=op.f("fk_proof_links_site_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_proof_links")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_proof_links_token_hash")),
    )
    op.create_index(op.f("ix_proof_links_company_id"), "proof_links", ["company_id"], unique=False)
    op.create_index(op.f("ix_proof_links_creator_id"), "proof_links", ["creator_id"], unique=False)
    op.create_index(op.f("ix_proof_links_site_id"), "proof_links", ["site_id"], unique=False)
    op.create_table(
        "shift_series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("expanded_through", sa.Date(), nullable=True),
        sa.Column("next_expansion_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_updated_at", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_shift_series_company_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_shift_series_member_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["site_id"],
            ["sites.id"],
            name=op.f("fk_shift_series_site_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift_series")),
    )
    op.create_index(
        op.f("ix_shift_series_company_id_revision"),
        "shift_series",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_shift_series_member_id"), "shift_series", ["member_id"], unique=False)
    op.create_index(
        op.f("ix_shift_series_next_expansion_at"),
        "shift_series",
        ["next_expansion_at"],
        unique=False,
    )
    op.create_index(op.f("ix_shift_series_site_id"), "shift_series", ["site_id"], unique=False)
    op.create_table(
        "task_series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column("due_time", sa.Time(), nullable=False),
        sa.Column("photos_required", sa.Integer(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("expanded_through", sa.Date(), nullable=True),
        sa.Column("next_expansion_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_updated_at", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "photos_required BETWEEN 1 AND 5", name=op.f("ck_task_series_photos_required")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_task_series_company_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_task_series_member_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["site_id"],
            ["sites.id"],
            name=op.f("fk_task_series_site_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task_series")),
    )
    op.create_index(
        op.f("ix_task_series_company_id_revision"),
        "task_series",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_task_series_member_id"), "task_series", ["member_id"], unique=False)
    op.create_index(
        op.f("ix_task_series_next_expansion_at"), "task_series", ["next_expansion_at"], unique=False
    )
    op.create_index(op.f("ix_task_series_site_id"), "task_series", ["site_id"], unique=False)
    op.create_table(
        "announcement_reads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("announcement_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["announcement_id"],
            ["announcements.id"],
            name=op.f("fk_announcement_reads_announcement_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_announcement_reads_company_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_announcement_reads_member_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcement_reads")),
        sa.UniqueConstraint(
            "announcement_id",
            "member_id",
            name=op.f("uq_announcement_reads_announcement_id_member_id"),
        ),
    )
    op.create_index(
        op.f("ix_announcement_reads_company_id"), "announcement_reads", ["company_id"], unique=False
    )
    op.create_index(
        op.f("ix_announcement_reads_member_id_revision"),
        "announcement_reads",
        ["member_id", "revision"],
        unique=False,
    )
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("occurrence_date", sa.Date(), nullable=True),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_updated_at", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_shifts_period")),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_shifts_company_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_shifts_member_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["series_id"],
            ["shift_series.id"],
            name=op.f("fk_shifts_series_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["site_id"],
            ["sites.id"],
            name=op.f("fk_shifts_site_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
    )
    op.create_index(
        op.f("ix_shifts_company_id_revision"), "shifts", ["company_id", "revision"], unique=False
    )
    op.create_index(
        op.f("ix_shifts_company_id_starts_at"), "shifts", ["company_id", "starts_at"], unique=False
    )
    op.create_index(
        op.f("ix_shifts_member_id_starts_at"), "shifts", ["member_id", "starts_at"], unique=False
    )
    op.create_index(op.f("ix_shifts_site_id"), "shifts", ["site_id"], unique=False)
    op.create_index(op.f("ix_shifts_starts_at"), "shifts", ["starts_at"], unique=False)
    op.create_index(
        "uq_shifts_occurrence",
        "shifts",
        ["series_id", "occurrence_date"],
        unique=True,
        postgresql_where=sa.text("series_id IS NOT NULL"),
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("former_assignee_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("photos_required", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("occurrence_date", sa.Date(), nullable=True),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_updated_at", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "photos_required BETWEEN 1 AND 5", name=op.f("ck_tasks_photos_required")
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"],
            ["members.id"],
            name=op.f("fk_tasks_assignee_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_tasks_company_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["series_id"],
            ["task_series.id"],
            name=op.f("fk_tasks_series_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["site_id"],
            ["sites.id"],
            name=op.f("fk_tasks_site_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
    )
    op.create_index(
        op.f("ix_tasks_assignee_id_due_at"), "tasks", ["assignee_id", "due_at"], unique=False
    )
    op.create_index(
        op.f("ix_tasks_company_id_due_at"), "tasks", ["company_id", "due_at"], unique=False
    )
    op.create_index(
        op.f("ix_tasks_company_id_revision"), "tasks", ["company_id", "revision"], unique=False
    )
    op.create_index(op.f("ix_tasks_site_id"), "tasks", ["site_id"], unique=False)
    op.create_index(
        "uq_tasks_occurrence",
        "tasks",
        ["series_id", "occurrence_date"],
        unique=True,
        postgresql_where=sa.text("series_id IS NOT NULL"),
    )
    op.create_table(
        "shift_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("phone_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_shift_alerts_company_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_shift_alerts_member_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"],
            ["shifts.id"],
            name=op.f("fk_shift_alerts_shift_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["site_id"],
            ["sites.id"],
            name=op.f("fk_shift_alerts_site_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift_alerts")),
        sa.UniqueConstraint("shift_id", name=op.f("uq_shift_alerts_shift_id")),
    )
    op.create_index(
        op.f("ix_shift_alerts_company_id_revision"),
        "shift_alerts",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_shift_alerts_member_id"), "shift_alerts", ["member_id"], unique=False)
    op.create_index(
        "ix_shift_alerts_open",
        "shift_alerts",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(op.f("ix_shift_alerts_site_id"), "shift_alerts", ["site_id"], unique=False)
    op.create_table(
        "submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("task_title", sa.Text(), nullable=False),
        sa.Column("task_due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_error", sa.Interval(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("distance_m", sa.Integer(), nullable=True),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("photos", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_complete", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_submissions_company_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_submissions_member_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"],
            ["members.id"],
            name=op.f("fk_submissions_reviewer_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["site_id"],
            ["sites.id"],
            name=op.f("fk_submissions_site_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["task_id"],
            ["tasks.id"],
            name=op.f("fk_submissions_task_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submissions")),
    )
    op.create_index(
        op.f("ix_submissions_company_id_captured_at_id"),
        "submissions",
        ["company_id", "captured_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_submissions_company_id_revision"),
        "submissions",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        "ix_submissions_late",
        "submissions",
        ["company_id", "task_due_at"],
        unique=False,
        postgresql_where=sa.text("captured_at > task_due_at"),
    )
    op.create_index(
        "ix_submissions_member_history",
        "submissions",
        ["member_id", "site_id", "status", "captured_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_complete"),
    )
    op.create_index(
        op.f("ix_submissions_member_id_received_at"),
        "submissions",
        ["member_id", "received_at"],
        unique=False,
    )
    op.create_index(
        "ix_submissions_pending",
        "submissions",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_submissions_reviewer_id"),
        "submissions",
        ["reviewer_id"],
        unique=False,
        postgresql_where=sa.text("reviewer_id IS NOT NULL"),
    )
    op.create_index(
        "ix_submissions_site_history",
        "submissions",
        ["site_id", "status", "captured_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_complete"),
    )
    op.create_index(op.f("ix_submissions_site_id"), "submissions", ["site_id"], unique=False)
    op.create_index(op.f("ix_submissions_task_id"), "submissions", ["task_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_photos_company_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["submission_id"],
            ["submissions.id"],
            name=op.f("fk_photos_submission_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(
        op.f("ix_photos_company_id_sha256"), "photos", ["company_id", "sha256"], unique=False
    )
    op.create_index(op.f("ix_photos_submission_id"), "photos", ["submission_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_photos_submission_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_company_id_sha256"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_submissions_task_id"), table_name="submissions")
    op.drop_index(op.f("ix_submissions_site_id"), table_name="submissions")
    op.drop_index(
        "ix_submissions_site_history",
        table_name="submissions",
        postgresql_where=sa.text("is_complete"),
    )
    op.drop_index(
        op.f("ix_submissions_reviewer_id"),
        table_name="submissions",
        postgresql_where=sa.text("reviewer_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_submissions_pending",
        table_name="submissions",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_submissions_member_id_received_at"), table_name="submissions")
    op.drop_index(
        "ix_submissions_member_history",
        table_name="submissions",
        postgresql_where=sa.text("is_complete"),
    )
    op.drop_index(
        "ix_submissions_late",
        table_name="submissions",
        postgresql_where=sa.text("captured_at > task_due_at"),
    )
    op.drop_index(op.f("ix_submissions_company_id_revision"), table_name="submissions")
    op.drop_index(op.f("ix_submissions_company_id_captured_at_id"), table_name="submissions")
    op.drop_table("submissions")
    op.drop_index(op.f("ix_shift_alerts_site_id"), table_name="shift_alerts")
    op.drop_index(
        "ix_shift_alerts_open",
        table_name="shift_alerts",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_index(op.f("ix_shift_alerts_member_id"), table_name="shift_alerts")
    op.drop_index(op.f("ix_shift_alerts_company_id_revision"), table_name="shift_alerts")
    op.drop_table("shift_alerts")
    op.drop_index(
        "uq_tasks_occurrence", table_name="tasks", postgresql_where=sa.text("series_id IS NOT NULL")
    )
    op.drop_index(op.f("ix_tasks_site_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_company_id_revision"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_company_id_due_at"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_assignee_id_due_at"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_index(
        "uq_shifts_occurrence",
        table_name="shifts",
        postgresql_where=sa.text("series_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_shifts_starts_at"), table_name="shifts")
    op.drop_index(op.f("ix_shifts_site_id"), table_name="shifts")
    op.drop_index(op.f("ix_shifts_member_id_starts_at"), table_name="shifts")
    op.drop_index(op.f("ix_shifts_company_id_starts_at"), table_name="shifts")
    op.drop_index(op.f("ix_shifts_company_id_revision"), table_name="shifts")
    op.drop_table("shifts")
    op.drop_index(op.f("ix_announcement_reads_member_id_revision"), table_name="announcement_reads")
    op.drop_index(op.f("ix_announcement_reads_company_id"), table_name="announcement_reads")
    op.drop_table("announcement_reads")
    op.drop_index(op.f("ix_task_series_site_id"), table_name="task_series")
    op.drop_index(op.f("ix_task_series_next_expansion_at"), table_name="task_series")
    op.drop_index(op.f("ix_task_series_member_id"), table_name="task_series")
    op.drop_index(op.f("ix_task_series_company_id_revision"), table_name="task_series")
    op.drop_table("task_series")
    op.drop_index(op.f("ix_shift_series_site_id"), table_name="shift_series")
    op.drop_index(op.f("ix_shift_series_next_expansion_at"), table_name="shift_series")
    op.drop_index(op.f("ix_shift_series_member_id"), table_name="shift_series")
    op.drop_index(op.f("ix_shift_series_company_id_revision"), table_name="shift_series")
    op.drop_table("shift_series")
    op.drop_index(op.f("ix_proof_links_site_id"), table_name="proof_links")
    op.drop_index(op.f("ix_proof_links_creator_id"), table_name="proof_links")
    op.drop_index(op.f("ix_proof_links_company_id"), table_name="proof_links")
    op.drop_table("proof_links")
    op.drop_index(op.f("ix_invites_inviter_id"), table_name="invites")
    op.drop_index(op.f("ix_invites_email"), table_name="invites")
    op.drop_index(op.f("ix_invites_company_id"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_check_ins_site_id"), table_name="check_ins")
    op.drop_index(
        "ix_check_ins_open", table_name="check_ins", postgresql_where=sa.text("out_at IS NULL")
    )
    op.drop_index(op.f("ix_check_ins_member_id_out_at"), table_name="check_ins")
    op.drop_index(op.f("ix_check_ins_member_id_in_at"), table_name="check_ins")
    op.drop_index(
        "ix_check_ins_flagged", table_name="check_ins", postgresql_where=sa.text("flags <> '{}'")
    )
    op.drop_index(
        op.f("ix_check_ins_confirmed_by_id"),
        table_name="check_ins",
        postgresql_where=sa.text("confirmed_by_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_check_ins_company_id_revision"), table_name="check_ins")
    op.drop_index(op.f("ix_check_ins_company_id_in_at"), table_name="check_ins")
    op.drop_table("check_ins")
    op.drop_index(op.f("ix_auth_sessions_member_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("applied_operations")
    op.drop_index(op.f("ix_announcements_company_id_sent_at_id"), table_name="announcements")
    op.drop_index(op.f("ix_announcements_company_id_revision"), table_name="announcements")
    op.drop_index(op.f("ix_announcements_author_id"), table_name="announcements")
    op.drop_table("announcements")
    op.drop_index(op.f("ix_sites_company_id_revision"), table_name="sites")
    op.drop_table("sites")
    op.drop_index(
        "uq_orders_pending", table_name="orders", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(op.f("ix_orders_company_id"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(
        "uq_members_active_user", table_name="members", postgresql_where=sa.text("active")
    )
    op.drop_index(op.f("ix_members_user_id"), table_name="members")
    op.drop_index(op.f("ix_members_company_id_revision"), table_name="members")
    op.drop_table("members")
    op.drop_table("users")
    op.drop_index(op.f("ix_outbox_mails_next_attempt_at"), table_name="outbox_mails")
    op.drop_table("outbox_mails")
    op.drop_index(op.f("ix_email_codes_email"), table_name="email_codes")
    op.drop_table("email_codes")
    op.drop_table("companies")
