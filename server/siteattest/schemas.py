"""The base class and the constrained field types of request and response bodies."""

from datetime import UTC, date, datetime
from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

# The omitted names are files in a zone directory, but not IANA zones that a phone supports.
TIME_ZONES = frozenset(available_timezones() - {"Factory", "localtime"})


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def constrain_text(max_length: int, min_length: int = 1) -> StringConstraints:
    """Trimmed text without NUL, which PostgreSQL cannot store."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def require_known_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("time_zone must be an IANA time zone name")
    return time_zone


Language = Literal["en", "es"]
Name = Annotated[str, constrain_text(100)]
Reason = Annotated[str, constrain_text(300)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
TimeZone = Annotated[str, AfterValidator(require_known_time_zone)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
# The lower bound admits a phone whose clock was reset to the Unix epoch.
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1969, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)),
]
LocalDate = Annotated[date, Field(ge=date(1969, 1, 1), lt=date(2100, 1, 1))]


class LocationFix(Schema):
    lat: Latitude
    lng: Longitude
    accuracy_m: float = Field(ge=0, le=40_000_000)
    is_mocked: bool
