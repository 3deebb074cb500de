"""Finds values that contradict their neighbors, which are typing mistakes or shifted cells."""

from collections.abc import Iterable, Sequence
from datetime import date, time, timedelta

from saff.core.timetable_import.table_reader import PrayerTime
from saff.core.timetable_import.time_cells import MINUTES_PER_DAY

_NEIGHBOR_OFFSETS = [timedelta(days=days) for days in (-2, -1, 1, 2)]
_MAX_NEIGHBOR_SPREAD_MINUTES = 30
# More than a clock change and a timetable change on the same day.
_MAX_STEP_MINUTES = 120


def find_date_outliers(row_dates: Sequence[Sequence[date]]) -> set[int]:
    """Return the index of each row that has another date instead of the one missing there."""
    all_dates = {value for dates in row_dates for value in dates}
    outliers = set()
    for index in range(1, len(row_dates) - 1):
        above, dates, below = row_dates[index - 1 : index + 2]
        if above and below and below[0] - above[-1] == timedelta(days=2):
            is_missing = above[-1] + timedelta(days=1) not in all_dates
            if is_missing and dates not in (above, below):
                outliers.add(index)
    return outliers


def find_time_outliers(prayer_times: Iterable[PrayerTime]) -> set[PrayerTime]:
    """Return each time that is hours away from the time on which the days around it agree."""
    entries = {(entry.prayer, entry.date): entry for entry in prayer_times}
    outliers = set()
    for entry in entries.values():
        keys = [(entry.prayer, entry.date + offset) for offset in _NEIGHBOR_OFFSETS]
        times = [entries[key].local_time for key in keys if key in entries]
        if (
            len(times) >= 2
            and _measure_minutes(times[0], entry.local_time) > _MAX_STEP_MINUTES
            and all(_measure_minutes(times[0], t) <= _MAX_NEIGHBOR_SPREAD_MINUTES for t in times)
        ):
            outliers.add(entry)
    return outliers


def _measure_minutes(first: time, second: time) -> int:
    """Return the distance between two times of day, across midnight if that is shorter."""
    minutes = abs((first.hour - second.hour) * 60 + first.minute - second.minute)
    return min(minutes, MINUTES_PER_DAY - minutes)
