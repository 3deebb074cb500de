"""Resolves each row's date from the whole column: its order, its month and its year."""

from calendar import monthrange
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from itertools import pairwise, takewhile

from saff.core.timetable_import.date_cells import GREGORIAN_YEARS, DateOrder, DateParts
from saff.core.timetable_import.date_columns import RowDate
from saff.core.timetable_import.day_rows import DayRow
from saff.core.timetable_import.errors import MissingOptionsError

# Stands in for an unknown year while orders are compared, so that 29 February is valid.
_LEAP_YEAR = 2024
_MAX_DAYS_BETWEEN_ROWS = 7
_MAX_RANGE_DAYS = 366
_SHORTEST_MONTH_DAYS = 28


@dataclass(frozen=True)
class DateOptions:
    """What the administrator states. `year` and `month` are those of the first row."""

    year: int | None = None
    month: int | None = None
    order: DateOrder | None = None


@dataclass(frozen=True)
class ResolvedDates:
    """The dates of each row, none where it is invalid, and the values that no row stated."""

    dates: Sequence[Sequence[date]]
    assumed: DateOptions


def resolve_dates(day_rows: Sequence[DayRow], options: DateOptions) -> ResolvedDates:
    rows: list[RowDate] = []
    titles: list[DateParts | None] = []
    for index, day_row in enumerate(day_rows):
        rows.append(day_row.date)
        titles.append(day_row.title if day_row.title and _is_row_title(day_rows, index) else None)
        if day_row.date.last_cell:
            rows.append(replace(day_row.date, cell=day_row.date.last_cell))
            titles.append(None)
    dates, assumed = _resolve_cells(rows, titles, options)

    remaining_dates = iter(dates)
    row_dates = []
    for day_row in day_rows:
        first = next(remaining_dates)
        last = next(remaining_dates) if day_row.date.last_cell else first
        row_dates.append(_list_days(first, last))
    return ResolvedDates(row_dates, assumed)


def _is_row_title(day_rows: Sequence[DayRow], index: int) -> bool:
    """Return whether a heading names its first row's month, not that of a whole month below.

    Some timetables start with the last days of the previous month, to fill the week.
    """
    rows = [day_rows[index], *takewhile(lambda row: not row.title, day_rows[index + 1 :])]
    parts = [row.date.cell and row.date.cell.parts_by_order.get(DateOrder.DMY) for row in rows]
    if DateParts(day=1) not in parts[1:_MAX_DAYS_BETWEEN_ROWS] or (parts[0] and parts[0].month):
        return True
    return len(parts) - parts.index(DateParts(day=1)) < _SHORTEST_MONTH_DAYS


def _list_days(first: date | None, last: date | None) -> list[date]:
    if not (first and last) or (last - first).days >= _MAX_RANGE_DAYS:
        return []
    return [first + timedelta(days=days) for days in range((last - first).days + 1)]


def _resolve_cells(
    rows: Sequence[RowDate], titles: Sequence[DateParts | None], options: DateOptions
) -> tuple[list[date | None], DateOptions]:
    """Resolve `rows`; `titles` has the month heading, if any, directly above each row."""
    parts_by_order = {order: _apply_order(rows, order) for order in DateOrder}
    first_title = titles[0] or DateParts()
    has_month_headings = len({title.month for title in titles if title}) > 1
    month = (first_title.month if has_month_headings else None) or options.month
    month = month or first_title.month
    title_year = _get_title_year(first_title, rows[0])
    year = options.year or title_year
    # A corrected year also corrects the years in later headings.
    year_offset = year - title_year if year and title_year else 0
    headings = [DateParts(), *(_shift_year(title, year_offset) for title in titles[1:])]

    dates_by_order = {
        order: _complete_dates(parts, headings, year or _LEAP_YEAR, month or 1)
        for order, parts in parts_by_order.items()
    }
    best_score = max(map(_score_dates, dates_by_order.values()))
    orders = [order for order in DateOrder if _score_dates(dates_by_order[order]) == best_score]
    is_ambiguous = any(dates_by_order[order] != dates_by_order[orders[0]] for order in orders)
    order = options.order or orders[0]

    stated_parts = [parts for parts in parts_by_order[order] if parts]
    needs_year = bool(stated_parts) and not any(parts.year for parts in stated_parts)
    needs_month = bool(stated_parts) and stated_parts[0].month is None
    missing_fields = {
        "year": needs_year and year is None,
        "month": needs_month and month is None,
        "dateOrder": is_ambiguous and options.order is None,
    }
    if any(missing_fields.values()):
        raise MissingOptionsError(
            [name for name, is_missing in missing_fields.items() if is_missing]
        )
    return dates_by_order[order], DateOptions(
        year=year if needs_year else None,
        month=month if needs_month and not has_month_headings else None,
        order=order if is_ambiguous else None,
    )


def _get_title_year(title: DateParts, first_row: RowDate) -> int | None:
    """Return the first row's year. Below "January 2027", a first row in December is in 2026."""
    readings = first_row.cell.parts_by_order.values() if first_row.cell else []
    starts_in_december = any(parts.month == 12 and (parts.day or 0) > 12 for parts in readings)
    return title.year - 1 if title.year and title.month == 1 and starts_in_december else title.year


def _shift_year(title: DateParts | None, offset: int) -> DateParts:
    return DateParts(title.year and title.year + offset, title.month) if title else DateParts()


def _apply_order(rows: Sequence[RowDate], order: DateOrder) -> list[DateParts | None]:
    all_parts: list[DateParts | None] = []
    for row in rows:
        parts = row.cell.parts_by_order.get(order) if row.cell else None
        if parts:
            month = row.context.month if parts.month is None else parts.month
            parts = replace(parts, year=parts.year or row.context.year, month=month)
        all_parts.append(parts)
    return _repair_swapped_dates(rows, all_parts)


def _repair_swapped_dates(
    rows: Sequence[RowDate], all_parts: list[DateParts | None]
) -> list[DateParts | None]:
    """Undo Excel's misreading of foreign dates: it swaps days 1-12 and keeps the rest as text."""
    is_iso = [bool(row.cell and row.cell.is_iso) for row in rows]
    if len({row.cell.is_iso for row in rows if row.cell}) < 2:
        return all_parts
    swapped_parts = [
        replace(parts, month=parts.day, day=parts.month) if parts and is_swappable else parts
        for parts, is_swappable in zip(all_parts, is_iso, strict=True)
    ]
    return max(
        all_parts,
        swapped_parts,
        key=lambda candidate: _score_dates([_create_date(parts) for parts in candidate]),
    )


def _complete_dates(
    all_parts: Sequence[DateParts | None],
    headings: Sequence[DateParts],
    year: int,
    month: int,
) -> list[date | None]:
    """Fill in absent months and years, which advance when the days or months start again."""
    year = next((parts.year for parts in all_parts if parts and parts.year), year)
    dates: list[date | None] = []
    valid_dates: list[date] = []
    heading = DateParts()
    for index, parts in enumerate(all_parts):
        heading = headings[index] if headings[index].month else heading
        if parts is None:
            dates.append(None)
            continue
        if valid_dates:
            year, month = valid_dates[-1].year, valid_dates[-1].month
        row_month = heading.month if parts.month is None else parts.month
        if row_month is None:
            can_restart = valid_dates and not parts.ends_range
            is_next_month = can_restart and _starts_month(
                valid_dates[-1], all_parts[index : index + 2]
            )
            row_month = month % 12 + 1 if is_next_month else month
        heading_year = heading.year if heading.month == row_month else None
        row_year = parts.year or heading_year or year + _get_year_step(valid_dates, row_month)
        row_date = _create_date(replace(parts, year=row_year, month=row_month))
        dates.append(row_date)
        if row_date:
            valid_dates.append(row_date)
            heading = DateParts()
    return dates


def _get_year_step(previous_dates: Sequence[date], month: int) -> int:
    """Return 1 where the months start again, -1 where descending dates pass January, else 0."""
    if not previous_dates:
        return 0
    first, previous = previous_dates[0], previous_dates[-1]
    if previous.month >= 11 and month <= min(2, first.month):
        return 1
    return -1 if previous < first and (previous.month, month) == (1, 12) else 0


def _starts_month(previous: date, next_parts: Sequence[DateParts | None]) -> bool:
    """Return whether the day numbers restart. A low number between high ones is a typo."""
    days = [parts.day for parts in next_parts if parts and parts.day and not parts.ends_range]
    if not days or max(days) >= previous.day:
        return False
    remaining_days = monthrange(previous.year, previous.month)[1] - previous.day
    return remaining_days + days[0] <= _MAX_DAYS_BETWEEN_ROWS


def _create_date(parts: DateParts | None) -> date | None:
    if not (parts and parts.year and parts.month and parts.day and parts.year in GREGORIAN_YEARS):
        return None
    try:
        last_day = monthrange(parts.year, parts.month)[1]
        is_month_end = parts.ends_range and last_day < parts.day <= 31
        return date(parts.year, parts.month, last_day if is_month_end else parts.day)
    except (ValueError, OverflowError):
        return None


def _score_dates(dates: Sequence[date | None]) -> tuple[int, int]:
    """Return the number of consecutive days, then the number of valid dates."""
    valid_dates = [value for value in dates if value]
    steps = [abs(second - first) for first, second in pairwise(valid_dates)]
    return steps.count(timedelta(days=1)), len(valid_dates)
