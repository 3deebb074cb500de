"""Conversions between a mosque's wall clock and UTC instants."""

from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from zoneinfo import ZoneInfo, available_timezones

from dateutil.relativedelta import relativedelta

from saff.core.enums import Prayer
from saff.core.errors import FieldError, FieldErrorReason

NIGHT_PRAYERS = (Prayer.ISHA, Prayer.TARAWEEH)
NIGHT_END = time(4, 0)
SCHEDULING_RANGE = relativedelta(years=2)


@cache
def get_timezone_names() -> frozenset[str]:
    return frozenset(available_timezones() - {"localtime", "Factory"})


def get_utc_offset_minutes(local: datetime) -> int:
    return (local.utcoffset() or timedelta()) // timedelta(minutes=1)


def get_zone_label(local: datetime) -> str:
    """Return the zone's abbreviation ("CET"), or its offset ("UTC+03") if it has none."""
    name = local.tzname() or ""
    return name if name.isalpha() else f"UTC{name}"


def get_end_of_day(day: date, zone: ZoneInfo) -> datetime:
    return datetime.combine(day + timedelta(days=1), time(), zone).astimezone(UTC)


def compute_start(prayer: Prayer, day: date, local_time: time, zone: ZoneInfo) -> datetime:
    """Return the UTC instant of a timetable entry. A repeated local time is the first one."""
    if prayer in NIGHT_PRAYERS and local_time < NIGHT_END:
        day += timedelta(days=1)
    return datetime.combine(day, local_time, zone).astimezone(UTC)


def require_within_scheduling_range(day: date, today: date) -> None:
    if day > today + SCHEDULING_RANGE:
        raise FieldError(
            "date", FieldErrorReason.TOO_FAR_AHEAD, f"date {day} is more than two years ahead."
        )


def compute_future_start(
    prayer: Prayer, day: date, local_time: time, zone: ZoneInfo, now: datetime
) -> datetime:
    """Like `compute_start`, but raise `FieldError` for a time that cannot be scheduled."""
    today = now.astimezone(zone).date()
    require_within_scheduling_range(day, today)
    starts_at = compute_start(prayer, day, local_time, zone)
    if starts_at <= now:
        field = "date" if day < today else "localTime"
        raise FieldError(field, FieldErrorReason.IN_PAST, f"{day} {local_time} is in the past.")
    if starts_at.astimezone(zone).time() != local_time:
        raise FieldError(
            "localTime",
            FieldErrorReason.NONEXISTENT_TIME,
            f"Daylight saving skips {day} {local_time} in {zone.key}.",
        )
    return starts_at
