"""Splits rows that have only spaces between their cells, as when copied from a PDF.

A space also occurs inside a cell ("1 March", "Fajr Iqamah"), so the number of times in the rows
decides how the header is split.
"""

import re
from collections.abc import Callable, Sequence
from itertools import takewhile
from statistics import mode

from saff.core.timetable_import import vocabulary
from saff.core.timetable_import.date_cells import is_hijri_date
from saff.core.timetable_import.errors import FileErrorCode, TimetableFileError
from saff.core.timetable_import.labels import (
    HEADER_PRAYER_COUNT,
    TimeKind,
    count_prayers,
    parse_label,
)
from saff.core.timetable_import.time_cells import count_clock_times, is_ditto_mark

_TOKEN = re.compile(r"\S+(?: [/&] \S+| \(.{1,20}?\)| (?:[ap]\.?m\.?|ص|م)(?!\S))*", re.IGNORECASE)
_LABEL_SUFFIXES = frozenset(("time", "times", "end", "ends"))


def is_spaced_header(line: str) -> bool:
    return not count_clock_times(line) and count_prayers(line.split()) >= HEADER_PRAYER_COUNT


def split_spaced_records(lines: Sequence[str]) -> list[list[str]]:
    """Return a record per line. A line that does not fit the header stays one cell."""
    split_lines = [_split_at_first_time(line) for line in lines]
    time_counts = [len(times) for _, times in split_lines if len(times) >= HEADER_PRAYER_COUNT]
    if not time_counts:
        raise TimetableFileError(FileErrorCode.NO_TIMES, "The lines hold no rows of times.")
    time_count = mode(time_counts)

    records = []
    date_labels: list[str] = []
    for line, next_line, (dates, times) in zip(lines, [*lines[1:], ""], split_lines, strict=True):
        time_labels = None
        if is_spaced_header(line):
            leading_words = list(takewhile(_is_date_label, dates))
            time_labels = _split_time_labels(dates[len(leading_words) :], next_line, time_count)
        if time_labels:
            date_labels = _split_date_labels(leading_words)
            records.append([*date_labels, *time_labels])
        elif date_labels and len(times) == time_count:
            records.append([*_fit_date_tokens(dates, date_labels), *times])
        else:
            records.append([line])
    if not date_labels:
        message = f"The header does not have one label for each of the {time_count} times in a row."
        raise TimetableFileError(FileErrorCode.UNALIGNED_COLUMNS, message)
    return records


def _split_at_first_time(line: str) -> tuple[list[str], list[str]]:
    tokens = _TOKEN.findall(" ".join(line.split()))
    dates = list(
        takewhile(lambda text: not (count_clock_times(text) or is_ditto_mark(text)), tokens)
    )
    return dates, tokens[len(dates) :]


def _is_date_label(token: str) -> bool:
    label = parse_label(token)
    return not (label.prayer or label.kind or label.substituted_prayer)


def _split_date_labels(tokens: Sequence[str]) -> list[str]:
    def continues_label(previous: str, token: str) -> bool:
        is_date_word = bool(parse_label(token).words & vocabulary.DATE_WORDS)
        return is_date_word and bool(parse_label(previous).words & vocabulary.HIJRI_ADJECTIVES)

    return _join_tokens(tokens, continues_label) or ["Date"]


def _split_time_labels(tokens: Sequence[str], next_line: str, count: int) -> list[str] | None:
    """Return the reading of `tokens` that has `count` labels, if there is one."""
    labels = _join_tokens(tokens, lambda _, token: token.casefold() in _LABEL_SUFFIXES)
    readings = [
        _apply_subheader(labels, next_line.split()),
        labels,
        _join_tokens(labels, lambda _, token: _is_qualifier(token)),
    ]
    return next((reading for reading in readings if len(reading) == count), None)


def _apply_subheader(labels: Sequence[str], tokens: Sequence[str]) -> list[str]:
    """Give each prayer one group of the line below, such as "Begins Jama'at". [] if they differ."""
    qualifiers = [token for token in tokens if _is_qualifier(token)]
    groups = _join_tokens(
        qualifiers, lambda _, token: parse_label(token).kind is not TimeKind.START
    )
    if len(groups) != sum(bool(parse_label(label).prayer) for label in labels):
        return []
    combined_labels = []
    for label in labels:
        if parse_label(label).prayer:
            combined_labels += [f"{label} {qualifier}" for qualifier in groups.pop(0).split()]
        else:
            combined_labels.append(label)
    return combined_labels


def _is_qualifier(token: str) -> bool:
    label = parse_label(token)
    return not label.prayer and label.kind in (TimeKind.CONGREGATION, TimeKind.START)


def _fit_date_tokens(tokens: Sequence[str], labels: Sequence[str]) -> list[str]:
    """Return a cell per label. The Gregorian date takes all tokens that the others leave."""
    cells = _join_tokens(tokens, lambda _, token: is_hijri_date(token) and token.isalnum())
    if len(cells) < len(labels):
        return [" ".join(cells)] * len(labels)
    date_indexes = (
        index
        for index, label in enumerate(labels)
        if parse_label(label).words & vocabulary.DATE_WORDS and not is_hijri_date(label)
    )
    start = next(date_indexes, 0)
    stop = start + 1 + len(cells) - len(labels)
    return [*cells[:start], " ".join(cells[start:stop]), *cells[stop:]]


def _join_tokens(tokens: Sequence[str], continues_cell: Callable[[str, str], bool]) -> list[str]:
    """Join each token to the cell before it where `continues_cell(cell, token)` holds."""
    cells: list[str] = []
    for token in tokens:
        if cells and continues_cell(cells[-1], token):
            cells[-1] += f" {token}"
        else:
            cells.append(token)
    return cells
