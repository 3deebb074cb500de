"""Finds the tables of a file, whether they stand below or beside each other."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from saff.core.timetable_import import vocabulary
from saff.core.timetable_import.date_cells import parse_date_cell, parse_title
from saff.core.timetable_import.headers import Column, build_columns, find_prayer_runs
from saff.core.timetable_import.labels import (
    HEADER_PRAYER_COUNT,
    TimeKind,
    count_prayers,
    parse_label,
)
from saff.core.timetable_import.sheets import Row, Sheet
from saff.core.timetable_import.time_cells import is_time_cell

_MAX_HEADER_HEIGHT = 3
_SAMPLE_ROW_COUNT = 3


@dataclass(frozen=True)
class Table:
    """One header with the rows below it. `titles` has the text in and above the header."""

    sheet_name: str | None
    titles: Sequence[str]
    columns: Sequence[Column]
    rows: Sequence[Row]
    has_congregation_title: bool = False


@dataclass(frozen=True)
class _Block:
    title_rows: Sequence[Row]
    header_rows: Sequence[Row]
    body_rows: Sequence[Row]

    def select_columns(self, indexes: Sequence[int]) -> "_Block":
        def select_cells(rows: Sequence[Row]) -> list[Row]:
            return [Row(row.number, [row.get_cell(index) for index in indexes]) for row in rows]

        return _Block(*map(select_cells, (self.title_rows, self.header_rows, self.body_rows)))

    def list_titles(self) -> list[str]:
        return [cell for row in [*self.title_rows, *self.header_rows] for cell in row.cells if cell]

    def count_columns(self) -> int:
        return max(len(row.cells) for row in [*self.header_rows, *self.body_rows])


def find_tables(sheets: Sequence[Sheet]) -> Iterator[Table]:
    """Yield the tables in reading order. A title such as "Iqamah times" holds for later ones."""
    title_kind = None
    for sheet in sheets:
        blocks = [part for block in _find_blocks(sheet.rows) for part in _split_months(block)]
        for position, block in enumerate(blocks):
            sheet_titles = [sheet.name] if sheet.name and position == 0 else []
            headings = [*sheet_titles, *(cell for row in block.title_rows for cell in row.cells)]
            title_kind = next(filter(None, map(_parse_title_kind, reversed(headings))), title_kind)
            columns = build_columns(block.header_rows, block.count_columns())
            table = Table(sheet.name, sheet_titles + block.list_titles(), columns, block.body_rows)
            yield _mark_as_congregation(table) if title_kind is TimeKind.CONGREGATION else table


def _parse_title_kind(title: str) -> TimeKind | None:
    """Return the kind in a title such as "March iqamah times", but not in "Jama Masjid"."""
    label = parse_label(title)
    other_words = label.words - vocabulary.TITLE_WORDS - vocabulary.load_month_numbers().keys()
    kind_words = (vocabulary.CONGREGATION_WORDS, vocabulary.START_WORDS)
    return label.kind if any(other_words <= words for words in kind_words) else None


def _mark_as_congregation(table: Table) -> Table:
    if any(column.kind is TimeKind.CONGREGATION for column in table.columns):
        return table
    columns = [
        replace(column, kind=TimeKind.CONGREGATION) if column.prayer and not column.kind else column
        for column in table.columns
    ]
    return replace(table, columns=columns, has_congregation_title=True)


def _find_blocks(rows: Sequence[Row]) -> Iterator[_Block]:
    """Split `rows` at each header. The rows after the previous times are the header's titles."""
    header_ranges = _find_header_ranges(rows)
    title_start = 0
    for position, header in enumerate(header_ranges):
        is_last = position == len(header_ranges) - 1
        body_stop = len(rows) if is_last else header_ranges[position + 1].start
        while not is_last and body_stop > header.stop and _is_title_row(rows[body_stop - 1]):
            body_stop -= 1
        yield _Block(
            rows[title_start : header.start],
            rows[header.start : header.stop],
            rows[header.stop : body_stop],
        )
        title_start = body_stop


def _is_title_row(row: Row) -> bool:
    cells = [cell for cell in row.cells if not parse_title(cell)]
    return not any(is_time_cell(cell) or parse_date_cell(cell) for cell in cells)


def _find_header_ranges(rows: Sequence[Row]) -> list[range]:
    prayer_counts = [0 if _has_times(row) else count_prayers(row.cells) for row in rows]
    required_count = min(max([1, *prayer_counts]), HEADER_PRAYER_COUNT)
    header_ranges: list[range] = []
    for index, prayer_count in enumerate(prayer_counts):
        previous_stop = header_ranges[-1].stop if header_ranges else 0
        if prayer_count >= required_count and len(rows[index].cells) > 1 and index >= previous_stop:
            header_ranges.append(_extend_header(rows, index, previous_stop))
    return header_ranges


def _has_times(row: Row) -> bool:
    """Return whether `row` is data. A header can have a year, or a label like "Jumu'ah 1:30"."""
    times = (cell for cell in row.cells if is_time_cell(cell) and not parse_label(cell).prayer)
    return any(position > 0 or not cell.isdecimal() for position, cell in enumerate(times))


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
        any(label.kind for label in labels) or count_prayers(row.cells) >= HEADER_PRAYER_COUNT
    )


def _split_months(block: _Block) -> list[_Block]:
    """Split months that stand side by side, but not start times beside congregation times."""
    runs = find_prayer_runs(block.header_rows)
    if len(runs) < 2:
        return [block]
    columns = build_columns(block.header_rows, block.count_columns())
    if len({columns[run.start].kind for run in runs}) > 1:
        return [block]

    date_width = runs[0].start
    starts = [0, *(_find_month_start(columns, run, date_width) for run in runs[1:])]
    spans = [range(start, stop) for start, stop in pairwise([*starts, len(columns)])]
    if any(_has_dates(block, column) for column in columns[runs[0].stop : runs[1].start]):
        return [block.select_columns(span) for span in spans]
    words = {word for title in block.list_titles() for word in vocabulary.split_words(title)}
    if len(runs) == 2 and len(words & vocabulary.load_month_numbers().keys()) < 2:
        return [block]
    return [_add_shared_dates(block, span, date_width) for span in spans]


def _find_month_start(columns: Sequence[Column], run: range, date_width: int) -> int:
    """Return the index of the first date column before `run`, or else of the run itself."""
    previous_index = max(column.index for column in columns[: run.start] if column.prayer)
    return max(previous_index + 1, run.start - date_width)


def _has_dates(block: _Block, column: Column) -> bool:
    if column.prayer or column.kind or column.words & vocabulary.HIJRI_WORDS:
        return False
    rows = block.body_rows[:_SAMPLE_ROW_COUNT]
    return any(parse_date_cell(row.get_cell(column.index)) for row in rows)


def _add_shared_dates(block: _Block, span: range, date_width: int) -> _Block:
    """Return `span` with the block's date columns, without the days that its month lacks."""
    part = block.select_columns(sorted({*range(date_width), *span}))
    return _Block(
        block.select_columns(span).title_rows,
        part.header_rows,
        [row for row in part.body_rows if any(row.cells[date_width:])],
    )
