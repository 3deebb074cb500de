"""Resolves each row's date from the whole column: its order, its month and its year."""

from calendar import monthrange
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from itertools import pairwise

from saff.core.timetable_import.date_cells import GREGORIAN_YEARS, DateOrder, DateParts
from saff.core.timetable_import.date_columns import RowDate
from saff.core.timetable_import.errors import MissingOptionsError

# Stands in for an unknown year while orders are compared, so that 29 February is valid.
_LEAP_YEAR = 2024
_MAX_DAYS_BETWEEN_ROWS = 7


@dataclass(frozen=True)
class DateOptions:
    """What the administrator states. `year` and `month` are those of the first row."""

    year: int | None = None
    month: int | None = None
    order: DateOrder | None = None


@dataclass(frozen=True)
class ResolvedDates:
    """A date per row, None where it is invalid, and the values that no row stated."""

    dates: Sequence[date | None]
    assumed: DateOptions


def resolve_dates(
    rows: Sequence[RowDate], titles: Sequence[DateParts | None], options: DateOptions
) -> ResolvedDates:
    """Resolve `rows`; `titles` has the month heading, if any, directly above each row."""
    first_title = titles[0] or DateParts()
    has_month_headings = len({title.month for title in titles if title}) > 1
    month = (first_title.month if has_month_headings else None) or options.month
    month = month or first_title.month
    year = options.year or first_title.year
    heading_months = [None, *(title.month if title else None for title in titles[1:])]

    parts_by_order = {order: _apply_order(rows, order) for order in DateOrder}
    dates_by_order = {
        order: _complete_dates(parts, heading_months, year or _LEAP_YEAR, month or 1)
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
    return ResolvedDates(
        dates_by_order[order],
        DateOptions(
            year=year if needs_year else None,
            month=month if needs_month and not has_month_headings else None,
            order=order if is_ambiguous else None,
        ),
    )


def _apply_order(rows: Sequence[RowDate], order: DateOrder) -> list[DateParts | None]:
    all_parts: list[DateParts | None] = []
    for row in rows:
        parts = row.cell.parts_by_order.get(order) if row.cell else None
        if parts:
            month = row.context.month if parts.month is None else parts.month
            parts = DateParts(parts.year or row.context.year, month, parts.day)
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
    heading_months: Sequence[int | None],
    year: int,
    month: int,
) -> list[date | None]:
    """Fill in absent months and years, which advance when the days or months start again."""
    year = next((parts.year for parts in all_parts if parts and parts.year), year)
    dates: list[date | None] = []
    previous_day = None
    heading_month = None
    for index, parts in enumerate(all_parts):
        heading_month = heading_months[index] or heading_month
        if parts is None:
            dates.append(None)
            continue
        row_month = heading_month if parts.month is None else parts.month
        if row_month is None:
            is_next_month = _starts_month(previous_day, all_parts[index : index + 2], year, month)
            row_month = month % 12 + 1 if is_next_month else month
        is_next_year = previous_day is not None and month >= 11 and row_month <= 2
        row_year = parts.year or (year + 1 if is_next_year else year)
        row_date = _create_date(DateParts(row_year, row_month, parts.day))
        dates.append(row_date)
        if row_date:
            year, month, previous_day, heading_month = row_year, row_month, row_date.day, None
    return dates


def _starts_month(
    previous_day: int | None, next_parts: Sequence[DateParts | None], year: int, month: int
) -> bool:
    """Return whether the day numbers restart. A low number between high ones is a typo."""
    days = [parts.day for parts in next_parts if parts and parts.day]
    if previous_day is None or not days or max(days) >= previous_day:
        return False
    return monthrange(year, month)[1] - previous_day + days[0] <= _MAX_DAYS_BETWEEN_ROWS


def _create_date(parts: DateParts | None) -> date | None:
    if not (parts and parts.year and parts.month and parts.day and parts.year in GREGORIAN_YEARS):
        return None
    try:
        return date(parts.year, parts.month, parts.day)
    except (ValueError, OverflowError):
        return None


def _score_dates(dates: Sequence[date | None]) -> tuple[int, int]:
    """Return the number of consecutive days, then the number of valid dates."""
    valid_dates = [value for value in dates if value]
    steps = [abs(second - first) for first, second in pairwise(valid_dates)]
    return steps.count(timedelta(days=1)), len(valid_dates)
