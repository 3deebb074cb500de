"""Chooses the column of each prayer and reads its times."""

from collections import Counter
from collections.abc import Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass

from saff.core.enums import Prayer
from saff.core.timetable_import.errors import TimeCellError
from saff.core.timetable_import.headers import Column
from saff.core.timetable_import.labels import HEADER_PRAYER_COUNT, TimeKind
from saff.core.timetable_import.sheets import Row
from saff.core.timetable_import.time_cells import TimeCells, expand_cells, parse_times

DAILY_PRAYERS = (Prayer.FAJR, Prayer.DHUHR, Prayer.ASR, Prayer.MAGHRIB, Prayer.ISHA)
_KIND_PREFERENCE = (TimeKind.CONGREGATION, None, TimeKind.START, TimeKind.OTHER)


@dataclass(frozen=True)
class PrayerColumn:
    column: Column
    cells: TimeCells
    start_cells: Sequence[str]

    @property
    def is_start_time(self) -> bool:
        return self.column.kind is not TimeKind.CONGREGATION

    def parse_row(self, row_index: int, prayer: Prayer) -> list[int]:
        return parse_times(self.cells.values[row_index], prayer, self.start_cells[row_index])

    def has_times(self, prayer: Prayer) -> bool:
        for row_index in range(len(self.cells.values)):
            with suppress(TimeCellError):
                return bool(self.parse_row(row_index, prayer))
        return False


def choose_daily_columns(
    columns: Sequence[Column], rows: Sequence[Row], choices: Mapping[Prayer, Column | None]
) -> dict[Prayer, PrayerColumn]:
    """Return each prayer's entry in `choices` or, if it has none, its most preferred column."""
    chosen_columns = {}
    header_counts = Counter(c.header for c in columns if c.prayer and c.kind is None)
    # Where a header lists the prayers twice, the start times come first.
    prefers_last = sum(count > 1 for count in header_counts.values()) >= HEADER_PRAYER_COUNT
    for prayer in DAILY_PRAYERS:
        if prayer not in choices:
            candidates = _list_candidates(columns[::-1] if prefers_last else columns, rows, prayer)
            if candidates:
                chosen_columns[prayer] = candidates[0]
        elif column := choices[prayer]:
            chosen_columns[prayer] = _read_column(column, columns, rows)
    return chosen_columns


def choose_jumuah_columns(columns: Sequence[Column], rows: Sequence[Row]) -> list[PrayerColumn]:
    """Return the Jumu'ah columns of the most preferred kind for each number in their headers."""
    candidates = _list_candidates(columns, rows, Prayer.JUMUAH)
    if any(entry.column.kind is not TimeKind.START for entry in candidates):
        candidates = [entry for entry in candidates if entry.column.kind is not TimeKind.START]
    kinds_by_number: dict[str, TimeKind | None] = {}
    chosen_columns = []
    for entry in candidates:
        number = "".join(filter(str.isdecimal, entry.column.header)) or "1"
        if kinds_by_number.setdefault(number, entry.column.kind) is entry.column.kind:
            chosen_columns.append(entry)
    return chosen_columns


def _list_candidates(
    columns: Sequence[Column], rows: Sequence[Row], prayer: Prayer
) -> list[PrayerColumn]:
    """Return the prayer's columns that have numbers, the most preferred first."""
    entries = [_read_column(column, columns, rows) for column in columns if column.prayer is prayer]
    return sorted(
        (entry for entry in entries if any(map(str.isdecimal, "".join(entry.cells.values)))),
        key=lambda entry: (not entry.has_times(prayer), _KIND_PREFERENCE.index(entry.column.kind)),
    )


def _read_column(column: Column, columns: Sequence[Column], rows: Sequence[Row]) -> PrayerColumn:
    start_columns = sorted(
        (c for c in columns if c.prayer is column.prayer and c.kind is not TimeKind.CONGREGATION),
        key=lambda other: other.kind is TimeKind.OTHER,
    )
    start_index = start_columns[0].index if start_columns else None
    cells = [row.get_cell(column.index) for row in rows]
    # A Jumu'ah column is empty on six days of seven, and an empty Friday has no Jumu'ah.
    expanded_cells = expand_cells(cells, can_omit_repeats=column.prayer is not Prayer.JUMUAH)
    return PrayerColumn(column, expanded_cells, [row.get_cell(start_index) for row in rows])
