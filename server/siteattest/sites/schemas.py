from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from siteattest.schemas import Latitude, Longitude, Name, Schema, TimeZone, constrain_text

AddressText = Annotated[str, constrain_text(200, min_length=0)]
RadiusM = Annotated[int, Field(ge=50, le=1000)]
MemberIds = Annotated[list[UUID], Field(default_factory=list, max_length=1000)]


class SiteRow(Schema):
    id: UUID
    name: str
    address_text: str
    lat: float
    lng: float
    radius_m: int
    time_zone: str
    archived: bool
    updated_at: datetime


class NewSite(Schema):
    name: Name
    address_text: AddressText
    lat: Latitude
    lng: Longitude
    radius_m: RadiusM
    time_zone: TimeZone
    member_ids: MemberIds


class SiteChanges(Schema):
    name: Name | None = None
    address_text: AddressText | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    radius_m: RadiusM | None = None
    time_zone: TimeZone | None = None
    archived: bool | None = None
    added_member_ids: MemberIds
    removed_member_ids: MemberIds
