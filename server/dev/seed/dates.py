"""Dates and times relative to the moment of seeding."""

from datetime import date, datetime, timedelta

from staytale.core.clock import get_now


def get_date(days_from_today: int) -> date:
    return get_now().date() + timedelta(days=days_from_today)


def get_past_time(*, days: float = 0, hours: float = 0, minutes: float = 0) -> datetime:
    return get_now() - timedelta(days=days, hours=hours, minutes=minutes)
