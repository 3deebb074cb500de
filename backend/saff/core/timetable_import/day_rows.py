"""Separates a table's rows of days from its month headings, notes and footer."""

from collections.abc import Sequence
from dataclasses import dataclass

from saff.core.timetable_import.date_cells import DateParts, parse_date_cell, parse_title
from saff.core.timetable_import.date_columns import (
    RowDate,
    find_date_columns,
    find_title_date,
)
from saff.core.timetable_import.errors import (
    FileErrorCode,
    RowError,
    RowErrorCode,
    TimetableFileError,
)
from saff.core.timetable_import.labels import HEADER_PRAYER_COUNT
from saff.core.timetable_import.sheets import MAX_DATA_ROWS, Row, Sheet, create_row_limit_error
from saff.core.timetable_import.tables import Table, find_tables
from saff.core.timetable_import.time_cells import count_clock_times, is_time_cell


@dataclass(frozen=True)
class DayRow:
    """A row for one day or a range of days. `title` is the month heading directly above it."""

    row: Row
    date: RowDate
    title: DateParts | None


@dataclass(frozen=True)
class DayTable:
    table: Table
    day_rows: Sequence[DayRow]

    @property
    def rows(self) -> list[Row]:
        return [day_row.row for day_row in self.day_rows]


def find_day_tables(sheets: Sequence[Sheet]) -> tuple[list[DayTable], list[RowError]]:
    """Return the tables that have dates and times, and an error for any times left out.

    Without such a table, raise what the first table lacks.
    """
    day_tables: list[DayTable] = []
    row_errors = []
    file_errors = []
    for table in find_tables(sheets):
        row_errors += [
            RowError(table.sheet_name, row.number, RowErrorCode.UNALIGNED_ROW, row.cells[0])
            for row in table.rows
            if _is_unsplit(row)
        ]
        try:
            day_tables.append(DayTable(table, _read_day_rows(table)))
        except TimetableFileError as error:
            file_errors.append(error)
            if error.file_error is not FileErrorCode.NO_TIMES:
                number = table.rows[0].number
                row_errors.append(
                    RowError(table.sheet_name, number, RowErrorCode.UNDATED_TABLE, "")
                )
        if sum(len(day_table.day_rows) for day_table in day_tables) > MAX_DATA_ROWS:
            raise create_row_limit_error()
    if day_tables:
        return day_tables, row_errors
    if file_errors:
        raise file_errors[0]
    raise TimetableFileError(
        FileErrorCode.NO_PRAYER_COLUMNS,
        "The file has no header row with prayer names (Fajr, Dhuhr, Asr, Maghrib, Isha).",
    )


def _is_unsplit(row: Row) -> bool:
    """Return whether all of a day's times are in the row's first cell."""
    time_count = 0 if any(row.cells[1:]) else count_clock_times(row.cells[0])
    return time_count > HEADER_PRAYER_COUNT or bool(time_count and parse_date_cell(row.cells[0]))


def _read_day_rows(table: Table) -> list[DayRow]:
    rows = [row for row in table.rows if not _is_unsplit(row)]
    indexes = [column.index for column in table.columns if column.prayer]
    time_counts = [sum(is_time_cell(row.get_cell(index)) for index in indexes) for row in rows]
    timed_rows = [row for row, count in zip(rows, time_counts, strict=True) if count]
    if not timed_rows:
        raise TimetableFileError(FileErrorCode.NO_TIMES, "The prayer columns hold no times.")
    date_columns = find_date_columns(table, timed_rows)
    row_dates = [date_columns.read_date(row) for row in rows]
    last_dated_index = max(
        (index for index, value in enumerate(row_dates) if value.cell), default=0
    )
    full_row_count = max(time_counts)

    day_rows = []
    heading = find_title_date(table)
    for index, row in enumerate(rows):
        # A footer such as "Jumu'ah, 1:30, 2:30" has some times, but no date.
        is_footer = index > last_dated_index and time_counts[index] * 2 <= full_row_count
        if row_dates[index].cell or (time_counts[index] and not is_footer):
            day_rows.append(DayRow(row, row_dates[index], heading))
            heading = None
        else:
            heading = next(filter(None, map(parse_title, row.cells)), heading)
    return day_rows
