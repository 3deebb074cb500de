"""Separates a table's rows of days from its month headings, notes and footer."""

from collections.abc import Sequence
from dataclasses import dataclass

from saff.core.timetable_import.date_cells import DateParts, parse_title
from saff.core.timetable_import.date_columns import (
    RowDate,
    find_date_columns,
    find_title_date,
)
from saff.core.timetable_import.errors import FileErrorCode, TimetableFileError
from saff.core.timetable_import.headers import Table, find_tables
from saff.core.timetable_import.sheets import (
    MAX_DATA_ROWS,
    Row,
    Sheet,
    create_row_limit_error,
)
from saff.core.timetable_import.time_cells import is_time_cell


@dataclass(frozen=True)
class DayRow:
    """A row for one day. `title` is the month heading directly above it."""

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


def find_day_tables(sheets: Sequence[Sheet]) -> list[DayTable]:
    """Return the tables that have dates and times, or raise what the first table lacks."""
    day_tables: list[DayTable] = []
    errors = []
    heading = None
    for sheet in sheets:
        for table in find_tables(sheet):
            try:
                day_rows, heading = _read_day_rows(table, heading)
                day_tables.append(DayTable(table, day_rows))
            except TimetableFileError as error:
                errors.append(error)
        heading = None
    if sum(len(day_table.day_rows) for day_table in day_tables) > MAX_DATA_ROWS:
        raise create_row_limit_error()
    if day_tables:
        return day_tables
    if errors:
        raise errors[0]
    raise TimetableFileError(
        FileErrorCode.NO_PRAYER_COLUMNS,
        "The file has no header row with prayer names (Fajr, Dhuhr, Asr, Maghrib, Isha).",
    )


def _read_day_rows(
    table: Table, heading: DateParts | None
) -> tuple[list[DayRow], DateParts | None]:
    """Return the rows of days, and the heading below them, which belongs to the next table."""
    indexes = [column.index for column in table.columns if column.prayer]
    time_counts = [
        sum(is_time_cell(row.get_cell(index)) for index in indexes) for row in table.rows
    ]
    timed_rows = [row for row, count in zip(table.rows, time_counts, strict=True) if count]
    if not timed_rows:
        raise TimetableFileError(FileErrorCode.NO_TIMES, "The prayer columns hold no times.")
    date_columns = find_date_columns(table, timed_rows)
    row_dates = [date_columns.read_date(row) for row in table.rows]
    last_dated_index = max(
        (index for index, value in enumerate(row_dates) if value.cell), default=0
    )
    full_row_count = max(time_counts)

    day_rows = []
    heading = heading or find_title_date(table)
    for index, row in enumerate(table.rows):
        # A footer such as "Jumu'ah, 1:30, 2:30" has some times, but no date.
        is_footer = index > last_dated_index and time_counts[index] * 2 <= full_row_count
        if row_dates[index].cell or (time_counts[index] and not is_footer):
            day_rows.append(DayRow(row, row_dates[index], heading))
            heading = None
        else:
            heading = next(filter(None, map(parse_title, row.cells)), heading)
    return day_rows, heading
