"""Finds the columns that hold a table's dates, and the date that each row states."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from itertools import pairwise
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
from saff.core.timetable_import.errors import FileErrorCode, TimetableFileError
from saff.core.timetable_import.headers import Column, Table
from saff.core.timetable_import.sheets import Row

_T = TypeVar("_T")

_SAMPLE_ROW_COUNT = 40
_DOTTED_TIME = re.compile(r"\d{1,2}[.,]\d{1,2}")
_DAY_RANGE = re.compile(r"\b(\d\d?) ?(?:-|–|to) ?(\d\d?)\b(?!-)")


@dataclass(frozen=True)
class RowDate:
    """What a row says about its date. `context` comes from its month and year columns."""

    text: str
    cell: DateCell | None
    context: DateParts
    weekday: int | None


@dataclass(frozen=True)
class DateColumns:
    date_index: int
    month_index: int | None
    year_index: int | None
    weekday_index: int | None
    has_weekday_prefix: bool

    def read_date(self, row: Row) -> RowDate:
        text = row.get_cell(self.date_index)
        month_text = row.get_cell(self.month_index)
        year = _parse_year(row.get_cell(self.year_index)) or _parse_year(month_text[-4:])
        month = parse_month(month_text)
        cell = parse_date_cell(text, self.has_weekday_prefix)
        if month_text and month is None:
            text, cell = f"{text} {month_text}", None
        weekday = _parse_weekday(row.get_cell(self.weekday_index))
        return RowDate(text, cell, DateParts(year, month), weekday)


def find_date_columns(table: Table, timed_rows: Sequence[Row]) -> DateColumns:
    """Choose the date columns by the values in `timed_rows`, and among equals by the header."""
    rows = timed_rows[:_SAMPLE_ROW_COUNT]
    values = {
        column: [cell for row in rows if (cell := row.get_cell(column.index))]
        for column in table.columns
        if not (column.prayer or column.kind)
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
    ranks = {
        column: rank
        for column in columns
        if column is not month and (rank := _rank_date_column(column, values[column], len(rows)))
    }
    date_column = max(ranks, key=ranks.__getitem__, default=None)
    if date_column is None:
        raise _create_date_error(is_hijri=bool(hijri_columns))
    has_month = ranks[date_column][0]
    if not has_month and _counts_hijri_days(table, values[date_column], month, hijri_columns):
        raise _create_date_error(is_hijri=True)
    return DateColumns(
        date_index=date_column.index,
        month_index=month.index if month and not has_month else None,
        year_index=year.index if year else None,
        weekday_index=weekday.index if weekday else None,
        has_weekday_prefix=_has_weekday_prefix(values[date_column]),
    )


def find_title_date(table: Table) -> DateParts | None:
    """Return the month that the table's header, title or sheet name states."""
    cells = [cell for row in reversed(table.title_rows) for cell in row.cells]
    titles = [title for cell in [*cells, table.sheet_name or ""] if (title := parse_title(cell))]
    if len({title.month for title in titles}) != 1:
        return None
    return max(titles, key=lambda title: title.year is not None)


def _rank_date_column(column: Column, values: Sequence[str], row_count: int) -> tuple[int, ...]:
    """Return a sort key that starts with whether the dates have a month, or () for no dates."""
    is_date_header = bool(column.words & vocabulary.DATE_WORDS or parse_title(column.header))
    is_day_header = bool(column.words & vocabulary.DAY_WORDS)
    if not (is_date_header or is_day_header) and _is_majority(values, _DOTTED_TIME.fullmatch):
        return ()
    if _has_day_ranges(values):
        return ()
    has_weekday_prefix = _has_weekday_prefix(values)
    cells = [cell for value in values if (cell := parse_date_cell(value, has_weekday_prefix))]
    is_constant = row_count > 2 and len(set(values)) <= 2 and not is_date_header
    if len(cells) * 2 < row_count or (is_constant and not is_day_header):
        return ()
    return (_is_majority(cells, lambda cell: cell.has_month), is_date_header, is_day_header)


def _is_month_column(column: Column, values: Sequence[str]) -> bool:
    if column.words & vocabulary.MONTH_WORDS:
        return _is_majority(values, parse_month)
    return _is_majority(values, lambda value: not re.search(r"\d", value) and parse_month(value))


def _counts_hijri_days(
    table: Table, days: Sequence[str], month: Column | None, hijri_columns: Sequence[Column]
) -> bool:
    """Return whether a column of day numbers counts the days of a Hijri month."""
    if any(c.words & (vocabulary.MONTH_WORDS | vocabulary.YEAR_WORDS) for c in hijri_columns):
        return not all(column.words & vocabulary.HIJRI_WORDS for column in hijri_columns)
    if month or hijri_columns or find_title_date(table):
        return False
    is_ramadan_title = any(
        vocabulary.RAMADAN_WORDS.intersection(vocabulary.split_words(cell))
        for row in table.title_rows
        for cell in row.cells
    )
    return is_ramadan_title and vocabulary.normalize_text(days[0]) == "1"


def _create_date_error(is_hijri: bool) -> TimetableFileError:
    if is_hijri:
        return TimetableFileError(
            FileErrorCode.HIJRI_DATES_ONLY,
            "The file has only Hijri dates, whose Gregorian day depends on the moon sighting.",
        )
    return TimetableFileError(FileErrorCode.NO_DATE_COLUMN, "The file has no date column.")


def _has_weekday_prefix(values: Sequence[str]) -> bool:
    prefixes = [re.split(r"[\d\s.,]", value)[0] for value in values]
    return _is_majority(prefixes, _is_weekday)


def _has_day_ranges(values: Sequence[str]) -> bool:
    """Return whether the rows are periods such as "1-10" and "11-20", which resemble dates."""
    ranges = [(int(m[1]), int(m[2])) for value in values if (m := _DAY_RANGE.search(value))]
    return _is_majority(
        list(pairwise(ranges)), lambda pair: pair[0][0] < pair[0][1] == pair[1][0] - 1
    )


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
