"""Check fewer foreign keys per pushed item"""

from alembic import op

revision = "0002"
down_revision = "0001"

# A running server's writes lock their company first. Any other order can deadlock with them.
BLOCK_WRITES_SQL = "LOCK TABLE companies IN EXCLUSIVE MODE"


def create_foreign_key(
    table: str, columns: list[str], referent_table: str, referent_columns: list[str]
) -> None:
    op.create_foreign_key(
        op.f(f"fk_{table}_{columns[0]}"),
        table,
        referent_table,
        columns,
        referent_columns,
        ondelete="CASCADE",
        initially="DEFERRED",
        deferrable=True,
    )


def upgrade() -> None:
    op.execute(BLOCK_WRITES_SQL)
    op.drop_constraint(op.f("fk_applied_operations_member_id"), "applied_operations")
    op.drop_constraint(op.f("fk_tasks_company_id"), "tasks")
    op.drop_constraint(op.f("fk_tasks_site_id"), "tasks")
    op.create_unique_constraint(op.f("uq_sites_id_company_id"), "sites", ["id", "company_id"])
    create_foreign_key("tasks", ["site_id", "company_id"], "sites", ["id", "company_id"])


def downgrade() -> None:
    op.execute(BLOCK_WRITES_SQL)
    op.drop_constraint(op.f("fk_tasks_site_id"), "tasks")
    op.drop_constraint(op.f("uq_sites_id_company_id"), "sites")
    create_foreign_key("tasks", ["site_id"], "sites", ["id"])
    create_foreign_key("tasks", ["company_id"], "companies", ["id"])
    create_foreign_key("applied_operations", ["member_id"], "members", ["id"])
