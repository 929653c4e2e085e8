from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from siteattest.database import EditableModel


class Site(EditableModel, kw_only=True):
    __tablename__ = "sites"
    __table_args__ = (
        Index(None, "company_id", "revision"),
        # The target of a task's foreign key.
        UniqueConstraint("id", "company_id"),
        CheckConstraint("radius_m BETWEEN 50 AND 1000", name="radius_m"),
    )

    name: Mapped[str]
    address_text: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int]
    time_zone: Mapped[str]
    archived: Mapped[bool] = mapped_column(default=False)
