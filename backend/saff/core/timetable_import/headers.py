"""Finds the tables of a sheet and assigns their columns to prayers."""

from collections.abc import Sequence
from dataclasses import dataclass

from saff.core.enums import Prayer
from saff.core.timetable_import import vocabulary
from saff.core.timetable_import.labels import (
    Label,
    TimeKind,
    count_prayers,
    parse_label,
)
from saff.core.timetable_import.sheets import Row, Sheet
from saff.core.timetable_import.time_cells import is_time_cell

_HEADER_PRAYER_COUNT = 3
_MAX_HEADER_HEIGHT = 3


@dataclass(frozen=True)
class Column:
    index: int
    header: str
    words: frozenset[str]
    prayer: Prayer | None
    kind: TimeKind | None


@dataclass(frozen=True)
class Table:
    """One header with the rows below it. A file may repeat its header for each month."""

    sheet_name: str | None
    title_rows: Sequence[Row]
    columns: Sequence[Column]
    rows: Sequence[Row]


def find_tables(sheet: Sheet) -> list[Table]:
    rows = sheet.rows
    prayer_counts = [0 if _has_times(row) else count_prayers(row.cells) for row in rows]
    required_count = min(max([1, *prayer_counts]), _HEADER_PRAYER_COUNT)

    header_ranges: list[range] = []
    for index, prayer_count in enumerate(prayer_counts):
        previous_stop = header_ranges[-1].stop if header_ranges else 0
        if prayer_count >= required_count and len(rows[index].cells) > 1 and index >= previous_stop:
            header_ranges.append(_extend_header(rows, index, previous_stop))

    tables = []
    for position, header_range in enumerate(header_ranges):
        is_last = position == len(header_ranges) - 1
        body = rows[header_range.stop : None if is_last else header_ranges[position + 1].start]
        header_rows = rows[header_range.start : header_range.stop]
        title_rows = rows[header_range.start if position else 0 : header_range.stop]
        column_count = max(len(row.cells) for row in [*header_rows, *body])
        tables.append(
            Table(sheet.name, title_rows, _build_columns(header_rows, column_count), body)
        )
    return tables


def _has_times(row: Row) -> bool:
    """Return whether `row` is data. A header can have a year, or a label like "Jumu'ah 1:30"."""
    cells = [cell for cell in row.cells if is_time_cell(cell) and not parse_label(cell).prayer]
    return len(cells) > 1 or any(not cell.isdecimal() for cell in cells)


def _extend_header(rows: Sequence[Row], index: int, minimum_index: int) -> range:
    """Return the range of the header whose prayer names are in `rows[index]`."""
    # Above labels such as "Fajr Jama'at", a row that mentions "Jama'at" is only a title.
    is_complete = any(parse_label(cell).kind is TimeKind.CONGREGATION for cell in rows[index].cells)
    has_row_above = index > minimum_index and not is_complete and _is_qualifier_row(rows[index - 1])
    start = index - 1 if has_row_above else index
    stop = index + 1
    while stop < min(len(rows), start + _MAX_HEADER_HEIGHT) and _is_qualifier_row(rows[stop]):
        stop += 1
    return range(start, stop)


def _is_qualifier_row(row: Row) -> bool:
    """Return whether `row` has labels such as "Begins" and "Jama'at" for the prayer names."""
    labels = [parse_label(cell) for cell in row.cells[1:]]
    return not _has_times(row) and (
        any(label.kind for label in labels) or count_prayers(row.cells) >= _HEADER_PRAYER_COUNT
    )


def _build_columns(header_rows: Sequence[Row], column_count: int) -> list[Column]:
    columns: list[Column] = []
    group_text = ""
    prayer_text = ""
    for index in range(column_count):
        texts = [row.get_cell(index) for row in header_rows]
        # A cell that is merged across columns has its text in the first one only.
        group_text = texts[0] or group_text
        header = " ".join(dict.fromkeys(text for text in texts if text))
        label = parse_label(header)
        if label.prayer:
            prayer_text = next((text for text in texts if parse_label(text).prayer), header)
        if header and not texts[0] and _belongs_to_group(label, parse_label(group_text)):
            header = f"{group_text} {header}"
            label = parse_label(header)
        columns.append(_create_column(index, header, label, prayer_text, columns))
    return columns


def _belongs_to_group(label: Label, group: Label) -> bool:
    if label.prayer:
        has_kind = group.kind in (TimeKind.CONGREGATION, TimeKind.START)
        return label.kind is None and (has_kind or _is_bare_congregation(group.words))
    calendar_words = vocabulary.DATE_WORDS | vocabulary.DAY_WORDS | vocabulary.HIJRI_WORDS
    if group.prayer:
        return not (label.kind is TimeKind.OTHER or label.words & calendar_words)
    return label.kind is None and bool(group.words & calendar_words)


def _is_bare_congregation(words: frozenset[str]) -> bool:
    other_words = words - {"time", "times"}
    return bool(other_words) and other_words <= vocabulary.BARE_CONGREGATION_WORDS


def _create_column(
    index: int, header: str, label: Label, prayer_text: str, previous_columns: Sequence[Column]
) -> Column:
    prayer, kind = label.prayer, label.kind
    if _is_bare_congregation(label.words - parse_label(prayer_text).words):
        kind = TimeKind.CONGREGATION
    if prayer is None:
        substitutes = [p for p, words in vocabulary.SUBSTITUTE_WORDS.items() if label.words & words]
        if substitutes:
            prayer, kind = substitutes[0], kind or TimeKind.OTHER
        elif kind is TimeKind.CONGREGATION:
            # An "Iqamah" column belongs to the nearest prayer on its left.
            owner = next((column for column in reversed(previous_columns) if column.prayer), None)
            if owner:
                prayer, header = owner.prayer, f"{header} ({owner.header})"
    return Column(index, header, label.words, prayer, kind)
