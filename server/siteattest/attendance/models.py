from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.dialects.postgresql import JSONB, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from siteattest.database import Audience, CompanyModel, build_foreign_key


class CheckIn(CompanyModel, kw_only=True):
    __tablename__ = "check_ins"
    __table_args__ = (
        Index(None, "company_id", "revision"),
        Index(None, "company_id", "in_at"),
        Index(None, "member_id", "in_at"),
        Index(None, "member_id", "out_at"),
        Index("ix_check_ins_open", "company_id", postgresql_where=text("out_at IS NULL")),
        Index(
            "ix_check_ins_flagged", "company_id", "in_at", postgresql_where=text("flags <> '{}'")
        ),
        Index(None, "confirmed_by_id", postgresql_where=text("confirmed_by_id IS NOT NULL")),
        CheckConstraint("out_at >= in_at", name="duration"),
        # Unlike a partial unique index it can be deferred, until a push has ordered its check-ins.
        ExcludeConstraint(
            ("member_id", "="),
            name="ex_check_ins_one_open",
            using="btree",
            where=text("out_at IS NULL"),
            deferrable=True,
            initially="DEFERRED",
        ),
    )

    member_id: Mapped[UUID] = mapped_column(build_foreign_key("members.id"))
    site_id: Mapped[UUID] = mapped_column(build_foreign_key("sites.id"), index=True)
    # The times that count for hours. `out_at` is null while the check-in is open.
    in_at: Mapped[datetime]
    out_at: Mapped[datetime | None] = mapped_column(default=None)
    # The phone's claims, which never change, beside the server's own times. Null without a tap.
    claimed_in_at: Mapped[datetime | None] = mapped_column(default=None)
    claimed_out_at: Mapped[datetime | None] = mapped_column(default=None)
    received_at: Mapped[datetime | None] = mapped_column(default=None)
    out_received_at: Mapped[datetime | None] = mapped_column(default=None)
    lat: Mapped[float | None] = mapped_column(default=None)
    lng: Mapped[float | None] = mapped_column(default=None)
    accuracy_m: Mapped[float | None] = mapped_column(default=None)
    distance_m: Mapped[int | None] = mapped_column(default=None)
    out_lat: Mapped[float | None] = mapped_column(default=None)
    out_lng: Mapped[float | None] = mapped_column(default=None)
    out_accuracy_m: Mapped[float | None] = mapped_column(default=None)
    out_distance_m: Mapped[int | None] = mapped_column(default=None)
    # `CheckInFlag` values.
    flags: Mapped[list[str]] = mapped_column(default_factory=list)
    # The `LocationFlag` values of the check-out's fix.
    out_flags: Mapped[list[str]] = mapped_column(default_factory=list)
    # The Manager or Owner who vouches for the current times.
    confirmed_by_id: Mapped[UUID | None] = mapped_column(
        build_foreign_key("members.id"), default=None
    )
    # `HistoryEntry` values, oldest first.
    history: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default_factory=list)

    def get_audience(self) -> Audience:
        return Audience(member_ids={self.member_id}, reviewer_site_ids={self.site_id})

    def get_reviewers(self) -> Audience:
        return Audience(reviewer_site_ids={self.site_id})


class ShiftAlert(CompanyModel, kw_only=True):
    """A shift that had no check-in 30 minutes after its start."""

    __tablename__ = "shift_alerts"
    __table_args__ = (
        Index(None, "company_id", "revision"),
        Index("ix_shift_alerts_open", "company_id", postgresql_where=text("resolved_at IS NULL")),
    )

    shift_id: Mapped[UUID] = mapped_column(build_foreign_key("shifts.id"), unique=True)
    member_id: Mapped[UUID] = mapped_column(build_foreign_key("members.id"), index=True)
    site_id: Mapped[UUID] = mapped_column(build_foreign_key("sites.id"), index=True)
    starts_at: Mapped[datetime]
    # When any phone of the member last synced. Null when none is signed in.
    phone_synced_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None] = mapped_column(default=None)

    def get_audience(self) -> Audience:
        return Audience(reviewer_site_ids={self.site_id})
