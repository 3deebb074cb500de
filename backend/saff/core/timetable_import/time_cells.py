"""Parses the times in a prayer's cells."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from saff.core.enums import Prayer
from saff.core.timetable_import.errors import RowErrorCode, TimeCellError
from saff.core.timetable_import.vocabulary import START_WORDS, normalize_text, split_words

MINUTES_PER_DAY = 24 * 60
_HALF_DAY = 12 * 60

# Hours after midnight. No range exceeds 12 hours, so each decides between AM and PM.
_PLAUSIBLE_HOURS = {
    Prayer.FAJR: (0.5, 11),
    Prayer.DHUHR: (10, 17),
    Prayer.JUMUAH: (10, 18),
    Prayer.ASR: (11, 22),
    Prayer.MAGHRIB: (13, 24),
    Prayer.ISHA: (15, 27),
}
_CLOCK_TIME = re.compile(
    r"(?<![\d:.+])(?P<hour>\d{1,2}) ?[:.h٫] ?(?P<minute>\d\d)(?::\d\d(?:\.\d+)?)?(?![:.]?\d)"
    r" ?(?P<pm>p\.?m|p\b|م)?"
)
_WHOLE_CELL_TIMES = (
    re.compile(r"(?P<hour>\d{1,2})[,; ]?(?P<minute>\d\d) ?(?:am|(?P<pm>pm))?"),
    re.compile(r"(?P<hour>\d{1,2})(?P<minute>) ?(?:h|a\.?m\.?|(?P<pm>p\.?m\.?))"),
)
_DECIMAL_TIME = re.compile(r"\d{1,2}[.,]\d\d?")
# A spreadsheet stores 5.30 as the number 5.3, and 6.00 as 6.
_TRUNCATED_TIME = re.compile(r"(?P<hour>\d{1,2})(?:[.,](?P<minute>\d))?")
_DAY_FRACTION = re.compile(r"0[.,]\d+")
_RELATIVE_TIME = re.compile(
    r"(?:(?:sunset|adhan|athan|azan) ?)?\+ ?(\d{1,2})(?: ?min\w*)?"
    r"|(\d{1,2}) ?min\w*\.?(?: after \w+)?"
)
_NO_TIME = re.compile(r"\W*|n/?a|none")
_TIME_SPAN = re.compile(r"[-–]|\bto\b")
_DITTO_MARK = re.compile(
    r"[\"“”„〃↓][\"“”„〃↓ ]*|''|’’|,,|-?do-?|ditto|idem|same|(?:same )?as above", re.IGNORECASE
)


@dataclass(frozen=True)
class TimeCells:
    """A column's cells, in which each repeated time is written out."""

    values: Sequence[str]
    lists_changes_only: bool


def is_time_cell(cell: str) -> bool:
    """Return whether `cell` looks like a time in any accepted form."""
    text = normalize_text(cell)
    patterns = (*_WHOLE_CELL_TIMES, _DECIMAL_TIME, _DAY_FRACTION)
    return bool(_CLOCK_TIME.search(text)) or any(pattern.fullmatch(text) for pattern in patterns)


def count_clock_times(text: str) -> int:
    """Return the number of times in `text` that have hours and minutes."""
    return len(_CLOCK_TIME.findall(normalize_text(text)))


def is_ditto_mark(cell: str) -> bool:
    return bool(_DITTO_MARK.fullmatch(cell))


def expand_cells(cells: Sequence[str], can_omit_repeats: bool) -> TimeCells:
    """Replace ditto marks, and the gaps of a column that lists only changes, by the time above."""
    gap_count = sum(bool(cell) and not below for cell, below in pairwise(cells))
    filled_count = sum(map(bool, cells))
    is_sparse = filled_count < min(len(cells) - 1, len(cells) * 2 / 3)
    lists_changes_only = can_omit_repeats and is_sparse and filled_count < gap_count * 2
    has_decimal_times = any(_DECIMAL_TIME.fullmatch(cell) for cell in cells)

    values: list[str] = []
    previous_value = ""
    for cell in cells:
        if is_ditto_mark(cell) or (lists_changes_only and not cell):
            values.append(previous_value)
        elif has_decimal_times and cell[:1] != "0" and (match := _TRUNCATED_TIME.fullmatch(cell)):
            values.append(f"{match['hour']}.{match['minute'] or 0}0")
        else:
            values.append(cell)
        previous_value = values[-1] or previous_value
    return TimeCells(values, lists_changes_only)


def parse_times(cell: str, prayer: Prayer, start_cell: str = "") -> list[int]:
    """Return the times in `cell` as minutes after midnight; a late Isha exceeds 24 hours.

    A relative time such as "+10" counts from the time in `start_cell`.
    """
    text = normalize_text(cell)
    if _NO_TIME.fullmatch(text):
        raise TimeCellError(RowErrorCode.MISSING_TIME)
    if start_cell and (relative_time := _RELATIVE_TIME.fullmatch(text)):
        offset = int(relative_time[1] or relative_time[2])
        return [minutes + offset for minutes in parse_times(start_cell, prayer)]
    if _DAY_FRACTION.fullmatch(text):
        minutes = round(float(text.replace(",", ".")) * MINUTES_PER_DAY * 60) // 60
        # 0.25 is 06:00 as a fraction of a day, but 00:25 for Isha.
        if not (prayer is Prayer.ISHA and len(text) <= len("0.25") and text < "0.6"):
            return [_resolve_time(minutes // 60, minutes % 60, False, prayer)]
        text = text.ljust(len("0.25"), "0")

    matches = list(_CLOCK_TIME.finditer(text)) or [
        match for pattern in _WHOLE_CELL_TIMES if (match := pattern.fullmatch(text))
    ]
    if not matches:
        raise TimeCellError(RowErrorCode.INVALID_TIME)
    # "1:15-1:45" and "Khutbah 1:15, salah 1:45" describe one congregation, not two.
    if len(matches) > 1 and (_TIME_SPAN.search(text) or START_WORDS & set(split_words(text))):
        raise TimeCellError(RowErrorCode.MULTIPLE_TIMES)
    return [
        _resolve_time(int(match["hour"]), int(match["minute"] or 0), bool(match["pm"]), prayer)
        for match in matches
    ]


def _resolve_time(hour: int, minute: int, is_pm: bool, prayer: Prayer) -> int:
    """Choose AM or PM. "AM" is not trusted: Excel adds it to every time typed without "PM"."""
    if hour > 24 or minute > 59:
        raise TimeCellError(RowErrorCode.INVALID_TIME)
    minutes = hour * 60 + minute
    if not 1 <= hour <= 12:
        candidates = [minutes, minutes + MINUTES_PER_DAY]
    elif is_pm:
        candidates = [minutes % _HALF_DAY + _HALF_DAY]
    else:
        candidates = [minutes % _HALF_DAY + offset for offset in (0, _HALF_DAY, MINUTES_PER_DAY)]
    first_hour, last_hour = _PLAUSIBLE_HOURS[prayer]
    for candidate in candidates:
        if first_hour * 60 <= candidate < last_hour * 60:
            return candidate
    raise TimeCellError(RowErrorCode.IMPLAUSIBLE_TIME)
