from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from siteattest.clock import get_now
from tests.factories import TIME_ZONE


def get_time_ago(**duration):
    return get_now() - timedelta(**duration)


def parse_site_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo(TIME_ZONE))
