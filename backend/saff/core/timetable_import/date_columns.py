"""Finds the columns that hold a table's dates, and the date that each row states."""

import re
from calendar import monthrange
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import TypeVar

from saff.core.timetable_import import vocabulary
from saff.core.timetable_import.date_cells import (
    GREGORIAN_YEARS,
    DateCell,
    DateParts,
    is_hijri_date,
    parse_date_cell,
    parse_month,
    parse_title,
)
from saff.core.timetable_import.date_ranges import has_dashed_dates, parse_date_range
from saff.core.timetable_import.errors import FileErrorCode, TimetableFileError
from saff.core.timetable_import.headers import Column
from saff.core.timetable_import.sheets import Row
from saff.core.timetable_import.tables import Table
from saff.core.timetable_import.time_cells import count_clock_times

_T = TypeVar("_T")

_SAMPLE_ROW_COUNT = 40
_MAX_HIJRI_MONTH_DAYS = 30
_DOTTED_TIME = re.compile(r"\d{1,2}[.,]\d{1,2}")


@dataclass(frozen=True)
class RowDate:
    """What a row says about its date. `context` comes from its month and year columns.

    For a range of days, `cell` is the first day and `last_cell` the last.
    """

    text: str
    cell: DateCell | None
    last_cell: DateCell | None
    context: DateParts
    weekday: int | None


@dataclass(frozen=True)
class CellParser:
    """Parses the cells of a date column by what the whole column shows about their form."""

    has_weekday_prefix: bool
    has_dashed_dates: bool

    @classmethod
    def create(cls, cells: Sequence[str], is_month_known: bool) -> "CellParser":
        prefixes = [re.split(r"[\d\s.,]", cell)[0] for cell in cells]
        has_weekday_prefix = _is_majority(prefixes, _is_weekday)
        texts = [re.sub(r"^\D+", "", cell) for cell in cells] if has_weekday_prefix else cells
        return cls(has_weekday_prefix, has_dashed_dates(texts, is_month_known))

    def parse(self, cell: str) -> tuple[DateCell | None, DateCell | None]:
        """Return the date in `cell` and, for a range of days, its last date."""
        date_range = None if self.has_dashed_dates else parse_date_range(cell)
        return date_range or (parse_date_cell(cell, self.has_weekday_prefix), None)


@dataclass(frozen=True)
class DateColumns:
    date_index: int
    last_date_index: int | None
    month_index: int | None
    year_index: int | None
    weekday_index: int | None
    parser: CellParser

    def read_date(self, row: Row) -> RowDate:
        text = row.get_cell(self.date_index)
        if last_text := row.get_cell(self.last_date_index):
            text = f"{text} to {last_text}"
        month_text = row.get_cell(self.month_index)
        year = _parse_year(row.get_cell(self.year_index)) or _parse_year(month_text[-4:])
        month = parse_month(month_text)
        cell, last_cell = self.parser.parse(text)
        if month_text and month is None:
            text, cell, last_cell = f"{text} {month_text}", None, None
        weekday = _parse_weekday(row.get_cell(self.weekday_index))
        return RowDate(text, cell, last_cell, DateParts(year, month), weekday)


def find_date_columns(table: Table, timed_rows: Sequence[Row]) -> DateColumns:
    """Choose the date columns by the values in `timed_rows`, and among equals by the header."""
    rows = timed_rows[:_SAMPLE_ROW_COUNT]
    values = {
        column: [cell for row in rows if (cell := row.get_cell(column.index))]
        for column in table.columns
        if not column.prayer and (not column.kind or _is_calendar_column(column, rows))
    }
    hijri_columns = [
        column
        for column in values
        if (values[column] and column.words & vocabulary.HIJRI_WORDS)
        or _is_majority(values[column], is_hijri_date)
    ]
    columns = [column for column in values if not column.words & vocabulary.HIJRI_WORDS]

    def find_column(is_match: Callable[[Column], object]) -> Column | None:
        return next((column for column in columns if values[column] and is_match(column)), None)

    weekday = find_column(lambda column: _is_majority(values[column], _is_weekday))
    year = find_column(lambda column: _is_majority(values[column], _parse_year))
    month = find_column(lambda column: _is_month_column(column, values[column]))
    is_month_known = bool(month or find_title_date(table))
    ranks = {
        column: rank
        for column in columns
        if column is not month
        and (rank := _rank_date_column(column, values[column], len(rows), is_month_known))
    }
    last_date = next((c for c in list(ranks)[1:] if c.words & vocabulary.RANGE_END_WORDS), None)
    date_column = max((c for c in ranks if c is not last_date), key=ranks.__getitem__, default=None)
    if date_column is None:
        raise _create_date_error(is_hijri=bool(hijri_columns))
    has_month = ranks[date_column][0]
    dates = values[date_column]
    if not has_month and _counts_hijri_days(table, date_column, dates, month, hijri_columns):
        raise _create_date_error(is_hijri=True)
    return DateColumns(
        date_index=date_column.index,
        last_date_index=last_date.index if last_date else None,
        month_index=month.index if month and not has_month else None,
        year_index=year.index if year else None,
        weekday_index=weekday.index if weekday else None,
        parser=CellParser.create(dates, is_month_known),
    )


def find_title_date(table: Table) -> DateParts | None:
    """Return the month that the table's header, title or sheet name states."""
    titles = [title for cell in reversed(table.titles) if (title := parse_title(cell))]
    if len({title.month for title in titles}) != 1:
        return None
    return max(titles, key=lambda title: title.year is not None)


def _is_calendar_column(column: Column, rows: Sequence[Row]) -> bool:
    """Return whether a header such as "Start" or "End date" is above dates instead of times."""
    cells = [row.get_cell(column.index) for row in rows]
    return bool(column.words & vocabulary.DATE_WORDS) or not any(map(count_clock_times, cells))


def _is_date_header(column: Column) -> bool:
    """Return whether the header says "Date" or names months, as "Feb/Mar" does."""
    return bool(column.words & {*vocabulary.DATE_WORDS, *vocabulary.load_month_numbers()})


def _rank_date_column(
    column: Column, values: Sequence[str], row_count: int, is_month_known: bool
) -> tuple[int, ...]:
    """Return a sort key that starts with whether the dates have a month, or () for no dates."""
    is_date_header = _is_date_header(column)
    is_day_header = bool(column.words & vocabulary.DAY_WORDS)
    if not (is_date_header or is_day_header) and _is_majority(values, _DOTTED_TIME.fullmatch):
        return ()
    parser = CellParser.create(values, is_month_known)
    cells = [cell for value in values if (cell := parser.parse(value)[0])]
    is_constant = row_count > 2 and len(set(values)) <= 2 and not is_date_header
    if len(cells) * 2 < row_count or (is_constant and not is_day_header):
        return ()
    return (_is_majority(cells, lambda cell: cell.has_month), is_date_header, is_day_header)


def _is_month_column(column: Column, values: Sequence[str]) -> bool:
    if column.words & vocabulary.MONTH_WORDS:
        return _is_majority(values, parse_month)
    return _is_majority(values, lambda value: not re.search(r"\d", value) and parse_month(value))


def _counts_hijri_days(
    table: Table,
    date_column: Column,
    days: Sequence[str],
    month: Column | None,
    hijri_columns: Sequence[Column],
) -> bool:
    """Return whether a column of day numbers counts the days of a Hijri month."""
    if any(c.words & (vocabulary.MONTH_WORDS | vocabulary.YEAR_WORDS) for c in hijri_columns):
        return not all(column.words & vocabulary.HIJRI_WORDS for column in hijri_columns)
    title_words = {word for title in table.titles for word in vocabulary.split_words(title)}
    if month or hijri_columns or title_words & vocabulary.OTHER_HIJRI_MONTH_WORDS:
        return False
    title = find_title_date(table)
    if title and title.month:
        month_length = monthrange(title.year or GREGORIAN_YEARS[1], title.month)[1]
        fills_month = len(days) == month_length or len(days) > _MAX_HIJRI_MONTH_DAYS
        if fills_month or _is_date_header(date_column):
            return False
    starts_at_one = re.match(r"0?1\b", vocabulary.normalize_text(days[0]))
    return bool(title_words & vocabulary.RAMADAN_WORDS and starts_at_one)


def _create_date_error(is_hijri: bool) -> TimetableFileError:
    if is_hijri:
        return TimetableFileError(
            FileErrorCode.HIJRI_DATES_ONLY,
            "The file has only Hijri dates, whose Gregorian day depends on the moon sighting.",
        )
    return TimetableFileError(FileErrorCode.NO_DATE_COLUMN, "The file has no date column.")


def _parse_year(cell: str) -> int | None:
    text = vocabulary.normalize_text(cell)
    return int(text) if text.isdecimal() and int(text) in GREGORIAN_YEARS else None


def _parse_weekday(cell: str) -> int | None:
    words = vocabulary.split_words(cell)
    return vocabulary.load_weekday_numbers().get(words[0]) if words else None


def _is_weekday(cell: str) -> bool:
    return _parse_weekday(cell) is not None and not (cell[:1].isdecimal() or parse_month(cell))


def _is_majority(values: Sequence[_T], predicate: Callable[[_T], object]) -> bool:
    return sum(bool(predicate(value)) for value in values) * 2 > len(values)
