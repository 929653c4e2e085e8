from dataclasses import dataclass, field
from datetime import datetime, timedelta
from math import radians
from random import Random
from zoneinfo import ZoneInfo

from dev.seed.directory import TIME_ZONE
from siteattest.companies.models import Company
from siteattest.database import Base
from siteattest.geography import EARTH_RADIUS_M
from siteattest.members.models import Member
from siteattest.schemas import LocationFix
from siteattest.sites.models import Site

HISTORY_DAY_COUNT = 62
METERS_PER_LATITUDE_DEGREE = radians(EARTH_RADIUS_M)


@dataclass
class SeedContext:
    now: datetime
    company: Company
    sites: dict[str, Site]
    members: dict[str, Member]
    photo_digests: dict[str, list[str]]
    rows: list[Base] = field(default_factory=list)
    random: Random = field(default_factory=lambda: Random(1))

    def get_time(self, minutes: float, days_ago: int = 0) -> datetime:
        """Return the local time `minutes` after the start of a day's shift.

        Today's shift began 90 to 120 minutes ago and every other day's begins at the same local
        time, so the demo shows work in progress at whatever hour it is seeded.
        """
        start = (self.now - timedelta(minutes=90)).astimezone(ZoneInfo(TIME_ZONE))
        start = start.replace(minute=start.minute // 30 * 30, second=0, microsecond=0)
        return start + timedelta(days=-days_ago, minutes=minutes)

    def build_fix(self, site: Site, distance_m: float | None = None) -> LocationFix:
        """Return a fix `distance_m` north of the pin, by default inside the fence."""
        if distance_m is None:
            distance_m = self.random.uniform(6, 45)
        return LocationFix(
            lat=site.lat + distance_m / METERS_PER_LATITUDE_DEGREE,
            lng=site.lng,
            accuracy_m=self.random.randint(6, 22),
            is_mocked=False,
        )
