"""Reads the prayer times in the rows of one table."""

from calendar import FRIDAY, SATURDAY
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, time

from saff.core.enums import Prayer
from saff.core.timetable_import import vocabulary
from saff.core.timetable_import.dates import DateOptions
from saff.core.timetable_import.day_rows import DayTable
from saff.core.timetable_import.errors import RowError, RowErrorCode, TimeCellError
from saff.core.timetable_import.headers import Column
from saff.core.timetable_import.labels import HEADER_PRAYER_COUNT
from saff.core.timetable_import.prayer_columns import (
    DAILY_PRAYERS,
    PrayerColumn,
    choose_daily_columns,
    choose_jumuah_columns,
)
from saff.core.timetable_import.time_cells import MINUTES_PER_DAY, count_clock_times, is_time_cell


@dataclass(frozen=True)
class ReadOptions:
    """`column_indexes` overrides the recognized columns; None leaves a prayer out."""

    dates: DateOptions = field(default_factory=DateOptions)
    column_indexes: Mapping[Prayer, int | None] = field(default_factory=dict)
    added_minutes: Mapping[Prayer, int] = field(default_factory=dict)
    jumuah_times: Sequence[time] = ()


@dataclass(frozen=True)
class PrayerTime:
    date: date
    prayer: Prayer
    local_time: time


class TableReader:
    def __init__(self, table: DayTable, options: ReadOptions, first: "TableReader | None" = None):
        """`first` reads the file's first table, to which the column indexes in `options` refer."""
        self.first = first or self
        self.table = table
        self.options = options
        columns, rows = table.table.columns, table.rows
        choices = {
            prayer: _find_same_column(columns, self.first.table.table.columns, index)
            for prayer, index in options.column_indexes.items()
        }
        weekend_columns = [column for column in columns if column.words & vocabulary.WEEKEND_WORDS]
        other_columns = [column for column in columns if column not in weekend_columns]
        self.daily_columns = choose_daily_columns(other_columns, rows, choices)
        self.weekend_columns = choose_daily_columns(weekend_columns, rows, {})
        self.jumuah_columns = choose_jumuah_columns(columns, rows)

    def read_row(self, row_index: int, row_date: date) -> list[PrayerTime | RowError]:
        """Return the row's times and errors. On a Friday, any Jumu'ah times replace Dhuhr."""
        results: list[PrayerTime | RowError] = []
        for prayer in DAILY_PRAYERS:
            is_friday_dhuhr = prayer is Prayer.DHUHR and row_date.weekday() == FRIDAY
            if is_friday_dhuhr and (jumuah_results := self._read_jumuah(row_index, row_date)):
                results += jumuah_results
            elif prayer in self.daily_columns:
                results += self._read_daily_prayer(row_index, row_date, prayer, is_friday_dhuhr)
            elif prayer in self.first.daily_columns:
                results.append(self.create_error(row_index, RowErrorCode.MISSING_TIME, "", prayer))
        return results

    def create_error(
        self, row_index: int, code: RowErrorCode, value: str, prayer: Prayer | None = None
    ) -> RowError:
        row_number = self.table.day_rows[row_index].row.number
        return RowError(self.table.table.sheet_name, row_number, code, value, prayer)

    def create_outlier_error(self, row_index: int, outlier: PrayerTime) -> RowError:
        prayer = outlier.prayer
        column = self._get_column(row_index, outlier.date, prayer)
        return self._create_cell_error(row_index, RowErrorCode.IMPLAUSIBLE_TIME, column, prayer)

    def _get_column(self, row_index: int, row_date: date, prayer: Prayer) -> PrayerColumn:
        weekend_column = (
            self.weekend_columns.get(prayer) if row_date.weekday() >= SATURDAY else None
        )
        if weekend_column and is_time_cell(weekend_column.cells.values[row_index]):
            return weekend_column
        return self.daily_columns[prayer]

    def _read_daily_prayer(
        self, row_index: int, row_date: date, prayer: Prayer, is_friday_dhuhr: bool
    ) -> Sequence[PrayerTime | RowError]:
        column = self._get_column(row_index, row_date, prayer)
        try:
            times = column.parse_row(row_index, prayer)
        except TimeCellError as error:
            return [self._create_cell_error(row_index, error.code, column, prayer)]
        if len(times) == 1 or (len(times) == 2 and self._has_time_pairs(row_index)):
            minutes = max(times) + self.options.added_minutes.get(prayer, 0)
            return [PrayerTime(row_date, prayer, _create_time(minutes))]
        if is_friday_dhuhr:
            return _list_jumuah_times(row_date, [_create_time(minutes) for minutes in times])
        return [self._create_cell_error(row_index, RowErrorCode.MULTIPLE_TIMES, column, prayer)]

    def _has_time_pairs(self, row_index: int) -> bool:
        """Return whether the row's cells each hold a start time and a congregation time."""
        cells = [column.cells.values[row_index] for column in self.daily_columns.values()]
        return sum(count_clock_times(cell) == 2 for cell in cells) >= HEADER_PRAYER_COUNT

    def _read_jumuah(self, row_index: int, row_date: date) -> Sequence[PrayerTime | RowError]:
        if self.options.jumuah_times:
            return _list_jumuah_times(row_date, self.options.jumuah_times)
        times: list[time] = []
        errors = []
        for column in self.jumuah_columns:
            try:
                times += map(_create_time, column.parse_row(row_index, Prayer.JUMUAH))
            except TimeCellError as error:
                if error.code is not RowErrorCode.MISSING_TIME:
                    errors.append(
                        self._create_cell_error(row_index, error.code, column, Prayer.JUMUAH)
                    )
        # Without the unread time, another one could be taken as its correction.
        return errors or _list_jumuah_times(row_date, times)

    def _create_cell_error(
        self, row_index: int, code: RowErrorCode, column: PrayerColumn, prayer: Prayer
    ) -> RowError:
        return self.create_error(row_index, code, column.cells.values[row_index], prayer)


def _list_jumuah_times(row_date: date, times: Sequence[time]) -> list[PrayerTime]:
    return [PrayerTime(row_date, Prayer.JUMUAH, value) for value in sorted(set(times))]


def _find_same_column(
    columns: Sequence[Column], first_columns: Sequence[Column], index: int | None
) -> Column | None:
    """Return the column that has the header of `first_columns[index]`, nearest to `index`."""
    if index is None or index >= len(first_columns):
        return None
    matches = [column for column in columns if column.header == first_columns[index].header]
    return min(matches, key=lambda column: abs(column.index - index), default=None)


def _create_time(minutes: int) -> time:
    return time(*divmod(minutes % MINUTES_PER_DAY, 60))
