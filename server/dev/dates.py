"""Dates and times relative to now, for demo data, tests and benchmarks."""

from datetime import date, datetime, timedelta

from staytale.core.clock import get_now


def get_date(days_from_today: float) -> date:
    return (get_now() + timedelta(days=days_from_today)).date()


def get_past_time(*, days: float = 0, hours: float = 0, minutes: float = 0) -> datetime:
    return get_now() - timedelta(days=days, hours=hours, minutes=minutes)
