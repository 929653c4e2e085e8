from dataclasses import dataclass
from math import asin, cos, radians, sin, sqrt
from typing import Literal, Protocol

from siteattest.schemas import LocationFix

EARTH_RADIUS_M = 6_371_000
MAX_TRUSTED_ACCURACY_M = 300

LocationFlag = Literal["noLocation", "outsideFence", "lowAccuracy", "mockLocation"]


class Point(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


@dataclass(frozen=True)
class FenceResult:
    distance_m: int | None
    flags: list[LocationFlag]


def calculate_distance_meters(start: Point, end: Point) -> float:
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat))
        * cos(radians(end.lat))
        * sin(radians(end.lng - start.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)))


def evaluate_fence(fix: LocationFix | None, center: Point, radius_m: int) -> FenceResult:
    """A fix is on site exactly when the result has no flags."""
    if fix is None:
        return FenceResult(distance_m=None, flags=["noLocation"])
    distance_m = round(calculate_distance_meters(fix, center))
    flags: list[LocationFlag] = []
    if distance_m > radius_m + fix.accuracy_m:
        flags.append("outsideFence")
    if fix.accuracy_m > MAX_TRUSTED_ACCURACY_M:
        flags.append("lowAccuracy")
    if fix.is_mocked:
        flags.append("mockLocation")
    return FenceResult(distance_m=distance_m, flags=flags)
