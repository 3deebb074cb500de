"""Chooses the column of each prayer and reads its times."""

from collections.abc import Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass

from saff.core.enums import Prayer
from saff.core.timetable_import.errors import TimeCellError
from saff.core.timetable_import.headers import Column
from saff.core.timetable_import.labels import TimeKind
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
    for prayer in DAILY_PRAYERS:
        if prayer not in choices:
            candidates = _list_candidates(columns, rows, prayer)
            if candidates:
                chosen_columns[prayer] = candidates[0]
        elif column := choices[prayer]:
            chosen_columns[prayer] = _read_column(column, columns, rows)
    return chosen_columns


def choose_jumuah_columns(columns: Sequence[Column], rows: Sequence[Row]) -> list[PrayerColumn]:
    """Return all Jumu'ah columns of the most preferred kind: each is one congregation."""
    candidates = _list_candidates(columns, rows, Prayer.JUMUAH)
    return [entry for entry in candidates if entry.column.kind is candidates[0].column.kind]


def _list_candidates(
    columns: Sequence[Column], rows: Sequence[Row], prayer: Prayer
) -> list[PrayerColumn]:
    entries = [_read_column(column, columns, rows) for column in columns if column.prayer is prayer]
    return sorted(
        (entry for entry in entries if entry.has_times(prayer)),
        key=lambda entry: _KIND_PREFERENCE.index(entry.column.kind),
    )


def _read_column(column: Column, columns: Sequence[Column], rows: Sequence[Row]) -> PrayerColumn:
    start_index = next(
        (
            other.index
            for other in columns
            if other.prayer is column.prayer and other.kind in (None, TimeKind.START)
        ),
        None,
    )
    cells = [row.get_cell(column.index) for row in rows]
    # A Jumu'ah column is empty on six days of seven, and an empty Friday has no Jumu'ah.
    expanded_cells = expand_cells(cells, can_omit_repeats=column.prayer is not Prayer.JUMUAH)
    return PrayerColumn(column, expanded_cells, [row.get_cell(start_index) for row in rows])
