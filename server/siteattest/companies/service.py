from datetime import timedelta

from siteattest.clock import get_now
from siteattest.companies.models import Company

TRIAL_DURATION = timedelta(days=7)
TRIAL_SEAT_LIMIT = 30


def build_trial_company(name: str, time_zone: str) -> Company:
    trial_ends_at = get_now() + TRIAL_DURATION
    return Company(
        name=name,
        time_zone=time_zone,
        trial_ends_at=trial_ends_at,
        expires_at=trial_ends_at,
        seat_limit=TRIAL_SEAT_LIMIT,
    )
