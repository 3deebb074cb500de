"""Assigns the columns of a header to prayers."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from saff.core.enums import Prayer
from saff.core.timetable_import import vocabulary
from saff.core.timetable_import.labels import (
    HEADER_PRAYER_COUNT,
    Label,
    TimeKind,
    count_prayers,
    parse_label,
)
from saff.core.timetable_import.sheets import Row


@dataclass(frozen=True)
class Column:
    index: int
    header: str
    words: frozenset[str]
    prayer: Prayer | None
    kind: TimeKind | None


def find_prayer_runs(header_rows: Sequence[Row]) -> list[range]:
    """Return the columns of each repetition of the prayer names, as in "Fajr…Isha, Fajr…Isha"."""
    cells = max((row.cells for row in header_rows), key=count_prayers)
    labels = [parse_label(cell) for cell in cells]
    names = [label.words.difference(vocabulary.load_month_numbers()) for label in labels]
    runs: list[range] = []
    for index, label in enumerate(labels):
        if not label.prayer:
            continue
        start = runs[-1].start if runs else index
        if (
            names[index] == names[start]
            and count_prayers(cells[start:index]) >= HEADER_PRAYER_COUNT
        ):
            runs.append(range(index, index + 1))
        else:
            runs[-1:] = [range(start, index + 1)]
    return runs


def build_columns(header_rows: Sequence[Row], column_count: int) -> list[Column]:
    top_cells = _align_group_labels(header_rows, column_count)
    columns: list[Column] = []
    group_text = ""
    prayer_text = ""
    for index in range(column_count):
        texts = [top_cells[index], *(row.get_cell(index) for row in header_rows[1:])]
        # A cell that is merged across columns has its text in the first one only.
        group_text = texts[0] or group_text
        header = " ".join(dict.fromkeys(text for text in texts if text))
        label = parse_label(header)
        if label.prayer:
            prayer_text = next((text for text in texts if parse_label(text).prayer), header)
        if header and not texts[0] and _belongs_to_group(label, parse_label(group_text)):
            header = f"{group_text} {header}"
        columns.append(_create_column(index, header, prayer_text))
    return _assign_congregation_columns(columns)


def _align_group_labels(header_rows: Sequence[Row], column_count: int) -> list[str]:
    """Return the top row, with a label that is centered above a run moved to the run's start."""
    cells = [header_rows[0].get_cell(index) for index in range(column_count)]
    for run in find_prayer_runs(header_rows):
        filled_indexes = [index for index in run if cells[index]]
        if len(filled_indexes) == 1 and len(find_prayer_runs(header_rows[1:] or header_rows)) > 1:
            index = filled_indexes[0]
            cells[run.start], cells[index] = cells[index], cells[run.start]
    return cells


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


def _create_column(index: int, header: str, prayer_text: str) -> Column:
    label = parse_label(header)
    is_congregation = _is_bare_congregation(label.words - parse_label(prayer_text).words)
    kind = TimeKind.CONGREGATION if is_congregation else label.kind
    if label.substituted_prayer:
        return Column(index, header, label.words, label.substituted_prayer, kind or TimeKind.OTHER)
    return Column(index, header, label.words, label.prayer, kind)


def _assign_congregation_columns(columns: Sequence[Column]) -> list[Column]:
    """Give each column that says only "Iqamah" to the prayer before it in reading direction."""
    prayers = [column.prayer for column in columns if column.prayer not in (None, Prayer.JUMUAH)]
    first_timed = next((c for c in columns if c.prayer or c.kind is TimeKind.CONGREGATION), None)
    is_right_to_left = prayers[-1:] == [Prayer.FAJR] and first_timed and not first_timed.prayer

    assigned_columns = list(columns)
    owner = None
    for column in reversed(columns) if is_right_to_left else columns:
        if column.prayer or column.words & vocabulary.VOLUNTARY_PRAYER_WORDS:
            owner = column
        elif owner and column.kind is TimeKind.CONGREGATION:
            header = f"{column.header} ({owner.header})"
            assigned_columns[column.index] = replace(column, prayer=owner.prayer, header=header)
    return assigned_columns
