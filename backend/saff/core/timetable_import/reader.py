"""Reads a timetable file into prayer times and row errors. Uses no database."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from saff.core.enums import Prayer
from saff.core.timetable_import.dates import DateOptions, resolve_dates
from saff.core.timetable_import.day_rows import DayTable, find_day_tables
from saff.core.timetable_import.errors import RowError, RowErrorCode
from saff.core.timetable_import.prayer_columns import (
    PrayerColumn,
)
from saff.core.timetable_import.sheets import read_sheets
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


def read_timetable(content: bytes, options: ReadOptions) -> Timetable:
    tables = find_day_tables(read_sheets(content))
    day_rows = [day_row for table in tables for day_row in table.day_rows]
    resolved = resolve_dates(
        [day_row.date for day_row in day_rows],
        [day_row.title for day_row in day_rows],
        options.dates,
    )
    readers = [TableReader(table, tables[0].table.columns, options) for table in tables]

    results: list[PrayerTime | RowError] = []
    dates = iter(resolved.dates)
    seen_dates = set()
    for reader in readers:
        for row_index, day_row in enumerate(reader.table.day_rows):
            row_date = next(dates)
            if row_date and row_date not in seen_dates:
                seen_dates.add(row_date)
                results.extend(reader.read_row(row_index, row_date))
            else:
                code = RowErrorCode.DUPLICATE_DATE if row_date else RowErrorCode.INVALID_DATE
                results.append(reader.create_error(row_index, code, day_row.date.text))

    weekday_matches = [
        row_date.weekday() == day_row.date.weekday
        for day_row, row_date in zip(day_rows, resolved.dates, strict=True)
        if row_date and day_row.date.weekday is not None
    ]
    return Timetable(
        prayer_times=[result for result in results if isinstance(result, PrayerTime)],
        row_errors=[result for result in results if isinstance(result, RowError)],
        time_columns=_list_time_columns(tables[0]),
        prayer_columns=readers[0].daily_columns,
        assumed_dates=resolved.assumed,
        has_weekday_mismatch=weekday_matches.count(False) > weekday_matches.count(True),
    )


def _list_time_columns(table: DayTable) -> list[TimeColumn]:
    time_columns = []
    rows = table.rows
    for column in table.table.columns:
        samples = [cell for row in rows if (cell := row.get_cell(column.index))][:_SAMPLE_COUNT]
        if samples and (column.prayer or any(map(is_time_cell, samples))):
            time_columns.append(TimeColumn(column.index, column.header, samples))
    return time_columns
