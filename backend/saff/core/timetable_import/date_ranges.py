"""Parses a cell that names a range of days, such as "1-10" or "27 Dec to 2 Jan"."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from saff.core.timetable_import import vocabulary
from saff.core.timetable_import.date_cells import DateCell, DateParts, parse_date_cell

_SEPARATORS = (
    re.compile(r" (?:-|to|till|until|thru|through|au|bis|hingga|الی|تا) |[–—~]"),
    re.compile("-"),
)
# In "1 Mar-27", the hyphen precedes a year.
_MONTH_AND_YEAR = re.compile(r"[^\W\d]{3}-\d+$")
_MONTH_END = re.compile(r"\b(?:end|last|fin|ende)\b(?: of(?: the)? month)?")
_NUMBER_PAIR = re.compile(r"(\d\d?)(?: ?[-–] ?(\d\d?))?")


def parse_date_range(cell: str) -> tuple[DateCell, DateCell] | None:
    """Return the first and last date of `cell`, or None if it is not a range."""
    text = _MONTH_END.sub("31", vocabulary.normalize_text(cell))
    if _MONTH_AND_YEAR.search(text):
        return None
    for separator in _SEPARATORS:
        texts = separator.split(text)
        if len(texts) == 2:
            first, last = map(parse_date_cell, texts)
            return _complete_range(first, last) if first and last else None
    return None


def has_dashed_dates(cells: Sequence[str], is_month_known: bool) -> bool:
    """Return whether cells such as "01-10" are a day and a month instead of a range of days."""
    matches = (_NUMBER_PAIR.fullmatch(vocabulary.normalize_text(cell)) for cell in cells)
    pairs = [(int(match[1]), int(match[2] or match[1])) for match in matches if match]
    if all(first == last for first, last in pairs) and len(pairs) != 1:
        return False
    # Ranges ascend without overlap, except where the next month starts.
    ascents = [
        above[0] <= above[1] < below[0] <= below[1]
        for above, below in pairwise(pairs)
        if not (below[0] == 1 and above[1] >= 28 and (above[0] > 1 or is_month_known))
    ]
    if not ascents:
        return not (is_month_known and all(first <= last for first, last in pairs))
    return ascents.count(True) <= ascents.count(False)


def _complete_range(first: DateCell, last: DateCell) -> tuple[DateCell, DateCell]:
    """Copy a month or year that only the last date states, as in "1-10 March", to the first."""
    first_parts = {
        order: _complete_parts(parts, last.parts_by_order.get(order, DateParts()))
        for order, parts in first.parts_by_order.items()
    }
    last_parts = {
        order: replace(parts, ends_range=True) for order, parts in last.parts_by_order.items()
    }
    return replace(first, parts_by_order=first_parts), replace(last, parts_by_order=last_parts)


def _complete_parts(first: DateParts, last: DateParts) -> DateParts:
    month = first.month or last.month
    crosses_year = bool(month and last.month and month > last.month)
    last_year = last.year and (last.year - 1 if crosses_year else last.year)
    return DateParts(first.year or last_year, month, first.day)
