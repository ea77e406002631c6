"""The current time, and the current date as the caller sees it."""

from datetime import UTC, date, datetime
from functools import cache
from zoneinfo import ZoneInfo, available_timezones

from flask import request

TIME_ZONE_HEADER = "X-Time-Zone"

list_time_zones = cache(available_timezones)


def get_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime) -> date:
    """Return the date in the request's IANA zone; UTC if the zone is absent or unknown."""
    zone_name = request.headers.get(TIME_ZONE_HEADER, "UTC")
    zone = ZoneInfo(zone_name) if zone_name in list_time_zones() else UTC
    return instant.astimezone(zone).date()


def get_today() -> date:
    return get_local_date(get_now())
