from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from siteattest.database import CompanyModel, build_foreign_key

Role = Literal["owner", "manager", "supervisor", "staff"]


class Member(CompanyModel, kw_only=True):
    __tablename__ = "members"
    __table_args__ = (
        Index(None, "company_id", "revision"),
        Index(None, "user_id"),
        Index("uq_members_active_user", "user_id", unique=True, postgresql_where=text("active")),
    )

    # Null after the account is deleted; the member remains for the company's work records.
    user_id: Mapped[UUID | None] = mapped_column(build_foreign_key("users.id", "SET NULL"))
    name: Mapped[str]
    role: Mapped[Role] = mapped_column(Text)
    # An Owner has every site, whatever this list holds.
    site_ids: Mapped[list[UUID]] = mapped_column(default_factory=list)
    former_site_ids: Mapped[list[UUID]] = mapped_column(default_factory=list)
    active: Mapped[bool] = mapped_column(default=True)
    deactivated_at: Mapped[datetime | None] = mapped_column(default=None)
    # Incrementing it makes the member's phones replace their cache with a snapshot.
    scope_version: Mapped[int] = mapped_column(default=0)

    def has_site(self, site_id: UUID) -> bool:
        return self.role == "owner" or site_id in self.site_ids

    def set_site_ids(self, site_ids: set[UUID]) -> None:
        if site_ids == set(self.site_ids):
            return
        self.former_site_ids = sorted({*self.former_site_ids, *self.site_ids} - site_ids)
        self.site_ids = sorted(site_ids)
        self.scope_version += 1
