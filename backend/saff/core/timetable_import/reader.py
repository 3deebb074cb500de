"""Reads a timetable file into prayer times and row errors. Uses no database."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import date

from saff.core.enums import Prayer
from saff.core.timetable_import.dates import DateOptions, resolve_dates
from saff.core.timetable_import.day_rows import DayRow, DayTable, find_day_tables
from saff.core.timetable_import.errors import RowError, RowErrorCode
from saff.core.timetable_import.outliers import find_date_outliers, find_time_outliers
from saff.core.timetable_import.prayer_columns import PrayerColumn
from saff.core.timetable_import.sheets import MAX_DATA_ROWS, create_row_limit_error, read_sheets
from saff.core.timetable_import.table_reader import PrayerTime, ReadOptions, TableReader
from saff.core.timetable_import.time_cells import is_time_cell

_SAMPLE_COUNT = 3


@dataclass(frozen=True)
class TimeColumn:
    index: int
    header: str
    samples: Sequence[str]


@dataclass(frozen=True)
class Timetable:
    """`time_columns` and `prayer_columns` describe the file's first table."""

    prayer_times: Sequence[PrayerTime]
    row_errors: Sequence[RowError]
    time_columns: Sequence[TimeColumn]
    prayer_columns: Mapping[Prayer, PrayerColumn]
    assumed_dates: DateOptions
    has_weekday_mismatch: bool


@dataclass(frozen=True)
class _DatedRow:
    reader: TableReader
    index: int
    dates: Sequence[date]

    @property
    def day_row(self) -> DayRow:
        return self.reader.table.day_rows[self.index]

    def create_error(self, code: RowErrorCode) -> RowError:
        return self.reader.create_error(self.index, code, self.day_row.date.text)


def read_timetable(content: bytes, options: ReadOptions) -> Timetable:
    tables, table_errors = find_day_tables(read_sheets(content))
    # A table titled "Iqamah times" repeats the days of the start times, and replaces them.
    titled_tables = [table for table in tables if table.table.has_congregation_title]
    other_tables = [table for table in tables if not table.table.has_congregation_title]
    first_table = (titled_tables or other_tables)[0]
    first_reader = TableReader(first_table, options)
    rows, assumed_dates = _resolve_rows(titled_tables or other_tables, first_reader, options)
    if titled_tables and other_tables:
        dates = {row_date for row in rows for row_date in row.dates}
        other_rows, _ = _resolve_rows(other_tables, first_reader, options)
        rows += [row for row in other_rows if not (row.dates and dates.issuperset(row.dates))]
    if sum(len(row.dates) for row in rows) > MAX_DATA_ROWS:
        raise create_row_limit_error()

    results = _read_rows(rows)
    row_errors = [result for result in results if isinstance(result, RowError)]
    return Timetable(
        prayer_times=[result for result in results if isinstance(result, PrayerTime)],
        row_errors=list(dict.fromkeys([*table_errors, *row_errors])),
        time_columns=_list_time_columns(first_table),
        prayer_columns=first_reader.daily_columns,
        assumed_dates=assumed_dates,
        has_weekday_mismatch=_has_weekday_mismatch(rows),
    )


def _resolve_rows(
    tables: Sequence[DayTable], first_reader: TableReader, options: ReadOptions
) -> tuple[list[_DatedRow], DateOptions]:
    resolved = resolve_dates([row for table in tables for row in table.day_rows], options.dates)
    row_dates = iter(resolved.dates)
    readers = [TableReader(table, options, first_reader) for table in tables]
    rows = [
        _DatedRow(reader, index, next(row_dates))
        for reader in readers
        for index in range(len(reader.table.day_rows))
    ]
    return rows, resolved.assumed


def _read_rows(rows: Sequence[_DatedRow]) -> list[PrayerTime | RowError]:
    date_outliers = find_date_outliers([row.dates for row in rows])
    seen_dates = set()
    readings: list[tuple[_DatedRow, Sequence[PrayerTime | RowError]]] = []
    for position, row in enumerate(rows):
        if not row.dates or position in date_outliers:
            code = RowErrorCode.UNEXPECTED_DATE if row.dates else RowErrorCode.INVALID_DATE
            readings.append((row, [row.create_error(code)]))
            continue
        for row_date in row.dates:
            if row_date in seen_dates:
                readings.append((row, [row.create_error(RowErrorCode.DUPLICATE_DATE)]))
            else:
                readings.append((row, row.reader.read_row(row.index, row_date)))
            seen_dates.add(row_date)

    outliers = find_time_outliers(
        result for _, results in readings for result in results if isinstance(result, PrayerTime)
    )
    return [
        result for row, results in readings for result in _replace_outliers(row, results, outliers)
    ]


def _replace_outliers(
    row: _DatedRow, results: Sequence[PrayerTime | RowError], outliers: set[PrayerTime]
) -> Iterator[PrayerTime | RowError]:
    """Replace an outlier by its error. With several, the row's cells have shifted."""
    if len(outliers.intersection(results)) > 1:
        yield row.create_error(RowErrorCode.UNALIGNED_ROW)
        return
    for result in results:
        if isinstance(result, PrayerTime) and result in outliers:
            yield row.reader.create_outlier_error(row.index, result)
        else:
            yield result


def _has_weekday_mismatch(rows: Sequence[_DatedRow]) -> bool:
    matches = [
        row.dates[0].weekday() == row.day_row.date.weekday
        for row in rows
        if row.dates and row.day_row.date.weekday is not None
    ]
    return matches.count(False) > matches.count(True)


def _list_time_columns(table: DayTable) -> list[TimeColumn]:
    time_columns = []
    rows = table.rows
    for column in table.table.columns:
        samples = [cell for row in rows if (cell := row.get_cell(column.index))][:_SAMPLE_COUNT]
        if samples and (column.prayer or any(map(is_time_cell, samples))):
            time_columns.append(TimeColumn(column.index, column.header, samples))
    return time_columns
