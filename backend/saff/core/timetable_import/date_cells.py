"""Parses one date cell, or one title, into the parts of a date that it states."""

import re
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum

from dateutil import parser

from saff.core.timetable_import import vocabulary

HIJRI_YEARS = range(1400, 1500)
GREGORIAN_YEARS = range(2000, 2100)
_EXCEL_EPOCH = date(1899, 12, 30)
_MONTH_NAMES = [names[0] for names in parser.parserinfo.MONTHS]
_FILLER_WORDS = frozenset(("st", "nd", "rd", "th", "er", "of", "de", "م", "г"))
_ANNOTATION = re.compile(r"\(.*?\)|[ t]\d{1,2}:\d\d.*|\.0$")
_SECOND_DATE_SEPARATOR = re.compile(r" [/|–-] (?=\d+ ?[^\W\d])")
# Excel stores a title that was typed as "March 2026" as the first day of that month.
_MONTH_AS_DATE = re.compile(r"(20\d\d)-(0[1-9]|1[0-2])(?:-01)?")
# "Mar 26" names a month, whether 26 is its year or a day.
_SHORT_YEAR = re.compile(r"(?<=[^\W\d])[ -]?\d\d$")
# dateutil takes an absent part from its default, so two defaults show which parts are absent.
_DEFAULTS = (datetime.fromisoformat("2000-01-01"), datetime.fromisoformat("2004-01-02"))


class DateOrder(StrEnum):
    DMY = "DMY"
    MDY = "MDY"
    YMD = "YMD"


@dataclass(frozen=True)
class DateParts:
    year: int | None = None
    month: int | None = None
    day: int | None = None
    # A range such as "21-31" ends with the month, also in a month that is shorter.
    ends_range: bool = False


@dataclass(frozen=True)
class DateCell:
    """The parts of a date for each order in which its numbers could be written."""

    parts_by_order: dict[DateOrder, DateParts]
    is_iso: bool = False

    @property
    def has_month(self) -> bool:
        return any(parts.month for parts in self.parts_by_order.values())


def parse_date_cell(cell: str, has_weekday_prefix: bool = False) -> DateCell | None:
    """Return the Gregorian date in `cell`, or None if it is any other text.

    With `has_weekday_prefix`, the first word is not a month: "mar." is also French for Tuesday.
    """
    for text in _SECOND_DATE_SEPARATOR.split(_ANNOTATION.sub("", vocabulary.normalize_text(cell))):
        if has_weekday_prefix:
            text = re.sub(r"^[^\W\d]+", "", text)
        numbers = re.findall(r"\d+", text)
        months, other_words = _extract_months(text)
        unknown_words = set(other_words) - _FILLER_WORDS - vocabulary.load_weekday_numbers().keys()
        if not numbers or unknown_words or ":" in text or is_hijri_date(text):
            continue
        if months and len(numbers) < 3:
            return _parse_named_month(months[-1], numbers)
        return _parse_numbers(numbers)
    return None


def parse_month(cell: str) -> int | None:
    """Return the month of a cell that holds only its number or name."""
    text = vocabulary.normalize_text(cell)
    if text.isdecimal():
        return int(text) if 1 <= int(text) <= 12 else None
    return vocabulary.load_month_numbers().get(" ".join(vocabulary.split_words(text)))


def parse_title(cell: str) -> DateParts | None:
    """Return the month and year of a title such as "March" or "Prayer times, March 2026"."""
    text = vocabulary.normalize_text(cell)
    if match := _MONTH_AS_DATE.fullmatch(text):
        return DateParts(int(match[1]), int(match[2]))
    months, other_words = _extract_months(text)
    numbers = [int(number) for number in re.findall(r"\d+", _SHORT_YEAR.sub("", text))]
    # Any smaller number makes it a date, such as the date of printing.
    years = [number for number in numbers if number not in HIJRI_YEARS]
    if len(months) != 1 or len(years) > 1:
        return None
    if years and years[0] in GREGORIAN_YEARS:
        return DateParts(years[0], months[0])
    return None if years or other_words else DateParts(month=months[0])


def is_hijri_date(cell: str) -> bool:
    numbers = re.findall(r"\d+", vocabulary.normalize_text(cell))
    return any(int(number) in HIJRI_YEARS for number in numbers) or any(
        word in vocabulary.HIJRI_WORDS for word in vocabulary.split_words(cell)
    )


def _extract_months(text: str) -> tuple[list[int], list[str]]:
    """Return the months that `text` names, and its other words. A name has one or two words."""
    month_numbers = vocabulary.load_month_numbers()
    words = vocabulary.split_words(text)
    months, other_words = [], []
    while words:
        length = 2 if " ".join(words[:2]) in month_numbers else 1
        name, words = " ".join(words[:length]), words[length:]
        if name in month_numbers:
            months.append(month_numbers[name])
        else:
            other_words.append(name)
    return months, other_words


def _parse_named_month(month: int, numbers: list[str]) -> DateCell | None:
    if len(numbers) == 1 and int(numbers[0]) <= 31:
        return DateCell(dict.fromkeys(DateOrder, DateParts(None, month, int(numbers[0]))))
    text = " ".join([numbers[0], _MONTH_NAMES[month - 1], *numbers[1:]])
    try:
        first, second = (
            parser.parse(text, default=default, dayfirst=True) for default in _DEFAULTS
        )
    except (ValueError, OverflowError):
        return DateCell({})
    if first.day != second.day:
        return None
    parts = DateParts(first.year if first.year == second.year else None, month, first.day)
    return DateCell(dict.fromkeys(DateOrder, parts))


def _parse_numbers(numbers: list[str]) -> DateCell | None:
    """Parse a date without a month name. dateutil would swap an impossible month silently."""
    if len(numbers) == 1 and len(numbers[0]) == len("YYYYMMDD"):
        numbers = [numbers[0][:4], numbers[0][4:6], numbers[0][6:]]
    values = [int(number) for number in numbers]
    match values:
        case [day] if day <= 31:
            return DateCell(dict.fromkeys(DateOrder, DateParts(day=day)))
        case [serial] if len(numbers[0]) == 5:
            value = _EXCEL_EPOCH + timedelta(days=serial)
            return _parse_numbers([str(value.year), str(value.month), str(value.day)])
        case [first, second] if max(values) <= 31:
            day_first, month_first = DateParts(None, second, first), DateParts(None, first, second)
            return DateCell(
                {DateOrder.DMY: day_first, DateOrder.MDY: month_first, DateOrder.YMD: month_first}
            )
        case [year, month, day] if year in GREGORIAN_YEARS:
            return DateCell(dict.fromkeys(DateOrder, DateParts(year, month, day)), is_iso=True)
        case [first, second, third]:
            year = third if third >= 100 else 2000 + third
            return DateCell(
                {
                    DateOrder.DMY: DateParts(year, second, first),
                    DateOrder.MDY: DateParts(year, first, second),
                    DateOrder.YMD: DateParts(2000 + first, second, third),
                }
            )
    return None
