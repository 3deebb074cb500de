"""Plausible congregation times for a sample mosque, from the position of the sun."""

import math
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from dev.sample_mosques import HOME_MOSQUE, NIGHT_PRAYER_MOSQUE, SampleMosque
from saff.core.enums import Prayer

FRIDAY = 4
QUARTER_HOUR = timedelta(minutes=15)


class SampleTime(NamedTuple):
    prayer: Prayer
    local_time: time
    note: str = ""


def compute_half_day(lat: float, day: date) -> timedelta:
    """Approximate the time from solar noon to sunset."""
    declination = math.radians(-23.44) * math.cos(math.tau * (day.timetuple().tm_yday + 10) / 365)
    hour_angle = math.acos(-math.tan(math.radians(lat)) * math.tan(declination))
    return timedelta(days=hour_angle / math.tau)


def round_to_quarter_hour(local: datetime) -> time:
    return time(local.hour, local.minute // 15 * 15)


def list_sample_times(mosque: SampleMosque, day: date) -> list[SampleTime]:
    solar_noon = datetime.combine(day, time(12), UTC) - timedelta(days=mosque.lng / 360)
    noon = solar_noon.astimezone(ZoneInfo(mosque.timezone))
    half_day = compute_half_day(mosque.lat, day)
    maghrib = noon + half_day + QUARTER_HOUR
    isha = max(maghrib + timedelta(minutes=75), noon.replace(hour=19, minute=30))
    times = [
        SampleTime(Prayer.FAJR, round_to_quarter_hour(noon - half_day - timedelta(hours=1))),
        SampleTime(Prayer.ASR, round_to_quarter_hour(noon + half_day * 0.6 + 2 * QUARTER_HOUR)),
        SampleTime(Prayer.MAGHRIB, time(maghrib.hour, maghrib.minute)),
        SampleTime(Prayer.ISHA, round_to_quarter_hour(isha)),
    ]
    if day.weekday() == FRIDAY:
        first_time, second_time = mosque.jumuah_times
        times.append(SampleTime(Prayer.JUMUAH, first_time, "English khutbah"))
        times.append(SampleTime(Prayer.JUMUAH, second_time, "Arabic khutbah"))
    else:
        times.append(SampleTime(Prayer.DHUHR, time(13, 30)))
    if mosque is HOME_MOSQUE:
        late_time = round_to_quarter_hour(isha + timedelta(hours=1))
        times.append(SampleTime(Prayer.ISHA, late_time, "Second congregation"))
    if mosque is NIGHT_PRAYER_MOSQUE:
        times.append(SampleTime(Prayer.OTHER, time(0, 0), "Qiyam al-Layl"))
    return times
